import { projectCoordinate, type Coordinate, type LocalOffset } from "@kickwatt/core/geo/coordinates";
import type { Route } from "../../simulator/SimulatedScooter";

/** A route along a fixed path. It stays at the path's end once it gets there. */
export class PathRoute implements Route {
  readonly position: LocalOffset = { x: 0, y: 0 };
  travelledM = 0;
  private readonly remainingVertices: LocalOffset[];

  constructor(origin: Coordinate, path: Coordinate[]) {
    this.remainingVertices = path.map((coordinate) => projectCoordinate(origin, coordinate));
  }

  advanceBy(distanceM: number): void {
    const { position, remainingVertices } = this;
    const [vertex] = remainingVertices;
    if (!vertex) return;
    const heading = Math.atan2(vertex.y - position.y, vertex.x - position.x);
    const stepM = Math.min(distanceM, Math.hypot(vertex.x - position.x, vertex.y - position.y));
    position.x += Math.cos(heading) * stepM;
    position.y += Math.sin(heading) * stepM;
    this.travelledM += stepM;
    if (stepM === distanceM) return;
    remainingVertices.shift();
    this.advanceBy(distanceM - stepM);
  }

  getAltitudeM(): number {
    const { x, y } = this.position;
    return 80 + 11 * Math.sin(x / 800) + 9 * Math.sin(y / 600) + 2 * Math.sin((x + y) / 190);
  }
}
