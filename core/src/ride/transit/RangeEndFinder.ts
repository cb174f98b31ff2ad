import { isStopStep } from "../steps";
import { LONG_STOP_SECONDS, MIN_RIDING_SPEED_KMH, MIN_STOP_SECONDS } from "../thresholds";
import type { RideStep } from "../types";
import { RidingEvidence } from "./RidingEvidence";
import type { TransitLimits } from "./transitLimits";

/** A vehicle does not move at a scooter's speed for this long. */
export const RIDING_CONFIRMATION_SECONDS = 240;
/** Where the recording ends sooner, this much is taken for a ride. */
const LIKELY_RIDING_SECONDS = 120;
/** Beyond a likely ride, a stop must outlast a red light to end the range. */
const MAX_RED_LIGHT_SECONDS = 120;

/**
 * Finds one end of a transit range from the steps that lead away from an overspeed window, in either direction. The
 * range ends at the first long stop. If the rider is evidently on the scooter before one comes, it ends at the first
 * short stop after the last faster step. For 55 km/h, a 20 s stop and 4 min at 20 km/h, it ends where that stop begins.
 */
export class RangeEndFinder {
  /** Null while the range still grows. */
  endMs: number | null = null;
  private readonly evidence: RidingEvidence[];
  private currentStop: { edgeMs: number; seconds: number } | null = null;
  private secondsSinceStop = 0;

  constructor(
    { maxSpeedKmh, ridingKmh, overspeedKmh }: TransitLimits,
    private readonly direction: "backward" | "forward",
    windowEdgeMs: number,
  ) {
    this.evidence = [
      new RidingEvidence({ minKmh: MIN_RIDING_SPEED_KMH, maxKmh: ridingKmh }, windowEdgeMs),
      // A scooter that outruns its rating keeps passing ridingKmh, but unlike a bus in traffic it holds its speed.
      new RidingEvidence({ minKmh: maxSpeedKmh, maxKmh: overspeedKmh }, windowEdgeMs),
    ];
  }

  addStep(step: RideStep): void {
    if (this.endMs !== null) return;
    const isForward = this.direction === "forward";
    if (isStopStep(step)) return this.extendStop(isForward ? step.startedAtMs : step.endedAtMs, step.seconds);

    // A few noisy fixes do not end a stop.
    this.secondsSinceStop += step.seconds;
    if (this.secondsSinceStop >= MIN_STOP_SECONDS) this.currentStop = null;
    for (const band of this.evidence) band.addMovingStep(step, isForward ? step.endedAtMs : step.startedAtMs);
    this.endMs = this.findBoundaryMs(RIDING_CONFIRMATION_SECONDS);
  }

  /** The end of the range unless a faster step follows. Null while the rider is likely to be in the vehicle. */
  findLikelyEndMs(): number | null {
    return this.endMs ?? this.findBoundaryMs(LIKELY_RIDING_SECONDS);
  }

  /** The end of the range if the recording has no steps beyond recordingEndMs. */
  resolveEndMs(recordingEndMs: number): number {
    const bandWithoutStop = this.evidence.find((band) => band.firstStopMs === null);
    return this.findLikelyEndMs() ?? bandWithoutStop?.getBoundaryMs() ?? recordingEndMs;
  }

  private findBoundaryMs(minRidingSeconds: number): number | null {
    return this.evidence.find((band) => band.seconds >= minRidingSeconds)?.getBoundaryMs() ?? null;
  }

  private extendStop(edgeMs: number, seconds: number): void {
    this.secondsSinceStop = 0;
    const stop = (this.currentStop ??= { edgeMs, seconds: 0 });
    stop.seconds += seconds;
    if (stop.seconds < MIN_STOP_SECONDS) return;
    for (const band of this.evidence) band.addStop(stop.edgeMs);
    const isLikelyRiding = this.evidence.some((band) => band.seconds > LIKELY_RIDING_SECONDS);
    if (stop.seconds >= (isLikelyRiding ? MAX_RED_LIGHT_SECONDS : LONG_STOP_SECONDS)) {
      this.endMs = stop.edgeMs;
    }
  }
}
