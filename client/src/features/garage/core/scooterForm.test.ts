import type { Units } from "@kickwatt/core/units/conversions";
import { expect, test } from "vitest";
import { createScooterFormSchema } from "./scooterForm";

/** The model is rated at 25 km/h. */
function parseForm(units: Units, fields: object) {
  return createScooterFormSchema(units, 25).safeParse({
    nickname: "",
    odometerStartKm: "",
    maxSpeedKmh: "",
    ...fields,
  });
}

test.each<[Units, string, number]>([
  ["km", "  ", 0],
  ["km", "12,5", 12.5],
  ["km", "1.200", 1200],
  ["km", "350 km", 350],
  ["km", "100 miles", 160.9344],
  ["mi", "100", 160.9344],
  ["mi", "350km", 350],
])("in %s, reads the odometer %j as %d km", (units, odometerStartKm, expectedKm) => {
  expect(parseForm(units, { odometerStartKm }).data?.odometerStartKm).toBeCloseTo(expectedKm, 6);
});

test.each([
  ["abc", { message: "invalidNumber" }],
  ["12 50", { message: "invalidNumber" }],
  ["350 m", { message: "unknownUnit" }],
  ["200001", { code: "too_big" }],
])("refuses the odometer %j with %j", (odometerStartKm, expectedIssue) => {
  expect(parseForm("km", { odometerStartKm }).error?.issues).toMatchObject([
    { path: ["odometerStartKm"], ...expectedIssue },
  ]);
});

test.each<[Units, string, number]>([
  ["km", "", 25],
  ["km", "35 km/h", 35],
  ["mi", "20", 32.18688],
])("in %s, reads the top speed %j as %d km/h", (units, maxSpeedKmh, expectedKmh) => {
  expect(parseForm(units, { maxSpeedKmh }).data?.maxSpeedKmh).toBeCloseTo(expectedKmh, 6);
});

test.each(["24", "121"])("refuses the top speed %j", (maxSpeedKmh) => {
  expect(parseForm("km", { maxSpeedKmh }).error?.issues).toMatchObject([{ path: ["maxSpeedKmh"] }]);
});
