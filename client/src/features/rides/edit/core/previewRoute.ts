/**
 * Draws a selection on the map in a time that does not grow with the recording, for each frame of a drag. The route is
 * simplified once. A frame keeps the simplified points inside each range and finds the two exact ends by binary
 * search: of fixes at every second and simplified points at 0, 40, 80 and 120 s, the range 30-100 keeps 30, 40, 80, 100.
 */
import type { Coordinate } from "@kickwatt/core/geo/coordinates";
import { findFirstMatchIndex } from "@kickwatt/core/ride/sortedArrays";
import { measureTravel } from "@kickwatt/core/ride/steps";
import type {
  MeasuredFix,
  RecordingAnalysis,
  RideResult,
  RouteGap,
  TimeRange,
  TrackPoint,
} from "@kickwatt/core/ride/types";
import { overlapsAnyRange } from "@kickwatt/core/ride/timeRanges";
import { splitSectionsAtGaps } from "../../core/routeShapes";
import { simplifyForMap, simplifySection } from "../../core/speedPolylines";
import { listCountedRanges, listExcludedRanges, type RideSelection } from "./rideSelection";

const SEGMENT_COUNT = 80;

interface SimplifiedPath<Point> {
  points: Point[];
  simplifiedPoints: Point[];
}

interface PreviewRoute {
  recording: SimplifiedPath<MeasuredFix>;
  sections: SimplifiedPath<TrackPoint>[];
  gaps: RouteGap[];
}

/** wholeResult is the measurement of analysis without any range. */
export function createPreviewRoute({ steps }: RecordingAnalysis, wholeResult: RideResult): PreviewRoute {
  const segmentLengthM = measureTravel(steps).distanceM / SEGMENT_COUNT;
  const fixes = [...steps.slice(0, 1).map((step) => step.from), ...steps.map((step) => step.to)];
  return {
    recording: { points: fixes, simplifiedPoints: simplifyForMap(fixes, segmentLengthM) },
    sections: splitSectionsAtGaps(wholeResult).map((points) => ({
      points,
      simplifiedPoints: simplifySection(points, segmentLengthM),
    })),
    gaps: wholeResult.gaps,
  };
}

function slicePath<Point extends MeasuredFix>(
  { points, simplifiedPoints }: SimplifiedPath<Point>,
  range: TimeRange,
): Point[] {
  const first = points[findFirstMatchIndex(points, (point) => point.t >= range.startedAtMs)];
  const last = points[findFirstMatchIndex(points, (point) => point.t > range.endedAtMs) - 1];
  if (!first || !last || first.t >= last.t) return [];
  return [first, ...simplifiedPoints.filter((point) => point.t > first.t && point.t < last.t), last];
}

export function slicePreviewRoute(
  { recording, sections, gaps }: PreviewRoute,
  selection: RideSelection,
): { countedPaths: TrackPoint[][]; dashedPaths: Coordinate[][] } {
  const excludedRanges = listExcludedRanges(selection);
  return {
    countedPaths: listCountedRanges(selection)
      .flatMap((range) => sections.map((section) => slicePath(section, range)))
      .filter((path) => path.length > 0),
    dashedPaths: [
      ...excludedRanges.map((range) => slicePath(recording, range)),
      ...gaps.filter((gap) => !overlapsAnyRange(gap, excludedRanges)).map((gap) => gap.path),
    ],
  };
}
