import { findFirstMatchIndex } from "./sortedArrays";
import type { ExcludedRange, TimeRange } from "./types";

/** Ranges that only touch do not overlap. */
export function overlapsRange(first: TimeRange, second: TimeRange): boolean {
  return first.startedAtMs < second.endedAtMs && second.startedAtMs < first.endedAtMs;
}

export function overlapsAnyRange(range: TimeRange, others: readonly TimeRange[]): boolean {
  return others.some((other) => overlapsRange(range, other));
}

/** Returns what remains of ranges outside removedRange. */
export function subtractRange<Range extends TimeRange>(
  ranges: readonly Range[],
  removedRange: TimeRange,
): Range[] {
  return ranges.flatMap((range) => {
    if (!overlapsRange(range, removedRange)) return range;
    return [
      { ...range, endedAtMs: removedRange.startedAtMs },
      { ...range, startedAtMs: removedRange.endedAtMs },
    ].filter(hasDuration);
  });
}

function hasDuration(range: TimeRange): boolean {
  return range.endedAtMs > range.startedAtMs;
}

function compareStartTimes(first: TimeRange, second: TimeRange): number {
  return first.startedAtMs - second.startedAtMs;
}

function mergeRangesOfReason(
  ranges: readonly ExcludedRange[],
  reason: ExcludedRange["reason"],
): ExcludedRange[] {
  const matchingRanges = ranges.filter((range) => range.reason === reason && hasDuration(range));
  const mergedRanges: ExcludedRange[] = [];
  for (const { startedAtMs, endedAtMs } of matchingRanges.sort(compareStartTimes)) {
    const last = mergedRanges.at(-1);
    if (last && startedAtMs <= last.endedAtMs) last.endedAtMs = Math.max(last.endedAtMs, endedAtMs);
    else mergedRanges.push({ startedAtMs, endedAtMs, reason });
  }
  return mergedRanges;
}

/** Returns the same time as sorted ranges without overlaps. Time that has both reasons is transit. */
export function mergeRanges(ranges: readonly ExcludedRange[]): ExcludedRange[] {
  const transitRanges = mergeRangesOfReason(ranges, "transit");
  let manualRanges = mergeRangesOfReason(ranges, "manual");
  for (const transitRange of transitRanges) manualRanges = subtractRange(manualRanges, transitRange);
  return [...transitRanges, ...manualRanges].sort(compareStartTimes);
}

/** Returns the items that overlap range. sortedItems are in time order and do not overlap each other. */
export function sliceByRange<Item extends TimeRange>(sortedItems: readonly Item[], range: TimeRange): Item[] {
  return sortedItems.slice(
    findFirstMatchIndex(sortedItems, (item) => item.endedAtMs > range.startedAtMs),
    findFirstMatchIndex(sortedItems, (item) => item.startedAtMs >= range.endedAtMs),
  );
}
