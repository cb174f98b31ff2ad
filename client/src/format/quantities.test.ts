import { expect, test } from "vitest";
import {
  createQuantityFormatters,
  formatDuration,
  formatDurationLabel,
  formatDurationQuantity,
} from "./quantities";

test.each([
  ["km", "en", 8440, "8.4 km"],
  ["km", "de", 8440, "8,4 km"],
  ["km", "en", 1_284_200, "1,284 km"],
  ["mi", "en", 16_093, "10.0 mi"],
])("formats a distance in %s and %s: %d m is %s", (units, language, distanceM, expectedLabel) => {
  expect(createQuantityFormatters(units, language).formatDistanceLabel(distanceM)).toBe(expectedLabel);
});

test("formats a speed in miles per hour", () => {
  expect(createQuantityFormatters("mi", "en").formatSpeedLabel(25)).toBe("15.5 mph");
});

test("shows a temperature just under zero without a minus sign", () => {
  expect(createQuantityFormatters("km", "en").formatTemperature(-0.2).value).toBe("0");
});

test.each([
  [0, "0:00"],
  [245.9, "4:05"],
  [3845, "1:04:05"],
])("formats %d s as %s", (seconds, expectedText) => {
  expect(formatDuration(seconds)).toBe(expectedText);
});

test.each([
  [59.9, "59 s"],
  [1010, "17 min"],
  [3590, "1 h"],
  [3900, "1 h 5 min"],
])("labels %d s as %s", (seconds, expectedLabel) => {
  expect(formatDurationLabel(seconds)).toBe(expectedLabel);
});

test.each([
  [45, "45", "s"],
  [2160, "36", "min"],
  [3590, "1:00", "h"],
  [3900, "1:05", "h"],
])("formats %d s as the quantity %s %s", (seconds, value, unit) => {
  expect(formatDurationQuantity(seconds)).toEqual({ value, unit });
});

test("a three-digit speed has no decimal", () => {
  expect(createQuantityFormatters("km", "en").formatSpeed(117.7).value).toBe("118");
});

test.each([
  ["km", 604, "600 m"],
  ["km", 995, "1.0 km"],
  ["mi", 92, "300 ft"],
  ["mi", 885, "0.55 mi"],
] as const)("formats a short distance in %s of %d m as %s", (units, distanceM, expectedLabel) => {
  expect(createQuantityFormatters(units, "en").formatShortDistanceLabel(distanceM)).toBe(expectedLabel);
});
