import { computeDistanceM } from "../../geo/coordinates";
import type { RidePoint } from "../../schemas/ride";
import { exceedsMaxSpeed, isLongJump } from "../interval";
import { MAX_CORRECTION_M } from "../thresholds";
import type { Interval, TimeRange } from "../types";

const CONFIRMATION_MS = 10_000;
/** A longer gap can hold a train journey. Above MAX_SPEED_KMH it counts nothing, so it need not reject the ride. */
const MAX_JUMP_SECONDS = 300;

/** Detects a jump over MAX_CORRECTION_M after which the track goes on without jumping at least halfway back. */
export class PositionJumpDetector {
  private jump: { origin: RidePoint; endedAtMs: number; distanceM: number } | null = null;

  /** Returns the time of the jump that this interval confirms, if any. */
  confirmJump(from: RidePoint, to: RidePoint, interval: Interval): TimeRange | null {
    const { jump } = this;
    if (!jump) {
      const isJump = isLongJump(interval) && interval.seconds <= MAX_JUMP_SECONDS;
      if (isJump) this.jump = { origin: from, endedAtMs: to.t, distanceM: interval.distanceM };
      return null;
    }

    const hasReturned =
      exceedsMaxSpeed(interval) &&
      computeDistanceM(jump.origin, to) < Math.max(MAX_CORRECTION_M, jump.distanceM / 2);
    const isConfirmed = !hasReturned && to.t - jump.endedAtMs >= CONFIRMATION_MS;
    if (hasReturned || isConfirmed) this.jump = null;
    return isConfirmed ? { startedAtMs: jump.origin.t, endedAtMs: jump.endedAtMs } : null;
  }

  clearHistory(): void {
    this.jump = null;
  }
}
