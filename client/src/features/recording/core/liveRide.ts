import type { Coordinate } from "@kickwatt/core/geo/coordinates";
import type { TrackSection } from "@kickwatt/core/ride/types";
import type { RideMetrics, Split } from "@kickwatt/core/schemas/ride";
import type { Units } from "@kickwatt/core/units/conversions";

export type RideState = "recording" | "autoPaused" | "manualPause";
export type GpsState = "searching" | "good" | "weak" | "none";
export type AutoFinishReason = "paused" | "noFixes" | "limit";

/** The bus, train or car that the rider seems to be in. */
export interface LiveTransit {
  startedAtMs: number;
  /** The highest speed that was held for 10 s. */
  topSpeedKmh: number;
}

/** What the screens show of the running ride at one instant. Metrics, cells and sections leave transit out. */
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
  /** True from when the rider starts moving during a manual pause until they answer or transit is detected. */
  isResumeSuggested: boolean;
  /** The kilometre and the mile that were completed in the last seconds. */
  recentSplits: Record<Units, Split | null>;
  /** Keeps its identity until it changes. */
  crossedCellIds: readonly string[];
  /** Lasts through the vehicle's short stops, and is detected in a manual pause too. */
  transit: LiveTransit | null;
  /** The latest accurate fix, also in a pause. */
  position: Coordinate | null;
  /** The counted route. It is mutated in place: appended to, and shortened when transit is found. */
  sections: readonly TrackSection[];
}
