import { computePathLengthM, offsetCoordinate } from "@kickwatt/core/geo/coordinates";
import type { TrackPoint, TrackSection } from "@kickwatt/core/ride/types";
import { TRACK_ORIGIN } from "@kickwatt/core/testing/syntheticTrack";
import { sum } from "d3-array";
import { expect, test } from "vitest";
import { RideTrail, type TrailPath } from "./RideTrail";

const STEP_M = 5;

function createPoint(x: number, y: number): TrackPoint {
  return {
    ...offsetCoordinate(TRACK_ORIGIN, { x, y }),
    t: 0,
    speedKmh: 18,
    altitudeM: null,
    distanceM: 0,
    movingSeconds: 0,
  };
}

function createNorthboundSection(startM: number, endM: number): TrackSection {
  return Array.from({ length: (endM - startM) / STEP_M + 1 }, (_, index) =>
    createPoint(0, startM + index * STEP_M),
  );
}

function measurePathsM(paths: TrailPath[]): number {
  return Math.round(sum(paths, (path) => computePathLengthM(path.coordinates)));
}

test("covers each section and nothing between them", () => {
  const sections = [createNorthboundSection(0, 700), createNorthboundSection(900, 1400)];
  expect(measurePathsM(new RideTrail(TRACK_ORIGIN).listPaths(sections, createPoint(0, 1400)))).toBe(1200);
});

test("gives the same paths for a route that grew point by point", () => {
  const points = createNorthboundSection(0, 1400);
  const trail = new RideTrail(TRACK_ORIGIN);
  const paths = points.map((point, index) => trail.listPaths([points.slice(0, index + 1)], point)).at(-1);
  expect(paths).toEqual(new RideTrail(TRACK_ORIGIN).listPaths([points], createPoint(0, 1400)));
});

test("drops the points that were removed from the route", () => {
  const section = createNorthboundSection(0, 1400);
  const trail = new RideTrail(TRACK_ORIGIN);
  trail.listPaths([section], TRACK_ORIGIN);
  section.length = 101;
  expect(measurePathsM(trail.listPaths([section], TRACK_ORIGIN))).toBe(500);
});

test("shows only the start of a 20 km ride to a rider who is back there", () => {
  const paths = new RideTrail(TRACK_ORIGIN).listPaths([createNorthboundSection(0, 20_400)], TRACK_ORIGIN);
  expect(measurePathsM(paths)).toBeLessThanOrEqual(3600);
  expect(paths[0]?.coordinates[0]).toMatchObject(TRACK_ORIGIN);
});

test("returns at most 61 paths for 100 km around one block", () => {
  const laps = Array.from({ length: 20_000 }, (_, index) =>
    createPoint(100 * Math.cos(index / 20), 100 * Math.sin(index / 20)),
  );
  expect(new RideTrail(TRACK_ORIGIN).listPaths([laps], TRACK_ORIGIN)).toHaveLength(61);
});
