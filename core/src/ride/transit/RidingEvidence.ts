import { isGap } from "../interval";
import { getTravelSpeedKmh } from "../steps";
import { MAX_SHORT_GAP_SECONDS } from "../thresholds";
import type { RideStep } from "../types";

/** Sums the movement within one band of speeds since the last step above that band. */
export class RidingEvidence {
  seconds = 0;
  /** The first stop after lastFastMs. */
  firstStopMs: number | null = null;

  constructor(
    private readonly band: { minKmh: number; maxKmh: number },
    private lastFastMs: number,
  ) {}

  /** farEdgeMs is the end of step that lies farther from the vehicle. */
  addMovingStep(step: RideStep, farEdgeMs: number): void {
    const speedKmh = getTravelSpeedKmh(step);
    // Beyond a stop the rider can be on the scooter, and one spike must not take that ride away.
    const provenSpeedKmh = this.firstStopMs === null || isGap(step) ? speedKmh : step.topSpeedKmh;
    if (provenSpeedKmh > this.band.maxKmh) {
      this.lastFastMs = farEdgeMs;
      this.firstStopMs = null;
      this.seconds = 0;
    } else if (speedKmh >= this.band.minKmh) {
      // A long gap's average speed says little about the vehicle.
      this.seconds += Math.min(step.seconds, MAX_SHORT_GAP_SECONDS);
    }
  }

  /** Where the rider changed vehicles, if this movement is a ride. */
  getBoundaryMs(): number {
    return this.firstStopMs ?? this.lastFastMs;
  }
}
