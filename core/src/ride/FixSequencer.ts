import { MAX_GAP_MS, MIN_INTERVAL_MS } from "./thresholds";
import type { ManualPause } from "./types";

/** "afterGap" is the first fix of a ride, and the first after a gap over MAX_GAP_MS. */
type FixContinuity = "skip" | "continue" | "afterPause" | "afterGap";

/** Relates each fix to the last one used, by time alone. */
export class FixSequencer {
  private lastUsedTimeMs = -Infinity;
  private readonly pauseStartTimesMs: number[];

  constructor(manualPauses: readonly ManualPause[] = []) {
    this.pauseStartTimesMs = manualPauses.map((pause) => pause.startedAtMs).sort((a, b) => a - b);
  }

  /** Pauses are added in time order, each before the first fix that follows it. */
  addManualPause(startedAtMs: number): void {
    this.pauseStartTimesMs.push(startedAtMs);
  }

  classifyFix(timeMs: number): FixContinuity {
    let isAfterPause = false;
    while ((this.pauseStartTimesMs[0] ?? Infinity) < timeMs) {
      this.pauseStartTimesMs.shift();
      isAfterPause = true;
    }

    const intervalMs = timeMs - this.lastUsedTimeMs;
    if (!isAfterPause && intervalMs < MIN_INTERVAL_MS) return "skip";
    this.lastUsedTimeMs = timeMs;
    if (isAfterPause) return "afterPause";
    return intervalMs > MAX_GAP_MS ? "afterGap" : "continue";
  }
}
