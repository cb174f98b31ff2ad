import { ridePageSchema, rideSchema } from "@kickwatt/core/schemas/ride";
import { infiniteQueryOptions, useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { isNonRetryableError, type ApiClient } from "../../../api/ApiClient";
import { CURSOR_PAGING } from "../../../api/paging";
import type { HttpRequest } from "../../../ports/HttpClient";
import { useRider } from "../../../services/useRider";
import { getPollDelayMs } from "../../upload/core/retrySchedule";
import { useVoltQueue } from "../../volts/hooks/useVoltQueue";
import type { VoltSnapshotCache } from "../../volts/VoltSnapshotCache";
import { rideKeys } from "./rideKeys";
import { findRideInCachedList } from "./rideCache";

/** Enough for a whole week, whose totals appear once all its rides have loaded. */
const PAGE_SIZE = 50;

/** Every request for rides goes through voltSnapshots, so that all screens show the same volts. */
export interface RideSource {
  api: ApiClient;
  voltSnapshots: VoltSnapshotCache;
}

export function useRideSource(): RideSource {
  return { api: useRider().api, voltSnapshots: useVoltQueue().snapshots };
}

export function fetchRidePage({ api, voltSnapshots }: RideSource, path: string, query: HttpRequest["query"]) {
  return voltSnapshots.recordRequest(
    () => api.sendGet(ridePageSchema, path, query),
    (page) => page.items,
  );
}

/** The own rides that the server lists, newest first. */
export function createRideListOptions(source: RideSource) {
  return infiniteQueryOptions({
    queryKey: rideKeys.list,
    queryFn: ({ pageParam }) => fetchRidePage(source, "/rides", { cursor: pageParam, limit: PAGE_SIZE }),
    ...CURSOR_PAGING,
  });
}

export function useServerRides() {
  return useInfiniteQuery(createRideListOptions(useRideSource()));
}

/** Any ride that the rider may see. An own ride is polled, with backoff, while it lacks its verdict or its weather. */
export function useServerRide(rideId: string, { isEnabled = true } = {}) {
  const { profileId, queryClient } = useRider();
  const { api, voltSnapshots } = useRideSource();
  return useQuery({
    queryKey: rideKeys.detail(rideId),
    queryFn: () =>
      voltSnapshots.recordRequest(
        () => api.sendGet(rideSchema, `/rides/${encodeURIComponent(rideId)}`),
        (ride) => [ride],
      ),
    enabled: isEnabled,
    // A listed ride opens at once, also offline, and is then refreshed.
    initialData: () => findRideInCachedList(queryClient, rideId),
    initialDataUpdatedAt: 0,
    refetchInterval: ({ state: { data: ride, error, dataUpdateCount, errorUpdateCount } }) => {
      if (ride?.ownerId !== profileId || isNonRetryableError(error)) return false;
      const isIncomplete = ride.status === "uploading" || ride.weather === null;
      return isIncomplete && getPollDelayMs(dataUpdateCount + errorUpdateCount);
    },
  });
}
