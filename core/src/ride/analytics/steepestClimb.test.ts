import { expect, test } from "vitest";
import { createRecording, createStraightTrack, type TrackLeg } from "../../testing/syntheticTrack";
import { verifyRide } from "../verifyRide";
import { findSteepestClimb } from "./steepestClimb";

/** The default legs cover 5 m a second. */
function findClimbOfTrack(
  getAltitudeM: (second: number) => number | null,
  legs: TrackLeg[] = [{ seconds: 600, speedKmh: 18 }],
) {
  const points = createStraightTrack(legs).map((point, second) => ({ ...point, alt: getAltitudeM(second) }));
  return findSteepestClimb(verifyRide(createRecording(points)));
}

/** Rises linearly from 0 at startSecond to 1 at endSecond. */
function computeProgress(second: number, startSecond: number, endSecond: number) {
  return Math.min(1, Math.max(0, (second - startSecond) / (endSecond - startSecond)));
}

test("returns the steeper of a 4% and an 8% hill", () => {
  const climb = findClimbOfTrack(
    (second) => 20 * computeProgress(second, 100, 200) + 40 * computeProgress(second, 400, 500),
  );

  expect(climb?.gradePercent).toBeCloseTo(8);
});

test("locates the climb on a hill from 2000 m to 2500 m", () => {
  const climb = findClimbOfTrack((second) => 40 * computeProgress(second, 400, 500));

  expect(climb?.startDistanceM).toBeGreaterThanOrEqual(2000);
  expect(climb?.startDistanceM).toBeLessThanOrEqual(2401);
});

test("measures a 20% hill over at least 100 m", () => {
  const climb = findClimbOfTrack((second) => 20 * computeProgress(second, 100, 120));

  expect(climb?.lengthM).toBeGreaterThanOrEqual(100);
});

test("finds a 2% slope, which needs 250 m to rise by 5 m", () => {
  expect(findClimbOfTrack((second) => second * 0.1)?.gradePercent).toBeCloseTo(2);
});

test.each([
  ["a descent", (second: number) => 400 - second * 0.4],
  ["2 m of noise on a flat road", (second: number) => 2 * Math.sin(second / 20)],
  ["a first altitude that is 40 m too low", (second: number) => 40 * computeProgress(second, 0, 20)],
  ["an altitude that steps up by 80 m", (second: number) => (second < 300 ? 40 : 120)],
  ["a ride without altitude", () => null],
])("returns null for %s", (_description, getAltitudeM) => {
  expect(findClimbOfTrack(getAltitudeM)).toBeNull();
});

test("returns null for altitude that drifts during a stop", () => {
  const movingLeg = { seconds: 200, speedKmh: 18 };
  const legs = [movingLeg, { seconds: 40, speedKmh: 0 }, movingLeg];

  expect(findClimbOfTrack((second) => 20 * computeProgress(second, 200, 240), legs)).toBeNull();
});

test("returns null when a noisy altitude only drifts", () => {
  expect(findClimbOfTrack((second) => 8 * Math.sin(second / 40) + 2 * Math.sin(second / 4))).toBeNull();
});
