import { rideMetricsSchema, type Ride } from "@kickwatt/core/schemas/ride";
import type { RideSummary } from "../../../services/localRides/localRide";

function summarizeServerRide(ride: Ride): RideSummary {
  return {
    id: ride.id,
    scooterId: ride.scooterId,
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

/** The part of the phone's local day that names a ride. */
export function getTimeOfDay(timeMs: number): "morning" | "afternoon" | "evening" | "night" {
  const hour = new Date(timeMs).getHours();
  if (hour < 5 || hour >= 22) return "night";
  if (hour < 12) return "morning";
  return hour < 17 ? "afternoon" : "evening";
}
