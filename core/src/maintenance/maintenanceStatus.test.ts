import { expect, test } from "vitest";
import { computeMaintenanceStatus } from "./maintenanceStatus";

const BRAKES = { intervalKm: 300, intervalDays: null, lastDoneDate: "2026-03-20", distanceSinceDoneKm: 0 };
const TYRE_PRESSURE = { ...BRAKES, intervalKm: null, intervalDays: 14 };

test.each([
  { distanceSinceDoneKm: 299.9, remaining: 0.1, isDue: false },
  { distanceSinceDoneKm: 300, remaining: 0, isDue: true },
  { distanceSinceDoneKm: 312, remaining: -12, isDue: true },
])("$distanceSinceDoneKm of 300 km leaves $remaining km", ({ distanceSinceDoneKm, ...expected }) => {
  expect(computeMaintenanceStatus({ ...BRAKES, distanceSinceDoneKm }, "2026-03-20")).toMatchObject(expected);
});

test.each([
  { today: "2026-04-02", remaining: 1, isDue: false },
  { today: "2026-04-03", remaining: 0, isDue: true },
  { today: "2026-04-05", remaining: -2, isDue: true },
])("14 days from 2026-03-20 leaves $remaining days on $today", ({ today, ...expected }) => {
  expect(computeMaintenanceStatus(TYRE_PRESSURE, today)).toMatchObject(expected);
});

test("is due when only a floating-point error separates the distance from the interval", () => {
  expect(
    computeMaintenanceStatus({ ...BRAKES, distanceSinceDoneKm: 299.99999999999994 }, "2026-03-20").isDue,
  ).toBe(true);
});

test.each([
  { distanceSinceDoneKm: 30, remainingUnit: "days", elapsedFraction: 0.5 },
  { distanceSinceDoneKm: 225, remainingUnit: "km", elapsedFraction: 0.75 },
])(
  "with both intervals, reports $remainingUnit when that is further elapsed",
  ({ distanceSinceDoneKm, ...expected }) => {
    const item = { ...BRAKES, intervalDays: 10, distanceSinceDoneKm };

    expect(computeMaintenanceStatus(item, "2026-03-25")).toMatchObject(expected);
  },
);

test("counts no elapsed days when today precedes lastDoneDate", () => {
  expect(computeMaintenanceStatus(TYRE_PRESSURE, "2026-03-19").remaining).toBe(14);
});
