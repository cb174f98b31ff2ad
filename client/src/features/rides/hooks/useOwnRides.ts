import { DAY_MS } from "@kickwatt/core/units/conversions";
import { useMemo } from "react";
import { flattenPages } from "../../../api/paging";
import { useDeletedRideIds } from "../../upload/hooks/useDeletedRideIds";
import { useLocalRides } from "../api/localRides";
import { useServerRides } from "../api/rides";
import { getLoadedUntilMs } from "../core/rideHistory";
import { mergeRides } from "../core/rideSummary";
import { useHistoryDays } from "./useHistoryDays";

/**
 * The rider's history from the phone and the server, newest first. It is complete from loadedUntilMs on.
 * query is the server's list.
 */
export function useOwnRides() {
  const historyDays = useHistoryDays();
  const deletedRideIds = useDeletedRideIds();
  const localRides = useLocalRides().data;
  const query = useServerRides();
  const serverRides = useMemo(() => flattenPages(query.data), [query.data]);
  const loadedUntilMs = getLoadedUntilMs(serverRides, query.hasNextPage);

  const rides = useMemo(() => {
    // A cached page can hold rides that have left the window since it was fetched.
    const historyStartMs = Date.now() - historyDays * DAY_MS;
    return mergeRides(localRides ?? [], serverRides)
      .filter((ride) => ride.startedAtMs >= historyStartMs || ride.status === "pending")
      .filter((ride) => !deletedRideIds.includes(ride.id));
  }, [deletedRideIds, historyDays, localRides, serverRides]);

  return { rides, loadedUntilMs, query };
}
