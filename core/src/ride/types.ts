import type { Coordinate } from "../geo/coordinates";
import type { RidePoint } from "../schemas/ride";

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
  /** A "positionJump" sample carries the speed of the sample before it. */
  source: "receiver" | "displacement" | "positionJump";
  /** The speed that auto-pause compares with its thresholds. */
  thresholdSpeedKmh: number;
}

/** A fix on the counted route. distanceM and movingSeconds are cumulative over the ride. */
export interface TrackPoint extends Coordinate {
  t: number;
  distanceM: number;
  movingSeconds: number;
  speedKmh: number;
  /** Rolling mean of the altitude. Null where the altitude is missing or uncertain. */
  altitudeM: number | null;
}

/** Consecutive counted fixes. Nothing was counted between two sections. */
export type TrackSection = TrackPoint[];
