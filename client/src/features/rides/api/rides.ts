import { ridePageSchema, rideSchema } from "@kickwatt/core/schemas/ride";
import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { isFinalRefusal } from "../../../api/ApiClient";
import { CURSOR_PAGING } from "../../../api/paging";
import { useRider } from "../../../composition/useRider";
import { getPollDelayMs } from "../../upload/core/retrySchedule";
import { findRideInCachedList, RIDES_QUERY_KEY } from "./rideListCache";

/** Enough for a whole week, whose totals appear once all its rides have loaded. */
const PAGE_SIZE = 50;

/** The own rides that the server lists, newest first. */
export function useServerRides() {
  const { api } = useRider();
  return useInfiniteQuery({
    queryKey: RIDES_QUERY_KEY,
    queryFn: ({ pageParam }) =>
      api.sendRequest(ridePageSchema, {
        method: "GET",
        path: "/rides",
        query: { cursor: pageParam, limit: PAGE_SIZE },
      }),
    ...CURSOR_PAGING,
  });
}

/** Any ride that the rider may see. An own ride is polled, with backoff, while it lacks its verdict or its weather. */
export function useServerRide(rideId: string, { isEnabled = true } = {}) {
  const { api, profileId, queryClient } = useRider();
  return useQuery({
    queryKey: ["ride", rideId],
    queryFn: () =>
      api.sendRequest(rideSchema, { method: "GET", path: `/rides/${encodeURIComponent(rideId)}` }),
    enabled: isEnabled,
    // A listed ride opens at once, also offline, and is then refreshed.
    initialData: () => findRideInCachedList(queryClient, rideId),
    initialDataUpdatedAt: 0,
    refetchInterval: ({ state: { data: ride, error, dataUpdateCount, errorUpdateCount } }) => {
      if (ride?.ownerId !== profileId || isFinalRefusal(error)) return false;
      const isIncomplete = ride.status === "uploading" || ride.weather === null;
      return isIncomplete && getPollDelayMs(dataUpdateCount + errorUpdateCount);
    },
  });
}
