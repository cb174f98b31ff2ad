import { isWithinRadius } from "../geo/coordinates";
import type { RidePoint } from "../schemas/ride";
import { exceedsMaxSpeed, getReceiverSpeedKmh, measureInterval } from "./interval";
import { MAX_TRAIN_SPEED_KMH } from "./thresholds";
import type { Interval } from "./types";

/** The distance at MAX_SPEED_KMH in MIN_INTERVAL_MS. */
const MIN_JUMP_M = 30;
/** A vehicle's speed changes by less than this factor from one interval to the next. */
const MAX_SPEED_CHANGE_FACTOR = 2;

/** Tells a jump of the position from the steady progress of a vehicle that exceeds MAX_SPEED_KMH. */
export class JumpDetector {
  private previous: RidePoint | null = null;
  private beforePrevious: RidePoint | null = null;

  /** Returns the interval from the previous point if it is a jump, and null otherwise. */
  detectJump(point: RidePoint): Interval | null {
    const { previous, beforePrevious } = this;
    this.beforePrevious = previous;
    this.previous = point;
    if (!previous || isWithinRadius(previous, point, MIN_JUMP_M)) return null;

    const interval = measureInterval(previous, point);
    if (!exceedsMaxSpeed(interval)) return null;
    const minSteadyKmh = interval.speedKmh / MAX_SPEED_CHANGE_FACTOR;
    const receiverKmh = getReceiverSpeedKmh(point) ?? 0;
    if (receiverKmh > minSteadyKmh && receiverKmh <= MAX_TRAIN_SPEED_KMH) return null;
    const continuesProgress =
      beforePrevious !== null &&
      measureInterval(beforePrevious, previous).speedKmh > minSteadyKmh &&
      measureInterval(beforePrevious, point).speedKmh > minSteadyKmh;
    return continuesProgress ? null : interval;
  }
}
