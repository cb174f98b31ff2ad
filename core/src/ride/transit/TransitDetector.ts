import { SECOND_MS } from "../../units/conversions";
import { isStopStep } from "../steps";
import { LONG_STOP_SECONDS } from "../thresholds";
import type { RideStep, TimeRange } from "../types";
import { findOverspeedWindow, isDescending, isOverspeedGap, type OverspeedWindow } from "./overspeed";
import { RangeEndFinder, RIDING_CONFIRMATION_SECONDS } from "./RangeEndFinder";
import { getTransitLimits, LIMIT_TOLERANCE_FACTOR, type TransitLimits } from "./transitLimits";

const LONG_STOP_MS = LONG_STOP_SECONDS * SECOND_MS;
/** A range that holds only a gap is over when it is found. The rider has this long to object. */
const GAP_NOTICE_MS = 30_000;
/** A noisy altitude shows a descent this much later than the speed does. */
const DESCENT_DELAY_MS = 30_000;
/** A burst is over this soon after its first overspeed window. */
const MAX_BURST_MS = 15_000;
/** A vehicle exceeds the limit again within this time of a burst. */
const TENTATIVE_TIMEOUT_MS = 240_000;

export interface TransitSettings {
  /** The scooter's. Null when it is unknown, and then nothing is transit. */
  maxSpeedKmh: number | null;
  /** The peakAtMs of each range at the time when the rider answered "I'm riding". */
  ridingConfirmedAtMs?: readonly number[];
}

/** endedAtMs is Infinity while the range grows. */
export interface TransitRange extends TimeRange {
  /** The end of the first overspeed window. */
  foundAtMs: number;
  /** The speed and the end of the fastest overspeed window. */
  topSpeedKmh: number;
  peakAtMs: number;
  /** True while its only overspeed is one burst just above the limit, which a scooter can produce too. */
  isTentative: boolean;
}

/**
 * Finds the bus, train and car legs of a recording, one step at a time. A range starts from an overspeed window and
 * grows in both directions, until RangeEndFinder finds the scooter again. For 5 min at 20 km/h, a 3 min wait, a bus
 * that reaches 55 km/h and halts for 30 s, a 2 min wait and another ride, the range runs from one wait to the other.
 */
export class TransitDetector {
  private readonly ranges: TransitRange[] = [];
  private readonly limits: TransitLimits;
  private readonly ridingConfirmedAtMs: readonly number[];
  private stepCount = 0;
  private lastMovedAtMs = -Infinity;
  private longStopEndedAtMs = -Infinity;
  private movingSecondsSinceWindow = 0;
  /** Follows the last range for as long as another overspeed window would join it. */
  private endFinder: RangeEndFinder | null = null;

  /** steps may be appended to between the calls of readNewSteps. */
  constructor(
    private readonly steps: readonly RideStep[],
    { maxSpeedKmh, ridingConfirmedAtMs = [] }: TransitSettings,
  ) {
    this.limits = getTransitLimits(maxSpeedKmh ?? Infinity);
    this.ridingConfirmedAtMs = ridingConfirmedAtMs;
  }

  readNewSteps(): void {
    for (const step of this.steps.slice(this.stepCount)) {
      const window = findOverspeedWindow(this.steps, this.stepCount, this.limits);
      if (window) this.addWindow(window);
      else if (this.continuesLastRange(step)) this.addWindow(step);
      else if (isOverspeedGap(step, this.limits)) {
        this.startRange(step, { startedAtMs: step.startedAtMs, isTentative: false });
      } else this.followLastRange(step);
      if (!isStopStep(step)) this.recordMovement(step);
      this.stepCount += 1;
    }
  }

  /** The ranges so far, without tentative ones and those in which the rider confirmed riding. */
  listRanges(): TransitRange[] {
    return this.ranges.filter((range) => this.isProposed(range));
  }

  /** The range of the vehicle that the rider is in at nowMs, if any. */
  findCurrentRange(nowMs: number): TransitRange | null {
    const range = this.ranges.at(-1);
    if (!range || !this.isProposed(range)) return null;
    // A standing phone can deliver no steps, so a long stop is recognized by the clock.
    const isLongStop = nowMs - this.lastMovedAtMs >= LONG_STOP_MS;
    return !isLongStop && nowMs < range.endedAtMs + GAP_NOTICE_MS ? range : null;
  }

  /** Ends a range that still grows at the end of the recording. */
  closeLastRange(): void {
    const range = this.ranges.at(-1);
    const lastStep = this.steps.at(-1);
    if (range && lastStep && this.endFinder) {
      range.endedAtMs = this.endFinder.resolveEndMs(lastStep.endedAtMs);
    }
  }

  private isProposed(range: TransitRange): boolean {
    return !range.isTentative && !this.isRidingConfirmed(range);
  }

  private isRidingConfirmed({ startedAtMs, endedAtMs }: TimeRange): boolean {
    return this.ridingConfirmedAtMs.some((timeMs) => timeMs > startedAtMs && timeMs <= endedAtMs);
  }

  /** Less than a window proves that a journey goes on: a fast gap after a window, or a few fast fixes after a gap. */
  private continuesLastRange(step: RideStep): boolean {
    if (this.endFinder) return isOverspeedGap(step, this.limits);
    if (step.topSpeedKmh <= this.limits.overspeedKmh) return false;
    return step.startedAtMs - (this.ranges.at(-1)?.endedAtMs ?? -Infinity) < LONG_STOP_MS;
  }

  private recordMovement({ startedAtMs, endedAtMs }: RideStep): void {
    if (startedAtMs - this.lastMovedAtMs >= LONG_STOP_MS) this.longStopEndedAtMs = startedAtMs;
    this.lastMovedAtMs = endedAtMs;
  }

  private hasLeftLastVehicle(): boolean {
    return this.longStopEndedAtMs >= (this.ranges.at(-1)?.endedAtMs ?? -Infinity);
  }

  private isBurst(
    { startedAtMs, endedAtMs, speedKmh }: OverspeedWindow,
    { foundAtMs }: TransitRange,
  ): boolean {
    const isBrief = endedAtMs - Math.min(startedAtMs, foundAtMs) <= MAX_BURST_MS;
    return isBrief && speedKmh <= this.limits.overspeedKmh * LIMIT_TOLERANCE_FACTOR;
  }

  private startRange(
    { endedAtMs, speedKmh }: OverspeedWindow,
    fields: Pick<TransitRange, "startedAtMs" | "isTentative">,
  ): TransitRange {
    const range = {
      ...fields,
      endedAtMs,
      foundAtMs: endedAtMs,
      topSpeedKmh: speedKmh,
      peakAtMs: endedAtMs,
    };
    this.ranges.push(range);
    return range;
  }

  private addWindow(window: OverspeedWindow): void {
    const joinedRange = this.endFinder && this.ranges.at(-1);
    const range =
      joinedRange ??
      this.startRange(window, {
        startedAtMs: this.findStartMs(window),
        isTentative: this.hasLeftLastVehicle(),
      });
    range.endedAtMs = Infinity;
    range.isTentative &&= this.isBurst(window, range);
    if (window.speedKmh > range.topSpeedKmh) {
      range.topSpeedKmh = window.speedKmh;
      range.peakAtMs = window.endedAtMs;
    }
    this.endFinder = new RangeEndFinder(this.limits, "forward", window.endedAtMs);
    this.movingSecondsSinceWindow = 0;
  }

  /** Reads back no further than the previous range, so that no step is read by two searches. */
  private findStartMs(window: OverspeedWindow): number {
    const minTimeMs = this.ranges.at(-1)?.endedAtMs ?? this.steps[0]?.startedAtMs ?? window.startedAtMs;
    const startFinder = new RangeEndFinder(this.limits, "backward", window.startedAtMs);
    for (let index = this.stepCount; startFinder.endMs === null; index--) {
      const step = this.steps[index];
      if (!step || step.startedAtMs < minTimeMs) break;
      startFinder.addStep(step);
    }
    return startFinder.resolveEndMs(minTimeMs);
  }

  private isDisproved(range: TransitRange, step: RideStep): boolean {
    const ageMs = step.endedAtMs - range.foundAtMs;
    if (ageMs <= DESCENT_DELAY_MS) return isDescending(this.steps, this.stepCount, range.topSpeedKmh);
    return range.isTentative && ageMs >= TENTATIVE_TIMEOUT_MS;
  }

  private followLastRange(step: RideStep): void {
    const { endFinder } = this;
    const range = this.ranges.at(-1);
    if (!endFinder || !range) return;
    if (this.isDisproved(range, step)) {
      this.ranges.pop();
      this.endFinder = null;
      return;
    }

    if (!isStopStep(step)) this.movingSecondsSinceWindow += step.seconds;
    endFinder.addStep(step);
    range.endedAtMs = endFinder.findLikelyEndMs() ?? Infinity;
    if (endFinder.endMs === null) return;
    // "I'm riding" must not also keep the train that the rider boards after a wait.
    if (this.movingSecondsSinceWindow >= RIDING_CONFIRMATION_SECONDS || this.isRidingConfirmed(range)) {
      this.endFinder = null;
    }
  }
}
