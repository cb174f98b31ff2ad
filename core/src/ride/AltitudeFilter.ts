import { SECOND_MS } from "../units/conversions";

const MEAN_WINDOW_MS = 30_000;
/** A larger change than noise plus the steepest road is the receiver's error, or its correction of one. */
const MAX_NOISE_M = 20;
const MAX_VERTICAL_SPEED_MPS = 2;
/** In a mean of this many readings, one that is off by MAX_NOISE_M stays within the climb's hysteresis. */
const MIN_READING_COUNT = 5;

interface AltitudeReading {
  t: number;
  altitudeM: number;
}

/** A rolling mean of the altitude, without the steps that no road can explain. */
export class AltitudeFilter {
  private readonly readings: AltitudeReading[] = [];
  private altitudeSumM = 0;
  /** The readings accepted since the window was last empty. */
  private acceptedCount = 0;
  private consecutiveOutlierCount = 0;
  private lastTimeMs = 0;
  /** The sum of the lasting steps so far. Subtracting it keeps the altitude continuous. */
  private offsetM = 0;

  /** Returns the mean that ends with this reading, or null while the altitude is uncertain. */
  filterAltitude(t: number, receiverAltitudeM: number): number | null {
    const maxStepM = MAX_NOISE_M + (MAX_VERTICAL_SPEED_MPS * (t - this.lastTimeMs)) / SECOND_MS;
    this.lastTimeMs = t;
    const previous = this.readings.at(-1);
    const stepM = previous ? receiverAltitudeM - this.offsetM - previous.altitudeM : 0;
    if (Math.abs(stepM) > maxStepM) {
      this.consecutiveOutlierCount += 1;
      if (this.consecutiveOutlierCount <= this.readings.length) return null;
      // The outliers outnumber the window. Either the window was wrong, or the receiver has changed its level.
      if (this.acceptedCount < MIN_READING_COUNT) this.removeReadingsBefore(t);
      else this.offsetM += stepM;
    }
    this.consecutiveOutlierCount = 0;

    this.addReading({ t, altitudeM: receiverAltitudeM - this.offsetM });
    return this.acceptedCount < MIN_READING_COUNT ? null : this.altitudeSumM / this.readings.length;
  }

  private addReading(reading: AltitudeReading): void {
    this.removeReadingsBefore(reading.t - MEAN_WINDOW_MS);
    if (this.readings.length === 0) this.acceptedCount = 0;
    this.readings.push(reading);
    this.altitudeSumM += reading.altitudeM;
    this.acceptedCount += 1;
  }

  private removeReadingsBefore(minTimeMs: number): void {
    while (this.readings[0] && this.readings[0].t < minTimeMs) {
      this.altitudeSumM -= this.readings[0].altitudeM;
      this.readings.shift();
    }
  }
}
