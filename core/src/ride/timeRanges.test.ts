import { expect, test } from "vitest";
import { createExcludedRange } from "../testing/mixedTrip";
import { mergeRanges, subtractRange } from "./timeRanges";

test("mergeRanges sorts ranges and joins those that overlap or touch", () => {
  const ranges = [
    createExcludedRange(50, 60),
    createExcludedRange(10, 20),
    createExcludedRange(0, 15),
    createExcludedRange(20, 30),
  ];
  expect(mergeRanges(ranges)).toEqual([createExcludedRange(0, 30), createExcludedRange(50, 60)]);
});

test("mergeRanges keeps transit inside a manual range", () => {
  expect(mergeRanges([createExcludedRange(0, 30), createExcludedRange(10, 20, "transit")])).toEqual([
    createExcludedRange(0, 10),
    createExcludedRange(10, 20, "transit"),
    createExcludedRange(20, 30),
  ]);
});

test("mergeRanges drops a range without duration", () => {
  expect(mergeRanges([createExcludedRange(5, 5)])).toEqual([]);
});

test("subtractRange shortens, removes and keeps ranges", () => {
  const ranges = [createExcludedRange(0, 20), createExcludedRange(25, 30), createExcludedRange(50, 60)];
  expect(subtractRange(ranges, createExcludedRange(10, 40))).toEqual([
    createExcludedRange(0, 10),
    createExcludedRange(50, 60),
  ]);
});
