import type { EditableRideFields, RideSummary } from "../../../services/localRides/localRide";

export interface RideEdit {
  /** Only the fields that the rider changed, so that an edit never overwrites another phone's with stale values. */
  changes: Partial<EditableRideFields>;
  /** What the phone measured for changes.excludedRanges. It is displayed until the server has answered. */
  measurement?: Pick<RideSummary, "metrics" | "trimmedPolyline">;
}

export interface QueuedRideEdit extends RideEdit {
  /** The server keeps a field that another phone edited after this time. */
  editedAtMs: number;
}

export function requiresVerification({ excludedRanges, scooterId }: RideEdit["changes"]): boolean {
  return excludedRanges !== undefined || scooterId !== undefined;
}

export function applyRideEdit(ride: RideSummary, { changes, measurement }: RideEdit): RideSummary {
  const editedRide = { ...ride, ...changes, ...measurement };
  return requiresVerification(changes)
    ? { ...editedRide, status: "pending", rejectReason: null }
    : editedRide;
}
