import { exceedsMaxAcceleration } from "../interval";

const WINDOW_SIZE = 5;
const CENTRE_INDEX = Math.floor(WINDOW_SIZE / 2);
const MIN_CONSECUTIVE_RISE_COUNT = 2;

interface SpeedReading {
  speedKmh: number;
  seconds: number;
}

/** The highest speed that at most half of the others are below. Sorting every window would dominate verification. */
function findMedianKmh(readings: SpeedReading[]): number {
  let medianKmh = 0;
  for (const { speedKmh } of readings) {
    let lowerCount = 0;
    for (const other of readings) if (other.speedKmh < speedKmh) lowerCount += 1;
    if (lowerCount <= CENTRE_INDEX) medianKmh = Math.max(medianKmh, speedKmh);
  }
  return medianKmh;
}

/** Follows the 5-fix median of one speed signal and detects its sustained impossible acceleration. */
export class MedianSpeedMonitor {
  /** Null until the window is full. */
  medianKmh: number | null = null;
  private readings: SpeedReading[] = [];
  private consecutiveRiseCount = 0;

  addSpeed(speedKmh: number, seconds: number): void {
    this.readings.push({ speedKmh, seconds });
    if (this.readings.length < WINDOW_SIZE) return;

    const medianKmh = findMedianKmh(this.readings);
    // The median of a rising speed is the centre reading, so the rise took that reading's interval.
    const riseSeconds = this.readings[CENTRE_INDEX]?.seconds ?? seconds;
    const isExcessive = exceedsMaxAcceleration(this.medianKmh, medianKmh, riseSeconds);

    this.consecutiveRiseCount = isExcessive ? this.consecutiveRiseCount + 1 : 0;
    this.medianKmh = medianKmh;
    this.readings.shift();
  }

  hasExcessiveAcceleration(): boolean {
    return this.consecutiveRiseCount >= MIN_CONSECUTIVE_RISE_COUNT;
  }

  clearHistory(): void {
    this.readings = [];
    this.medianKmh = null;
    this.consecutiveRiseCount = 0;
  }
}
