import { expect, test } from "vitest";
import { createRecording, createStraightTrack, TRACK_START_MS } from "../testing/syntheticTrack";
import { createPointBatches, createRideRequest, parseRideRecording } from "./rideTransfer";

const POINTS = createStraightTrack([{ seconds: 60, speedKmh: 18 }]);

test("ends an open manual pause with the ride", () => {
  const recording = createRecording(POINTS, [{ startedAtMs: TRACK_START_MS + 30_000, endedAtMs: null }]);
  expect(createRideRequest("ride", "scooter", recording).manualPauses).toEqual([
    { startedAt: "2026-06-01T08:00:30.000Z", endedAt: "2026-06-01T08:01:00.000Z" },
  ]);
});

test("a recording survives the round trip through its request", () => {
  const recording = {
    ...createRecording(POINTS, [{ startedAtMs: TRACK_START_MS + 1500, endedAtMs: TRACK_START_MS + 9001 }]),
    excludedRanges: [
      {
        startedAtMs: TRACK_START_MS + 20_001,
        endedAtMs: TRACK_START_MS + 30_000,
        reason: "transit" as const,
      },
    ],
  };
  const request = createRideRequest("ride", "scooter", recording);
  expect(parseRideRecording(request, { points: POINTS, manualPauses: request.manualPauses })).toEqual(
    recording,
  );
});

test("cuts 4,001 points into batches of at most 2,000", () => {
  const batches = createPointBatches(createStraightTrack([{ seconds: 4000, speedKmh: 18 }]));
  expect(batches.map(({ startIndex, points }) => ({ startIndex, pointCount: points.length }))).toEqual([
    { startIndex: 0, pointCount: 2000 },
    { startIndex: 2000, pointCount: 2000 },
    { startIndex: 4000, pointCount: 1 },
  ]);
});
