import type { Ride } from "@kickwatt/core/schemas/ride";
import { summarizeServerRide, type RideSummary } from "../../../services/localRides/localRide";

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
