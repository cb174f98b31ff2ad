import { isGap } from "../interval";
import { getTravelSpeedKmh } from "../steps";
import { MAX_SHORT_GAP_SECONDS } from "../thresholds";
import type { RideStep } from "../types";
import { LIMIT_TOLERANCE_FACTOR } from "./transitLimits";

/** Keeps a bus that only now and then reaches the band from collecting evidence in a long jam. */
const BELOW_BAND_WEIGHT = -0.25;
/** A bus in a jam spends longer than this just above the band. */
const MAX_TOLERATED_SECONDS = 10;

/** Sums the movement within one band of speeds since the last step above that band. */
export class RidingEvidence {
  seconds = 0;
  /** The first stop after lastFastMs. */
  firstStopMs: number | null = null;
  /** The time above the band since lastFastMs. */
  private fastSeconds = 0;
  private hasStoppedSinceFastStep = false;

  constructor(
    private readonly band: { minKmh: number; maxKmh: number },
    private lastFastMs: number,
  ) {}

  /** farEdgeMs is the end of step that lies farther from the vehicle. */
  addMovingStep(step: RideStep, farEdgeMs: number): void {
    const speedKmh = getTravelSpeedKmh(step);
    // Beyond a stop the rider can be on the scooter, and one spike must not take that ride away.
    const provenSpeedKmh = this.hasStoppedSinceFastStep && !isGap(step) ? step.topSpeedKmh : speedKmh;
    if (provenSpeedKmh > this.band.maxKmh) return this.addFastStep(provenSpeedKmh, step.seconds, farEdgeMs);
    // A long gap's average speed says little about the vehicle.
    const seconds = Math.min(step.seconds, MAX_SHORT_GAP_SECONDS);
    const weight = speedKmh >= this.band.minKmh ? 1 : BELOW_BAND_WEIGHT;
    this.seconds = Math.max(0, this.seconds + seconds * weight);
  }

  /** edgeMs is the end of the stop that lies nearer to the vehicle. */
  addStop(edgeMs: number): void {
    this.firstStopMs ??= edgeMs;
    this.hasStoppedSinceFastStep = true;
  }

  /** Where the rider changed vehicles, if this movement is a ride. */
  getBoundaryMs(): number {
    return this.firstStopMs ?? this.lastFastMs;
  }

  private addFastStep(speedKmh: number, seconds: number, farEdgeMs: number): void {
    this.seconds = 0;
    this.fastSeconds += seconds;
    this.hasStoppedSinceFastStep = false;
    // Beyond a stop, a moment just above the band delays the confirmation of a ride, but does not shorten that ride.
    const isTolerated =
      speedKmh <= this.band.maxKmh * LIMIT_TOLERANCE_FACTOR && this.fastSeconds <= MAX_TOLERATED_SECONDS;
    if (isTolerated && this.firstStopMs !== null) return;
    this.lastFastMs = farEdgeMs;
    this.firstStopMs = null;
    this.fastSeconds = 0;
  }
}
