import { exceedsMaxAcceleration } from "../interval";
import { SlidingMedian } from "../SlidingMedian";

const WINDOW_SIZE = 5;
const CENTRE_INDEX = Math.floor(WINDOW_SIZE / 2);
const MIN_CONSECUTIVE_RISE_COUNT = 2;

/** Follows the 5-fix median of one speed signal and detects its sustained impossible acceleration. */
export class MedianSpeedMonitor {
  /** Null until the window is full. */
  medianKmh: number | null = null;
  private speedsKmh = new SlidingMedian(WINDOW_SIZE);
  private intervalsSeconds: number[] = [];
  private consecutiveRiseCount = 0;

  addSpeed(speedKmh: number, seconds: number): void {
    const medianKmh = this.speedsKmh.addValue(speedKmh);
    this.intervalsSeconds.push(seconds);
    if (this.intervalsSeconds.length < WINDOW_SIZE) return;

    // The median of a rising speed is the centre reading, so the rise took that reading's interval.
    const riseSeconds = this.intervalsSeconds[CENTRE_INDEX] ?? seconds;
    const isExcessive = exceedsMaxAcceleration(this.medianKmh, medianKmh, riseSeconds);

    this.consecutiveRiseCount = isExcessive ? this.consecutiveRiseCount + 1 : 0;
    this.medianKmh = medianKmh;
    this.intervalsSeconds.shift();
  }

  hasExcessiveAcceleration(): boolean {
    return this.consecutiveRiseCount >= MIN_CONSECUTIVE_RISE_COUNT;
  }

  clearHistory(): void {
    this.speedsKmh = new SlidingMedian(WINDOW_SIZE);
    this.intervalsSeconds = [];
    this.medianKmh = null;
    this.consecutiveRiseCount = 0;
  }
}
