import { DAY_MS } from "@kickwatt/core/units/conversions";
import { useMemo } from "react";
import { flattenPages } from "../../../api/paging";
import { useDeletedRideIds } from "../../upload/hooks/useDeletedRideIds";
import { useQueuedEdits } from "../../upload/hooks/useQueuedEdits";
import { useLocalRides } from "../api/localRides";
import { useServerRides } from "../api/rides";
import { getLoadedUntilMs } from "../core/rideHistory";
import { mergeRides } from "../core/rideSummary";
import { useHistoryDays } from "./useHistoryDays";

/**
 * The rider's history from the phone and the server, newest first, with its queued edits.
 * It is complete from loadedUntilMs on. query is the server's list.
 */
export function useOwnRides() {
  const historyDays = useHistoryDays();
  const deletedRideIds = useDeletedRideIds();
  const applyQueuedEdits = useQueuedEdits();
  const localRides = useLocalRides().data;
  const query = useServerRides();
  const serverRides = useMemo(() => flattenPages(query.data), [query.data]);
  const loadedUntilMs = getLoadedUntilMs(serverRides, query.hasNextPage);

  const serverRidesById = useMemo(() => new Map(serverRides.map((ride) => [ride.id, ride])), [serverRides]);

  const history = useMemo(() => {
    // A cached page can hold rides that have left the window since it was fetched.
    const historyStartMs = Date.now() - historyDays * DAY_MS;
    const rides = mergeRides(localRides ?? [], serverRides)
      .filter((ride) => ride.startedAtMs >= historyStartMs || ride.status === "pending")
      .filter((ride) => !deletedRideIds.includes(ride.id))
      .map(applyQueuedEdits);
    return { rides, historyStartMs };
  }, [applyQueuedEdits, deletedRideIds, historyDays, localRides, serverRides]);

  return { ...history, serverRidesById, loadedUntilMs, query };
}
