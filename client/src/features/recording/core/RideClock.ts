/** Timestamps that fall this far behind the last stored fix mean that the phone's clock was set back. */
const CLOCK_CHANGE_MS = 10_000;

/** Ride time: the phone's clock plus an offset that only grows, so that no duration decreases. */
export class RideClock {
  private lastNowMs: number;
  private clockOffsetMs: number;

  /** fixOffsetMs is added to the timestamp of every new fix. */
  constructor(
    startedAtMs: number,
    public fixOffsetMs: number,
  ) {
    this.lastNowMs = startedAtMs;
    this.clockOffsetMs = fixOffsetMs;
  }

  getNowMs(deviceNowMs: number): number {
    this.clockOffsetMs = Math.max(this.clockOffsetMs, this.lastNowMs - deviceNowMs);
    this.lastNowMs = deviceNowMs + this.clockOffsetMs;
    return this.lastNowMs;
  }

  /** Keeps ride time at or after a stored timestamp. */
  advanceTo(timeMs: number): void {
    this.lastNowMs = Math.max(this.lastNowMs, timeMs);
  }

  /**
   * After the clock was set back, makes fixTimesMs continue 1 s after lastFixTimeMs. A cached or redelivered fix is
   * also behind, but unlike a new fix it disagrees with the phone's clock.
   */
  updateFixOffset(fixTimesMs: number[], lastFixTimeMs: number, deviceNowMs: number): void {
    const currentTimesMs = fixTimesMs.filter((timeMs) => Math.abs(deviceNowMs - timeMs) <= CLOCK_CHANGE_MS);
    if (currentTimesMs.length === 0) return;
    const isBehind = lastFixTimeMs - (Math.max(...currentTimesMs) + this.fixOffsetMs) > CLOCK_CHANGE_MS;
    if (isBehind) this.fixOffsetMs = lastFixTimeMs + 1000 - Math.min(...currentTimesMs);
  }
}
