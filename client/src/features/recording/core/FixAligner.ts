import { hasUsableAccuracy } from "@kickwatt/core/ride/pointFilter";
import type { RidePoint } from "@kickwatt/core/schemas/ride";
import { MINUTE_MS, SECOND_MS } from "@kickwatt/core/units/conversions";
import { isClockChange } from "./clockChange";
import type { RideClock } from "./RideClock";

/** From a fix to its delivery. Android's background jobs can be late. */
const MAX_DELAY_MS = { punctual: 1500, late: MINUTE_MS };
/** A fix that is further ahead of the clock has a wrong timestamp. */
const MAX_LEAD_MS = { firstFix: MAX_DELAY_MS.punctual, laterFix: 5 * MINUTE_MS };
/** The lag of a cached fix or of a backlog does not stay constant for this long. */
const CONSTANT_LAG = { minDurationMs: 2000, maxJitterMs: 800 };

/**
 * Maps the timestamps of fixes onto ride time. Where they disagree with the clock, the clock follows them, so the time
 * of a delivery changes no metric. The fixes are shifted only where their own timestamps cannot be right.
 */
export class FixAligner {
  private currentLag = { lagMs: 0, sinceMs: 0 };

  constructor(
    private readonly clock: RideClock,
    /** Added to the timestamps of fixes. */
    private offsetMs: number,
    /** The latest fix of usable accuracy, in ride time. */
    private latestFix: RidePoint | null,
  ) {}

  getOffsetMs(): number {
    return this.offsetMs;
  }

  /** Returns one batch in ride time, sorted. The clock stays at or after lastActionMs: Start, Pause or Resume. */
  alignFixes(fixes: RidePoint[], deviceNowMs: number, lastActionMs: number): RidePoint[] {
    const lastUsableFix = fixes.filter(hasUsableAccuracy).at(-1);
    if (lastUsableFix) this.correctLag(lastUsableFix, deviceNowMs, lastActionMs);
    const alignedFixes: RidePoint[] = [];
    for (const fix of fixes) {
      this.correctClockChange(fix, deviceNowMs, lastActionMs);
      this.correctLead(fix, deviceNowMs);
      const alignedFix = this.shiftFix(fix);
      const isLatest = alignedFix.t >= (this.latestFix?.t ?? lastActionMs);
      if (isLatest && hasUsableAccuracy(fix)) this.latestFix = alignedFix;
      alignedFixes.push(alignedFix);
    }
    return alignedFixes.sort((a, b) => a.t - b.t);
  }

  /** Returns a fix that was delivered without delay in ride time, or null if alignFixes has to correct it first. */
  alignImmediateFix(fix: RidePoint, deviceNowMs: number): RidePoint | null {
    if (this.getLagMs(fix, deviceNowMs) > MAX_DELAY_MS.punctual) return null;
    if (this.latestFix && isClockChange(this.latestFix, this.shiftFix(fix), deviceNowMs - fix.t)) return null;
    this.correctLead(fix, deviceNowMs);
    this.currentLag = { lagMs: 0, sinceMs: fix.t };
    return this.shiftFix(fix);
  }

  /** The clock and the fixes both continue from the latest fix. */
  private correctClockChange(fix: RidePoint, deviceNowMs: number, lastActionMs: number): void {
    if (!this.latestFix || !isClockChange(this.latestFix, this.shiftFix(fix), deviceNowMs - fix.t)) return;
    const nowMs = Math.max(this.latestFix.t + SECOND_MS, lastActionMs);
    this.clock.setNowMs(nowMs, deviceNowMs);
    this.offsetMs = nowMs - fix.t;
  }

  private correctLead(fix: RidePoint, deviceNowMs: number): void {
    const leadMs = -this.getLagMs(fix, deviceNowMs);
    if (leadMs > (this.latestFix ? MAX_LEAD_MS.laterFix : MAX_LEAD_MS.firstFix)) this.offsetMs -= leadMs;
    else if (leadMs > 0) this.clock.setNowMs(fix.t + this.offsetMs, deviceNowMs);
  }

  private correctLag(fix: RidePoint, deviceNowMs: number, lastActionMs: number): void {
    const lagMs = this.getLagMs(fix, deviceNowMs);
    const hasChanged = Math.abs(lagMs - this.currentLag.lagMs) > CONSTANT_LAG.maxJitterMs;
    if (hasChanged || lagMs <= MAX_DELAY_MS.punctual) this.currentLag = { lagMs, sinceMs: fix.t };
    if (fix.t - this.currentLag.sinceMs < CONSTANT_LAG.minDurationMs) return;

    // A late fix can precede a Pause or Resume, but neither Start nor an earlier delivery.
    const minTimeMs = Math.max(this.latestFix?.t ?? lastActionMs, lastActionMs - MAX_DELAY_MS.late);
    const fixTimeMs = fix.t + this.offsetMs;
    if (fixTimeMs < minTimeMs) this.offsetMs += lagMs;
    else this.clock.setNowMs(Math.max(fixTimeMs, lastActionMs), deviceNowMs);
  }

  private getLagMs(fix: RidePoint, deviceNowMs: number): number {
    return this.clock.getNowMs(deviceNowMs) - (fix.t + this.offsetMs);
  }

  private shiftFix(fix: RidePoint): RidePoint {
    return { ...fix, t: fix.t + this.offsetMs };
  }
}
