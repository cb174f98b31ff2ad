import { hasUsableAccuracy } from "@kickwatt/core/ride/pointFilter";
import type { RidePoint } from "@kickwatt/core/schemas/ride";
import type { GpsState } from "./liveRide";

/** An older fix no longer describes the current speed. */
const MAX_FIX_AGE_MS = 3000;
const SIGNAL_TIMEOUT_MS = 6000;

/** Derives the GPS state from the age and accuracy of the latest fixes. */
export class SignalMonitor {
  private lastFixTimeMs = -Infinity;
  private lastUsableFixTimeMs = -Infinity;

  addFix(fix: RidePoint): void {
    this.lastFixTimeMs = Math.max(this.lastFixTimeMs, fix.t);
    if (hasUsableAccuracy(fix)) this.lastUsableFixTimeMs = Math.max(this.lastUsableFixTimeMs, fix.t);
  }

  getState(nowMs: number): GpsState {
    if (nowMs - this.lastUsableFixTimeMs <= MAX_FIX_AGE_MS) return "good";
    if (nowMs - this.lastFixTimeMs <= SIGNAL_TIMEOUT_MS) return "weak";
    return this.lastUsableFixTimeMs === -Infinity ? "searching" : "none";
  }
}
