import type { ExcludedRange } from "../ride/types";
import { SECOND_MS } from "../units/conversions";
import { TRACK_START_MS, type TrackLeg } from "./syntheticTrack";

/** 1,666.7 m. */
export const RIDE_LEG: TrackLeg = { seconds: 300, speedKmh: 20 };

export function createStop(seconds: number): TrackLeg {
  return { seconds, speedKmh: 0 };
}

/** One second at each multiple of 5 km/h between fromKmh and toKmh, both excluded. */
export function createRamp(fromKmh: number, toKmh: number): TrackLeg[] {
  const stepKmh = 5 * Math.sign(toKmh - fromKmh);
  return Array.from({ length: (toKmh - fromKmh) / stepKmh - 1 }, (_, index) => ({
    seconds: 1,
    speedKmh: fromKmh + stepKmh * (index + 1),
  }));
}

/** 90 s and 1,222.2 m from one bus stop to the next. */
export const BUS_HOP: TrackLeg[] = [
  ...createRamp(0, 55),
  { seconds: 70, speedKmh: 55 },
  ...createRamp(55, 0),
];

/** Five hops with stops of 30 s: 570 s and 6,111 m. */
export const BUS_LEGS: TrackLeg[] = [
  ...BUS_HOP,
  ...Array.from({ length: 4 }, () => [createStop(30), ...BUS_HOP]).flat(),
];

/** The bounds are seconds from TRACK_START_MS. */
export function createExcludedRange(
  startSeconds: number,
  endSeconds: number,
  reason: ExcludedRange["reason"] = "manual",
): ExcludedRange {
  return {
    startedAtMs: TRACK_START_MS + startSeconds * SECOND_MS,
    endedAtMs: TRACK_START_MS + endSeconds * SECOND_MS,
    reason,
  };
}
