import { measureRide } from "@kickwatt/core/ride/measureRide";
import { parseRideRecording } from "@kickwatt/core/ride/rideTransfer";
import type { RecordingAnalysis, RideResult } from "@kickwatt/core/ride/types";
import { analyzeRecording, type RideRecording } from "@kickwatt/core/ride/verifyRide";
import { ridePointsSchema, type RideMetrics, type RidePoints } from "@kickwatt/core/schemas/ride";
import { keepPreviousData, queryOptions, useQuery } from "@tanstack/react-query";
import { MEMORY_ONLY } from "../../../api/queryClient";
import type { RideSummary } from "../../../services/localRides/localRide";
import type { LocalRideRepository } from "../../../services/localRides/LocalRideRepository";
import { useRider, type RiderServices } from "../../../services/useRider";
import { useServices } from "../../../services/useServices";
import type { ResponseCache } from "../../../storage/ResponseCache";
import { rideKeys } from "./rideKeys";

/** An own ride's raw points with everything that the engine derives from them. */
export interface RideTrack extends RideResult {
  recording: RideRecording;
  analysis: RecordingAnalysis;
  /** The ride's stored metrics, which an earlier version of the engine can have measured. */
  metrics: RideMetrics;
  /** The distance at which sections and splits end. */
  measuredDistanceM: number;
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
function createAnalysisOptions(
  localRides: LocalRideRepository,
  rider: RiderServices,
  { id, startedAtMs, endedAtMs }: RideSummary,
) {
  return queryOptions({
    queryKey: rideKeys.analysis(id),
    queryFn: async () => {
      const timeRange = {
        startedAt: new Date(startedAtMs).toISOString(),
        endedAt: new Date(endedAtMs).toISOString(),
      };
      const recording =
        (await localRides.findRecording(rider.profileId, id)) ??
        parseRideRecording(timeRange, await downloadPoints(rider, id));
      return { recording, analysis: analyzeRecording(recording) };
    },
    staleTime: "static",
    ...MEMORY_ONLY,
  });
}

/** Measures a ride with its current excluded ranges. */
export function useRideTrack(ride: RideSummary) {
  const { localRides } = useServices();
  const rider = useRider();
  const { excludedRanges, metrics } = ride;
  return useQuery({
    queryKey: rideKeys.track(ride),
    queryFn: async (): Promise<RideTrack> => {
      const { recording, analysis } = await rider.queryClient.fetchQuery(
        createAnalysisOptions(localRides, rider, ride),
      );
      const result = measureRide(analysis, excludedRanges);
      const measuredDistanceM = result.metrics.distanceM;
      return { ...result, recording: { ...recording, excludedRanges }, analysis, metrics, measuredDistanceM };
    },
    enabled: !ride.isUploadingFromOtherDevice,
    placeholderData: keepPreviousData,
    // A failed download stays stale, so that a reconnect repeats it.
    staleTime: (query) => (query.state.data ? "static" : 0),
    ...MEMORY_ONLY,
  });
}
