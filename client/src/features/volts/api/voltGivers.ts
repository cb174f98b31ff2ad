import { voltGiverPageSchema, type RideVolts, type VoltGiverPage } from "@kickwatt/core/schemas/volt";
import { SECOND_MS } from "@kickwatt/core/units/conversions";
import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { CURSOR_PAGING } from "../../../api/paging";
import { MEMORY_ONLY } from "../../../api/queryClient";
import type { HttpRequest } from "../../../ports/HttpClient";
import { useRider } from "../../../services/useRider";
import { useVoltQueue } from "../hooks/useVoltQueue";

const POLL_INTERVAL_MS = 10 * SECOND_MS;

export const voltKeys = {
  all: ["volts"],
  allGivers: ["volts", "givers"],
  givers: (rideId: string) => ["volts", "givers", rideId] as const,
  poll: (rideId: string) => ["volts", "poll", rideId] as const,
} as const;

export function listRidesOfGiverPage({ ride, items }: VoltGiverPage): RideVolts[] {
  return [ride, ...items.flatMap((giver) => giver.latestRide ?? [])];
}

/** Returns the function that requests a page of a ride's givers, and records the volts in it. */
export function useGiverPageFetcher() {
  const { api } = useRider();
  const { snapshots } = useVoltQueue();
  return (rideId: string, query?: HttpRequest["query"]) =>
    snapshots.recordRequest(
      () => api.sendGet(voltGiverPageSchema, `/rides/${rideId}/volts`, query),
      listRidesOfGiverPage,
    );
}

/** The riders who gave a ride a volt, newest first. Fetched on every mount and polled, so that it matches the count. */
export function useVoltGivers(rideId: string) {
  const fetchGiverPage = useGiverPageFetcher();
  return useInfiniteQuery({
    queryKey: voltKeys.givers(rideId),
    queryFn: ({ pageParam }) => fetchGiverPage(rideId, { cursor: pageParam }),
    ...CURSOR_PAGING,
    ...MEMORY_ONLY,
    staleTime: 0,
    // A refetch requests every loaded page.
    refetchInterval: ({ state }) => state.data?.pages.length === 1 && POLL_INTERVAL_MS,
  });
}

/** Keeps the ride's snapshot current while its screen is focused. A take-back causes no activity event. */
export function useVoltPolling(rideId: string): void {
  const fetchGiverPage = useGiverPageFetcher();
  useQuery({
    queryKey: voltKeys.poll(rideId),
    queryFn: async () => (await fetchGiverPage(rideId, { limit: 1 })).ride.voltCount,
    ...MEMORY_ONLY,
    enabled: useIsFocused(),
    refetchInterval: POLL_INTERVAL_MS,
  });
}
