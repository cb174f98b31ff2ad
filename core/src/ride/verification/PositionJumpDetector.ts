import { computeDistanceM } from "../../geo/coordinates";
import type { RidePoint } from "../../schemas/ride";
import { MAX_CORRECTION_M, MAX_SPEED_KMH } from "../thresholds";
import type { Interval } from "../types";

const CONFIRMATION_MS = 10_000;

/** Detects a jump over MAX_CORRECTION_M after which the track goes on without jumping at least halfway back. */
export class PositionJumpDetector {
  hasDetected = false;
  private jump: { origin: RidePoint; endedAtMs: number; distanceM: number } | null = null;

  addInterval(from: RidePoint, to: RidePoint, interval: Interval): void {
    const isJump = interval.speedKmh > MAX_SPEED_KMH;
    if (!this.jump) {
      if (isJump && interval.distanceM > MAX_CORRECTION_M) {
        this.jump = { origin: from, endedAtMs: to.t, distanceM: interval.distanceM };
      }
    } else if (
      isJump &&
      computeDistanceM(this.jump.origin, to) < Math.max(MAX_CORRECTION_M, this.jump.distanceM / 2)
    ) {
      this.jump = null;
    } else if (to.t - this.jump.endedAtMs >= CONFIRMATION_MS) {
      this.hasDetected = true;
    }
  }

  clearHistory(): void {
    this.jump = null;
  }
}
