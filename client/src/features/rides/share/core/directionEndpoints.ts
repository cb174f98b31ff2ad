import { computeDistanceM, type Coordinate } from "@kickwatt/core/geo/coordinates";

/** A route is a round trip when it ends nearer to its start than this fraction of its farthest point's distance. */
const ROUND_TRIP_FRACTION = 0.5;

/** A map app takes two points: the route's ends, or its start and farthest point for a round trip. Null without a route. */
export function selectDirectionEndpoints(
  route: readonly Coordinate[],
): { origin: Coordinate; destination: Coordinate } | null {
  const start = route[0];
  const end = route.at(-1);
  if (!start || !end) return null;

  let farthest = { coordinate: start, distanceM: 0 };
  for (const coordinate of route) {
    const distanceM = computeDistanceM(start, coordinate);
    if (distanceM > farthest.distanceM) farthest = { coordinate, distanceM };
  }
  if (farthest.distanceM === 0) return null;

  const isRoundTrip = computeDistanceM(start, end) < farthest.distanceM * ROUND_TRIP_FRACTION;
  const { lat, lon } = isRoundTrip ? farthest.coordinate : end;
  return { origin: { lat: start.lat, lon: start.lon }, destination: { lat, lon } };
}
