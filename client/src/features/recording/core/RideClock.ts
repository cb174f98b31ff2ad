/** Maps the phone's clock, which can be changed mid-ride, onto ride time, which runs on evenly from Start. */
export class RideClock {
  constructor(
    /** Added to the phone's clock. */
    private offsetMs: number,
    private lastNowMs: number,
  ) {}

  getOffsetMs(): number {
    return this.offsetMs;
  }

  /** Ride time at the reading deviceNowMs of the phone's clock. */
  getNowMs(deviceNowMs: number): number {
    return Math.max(deviceNowMs + this.offsetMs, this.lastNowMs);
  }

  /** Makes ride time run on from its present value, also if the phone's clock was set back. */
  advanceClock(deviceNowMs: number): void {
    this.setNowMs(this.getNowMs(deviceNowMs), deviceNowMs);
  }

  setNowMs(nowMs: number, deviceNowMs: number): void {
    this.offsetMs = nowMs - deviceNowMs;
    this.lastNowMs = nowMs;
  }
}
