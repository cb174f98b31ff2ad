import { computeSpeedKmh, roundToDecimals, SECOND_MS } from "../units/conversions";
import { exceedsMaxSpeed, isGap } from "./interval";
import { MIN_RIDING_SPEED_KMH } from "./thresholds";
import type { RideStep, TimeRange } from "./types";

/** The estimated speed, or that of the positions where the estimate does not describe the whole step. */
export function getTravelSpeedKmh(step: RideStep): number {
  return isGap(step) || exceedsMaxSpeed(step) ? step.speedKmh : step.to.speedKmh;
}

/** True while the rider stands, walks or has paused the ride. */
export function isStopStep(step: RideStep): boolean {
  return step.kind === "manualPause" || getTravelSpeedKmh(step) < MIN_RIDING_SPEED_KMH;
}

function isMovement(step: RideStep): boolean {
  return (
    step.kind === "moving" || step.kind === "slowGap" || (step.kind === "unmeasured" && !isStopStep(step))
  );
}

/** The end of the last movement by any vehicle, or null without one. */
export function findLastMovedAtMs(steps: readonly RideStep[]): number | null {
  return steps.filter(isMovement).at(-1)?.endedAtMs ?? null;
}

/** The time ranges of the consecutive steps that match, where they last at least minSeconds. */
export function listStepRuns(
  steps: readonly RideStep[],
  isMatch: (step: RideStep) => boolean,
  minSeconds: number,
): TimeRange[] {
  const runs: TimeRange[] = [];
  for (const { startedAtMs, endedAtMs } of steps.filter(isMatch)) {
    const lastRun = runs.at(-1);
    if (lastRun?.endedAtMs === startedAtMs) lastRun.endedAtMs = endedAtMs;
    else runs.push({ startedAtMs, endedAtMs });
  }
  return runs.filter((run) => run.endedAtMs - run.startedAtMs >= minSeconds * SECOND_MS);
}

/** Above MAX_SPEED_KMH a step has no 3-second mean. The slowest of three steps is then a speed that was held. */
function getHeldSpeedKmh(step: RideStep, index: number, steps: readonly RideStep[]): number {
  if (!exceedsMaxSpeed(step)) return step.topSpeedKmh;
  return Math.min(step.speedKmh, steps[index - 1]?.speedKmh ?? 0, steps[index + 1]?.speedKmh ?? 0);
}

/** Describes travel by any vehicle. Unlike a ride's metrics, it includes long gaps and speeds above MAX_SPEED_KMH. */
export function measureTravel(steps: readonly RideStep[]): { distanceM: number; topSpeedKmh: number } {
  const travelSteps = steps.filter(
    (step) => step.kind !== "manualPause" && (step.kind !== "stopped" || exceedsMaxSpeed(step)),
  );
  const distanceM = travelSteps.reduce((sum, step) => sum + step.distanceM, 0);
  const seconds = travelSteps.reduce((sum, step) => sum + step.seconds, 0);
  const topSpeedKmh = steps
    .map(getHeldSpeedKmh)
    .reduce((max, speedKmh) => Math.max(max, speedKmh), computeSpeedKmh(distanceM, seconds));
  return { distanceM: roundToDecimals(distanceM, 1), topSpeedKmh: roundToDecimals(topSpeedKmh, 1) };
}
