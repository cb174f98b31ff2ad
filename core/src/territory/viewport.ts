import { projectCoordinate, type Coordinate } from "../geo/coordinates";

/** The visible part of a map. Spans are in degrees. */
export interface Viewport {
  centre: Coordinate;
  latSpan: number;
  lonSpan: number;
}

export function measureViewport({ centre, latSpan, lonSpan }: Viewport): { widthM: number; heightM: number } {
  const metresPerDegree = projectCoordinate(centre, { lat: centre.lat + 1, lon: centre.lon + 1 });
  return { widthM: lonSpan * metresPerDegree.x, heightM: latSpan * metresPerDegree.y };
}

export function createViewport(centre: Coordinate, widthM: number, heightM: number): Viewport {
  const oneDegree = measureViewport({ centre, latSpan: 1, lonSpan: 1 });
  return { centre, latSpan: heightM / oneDegree.heightM, lonSpan: widthM / oneDegree.widthM };
}

/** True when coordinate is inside viewport or at most marginM outside it. */
export function isNearViewport(coordinate: Coordinate, viewport: Viewport, marginM: number): boolean {
  const { widthM, heightM } = measureViewport(viewport);
  const { x, y } = projectCoordinate(viewport.centre, coordinate);
  return Math.abs(x) <= widthM / 2 + marginM && Math.abs(y) <= heightM / 2 + marginM;
}
