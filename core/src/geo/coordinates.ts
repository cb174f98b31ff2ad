export interface Coordinate {
  lat: number;
  lon: number;
}

const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;
const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Wraps a longitude, or a difference of two, into [-180, 180]. */
export function wrapLongitude(degrees: number): number {
  return degrees - 360 * Math.round(degrees / 360);
}

/** Haversine distance. */
export function computeDistanceM(from: Coordinate, to: Coordinate): number {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lonSine = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const cosineProduct = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = latSine * latSine + cosineProduct * lonSine * lonSine;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** A lower and an upper bound of the distance settle most pairs without trigonometry. */
export function isWithinRadius(centre: Coordinate, coordinate: Coordinate, radiusM: number): boolean {
  const northM = Math.abs(coordinate.lat - centre.lat) * METRES_PER_DEGREE;
  if (northM > radiusM) return false;
  if (northM + Math.abs(coordinate.lon - centre.lon) * METRES_PER_DEGREE <= radiusM) return true;
  return computeDistanceM(centre, coordinate) <= radiusM;
}

export function computePathLengthM(path: readonly Coordinate[]): number {
  return path.reduce(
    (sum, coordinate, index) => sum + computeDistanceM(path[index - 1] ?? coordinate, coordinate),
    0,
  );
}

/** Reads only as much of path as it needs. */
export function hasMinLength(path: readonly Coordinate[], minLengthM: number): boolean {
  let lengthM = 0;
  return path.some((coordinate, index) => {
    lengthM += computeDistanceM(path[index - 1] ?? coordinate, coordinate);
    return lengthM >= minLengthM;
  });
}

export function interpolateCoordinate(from: Coordinate, to: Coordinate, fraction: number): Coordinate {
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lon: wrapLongitude(from.lon + wrapLongitude(to.lon - from.lon) * fraction),
  };
}

/** Inserts coordinates so that no segment of path is longer than maxStepM. */
export function densifyPath(path: readonly Coordinate[], maxStepM: number): Coordinate[] {
  const densePath: Coordinate[] = [];
  let previous: Coordinate | null = null;
  for (const coordinate of path) {
    if (previous && !isWithinRadius(previous, coordinate, maxStepM)) {
      const stepCount = Math.ceil(computeDistanceM(previous, coordinate) / maxStepM);
      for (let stepIndex = 1; stepIndex < stepCount; stepIndex++) {
        densePath.push(interpolateCoordinate(previous, coordinate, stepIndex / stepCount));
      }
    }
    densePath.push(coordinate);
    previous = coordinate;
  }
  return densePath;
}

/** Metres east (x) and north (y) of an origin, in an equirectangular projection. */
export interface LocalOffset {
  x: number;
  y: number;
}

export function projectCoordinate(origin: Coordinate, coordinate: Coordinate): LocalOffset {
  return {
    x:
      wrapLongitude(coordinate.lon - origin.lon) *
      METRES_PER_DEGREE *
      Math.cos(origin.lat * RADIANS_PER_DEGREE),
    y: (coordinate.lat - origin.lat) * METRES_PER_DEGREE,
  };
}

/** The inverse of projectCoordinate. */
export function offsetCoordinate(origin: Coordinate, offset: LocalOffset): Coordinate {
  return {
    lat: origin.lat + offset.y / METRES_PER_DEGREE,
    lon: wrapLongitude(
      origin.lon + offset.x / (METRES_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE)),
    ),
  };
}
