import { expect, test } from "vitest";
import {
  createRecording,
  createStraightTrack,
  TRACK_START_MS,
  type TrackLeg,
} from "../../testing/syntheticTrack";
import type { ManualPause } from "../types";
import { verifyRide } from "../verifyRide";
import { computeSustainedSpeedKmh } from "./sustainedSpeed";

function computeSpeedOfLegs(legs: TrackLeg[], windowSeconds: number, manualPauses?: ManualPause[]) {
  const { sections, metrics } = verifyRide(createRecording(createStraightTrack(legs), manualPauses));
  return computeSustainedSpeedKmh(sections, metrics.topSpeedKmh, windowSeconds);
}

test.each([
  [10, 30],
  [60, 25],
  [300, 21],
])("over %i s, 30 s at 30 km/h in a ride at 20 km/h give %i km/h", (windowSeconds, expectedSpeedKmh) => {
  const steadyLeg = { seconds: 200, speedKmh: 20 };

  expect(
    computeSpeedOfLegs([steadyLeg, { seconds: 30, speedKmh: 30 }, steadyLeg], windowSeconds),
  ).toBeCloseTo(expectedSpeedKmh);
});

test("counts a stop inside the window at 0 km/h", () => {
  const movingLeg = { seconds: 20, speedKmh: 24 };

  expect(computeSpeedOfLegs([movingLeg, { seconds: 20, speedKmh: 0 }, movingLeg], 60)).toBeCloseTo(16, 0);
});

test("does not exceed the top speed during a spike", () => {
  const steadyLeg = { seconds: 30, speedKmh: 20 };
  const spike = { seconds: 1, speedKmh: 20, overrides: { speedMs: 18 } };

  expect(computeSpeedOfLegs([steadyLeg, spike, steadyLeg], 10)).toBeCloseTo(20);
});

test("returns null for a ride shorter than the window", () => {
  expect(computeSpeedOfLegs([{ seconds: 299, speedKmh: 20 }], 300)).toBeNull();
});

test("spans no manual pause", () => {
  const pause = { startedAtMs: TRACK_START_MS + 200_000, endedAtMs: TRACK_START_MS + 210_000 };

  expect(computeSpeedOfLegs([{ seconds: 400, speedKmh: 20 }], 300, [pause])).toBeNull();
});
