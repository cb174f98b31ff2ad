import { expect, test } from "vitest";
import { offsetCoordinate } from "../geo/coordinates";
import type { CellShape } from "./cellGeometry";
import { CellLayer } from "./CellLayer";
import { h3 } from "./h3";
import { createViewport } from "./viewport";

const BERLIN = { lat: 52.52, lon: 13.405 };
const BERLIN_CELL_ID = h3.latLngToCell(BERLIN.lat, BERLIN.lon, 9);
/** 20,419 cells. */
const CITY_CELL_IDS = h3.gridDisk(BERLIN_CELL_ID, 82);

function listCoveredCells(shapes: CellShape[]): string[] {
  return shapes.flatMap(({ coordinates, holes }) =>
    h3.polygonToCells(
      [coordinates, ...holes].map((ring) => ring.map(({ lat, lon }) => [lat, lon])),
      9,
    ),
  );
}

test.each([300, 4000, 9900, 10_100, 20_000, 80_000, 5_000_000])(
  "returns at most 1,200 shapes of 20,000 cells in a viewport %i m high",
  (heightM) => {
    const shapes = new CellLayer(CITY_CELL_IDS).listShapes(createViewport(BERLIN, heightM / 2, heightM));

    expect(shapes.length).toBeGreaterThan(0);
    expect(shapes.length).toBeLessThanOrEqual(1200);
  },
);

test.each([300, 9900, 20_000])("covers the corners of a viewport of %i m", (sizeM) => {
  const cornerCellIds = [-0.5, 0.5]
    .flatMap((x) => [-0.5, 0.5].map((y) => offsetCoordinate(BERLIN, { x: x * sizeM, y: y * sizeM })))
    .map(({ lat, lon }) => h3.latLngToCell(lat, lon, 9));

  const shapes = new CellLayer(CITY_CELL_IDS).listShapes(createViewport(BERLIN, sizeM, sizeM));

  expect(listCoveredCells(shapes)).toEqual(expect.arrayContaining(cornerCellIds));
});

test("merged shapes of a ring cover its cells and not its inside", () => {
  const ringCellIds = h3.gridRing(BERLIN_CELL_ID, 2);

  const shapes = new CellLayer(ringCellIds).listShapes(createViewport(BERLIN, 15_000, 15_000));

  expect(listCoveredCells(shapes).sort()).toEqual(ringCellIds.sort());
});

test("returns no shape for a viewport in another city", () => {
  const hamburg = createViewport({ lat: 53.55, lon: 10 }, 20_000, 20_000);

  expect(new CellLayer(CITY_CELL_IDS).listShapes(hamburg)).toEqual([]);
});

test("includes cells on both sides of the antimeridian", () => {
  const cellIds = [h3.latLngToCell(-16.8, 179.995, 9), h3.latLngToCell(-16.8, -179.995, 9)];

  const shapes = new CellLayer(cellIds).listShapes(createViewport({ lat: -16.8, lon: 180 }, 3000, 3000));

  expect(shapes.map((shape) => shape.id)).toEqual(cellIds);
});
