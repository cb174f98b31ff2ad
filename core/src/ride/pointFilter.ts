import type { RidePoint } from "../schemas/ride";
import { MAX_ACCURACY_M } from "./thresholds";
import type { ManualPause } from "./types";

/** A negative accuracy is how iOS marks an invalid position. An unknown accuracy passes. */
export function hasUsableAccuracy({ accuracyM }: RidePoint): boolean {
  return accuracyM === null || (accuracyM >= 0 && accuracyM <= MAX_ACCURACY_M);
}

interface PointFilterOptions {
  /** Inclusive bounds of the accepted timestamps. */
  minTimeMs: number;
  maxTimeMs: number;
  manualPauses: readonly ManualPause[];
}

/** Returns the points that a ride stores, in time order: accurate, unique, in bounds and outside manual pauses. */
export function filterPoints(points: readonly RidePoint[], options: PointFilterOptions): RidePoint[] {
  // Latest first, so that the next pause is the last element.
  const remainingPauses = [...options.manualPauses].sort((a, b) => b.startedAtMs - a.startedAtMs);
  const acceptedPoints: RidePoint[] = [];

  for (const point of [...points].sort((a, b) => a.t - b.t)) {
    while ((remainingPauses.at(-1)?.endedAtMs ?? Infinity) <= point.t) remainingPauses.pop();
    const isPaused = (remainingPauses.at(-1)?.startedAtMs ?? Infinity) < point.t;
    const isInBounds = point.t >= options.minTimeMs && point.t <= options.maxTimeMs;
    const isDuplicate = point.t === acceptedPoints.at(-1)?.t;
    if (isInBounds && !isPaused && !isDuplicate && hasUsableAccuracy(point)) acceptedPoints.push(point);
  }
  return acceptedPoints;
}
