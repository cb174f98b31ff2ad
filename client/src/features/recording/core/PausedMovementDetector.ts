import { RESUME_DELAY_MS, RESUME_SPEED_KMH } from "@kickwatt/core/ride/thresholds";

/** A rider who taps Pause while rolling has this long to slow down. */
const BRAKING_ALLOWANCE_MS = 7000;

/** Detects riding during one manual pause, by the thresholds that end an auto-pause. */
export class PausedMovementDetector {
  hasDetected = false;
  private lastSlowTimeMs: number;

  constructor(pausedAtMs: number, speedKmh: number) {
    this.lastSlowTimeMs = pausedAtMs + (speedKmh > RESUME_SPEED_KMH ? BRAKING_ALLOWANCE_MS : 0);
  }

  addSpeed(timeMs: number, speedKmh: number): void {
    if (speedKmh <= RESUME_SPEED_KMH) this.lastSlowTimeMs = timeMs;
    this.hasDetected ||= timeMs - this.lastSlowTimeMs >= RESUME_DELAY_MS;
  }
}
