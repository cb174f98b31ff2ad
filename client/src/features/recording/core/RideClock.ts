import { computeDistanceM } from "@kickwatt/core/geo/coordinates";
import { hasUsableAccuracy } from "@kickwatt/core/ride/pointFilter";
import type { RidePoint } from "@kickwatt/core/schemas/ride";
import { SECOND_MS } from "@kickwatt/core/units/conversions";
import type { ClockOffsets } from "../../../services/localRides/localRide";

/** A larger step of the timestamps can be a change of the phone's clock. */
const CLOCK_CHANGE_MS = 10_000;
/** A fix may disagree with ride time by this much through delivery latency alone. */
const MAX_SKEW_MS = 1500;
/** A lag that stays constant for this long is skew. That of a cached fix or a delayed batch does not. */
const SKEW_CONFIRMATION_MS = 2000;
const MAX_LAG_JITTER_MS = 800;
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
 * clock can be changed mid-ride, and a fix can be stamped with GPS time that disagrees with it.
 */
export class RideClock {
  private fixOffsetMs: number;
  private clockOffsetMs: number;
  private lastNowMs: number;
  private lastDeviceNowMs: number;
  /** The latest ride time that is stored: Start, a point or the edge of a manual pause. */
  private storedTimeMs: number;
  /** In ride time. */
  private lastFix: RidePoint | null = null;
  private suspectedSkew: { lagMs: number; sinceMs: number } | null = null;

  constructor(startedAtMs: number, { fixOffsetMs, clockOffsetMs }: ClockOffsets) {
    this.fixOffsetMs = fixOffsetMs;
    this.clockOffsetMs = clockOffsetMs;
    this.lastNowMs = startedAtMs;
    this.lastDeviceNowMs = startedAtMs - clockOffsetMs;
    this.storedTimeMs = startedAtMs;
  }

  getOffsets(): ClockOffsets {
    return { fixOffsetMs: this.fixOffsetMs, clockOffsetMs: this.clockOffsetMs };
  }

  /** Advances ride time to the reading deviceNowMs of the phone's clock, and returns it. */
  advanceNowMs(deviceNowMs: number): number {
    this.clockOffsetMs += Math.max(0, this.lastDeviceNowMs - deviceNowMs);
    this.clockOffsetMs = Math.max(this.clockOffsetMs, this.storedTimeMs - deviceNowMs);
    this.lastDeviceNowMs = deviceNowMs;
    this.lastNowMs = Math.max(this.lastNowMs, deviceNowMs + this.clockOffsetMs);
    return this.lastNowMs;
  }

  /** Keeps ride time at or after a stored timestamp. */
  advanceTo(timeMs: number): void {
    this.storedTimeMs = Math.max(this.storedTimeMs, timeMs);
  }

  /** Returns one batch of fixes in ride time, sorted. */
  alignFixes(fixes: RidePoint[], deviceNowMs: number): RidePoint[] {
    const sortedFixes = [...fixes].sort((a, b) => a.t - b.t);
    const nowMs = this.advanceNowMs(deviceNowMs);
    // A cached or redelivered fix is behind ride time too, but unlike a new fix it disagrees with the phone's clock.
    const currentFix = sortedFixes.find((fix) => Math.abs(deviceNowMs - fix.t) <= CLOCK_CHANGE_MS);
    const wasSetBack = currentFix && this.clockOffsetMs - this.fixOffsetMs > CLOCK_CHANGE_MS;
    if (!wasSetBack) return this.alignSortedFixes(sortedFixes, deviceNowMs, nowMs);

    const maxTimeMs = deviceNowMs + CLOCK_CHANGE_MS;
    const fixesBeforeChange = sortedFixes.filter((fix) => fix.t > maxTimeMs).map((fix) => this.shiftFix(fix));
    const lastTimeMs = fixesBeforeChange.at(-1)?.t ?? this.storedTimeMs;
    this.fixOffsetMs = Math.max(this.clockOffsetMs, lastTimeMs + SECOND_MS - currentFix.t);
    return [
      ...fixesBeforeChange,
      ...sortedFixes.filter((fix) => fix.t <= maxTimeMs).map((fix) => this.shiftFix(fix)),
    ];
  }

  /** Returns a fix that was delivered without delay in ride time, or null if it disagrees with ride time. */
  alignImmediateFix(fix: RidePoint, deviceNowMs: number): RidePoint | null {
    const alignedFix = this.shiftFix(fix);
    if (Math.abs(this.advanceNowMs(deviceNowMs) - alignedFix.t) > MAX_SKEW_MS) return null;
    this.suspectedSkew = null;
    return alignedFix;
  }

  /** Corrects a clock that was set forward, timestamps that are ahead of ride time and ones that stay behind it. */
  private alignSortedFixes(sortedFixes: RidePoint[], deviceNowMs: number, nowMs: number): RidePoint[] {
    const oldest = sortedFixes[0];
    const newest = sortedFixes.at(-1);
    if (!oldest || !newest) return [];

    if (this.lastFix && isForwardClockChange(this.lastFix, this.shiftFix(oldest))) {
      this.fixOffsetMs = Math.max(this.lastFix.t, this.storedTimeMs) + SECOND_MS - oldest.t;
      this.setNowMs(newest.t + this.fixOffsetMs, deviceNowMs);
    } else if (oldest.t + this.fixOffsetMs - nowMs > MAX_SKEW_MS) {
      this.fixOffsetMs = nowMs - oldest.t;
    } else {
      this.correctConstantLag(newest.t + this.fixOffsetMs, deviceNowMs);
    }

    const newestFix = this.shiftFix(newest);
    if (newestFix.t >= this.storedTimeMs) this.lastFix = newestFix;
    return sortedFixes.map((fix) => this.shiftFix(fix));
  }

  private shiftFix(fix: RidePoint): RidePoint {
    return { ...fix, t: fix.t + this.fixOffsetMs };
  }

  /** Ride time follows the fixes, which keeps the track continuous, unless that would precede a stored timestamp. */
  private correctConstantLag(fixTimeMs: number, deviceNowMs: number): void {
    const lagMs = deviceNowMs + this.clockOffsetMs - fixTimeMs;
    if (lagMs <= MAX_SKEW_MS) {
      this.suspectedSkew = null;
    } else if (!this.suspectedSkew || Math.abs(lagMs - this.suspectedSkew.lagMs) > MAX_LAG_JITTER_MS) {
      this.suspectedSkew = { lagMs, sinceMs: fixTimeMs };
    } else if (fixTimeMs - this.suspectedSkew.sinceMs >= SKEW_CONFIRMATION_MS) {
      if (fixTimeMs > this.storedTimeMs) this.setNowMs(fixTimeMs, deviceNowMs);
      else this.fixOffsetMs += lagMs;
    }
  }

  /** A small correction holds ride time until it has caught up. A large one takes back a jump of the clock. */
  private setNowMs(nowMs: number, deviceNowMs: number): void {
    this.clockOffsetMs = nowMs - deviceNowMs;
    if (this.lastNowMs - nowMs > CLOCK_CHANGE_MS) this.lastNowMs = nowMs;
  }
}
