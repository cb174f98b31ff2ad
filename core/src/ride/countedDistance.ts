import { findFirstMatchIndex } from "./sortedArrays";
import { subtractRange } from "./timeRanges";
import type { TimeRange, TrackSection } from "./types";

function computeSectionDistanceM(section: TrackSection, range: TimeRange): number {
  const first = section[findFirstMatchIndex(section, (point) => point.t >= range.startedAtMs)];
  const last = section[findFirstMatchIndex(section, (point) => point.t > range.endedAtMs) - 1];
  return first && last ? Math.max(0, last.distanceM - first.distanceM) : 0;
}

/** The distance that sections count within range. */
export function computeDistanceInRangeM(sections: readonly TrackSection[], range: TimeRange): number {
  return sections.reduce((sum, section) => sum + computeSectionDistanceM(section, range), 0);
}

/**
 * The distance that measureRide gives for excludedRanges, by binary search and so cheap enough for each frame of a
 * drag. wholeSections are the sections of the ride without any range.
 */
export function computeCountedDistanceM(
  wholeSections: readonly TrackSection[],
  excludedRanges: readonly TimeRange[],
): number {
  let countedRanges = [{ startedAtMs: -Infinity, endedAtMs: Infinity }];
  for (const excludedRange of excludedRanges) countedRanges = subtractRange(countedRanges, excludedRange);
  return countedRanges.reduce((sum, range) => sum + computeDistanceInRangeM(wholeSections, range), 0);
}
