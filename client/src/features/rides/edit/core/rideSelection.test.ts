import type { RidePart } from "@kickwatt/core/ride/rideParts";
import { mergeRanges } from "@kickwatt/core/ride/timeRanges";
import type { ExcludedRange } from "@kickwatt/core/ride/types";
import fc from "fast-check";
import { expect, test } from "vitest";
import { createSelection, cropPart, excludePart, includePart, listExcludedRanges } from "./rideSelection";

const BOUNDS = { startedAtMs: 0, endedAtMs: 600 };

function createRange(
  startedAtMs: number,
  endedAtMs: number,
  reason: ExcludedRange["reason"] = "manual",
): ExcludedRange {
  return { startedAtMs, endedAtMs, reason };
}

function createPart(startedAtMs: number, endedAtMs: number, kind: RidePart["kind"] = "ride"): RidePart {
  return {
    startedAtMs,
    endedAtMs,
    kind,
    movement: { startedAtMs, endedAtMs },
    distanceM: 1000,
    topSpeedKmh: 20,
  };
}

test("a manual range at an end becomes the crop, and a transit range there does not", () => {
  const selection = createSelection(BOUNDS, [createRange(0, 60), createRange(400, 600, "transit")]);

  expect(selection.crop).toEqual({ startedAtMs: 60, endedAtMs: 600 });
});

test("any ranges survive the round trip through a selection", () => {
  const timeMs = fc.integer({ min: 0, max: 6 }).map((step) => step * 100);
  const range = fc.record({
    startedAtMs: timeMs,
    endedAtMs: timeMs,
    reason: fc.constantFrom("manual", "transit"),
  });

  fc.assert(
    fc.property(fc.array(range, { maxLength: 6 }), (ranges) => {
      expect(listExcludedRanges(createSelection(BOUNDS, ranges))).toEqual(mergeRanges(ranges));
    }),
    { seed: 1 },
  );
});

test("transit that was saved inside a crop stays excluded when the handle moves back", () => {
  const selection = createSelection(BOUNDS, [createRange(100, 600), createRange(200, 400, "transit")]);

  expect(listExcludedRanges({ ...selection, crop: BOUNDS })).toEqual([createRange(200, 400, "transit")]);
});

test("a transit part is excluded with the reason transit", () => {
  const selection = excludePart(createSelection(BOUNDS, []), createPart(200, 400, "transit"));

  expect(listExcludedRanges(selection)).toEqual([createRange(200, 400, "transit")]);
});

test("switching a cropped part off and on keeps the crop", () => {
  const part = createPart(0, 200);

  const selection = includePart(excludePart(createSelection(BOUNDS, [createRange(0, 60)]), part), part);

  expect(listExcludedRanges(selection)).toEqual([createRange(0, 60)]);
});

test("including a part beyond the crop leaves the parts in between excluded", () => {
  const selection = includePart(createSelection(BOUNDS, [createRange(200, 600)]), createPart(400, 600));

  expect(selection).toMatchObject({ crop: BOUNDS, innerRanges: [createRange(200, 400)] });
});

test("a cropped part has the time and the distance that remain", () => {
  const section = [0, 50, 200].map((t) => ({
    t,
    distanceM: t * 5,
    lat: 0,
    lon: 0,
    speedKmh: 18,
    altitudeM: null,
    movingSeconds: t,
  }));

  const part = cropPart(createSelection(BOUNDS, [createRange(0, 50)]), createPart(0, 200), [section]);

  expect(part).toMatchObject({ movement: { startedAtMs: 50, endedAtMs: 200 }, distanceM: 750 });
});
