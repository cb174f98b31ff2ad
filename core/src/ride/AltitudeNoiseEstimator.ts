import { SECOND_MS } from "../units/conversions";
import { SlidingMedian } from "./SlidingMedian";
import { MAX_SHORT_GAP_SECONDS } from "./thresholds";

const BUCKET_MS = 10_000;
/** 20 minutes of movement. */
const MAX_DIFFERENCE_COUNT = 120;
const MIN_DIFFERENCE_COUNT = 5;
/** That of a poor receiver, which is assumed until enough differences are known. */
const INITIAL_NOISE_M = 3;

interface Reading {
  t: number;
  altitudeM: number;
}

function computeMean(readings: readonly Reading[]): Reading {
  return {
    t: readings.reduce((sum, reading) => sum + reading.t, 0) / readings.length,
    altitudeM: readings.reduce((sum, reading) => sum + reading.altitudeM, 0) / readings.length,
  };
}

/** first - 2 * middle + last, generalized to uneven intervals. */
function computeSecondDifferenceM(first: Reading, middle: Reading, last: Reading): number {
  const fraction = (middle.t - first.t) / (last.t - first.t);
  return 2 * (first.altitudeM + (last.altitudeM - first.altitudeM) * fraction - middle.altitudeM);
}

/**
 * Estimates a receiver's altitude noise as the median absolute second difference of its 10 s means. A steady slope
 * has none: means of 40, 43 and 46 m give 0, and 40, 43 and 41 m give 5. Phones range from about 0.3 to 2.3 m.
 */
export class AltitudeNoiseEstimator {
  noiseM = INITIAL_NOISE_M;
  private readonly differencesM = new SlidingMedian(MAX_DIFFERENCE_COUNT);
  private bucket: Reading[] = [];
  private means: Reading[] = [];

  /** Takes only readings in motion, since a phone at rest can repeat one altitude. */
  addAltitude(t: number, altitudeM: number): void {
    const bucketAgeMs = t - (this.bucket[0]?.t ?? t);
    if (bucketAgeMs >= BUCKET_MS) this.closeBucket();
    if (bucketAgeMs > BUCKET_MS + MAX_SHORT_GAP_SECONDS * SECOND_MS) this.means = [];
    this.bucket.push({ t, altitudeM });
  }

  private closeBucket(): void {
    this.means = [...this.means.slice(-2), computeMean(this.bucket)];
    this.bucket = [];
    const [first, middle, last] = this.means;
    if (!first || !middle || !last) return;

    const medianM = this.differencesM.addValue(Math.abs(computeSecondDifferenceM(first, middle, last)));
    const differenceCount = this.differencesM.getCount();
    if (differenceCount < MIN_DIFFERENCE_COUNT) return;
    // A counted climb stays counted, so the estimate errs upwards by about the median's standard error.
    this.noiseM = medianM * (1 + 1 / Math.sqrt(differenceCount));
  }
}
