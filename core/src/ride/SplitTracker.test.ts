import { expect, test } from "vitest";
import type { Units } from "../units/conversions";
import { SplitTracker } from "./SplitTracker";

function createTracker(unit: Units, ...totals: [distanceM: number, movingSeconds: number][]) {
  const tracker = new SplitTracker(unit);
  for (const [distanceM, movingSeconds] of totals) tracker.updateTotals(distanceM, movingSeconds);
  return tracker;
}

test("interpolates the time at a kilometre and lists the remainder", () => {
  expect(createTracker("km", [900, 190], [1100, 210]).listSplits()).toEqual([
    { index: 0, unit: "km", distanceM: 1000, seconds: 200, avgSpeedKmh: 18 },
    { index: 1, unit: "km", distanceM: 100, seconds: 10, avgSpeedKmh: 36 },
  ]);
});

test("breaks at 1609.344 m for miles", () => {
  expect(
    createTracker("mi", [2000, 400])
      .listSplits()
      .map((split) => split.distanceM),
  ).toEqual([1609.344, 390.7]);
});

test("rounds the seconds so that the splits add up to the moving time", () => {
  expect(
    createTracker("km", [3000, 400])
      .listSplits()
      .map((split) => split.seconds),
  ).toEqual([133, 134, 133]);
});

test("omits a remainder under 10 m", () => {
  expect(createTracker("km", [1009, 200]).listSplits()).toHaveLength(1);
});

test("finds a split that ended within maxAgeSeconds", () => {
  expect(createTracker("km", [2025, 405]).findRecentSplit(8)?.index).toBe(1);
});

test("finds no split after maxAgeSeconds", () => {
  expect(createTracker("km", [2045, 409]).findRecentSplit(8)).toBeNull();
});
