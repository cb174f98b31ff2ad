import { expect, test } from "vitest";
import { createRecording, createStraightTrack, type TrackLeg } from "../../testing/syntheticTrack";
import { verifyRide } from "../verifyRide";
import { createElevationProfile, createSpeedProfile } from "./distanceProfile";

function createSections(legs: TrackLeg[]) {
  return verifyRide(createRecording(createStraightTrack(legs))).sections;
}

/** 1 km at 18 km/h and 40 m, then 1 km at 36 km/h and 55 m. */
const SECTIONS = createSections([
  { seconds: 200, speedKmh: 18 },
  { seconds: 100, speedKmh: 36, overrides: { alt: 55 } },
]);

test.each([
  [900, 18],
  [1100, 36],
])("the speed profile at %i m is %i km/h", (distanceM, expectedSpeedKmh) => {
  const point = createSpeedProfile(SECTIONS, 36).find((candidate) => candidate.distanceM >= distanceM);

  expect(point?.value).toBeCloseTo(expectedSpeedKmh);
});

test("the elevation profile spans the ride and is relative to its start", () => {
  const profile = createElevationProfile(SECTIONS);

  expect([profile[0], profile.at(-1)]).toEqual([
    { distanceM: 0, value: 0 },
    { distanceM: expect.closeTo(2000), value: 15 },
  ]);
});

test("a 100 km ride has 111 profile points", () => {
  expect(createElevationProfile(createSections([{ seconds: 14_400, speedKmh: 25 }]))).toHaveLength(111);
});

test("the elevation profile is empty without altitude", () => {
  expect(
    createElevationProfile(createSections([{ seconds: 60, speedKmh: 18, overrides: { alt: null } }])),
  ).toEqual([]);
});
