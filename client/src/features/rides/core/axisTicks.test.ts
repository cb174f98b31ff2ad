import { expect, test } from "vitest";
import { listAxisTicks } from "./axisTicks";

test.each([
  { maxValue: 0.21, values: [0, 0.05, 0.1, 0.15, 0.2], decimalCount: 2 },
  { maxValue: 2.4, values: [0, 0.5, 1, 1.5, 2], decimalCount: 1 },
  { maxValue: 8.4, values: [0, 2, 4, 6, 8], decimalCount: 0 },
  { maxValue: 42, values: [0, 10, 20, 30, 40], decimalCount: 0 },
  { maxValue: 0, values: [0], decimalCount: 0 },
])("lists round ticks up to $maxValue", ({ maxValue, ...expectedTicks }) => {
  expect(listAxisTicks(maxValue, 4)).toEqual(expectedTicks);
});
