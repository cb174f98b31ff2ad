import type { RidePoint } from "../schemas/ride";
import { exceedsMaxSpeed, getReceiverSpeedKmh, hasSamePosition, measureInterval } from "./interval";
import { JumpDetector } from "./JumpDetector";
import { MAX_CORRECTION_M, MIN_RIDING_SPEED_KMH } from "./thresholds";

/**
 * A receiver without signal can repeat its last position, and jump when the signal returns. This filter buffers
 * exact repetitions, and drops them if a jump follows, which leaves a gap.
 */
export class FrozenPositionFilter {
  private readonly jumpDetector = new JumpDetector();
  private lastEmitted: RidePoint | null = null;
  /** Null if repetitions preceded lastEmitted. */
  private beforeLastEmitted: RidePoint | null = null;
  private repetitions: RidePoint[] = [];

  constructor(private readonly onPoint: (point: RidePoint) => void) {}

  addPoint(point: RidePoint): void {
    const jump = this.jumpDetector.detectJump(point);
    if (this.lastEmitted && hasSamePosition(this.lastEmitted, point)) {
      this.repetitions.push(point);
      return;
    }

    const hasRepeated = this.repetitions.length > 0;
    // A phone at rest repeats its position too, and a short jump there is only a correction.
    if (jump && (this.isRiding(point) || jump.distanceM > MAX_CORRECTION_M)) this.repetitions = [];
    this.flushRepetitions();
    this.beforeLastEmitted = hasRepeated ? null : this.lastEmitted;
    this.lastEmitted = point;
    this.onPoint(point);
  }

  flushRepetitions(): void {
    if (this.repetitions.length === 0) return;
    for (const point of this.repetitions) this.onPoint(point);
    this.repetitions = [];
  }

  /** On a receiver that reports no speed, the last interval before the repetitions decides. */
  private isRiding(point: RidePoint): boolean {
    const receiverKmh = getReceiverSpeedKmh(point);
    if (receiverKmh) return receiverKmh >= MIN_RIDING_SPEED_KMH;
    if (!this.beforeLastEmitted || !this.lastEmitted || this.lastEmitted.speedMs) return false;
    const interval = measureInterval(this.beforeLastEmitted, this.lastEmitted);
    return interval.speedKmh >= MIN_RIDING_SPEED_KMH && !exceedsMaxSpeed(interval);
  }
}
