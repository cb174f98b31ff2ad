import { computeDistanceM } from "../geo/coordinates";
import type { RidePoint } from "../schemas/ride";
import { KMH_PER_MPS, MINUTE_MS } from "../units/conversions";
import { exceedsMaxSpeed, getReceiverSpeedKmh, hasSamePosition, measureInterval } from "./interval";
import { JumpDetector } from "./JumpDetector";
import { MAX_CORRECTION_M, MIN_TRANSIT_GAP_M, RESUME_SPEED_KMH } from "./thresholds";
import type { Interval } from "./types";

/** A run that stays this close to its first fix is a cluster. A receiver's speed proves movement sooner. */
const CLUSTER_RADIUS_M = { withSpeed: 15, withoutSpeed: 50 };
/** How long a run awaits the jump back. The live distance stands still meanwhile. */
const RETURN_TIMEOUT_MS = { plausibleJump: 15_000, impossibleJump: 5 * MINUTE_MS };
const MAX_TRAIN_SPEED_KMH = 350;
const MIN_REACHABLE_SPEED_KMH = 45;
const REACHABLE_SPEED_FACTOR = 1.5;
const POSITION_TOLERANCE_M = 30;

/** The fixes since a jump, or since the first fix. */
interface Run {
  firstPoint: RidePoint;
  points: RidePoint[];
  jumpDistanceM: number;
  /** False when no correction, frozen position or train explains the jump. */
  isPlausible: boolean;
  isCluster: boolean;
}

function hasReceiverSpeed(point: RidePoint): boolean {
  return (getReceiverSpeedKmh(point) ?? 0) > RESUME_SPEED_KMH;
}

function leavesCluster({ firstPoint }: Run, point: RidePoint): boolean {
  const radiusM = hasReceiverSpeed(point) ? CLUSTER_RADIUS_M.withSpeed : CLUSTER_RADIUS_M.withoutSpeed;
  return computeDistanceM(firstPoint, point) > radiusM;
}

function isReachable(from: RidePoint, to: RidePoint): boolean {
  const { distanceM, seconds } = measureInterval(from, to);
  const speedKmh = Math.max(
    MIN_REACHABLE_SPEED_KMH,
    (getReceiverSpeedKmh(from) ?? 0) * REACHABLE_SPEED_FACTOR,
  );
  return distanceM <= (speedKmh / KMH_PER_MPS) * seconds + POSITION_TOLERANCE_M;
}

/**
 * Drops runs of false positions, such as those of a Wi-Fi access point that has moved. It buffers the fixes after a
 * jump, and drops them if another jump leads back to where the rider could be. It also drops a cluster that only
 * jumps connect to the ride. Of fixes at 0, 5, 4000, 4000, 20 and 25 m, it emits 0, 5, 20 and 25. A run that moves on
 * without a jump back is emitted, and verification judges its jump.
 */
export class FalsePositionFilter {
  private readonly jumpDetector = new JumpDetector();
  /** The last emitted fix, apart from those of a frozen receiver. Null before the first movement. */
  private anchor: RidePoint | null = null;
  private run: Run | null = null;

  constructor(private readonly onPoint: (point: RidePoint) => void) {}

  addPoint(point: RidePoint): void {
    const jump = this.jumpDetector.detectJump(point);
    if (jump) this.addJump(point, jump);
    else if (!this.anchor && !this.run) this.startRun(point, 0);

    const { run } = this;
    if (!run) return this.emitPoint(point);
    run.points.push(point);
    run.isCluster &&= !leavesCluster(run, point);
    if (this.isAccepted(run, point.t - run.firstPoint.t)) this.emitRun();
  }

  /** Ends the input. */
  flushRun(): void {
    if (this.run?.isCluster && !this.run.isPlausible) this.run = null;
    this.emitRun();
  }

  private addJump(point: RidePoint, { distanceM }: Interval): void {
    const { run, anchor } = this;
    const isReturn =
      run &&
      anchor &&
      distanceM >= Math.min(run.jumpDistanceM / 2, MAX_CORRECTION_M) &&
      isReachable(anchor, point);
    if (isReturn || !anchor) this.run = null;
    else this.flushRun();
    if (!isReturn) this.startRun(point, distanceM);
  }

  private startRun(firstPoint: RidePoint, jumpDistanceM: number): void {
    const isPlausible = this.isPlausiblePosition(firstPoint);
    this.run = { firstPoint, points: [], jumpDistanceM, isPlausible, isCluster: true };
  }

  private isPlausiblePosition(point: RidePoint): boolean {
    if (!this.anchor) return true;
    const interval = measureInterval(this.anchor, point);
    const isTrainGap = interval.distanceM > MIN_TRANSIT_GAP_M && interval.speedKmh <= MAX_TRAIN_SPEED_KMH;
    return interval.distanceM <= MAX_CORRECTION_M || !exceedsMaxSpeed(interval) || isTrainGap;
  }

  private isAccepted(run: Run, durationMs: number): boolean {
    if (!this.anchor) return !run.isCluster;
    if (run.isPlausible) return durationMs >= RETURN_TIMEOUT_MS.plausibleJump;
    return !run.isCluster && durationMs >= RETURN_TIMEOUT_MS.impossibleJump;
  }

  private emitRun(): void {
    for (const point of this.run?.points ?? []) this.emitPoint(point);
    this.run = null;
  }

  private emitPoint(point: RidePoint): void {
    const isFrozen = this.anchor && hasSamePosition(this.anchor, point) && hasReceiverSpeed(point);
    if (!isFrozen) this.anchor = point;
    this.onPoint(point);
  }
}
