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

function getSpeedColor(speedKmh: number, topSpeedKmh: number): string {
  const fraction = topSpeedKmh > 0 ? Math.min(1, speedKmh / topSpeedKmh) ** COLOR_SCALE_EXPONENT : 0;
  const position = (Math.round(fraction * COLOR_STEP_COUNT) / COLOR_STEP_COUNT) * (SPEED_COLORS.length - 1);
  const slowerColor = SPEED_COLORS[Math.floor(position)] ?? SPEED_COLORS[0];
  return mixColors(slowerColor, SPEED_COLORS[Math.ceil(position)] ?? slowerColor, position % 1);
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

/**
 * Returns one line for each section. The route is cut into about segmentCount segments that each have the colour of
 * their mean speed and are simplified separately, so that a straight road keeps its changes of speed.
 */
export function createSpeedPolylines(
  sections: readonly TrackSection[],
  { distanceM, topSpeedKmh }: RideMetrics,
  segmentCount: number,
): MapPolyline[] {
  const segmentLengthM = distanceM / segmentCount;
  const toleranceM = Math.max(MIN_TOLERANCE_M, segmentLengthM * TOLERANCE_FRACTION);

  return sections
    .filter((section) => section.length > 1)
    .map((section, sectionIndex) => {
      const vertices = splitIntoSegments(section, segmentLengthM).flatMap((segment, segmentIndex) => {
        const meanSpeedKmh = segment.reduce((sum, point) => sum + point.speedKmh, 0) / segment.length;
        const color = getSpeedColor(meanSpeedKmh, topSpeedKmh);
        return simplifyPath(segment, toleranceM)
          .slice(segmentIndex === 0 ? 0 : 1)
          .map(({ lat, lon }) => ({ coordinate: { lat, lon }, color }));
      });
      return {
        id: String(sectionIndex),
        coordinates: vertices.map((vertex) => vertex.coordinate),
        colors: vertices.map((vertex) => vertex.color),
        strokeWidth: STROKE_WIDTH,
      };
    });
}
