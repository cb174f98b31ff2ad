import fc from "fast-check";
import { expect, test } from "vitest";
import { offsetCoordinate } from "../geo/coordinates";
import { h3 } from "./h3";
import { createHeatMapQuery, listCellRanges } from "./heatMap";
import { createViewport } from "./viewport";

const CENTRE = { lat: 52.5213, lon: 13.4077 };

test.each([
  { heightM: 8000, radiusM: 6000 },
  { heightM: 20_000, radiusM: 16_000 },
  { heightM: 40_000, radiusM: 25_000 },
])("requests a radius of $radiusM m for a viewport $heightM m high", ({ heightM, radiusM }) => {
  expect(createHeatMapQuery(createViewport(CENTRE, heightM / 2, heightM))).toEqual({
    lat: 52.52,
    lon: 13.41,
    radiusM,
  });
});

test("requests nothing for a viewport beyond the largest radius", () => {
  expect(createHeatMapQuery(createViewport(CENTRE, 30_000, 60_000))).toBeNull();
});

test("one range holds each cell on the circle's edge, anywhere on the globe", () => {
  const centreArbitrary = fc.record({
    lat: fc.integer({ min: -7000, max: 7000 }).map((value) => value / 100),
    lon: fc.integer({ min: -18_000, max: 18_000 }).map((value) => value / 100),
  });
  const property = fc.property(
    centreArbitrary,
    fc.integer({ min: 1, max: 25_000 }),
    fc.nat(628),
    (centre, radiusM, centiradians) => {
      const angle = centiradians / 100;
      const { lat, lon } = offsetCoordinate(centre, {
        x: radiusM * Math.cos(angle),
        y: radiusM * Math.sin(angle),
      });

      const ranges = listCellRanges({ ...centre, radiusM });

      const cellId = h3.latLngToCell(lat, lon, h3.getResolution(ranges[0].firstCellId));
      expect(
        ranges.filter((range) => range.firstCellId <= cellId && cellId <= range.lastCellId),
      ).toHaveLength(1);
    },
  );

  fc.assert(property, { seed: 1, numRuns: 300 });
});
