import { expect, test } from "vitest";
import { roundPoint } from "./roundPoint";

const POINT = {
  t: 1000,
  lat: 52.520006599,
  lon: -13.404954049,
  alt: 74.30000305,
  accuracyM: 4.746999741,
  speedMs: 5.55555582,
  accelMag: 9.80665,
};

test("rounds each value to its stored precision", () => {
  expect(roundPoint(POINT)).toEqual({
    t: 1000,
    lat: 52.5200066,
    lon: -13.404954,
    alt: 74.3,
    accuracyM: 4.75,
    speedMs: 5.556,
    accelMag: 9.807,
  });
});

test("keeps unknown readings unknown", () => {
  const unknownReadings = { alt: null, accuracyM: null, speedMs: null, accelMag: null };
  expect(roundPoint({ ...POINT, ...unknownReadings })).toMatchObject(unknownReadings);
});

test("returns no negative zero", () => {
  expect(roundPoint({ ...POINT, alt: -0.001 }).alt).toBe(0);
});
