import { expect, test } from "vitest";
import { createMaxSpeedOffer } from "./maxSpeedOffer";

const SCOOTER = { active: true, maxSpeedKmh: 25 };

test.each([
  { riddenSpeedKmh: 41.2, units: "km", expectedKmh: 45 },
  { riddenSpeedKmh: 45.3, units: "km", expectedKmh: 45 },
  { riddenSpeedKmh: 45, units: "mi", expectedKmh: 48 },
  { riddenSpeedKmh: 140, units: "km", expectedKmh: 120 },
])(
  "offers $expectedKmh km/h for $riddenSpeedKmh km/h shown in $units",
  ({ riddenSpeedKmh, units, expectedKmh }) => {
    expect(createMaxSpeedOffer(SCOOTER, riddenSpeedKmh, units)?.maxSpeedKmh).toBe(expectedKmh);
  },
);

test("offers nothing for a read-only scooter", () => {
  expect(createMaxSpeedOffer({ ...SCOOTER, active: false }, 45, "km")).toBeNull();
});
