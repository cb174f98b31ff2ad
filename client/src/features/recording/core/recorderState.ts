import type { LocationAccess } from "../../../ports/LocationService";
import type { AutoFinishNotice } from "../../../services/localRides/localRide";
import type { LiveRide } from "./liveRide";

export type LocationFault = Exclude<LocationAccess, "granted" | "undetermined">;
/** What keeps the running ride from being measured or saved until the rider acts. */
export type RecordingFault = LocationFault | "storage";

export interface RecorderState {
  ride: LiveRide | null;
  fault: RecordingFault | null;
  /** When this process last received fixes for the running ride. Null before the first. */
  lastDeliveryAtMs: number | null;
  /** Stays until the rider dismisses it or starts another ride. isRestored is true when an earlier process created it. */
  autoFinishNotice: (AutoFinishNotice & { isRestored: boolean }) | null;
}

export function isLocationFault(fault: RecordingFault | null): fault is LocationFault {
  return fault !== null && fault !== "storage";
}
