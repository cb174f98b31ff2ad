import type { ColorToken } from "../../../theme/tokens";
import type { LiveRide, RideState } from "./liveRide";
import { isLocationFault, type RecordingFault } from "./recorderState";

/** The ride in one phrase, for places that have no room for the GPS state beside it. */
export type RideStatus = RideState | "noGps" | "notRecording";

export const STATUS_TONES = {
  recording: "primary",
  autoPaused: "warning",
  manualPause: "silver",
  noGps: "error",
  notRecording: "error",
} as const satisfies Record<RideStatus, ColorToken>;

export function getRideStatus({ state, gpsState }: LiveRide, fault: RecordingFault | null): RideStatus {
  if (state === "manualPause") return state;
  if (isLocationFault(fault)) return "notRecording";
  return gpsState === "none" ? "noGps" : state;
}
