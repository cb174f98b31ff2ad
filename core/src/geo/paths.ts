import polyline from "@mapbox/polyline";
import simplify from "simplify-js";
import { projectCoordinate, type Coordinate } from "./coordinates";

/** Returns the subset of path that stays within toleranceM of it (Douglas-Peucker). */
export function simplifyPath<Point extends Coordinate>(path: readonly Point[], toleranceM: number): Point[] {
  const origin = path[0];
  if (!origin) return [];
  const vertices = path.map((point) => {
    const { x, y } = projectCoordinate(origin, point);
    return { x, y, point };
  });
  const retainedVertices = new Set(simplify(vertices, toleranceM));
  return vertices.filter((vertex) => retainedVertices.has(vertex)).map((vertex) => vertex.point);
}

/** Google polyline encoding, precision 5. */
export function encodePolyline(path: readonly Coordinate[]): string {
  return polyline.encode(path.map(({ lat, lon }) => [lat, lon]));
}

export function decodePolyline(encodedPath: string): Coordinate[] {
  return polyline.decode(encodedPath).map(([lat, lon]) => ({ lat, lon }));
}
