import { expect, test } from "vitest";
import { createScooterFormSchema } from "./scooterForm";

test.each([
  ["", 0],
  ["  ", 0],
  ["12,5", 12.5],
  [" 12.5 ", 12.5],
  ["1,200", 1200],
  ["1.200", 1200],
])("reads the odometer %j as %d km", (odometerStartKm, expectedKm) => {
  expect(createScooterFormSchema("km").parse({ nickname: "", odometerStartKm }).odometerStartKm).toBe(
    expectedKm,
  );
});

test("converts an odometer in miles to kilometres", () => {
  const { odometerStartKm } = createScooterFormSchema("mi").parse({ nickname: "", odometerStartKm: "100" });

  expect(odometerStartKm).toBeCloseTo(160.9344, 6);
});

test.each(["abc", "-1", "200001"])("refuses the odometer %j", (odometerStartKm) => {
  const { error } = createScooterFormSchema("km").safeParse({ nickname: "", odometerStartKm });

  expect(error?.issues).toMatchObject([{ path: ["odometerStartKm"] }]);
});
