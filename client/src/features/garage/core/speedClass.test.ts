import { expect, test } from "vitest";
import { getSpeedClass } from "./speedClass";

test.each([
  [25, "city"],
  [26, "touring"],
  [45, "touring"],
  [46, "performance"],
])("a rating of %i km/h is in the class %s", (ratedTopSpeedKmh, expectedClass) => {
  expect(getSpeedClass(ratedTopSpeedKmh)).toBe(expectedClass);
});
