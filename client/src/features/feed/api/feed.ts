import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { CURSOR_PAGING } from "../../../api/paging";
import { MEMORY_ONLY } from "../../../api/queryClient";
import { getProfilePath } from "../../follows/api/riders";
import { fetchRidePage, useRideSource } from "../../rides/api/rides";

const RECENT_RIDE_COUNT = 3;

export const feedKeys = {
  feed: ["feed"],
  /** The prefix of recentRides and riderRides, which continue with the profile id. */
  profileRides: ["riderRides"],
  recentRides: (profileId: string) => ["riderRides", profileId, "recent"] as const,
  riderRides: (profileId: string) => ["riderRides", profileId, "all"] as const,
} as const;

/** Followed riders' rides, newest first. */
export function useFeed() {
  const source = useRideSource();
  return useInfiniteQuery({
    queryKey: feedKeys.feed,
    queryFn: ({ pageParam }) => fetchRidePage(source, "/feed", { cursor: pageParam }),
    ...CURSOR_PAGING,
  });
}

export function useRecentRides(profileId: string) {
  const source = useRideSource();
  return useQuery({
    queryKey: feedKeys.recentRides(profileId),
    queryFn: () => fetchRidePage(source, `${getProfilePath(profileId)}/rides`, { limit: RECENT_RIDE_COUNT }),
  });
}

export function useRiderRides(profileId: string) {
  const source = useRideSource();
  return useInfiniteQuery({
    queryKey: feedKeys.riderRides(profileId),
    queryFn: ({ pageParam }) =>
      fetchRidePage(source, `${getProfilePath(profileId)}/rides`, { cursor: pageParam }),
    ...CURSOR_PAGING,
    ...MEMORY_ONLY,
  });
}
