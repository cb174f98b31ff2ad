import { TimeWindow } from "./TimeWindow";

const REST_WINDOW_MS = 5000;
const MAX_REST_RANGE_MPS2 = 0.3;
/** The two readings at the ends of a gap can agree by chance. */
const MIN_READING_COUNT = 3;

/** Tells from accelerometer magnitudes whether the phone is at rest. */
export class RestDetector {
  private readonly readings = new TimeWindow<{ t: number; accelMag: number }>(REST_WINDOW_MS);

  addReading(t: number, accelMag: number | null): void {
    if (accelMag === null) this.readings.clearEntries();
    else this.readings.addEntry({ t, accelMag });
  }

  /** False when readings are missing. */
  isAtRest(): boolean {
    if (!this.readings.isFull() || this.readings.entries.length < MIN_READING_COUNT) return false;
    const magnitudes = this.readings.entries.map((reading) => reading.accelMag);
    return Math.max(...magnitudes) - Math.min(...magnitudes) < MAX_REST_RANGE_MPS2;
  }
}
