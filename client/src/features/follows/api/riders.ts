import type { FollowFilter } from "@kickwatt/core/schemas/follow";
import { riderPageSchema, riderProfileSchema, suggestedRiderPageSchema } from "@kickwatt/core/schemas/rider";
import { keepPreviousData, useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { CURSOR_PAGING } from "../../../api/paging";
import { MEMORY_ONLY } from "../../../api/queryClient";
import { useRider } from "../../../services/useRider";

export const riderKeys = {
  all: ["profiles"],
  suggested: ["profiles", "suggested"],
  blocked: ["profiles", "blocked"],
  search: (handle: string) => ["profiles", "search", handle] as const,
  follows: ({ direction, state }: FollowFilter) => ["profiles", "follows", direction, state] as const,
  profiles: ["profiles", "profile"],
  profile: (profileId: string) => ["profiles", "profile", profileId] as const,
} as const;

/** profileId can come from a link. */
export function getProfilePath(profileId: string): string {
  return `/profiles/${encodeURIComponent(profileId)}`;
}

export function useRiderSearch(handle: string) {
  const { api } = useRider();
  return useInfiniteQuery({
    queryKey: riderKeys.search(handle),
    queryFn: ({ pageParam }) => api.sendGet(riderPageSchema, "/profiles", { handle, cursor: pageParam }),
    ...CURSOR_PAGING,
    placeholderData: keepPreviousData,
    ...MEMORY_ONLY,
  });
}

export function useSuggestedRiders() {
  const { api } = useRider();
  return useQuery({
    queryKey: riderKeys.suggested,
    queryFn: async () => (await api.sendGet(suggestedRiderPageSchema, "/suggested-riders")).items,
  });
}

export function useRiderProfile(profileId: string) {
  const { api } = useRider();
  return useQuery({
    queryKey: riderKeys.profile(profileId),
    queryFn: () => api.sendGet(riderProfileSchema, getProfilePath(profileId)),
  });
}
