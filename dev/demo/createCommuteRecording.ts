import type { Coordinate } from "@kickwatt/core/geo/coordinates";
import type { RideRecording } from "@kickwatt/core/ride/verifyRide";
import { createRecording } from "@kickwatt/core/testing/syntheticTrack";
import type { SeededRandom } from "../simulator/SeededRandom";
import { simulateRecording } from "../simulator/simulateRecording";

const ROUTE_LENGTH_M = 7000;
const MAX_CRUISE_SPEED_KMH = 31;
/** Half the fixes take half the time to upload. */
const FIX_STRIDE = 2;

interface Commute {
  /** Rides with the same routeSeed and origin follow the same streets. */
  routeSeed: number;
  origin: Coordinate;
  startedAtMs: number;
}

/** The first part of a route, with a random length and pace. */
export function createCommuteRecording(
  random: SeededRandom,
  { routeSeed, origin, startedAtMs }: Commute,
): RideRecording {
  const route = simulateRecording({
    seed: routeSeed,
    origin,
    distanceM: ROUTE_LENGTH_M,
    cruiseSpeedKmh: MAX_CRUISE_SPEED_KMH,
    endedAtMs: startedAtMs,
  });
  const speedFactor = random.drawBetween(0.7, 1);
  const points = route.points
    .slice(0, Math.round(route.points.length * random.drawBetween(0.35, 1)))
    .filter((_point, index) => index % FIX_STRIDE === 0)
    .map((point) => ({
      ...point,
      t: Math.ceil(startedAtMs + (point.t - route.startedAtMs) / speedFactor),
      speedMs: point.speedMs && point.speedMs * speedFactor,
    }));
  return createRecording(points);
}
