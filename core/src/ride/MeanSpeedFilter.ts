import type { RidePoint } from "../schemas/ride";
import { exceedsMaxAcceleration, getReceiverSpeedKmh, measureInterval } from "./interval";
import { TimeWindow } from "./TimeWindow";
import type { SpeedSample } from "./types";

const MEAN_WINDOW_MS = 3000;
const SPIKE_HOLDOFF_MS = 10_000;
const DISPLACEMENT_CAP_WINDOW_MS = 10_000;
const MAX_DISPLACEMENT_GAP_SECONDS = 15;
/** Positions cut corners and lag a little, so a true speed can exceed theirs by this factor. */
const MAX_POSITION_SPEED_FACTOR = 1.15;

/** The 3-second means of the speed, of which the highest counted one is the top speed. */
export class MeanSpeedFilter {
  private readonly meanWindow = new TimeWindow<{ t: number; sample: SpeedSample }>(MEAN_WINDOW_MS);
  private readonly capWindow = new TimeWindow<RidePoint>(DISPLACEMENT_CAP_WINDOW_MS);
  private previous: SpeedSample | null = null;
  private ignoredUntilMs = -Infinity;

  /** Returns the mean that ends at sample, capped by the positions. Returns 0 in a stop and after a spike. */
  filterSample(sample: SpeedSample, isMoving: boolean): number {
    const { point, interval } = sample;
    if (this.isSpike(sample)) this.ignoredUntilMs = point.t + SPIKE_HOLDOFF_MS;
    this.previous = sample;

    const isDiscontinuity = !interval || sample.source === "positionJump" || point.t <= this.ignoredUntilMs;
    if (isDiscontinuity || !isMoving) this.meanWindow.clearEntries();
    if (isDiscontinuity || interval.seconds > MAX_DISPLACEMENT_GAP_SECONDS) this.capWindow.clearEntries();
    this.meanWindow.addEntry({ t: point.t, sample });
    this.capWindow.addEntry(point);

    return this.meanWindow.isFull() ? Math.min(this.computeMeanKmh(), this.computeCapKmh(point)) : 0;
  }

  private isSpike({ point, interval }: SpeedSample): boolean {
    if (!this.previous || !interval) return false;
    return (
      exceedsMaxAcceleration(
        getReceiverSpeedKmh(this.previous.point),
        getReceiverSpeedKmh(point),
        interval.seconds,
      ) ||
      exceedsMaxAcceleration(this.previous.interval?.speedKmh ?? null, interval.speedKmh, interval.seconds)
    );
  }

  /** Time-weighted by the trapezoidal rule, so that a single sample never decides it. */
  private computeMeanKmh(): number {
    let weightedSum = 0;
    let totalMs = 0;
    let previous: SpeedSample | null = null;
    for (const { sample } of this.meanWindow.entries) {
      if (previous) {
        const durationMs = sample.point.t - previous.point.t;
        weightedSum += ((previous.speedKmh + sample.speedKmh) / 2) * durationMs;
        totalMs += durationMs;
      }
      previous = sample;
    }
    return weightedSum / totalMs;
  }

  private computeCapKmh(point: RidePoint): number {
    if (this.meanWindow.entries.every(({ sample }) => sample.source === "receiver")) {
      const firstPoint = this.meanWindow.entries[0]?.sample.point ?? point;
      return measureInterval(firstPoint, point).speedKmh * MAX_POSITION_SPEED_FACTOR;
    }
    const [oldestPoint] = this.capWindow.entries;
    return oldestPoint && this.capWindow.isFull() ? measureInterval(oldestPoint, point).speedKmh : 0;
  }
}
