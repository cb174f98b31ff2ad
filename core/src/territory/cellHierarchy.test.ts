import fc from "fast-check";
import { expect, test } from "vitest";
import { groupByAncestor } from "./cellHierarchy";
import { h3 } from "./h3";

test("groups two siblings under their parent", () => {
  const cellIds = ["891f1d48947ffff", "891f1d48943ffff"];

  expect(groupByAncestor(cellIds, 8)).toEqual([{ ancestorId: "881f1d4895fffff", cellIds }]);
});

test("agrees with h3.cellToParent at every resolution, anywhere on the globe", () => {
  const property = fc.property(
    fc.integer({ min: -90, max: 90 }),
    fc.integer({ min: -180, max: 180 }),
    fc.integer({ min: 0, max: 9 }),
    (lat, lon, resolution) => {
      const cellIds = h3.gridDisk(h3.latLngToCell(lat, lon, 9), 4);
      const getAncestorId = (cellId) => h3.cellToParent(cellId, resolution);
      const expectedGroups = [...new Set(cellIds.map(getAncestorId))].map((ancestorId) => ({
        ancestorId,
        cellIds: cellIds.filter((cellId) => getAncestorId(cellId) === ancestorId),
      }));

      expect(groupByAncestor(cellIds, resolution)).toEqual(expectedGroups);
    },
  );

  fc.assert(property, { seed: 1, numRuns: 100 });
});
