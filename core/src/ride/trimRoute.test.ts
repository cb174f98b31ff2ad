import { describe, expect, test } from "vitest";
import { offsetCoordinate, projectCoordinate } from "../geo/coordinates";
import { decodePolyline } from "../geo/paths";
import { createExcludedRange } from "../testing/mixedTrip";
import { createRecording, createStraightTrack, TRACK_ORIGIN, type TrackLeg } from "../testing/syntheticTrack";
import { createTrimmedPolyline } from "./trimRoute";
import type { ExcludedRange } from "./types";
import { verifyRide } from "./verifyRide";

type Vertex = [eastM: number, northM: number];

const TRACK_POINT = { t: 0, distanceM: 0, movingSeconds: 0, speedKmh: 0, altitudeM: null };

/** Returns the shared vertices, rounded to 10 m. */
function trimSections(...sections: Vertex[][]): Vertex[] | null {
  const paths = sections.map((section) =>
    section.map(([x, y]) => ({ ...TRACK_POINT, ...offsetCoordinate(TRACK_ORIGIN, { x, y }) })),
  );
  const polyline = createTrimmedPolyline({ sections: paths, excludedParts: [], recordingEnds: [] });
  if (polyline === null) return null;
  return decodePolyline(polyline)
    .map((coordinate) => projectCoordinate(TRACK_ORIGIN, coordinate))
    .map(({ x, y }) => [Math.round(x / 10) * 10 + 0, Math.round(y / 10) * 10 + 0]);
}

/** Vertices on the meridian of the origin. */
function createLine(...northOffsetsM: number[]): Vertex[] {
  return northOffsetsM.map((northM) => [0, northM]);
}

test("cuts 200 m from each end of a 5 km route", () => {
  expect(trimSections(createLine(0, 5000))).toEqual(createLine(200, 4800));
});

test("cuts 10% from each end of a 1 km route", () => {
  expect(trimSections(createLine(0, 1000))).toEqual(createLine(100, 900));
});

test("shares only the longest subpath of a route that passes its start again", () => {
  expect(trimSections(createLine(0, -509, 3000))).toEqual(createLine(100, 2800));
});

test("hides circling near the start that is longer than the trim distance", () => {
  expect(trimSections(createLine(0, 50, -50, 50, -59, 3000))).toEqual(createLine(100, 2800));
});

test("joins two sections that meet within 50 m", () => {
  expect(trimSections(createLine(0, 1500), createLine(1530, 3000))).toEqual(createLine(200, 2800));
});

test("draws no line between distant sections", () => {
  expect(trimSections(createLine(0, 1000), createLine(5000, 8000))).toEqual(createLine(5000, 7800));
});

test("returns null for a route without length", () => {
  expect(trimSections(createLine(0, 0))).toBeNull();
});

test("returns null for no sections", () => {
  expect(trimSections()).toBeNull();
});

describe("with excluded ranges", () => {
  /** Returns the shared vertices of a track due north, in metres from its start, rounded to 10 m. */
  function trimTrack(legs: TrackLeg[], ...excludedRanges: ExcludedRange[]): number[] {
    const result = verifyRide({ ...createRecording(createStraightTrack(legs)), excludedRanges });
    return decodePolyline(createTrimmedPolyline(result) ?? "").map(
      (coordinate) => Math.round(projectCoordinate(TRACK_ORIGIN, coordinate).y / 10) * 10,
    );
  }

  /** 5 km at 5 m/s. */
  const NORTHBOUND: TrackLeg = { seconds: 1000, speedKmh: 18 };

  test.each([
    { description: "a cropped start", range: createExcludedRange(0, 200), expected: [1200, 4800] },
    { description: "a cropped end", range: createExcludedRange(800, 1000), expected: [200, 3800] },
    { description: "the start of a range", range: createExcludedRange(600, 800), expected: [200, 2800] },
    {
      description: "the end of a range of 10 m",
      range: createExcludedRange(198, 200),
      expected: [1200, 4800],
    },
  ])("cuts 200 m at $description", ({ range, expected }) => {
    expect(trimTrack([NORTHBOUND], range)).toEqual(expected);
  });

  test("still hides the start of the recording when it is cropped and the route passes it again", () => {
    const southbound = { seconds: 200, speedKmh: -18, overrides: { speedMs: 5 } };
    const [startM] = trimTrack([southbound, NORTHBOUND], createExcludedRange(0, 200));
    expect(startM).toBeGreaterThanOrEqual(100);
  });
});
