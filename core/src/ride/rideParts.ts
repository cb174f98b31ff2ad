import { computeDistanceInRangeM } from "./countedDistance";
import { measureRide } from "./measureRide";
import { isStopStep, listStepRuns, measureTravel } from "./steps";
import { LONG_STOP_SECONDS, MAX_STOP_DISPLACEMENT_M, MIN_STOP_SECONDS } from "./thresholds";
import { overlapsAnyRange, sliceByRange } from "./timeRanges";
import type { RecordingAnalysis, RideStep, TimeRange } from "./types";

/** The end of a transit range can be a ride if it is this long and this much slower than the vehicle. */
const SLOW_END = { minDistanceM: 500, maxSpeedRatio: 0.6 };

/** A part that the rider can switch off. Its time range includes the waits next to it. */
export interface RidePart extends TimeRange {
  kind: "ride" | "transit" | "walk";
  /** The part without those waits. */
  movement: TimeRange;
  distanceM: number;
  topSpeedKmh: number;
}

/** Cuts a range at both ends of each of ranges. */
function cutRange({ startedAtMs, endedAtMs }: TimeRange, ranges: readonly TimeRange[]): TimeRange[] {
  const cutTimesMs = [...new Set(ranges.flatMap((range) => [range.startedAtMs, range.endedAtMs]))]
    .filter((timeMs) => timeMs > startedAtMs && timeMs < endedAtMs)
    .sort((a, b) => a - b);
  return [startedAtMs, ...cutTimesMs].map((timeMs, index) => ({
    startedAtMs: timeMs,
    endedAtMs: cutTimesMs[index] ?? endedAtMs,
  }));
}

/** After a quick change of vehicles a range can include some riding, which the rider must be able to switch on alone. */
function listSlowEnds(steps: readonly RideStep[], transitRange: TimeRange): TimeRange[] {
  const { startedAtMs, endedAtMs } = transitRange;
  const measureRange = (range: TimeRange) => measureTravel(sliceByRange(steps, range));
  const maxSlowKmh = measureRange(transitRange).topSpeedKmh * SLOW_END.maxSpeedRatio;
  const stops = listStepRuns(sliceByRange(steps, transitRange), isStopStep, MIN_STOP_SECONDS);
  const fastLegs = cutRange(transitRange, stops).filter((leg) => measureRange(leg).topSpeedKmh > maxSlowKmh);
  return [
    { startedAtMs, endedAtMs: fastLegs[0]?.startedAtMs ?? startedAtMs },
    { startedAtMs: fastLegs.at(-1)?.endedAtMs ?? endedAtMs, endedAtMs },
  ].filter((end) => measureRange(end).distanceM >= SLOW_END.minDistanceM);
}

function isWait(part: RidePart): boolean {
  return part.distanceM <= MAX_STOP_DISPLACEMENT_M;
}

/** Joins each wait to the part before it, or else to the one after it, but never across the end of a transit range. */
function joinWaits(parts: readonly RidePart[]): RidePart[] {
  const joinedParts: RidePart[] = [];
  for (const part of parts) {
    const previous = joinedParts.at(-1);
    const isJoined =
      previous &&
      (previous.kind === "transit") === (part.kind === "transit") &&
      (isWait(previous) || isWait(part) || (previous.kind === "walk" && part.kind === "walk"));
    if (!isJoined) {
      joinedParts.push(part);
      continue;
    }
    const longerPart = part.distanceM > previous.distanceM ? part : previous;
    const range = { startedAtMs: previous.startedAtMs, endedAtMs: part.endedAtMs };
    joinedParts[joinedParts.length - 1] = {
      ...longerPart,
      ...range,
      movement: longerPart.kind === "walk" ? range : longerPart.movement,
      distanceM: previous.distanceM + part.distanceM,
    };
  }
  return joinedParts;
}

/**
 * Cuts a recording at its long stops and at the ends of transitRanges, and measures each part as if nothing were
 * excluded. A long stop in which the rider walks is a part of its own. Ride, wait, bus, wait, ride gives three parts:
 * the first ride with its wait, the bus, and the second wait with its ride.
 */
export function listRideParts(analysis: RecordingAnalysis, transitRanges: readonly TimeRange[]): RidePart[] {
  const longStops = listStepRuns(analysis.steps, isStopStep, LONG_STOP_SECONDS);
  const { sections } = measureRide(analysis, []);
  const slowEnds = transitRanges.flatMap((range) => listSlowEnds(analysis.steps, range));
  const parts = cutRange(analysis, [...longStops, ...transitRanges, ...slowEnds]).map((range): RidePart => {
    const part = { ...range, movement: range, ...measureTravel(sliceByRange(analysis.steps, range)) };
    if (overlapsAnyRange(range, transitRanges)) return { ...part, kind: "transit" };
    const kind = overlapsAnyRange(range, longStops) ? "walk" : "ride";
    return { ...part, kind, distanceM: computeDistanceInRangeM(sections, range) };
  });
  return joinWaits(parts).filter((part) => part.kind !== "walk" || !isWait(part));
}
