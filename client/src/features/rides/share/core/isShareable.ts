import type { RideSummary } from "../../../../services/localRides/localRide";

/** A rejected ride has no share image, because its figures do not count. */
export function isShareable({ status, metrics }: RideSummary): boolean {
  return status !== "rejected" && metrics.distanceM > 0;
}
