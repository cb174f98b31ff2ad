import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { trackArbitrary } from "../testing/arbitraryTrack";
import { createExcludedRange, createRamp } from "../testing/mixedTrip";
import { createRecording, createStraightTrack, type TrackLeg } from "../testing/syntheticTrack";
import { analyzeAcceleration } from "./analytics/acceleration";
import { computeCountedDistanceM } from "./countedDistance";
import { measureRide } from "./measureRide";
import type { ExcludedRange } from "./types";
import { analyzeRecording, verifyRide } from "./verifyRide";

/** 300 m. */
const MINUTE: TrackLeg = { seconds: 60, speedKmh: 18 };
/** 600 m. */
const FAST_MINUTE: TrackLeg = { seconds: 60, speedKmh: 36 };
const SECOND_MINUTE = createExcludedRange(60, 120);

function measureLegs(legs: TrackLeg[], ...excludedRanges: ExcludedRange[]) {
  return verifyRide({ ...createRecording(createStraightTrack(legs)), excludedRanges });
}

describe("an excluded range", () => {
  test("counts towards no metric", () => {
    const overrides = { alt: 55 };
    expect(
      measureLegs([MINUTE, { ...FAST_MINUTE, overrides }, { ...MINUTE, overrides }], SECOND_MINUTE).metrics,
    ).toEqual({
      distanceM: 600,
      movingSeconds: 120,
      avgSpeedKmh: 18,
      topSpeedKmh: 18,
      elevGainM: 0,
    });
  });

  test("counts towards no split", () => {
    const [split] = measureLegs([MINUTE, FAST_MINUTE, { ...MINUTE, seconds: 200 }], SECOND_MINUTE).splits;
    expect(split).toMatchObject({ distanceM: 1000, seconds: 200 });
  });

  test("counts towards no acceleration", () => {
    const recording = createRecording(createStraightTrack([MINUTE, { seconds: 10, speedKmh: 5 }, MINUTE]));
    const analysis = analyzeAcceleration({ ...recording, excludedRanges: [SECOND_MINUTE] }, 18);
    expect(analysis).toMatchObject({ maxAccelerationMps2: 0, maxBrakingMps2: 0 });
  });

  test("is described by its distance and top speed, also above 120 km/h", () => {
    expect(measureLegs([MINUTE, { seconds: 60, speedKmh: 180 }], SECOND_MINUTE).excludedParts).toMatchObject([
      { ...SECOND_MINUTE, distanceM: 3000, topSpeedKmh: 180 },
    ]);
  });

  test("keeps its points for the 30-point rule", () => {
    expect(measureLegs([MINUTE], createExcludedRange(15, 60)).rejectReason).toBeNull();
  });

  test("does not excuse the speed outside it", () => {
    const legs = [MINUTE, ...createRamp(20, 200), { seconds: 120, speedKmh: 200 }];
    expect(measureLegs(legs, SECOND_MINUTE).rejectReason).toBe("speed_too_high");
  });

  test("that covers everything leaves a ride that is too short", () => {
    expect(measureLegs([MINUTE], createExcludedRange(-10, 70)).rejectReason).toBe("distance_too_short");
  });
});

describe("gaps", () => {
  test.each([
    { seconds: 30, speedKmh: 18, expectedKinds: [] },
    { seconds: 31, speedKmh: 18, expectedKinds: ["estimated"] },
    { seconds: 300, speedKmh: 0.1, expectedKinds: [] },
    { seconds: 901, speedKmh: 18, expectedKinds: ["unmeasured"] },
  ])("$seconds s at $speedKmh km/h give $expectedKinds", ({ expectedKinds, ...gap }) => {
    const { gaps } = measureLegs([MINUTE, { ...gap, isGap: true }, MINUTE]);
    expect(gaps.map(({ kind }) => kind)).toEqual(expectedKinds);
  });

  test("a slow gap that begins in an auto-pause is part of that stop", () => {
    const legs = [MINUTE, { seconds: 20, speedKmh: 0 }, { seconds: 300, speedKmh: 6, isGap: true }, MINUTE];
    expect(measureLegs(legs).metrics).toMatchObject({ distanceM: 600, movingSeconds: 120 });
  });

  test("a gap inside a range is not listed", () => {
    expect(measureLegs([MINUTE, { ...MINUTE, isGap: true }, MINUTE], SECOND_MINUTE).gaps).toEqual([]);
  });
});

test("computeCountedDistanceM equals the distance of measureRide for any ranges", () => {
  const rangeArbitrary = fc
    .tuple(fc.nat(1200), fc.integer({ min: 1, max: 400 }))
    .map(([startQuarterSeconds, quarterSeconds]) =>
      createExcludedRange(startQuarterSeconds / 4, (startQuarterSeconds + quarterSeconds) / 4),
    );
  const property = fc.property(
    trackArbitrary,
    fc.array(rangeArbitrary, { maxLength: 4 }),
    (points, ranges) => {
      const analysis = analyzeRecording(createRecording(points));
      const distanceM = computeCountedDistanceM(measureRide(analysis, []).sections, ranges);
      expect(Math.abs(distanceM - measureRide(analysis, ranges).metrics.distanceM)).toBeLessThan(0.06);
    },
  );
  fc.assert(property, { seed: 14, numRuns: 300 });
});
