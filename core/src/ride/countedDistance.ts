import { isStopEnd } from "./analytics/trackSegments";
import { findFirstMatchIndex } from "./sortedArrays";
import { subtractRange } from "./timeRanges";
import type { TimeRange, TrackSection } from "./types";

/** The line across a stop counts only between two counted steps, so a stop at either end of range is left out. */
function computeSectionDistanceM(section: TrackSection, range: TimeRange): number {
  const firstIndex = findFirstMatchIndex(section, (point) => point.t >= range.startedAtMs);
  const lastIndex = findFirstMatchIndex(section, (point) => point.t > range.endedAtMs) - 1;
  const first = section[isStopEnd(section, firstIndex + 1) ? firstIndex + 1 : firstIndex];
  const last = section[isStopEnd(section, lastIndex) ? lastIndex - 1 : lastIndex];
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
