import { convertSpeed, type Units } from "@kickwatt/core/units/conversions";
import type { LiveRide } from "./liveRide";

/** Cruising at the limit crosses it with every other fix, so the speed must fall this far below it between alerts. */
const REARM_MARGIN_KMH = 2;

/** Compares whole units, as the readout shows them: a readout of 25 never exceeds a limit of 25. */
export function exceedsSpeedAlert(speedKmh: number | null, limitKmh: number | null, units: Units): boolean {
  if (speedKmh === null || limitKmh === null) return false;
  return Math.round(convertSpeed(speedKmh, units)) > Math.round(convertSpeed(limitKmh, units));
}

/** A paused ride may be on a train that has not been detected yet. */
export function isSpeedAlertActive({ state, transit }: LiveRide): boolean {
  return state === "recording" && transit === null;
}

export class SpeedAlertTrigger {
  private isArmed = true;

  /** True once for each crossing of limitKmh. */
  detectCrossing(speedKmh: number | null, limitKmh: number | null, units: Units): boolean {
    if (limitKmh === null || (speedKmh !== null && speedKmh <= limitKmh - REARM_MARGIN_KMH)) {
      this.isArmed = true;
    }
    if (!this.isArmed || !exceedsSpeedAlert(speedKmh, limitKmh, units)) return false;
    this.isArmed = false;
    return true;
  }
}
