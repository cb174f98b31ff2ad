import { computeDistanceM, computePathLengthM } from "../geo/coordinates";
import type { RidePoint } from "../schemas/ride";
import { exceedsMaxSpeed, getReceiverSpeedKmh, isGap, isGapWithStop, measureInterval } from "./interval";
import { RestDetector } from "./RestDetector";
import { PAUSE_SPEED_KMH } from "./thresholds";
import { TimeWindow } from "./TimeWindow";
import type { Interval, SpeedSample } from "./types";

const DISPLACEMENT_WINDOW_MS = 5000;
const FALSE_ZERO_DISTANCE_M = 5;
const MAX_DISAGREEMENT_KMH = 10;
const MAX_DISAGREEMENT_RATIO = 0.5;
const MAX_DRIFT_SPEED_KMH = 10;
/** This many consecutive intervals above MAX_SPEED_KMH are a train's speed and no correction. */
const MIN_SUSTAINED_JUMP_COUNT = 5;

/** Uses the receiver's speed unsmoothed, and displacement where that is missing or contradicts the positions. */
export class SpeedEstimator {
  private readonly recentPoints = new TimeWindow<RidePoint>(DISPLACEMENT_WINDOW_MS);
  private readonly restDetector = new RestDetector();
  private previous: SpeedSample | null = null;
  private consecutiveJumpCount = 0;

  estimateSpeed(point: RidePoint): SpeedSample {
    const { previous } = this;
    const interval = previous && measureInterval(previous.point, point);
    const isJump = previous && interval && exceedsMaxSpeed(interval);

    if (isJump) {
      this.recentPoints.clearEntries();
    } else if (previous && isGap(previous.interval)) {
      // The displacement window must not span a gap.
      this.recentPoints.clearEntries();
      this.recentPoints.addEntry(previous.point);
    }
    this.recentPoints.addEntry(point);
    this.restDetector.addReading(point.t, point.accelMag);

    this.consecutiveJumpCount = isJump ? this.consecutiveJumpCount + 1 : 0;
    this.previous = isJump
      ? this.createJumpSample(previous, point, interval)
      : this.createSample(point, interval);
    return this.previous;
  }

  private createJumpSample(previous: SpeedSample, point: RidePoint, interval: Interval): SpeedSample {
    const sample: SpeedSample = { ...previous, point, interval, source: "positionJump" };
    if (this.consecutiveJumpCount < MIN_SUSTAINED_JUMP_COUNT) return sample;
    return { ...sample, speedKmh: interval.speedKmh, thresholdSpeedKmh: interval.speedKmh };
  }

  private createSample(point: RidePoint, interval: Interval | null): SpeedSample {
    const receiverKmh = getReceiverSpeedKmh(point);
    const displacementKmh = measureInterval(this.recentPoints.entries[0] ?? point, point).speedKmh;

    if (receiverKmh !== null) {
      // The displacement across a gap that holds a stop is not comparable with the speed at its end.
      const isComparable = interval !== null && !isGapWithStop(interval);
      const isContradicted =
        isComparable &&
        (this.isFalseZero(point) || this.contradictsPositions(point, receiverKmh, displacementKmh));
      if (!isContradicted) {
        return { point, interval, speedKmh: receiverKmh, source: "receiver", thresholdSpeedKmh: receiverKmh };
      }
    }

    const isDrift = !receiverKmh && displacementKmh < MAX_DRIFT_SPEED_KMH && this.restDetector.isAtRest();
    if (isDrift) return { point, interval, speedKmh: 0, source: "displacement", thresholdSpeedKmh: 0 };

    // The 5 s window would delay a pause by up to 5 s more, so auto-pause reads the last interval.
    const thresholdSpeedKmh = receiverKmh
      ? displacementKmh
      : (interval?.speedKmh ?? 0) * this.computeStraightness(point);
    return { point, interval, speedKmh: displacementKmh, source: "displacement", thresholdSpeedKmh };
  }

  /** Displacement divided by path length over the window: 1 on a straight line, near 0 for position noise. */
  private computeStraightness(point: RidePoint): number {
    const { entries } = this.recentPoints;
    const pathLengthM = computePathLengthM(entries);
    return pathLengthM === 0 ? 0 : computeDistanceM(entries[0] ?? point, point) / pathLengthM;
  }

  /** Android reports an unknown speed as 0. True when the position has advanced since the zeros began. */
  private isFalseZero(point: RidePoint): boolean {
    if (point.speedMs !== 0) return false;
    let firstZeroPoint: RidePoint | null = null;
    for (const recentPoint of this.recentPoints.entries) {
      firstZeroPoint = recentPoint.speedMs === 0 ? (firstZeroPoint ?? recentPoint) : null;
    }
    if (!firstZeroPoint) return false;
    const { distanceM, speedKmh } = measureInterval(firstZeroPoint, point);
    return distanceM > FALSE_ZERO_DISTANCE_M && speedKmh > PAUSE_SPEED_KMH;
  }

  private contradictsPositions(point: RidePoint, receiverKmh: number, displacementKmh: number): boolean {
    const toleranceKmh = Math.max(MAX_DISAGREEMENT_KMH, displacementKmh * MAX_DISAGREEMENT_RATIO);
    if (Math.abs(receiverKmh - displacementKmh) <= toleranceKmh) return false;

    // Under hard acceleration or braking the two differ, but the receiver's mean over the window still agrees.
    const speedsKmh = this.recentPoints.entries
      .map(getReceiverSpeedKmh)
      .filter((speedKmh) => speedKmh !== null);
    const meanKmh = speedsKmh.reduce((sum, speedKmh) => sum + speedKmh, 0) / speedsKmh.length;
    if (Math.abs(meanKmh - displacementKmh) <= MAX_DISAGREEMENT_KMH) return false;

    // A sharp corner shortens the displacement, but not the path.
    const straightness = this.computeStraightness(point);
    const pathKmh = straightness === 0 ? 0 : displacementKmh / straightness;
    return [receiverKmh, meanKmh].some((speedKmh) => Math.abs(speedKmh - pathKmh) > MAX_DISAGREEMENT_KMH);
  }
}
