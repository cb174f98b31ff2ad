import type { Coordinate } from "@kickwatt/core/geo/coordinates";
import { createRecording, createStraightTrack } from "@kickwatt/core/testing/syntheticTrack";
import { KMH_PER_MPS } from "@kickwatt/core/units/conversions";

interface SteadyRide {
  distanceM?: number;
  speedKmh?: number;
  /** Defaults to now, so that the ride is in every current period. */
  startedAtMs?: number;
  origin?: Coordinate;
}

/** A ride due north at one speed. The default 18 km/h is 5 m a second. */
export function createSteadyRecording({
  distanceM = 1000,
  speedKmh = 18,
  startedAtMs = Date.now(),
  origin,
}: SteadyRide = {}) {
  const seconds = Math.round(distanceM / (speedKmh / KMH_PER_MPS));
  return createRecording(createStraightTrack([{ seconds, speedKmh }], { startedAtMs, origin }));
}
