import { verifyRide } from "@kickwatt/core/ride/verifyRide";
import { createRecording, createStraightTrack, TRACK_START_MS } from "@kickwatt/core/testing/syntheticTrack";
import { expect, test } from "vitest";
import { summarizeStops } from "./rideStops";

const RECORDING = createRecording(
  createStraightTrack([0, 18, 0, 18, 0, 18, 0].map((speedKmh) => ({ seconds: 60, speedKmh }))),
);

test("counts the stops between the first and the last movement", () => {
  expect(summarizeStops(verifyRide(RECORDING))).toEqual({ count: 2, seconds: 120 });
});

test("leaves out a stop that an excluded range overlaps", () => {
  const range = {
    startedAtMs: TRACK_START_MS + 130_000,
    endedAtMs: TRACK_START_MS + 200_000,
    reason: "manual",
  } as const;

  expect(summarizeStops(verifyRide({ ...RECORDING, excludedRanges: [range] }))).toEqual({
    count: 1,
    seconds: 60,
  });
});
