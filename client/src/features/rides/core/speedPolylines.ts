import type { Coordinate } from "@kickwatt/core/geo/coordinates";
import { simplifyPath } from "@kickwatt/core/geo/paths";
import type { TrackPoint, TrackSection } from "@kickwatt/core/ride/types";
import type { RideMetrics } from "@kickwatt/core/schemas/ride";
import type { MapPolyline } from "../../../ports/MapView";
import { mixColors } from "../../../theme/colors";
import { SPEED_COLORS } from "../../../theme/tokens";

const STROKE_WIDTH = 5;
/** The map without tiles draws one path for each distinct colour. */
const COLOR_STEP_COUNT = 18;
const MIN_TOLERANCE_M = 1;
/** The simplification tolerance, as a fraction of a segment's length. */
const TOLERANCE_FRACTION = 0.05;

/** A scooter mostly cruises near its top speed, so the scale spends most of its colours there. */
const COLOR_SCALE_EXPONENT = 2;

/** Each colour of the scale at its fraction of the top speed. */
export const SPEED_COLOR_STOPS = SPEED_COLORS.map((color, index) => ({
  color,
  offset: (index / (SPEED_COLORS.length - 1)) ** (1 / COLOR_SCALE_EXPONENT),
}));

const STEP_COLORS = Array.from({ length: COLOR_STEP_COUNT + 1 }, (_, stepIndex) => {
  const position = (stepIndex / COLOR_STEP_COUNT) * (SPEED_COLORS.length - 1);
  const slowerColor = SPEED_COLORS[Math.floor(position)] ?? SPEED_COLORS[0];
  return mixColors(slowerColor, SPEED_COLORS[Math.ceil(position)] ?? slowerColor, position % 1);
});

export function getSpeedColor(speedKmh: number, topSpeedKmh: number): string {
  const fraction = topSpeedKmh > 0 ? Math.min(1, speedKmh / topSpeedKmh) ** COLOR_SCALE_EXPONENT : 0;
  return STEP_COLORS[Math.round(fraction * COLOR_STEP_COUNT)] ?? SPEED_COLORS[0];
}

/** Cuts section about every lengthM. A segment starts with the last point of the one before it. */
function splitIntoSegments(section: TrackSection, lengthM: number): TrackPoint[][] {
  const segments: TrackPoint[][] = [];
  let startIndex = 0;
  for (const [index, point] of section.entries()) {
    const isLongEnough = point.distanceM - (section[startIndex] ?? point).distanceM >= lengthM;
    if (index > 0 && (isLongEnough || index === section.length - 1)) {
      segments.push(section.slice(startIndex, index + 1));
      startIndex = index;
    }
  }
  return segments;
}

/** Simplifies path as much as a route may be that is cut into segments of segmentLengthM. */
export function simplifyForMap<Point extends Coordinate>(
  path: readonly Point[],
  segmentLengthM: number,
): Point[] {
  return simplifyPath(path, Math.max(MIN_TOLERANCE_M, segmentLengthM * TOLERANCE_FRACTION));
}

/**
 * Cuts section into segments and simplifies each separately, so that a straight road keeps its changes of speed.
 * Each returned point has the mean speed of its segment.
 */
export function simplifySection(section: TrackSection, segmentLengthM: number): TrackPoint[] {
  return splitIntoSegments(section, segmentLengthM).flatMap((segment, segmentIndex) => {
    const speedKmh = segment.reduce((sum, point) => sum + point.speedKmh, 0) / segment.length;
    return simplifyForMap(segment, segmentLengthM)
      .slice(segmentIndex === 0 ? 0 : 1)
      .map((point) => ({ ...point, speedKmh }));
  });
}

export function createSpeedPolyline(id: string, points: TrackPoint[], topSpeedKmh: number): MapPolyline {
  const colors = points.map((point) => getSpeedColor(point.speedKmh, topSpeedKmh));
  return { id, coordinates: points, colors, strokeWidth: STROKE_WIDTH };
}

/** Returns one line for each section. The whole route has about segmentCount segments of one colour each. */
export function createSpeedPolylines(
  sections: readonly TrackSection[],
  { distanceM, topSpeedKmh }: RideMetrics,
  segmentCount: number,
): MapPolyline[] {
  return sections
    .filter((section) => section.length > 1)
    .map((section, index) =>
      createSpeedPolyline(String(index), simplifySection(section, distanceM / segmentCount), topSpeedKmh),
    );
}
