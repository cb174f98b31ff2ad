import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { densifyPath, offsetCoordinate, type Coordinate } from "../geo/coordinates";
import { verifyRide } from "../ride/verifyRide";
import { createExcludedRange, createStop, RIDE_LEG } from "../testing/mixedTrip";
import {
  createRecording,
  createStraightTrack,
  displacePoints,
  TRACK_ORIGIN,
} from "../testing/syntheticTrack";
import { listCrossedCells } from "./cells";
import { h3 } from "./h3";

const DESTINATION = offsetCoordinate(TRACK_ORIGIN, { x: 1200, y: 1600 });

/** A path north from the centre of the cell that holds coordinate. */
function createPathInCell({ lat, lon }: Coordinate, lengthM = 30): Coordinate[] {
  const [centreLat, centreLon] = h3.cellToLatLng(h3.latLngToCell(lat, lon, 9));
  const centre = { lat: centreLat, lon: centreLon };
  return [centre, offsetCoordinate(centre, { x: 0, y: lengthM })];
}

test("returns cells of resolution 9", () => {
  expect(listCrossedCells([createPathInCell(TRACK_ORIGIN)]).map(h3.getResolution)).toEqual([9]);
});

test("interpolates an unbroken chain of cells between two distant fixes", () => {
  const cellIds = listCrossedCells([[TRACK_ORIGIN, DESTINATION]]);
  const gridSteps = cellIds.slice(1).map((cellId, index) => h3.gridDistance(cellIds[index], cellId));
  expect(new Set(gridSteps)).toEqual(new Set([1]));
});

test("lists a cell once when the route returns to it", () => {
  expect(listCrossedCells([createPathInCell(TRACK_ORIGIN), createPathInCell(TRACK_ORIGIN)])).toHaveLength(1);
});

test("unlocks nothing between two sections", () => {
  expect(listCrossedCells([createPathInCell(TRACK_ORIGIN), createPathInCell(DESTINATION)])).toHaveLength(2);
});

test("a section under 20 m unlocks no cell", () => {
  expect(listCrossedCells([createPathInCell(TRACK_ORIGIN, 19)])).toEqual([]);
});

describe.each([190, 10_000])("a jump of %i m in every 10 s unlocks no cell", (jumpM) => {
  const points = displacePoints(createStraightTrack([RIDE_LEG]), (index) => Math.floor(index / 10) * jumpM);
  const jumpRanges = Array.from({ length: 30 }, (_, index) =>
    createExcludedRange(index * 10 + 9.25, index * 10 + 9.75),
  );
  const expectedCellIds = listCrossedCells([points.slice(0, 10)]);

  test("inside excluded ranges", () => {
    const { sections } = verifyRide({ ...createRecording(points), excludedRanges: jumpRanges });
    expect(listCrossedCells(sections)).toEqual(expectedCellIds);
  });

  test("inside manual pauses", () => {
    const { sections } = verifyRide(createRecording(points, jumpRanges));
    expect(listCrossedCells(sections)).toEqual(expectedCellIds);
  });
});

test("jumps of 190 m in every 10 s unlock no cell from the second one on", () => {
  const points = displacePoints(createStraightTrack([RIDE_LEG]), (index) => Math.floor(index / 10) * 190);
  const { sections } = verifyRide(createRecording(points));
  expect(listCrossedCells(sections)).toEqual(listCrossedCells([points.slice(0, 20)]));
});

test("jumps of 190 m during a stop unlock no cell", () => {
  const track = createStraightTrack([RIDE_LEG, createStop(200), { ...RIDE_LEG, seconds: 30 }]);
  const points = displacePoints(
    track,
    (index) => Math.floor(Math.min(150, Math.max(0, index - 310)) / 10) * 190,
  );
  const { sections } = verifyRide(createRecording(points));
  expect(listCrossedCells(sections)).toEqual(listCrossedCells([points.slice(0, 301)]));
});

test("a ride of over 500 m after a jump unlocks all of its cells", () => {
  const points = displacePoints(createStraightTrack([RIDE_LEG]), (index) => (index < 200 ? 0 : 10_000));
  const paths = [points.slice(0, 200), points.slice(200)];
  expect(listCrossedCells(paths)).toEqual(paths.flatMap((path) => listCrossedCells([path])));
});

test("finds the cells that H3 gives for every 10 m, anywhere on Earth", () => {
  const offsetArbitrary = fc.record({
    x: fc.integer({ min: 30, max: 900 }),
    y: fc.integer({ min: -900, max: 900 }),
  });
  const [pentagonLat, pentagonLon] = h3.cellToLatLng(h3.getPentagons(9)[0]);
  const originArbitrary = fc.oneof(
    fc.record({ lat: fc.integer({ min: -85, max: 85 }), lon: fc.integer({ min: -180, max: 180 }) }),
    fc.constantFrom({ lat: pentagonLat, lon: pentagonLon }, { lat: -16.8, lon: 179.998 }),
  );
  const property = fc.property(
    originArbitrary,
    fc.array(offsetArbitrary, { minLength: 1 }),
    (origin, offsets) => {
      const path = [origin, ...offsets.map((offset) => offsetCoordinate(origin, offset))];
      const expectedCellIds = new Set(
        densifyPath(path, 10).map(({ lat, lon }) => h3.latLngToCell(lat, lon, 9)),
      );
      expect(listCrossedCells([path])).toEqual([...expectedCellIds]);
    },
  );
  fc.assert(property, { seed: 9, numRuns: 200 });
});
