import { MAX_EXCLUDED_RANGE_COUNT } from "../../schemas/rideUpload";
import { mergeRanges, overlapsAnyRange } from "../timeRanges";
import type { ExcludedRange, RecordingAnalysis, TimeRange } from "../types";
import { TransitDetector, type TransitSettings } from "./TransitDetector";

/** The Finish sheet can add one more range, for the trailing walk. */
const MAX_TRANSIT_RANGE_COUNT = MAX_EXCLUDED_RANGE_COUNT - 1;

function mergeAsTransit(ranges: readonly TimeRange[]): ExcludedRange[] {
  return mergeRanges(ranges.map((range) => ({ ...range, reason: "transit" })));
}

/** Joins the ranges that are closest to each other until the server accepts their number. */
function limitRangeCount(ranges: ExcludedRange[]): ExcludedRange[] {
  const excessCount = ranges.length - MAX_TRANSIT_RANGE_COUNT;
  if (excessCount <= 0) return ranges;
  const getDurationMs = (range: TimeRange) => range.endedAtMs - range.startedAtMs;
  const intervals = ranges
    .map((range, index) => ({
      startedAtMs: range.endedAtMs,
      endedAtMs: ranges[index + 1]?.startedAtMs ?? Infinity,
    }))
    .sort((a, b) => getDurationMs(a) - getDurationMs(b));
  return mergeAsTransit([...ranges, ...intervals.slice(0, excessCount)]);
}

/** The ranges that a saved ride leaves out unless the rider says otherwise. */
export function proposeTransitRanges(
  { steps, violations }: RecordingAnalysis,
  settings: TransitSettings,
): ExcludedRange[] {
  const detector = new TransitDetector(steps, settings);
  detector.readNewSteps();
  detector.closeLastRange();
  const ranges = detector.listRanges();
  if (ranges.length === 0) return [];
  // Positions jump in stations and underground, which must not cost the rider of such a trip the whole ride.
  const remainingViolations = violations.filter((violation) => !overlapsAnyRange(violation, ranges));
  return limitRangeCount(mergeAsTransit([...ranges, ...remainingViolations]));
}
