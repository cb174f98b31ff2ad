import fc from "fast-check";
import { expect, test } from "vitest";
import { offsetCoordinate, type Coordinate } from "../geo/coordinates";
import { CellLayer, type CellState, type TerritoryShape } from "./CellLayer";
import { h3 } from "./h3";
import { createViewport } from "./viewport";

const BERLIN = { lat: 52.52, lon: 13.405 };
const BERLIN_CELL_ID = h3.latLngToCell(BERLIN.lat, BERLIN.lon, 9);
/** 20,419 cells. */
const CITY_CELL_IDS = h3.gridDisk(BERLIN_CELL_ID, 82);
const CLOSE_VIEWPORT = createViewport(BERLIN, 3000, 3000);

function listCellIds(shapes: TerritoryShape[], state: CellState): string[] {
  return shapes.filter((shape) => shape.state === state).map((shape) => shape.id);
}

function listCornerCellIds(centre: Coordinate, sizeM: number): string[] {
  return [-0.5, 0.5]
    .flatMap((x) => [-0.5, 0.5].map((y) => offsetCoordinate(centre, { x: x * sizeM, y: y * sizeM })))
    .map(({ lat, lon }) => h3.latLngToCell(lat, lon, 9));
}

test.each([300, 4000, 9900, 10_100, 20_000, 80_000, 5_000_000, 40_000_000])(
  "returns at most 1,200 shapes of 20,000 cells in a viewport %i m high",
  (heightM) => {
    const shapes = new CellLayer(CITY_CELL_IDS).listShapes(createViewport(BERLIN, heightM / 2, heightM));

    expect(shapes.length).toBeGreaterThan(0);
    expect(shapes.length).toBeLessThanOrEqual(1200);
  },
);

test.each([300, 9900, 20_000])("covers the corners of a viewport of %i m", (sizeM) => {
  const shapes = new CellLayer(CITY_CELL_IDS).listShapes(createViewport(BERLIN, sizeM, sizeM));

  expect(h3.uncompactCells(listCellIds(shapes, "unlocked"), 9)).toEqual(
    expect.arrayContaining(listCornerCellIds(BERLIN, sizeM)),
  );
});

test("locked cells cover the corners of a close viewport, anywhere on the globe", () => {
  const centreArbitrary = fc.record({
    lat: fc.integer({ min: -70, max: 70 }),
    lon: fc.integer({ min: -180, max: 180 }),
  });
  const property = fc.property(centreArbitrary, fc.integer({ min: 10, max: 5000 }), (centre, sizeM) => {
    const shapes = new CellLayer([]).listShapes(createViewport(centre, sizeM, sizeM));

    expect(listCellIds(shapes, "locked")).toEqual(expect.arrayContaining(listCornerCellIds(centre, sizeM)));
  });

  fc.assert(property, { seed: 1, numRuns: 200 });
});

test("the neighbours of a single unlocked cell are locked", () => {
  const shapes = new CellLayer([BERLIN_CELL_ID]).listShapes(CLOSE_VIEWPORT);

  expect(listCellIds(shapes, "unlocked")).toEqual([BERLIN_CELL_ID]);
  expect(listCellIds(shapes, "locked")).toEqual(expect.arrayContaining(h3.gridRing(BERLIN_CELL_ID, 1)));
});

test("a wide viewport shows a small territory cell by cell, without locked cells", () => {
  const ringCellIds = h3.gridRing(BERLIN_CELL_ID, 2);

  const shapes = new CellLayer(ringCellIds).listShapes(createViewport(BERLIN, 15_000, 15_000));

  expect(shapes.map((shape) => shape.id).sort()).toEqual(ringCellIds.sort());
});

test("a coarse cell is new when one of its cells is", () => {
  const layer = new CellLayer(CITY_CELL_IDS, [BERLIN_CELL_ID]);

  const shapes = layer.listShapes(createViewport(BERLIN, 40_000, 80_000));

  expect(listCellIds(shapes, "new")).toEqual([h3.cellToParent(BERLIN_CELL_ID, 7)]);
});

test("a pan keeps the shape objects that stay visible", () => {
  const layer = new CellLayer([BERLIN_CELL_ID]);
  const ownShape = layer.listShapes(CLOSE_VIEWPORT).find((shape) => shape.state === "unlocked");

  const shapes = layer.listShapes({ ...CLOSE_VIEWPORT, centre: offsetCoordinate(BERLIN, { x: 500, y: 0 }) });

  expect(shapes).toContain(ownShape);
});

test("returns no shape for a wide viewport in another city", () => {
  const hamburg = createViewport({ lat: 53.55, lon: 10 }, 20_000, 20_000);

  expect(new CellLayer(CITY_CELL_IDS).listShapes(hamburg)).toEqual([]);
});

test.each([3000, 15_000])("includes both sides of the antimeridian in a viewport of %i m", (sizeM) => {
  const cellIds = [h3.latLngToCell(-16.8, 179.995, 9), h3.latLngToCell(-16.8, -179.995, 9)];

  const shapes = new CellLayer(cellIds).listShapes(createViewport({ lat: -16.8, lon: 180 }, sizeM, sizeM));

  expect(listCellIds(shapes, "unlocked").sort()).toEqual(cellIds.sort());
});
