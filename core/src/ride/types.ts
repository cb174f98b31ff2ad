import type { Coordinate } from "../geo/coordinates";
import type { RejectReason, RideMetrics, RidePoint, Split } from "../schemas/ride";

/** Epoch milliseconds. */
export interface TimeRange {
  startedAtMs: number;
  endedAtMs: number;
}

/** A part of a recording that stays stored and counts nothing. */
export interface ExcludedRange extends TimeRange {
  reason: "transit" | "manual";
}

/** Epoch milliseconds. endedAtMs is null while the pause lasts. */
export interface ManualPause {
  startedAtMs: number;
  endedAtMs: number | null;
}

/** The straight line between two consecutive fixes. */
export interface Interval {
  distanceM: number;
  seconds: number;
  speedKmh: number;
}

/** A fix with its estimated speed. */
export interface SpeedSample {
  point: RidePoint;
  /** Null for the first fix of a ride, and for the first after a manual pause or a long gap. */
  interval: Interval | null;
  speedKmh: number;
  /** A "positionJump" sample carries the speed of the sample before it, unless the jumps go on. */
  source: "receiver" | "displacement" | "positionJump";
  /** The speed that auto-pause compares with its thresholds. */
  thresholdSpeedKmh: number;
}

/** A fix that has passed every filter. */
export interface MeasuredFix extends Coordinate {
  t: number;
  speedKmh: number;
  /** Rolling mean of the altitude. Null where the altitude is missing or uncertain. */
  altitudeM: number | null;
}

/**
 * - "moving" counts its distance and its time.
 * - "stopped" is part of an auto-pause.
 * - "slowGap" is a long gap that holds both riding and a stop.
 * - "unmeasured" is a gap or a position jump that is too long to count.
 * - "manualPause" spans at least one manual pause.
 */
export type StepKind = "moving" | "stopped" | "slowGap" | "unmeasured" | "manualPause";

/** The interval between two consecutive measured fixes. It does not depend on the excluded ranges. */
export interface RideStep extends Interval, TimeRange {
  kind: StepKind;
  from: MeasuredFix;
  to: MeasuredFix;
  /** The 3-second mean that ends with this step, or 0 where it cannot be trusted. */
  topSpeedKmh: number;
  /** The change of the receiver's unsmoothed altitude, or 0 where it is unknown. */
  riseM: number;
  altitudeNoiseM: number;
}

/** Fixes that break a verification rule. They reject the ride unless an excluded range overlaps them. */
export interface RuleViolation extends TimeRange {
  reason: Extract<RejectReason, "speed_too_high" | "acceleration_too_high">;
}

/** All that is known about a recording before excluded ranges are applied. */
export interface RecordingAnalysis extends TimeRange {
  /** The number of stored points, including those that the filters dropped. */
  pointCount: number;
  steps: readonly RideStep[];
  violations: readonly RuleViolation[];
}

/** A fix on the counted route. distanceM and movingSeconds are cumulative over the ride. */
export interface TrackPoint extends MeasuredFix {
  distanceM: number;
  movingSeconds: number;
}

/** Consecutive counted fixes. Nothing was counted between two sections. */
export type TrackSection = TrackPoint[];

/** What an excluded range holds. */
export interface ExcludedPart extends ExcludedRange {
  distanceM: number;
  topSpeedKmh: number;
  path: Coordinate[];
}

/** A straight line without fixes. An "estimated" gap is part of the distance, and an "unmeasured" one is not. */
export interface RouteGap extends TimeRange {
  kind: "estimated" | "unmeasured";
  distanceM: number;
  path: Coordinate[];
}

export interface RideResult {
  /** Null when the ride passes verification. */
  rejectReason: RejectReason | null;
  metrics: RideMetrics;
  /** Kilometre splits, then mile splits. */
  splits: Split[];
  sections: TrackSection[];
  /** In time order, without overlaps. */
  excludedParts: ExcludedPart[];
  /** The gaps outside the excluded ranges. */
  gaps: RouteGap[];
  /** The first and the last measured position, whether counted or not. */
  recordingEnds: Coordinate[];
}
