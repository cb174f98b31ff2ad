import fc from "fast-check";
import { describe, expect, test } from "vitest";
import type { RidePoint } from "../schemas/ride";
import { trackArbitrary } from "../testing/arbitraryTrack";
import {
  createRecording,
  createStraightTrack,
  displacePoints,
  TRACK_START_MS,
  type TrackLeg,
} from "../testing/syntheticTrack";
import { isSpeedRankable, verifyRide } from "./verifyRide";

const MINUTE: TrackLeg = { seconds: 60, speedKmh: 18 };

const verifyPoints = (points: RidePoint[]) => verifyRide(createRecording(points)).rejectReason;
const verifyLegs = (...legs: TrackLeg[]) => verifyPoints(createStraightTrack(legs));

describe("too_few_points", () => {
  test("rejects 29 points", () => {
    expect(verifyLegs({ seconds: 28, speedKmh: 18 })).toBe("too_few_points");
  });

  test("accepts 30 points", () => {
    expect(verifyLegs({ seconds: 29, speedKmh: 18 })).toBeNull();
  });

  test("does not count inaccurate fixes", () => {
    expect(verifyLegs({ seconds: 20, speedKmh: 18 }, { ...MINUTE, overrides: { accuracyM: 31 } })).toBe(
      "too_few_points",
    );
  });

  test("comes before the other reasons", () => {
    expect(verifyLegs({ seconds: 20, speedKmh: 200 })).toBe("too_few_points");
  });
});

describe("speed_too_high", () => {
  test("accepts 119 km/h", () => {
    expect(verifyLegs({ seconds: 60, speedKmh: 119 })).toBeNull();
  });

  test.each([121 / 3.6, null, 5])("rejects positions at 121 km/h with speedMs %s", (speedMs) => {
    expect(verifyLegs({ seconds: 60, speedKmh: 121, overrides: { speedMs } })).toBe("speed_too_high");
  });

  test("rejects a receiver speed above 120 km/h on three fixes", () => {
    expect(verifyLegs(MINUTE, { seconds: 3, speedKmh: 18, overrides: { speedMs: 40 } }, MINUTE)).toBe(
      "speed_too_high",
    );
  });

  test("rejects a top speed of 200 km/h in a 10 Hz ride that is too short for any median", () => {
    const points = createStraightTrack([
      { seconds: 40, speedKmh: 20, overrides: { speedMs: 200 / 3.6 } },
    ]).map((point, index) => ({ ...point, t: TRACK_START_MS + index * 100 }));
    expect(verifyPoints(points)).toBe("speed_too_high");
  });

  test("accepts a receiver speed above 120 km/h on two fixes", () => {
    expect(verifyLegs(MINUTE, { seconds: 2, speedKmh: 18, overrides: { speedMs: 40 } }, MINUTE)).toBeNull();
  });

  test.each([
    {
      description: "a lasting jump of 250 m",
      fromIndex: 30,
      toIndex: 60,
      offsetM: 250,
      expected: "speed_too_high",
    },
    { description: "a lasting jump of 150 m", fromIndex: 30, toIndex: 60, offsetM: 150, expected: null },
    {
      description: "a jump of 250 m that returns after 6 s",
      fromIndex: 30,
      toIndex: 35,
      offsetM: 250,
      expected: null,
    },
    {
      description: "three first fixes 28 km away",
      fromIndex: 0,
      toIndex: 2,
      offsetM: 28_000,
      expected: null,
    },
  ])("returns $expected for $description", ({ fromIndex, toIndex, offsetM, expected }) => {
    const points = displacePoints(createStraightTrack([MINUTE]), (index) =>
      index >= fromIndex && index <= toIndex ? offsetM : 0,
    );
    expect(verifyPoints(points)).toBe(expected);
  });

  test("rejects a jump of 5 km that returns only 40 m", () => {
    const offsetsM = [...Array(30).fill(0), 5000, 5000];
    const points = displacePoints(createStraightTrack([MINUTE]), (index) => offsetsM[index] ?? 4960);
    expect(verifyPoints(points)).toBe("speed_too_high");
  });

  test("accepts a train journey inside a manual pause", () => {
    const points = createStraightTrack([MINUTE, { seconds: 60, speedKmh: 200, isGap: true }, MINUTE]);
    const pause = { startedAtMs: TRACK_START_MS + 60_000, endedAtMs: TRACK_START_MS + 120_000 };
    expect(verifyRide(createRecording(points, [pause])).rejectReason).toBeNull();
  });

  test.each([
    { pauseMs: 200, jumpM: 10_000, expected: "speed_too_high" },
    { pauseMs: 200, jumpM: 150, expected: null },
    { pauseMs: 59_000, jumpM: 10_000, expected: "speed_too_high" },
    { pauseMs: 59_000, jumpM: 1000, expected: null },
  ])(
    "returns $expected for $jumpM m across a manual pause of $pauseMs ms",
    ({ pauseMs, jumpM, expected }) => {
      const gap = { seconds: Math.ceil(pauseMs / 1000), speedKmh: 18, isGap: true };
      const points = displacePoints(createStraightTrack([MINUTE, gap, MINUTE]), (index) =>
        index > 60 ? jumpM : 0,
      );
      const pause = { startedAtMs: points[60].t, endedAtMs: points[60].t + pauseMs };
      expect(verifyRide(createRecording(points, [pause])).rejectReason).toBe(expected);
    },
  );

  test("rejects positions at 2,000 km/h without a receiver speed", () => {
    expect(verifyLegs(MINUTE, { seconds: 60, speedKmh: 2000, overrides: { speedMs: null } })).toBe(
      "speed_too_high",
    );
  });

  test("accepts a train journey inside a gap over 5 minutes", () => {
    expect(verifyLegs(MINUTE, { seconds: 301, speedKmh: 200, isGap: true }, MINUTE)).toBeNull();
  });
});

describe("acceleration_too_high", () => {
  test("rejects 9 m/s² on two consecutive intervals", () => {
    expect(verifyLegs(MINUTE, { seconds: 1, speedKmh: 50.4 }, { seconds: 30, speedKmh: 82.8 })).toBe(
      "acceleration_too_high",
    );
  });

  test("rejects one step of 8.1 m/s² between two steady speeds", () => {
    expect(verifyLegs(MINUTE, { seconds: 30, speedKmh: 18 + 8.1 * 3.6 })).toBe("acceleration_too_high");
  });

  test("accepts one step of 7.9 m/s²", () => {
    expect(verifyLegs(MINUTE, { seconds: 30, speedKmh: 18 + 7.9 * 3.6 })).toBeNull();
  });

  test("accepts one fast interval", () => {
    expect(verifyLegs(MINUTE, { seconds: 1, speedKmh: 80 }, MINUTE)).toBeNull();
  });

  test("accepts any braking", () => {
    expect(verifyLegs({ seconds: 60, speedKmh: 80 }, { seconds: 30, speedKmh: 0 })).toBeNull();
  });
});

describe("distance_too_short", () => {
  test.each([
    { seconds: 9, expected: "distance_too_short" },
    { seconds: 10, expected: null },
  ])("returns $expected for $seconds s at 5 m/s", ({ seconds, expected }) => {
    expect(verifyLegs({ seconds, speedKmh: 18 }, { seconds: 60, speedKmh: 0 })).toBe(expected);
  });
});

describe("properties", () => {
  const PARAMETERS = { seed: 3, numRuns: 300 };

  test("every metric is finite and not negative", () => {
    const property = fc.property(trackArbitrary, (points) => {
      const metrics = Object.values(verifyRide(createRecording(points)).metrics);
      expect(metrics.filter((metric) => !Number.isFinite(metric) || metric < 0)).toEqual([]);
    });
    fc.assert(property, PARAMETERS);
  });

  test("the order and duplicates of points change nothing", () => {
    const property = fc.property(trackArbitrary, (points) => {
      const recording = createRecording(points);
      const { metrics } = verifyRide({ ...recording, points: [...points, ...points].reverse() });
      expect(metrics).toEqual(verifyRide(recording).metrics);
    });
    fc.assert(property, PARAMETERS);
  });
});

test.each([
  { topSpeedKmh: 50, expected: true },
  { topSpeedKmh: 50.1, expected: false },
])("isSpeedRankable is $expected for $topSpeedKmh km/h on a 25 km/h model", ({ topSpeedKmh, expected }) => {
  expect(isSpeedRankable(topSpeedKmh, 25)).toBe(expected);
});
