import { expect, test } from "vitest";
import { createStraightTrack } from "../testing/syntheticTrack";
import { filterPoints, hasUsableAccuracy } from "./pointFilter";

const [POINT] = createStraightTrack([{ seconds: 0, speedKmh: 0 }]);

function filterTimestamps(timestamps: number[], options: Partial<Parameters<typeof filterPoints>[1]> = {}) {
  const points = timestamps.map((t) => ({ ...POINT, t }));
  return filterPoints(points, { minTimeMs: 0, maxTimeMs: Infinity, manualPauses: [], ...options }).map(
    ({ t }) => t,
  );
}

test.each([
  { accuracyM: 30, expected: true },
  { accuracyM: 30.1, expected: false },
  { accuracyM: -1, expected: false },
  { accuracyM: null, expected: true },
])("hasUsableAccuracy is $expected for accuracyM $accuracyM", ({ accuracyM, expected }) => {
  expect(hasUsableAccuracy({ ...POINT, accuracyM })).toBe(expected);
});

test("R11: sorts a batch and drops its duplicates", () => {
  expect(filterTimestamps([1, 2, 3, 1, 2, 3, 5, 4])).toEqual([1, 2, 3, 4, 5]);
});

test("keeps the points within the inclusive time bounds", () => {
  expect(filterTimestamps([1, 2, 3, 4], { minTimeMs: 2, maxTimeMs: 3 })).toEqual([2, 3]);
});

test("drops the points inside a manual pause", () => {
  expect(filterTimestamps([1, 2, 3, 4, 5], { manualPauses: [{ startedAtMs: 2, endedAtMs: 5 }] })).toEqual([
    1, 2, 5,
  ]);
});

test("drops every point after the start of an open pause", () => {
  expect(filterTimestamps([1, 2, 3, 4], { manualPauses: [{ startedAtMs: 2, endedAtMs: null }] })).toEqual([
    1, 2,
  ]);
});
