import { KMH_PER_MPS, SECOND_MS } from "../../units/conversions";
import { isGap, measureInterval } from "../interval";
import { getTravelSpeedKmh } from "../steps";
import { MIN_TRANSIT_GAP_M } from "../thresholds";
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

/** The fewest steps up to endIndex that fill a window. Empty if a manual pause comes first. */
function listWindowSteps(steps: readonly RideStep[], endIndex: number): RideStep[] {
  const endedAtMs = steps[endIndex]?.endedAtMs ?? 0;
  for (let index = endIndex; ; index--) {
    const step = steps[index];
    if (!step || step.kind === "manualPause") return [];
    const isFull = endedAtMs - step.startedAtMs >= WINDOW_MS && endIndex - index + 1 >= MIN_WINDOW_STEP_COUNT;
    if (isFull) return steps.slice(index, endIndex + 1);
  }
}

function isDescent(verticalSpeedMps: number, speedKmh: number): boolean {
  return speedKmh < MAX_DESCENT_SPEED_KMH && -verticalSpeedMps > (speedKmh / KMH_PER_MPS) * MIN_DESCENT_GRADE;
}

/** True when the mean altitude in the window that ends with steps[endIndex] falls enough to explain speedKmh. */
export function isDescending(steps: readonly RideStep[], endIndex: number, speedKmh: number): boolean {
  const from = listWindowSteps(steps, endIndex)[0]?.from;
  const to = steps[endIndex]?.to;
  if (!from || !to || from.altitudeM === null || to.altitudeM === null) return false;
  return isDescent((to.altitudeM - from.altitudeM) / ((to.t - from.t) / SECOND_MS), speedKmh);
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
  if (speedKmh <= overspeedKmh) return null;

  // The mean altitude lags at the top of a hill, where only the receiver's own shows the descent.
  const receiverRiseM = windowSteps.reduce((sum, step) => sum + step.riseM, 0);
  const isDownhill =
    isDescent(receiverRiseM / displacement.seconds, speedKmh) || isDescending(steps, endIndex, speedKmh);
  return isDownhill ? null : { startedAtMs: from.t, endedAtMs: to.t, speedKmh };
}
