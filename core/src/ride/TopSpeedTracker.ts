import type { RidePoint } from "../schemas/ride";
import { exceedsMaxAcceleration, getReceiverSpeedKmh, measureInterval } from "./interval";
import { TimeWindow } from "./TimeWindow";
import type { SpeedSample } from "./types";

const MEAN_WINDOW_MS = 3000;
const SPIKE_HOLDOFF_MS = 10_000;
const DISPLACEMENT_CAP_WINDOW_MS = 10_000;
const MAX_DISPLACEMENT_GAP_SECONDS = 15;

/** The highest 3-second mean of the speed while moving, leaving out what follows a spike. */
export class TopSpeedTracker {
  topSpeedKmh = 0;
  private readonly meanWindow = new TimeWindow<{ t: number; sample: SpeedSample }>(MEAN_WINDOW_MS);
  private readonly capWindow = new TimeWindow<RidePoint>(DISPLACEMENT_CAP_WINDOW_MS);
  private previous: SpeedSample | null = null;
  private ignoredUntilMs = -Infinity;

  addSample(sample: SpeedSample, isMoving: boolean): void {
    const { point, interval } = sample;
    if (this.isSpike(sample)) this.ignoredUntilMs = point.t + SPIKE_HOLDOFF_MS;
    this.previous = sample;

    const isDiscontinuity = !interval || sample.source === "positionJump" || point.t <= this.ignoredUntilMs;
    if (isDiscontinuity || !isMoving) this.meanWindow.clearEntries();
    if (isDiscontinuity || interval.seconds > MAX_DISPLACEMENT_GAP_SECONDS) this.capWindow.clearEntries();
    this.meanWindow.addEntry({ t: point.t, sample });
    this.capWindow.addEntry(point);

    if (!this.meanWindow.isFull()) return;
    const meanKmh = this.computeMeanKmh();
    if (meanKmh <= this.topSpeedKmh) return;
    this.topSpeedKmh = Math.max(this.topSpeedKmh, Math.min(meanKmh, this.computeCapKmh(point)));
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
    if (this.meanWindow.entries.every(({ sample }) => sample.source === "receiver")) return Infinity;
    const [oldestPoint] = this.capWindow.entries;
    return oldestPoint && this.capWindow.isFull() ? measureInterval(oldestPoint, point).speedKmh : 0;
  }
}
