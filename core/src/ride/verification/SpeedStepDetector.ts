import { KMH_PER_MPS } from "../../units/conversions";
import { exceedsMaxAcceleration } from "../interval";
import type { Interval } from "../types";

const STEADY_INTERVAL_COUNT = 5;
const STEADY_RATIO = 0.1;
const STEADY_TOLERANCE_KMH = 1 * KMH_PER_MPS;

function hasSteadySpeed(intervals: Interval[]): boolean {
  const speedsKmh = intervals.map((interval) => interval.speedKmh);
  const maxKmh = Math.max(...speedsKmh);
  return maxKmh - Math.min(...speedsKmh) <= Math.max(maxKmh * STEADY_RATIO, STEADY_TOLERANCE_KMH);
}

/** Detects one impossible rise of position speed between two steady speeds, which GPS noise does not produce. */
export class SpeedStepDetector {
  private intervals: Interval[] = [];

  /** True when interval completes the steady speed that follows such a rise. */
  detectStep(interval: Interval): boolean {
    this.intervals.push(interval);
    if (this.intervals.length > 2 * STEADY_INTERVAL_COUNT) this.intervals.shift();
    const before = this.intervals[STEADY_INTERVAL_COUNT - 1];
    const after = this.intervals[STEADY_INTERVAL_COUNT];
    if (!before || !after || this.intervals.length < 2 * STEADY_INTERVAL_COUNT) return false;

    return (
      exceedsMaxAcceleration(before.speedKmh, after.speedKmh, after.seconds) &&
      hasSteadySpeed(this.intervals.slice(0, STEADY_INTERVAL_COUNT)) &&
      hasSteadySpeed(this.intervals.slice(STEADY_INTERVAL_COUNT))
    );
  }

  clearHistory(): void {
    this.intervals = [];
  }
}
