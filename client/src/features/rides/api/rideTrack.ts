import type { RideResult } from "@kickwatt/core/ride/types";
import { parseRideRecording } from "@kickwatt/core/ride/rideTransfer";
import { verifyRide, type RideRecording } from "@kickwatt/core/ride/verifyRide";
import { ridePointsSchema, type RidePoints } from "@kickwatt/core/schemas/ride";
import { useQuery } from "@tanstack/react-query";
import { MEMORY_ONLY } from "../../../api/queryClient";
import type { RideSummary } from "../../../services/localRides/localRide";
import { useRider, type RiderServices } from "../../../services/useRider";
import { useServices } from "../../../services/useServices";
import type { ResponseCache } from "../../../storage/ResponseCache";
import { rideKeys } from "./rideKeys";

/** An own ride's raw points with everything that the engine derives from them. */
export interface RideTrack extends RideResult {
  recording: RideRecording;
}

function getCacheKey(rideId: string): string {
  return `ridePoints/${rideId}`;
}

/** The points of a ride with a verdict never change, so they are downloaded once. */
async function downloadPoints({ api, responseCache }: RiderServices, rideId: string): Promise<RidePoints> {
  const cachedPoints = await responseCache.readResponse(getCacheKey(rideId), ridePointsSchema);
  if (cachedPoints) return cachedPoints;
  const points = await api.sendGet(ridePointsSchema, `/rides/${rideId}/points`);
  await responseCache.writeResponse(getCacheKey(rideId), points);
  return points;
}

export function deleteDownloadedPoints(responseCache: ResponseCache, rideId: string): Promise<void> {
  return responseCache.deleteResponse(getCacheKey(rideId));
}

/** Reads the points from this phone, or from the server for a ride that another phone recorded. */
export function useRideTrack({ id, startedAtMs, endedAtMs, isUploadingFromOtherDevice }: RideSummary) {
  const { localRides } = useServices();
  const rider = useRider();
  return useQuery({
    queryKey: rideKeys.track(id),
    queryFn: async (): Promise<RideTrack> => {
      const timeRange = {
        startedAt: new Date(startedAtMs).toISOString(),
        endedAt: new Date(endedAtMs).toISOString(),
      };
      const recording =
        (await localRides.findRecording(rider.profileId, id)) ??
        parseRideRecording(timeRange, await downloadPoints(rider, id));
      return { recording, ...verifyRide(recording) };
    },
    enabled: !isUploadingFromOtherDevice,
    // A failed download stays stale, so that a reconnect repeats it.
    staleTime: (query) => (query.state.data ? "static" : 0),
    ...MEMORY_ONLY,
  });
}
