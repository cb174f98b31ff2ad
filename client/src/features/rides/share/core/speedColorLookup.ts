import { computeDistanceM, type Coordinate } from "@kickwatt/core/geo/coordinates";
import type { RideResult } from "@kickwatt/core/ride/types";
import { least } from "d3-array";
import { getSpeedColor, simplifySection } from "../../core/speedPolylines";

const SEGMENT_COUNT = 80;

/** A trimmed route has no speeds. The returned function gives a position the colour of the nearest part of the ride. */
export function createSpeedColorLookup({
  sections,
  metrics,
}: RideResult): (coordinate: Coordinate) => string {
  const points = sections.flatMap((section) => simplifySection(section, metrics.distanceM / SEGMENT_COUNT));
  return (coordinate) => {
    const nearestPoint = least(points, (point) => computeDistanceM(point, coordinate));
    return getSpeedColor(nearestPoint?.speedKmh ?? 0, metrics.topSpeedKmh);
  };
}
