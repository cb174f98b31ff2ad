/** Delivery alone delays a punctual fix by up to this much. */
export const MAX_LATENCY_MS = 1500;
const MAX_LAG_JITTER_MS = 800;
/** How long a lag must stay constant to be skew. Android's background jobs can be some seconds late for a while. */
const CONFIRMATION_MS = { possibleLateDelivery: 60_000, other: 2000 };

/** Tells clock skew, which delays every fix equally, from a cached fix, a delayed batch or a backlog. */
export class ConstantLagDetector {
  private suspectedSkew: { lagMs: number; confirmedAtMs: number } | null = null;

  /** True once the lag has stayed constant for long enough. canBeLate is true if a late delivery can explain lagMs. */
  detectSkew(fixTimeMs: number, lagMs: number, canBeLate: boolean): boolean {
    if (lagMs <= MAX_LATENCY_MS) {
      this.clearSuspicion();
    } else if (!this.suspectedSkew || Math.abs(lagMs - this.suspectedSkew.lagMs) > MAX_LAG_JITTER_MS) {
      const confirmationMs = canBeLate ? CONFIRMATION_MS.possibleLateDelivery : CONFIRMATION_MS.other;
      this.suspectedSkew = { lagMs, confirmedAtMs: fixTimeMs + confirmationMs };
    }
    return this.suspectedSkew !== null && fixTimeMs >= this.suspectedSkew.confirmedAtMs;
  }

  clearSuspicion(): void {
    this.suspectedSkew = null;
  }
}
