import type { RidePoint } from "../schemas/ride";
import { AutoPauseDetector } from "./AutoPauseDetector";
import { FixSequencer } from "./FixSequencer";
import { SpeedEstimator } from "./SpeedEstimator";
import { PAUSE_DELAY_MS, PAUSE_SPEED_KMH } from "./thresholds";
import type { SpeedSample } from "./types";

/**
 * The live readout and auto-pause state. It runs RideEngine's speed and auto-pause stages without the outlier
 * filter, which can delay a fix until the next one arrives.
 */
export class Speedometer {
  private readonly sequencer = new FixSequencer();
  private readonly speedEstimator = new SpeedEstimator();
  private autoPause = new AutoPauseDetector();
  private lastSample: SpeedSample | null = null;
  private resumedAtMs = -Infinity;

  addPoint(point: RidePoint): void {
    if (this.sequencer.classifyFix(point.t) === "skip") return;
    this.lastSample = this.speedEstimator.estimateSpeed(point);
    if (point.t >= this.resumedAtMs) this.autoPause.addSample(this.lastSample);
  }

  /** Returns to the recording state at the end of a manual pause. */
  resetAutoPause(resumedAtMs: number): void {
    this.autoPause = new AutoPauseDetector();
    this.resumedAtMs = resumedAtMs;
  }

  /** The speed at the last fix, or null before the first. */
  getSpeedKmh(): number | null {
    return this.lastSample?.speedKmh ?? null;
  }

  /**
   * When the current stop began, or null while recording. Lost signal is not a stop: without fixes the ride
   * pauses only if the last speed was under PAUSE_SPEED_KMH or the accelerometer is at rest.
   */
  getStoppedAtMs(nowMs: number, isAccelerometerAtRest: boolean): number | null {
    if (this.autoPause.stoppedAtMs !== null || !this.lastSample) return this.autoPause.stoppedAtMs;
    const isStationary = this.lastSample.thresholdSpeedKmh < PAUSE_SPEED_KMH || isAccelerometerAtRest;
    const stationarySinceMs =
      this.autoPause.crossedAtMs ?? Math.max(this.lastSample.point.t, this.resumedAtMs);
    return isStationary && nowMs - stationarySinceMs >= PAUSE_DELAY_MS ? stationarySinceMs : null;
  }
}
