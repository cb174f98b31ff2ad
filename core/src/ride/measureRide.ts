import type { RejectReason, RideMetrics } from "../schemas/ride";
import { measureTravel } from "./steps";
import {
  MAX_SHORT_GAP_SECONDS,
  MAX_SPEED_KMH,
  MAX_STOP_DISPLACEMENT_M,
  MIN_DISTANCE_M,
  MIN_POINT_COUNT,
} from "./thresholds";
import { mergeRanges, overlapsAnyRange, sliceByRange } from "./timeRanges";
import { TrackBuilder } from "./TrackBuilder";
import type { ExcludedPart, ExcludedRange, RecordingAnalysis, RideResult, RideStep, RouteGap } from "./types";

function findRejectReason(
  { pointCount, violations }: RecordingAnalysis,
  excludedRanges: readonly ExcludedRange[],
  { topSpeedKmh, distanceM }: RideMetrics,
): RejectReason | null {
  const reasons = new Set(
    violations
      .filter((violation) => !overlapsAnyRange(violation, excludedRanges))
      .map(({ reason }) => reason),
  );
  if (pointCount < MIN_POINT_COUNT) return "too_few_points";
  if (topSpeedKmh > MAX_SPEED_KMH || reasons.has("speed_too_high")) return "speed_too_high";
  if (reasons.has("acceleration_too_high")) return "acceleration_too_high";
  return distanceM < MIN_DISTANCE_M ? "distance_too_short" : null;
}

function createExcludedPart(range: ExcludedRange, steps: readonly RideStep[]): ExcludedPart {
  const path = steps[0] ? [steps[0].from, ...steps.map((step) => step.to)] : [];
  return { ...range, ...measureTravel(steps), path };
}

/** A phone delivers few fixes at a standstill. Such a gap leaves no part of the route unknown. */
function isRouteGap({ kind, seconds, distanceM }: RideStep): boolean {
  if (kind === "stopped" || kind === "manualPause" || distanceM <= MAX_STOP_DISPLACEMENT_M) return false;
  return kind === "unmeasured" || seconds > MAX_SHORT_GAP_SECONDS;
}

function createRouteGap({ kind, startedAtMs, endedAtMs, distanceM, from, to }: RideStep): RouteGap {
  return {
    kind: kind === "unmeasured" ? kind : "estimated",
    startedAtMs,
    endedAtMs,
    distanceM,
    path: [from, to],
  };
}

/** Sums the steps of analysis that overlap none of excludedRanges. */
export function measureRide(
  analysis: RecordingAnalysis,
  excludedRanges: readonly ExcludedRange[],
): RideResult {
  const { steps } = analysis;
  const ranges = mergeRanges(excludedRanges);
  const excludedSteps = new Set(ranges.flatMap((range) => sliceByRange(steps, range)));
  const track = new TrackBuilder();
  for (const step of steps) track.addStep(step, excludedSteps.has(step));

  const metrics = track.getMetrics();
  return {
    rejectReason: findRejectReason(analysis, ranges, metrics),
    metrics,
    splits: [...track.splits.km.listSplits(), ...track.splits.mi.listSplits()],
    sections: track.sections,
    excludedParts: ranges.map((range) => createExcludedPart(range, sliceByRange(steps, range))),
    gaps: steps.filter((step) => isRouteGap(step) && !excludedSteps.has(step)).map(createRouteGap),
    recordingEnds: [steps[0]?.from, steps.at(-1)?.to].filter((fix) => fix !== undefined),
  };
}
