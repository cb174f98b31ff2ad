import { ridePageSchema } from "@kickwatt/core/schemas/ride";
import { riderPageSchema, riderProfileSchema, suggestedRiderPageSchema } from "@kickwatt/core/schemas/rider";
import { keepPreviousData, useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { CURSOR_PAGING } from "../../../api/paging";
import { MEMORY_ONLY } from "../../../api/queryClient";
import { useRider } from "../../../composition/useRider";

const RECENT_RIDE_COUNT = 3;

/** profileId can come from a link. */
function getProfilePath(profileId: string): string {
  return `/profiles/${encodeURIComponent(profileId)}`;
}

export function useRiderSearch(handle: string) {
  const { api } = useRider();
  return useInfiniteQuery({
    queryKey: ["profiles", "search", handle],
    queryFn: ({ pageParam }) =>
      api.sendRequest(riderPageSchema, {
        method: "GET",
        path: "/profiles",
        query: { handle, cursor: pageParam },
      }),
    ...CURSOR_PAGING,
    placeholderData: keepPreviousData,
    ...MEMORY_ONLY,
  });
}

export function useSuggestedRiders() {
  const { api } = useRider();
  return useQuery({
    queryKey: ["profiles", "suggested"],
    queryFn: async () =>
      (await api.sendRequest(suggestedRiderPageSchema, { method: "GET", path: "/suggested-riders" })).items,
  });
}

export function useRiderProfile(profileId: string) {
  const { api } = useRider();
  return useQuery({
    queryKey: ["profiles", profileId],
    queryFn: () => api.sendRequest(riderProfileSchema, { method: "GET", path: getProfilePath(profileId) }),
  });
}

export function useRecentRides(profileId: string) {
  const { api } = useRider();
  return useQuery({
    queryKey: ["profiles", profileId, "recentRides"],
    queryFn: () =>
      api.sendRequest(ridePageSchema, {
        method: "GET",
        path: `${getProfilePath(profileId)}/rides`,
        query: { limit: RECENT_RIDE_COUNT },
      }),
  });
}

export function useRiderRides(profileId: string) {
  const { api } = useRider();
  return useInfiniteQuery({
    queryKey: ["profiles", profileId, "rides"],
    queryFn: ({ pageParam }) =>
      api.sendRequest(ridePageSchema, {
        method: "GET",
        path: `${getProfilePath(profileId)}/rides`,
        query: { cursor: pageParam },
      }),
    ...CURSOR_PAGING,
    ...MEMORY_ONLY,
  });
}
