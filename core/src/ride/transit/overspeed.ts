import { isGap, measureInterval } from "../interval";
import { getTravelSpeedKmh } from "../steps";
import { MAX_SHORT_GAP_SECONDS, MIN_TRANSIT_GAP_M } from "../thresholds";
import type { RideStep, TimeRange } from "../types";
import type { TransitLimits } from "./transitLimits";

/** 10 s, less the jitter of timestamps. */
const WINDOW_MS = 9900;
/** With fewer steps, one position correction would decide the median. */
const MIN_WINDOW_STEP_COUNT = 3;
const MIN_DESCENT_GRADE = 0.03;
const MAX_DESCENT_SPEED_KMH = 70;

export interface OverspeedWindow extends TimeRange {
  speedKmh: number;
}

export function isOverspeedGap(step: RideStep, { ridingKmh }: TransitLimits): boolean {
  return (
    step.distanceM > MIN_TRANSIT_GAP_M &&
    step.speedKmh > ridingKmh &&
    step.kind !== "manualPause" &&
    isGap(step)
  );
}

/** The fewest steps up to endIndex that fill a window. Empty if a manual pause or a long gap comes first. */
function listWindowSteps(steps: readonly RideStep[], endIndex: number): RideStep[] {
  const endedAtMs = steps[endIndex]?.endedAtMs ?? 0;
  for (let index = endIndex; ; index--) {
    const step = steps[index];
    if (!step || step.kind === "manualPause" || step.seconds > MAX_SHORT_GAP_SECONDS) return [];
    const isFull = endedAtMs - step.startedAtMs >= WINDOW_MS && endIndex - index + 1 >= MIN_WINDOW_STEP_COUNT;
    if (isFull) return steps.slice(index, endIndex + 1);
  }
}

/** The window that ends with steps[endIndex], if its displacement speed and its median speed exceed the limit. */
export function findOverspeedWindow(
  steps: readonly RideStep[],
  endIndex: number,
  { overspeedKmh }: TransitLimits,
): OverspeedWindow | null {
  const lastStep = steps[endIndex];
  if (!lastStep || getTravelSpeedKmh(lastStep) <= overspeedKmh) return null;
  const windowSteps = listWindowSteps(steps, endIndex);
  const from = windowSteps[0]?.from;
  if (!from) return null;

  const { to } = lastStep;
  const displacement = measureInterval(from, to);
  const speedsKmh = windowSteps.map(getTravelSpeedKmh).sort((a, b) => a - b);
  const medianKmh = speedsKmh[Math.floor((speedsKmh.length - 1) / 2)] ?? 0;
  const speedKmh = Math.min(displacement.speedKmh, medianKmh);
  const dropM = from.altitudeM === null || to.altitudeM === null ? 0 : from.altitudeM - to.altitudeM;
  const isDescent = speedKmh < MAX_DESCENT_SPEED_KMH && dropM > displacement.distanceM * MIN_DESCENT_GRADE;
  return speedKmh > overspeedKmh && !isDescent ? { startedAtMs: from.t, endedAtMs: to.t, speedKmh } : null;
}
