import { interpolateCoordinate, type Coordinate } from "@kickwatt/core/geo/coordinates";
import { findFirstMatchIndex } from "@kickwatt/core/ride/sortedArrays";
import type { RideResult, TrackSection } from "@kickwatt/core/ride/types";
import type { MapDashedLine } from "../../../ports/MapView";
import type { RideSummary } from "../../../services/localRides/localRide";

const DASHED_STROKE_WIDTH = 3;

/** Whether a map would show anything. Without result, the ride's summary decides. */
export function hasRoute(ride: RideSummary, result?: RideResult): boolean {
  const hasDistance = ride.metrics.distanceM > 0;
  if (!result) return hasDistance || ride.excludedRanges.length > 0;
  return (
    (hasDistance && result.sections.length > 0) ||
    [...result.excludedParts, ...result.gaps].some((part) => part.distanceM > 0)
  );
}

export function createDashedLines(paths: Coordinate[][], color: string): MapDashedLine[] {
  return paths
    .filter((path) => path.length > 1)
    .map((coordinates, index) => ({
      id: `dashed${index}`,
      coordinates,
      color,
      strokeWidth: DASHED_STROKE_WIDTH,
    }));
}

/** An estimated gap lies inside a section. Cutting the section there leaves room for the gap's dashed line. */
export function splitSectionsAtGaps({
  sections,
  gaps,
}: Pick<RideResult, "sections" | "gaps">): TrackSection[] {
  const gapEndTimesMs = new Set(gaps.map((gap) => gap.endedAtMs));
  return sections.flatMap((section) => {
    const startIndexes = section.flatMap((point, index) =>
      index === 0 || gapEndTimesMs.has(point.t) ? index : [],
    );
    return startIndexes.map((startIndex, index) => section.slice(startIndex, startIndexes[index + 1]));
  });
}

/** The position at which the ride had covered distanceM. */
export function findPositionAtDistance(
  sections: readonly TrackSection[],
  distanceM: number,
): Coordinate | undefined {
  const section = sections.find((points) => (points.at(-1)?.distanceM ?? 0) >= distanceM);
  if (!section) return sections.at(-1)?.at(-1);
  const index = findFirstMatchIndex(section, (point) => point.distanceM >= distanceM);
  const [from, to] = [section[index - 1], section[index]];
  if (!from || !to) return to;
  return interpolateCoordinate(from, to, (distanceM - from.distanceM) / (to.distanceM - from.distanceM));
}
