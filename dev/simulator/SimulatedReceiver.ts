import { offsetCoordinate } from "@kickwatt/core/geo/coordinates";
import type { RidePoint } from "@kickwatt/core/schemas/ride";
import type { GpsSignal } from "./scenarios";

const SIGNAL_EFFECTS: Record<GpsSignal, (point: RidePoint, lastFix: RidePoint) => RidePoint[]> = {
  good: (point) => [point],
  weak: (point) => [{ ...point, accuracyM: 45 }],
  none: () => [],
  noSpeed: (point) => [{ ...point, speedMs: null }],
  offTrack: (point) => [{ ...point, ...offsetCoordinate(point, { x: 100, y: 0 }) }],
  farAway: (point) => [
    { ...point, ...offsetCoordinate(point, { x: 4000, y: 0 }), accuracyM: 20, speedMs: null },
  ],
  frozen: (point, lastFix) => [{ ...lastFix, t: point.t }],
};

/** Applies the faults of a GPS receiver to the scooter's true track. */
export class SimulatedReceiver {
  private lastFix: RidePoint | undefined;

  /** Returns what the receiver delivers for point under signal: one fix or none. */
  receiveFixes(point: RidePoint, signal: GpsSignal): RidePoint[] {
    const fixes = SIGNAL_EFFECTS[signal](point, this.lastFix ?? point);
    this.lastFix = fixes[0] ?? this.lastFix;
    return fixes;
  }
}
