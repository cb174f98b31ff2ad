import { expect, test } from "vitest";
import { computeGaugeMax, getGaugePoint, listGaugeTicks } from "./gauge";

test.each([
  { ratedSpeed: 20, topSpeed: 0, expected: 25 },
  { ratedSpeed: 25, topSpeed: 0, expected: 30 },
  { ratedSpeed: 25, topSpeed: 31.2, expected: 40 },
  { ratedSpeed: 100, topSpeed: 0, expected: 120 },
])(
  "the scale ends at $expected for a rated speed of $ratedSpeed and a top speed of $topSpeed",
  ({ ratedSpeed, topSpeed, expected }) => {
    expect(computeGaugeMax(ratedSpeed, topSpeed)).toBe(expected);
  },
);

test("labels round speeds", () => {
  expect(listGaugeTicks(40).flatMap(({ label }) => label ?? [])).toEqual([0, 10, 20, 30, 40]);
});

test("the middle of the scale is above the centre", () => {
  expect(getGaugePoint(0.5, 100)).toEqual({ x: 172, y: 72 });
});
