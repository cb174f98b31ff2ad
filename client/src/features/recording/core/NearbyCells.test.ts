import { offsetCoordinate } from "@kickwatt/core/geo/coordinates";
import { CELL_RESOLUTION } from "@kickwatt/core/territory/cells";
import { h3 } from "@kickwatt/core/territory/h3";
import { TRACK_ORIGIN } from "@kickwatt/core/testing/syntheticTrack";
import { expect, test } from "vitest";
import { NearbyCells } from "./NearbyCells";

const CELL_ID = h3.latLngToCell(TRACK_ORIGIN.lat, TRACK_ORIGIN.lon, CELL_RESOLUTION);

test.each([
  { crossedCellIds: [], unlockedCellIds: new Set<string>(), expectedState: "locked" },
  { crossedCellIds: [CELL_ID], unlockedCellIds: new Set<string>(), expectedState: "new" },
  { crossedCellIds: [CELL_ID], unlockedCellIds: new Set([CELL_ID]), expectedState: "unlocked" },
  { crossedCellIds: [CELL_ID], unlockedCellIds: null, expectedState: "unlocked" },
])(
  "a cell is $expectedState with crossed $crossedCellIds and unlocked $unlockedCellIds",
  ({ expectedState, ...sources }) => {
    const cells = new NearbyCells().listCells(TRACK_ORIGIN, sources);
    expect(cells.find(({ id }) => id === CELL_ID)?.state).toBe(expectedState);
  },
);

test("returns the same array while the rider stays in one cell", () => {
  const nearbyCells = new NearbyCells();
  const sources = { crossedCellIds: [], unlockedCellIds: null };
  const cells = nearbyCells.listCells(TRACK_ORIGIN, sources);
  expect(nearbyCells.listCells(offsetCoordinate(TRACK_ORIGIN, { x: 1, y: 1 }), sources)).toBe(cells);
});
