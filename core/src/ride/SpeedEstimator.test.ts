import { expect, test } from "vitest";
import { createStraightTrack } from "../testing/syntheticTrack";
import { SpeedEstimator } from "./SpeedEstimator";

test("keeps the receiver's speed through a hairpin", () => {
  const points = createStraightTrack([
    { seconds: 10, speedKmh: 36 },
    { seconds: 10, speedKmh: -36, overrides: { speedMs: 10 } },
  ]);
  const estimator = new SpeedEstimator();
  expect(new Set(points.map((point) => estimator.estimateSpeed(point).speedKmh))).toEqual(new Set([36]));
});
