import { expect, test } from "vitest";
import { createExcludedRange, createStop, RIDE_LEG } from "../testing/mixedTrip";
import {
  createRecording,
  createStraightTrack,
  TRACK_START_MS,
  type TrackLeg,
} from "../testing/syntheticTrack";
import { findTrailingWalk } from "./trailingWalk";
import type { TimeRange } from "./types";
import { analyzeRecording } from "./verifyRide";

/** 600 m. */
const WALK: TrackLeg = { seconds: 400, speedKmh: 5.4 };

function findWalk(legs: TrackLeg[], ...excludedRanges: TimeRange[]) {
  return findTrailingWalk(analyzeRecording(createRecording(createStraightTrack(legs))), excludedRanges);
}

test("lasts from parking to the end of the recording", () => {
  expect(findWalk([RIDE_LEG, createStop(30), WALK, createStop(70)])).toEqual({
    startedAtMs: TRACK_START_MS + 300_000,
    endedAtMs: TRACK_START_MS + 800_000,
    distanceM: 600,
  });
});

test("includes a dash across a road", () => {
  expect(findWalk([RIDE_LEG, WALK, { seconds: 9, speedKmh: 12 }, WALK])?.distanceM).toBe(1230);
});

test.each([
  { description: "a ride that ends with a stop", legs: [RIDE_LEG, createStop(600)] },
  { description: "a walk of 60 m", legs: [RIDE_LEG, { ...WALK, seconds: 40 }] },
  { description: "a walk between two rides", legs: [RIDE_LEG, WALK, RIDE_LEG] },
  {
    description: "a ride that ends at 9 km/h",
    legs: [RIDE_LEG, createStop(10), { seconds: 300, speedKmh: 9 }],
  },
  { description: "a walk without a ride", legs: [WALK] },
])("is null for $description", ({ legs }) => {
  expect(findWalk(legs)).toBeNull();
});

test("is null once the walk is excluded", () => {
  expect(findWalk([RIDE_LEG, WALK], createExcludedRange(300, 700))).toBeNull();
});
