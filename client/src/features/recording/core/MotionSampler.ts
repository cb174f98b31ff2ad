import { RestDetector } from "@kickwatt/core/ride/RestDetector";

/** An older reading does not describe the instant of a fix. */
const MAX_READING_AGE_MS = 1500;

/** Keeps the accelerometer's latest reading, and whether the last seconds were at rest. */
export class MotionSampler {
  private readonly restDetector = new RestDetector();
  private lastReading: { timeMs: number; accelMag: number } | null = null;

  addReading(timeMs: number, accelMag: number): void {
    if (this.getAccelMag(timeMs) === null) this.restDetector.addReading(timeMs, null);
    this.restDetector.addReading(timeMs, accelMag);
    this.lastReading = { timeMs, accelMag };
  }

  getAccelMag(timeMs: number): number | null {
    const { lastReading } = this;
    return lastReading && Math.abs(timeMs - lastReading.timeMs) <= MAX_READING_AGE_MS
      ? lastReading.accelMag
      : null;
  }

  isAtRest(timeMs: number): boolean {
    return this.getAccelMag(timeMs) !== null && this.restDetector.isAtRest();
  }
}
