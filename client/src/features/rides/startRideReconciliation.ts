import type { Ride } from "@kickwatt/core/schemas/ride";
import { DAY_MS } from "@kickwatt/core/units/conversions";
import { matchQuery } from "@tanstack/react-query";
import { isNonRetryableError } from "../../api/ApiClient";
import { flattenPages } from "../../api/paging";
import { subscribeToQueryData } from "../../api/queryClient";
import type { RiderServices } from "../../services/useRider";
import type { SharedServices } from "../../services/useServices";
import type { UploadQueue } from "../upload/UploadQueue";
import { rideKeys } from "./api/rideKeys";
import { createRideListOptions, type RideSource } from "./api/rides";
import { deleteDownloadedPoints } from "./api/rideTrack";
import { getHistoryDays, getLoadedUntilMs, listMissingRideIds } from "./core/rideHistory";

type Dependencies = Pick<SharedServices, "localRides" | "crashReporter"> &
  Pick<RiderServices, "profileStore" | "queryClient" | "responseCache"> & {
    source: RideSource;
    uploadQueue: UploadQueue;
  };

/**
 * Watches the ride queries for own rides that the server no longer has. A recording of this phone goes back to the
 * upload queue, and points downloaded from the server are deleted. Returns the function that stops it.
 */
export function startRideReconciliation(dependencies: Dependencies): () => void {
  const { localRides, crashReporter, profileStore, queryClient, responseCache, source, uploadQueue } =
    dependencies;
  const profileId = profileStore.getState().id;

  async function reconcileList(serverRides: Ride[], hasNextPage: boolean): Promise<void> {
    const historyStartMs = Date.now() - getHistoryDays(profileStore.getState(), Date.now()) * DAY_MS;
    const rides = await localRides.listRecentRides(profileId, historyStartMs);
    uploadQueue.recheckRides(
      listMissingRideIds(rides, serverRides, getLoadedUntilMs(serverRides, hasNextPage)),
    );
  }

  async function reconcileMissingRide(rideId: string): Promise<void> {
    if (await localRides.findRide(profileId, rideId)) uploadQueue.recheckRides([rideId]);
    else await deleteDownloadedPoints(responseCache, rideId);
  }

  const unsubscribeList = subscribeToQueryData(
    queryClient,
    createRideListOptions(source).queryKey,
    (data) => {
      reconcileList(flattenPages(data), Boolean(data.pages.at(-1)?.nextCursor)).catch(
        crashReporter.reportError,
      );
    },
  );
  const unsubscribeDetails = queryClient.getQueryCache().subscribe(({ query }) => {
    if (!isNonRetryableError(query.state.error) || !matchQuery({ queryKey: rideKeys.details }, query)) return;
    const [, rideId] = query.queryKey;
    reconcileMissingRide(rideId).catch(crashReporter.reportError);
  });
  return () => {
    unsubscribeList();
    unsubscribeDetails();
  };
}
