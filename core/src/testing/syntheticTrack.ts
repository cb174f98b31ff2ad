import { offsetCoordinate, type Coordinate } from "../geo/coordinates";
import type { ManualPause } from "../ride/types";
import type { RideRecording } from "../ride/verifyRide";
import type { RidePoint } from "../schemas/ride";
import { KMH_PER_MPS, SECOND_MS } from "../units/conversions";

export const TRACK_ORIGIN: Coordinate = { lat: 52.52, lon: 13.405 };
export const TRACK_START_MS = Date.UTC(2026, 5, 1, 8);

/** A segment at one speed. */
export interface TrackLeg {
  seconds: number;
  speedKmh: number;
  /** Replaces fields of each of the leg's fixes. */
  overrides?: Partial<RidePoint>;
  /** Leaves out every fix of the leg but its last. */
  isGap?: boolean;
}

interface TrackOptions {
  startedAtMs?: number;
  origin?: Coordinate;
}

/** An exact track due north for tests: a fix at the start, then one at the end of each second. */
export function createStraightTrack(
  legs: TrackLeg[],
  { startedAtMs = TRACK_START_MS, origin = TRACK_ORIGIN }: TrackOptions = {},
): RidePoint[] {
  const points: RidePoint[] = [];
  let t = startedAtMs;
  let distanceM = 0;

  function addPoint({ speedKmh, overrides }: TrackLeg): void {
    const position = offsetCoordinate(origin, { x: 0, y: distanceM });
    points.push({
      t,
      ...position,
      alt: 40,
      accuracyM: 5,
      speedMs: speedKmh / KMH_PER_MPS,
      accelMag: null,
      ...overrides,
    });
  }

  for (const leg of legs) {
    if (points.length === 0) addPoint(leg);
    for (let second = 1; second <= leg.seconds; second++) {
      t += SECOND_MS;
      distanceM += leg.speedKmh / KMH_PER_MPS;
      if (!leg.isGap || second === leg.seconds) addPoint(leg);
    }
  }
  return points;
}

/** A recording that lasts from the first to the last of points. */
export function createRecording(points: RidePoint[], manualPauses: ManualPause[] = []): RideRecording {
  return {
    startedAtMs: points[0]?.t ?? TRACK_START_MS,
    endedAtMs: points.at(-1)?.t ?? TRACK_START_MS,
    manualPauses,
    points,
  };
}

/** Moves each fix east by the metres that getOffsetM returns for its index. */
export function displacePoints(points: RidePoint[], getOffsetM: (index: number) => number): RidePoint[] {
  return points.map((point, index) => ({
    ...point,
    ...offsetCoordinate(point, { x: getOffsetM(index), y: 0 }),
  }));
}
