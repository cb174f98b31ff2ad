import type { FinishPreview } from "@kickwatt/core/ride/finishPreview";
import { measureRide } from "@kickwatt/core/ride/measureRide";
import { MIN_DISTANCE_M } from "@kickwatt/core/ride/thresholds";
import { overlapsAnyRange } from "@kickwatt/core/ride/timeRanges";
import type { ExcludedRange, RideResult, TimeRange } from "@kickwatt/core/ride/types";

/** The rider's answers in the Finish sheet. They stay valid while the ride goes on behind it. */
export interface FinishChoices {
  /** A proposed transit range that overlaps one of these counts. */
  keptRanges: readonly TimeRange[];
  isWalkTrimmed: boolean;
}

export const DEFAULT_FINISH_CHOICES: FinishChoices = { keptRanges: [], isWalkTrimmed: false };

/** True when the proposed ranges would leave nothing of the ride. */
export function isAllTransit({ recording, result }: FinishPreview): boolean {
  return recording.excludedRanges.length > 0 && result.metrics.distanceM < MIN_DISTANCE_M;
}

export function applyFinishChoices(
  { recording, analysis, trailingWalk }: FinishPreview,
  { keptRanges, isWalkTrimmed }: FinishChoices,
): { excludedRanges: ExcludedRange[]; result: RideResult } {
  const excludedRanges = recording.excludedRanges.filter((range) => !overlapsAnyRange(range, keptRanges));
  if (trailingWalk && isWalkTrimmed) {
    const { startedAtMs, endedAtMs } = trailingWalk;
    excludedRanges.push({ startedAtMs, endedAtMs, reason: "manual" });
  }
  return { excludedRanges, result: measureRide(analysis, excludedRanges) };
}

export function isTooShort({ rejectReason }: RideResult): boolean {
  return rejectReason === "too_few_points" || rejectReason === "distance_too_short";
}
