import { computeSpeedKmh, KMH_PER_MPS, SECOND_MS } from "../../units/conversions";
import type { TrackSection } from "../types";
import { listTrackSegments, type TrackSegment } from "./trackSegments";

export const SUSTAINED_WINDOWS_SECONDS = [10, 60, 300] as const;

/** A gap that holds a stop has less moving time than duration, and its distance is spread over the duration. */
function computeCoveredM({ from, to, speedKmh, movingSeconds }: TrackSegment, durationMs: number): number {
  return (speedKmh / KMH_PER_MPS) * movingSeconds * (durationMs / (to.t - from.t));
}

/** The mean speed of the window that ends with each segment, from the first full window on. */
function listWindowMeansKmh(segments: TrackSegment[], windowSeconds: number): number[] {
  const meansKmh: number[] = [];
  const windowSegments: TrackSegment[] = [];
  let distanceM = 0;

  for (const segment of segments) {
    windowSegments.push(segment);
    distanceM += computeCoveredM(segment, segment.to.t - segment.from.t);

    const windowStartMs = segment.to.t - windowSeconds * SECOND_MS;
    let [oldest] = windowSegments;
    while (oldest && oldest.to.t <= windowStartMs) {
      distanceM -= computeCoveredM(oldest, oldest.to.t - oldest.from.t);
      windowSegments.shift();
      [oldest] = windowSegments;
    }
    if (oldest && oldest.from.t <= windowStartMs) {
      meansKmh.push(
        computeSpeedKmh(distanceM - computeCoveredM(oldest, windowStartMs - oldest.from.t), windowSeconds),
      );
    }
  }
  return meansKmh;
}

/** The highest mean speed over windowSeconds of one section, stops included. Null when no section lasts that long. */
export function computeSustainedSpeedKmh(
  sections: readonly TrackSection[],
  topSpeedKmh: number,
  windowSeconds: number,
): number | null {
  const meansKmh = sections.flatMap((section) =>
    listWindowMeansKmh(listTrackSegments(section, topSpeedKmh), windowSeconds),
  );
  return meansKmh.length > 0 ? meansKmh.reduce((max, meanKmh) => Math.max(max, meanKmh)) : null;
}
