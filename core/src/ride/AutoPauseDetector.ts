import { isGap, isGapWithStop } from "./interval";
import {
  MAX_SHORT_GAP_SECONDS,
  PAUSE_DELAY_MS,
  PAUSE_SPEED_KMH,
  RESUME_DELAY_MS,
  RESUME_SPEED_KMH,
} from "./thresholds";
import type { Interval, SpeedSample, StepKind } from "./types";

/** Called once for each sample, in order. kind describes the interval that ends at the sample. */
type SampleListener = (sample: SpeedSample, kind: StepKind) => void;

/**
 * The recording / auto-paused state machine. Samples past a threshold are buffered until the delay confirms or
 * cancels the change of state, which backdates distance and moving time to the crossing.
 */
export class AutoPauseDetector {
  /** When the current stop began; null while recording. */
  stoppedAtMs: number | null = null;
  /** The time of the fix before an unconfirmed threshold crossing. */
  crossedAtMs: number | null = null;
  private previousTimeMs: number | null = null;
  private bufferedSamples: SpeedSample[] = [];

  constructor(private readonly onSample?: SampleListener) {}

  addSample(sample: SpeedSample): void {
    const { point, interval, source } = sample;
    const crossedAtMs = this.crossedAtMs ?? this.previousTimeMs ?? point.t;
    this.previousTimeMs = point.t;

    if (interval && isGapWithStop(interval)) {
      this.addGapWithStop(sample, interval, crossedAtMs);
    } else if (isGap(interval) && source !== "positionJump") {
      this.bufferedSamples.push(sample);
      this.stoppedAtMs = null;
      this.flushSamples();
    } else {
      this.applyThresholds(sample, crossedAtMs);
    }
  }

  /** Assigns the buffered samples to the current state. */
  flushSamples(): void {
    const kind = this.stoppedAtMs === null ? "moving" : "stopped";
    for (const sample of this.bufferedSamples) this.onSample?.(sample, kind);
    this.bufferedSamples = [];
    this.crossedAtMs = null;
  }

  private applyThresholds(sample: SpeedSample, crossedAtMs: number): void {
    const { point, thresholdSpeedKmh } = sample;
    const isRecording = this.stoppedAtMs === null;
    const isPastThreshold = isRecording
      ? thresholdSpeedKmh < PAUSE_SPEED_KMH
      : thresholdSpeedKmh > RESUME_SPEED_KMH;
    this.bufferedSamples.push(sample);

    if (!isPastThreshold) {
      this.flushSamples();
    } else if (point.t - crossedAtMs >= (isRecording ? PAUSE_DELAY_MS : RESUME_DELAY_MS)) {
      this.stoppedAtMs = isRecording ? crossedAtMs : null;
      this.flushSamples();
    } else {
      this.crossedAtMs = crossedAtMs;
    }
  }

  /** A stop that began and ended between two fixes counts no time, but does not pause a rider who is moving again. */
  private addGapWithStop(sample: SpeedSample, gap: Interval, crossedAtMs: number): void {
    const wasMoving = this.stoppedAtMs === null && this.crossedAtMs === null;
    this.stoppedAtMs ??= crossedAtMs;
    this.flushSamples();
    const includesRiding = wasMoving && gap.seconds > MAX_SHORT_GAP_SECONDS && gap.distanceM > 0;
    this.onSample?.(sample, includesRiding ? "slowGap" : "stopped");
    if (wasMoving && sample.thresholdSpeedKmh > RESUME_SPEED_KMH) this.stoppedAtMs = null;
  }
}
