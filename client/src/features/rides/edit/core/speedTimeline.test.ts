import { analyzeRecording } from "@kickwatt/core/ride/verifyRide";
import { createRecording, createStraightTrack } from "@kickwatt/core/testing/syntheticTrack";
import { expect, test } from "vitest";
import { createSpeedTimeline } from "./speedTimeline";

test.each([
  ["to the fastest bar", [10, 0, 20], [0.5, 0, 1]],
  ["to 70 km/h beside a train", [21, 0, 110], [0.3, 0, 1]],
])("scales the bars %s", (_name, speedsKmh, expectedFractions) => {
  const points = createStraightTrack(speedsKmh.map((speedKmh) => ({ seconds: 100, speedKmh })));

  const bars = createSpeedTimeline(analyzeRecording(createRecording(points)), 3);

  expect(bars.map((bar) => bar.heightFraction)).toEqual(
    expectedFractions.map((fraction) => expect.closeTo(fraction)),
  );
});
