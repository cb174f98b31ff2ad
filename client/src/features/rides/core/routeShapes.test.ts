import { computeDistanceM } from "@kickwatt/core/geo/coordinates";
import { verifyRide } from "@kickwatt/core/ride/verifyRide";
import { createRecording, createStraightTrack, TRACK_ORIGIN } from "@kickwatt/core/testing/syntheticTrack";
import { expect, test } from "vitest";
import { findPositionAtDistance, splitSectionsAtGaps } from "./routeShapes";

const LEG = { seconds: 100, speedKmh: 18 };
const TUNNEL_RIDE = verifyRide(createRecording(createStraightTrack([LEG, { ...LEG, isGap: true }, LEG])));

test("cuts a section at an estimated gap", () => {
  const endDistancesM = splitSectionsAtGaps(TUNNEL_RIDE).map((section) => [
    section[0]?.distanceM,
    section.at(-1)?.distanceM,
  ]);

  expect(endDistancesM.flat()).toEqual([0, 500, 1000, 1500].map((distanceM) => expect.closeTo(distanceM, 0)));
});

test.each([
  [0, 0],
  [750, 750],
  [2000, 1500],
])("finds the position of %i m at %i m from the start", (distanceM, expectedDistanceM) => {
  const position = findPositionAtDistance(TUNNEL_RIDE.sections, distanceM);

  expect(position && computeDistanceM(TRACK_ORIGIN, position)).toBeCloseTo(expectedDistanceM, 0);
});
