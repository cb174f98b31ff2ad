import { expect, test } from "vitest";
import { RestDetector } from "./RestDetector";

test.each([
  { description: "a range of 0.29 over 5 s", readings: [9.8, 9.8, 10.09, 9.8, 9.8, 9.8], expected: true },
  { description: "a range of 0.31 over 5 s", readings: [9.8, 9.8, 10.11, 9.8, 9.8, 9.8], expected: false },
  { description: "a shock 6 s ago", readings: [14, 9.8, 9.8, 9.8, 9.8, 9.8, 9.8], expected: true },
  { description: "4 s of readings", readings: [9.8, 9.8, 9.8, 9.8, 9.8], expected: false },
  { description: "a missing reading", readings: [9.8, 9.8, null, 9.8, 9.8, 9.8], expected: false },
])("isAtRest is $expected for $description", ({ readings, expected }) => {
  const detector = new RestDetector();
  readings.forEach((accelMag, index) => detector.addReading(index * 1000, accelMag));
  expect(detector.isAtRest()).toBe(expected);
});
