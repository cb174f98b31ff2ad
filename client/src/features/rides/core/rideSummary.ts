import { rideMetricsSchema, type Ride } from "@kickwatt/core/schemas/ride";
import type { RideSummary } from "../../../services/localRides/localRide";

function summarizeServerRide(ride: Ride): RideSummary {
  return {
    id: ride.id,
    scooterId: ride.scooterId,
    excludedRanges: [],
    title: null,
    isHiddenFromOthers: false,
    startedAtMs: Date.parse(ride.startedAt),
    endedAtMs: Date.parse(ride.endedAt),
    status: ride.status === "uploading" ? "pending" : ride.status,
    rejectReason: ride.rejectReason,
    metrics: rideMetricsSchema.parse(ride),
    trimmedPolyline: ride.trimmedPolyline,
    isUploadingFromOtherDevice: ride.status === "uploading",
  };
}

/** Newest first. The server's version of a ride wins once it has a verdict; before that it has no metrics. */
export function mergeRides(localRides: RideSummary[], serverRides: Ride[]): RideSummary[] {
  const ridesById = new Map(localRides.map((ride) => [ride.id, ride]));
  for (const ride of serverRides) {
    if (ride.status !== "uploading" || !ridesById.has(ride.id)) {
      ridesById.set(ride.id, summarizeServerRide(ride));
    }
  }
  return [...ridesById.values()].sort((a, b) => b.startedAtMs - a.startedAtMs);
}
