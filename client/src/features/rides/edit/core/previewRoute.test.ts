import { measureRide } from "@kickwatt/core/ride/measureRide";
import { analyzeRecording } from "@kickwatt/core/ride/verifyRide";
import { createRecording, createStraightTrack, TRACK_START_MS } from "@kickwatt/core/testing/syntheticTrack";
import { expect, test } from "vitest";
import { createPreviewRoute, slicePreviewRoute } from "./previewRoute";
import { createSelection } from "./rideSelection";

function sliceWithoutFirstMinute(seconds: number) {
  const points = createStraightTrack([{ seconds, speedKmh: 18 }]);
  const analysis = analyzeRecording(createRecording(points));
  const selection = createSelection(analysis, [
    { startedAtMs: TRACK_START_MS, endedAtMs: TRACK_START_MS + 60_000, reason: "manual" },
  ]);
  return { points, ...slicePreviewRoute(createPreviewRoute(analysis, measureRide(analysis, [])), selection) };
}

test("the dashed and the counted line meet at the fix of the handle", () => {
  const { points, countedPaths, dashedPaths } = sliceWithoutFirstMinute(3000);

  expect([dashedPaths[0]?.at(-1)?.lat, countedPaths[0]?.[0]?.lat]).toEqual([
    points[60]?.lat,
    points[60]?.lat,
  ]);
});

test("a frame of a straight four-hour ride has under 100 vertices", () => {
  expect(sliceWithoutFirstMinute(14_400).countedPaths.flat().length).toBeLessThan(100);
});
