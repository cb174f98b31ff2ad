import type { RideMetrics, Split } from "@kickwatt/core/schemas/ride";
import type { Units } from "@kickwatt/core/units/conversions";
import type { LocationAccess } from "../../../ports/LocationService";

export type RideState = "recording" | "autoPaused" | "manualPause";
export type GpsState = "searching" | "good" | "weak" | "none";
/** What keeps the running ride from being measured or saved until the rider acts. */
export type RecordingFault = Exclude<LocationAccess, "granted" | "undetermined"> | "storage";
export type AutoFinishReason = "paused" | "noFixes" | "limit";

/** What the screens show of the running ride at one instant. */
export interface LiveRide extends RideMetrics {
  id: string;
  profileId: string;
  scooterId: string;
  state: RideState;
  gpsState: GpsState;
  elapsedSeconds: number;
  /** The duration of the current pause; while recording, the time since the last stored point. */
  idleSeconds: number;
  /** Null when no recent fix gives a speed. */
  speedKmh: number | null;
  pointCount: number;
  /** True from when the rider starts moving during a manual pause until they answer. */
  isResumeSuggested: boolean;
  /** The kilometre and the mile that were completed in the last seconds. */
  recentSplits: Record<Units, Split | null>;
  /** Keeps its identity until a new cell is crossed. */
  crossedCellIds: readonly string[];
}

export interface AutoFinishedRide {
  id: string;
  profileId: string;
  reason: AutoFinishReason;
}

export interface RecorderState {
  ride: LiveRide | null;
  fault: RecordingFault | null;
  /** The ride that finished itself, until the rider has seen the notice or starts another. */
  autoFinishedRide: AutoFinishedRide | null;
}
