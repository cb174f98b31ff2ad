import { computeDistanceM } from "@kickwatt/core/geo/coordinates";
import { hasUsableAccuracy } from "@kickwatt/core/ride/pointFilter";
import type { RidePoint } from "@kickwatt/core/schemas/ride";
import { MINUTE_MS, SECOND_MS } from "@kickwatt/core/units/conversions";
import type { ClockOffsets } from "../../../services/localRides/localRide";
import { ConstantLagDetector, MAX_LATENCY_MS } from "./ConstantLagDetector";

/** A larger step of the timestamps can be a change of the phone's clock. */
const CLOCK_CHANGE_MS = 10_000;
/** After ride time has followed late deliveries, punctual fixes lead it by up to this much. */
const MAX_DELIVERY_DELAY_MS = 5 * MINUTE_MS;
/** Above this speed, two fixes that are one interval's travel apart cannot have a stop between them. */
const MIN_CONTINUOUS_SPEED_MPS = 3;
/** The lower bound excludes a receiver that repeats its last position in a tunnel. */
const CONTINUOUS_TRAVEL_SECONDS = { min: 0.3, max: 2 };

function isForwardClockChange(previous: RidePoint, next: RidePoint): boolean {
  const speedMps = Math.min(previous.speedMs ?? 0, next.speedMs ?? 0);
  if (next.t - previous.t <= CLOCK_CHANGE_MS || speedMps <= MIN_CONTINUOUS_SPEED_MPS) return false;
  if (!hasUsableAccuracy(previous) || !hasUsableAccuracy(next)) return false;
  const travelSeconds = computeDistanceM(previous, next) / speedMps;
  return travelSeconds > CONTINUOUS_TRAVEL_SECONDS.min && travelSeconds < CONTINUOUS_TRAVEL_SECONDS.max;
}

/**
 * Maps the phone's clock and the timestamps of fixes onto ride time, which runs on evenly from Start. The phone's
 * clock can be changed mid-ride, and a fix can be stamped with GPS time that disagrees with it. The fixes are shifted
 * only where their own timestamps step. In any other disagreement ride time follows them, so the time of a delivery
 * changes no metric.
 */
export class RideClock {
  private readonly lagDetector = new ConstantLagDetector();
  private fixOffsetMs: number;
  private clockOffsetMs: number;
  /** Ride time at the last call of advanceClock. */
  private lastNowMs: number;
  /** The latest ride time that is stored: Start, a point or the edge of a manual pause. */
  private storedTimeMs: number;
  /** In ride time. */
  private lastFix: RidePoint | null = null;

  constructor(startedAtMs: number, { fixOffsetMs, clockOffsetMs }: ClockOffsets) {
    this.fixOffsetMs = fixOffsetMs;
    this.clockOffsetMs = clockOffsetMs;
    this.lastNowMs = startedAtMs;
    this.storedTimeMs = startedAtMs;
  }

  getOffsets(): ClockOffsets {
    return { fixOffsetMs: this.fixOffsetMs, clockOffsetMs: this.clockOffsetMs };
  }

  /** Ride time at the reading deviceNowMs of the phone's clock. */
  getNowMs(deviceNowMs: number): number {
    return Math.max(deviceNowMs + this.clockOffsetMs, this.lastNowMs, this.storedTimeMs);
  }

  /** Makes ride time run on from its present value, also if the phone's clock was set back. */
  advanceClock(deviceNowMs: number): void {
    this.setNowMs(this.getNowMs(deviceNowMs), deviceNowMs);
  }

  /** Keeps ride time at or after a stored timestamp. */
  markStoredTime(timeMs: number): void {
    this.storedTimeMs = Math.max(this.storedTimeMs, timeMs);
  }

  /** Returns one batch of fixes in ride time, sorted. */
  alignFixes(fixes: RidePoint[], deviceNowMs: number): RidePoint[] {
    this.advanceClock(deviceNowMs);
    const sortedFixes = [...fixes].sort((a, b) => a.t - b.t);
    // A cached or redelivered fix is behind ride time too, but unlike a new fix it disagrees with the phone's clock.
    const currentFix = sortedFixes.find((fix) => Math.abs(deviceNowMs - fix.t) <= CLOCK_CHANGE_MS);
    if (currentFix && this.clockOffsetMs - this.fixOffsetMs > CLOCK_CHANGE_MS) {
      return this.alignAcrossBackwardChange(sortedFixes, currentFix, deviceNowMs);
    }

    const oldest = sortedFixes[0];
    const newest = sortedFixes.at(-1);
    if (oldest && newest) this.correctOffsets(oldest, newest, deviceNowMs);
    return sortedFixes.map((fix) => this.shiftFix(fix));
  }

  /** Returns a fix that was delivered without delay in ride time, or null if it disagrees with ride time. */
  alignImmediateFix(fix: RidePoint, deviceNowMs: number): RidePoint | null {
    const alignedFix = this.shiftFix(fix);
    if (Math.abs(this.getNowMs(deviceNowMs) - alignedFix.t) > MAX_LATENCY_MS) return null;
    this.lagDetector.clearSuspicion();
    return alignedFix;
  }

  /** The batch can hold fixes from before the change, which keep the old offset. */
  private alignAcrossBackwardChange(
    sortedFixes: RidePoint[],
    currentFix: RidePoint,
    deviceNowMs: number,
  ): RidePoint[] {
    const isBeforeChange = (fix: RidePoint) => fix.t > deviceNowMs + CLOCK_CHANGE_MS;
    const fixesBefore = sortedFixes.filter(isBeforeChange).map((fix) => this.shiftFix(fix));
    const lastTimeMs = fixesBefore.at(-1)?.t ?? this.storedTimeMs;
    this.fixOffsetMs = Math.max(this.clockOffsetMs, lastTimeMs + SECOND_MS - currentFix.t);
    const fixesAfter = sortedFixes.filter((fix) => !isBeforeChange(fix)).map((fix) => this.shiftFix(fix));
    return [...fixesBefore, ...fixesAfter];
  }

  private correctOffsets(oldest: RidePoint, newest: RidePoint, deviceNowMs: number): void {
    const { lastFix } = this;
    const leadMs = oldest.t + this.fixOffsetMs - this.lastNowMs;
    if (lastFix && isForwardClockChange(lastFix, this.shiftFix(oldest))) {
      this.fixOffsetMs = Math.max(lastFix.t, this.storedTimeMs) + SECOND_MS - oldest.t;
      this.setNowMs(newest.t + this.fixOffsetMs, deviceNowMs);
    } else if (leadMs > (lastFix ? MAX_DELIVERY_DELAY_MS : MAX_LATENCY_MS)) {
      this.fixOffsetMs -= leadMs;
    } else {
      this.correctLag(newest.t + this.fixOffsetMs, deviceNowMs);
    }
    if (newest.t + this.fixOffsetMs >= this.storedTimeMs) this.lastFix = this.shiftFix(newest);
  }

  /** Ride time goes back to fixes that stay behind it, unless it would then precede a stored timestamp. */
  private correctLag(fixTimeMs: number, deviceNowMs: number): void {
    const lagMs = this.lastNowMs - fixTimeMs;
    const canBeLate = lagMs <= CLOCK_CHANGE_MS && fixTimeMs > (this.lastFix?.t ?? this.storedTimeMs);
    if (!this.lagDetector.detectSkew(fixTimeMs, lagMs, canBeLate)) return;
    if (fixTimeMs > this.storedTimeMs) this.setNowMs(fixTimeMs, deviceNowMs);
    else this.fixOffsetMs += lagMs;
  }

  private shiftFix(fix: RidePoint): RidePoint {
    return { ...fix, t: fix.t + this.fixOffsetMs };
  }

  private setNowMs(nowMs: number, deviceNowMs: number): void {
    this.clockOffsetMs = nowMs - deviceNowMs;
    this.lastNowMs = nowMs;
  }
}
