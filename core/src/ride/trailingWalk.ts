import { computeDistanceM, computePathLengthM } from "../geo/coordinates";
import { simplifyPath } from "../geo/paths";
import { isStopStep, listStepRuns, measureTravel } from "./steps";
import { MAX_STOP_DISPLACEMENT_M } from "./thresholds";
import { sliceByRange } from "./timeRanges";
import type { RecordingAnalysis, RideStep, TimeRange } from "./types";

/** A walker who hurries across a road, or whose position jumps, stays under one of these at riding speed. */
const MIN_RIDE = { distanceM: 60, seconds: 10 };
/** Removes the position noise, which at walking speed would add a large share to the distance. */
const PATH_TOLERANCE_M = 10;

export interface TrailingWalk extends TimeRange {
  distanceM: number;
}

/** When the rider first slowed to walking speed after the last ride. Null for a recording without a ride. */
function findParkedAtMs(steps: readonly RideStep[]): number | null {
  const rides = listStepRuns(steps, (step) => !isStopStep(step), MIN_RIDE.seconds).filter(
    (run) => measureTravel(sliceByRange(steps, run)).distanceM >= MIN_RIDE.distanceM,
  );
  return rides.at(-1)?.endedAtMs ?? null;
}

/** The walk with which a recording ends, after the last of excludedRanges. Excluding it ends the ride where it began. */
export function findTrailingWalk(
  { steps, endedAtMs }: RecordingAnalysis,
  excludedRanges: readonly TimeRange[],
): TrailingWalk | null {
  const parkedAtMs = findParkedAtMs(steps);
  if (parkedAtMs === null) return null;
  const startedAtMs = Math.max(parkedAtMs, ...excludedRanges.map((range) => range.endedAtMs));

  const walkSteps = sliceByRange(steps, { startedAtMs, endedAtMs });
  const start = walkSteps[0]?.from;
  if (!start || walkSteps.every((step) => computeDistanceM(start, step.to) <= MAX_STOP_DISPLACEMENT_M)) {
    return null;
  }
  const path = simplifyPath([start, ...walkSteps.map((step) => step.to)], PATH_TOLERANCE_M);
  return { startedAtMs, endedAtMs, distanceM: Math.round(computePathLengthM(path)) };
}
