import fc from "fast-check";
import { expect, test } from "vitest";
import { offsetCoordinate } from "../geo/coordinates";
import { RideEngine } from "../ride/RideEngine";
import { trackArbitrary } from "../testing/arbitraryTrack";
import { TRACK_ORIGIN } from "../testing/syntheticTrack";
import { CellTracker, listCrossedCells } from "./cells";
import { h3 } from "./h3";

const DESTINATION = offsetCoordinate(TRACK_ORIGIN, { x: 1200, y: 1600 });

test("returns cells of resolution 9", () => {
  expect(listCrossedCells([[TRACK_ORIGIN]]).map(h3.getResolution)).toEqual([9]);
});

test("interpolates an unbroken chain of cells between two distant fixes", () => {
  const cellIds = listCrossedCells([[TRACK_ORIGIN, DESTINATION]]);
  const gridSteps = cellIds.slice(1).map((cellId, index) => h3.gridDistance(cellIds[index], cellId));
  expect(new Set(gridSteps)).toEqual(new Set([1]));
});

test("lists a cell once when the route returns to it", () => {
  expect(listCrossedCells([[TRACK_ORIGIN], [TRACK_ORIGIN]])).toHaveLength(1);
});

test("unlocks nothing between two sections", () => {
  expect(listCrossedCells([[TRACK_ORIGIN], [DESTINATION]])).toHaveLength(2);
});

test("CellTracker finds the cells of the whole route when updated after every fix", () => {
  const property = fc.property(trackArbitrary, (points) => {
    const engine = new RideEngine();
    const tracker = new CellTracker();
    for (const point of points) {
      engine.addPoint(point);
      tracker.updateCells(engine.getSections());
    }
    expect(tracker.cellIds).toEqual(listCrossedCells(engine.getSections()));
  });
  fc.assert(property, { seed: 9, numRuns: 50 });
});
