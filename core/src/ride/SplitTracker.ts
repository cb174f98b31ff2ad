import type { Split } from "../schemas/ride";
import { computeSpeedKmh, METRES_PER_UNIT, roundToDecimals, type Units } from "../units/conversions";

/** A shorter remainder has no meaningful speed. */
const MIN_PARTIAL_SPLIT_M = 10;

/** Cuts cumulative distance and moving time at every kilometre or mile. */
export class SplitTracker {
  private readonly completedSplits: Split[] = [];
  private readonly splitLengthM: number;
  private distanceM = 0;
  private movingSeconds = 0;
  /** The moving time at the end of each completed split. */
  private readonly boundariesSeconds: number[] = [];

  constructor(private readonly unit: Units) {
    this.splitLengthM = METRES_PER_UNIT[unit];
  }

  /** A lower distanceM than the last takes back the splits beyond it. */
  updateTotals(distanceM: number, movingSeconds: number): void {
    while (distanceM < this.completedSplits.length * this.splitLengthM) {
      this.completedSplits.pop();
      this.boundariesSeconds.pop();
    }
    let boundaryM = (this.completedSplits.length + 1) * this.splitLengthM;
    while (distanceM >= boundaryM) {
      const fraction = (boundaryM - this.distanceM) / (distanceM - this.distanceM);
      const boundarySeconds = this.movingSeconds + (movingSeconds - this.movingSeconds) * fraction;
      this.completedSplits.push(this.createSplit(this.splitLengthM, boundarySeconds));
      this.boundariesSeconds.push(boundarySeconds);
      boundaryM += this.splitLengthM;
    }
    this.distanceM = distanceM;
    this.movingSeconds = movingSeconds;
  }

  /** The last completed split, if it ended within maxAgeSeconds of moving time. */
  findRecentSplit(maxAgeSeconds: number): Split | null {
    if (this.movingSeconds - this.getSplitStartSeconds() > maxAgeSeconds) return null;
    return this.completedSplits.at(-1) ?? null;
  }

  /** The completed splits, then the partial one. */
  listSplits(): Split[] {
    const remainderM = this.distanceM - this.completedSplits.length * this.splitLengthM;
    if (remainderM < MIN_PARTIAL_SPLIT_M) return [...this.completedSplits];
    return [...this.completedSplits, this.createSplit(roundToDecimals(remainderM, 1), this.movingSeconds)];
  }

  private getSplitStartSeconds(): number {
    return this.boundariesSeconds.at(-1) ?? 0;
  }

  private createSplit(distanceM: number, endSeconds: number): Split {
    return {
      index: this.completedSplits.length,
      unit: this.unit,
      distanceM,
      // Rounding the boundaries makes the splits add up to the moving time.
      seconds: Math.round(endSeconds) - Math.round(this.getSplitStartSeconds()),
      avgSpeedKmh: roundToDecimals(computeSpeedKmh(distanceM, endSeconds - this.getSplitStartSeconds()), 1),
    };
  }
}
