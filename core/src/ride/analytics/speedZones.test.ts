import { expect, test } from "vitest";
import { createRecording, createStraightTrack, type TrackLeg } from "../../testing/syntheticTrack";
import type { Units } from "../../units/conversions";
import { verifyRide } from "../verifyRide";
import { computeSpeedZones } from "./speedZones";

function computeZonesOfLegs(legs: TrackLeg[], units: Units = "km") {
  const { sections, metrics } = verifyRide(createRecording(createStraightTrack(legs)));
  return computeSpeedZones(sections, metrics.topSpeedKmh, units);
}

test("divides the moving time among the zones up to the highest one reached", () => {
  const legs = [
    { seconds: 40, speedKmh: 8 },
    { seconds: 100, speedKmh: 14 },
    { seconds: 60, speedKmh: 28 },
  ];

  expect(computeZonesOfLegs(legs)).toEqual([
    { minSpeed: 0, maxSpeed: 10, seconds: 40 },
    { minSpeed: 10, maxSpeed: 15, seconds: 100 },
    { minSpeed: 15, maxSpeed: 20, seconds: 0 },
    // The second in which the speed rises from 14 to 28 km/h.
    { minSpeed: 20, maxSpeed: 25, seconds: 1 },
    { minSpeed: 25, maxSpeed: 30, seconds: 59 },
  ]);
});

test("leaves a stop out", () => {
  const slowLeg = { seconds: 60, speedKmh: 8 };

  expect(computeZonesOfLegs([slowLeg, { seconds: 120, speedKmh: 0 }, slowLeg])).toEqual([
    { minSpeed: 0, maxSpeed: 10, seconds: 120 },
  ]);
});

test.each([
  { speedKmh: 20, units: "km", minSpeed: 20, maxSpeed: 25 },
  { speedKmh: 20, units: "mi", minSpeed: 10, maxSpeed: 15 },
  { speedKmh: 70, units: "km", minSpeed: 45, maxSpeed: null },
] as const)(
  "puts $speedKmh km/h in the $units zone from $minSpeed",
  ({ speedKmh, units, ...expectedZone }) => {
    expect(computeZonesOfLegs([{ seconds: 60, speedKmh }], units).at(-1)).toEqual({
      ...expectedZone,
      seconds: 60,
    });
  },
);

test("counts a tunnel at the speed at which it was crossed", () => {
  const legs = [
    { seconds: 30, speedKmh: 28 },
    { seconds: 60, speedKmh: 12, isGap: true },
  ];

  expect(computeZonesOfLegs(legs)).toContainEqual({ minSpeed: 10, maxSpeed: 15, seconds: 60 });
});
