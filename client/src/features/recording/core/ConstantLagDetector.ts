/** Delivery alone delays a punctual fix by up to this much. */
export const MAX_LATENCY_MS = 1500;
const MAX_LAG_JITTER_MS = 800;

/** Tells clock skew, which delays every fix equally, from a cached fix, a delayed batch or a backlog. */
export class ConstantLagDetector {
  private suspectedSkew: { lagMs: number; confirmedAtMs: number } | null = null;

  /** True once the lag has stayed constant for the confirmationMs that came with its first fix. */
  detectSkew(fixTimeMs: number, lagMs: number, confirmationMs: number): boolean {
    if (lagMs <= MAX_LATENCY_MS) {
      this.clearSuspicion();
    } else if (!this.suspectedSkew || Math.abs(lagMs - this.suspectedSkew.lagMs) > MAX_LAG_JITTER_MS) {
      this.suspectedSkew = { lagMs, confirmedAtMs: fixTimeMs + confirmationMs };
    }
    return this.suspectedSkew !== null && fixTimeMs >= this.suspectedSkew.confirmedAtMs;
  }

  clearSuspicion(): void {
    this.suspectedSkew = null;
  }
}
