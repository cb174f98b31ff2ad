import {
  computeDistanceM,
  computePathLengthM,
  densifyPath,
  interpolateCoordinate,
  isWithinRadius,
  type Coordinate,
} from "../geo/coordinates";
import { encodePolyline, simplifyPath } from "../geo/paths";
import { MIN_SECTION_LENGTH_M } from "./thresholds";
import type { RideResult, TimeRange, TrackSection } from "./types";

const MAX_TRIM_M = 200;
const MAX_TRIM_FRACTION = 0.1;
/** A ride that continues this close to where it was paused is shared as one line. */
const MAX_JOIN_DISTANCE_M = 50;
const SAMPLE_STEP_M = 10;
const MIN_TOLERANCE_M = 2;
/** Scales the simplification with the length, which bounds the size of a long ride's polyline. */
const TOLERANCE_FRACTION = 1 / 4000;

type Path = readonly Coordinate[];

function joinAdjacentPaths(paths: readonly Path[]): Path[] {
  const groups: Path[][] = [];
  for (const path of paths) {
    const lastGroup = groups.at(-1);
    const lastEnd = lastGroup?.at(-1)?.at(-1);
    const isAdjacent = lastEnd && path[0] && computeDistanceM(lastEnd, path[0]) <= MAX_JOIN_DISTANCE_M;
    if (lastGroup && isAdjacent) lastGroup.push(path);
    else groups.push([path]);
  }
  return groups.map((group) => group.flat());
}

function reversePaths(paths: readonly Path[]): Path[] {
  return paths.map((path) => [...path].reverse()).reverse();
}

/** Removes the first trimM metres along paths, interpolating the cut. */
function trimStart(paths: readonly Path[], trimM: number): Path[] {
  let remainingM = trimM;
  for (const [pathIndex, path] of paths.entries()) {
    for (const [index, to] of path.entries()) {
      const from = path[index - 1] ?? to;
      const segmentM = computeDistanceM(from, to);
      if (segmentM > remainingM) {
        const cut = interpolateCoordinate(from, to, remainingM / segmentM);
        return [[cut, ...path.slice(index)], ...paths.slice(pathIndex + 1)];
      }
      remainingM -= segmentM;
    }
  }
  return [];
}

/** Returns the subpaths of path that are farther than radiusM from every centre. */
function excludeCircles(path: Path, centres: Path, radiusM: number): Path[] {
  const subpaths: Coordinate[][] = [];
  let isInSubpath = false;
  for (const coordinate of densifyPath(path, SAMPLE_STEP_M)) {
    const isOutside = !centres.some((centre) => isWithinRadius(centre, coordinate, radiusM));
    if (isOutside && !isInSubpath) subpaths.push([]);
    if (isOutside) subpaths.at(-1)?.push(coordinate);
    isInSubpath = isOutside;
  }
  return subpaths;
}

function listEnds(path: Path): Coordinate[] {
  return [...path.slice(0, 1), ...path.slice(-1)];
}

/** Groups the sections that no excluded range separates. */
function splitIntoLegs(sections: readonly TrackSection[], excludedRanges: readonly TimeRange[]): Path[][] {
  const legs = Array.from({ length: excludedRanges.length + 1 }, (): Path[] => []);
  for (const section of sections) {
    const startedAtMs = section[0]?.t ?? 0;
    const legIndex = excludedRanges.filter((range) => range.endedAtMs <= startedAtMs).length;
    legs[legIndex]?.push(section);
  }
  // A few steps at the end of a walk must not take the place of the parking spot as the end of a leg.
  return legs.map((leg) =>
    joinAdjacentPaths(leg).filter((path) => computePathLengthM(path) >= MIN_SECTION_LENGTH_M),
  );
}

/**
 * Returns the encoded part of a route that other riders may see, or null when nothing remains. Each leg between
 * excluded ranges loses trimM at both ends, and the route loses whatever comes within trimM / 2 of the end of a leg,
 * a range or the recording. The longest remaining line is shared. Legs of 3 km and 2 km around a bus ride give the
 * first leg from 200 m to 2,800 m.
 */
export function createTrimmedPolyline({
  sections,
  excludedParts,
  recordingEnds,
}: Pick<RideResult, "sections" | "excludedParts" | "recordingEnds">): string | null {
  const legs = splitIntoLegs(sections, excludedParts);
  const hiddenPositions = [
    ...recordingEnds,
    ...excludedParts.flatMap((part) => listEnds(part.path)),
    ...legs.flatMap((leg) => listEnds(leg.flatMap(listEnds))),
  ];

  const routeLengthM = legs.flat().reduce((sum, path) => sum + computePathLengthM(path), 0);
  const trimM = Math.min(MAX_TRIM_M, routeLengthM * MAX_TRIM_FRACTION);
  const [longestSubpath] = legs
    .flatMap((leg) => reversePaths(trimStart(reversePaths(trimStart(leg, trimM)), trimM)))
    .flatMap((path) => excludeCircles(path, hiddenPositions, trimM / 2))
    .map((path) => ({ path, lengthM: computePathLengthM(path) }))
    .sort((a, b) => b.lengthM - a.lengthM);
  if (!longestSubpath || longestSubpath.lengthM === 0) return null;

  const toleranceM = Math.max(MIN_TOLERANCE_M, longestSubpath.lengthM * TOLERANCE_FRACTION);
  return encodePolyline(simplifyPath(longestSubpath.path, toleranceM));
}
