import { getTravelSpeedKmh, isStopStep } from "../steps";
import { LONG_STOP_SECONDS } from "../thresholds";
import type { RideStep } from "../types";
import type { TransitLimits } from "./transitLimits";

const MIN_STOP_SECONDS = 8;
/** A vehicle does not move at a scooter's speed for this long. */
export const RIDING_CONFIRMATION_SECONDS = 240;
/** With less of the recording left than RIDING_CONFIRMATION_SECONDS, this much is taken for a ride. */
const LIKELY_RIDING_SECONDS = 90;

/** Finds one end of a transit range from the steps that lead away from an overspeed window, in either direction. */
export class RangeEndFinder {
  /** Null while the range still grows. */
  endMs: number | null = null;
  /** The movement at a scooter's speed since the last faster step. */
  ridingSeconds = 0;
  /** The first stop after the last faster step. */
  private firstStopMs: number | null = null;
  private currentStop: { edgeMs: number; seconds: number } | null = null;

  constructor(
    private readonly limits: TransitLimits,
    private readonly direction: "backward" | "forward",
    private lastFastMs: number,
  ) {}

  addStep(step: RideStep): void {
    const isForward = this.direction === "forward";
    if (isStopStep(step)) return this.extendStop(isForward ? step.startedAtMs : step.endedAtMs, step.seconds);

    this.currentStop = null;
    if (this.endMs === null && getTravelSpeedKmh(step) > this.limits.ridingKmh) {
      this.lastFastMs = isForward ? step.endedAtMs : step.startedAtMs;
      this.firstStopMs = null;
      this.ridingSeconds = 0;
      return;
    }
    this.ridingSeconds += step.seconds;
    if (this.ridingSeconds >= RIDING_CONFIRMATION_SECONDS) this.endMs = this.findLikelyEndMs();
  }

  /** The end of the range unless a faster step follows. Null while the rider is likely to be in the vehicle. */
  findLikelyEndMs(): number | null {
    if (this.endMs !== null || this.ridingSeconds < LIKELY_RIDING_SECONDS) return this.endMs;
    return this.firstStopMs ?? this.lastFastMs;
  }

  /** The end of the range if the recording has no steps beyond recordingEndMs. */
  resolveEndMs(recordingEndMs: number): number {
    return this.findLikelyEndMs() ?? (this.firstStopMs === null ? this.lastFastMs : recordingEndMs);
  }

  private extendStop(edgeMs: number, seconds: number): void {
    this.currentStop ??= { edgeMs, seconds: 0 };
    this.currentStop.seconds += seconds;
    if (this.currentStop.seconds >= MIN_STOP_SECONDS) this.firstStopMs ??= this.currentStop.edgeMs;
    if (this.currentStop.seconds >= LONG_STOP_SECONDS) this.endMs ??= this.currentStop.edgeMs;
  }
}
