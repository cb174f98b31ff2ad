import { RideEngine } from "@kickwatt/core/ride/RideEngine";
import { RESUME_DELAY_MS, RESUME_SPEED_KMH } from "@kickwatt/core/ride/thresholds";
import { TransitDetector, type TransitRange } from "@kickwatt/core/ride/transit/TransitDetector";
import type { RidePoint } from "@kickwatt/core/schemas/ride";

/** A rider who taps Pause while rolling has this long to slow down. */
const BRAKING_ALLOWANCE_MS = 7000;

/** Detects riding during one manual pause, by the thresholds that end an auto-pause, and tells it from transit. */
export class PausedMovementDetector {
  private readonly engine = new RideEngine();
  private readonly transit: TransitDetector;
  private lastSlowTimeMs: number;
  private hasMoved = false;
  private isDismissed = false;

  constructor(pausedAtMs: number, speedKmh: number, scooterMaxSpeedKmh: number | null) {
    this.lastSlowTimeMs = pausedAtMs + (speedKmh > RESUME_SPEED_KMH ? BRAKING_ALLOWANCE_MS : 0);
    this.transit = new TransitDetector(this.engine.steps, { maxSpeedKmh: scooterMaxSpeedKmh });
  }

  addFix(fix: RidePoint, speedKmh: number): void {
    if (speedKmh <= RESUME_SPEED_KMH) this.lastSlowTimeMs = fix.t;
    this.hasMoved ||= fix.t - this.lastSlowTimeMs >= RESUME_DELAY_MS;

    this.engine.addPoint(fix);
    this.transit.readNewSteps();
    if (this.findCurrentTransit(fix.t)) this.dismissSuggestion();
  }

  /** Ends the suggestion for the rest of the pause. */
  dismissSuggestion(): void {
    this.isDismissed = true;
  }

  isResumeSuggested(): boolean {
    return this.hasMoved && !this.isDismissed;
  }

  findCurrentTransit(nowMs: number): TransitRange | null {
    return this.transit.findCurrentRange(nowMs);
  }
}
