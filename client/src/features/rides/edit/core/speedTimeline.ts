import { getTravelSpeedKmh } from "@kickwatt/core/ride/steps";
import { sliceByRange } from "@kickwatt/core/ride/timeRanges";
import type { RecordingAnalysis, RideStep } from "@kickwatt/core/ride/types";
import { max, median } from "d3-array";

/** A faster bar is drawn at full height, so that a train does not flatten the scooter's bars. */
const MAX_SCALE_KMH = 70;
const MIN_SCALE_KMH = 10;

interface TimelineBar {
  middleTimeMs: number;
  /** From 0 to 1. */
  heightFraction: number;
}

function getBarSpeedKmh(step: RideStep): number {
  return step.kind === "manualPause" ? 0 : getTravelSpeedKmh(step);
}

/** The median speed in each of barCount equal spans of a recording, whether they count or not. */
export function createSpeedTimeline(
  { startedAtMs, endedAtMs, steps }: RecordingAnalysis,
  barCount: number,
): TimelineBar[] {
  const getTimeMs = (barIndex: number) => startedAtMs + ((endedAtMs - startedAtMs) * barIndex) / barCount;
  const speedsKmh = Array.from({ length: barCount }, (_, index) => {
    const barSteps = sliceByRange(steps, { startedAtMs: getTimeMs(index), endedAtMs: getTimeMs(index + 1) });
    return Math.min(median(barSteps, getBarSpeedKmh) ?? 0, MAX_SCALE_KMH);
  });
  const scaleKmh = Math.max(max(speedsKmh) ?? 0, MIN_SCALE_KMH);
  return speedsKmh.map((speedKmh, index) => ({
    middleTimeMs: getTimeMs(index + 0.5),
    heightFraction: speedKmh / scaleKmh,
  }));
}
