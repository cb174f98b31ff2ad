import { offsetCoordinate, projectCoordinate, type Coordinate } from "@kickwatt/core/geo/coordinates";
import { SeededRandom } from "../../simulator/SeededRandom";

/** A waypoint closer than this is reached in a straight line. */
const MAX_DIRECT_DISTANCE_M = 650;
const SIDE_STREET_PROBABILITY = 0.45;

export function moveAlongHeading(position: Coordinate, heading: number, distanceM: number): Coordinate {
  return offsetCoordinate(position, { x: Math.cos(heading) * distanceM, y: Math.sin(heading) * distanceM });
}

function listJunctions(from: Coordinate, to: Coordinate): Coordinate[] {
  const random = new SeededRandom(Math.round((from.lat + to.lon) * 1e4));
  const junctions: Coordinate[] = [];
  for (;;) {
    const position = junctions.at(-1) ?? from;
    const { x, y } = projectCoordinate(position, to);
    if (Math.hypot(x, y) <= MAX_DIRECT_DISTANCE_M) return junctions;

    const deviation = random.drawBetween(-0.3, 0.3);
    const heading = Math.atan2(y, x) + deviation;
    const junction = moveAlongHeading(position, heading, Math.hypot(x, y) * random.drawBetween(0.3, 0.6));
    junctions.push(junction);
    if (random.drawChance(SIDE_STREET_PROBABILITY)) {
      const sideHeading = heading - (Math.sign(deviation) * Math.PI) / 2;
      junctions.push(moveAlongHeading(junction, sideHeading, random.drawBetween(70, 200)));
    }
  }
}

/**
 * Invents the streets between waypoints: long ones that roughly head for the next waypoint, and now and then a short
 * side street at a right angle that corrects the course. The same waypoints give the same streets.
 */
export function createStreetPath(waypoints: Coordinate[]): Coordinate[] {
  return waypoints.flatMap((waypoint, index) => [
    ...listJunctions(waypoints[index - 1] ?? waypoint, waypoint),
    waypoint,
  ]);
}
