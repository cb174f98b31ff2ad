import { MINUTE_MS } from "../../units/conversions";
import { isLongJump } from "../interval";
import { findFirstMatchIndex } from "../sortedArrays";
import type { ManualPause, RideStep, RuleViolation } from "../types";

/** A longer pause can hold a train journey. */
const MAX_CHECKED_PAUSE_MS = MINUTE_MS;

/** The jumps across manual pauses that are too short to explain them. */
export function listPauseJumps(
  steps: readonly RideStep[],
  manualPauses: readonly ManualPause[],
): RuleViolation[] {
  const pausedMsByStep = new Map<RideStep, number>();
  for (const { startedAtMs, endedAtMs } of manualPauses) {
    const step = steps[findFirstMatchIndex(steps, (candidate) => candidate.endedAtMs > startedAtMs)];
    if (step?.kind !== "manualPause" || endedAtMs === null) continue;
    pausedMsByStep.set(step, (pausedMsByStep.get(step) ?? 0) + endedAtMs - startedAtMs);
  }
  return [...pausedMsByStep]
    .filter(([step, pausedMs]) => pausedMs < MAX_CHECKED_PAUSE_MS && isLongJump(step))
    .map(([{ startedAtMs, endedAtMs }]) => ({ reason: "speed_too_high", startedAtMs, endedAtMs }));
}
