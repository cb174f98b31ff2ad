import { SECOND_MS } from "../units/conversions";

const MEAN_WINDOW_MS = 30_000;
const HYSTERESIS_M = 5;
/** A receiver that regains its signal can be off by hundreds of metres: more than noise plus the steepest road. */
const MAX_NOISE_M = 50;
const MAX_VERTICAL_SPEED_MS = 2;

/** Elevation gain: a rolling mean of the altitude, then a hysteresis. */
export class ElevationTracker {
  gainM = 0;
  private readings: { t: number; altitudeM: number }[] = [];
  private altitudeSumM = 0;
  private isClimbing = false;
  /** The highest altitude of the current climb, or the lowest since the last one ended. */
  private extremeM: number | null = null;

  /** Readings during a stop are added too, so that the mean rests on a full window when the ride resumes. */
  addAltitude(t: number, altitudeM: number): void {
    if (this.isImplausible(t, altitudeM)) return;
    this.readings.push({ t, altitudeM });
    this.altitudeSumM += altitudeM;
    while (this.readings[0] && t - this.readings[0].t > MEAN_WINDOW_MS) {
      this.altitudeSumM -= this.readings[0].altitudeM;
      this.readings.shift();
    }
  }

  /** Adds the change of the rolling mean to the gain and returns the mean. Needs at least one reading. */
  updateGain(): number {
    const meanM = this.altitudeSumM / this.readings.length;
    this.applyHysteresis(meanM);
    return meanM;
  }

  /** Keeps a change of altitude between two track sections out of the gain. */
  resetBaseline(): void {
    this.readings = [];
    this.altitudeSumM = 0;
    this.isClimbing = false;
    this.extremeM = null;
  }

  private isImplausible(t: number, altitudeM: number): boolean {
    const previous = this.readings.at(-1);
    if (!previous) return false;
    const maxChangeM = MAX_NOISE_M + (MAX_VERTICAL_SPEED_MS * (t - previous.t)) / SECOND_MS;
    return Math.abs(altitudeM - previous.altitudeM) > maxChangeM;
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
