import { SECOND_MS } from "../units/conversions";

const MEAN_WINDOW_MS = 30_000;
const HYSTERESIS_M = 5;
/** A larger change than noise plus the steepest road is the receiver's error, or its correction of one. */
const MAX_NOISE_M = 20;
const MAX_VERTICAL_SPEED_MPS = 2;
/** In a mean of this many readings, one that is off by MAX_NOISE_M stays within HYSTERESIS_M. */
const MIN_READING_COUNT = 5;

interface AltitudeReading {
  t: number;
  altitudeM: number;
}

/** Elevation gain: a rolling mean of the altitude, then a hysteresis. */
export class ElevationTracker {
  gainM = 0;
  private readings: AltitudeReading[] = [];
  private altitudeSumM = 0;
  /** The readings accepted since the window was last empty. */
  private acceptedCount = 0;
  private consecutiveOutlierCount = 0;
  private lastTimeMs = 0;
  private isClimbing = false;
  /** The highest altitude of the current climb, or the lowest since the last one ended. */
  private extremeM: number | null = null;

  /** Readings during a stop are added too, so that the window is full when the ride resumes. */
  addAltitude(t: number, altitudeM: number): void {
    const elapsedSeconds = (t - this.lastTimeMs) / SECOND_MS;
    this.lastTimeMs = t;
    if (this.isOutlier(altitudeM, elapsedSeconds)) {
      this.consecutiveOutlierCount += 1;
      if (this.consecutiveOutlierCount <= this.readings.length) return;
      // When the outliers outnumber the window, they replace it, and the step adds no gain.
      this.resetBaseline();
    }
    this.removeReadingsBefore(t - MEAN_WINDOW_MS);
    if (this.readings.length === 0) this.acceptedCount = 0;
    this.readings.push({ t, altitudeM });
    this.altitudeSumM += altitudeM;
    this.acceptedCount += 1;
    this.consecutiveOutlierCount = 0;
  }

  /** Adds the change of the rolling mean to the gain. Returns the mean, or null while the altitude is uncertain. */
  updateGain(): number | null {
    if (this.acceptedCount < MIN_READING_COUNT || this.consecutiveOutlierCount > 0) return null;
    const meanM = this.altitudeSumM / this.readings.length;
    this.applyHysteresis(meanM);
    return meanM;
  }

  /** Keeps the change of altitude up to the next reading out of the gain. */
  resetBaseline(): void {
    this.readings = [];
    this.altitudeSumM = 0;
    this.acceptedCount = 0;
    this.isClimbing = false;
    this.extremeM = null;
  }

  private isOutlier(altitudeM: number, elapsedSeconds: number): boolean {
    const previous = this.readings.at(-1);
    if (!previous) return false;
    return Math.abs(altitudeM - previous.altitudeM) > MAX_NOISE_M + MAX_VERTICAL_SPEED_MPS * elapsedSeconds;
  }

  private removeReadingsBefore(minTimeMs: number): void {
    while (this.readings[0] && this.readings[0].t < minTimeMs) {
      this.altitudeSumM -= this.readings[0].altitudeM;
      this.readings.shift();
    }
  }

  private applyHysteresis(meanM: number): void {
    this.extremeM ??= meanM;
    const riseM = meanM - this.extremeM;
    if (Math.abs(riseM) >= HYSTERESIS_M) this.isClimbing = riseM > 0;

    if (this.isClimbing && riseM > 0) {
      this.gainM += riseM;
      this.extremeM = meanM;
    } else if (!this.isClimbing && riseM < 0) {
      this.extremeM = meanM;
    }
  }
}
