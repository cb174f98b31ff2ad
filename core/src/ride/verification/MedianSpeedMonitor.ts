import { exceedsMaxAcceleration } from "../interval";

const WINDOW_SIZE = 5;
const MIN_CONSECUTIVE_RISE_COUNT = 2;

/** Follows the 5-fix median of one speed signal and detects its sustained impossible acceleration. */
export class MedianSpeedMonitor {
  hasExcessiveAcceleration = false;
  /** Null until the window is full. */
  medianKmh: number | null = null;
  private readings: { speedKmh: number; seconds: number }[] = [];
  private consecutiveRiseCount = 0;

  addSpeed(speedKmh: number, seconds: number): void {
    this.readings.push({ speedKmh, seconds });
    if (this.readings.length < WINDOW_SIZE) return;

    const centreIndex = Math.floor(WINDOW_SIZE / 2);
    const medianKmh =
      this.readings.map((reading) => reading.speedKmh).sort((a, b) => a - b)[centreIndex] ?? null;
    // The median of a rising speed is the centre reading, so the rise took that reading's interval.
    const riseSeconds = this.readings[centreIndex]?.seconds ?? seconds;
    const isExcessive = exceedsMaxAcceleration(this.medianKmh, medianKmh, riseSeconds);

    this.consecutiveRiseCount = isExcessive ? this.consecutiveRiseCount + 1 : 0;
    this.hasExcessiveAcceleration ||= this.consecutiveRiseCount >= MIN_CONSECUTIVE_RISE_COUNT;
    this.medianKmh = medianKmh;
    this.readings.shift();
  }

  clearHistory(): void {
    this.readings = [];
    this.medianKmh = null;
  }
}
