import { expect, test } from "vitest";
import {
  computeDistanceM,
  densifyPath,
  interpolateCoordinate,
  offsetCoordinate,
  projectCoordinate,
} from "./coordinates";

test("one degree of latitude is 111,195 m", () => {
  expect(computeDistanceM({ lat: 52, lon: 13 }, { lat: 53, lon: 13 })).toBeCloseTo(111_195, 0);
});

test("measures the short way across the antimeridian", () => {
  expect(computeDistanceM({ lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 })).toBeCloseTo(111_195, 0);
});

test("interpolates the short way across the antimeridian", () => {
  expect(interpolateCoordinate({ lat: 0, lon: 179 }, { lat: 0, lon: -177 }, 0.5)).toEqual({
    lat: 0,
    lon: -179,
  });
});

test("densifyPath cuts 111 m into 12 segments of at most 10 m", () => {
  expect(
    densifyPath(
      [
        { lat: 0, lon: 0 },
        { lat: 0.001, lon: 0 },
      ],
      10,
    ),
  ).toHaveLength(13);
});

test("projectCoordinate inverts offsetCoordinate", () => {
  const origin = { lat: 60, lon: 10 };
  const coordinate = offsetCoordinate(origin, { x: 300, y: -400 });
  expect(projectCoordinate(origin, coordinate)).toEqual({ x: expect.closeTo(300), y: expect.closeTo(-400) });
});
