import type { ManualPause } from "@kickwatt/core/ride/types";
import { verifyRide } from "@kickwatt/core/ride/verifyRide";
import {
  createRecording,
  createStraightTrack,
  TRACK_START_MS,
  type TrackLeg,
} from "@kickwatt/core/testing/syntheticTrack";
import { expect, test } from "vitest";
import { createSpeedPolylines } from "./speedPolylines";

function createPolylines(legs: TrackLeg[], manualPauses?: ManualPause[]) {
  const { sections, metrics } = verifyRide(createRecording(createStraightTrack(legs), manualPauses));
  return createSpeedPolylines(sections, metrics, 100);
}

test("colours a straight road green, yellow and orange at 58%, 82% and 100% of the top speed", () => {
  const [polyline] = createPolylines([17.4, 24.6, 30].map((speedKmh) => ({ seconds: 120, speedKmh })));

  expect(polyline?.colors).toEqual(expect.arrayContaining(["#4ade80", "#facc15", "#fb923c"]));
});

test("breaks the line at a manual pause", () => {
  const pause = { startedAtMs: TRACK_START_MS + 60_000, endedAtMs: TRACK_START_MS + 120_000 };

  expect(createPolylines([{ seconds: 180, speedKmh: 20 }], [pause])).toHaveLength(2);
});

test("draws a straight 100 km ride with one vertex for each segment", () => {
  const [polyline] = createPolylines([{ seconds: 14_400, speedKmh: 25 }]);

  expect(polyline?.coordinates).toHaveLength(101);
});

test("ends the line at the last fix", () => {
  const legs = [{ seconds: 333, speedKmh: 20 }];

  expect(createPolylines(legs)[0]?.coordinates.at(-1)?.lat).toBe(createStraightTrack(legs).at(-1)?.lat);
});
