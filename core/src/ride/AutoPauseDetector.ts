import {
  MIN_GAP_SECONDS,
  PAUSE_DELAY_MS,
  PAUSE_SPEED_KMH,
  RESUME_DELAY_MS,
  RESUME_SPEED_KMH,
} from "./thresholds";
import type { SpeedSample } from "./types";

/** Called once for each sample, in order. isMoving describes the interval that ends at the sample. */
type SampleListener = (sample: SpeedSample, isMoving: boolean) => void;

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
    const { point, interval } = sample;
    // A gap is judged by how fast it was crossed, since the speed at its end describes one instant.
    const isGap = interval && interval.seconds >= MIN_GAP_SECONDS && sample.source !== "previous";
    const speedKmh = isGap ? interval.speedKmh : sample.thresholdSpeedKmh;
    const isRecording = this.stoppedAtMs === null;
    const isPastThreshold = isRecording ? speedKmh < PAUSE_SPEED_KMH : speedKmh > RESUME_SPEED_KMH;
    const crossedAtMs = this.crossedAtMs ?? this.previousTimeMs ?? point.t;

    this.bufferedSamples.push(sample);
    this.previousTimeMs = point.t;

    if (!isPastThreshold) {
      this.flushSamples();
    } else if (point.t - crossedAtMs >= (isRecording ? PAUSE_DELAY_MS : RESUME_DELAY_MS)) {
      this.stoppedAtMs = isRecording ? crossedAtMs : null;
      this.flushSamples();
    } else {
      this.crossedAtMs = crossedAtMs;
    }
  }

  /** Assigns the buffered samples to the current state. */
  flushSamples(): void {
    for (const sample of this.bufferedSamples) this.onSample?.(sample, this.stoppedAtMs === null);
    this.bufferedSamples = [];
    this.crossedAtMs = null;
  }
}
