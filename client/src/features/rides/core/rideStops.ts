import { overlapsAnyRange } from "@kickwatt/core/ride/timeRanges";
import type { RideResult } from "@kickwatt/core/ride/types";
import { SECOND_MS } from "@kickwatt/core/units/conversions";
import { pairs, sum } from "d3-array";

const MIN_STOP_SECONDS = 3;

/** The automatic and manual pauses between the first and the last movement, outside excluded parts and lost GPS. */
export function summarizeStops({ sections, excludedParts, gaps }: RideResult): {
  count: number;
  seconds: number;
} {
  const unknownRanges = [...excludedParts, ...gaps];
  const stopDurationsSeconds = pairs(sections.flat()).flatMap(([from, to]) => {
    const seconds = (to.t - from.t) / SECOND_MS - (to.movingSeconds - from.movingSeconds);
    const isStop =
      seconds >= MIN_STOP_SECONDS &&
      !overlapsAnyRange({ startedAtMs: from.t, endedAtMs: to.t }, unknownRanges);
    return isStop ? seconds : [];
  });
  return { count: stopDurationsSeconds.length, seconds: sum(stopDurationsSeconds) };
}
