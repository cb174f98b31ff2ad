import { computeSpeedKmh, SECOND_MS } from "../../units/conversions";
import { MIN_GAP_SECONDS } from "../thresholds";
import type { TrackPoint, TrackSection } from "../types";

/** The counted segment between two consecutive track points. */
export interface TrackSegment {
  from: TrackPoint;
  to: TrackPoint;
  /** 0 for the segment that spans a stop. */
  movingSeconds: number;
  speedKmh: number;
}

/** True when the segment that ends at section[index] spans a stop. */
export function isStopEnd(section: TrackSection, index: number): boolean {
  const point = section[index];
  return point !== undefined && point.movingSeconds === section[index - 1]?.movingSeconds;
}

/** Speeds are capped at topSpeedKmh, so that a spike which the top speed ignores appears in no other metric. */
export function listTrackSegments(section: TrackSection, topSpeedKmh: number): TrackSegment[] {
  return section.flatMap((from, index) => {
    const to = section[index + 1];
    if (!to) return [];
    const movingSeconds = to.movingSeconds - from.movingSeconds;
    // A segment that spans a stop or a gap uses its displacement speed.
    const isSampled = movingSeconds > 0 && to.t - from.t < MIN_GAP_SECONDS * SECOND_MS;
    const speedKmh = isSampled
      ? (from.speedKmh + to.speedKmh) / 2
      : computeSpeedKmh(to.distanceM - from.distanceM, movingSeconds);
    return { from, to, movingSeconds, speedKmh: Math.min(speedKmh, topSpeedKmh) };
  });
}
