import { hasUsableAccuracy } from "@kickwatt/core/ride/pointFilter";
import type { RidePoint } from "@kickwatt/core/schemas/ride";
import type { GpsState } from "./liveRide";

/** An older fix no longer describes the current speed. */
const MAX_FIX_AGE_MS = 3000;
const SIGNAL_TIMEOUT_MS = 6000;

/** Derives the GPS state from the age and accuracy of the latest fixes. */
export class SignalMonitor {
  lastUsableFix: RidePoint | null = null;
  private lastFixTimeMs = -Infinity;

  addFix(fix: RidePoint): void {
    this.lastFixTimeMs = Math.max(this.lastFixTimeMs, fix.t);
    if (hasUsableAccuracy(fix) && fix.t > (this.lastUsableFix?.t ?? -Infinity)) this.lastUsableFix = fix;
  }

  getState(nowMs: number): GpsState {
    if (this.lastUsableFix && nowMs - this.lastUsableFix.t <= MAX_FIX_AGE_MS) return "good";
    if (nowMs - this.lastFixTimeMs <= SIGNAL_TIMEOUT_MS) return "weak";
    return this.lastUsableFix ? "none" : "searching";
  }
}
