import { wrapLongitude, type Coordinate } from "@kickwatt/core/geo/coordinates";
import type { MapRegion } from "../../ports/MapView";

export interface Size {
  width: number;
  height: number;
}

/** A Web Mercator view. */
export interface Camera {
  centre: Coordinate;
  pixelsPerDegree: number;
}

const RADIANS_PER_DEGREE = Math.PI / 180;
/** About 110 m, so that a single coordinate still has an extent. */
const MIN_SPAN_DEGREES = 0.001;
const MIN_PIXELS_PER_DEGREE = 2;
const MAX_PIXELS_PER_DEGREE = 400_000;

function convertToMercatorY(lat: number): number {
  return Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}

/** Returns the smallest region around coordinates, scaled by marginFactor, or null when there are none. */
export function computeRegion(coordinates: readonly Coordinate[], marginFactor: number): MapRegion | null {
  const origin = coordinates[0];
  if (!origin) return null;
  // Longitudes are relative to the origin, so that a route may cross the antimeridian.
  const bounds = { south: origin.lat, north: origin.lat, west: 0, east: 0 };
  for (const { lat, lon } of coordinates) {
    const lonOffset = wrapLongitude(lon - origin.lon);
    bounds.south = Math.min(bounds.south, lat);
    bounds.north = Math.max(bounds.north, lat);
    bounds.west = Math.min(bounds.west, lonOffset);
    bounds.east = Math.max(bounds.east, lonOffset);
  }
  return {
    centre: {
      lat: (bounds.south + bounds.north) / 2,
      lon: wrapLongitude(origin.lon + (bounds.west + bounds.east) / 2),
    },
    latSpan: Math.max(bounds.north - bounds.south, MIN_SPAN_DEGREES) * marginFactor,
    lonSpan: Math.max(bounds.east - bounds.west, MIN_SPAN_DEGREES) * marginFactor,
  };
}

export function fitCamera({ centre, latSpan, lonSpan }: MapRegion, size: Size): Camera {
  const mercatorSpan = latSpan / Math.cos(centre.lat * RADIANS_PER_DEGREE);
  return { centre, pixelsPerDegree: Math.min(size.width / lonSpan, size.height / mercatorSpan) };
}

export function getVisibleRegion({ centre, pixelsPerDegree }: Camera, size: Size): MapRegion {
  const latSpan = (size.height / pixelsPerDegree) * Math.cos(centre.lat * RADIANS_PER_DEGREE);
  return { centre, latSpan, lonSpan: size.width / pixelsPerDegree };
}

export function projectToPixel(
  coordinate: Coordinate,
  { centre, pixelsPerDegree }: Camera,
  size: Size,
): [number, number] {
  return [
    size.width / 2 + wrapLongitude(coordinate.lon - centre.lon) * pixelsPerDegree,
    size.height / 2 - (convertToMercatorY(coordinate.lat) - convertToMercatorY(centre.lat)) * pixelsPerDegree,
  ];
}

/** Returns the camera after the map was dragged by the given pixels. */
export function panCamera({ centre, pixelsPerDegree }: Camera, deltaX: number, deltaY: number): Camera {
  const mercatorY = convertToMercatorY(centre.lat) + deltaY / pixelsPerDegree;
  const lat = Math.atan(Math.sinh(mercatorY * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
  return { centre: { lat, lon: wrapLongitude(centre.lon - deltaX / pixelsPerDegree) }, pixelsPerDegree };
}

export function zoomCamera({ centre, pixelsPerDegree }: Camera, scale: number): Camera {
  return {
    centre,
    pixelsPerDegree: Math.min(
      MAX_PIXELS_PER_DEGREE,
      Math.max(MIN_PIXELS_PER_DEGREE, pixelsPerDegree * scale),
    ),
  };
}

/** Returns the SVG transform that makes shapes projected with source appear as if projected with target. */
export function createCameraTransform(source: Camera, target: Camera, size: Size): string {
  const scale = target.pixelsPerDegree / source.pixelsPerDegree;
  const [x, y] = projectToPixel(source.centre, target, size);
  return `translate(${x - (scale * size.width) / 2} ${y - (scale * size.height) / 2}) scale(${scale})`;
}
