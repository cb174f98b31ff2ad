import { removeTrailingItems } from "./sortedArrays";

const HYSTERESIS_M = 5;

/** Sums the rises of the altitude that exceed a hysteresis. */
export class ClimbTracker {
  private readonly gains: { t: number; gainM: number }[] = [];
  private isClimbing = false;
  /** The highest altitude of the current climb, or the lowest since the last one ended. */
  private extremeM: number | null = null;

  addAltitude(t: number, altitudeM: number): void {
    this.extremeM ??= altitudeM;
    const riseM = altitudeM - this.extremeM;
    if (Math.abs(riseM) >= HYSTERESIS_M) this.isClimbing = riseM > 0;
    if (this.isClimbing !== riseM > 0) return;
    if (riseM > 0) this.gains.push({ t, gainM: this.getGainM() + riseM });
    this.extremeM = altitudeM;
  }

  getGainM(): number {
    return this.gains.at(-1)?.gainM ?? 0;
  }

  removeAfter(timeMs: number): void {
    removeTrailingItems(this.gains, ({ t }) => t > timeMs);
  }

  /** Keeps the change up to the next altitude out of the gain. */
  resetBaseline(): void {
    this.isClimbing = false;
    this.extremeM = null;
  }
}
