import { isGap } from "../interval";
import { getTravelSpeedKmh } from "../steps";
import { MAX_SHORT_GAP_SECONDS } from "../thresholds";
import type { RideStep } from "../types";

/** Keeps a bus that only now and then reaches the band from collecting evidence in a long jam. */
const BELOW_BAND_WEIGHT = -0.25;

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
      return;
    }
    // A long gap's average speed says little about the vehicle.
    const seconds = Math.min(step.seconds, MAX_SHORT_GAP_SECONDS);
    const weight = speedKmh >= this.band.minKmh ? 1 : BELOW_BAND_WEIGHT;
    this.seconds = Math.max(0, this.seconds + seconds * weight);
  }

  /** Where the rider changed vehicles, if this movement is a ride. */
  getBoundaryMs(): number {
    return this.firstStopMs ?? this.lastFastMs;
  }
}
