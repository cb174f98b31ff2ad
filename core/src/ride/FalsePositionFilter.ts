import { computeDistanceM } from "../geo/coordinates";
import type { RidePoint } from "../schemas/ride";
import { KMH_PER_MPS, MINUTE_MS, SECOND_MS } from "../units/conversions";
import { getReceiverSpeedKmh, hasSamePosition, isLongJump, measureInterval } from "./interval";
import { JumpDetector } from "./JumpDetector";
import {
  MAX_CORRECTION_M,
  MAX_TRAIN_SPEED_KMH,
  MIN_GAP_SECONDS,
  MIN_TRANSIT_GAP_M,
  RESUME_SPEED_KMH,
} from "./thresholds";

/** A run that stays this close to its first fix is a cluster. A receiver's speed proves movement sooner. */
const CLUSTER_RADIUS_M = { withSpeed: 15, withoutSpeed: 50 };
/** How long a run awaits the jump back. The live distance stands still meanwhile. */
const RETURN_TIMEOUT_MS = { plausibleJump: 15_000, impossibleJump: 5 * MINUTE_MS };
const MIN_REACHABLE_SPEED_KMH = 45;
const REACHABLE_SPEED_FACTOR = 1.5;
const POSITION_TOLERANCE_M = 30;

/** A correction, a frozen position or a train can explain a "plausibleJump". */
type RunEntry = "start" | "gap" | "plausibleJump" | "impossibleJump";

interface Run {
  entry: RunEntry;
  firstPoint: RidePoint;
  points: RidePoint[];
  /** A shorter jump is noise within the run. */
  minExitJumpM: number;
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

function classifyJump(anchor: RidePoint, point: RidePoint): RunEntry {
  const interval = measureInterval(anchor, point);
  const isTrainGap = interval.distanceM > MIN_TRANSIT_GAP_M && interval.speedKmh <= MAX_TRAIN_SPEED_KMH;
  return isLongJump(interval) && !isTrainGap ? "impossibleJump" : "plausibleJump";
}

function isAccepted({ entry, firstPoint, isCluster }: Run, timeMs: number): boolean {
  const durationMs = timeMs - firstPoint.t;
  switch (entry) {
    case "start":
      return !isCluster;
    case "gap":
      return !isCluster || durationMs >= RETURN_TIMEOUT_MS.plausibleJump;
    case "plausibleJump":
      return durationMs >= RETURN_TIMEOUT_MS.plausibleJump;
    case "impossibleJump":
      return !isCluster && durationMs >= RETURN_TIMEOUT_MS.impossibleJump;
  }
}

/**
 * Drops runs of false positions, such as those of a Wi-Fi access point that has moved. It buffers the fixes after a
 * jump or a gap, and drops them if another jump leads back to where the rider could be. It also drops a cluster that only
 * jumps connect to the ride. Of fixes at 0, 5, 4000, 4000, 20 and 25 m, it emits 0, 5, 20 and 25. A run that moves on
 * without a jump back is emitted, and verification judges its jump.
 */
export class FalsePositionFilter {
  private readonly jumpDetector = new JumpDetector();
  /** The last emitted fix, apart from those of a frozen receiver. Null before the first movement. */
  private anchor: RidePoint | null = null;
  private run: Run | null = null;
  private lastTimeMs = -Infinity;

  constructor(private readonly onPoint: (point: RidePoint) => void) {}

  addPoint(point: RidePoint): void {
    const jump = this.jumpDetector.detectJump(point);
    const isAfterGap = point.t - this.lastTimeMs >= MIN_GAP_SECONDS * SECOND_MS;
    this.lastTimeMs = point.t;
    if (jump) this.addJump(point, jump.distanceM);
    else if (isAfterGap && !this.run) this.startRun(point, this.anchor ? "gap" : "start");

    const { run } = this;
    if (!run) return this.emitPoint(point);
    run.points.push(point);
    run.isCluster &&= !leavesCluster(run, point);
    if (isAccepted(run, point.t)) this.emitRun();
  }

  /** Ends the current run without a jump back. */
  flushRun(): void {
    const { run } = this;
    if (run?.isCluster && run.entry === "impossibleJump") this.run = null;
    this.emitRun();
  }

  private addJump(point: RidePoint, distanceM: number): void {
    const { run, anchor } = this;
    if (!anchor) return this.startRun(point, "start");
    if (run && distanceM < run.minExitJumpM) return;
    if (run && isReachable(anchor, point)) {
      this.run = null;
      return;
    }
    this.flushRun();
    this.startRun(
      point,
      classifyJump(this.anchor ?? anchor, point),
      Math.min(distanceM / 2, MAX_CORRECTION_M),
    );
  }

  private startRun(firstPoint: RidePoint, entry: RunEntry, minExitJumpM = MAX_CORRECTION_M): void {
    this.run = { entry, firstPoint, points: [], minExitJumpM, isCluster: true };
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
