import { expect, test } from "vitest";
import { exceedsSpeedAlert, SpeedAlertTrigger } from "./speedAlert";

function countAlerts(speedsKmh: (number | null)[], limitKmh: number | null): number {
  const trigger = new SpeedAlertTrigger();
  return speedsKmh.filter((speedKmh) => trigger.detectCrossing(speedKmh, limitKmh, "km")).length;
}

test.each([
  { speedKmh: 25.4, units: "km", expected: false },
  { speedKmh: 25.6, units: "km", expected: true },
  { speedKmh: 26.5, units: "mi", expected: false },
  { speedKmh: 26.6, units: "mi", expected: true },
] as const)(
  "$speedKmh km/h shown in $units exceeds a limit of 25 km/h: $expected",
  ({ speedKmh, units, expected }) => {
    expect(exceedsSpeedAlert(speedKmh, 25, units)).toBe(expected);
  },
);

test("alerts once for each crossing", () => {
  expect(countAlerts([20, 27, 30, 20, 27], 25)).toBe(2);
});

test("alerts once while the speed varies around the limit", () => {
  expect(countAlerts([24, 26, 24, 26, 25, 26], 25)).toBe(1);
});

test("does not alert again after a loss of signal", () => {
  expect(countAlerts([27, null, 27], 25)).toBe(1);
});

test("never alerts without a limit", () => {
  expect(countAlerts([20, 90], null)).toBe(0);
});
