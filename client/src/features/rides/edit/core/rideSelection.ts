/**
 * A ride stores only excluded ranges, while Edit ride shows two crop handles and a switch for each part. A selection
 * keeps both apart, so that dragging a handle across a part and back leaves the part's switch as it was. For a
 * recording of 0 to 600 s, the ranges manual 0-60 and transit 200-400 become the crop 60-600 with one inner range.
 */
import { computeDistanceInRangeM } from "@kickwatt/core/ride/countedDistance";
import { mergeRanges, overlapsAnyRange, subtractRange } from "@kickwatt/core/ride/timeRanges";
import type { RidePart } from "@kickwatt/core/ride/rideParts";
import type { ExcludedRange, TimeRange, TrackSection } from "@kickwatt/core/ride/types";
import { sum } from "d3-array";

export interface RideSelection {
  /** The whole recording. */
  bounds: TimeRange;
  crop: TimeRange;
  /** Transit, and the parts that are switched off. They may reach beyond crop. */
  innerRanges: readonly ExcludedRange[];
}

function subtractRanges<Range extends TimeRange>(
  ranges: Range[],
  removedRanges: readonly TimeRange[],
): Range[] {
  return removedRanges.reduce(
    (remainingRanges: Range[], range) => subtractRange(remainingRanges, range),
    ranges,
  );
}

function listCroppedRanges(bounds: TimeRange, crop: TimeRange): ExcludedRange[] {
  return subtractRange([{ ...bounds, reason: "manual" }], crop);
}

/** The manual ranges before the first counted time, and after the last, become the crop. */
export function createSelection(
  { startedAtMs, endedAtMs }: TimeRange,
  excludedRanges: readonly ExcludedRange[],
): RideSelection {
  const bounds = { startedAtMs, endedAtMs };
  const ranges = mergeRanges(excludedRanges);
  const countedRanges = subtractRanges([bounds], ranges);
  const [firstCounted, lastCounted] = [countedRanges[0], countedRanges.at(-1)];
  if (!firstCounted || !lastCounted) return { bounds, crop: bounds, innerRanges: ranges };

  const manualRanges = ranges.filter((range) => range.reason === "manual");
  const leadingRanges = manualRanges.filter((range) => range.endedAtMs <= firstCounted.startedAtMs);
  const trailingRanges = manualRanges.filter((range) => range.startedAtMs >= lastCounted.endedAtMs);
  return {
    bounds,
    crop: {
      startedAtMs: Math.max(startedAtMs, ...leadingRanges.map((range) => range.endedAtMs)),
      endedAtMs: Math.min(endedAtMs, ...trailingRanges.map((range) => range.startedAtMs)),
    },
    innerRanges: ranges.filter((range) => !leadingRanges.includes(range) && !trailingRanges.includes(range)),
  };
}

export function listExcludedRanges({ bounds, crop, innerRanges }: RideSelection): ExcludedRange[] {
  return mergeRanges([...listCroppedRanges(bounds, crop), ...innerRanges]);
}

export function listCountedRanges({ crop, innerRanges }: RideSelection): TimeRange[] {
  return subtractRanges([crop], innerRanges);
}

export function isPartCounted(selection: RideSelection, part: RidePart): boolean {
  return overlapsAnyRange(part.movement, listCountedRanges(selection));
}

/** What counts of part. A part that counts wholly, or not at all, is returned as it is. */
export function cropPart(
  selection: RideSelection,
  part: RidePart,
  wholeSections: readonly TrackSection[],
): RidePart {
  const excludedRanges = listExcludedRanges(selection);
  const countedRanges = subtractRanges([part.movement], excludedRanges);
  const [first, last] = [countedRanges[0], countedRanges.at(-1)];
  if (!first || !last || !overlapsAnyRange(part, excludedRanges)) return part;
  return {
    ...part,
    movement: { startedAtMs: first.startedAtMs, endedAtMs: last.endedAtMs },
    distanceM: sum(subtractRanges([part], excludedRanges), (range) =>
      computeDistanceInRangeM(wholeSections, range),
    ),
  };
}

export function excludePart(
  selection: RideSelection,
  { startedAtMs, endedAtMs, kind }: RidePart,
): RideSelection {
  const reason = kind === "transit" ? "transit" : "manual";
  return { ...selection, innerRanges: [...selection.innerRanges, { startedAtMs, endedAtMs, reason }] };
}

/** Moves a handle only if the part lies wholly outside the crop. The parts in between then stay excluded. */
export function includePart(selection: RideSelection, part: RidePart): RideSelection {
  const nextSelection = { ...selection, innerRanges: subtractRange(selection.innerRanges, part) };
  if (isPartCounted(nextSelection, part)) return nextSelection;
  return createSelection(selection.bounds, subtractRange(listExcludedRanges(selection), part));
}
