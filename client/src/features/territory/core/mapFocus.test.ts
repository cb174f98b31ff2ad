import { h3 } from "@kickwatt/core/territory/h3";
import { expect, test } from "vitest";
import { selectFocusCellId } from "./mapFocus";

const BERLIN_CELL_ID = h3.latLngToCell(52.52, 13.405, 9);
const PARIS_CELL_ID = h3.latLngToCell(48.857, 2.352, 9);

test("focuses on the latest cells, not on a larger territory elsewhere", () => {
  const latestCellIds = h3.gridDisk(PARIS_CELL_ID, 1);
  const cellIds = [...h3.gridDisk(BERLIN_CELL_ID, 10), ...latestCellIds];

  expect(selectFocusCellId({ cellIds, latestCellIds })).toBe(PARIS_CELL_ID);
});

test("focuses on the route of a round trip, not on its empty middle", () => {
  const cellIds = h3.gridRing(BERLIN_CELL_ID, 30);

  expect(cellIds).toContain(selectFocusCellId({ cellIds, latestCellIds: cellIds }));
});

test("has no focus without cells", () => {
  expect(selectFocusCellId({ cellIds: [], latestCellIds: [] })).toBeUndefined();
});
