import { describe, expect, test } from "vitest";
import type { RidePoint } from "../schemas/ride";
import {
  createRecording,
  createStraightTrack,
  displacePoints,
  TRACK_START_MS,
  type TrackLeg,
} from "../testing/syntheticTrack";
import { verifyRide } from "./verifyRide";

/** 300 m. */
const MINUTE: TrackLeg = { seconds: 60, speedKmh: 18 };
const STOP: TrackLeg = { seconds: 20, speedKmh: 0 };
const TUNNEL: TrackLeg = { seconds: 60, speedKmh: 24, isGap: true };

const measurePoints = (points: RidePoint[]) => verifyRide(createRecording(points));
const measureLegs = (...legs: TrackLeg[]) => measurePoints(createStraightTrack(legs)).metrics;

describe("distance and moving time", () => {
  test("a clean track loses nothing", () => {
    expect(measureLegs(MINUTE)).toEqual({
      distanceM: 300,
      movingSeconds: 60,
      avgSpeedKmh: 18,
      topSpeedKmh: 18,
      elevGainM: 0,
    });
  });

  test("R1: a stop of 300 s adds no moving time", () => {
    const leg = { seconds: 60, speedKmh: 20 };
    expect(measureLegs(leg, { seconds: 300, speedKmh: 0 }, leg).movingSeconds).toBe(120);
  });

  test.each([null, 0])("R1: the same holds while the receiver's speed is always %s", (speedMs) => {
    const leg = { seconds: 60, speedKmh: 20, overrides: { speedMs } };
    expect(measureLegs(leg, { ...leg, seconds: 300, speedKmh: 0 }, leg).movingSeconds).toBe(120);
  });

  test("a stop under 5 s counts as moving time", () => {
    expect(measureLegs(MINUTE, { seconds: 4, speedKmh: 0 }, MINUTE).movingSeconds).toBe(124);
  });

  test("a resume counts the straight line from where the stop began", () => {
    expect(measureLegs(MINUTE, { seconds: 40, speedKmh: 1.8 }, MINUTE)).toMatchObject({
      distanceM: 620,
      movingSeconds: 120,
    });
  });

  test("500 m of pushing during a stop counts nothing", () => {
    expect(measureLegs(MINUTE, STOP, { seconds: 500, speedKmh: 3.6 }, MINUTE)).toMatchObject({
      distanceM: 600,
      movingSeconds: 120,
    });
  });

  test("position noise at a standstill adds no distance", () => {
    const points = displacePoints(
      createStraightTrack([{ seconds: 600, speedKmh: 0 }]),
      (index) => 2 * Math.sin(index),
    );
    expect(measurePoints(points).metrics.distanceM).toBe(0);
  });
});

describe("gaps", () => {
  test("R7: a tunnel counts 400 m and 60 s", () => {
    expect(measureLegs(MINUTE, TUNNEL, MINUTE)).toMatchObject({ distanceM: 1000, movingSeconds: 180 });
  });

  test("R7: a tunnel inside a manual pause counts nothing", () => {
    const pause = { startedAtMs: TRACK_START_MS + 60_000, endedAtMs: TRACK_START_MS + 120_000 };
    const { metrics } = verifyRide(createRecording(createStraightTrack([MINUTE, TUNNEL, MINUTE]), [pause]));
    expect(metrics).toMatchObject({ distanceM: 600, movingSeconds: 120 });
  });

  test.each([
    { seconds: 900, speedKmh: 18, expectedSeconds: 1020 },
    { seconds: 901, speedKmh: 18, expectedSeconds: 120 },
    { seconds: 30, speedKmh: 3.1, expectedSeconds: 150 },
    { seconds: 30, speedKmh: 2.9, expectedSeconds: 120 },
  ])(
    "a gap of $seconds s at $speedKmh km/h gives $expectedSeconds s of moving time",
    ({ expectedSeconds, ...gap }) => {
      expect(measureLegs(MINUTE, { ...gap, isGap: true }, MINUTE).movingSeconds).toBe(expectedSeconds);
    },
  );

  test("a gap at 4 km/h counts when it ends a stop", () => {
    expect(measureLegs(MINUTE, STOP, { seconds: 30, speedKmh: 4, isGap: true }, MINUTE).movingSeconds).toBe(
      150,
    );
  });

  test("a gap over 15 minutes splits the route into two sections", () => {
    const points = createStraightTrack([MINUTE, { ...TUNNEL, seconds: 901 }, MINUTE]);
    expect(measurePoints(points).sections).toHaveLength(2);
  });
});

describe("outliers", () => {
  test("R4: one fix 100 m off the track changes no metric", () => {
    const points = displacePoints(createStraightTrack([MINUTE]), (index) => (index === 30 ? 100 : 0));
    expect(measurePoints(points)).toMatchObject({
      rejectReason: null,
      metrics: { distanceM: 300, topSpeedKmh: 18 },
    });
  });

  test("a lasting position correction is counted at the previous speed", () => {
    const points = displacePoints(createStraightTrack([MINUTE]), (index) => (index >= 30 ? 100 : 0));
    expect(measurePoints(points).metrics.distanceM).toBe(300);
  });

  test("a lasting 150 m correction during a stop changes no metric", () => {
    const points = displacePoints(createStraightTrack([MINUTE, STOP, MINUTE]), (index) =>
      index >= 70 ? 150 : 0,
    );
    expect(measurePoints(points).metrics).toMatchObject({ distanceM: 600, movingSeconds: 120 });
  });

  test("a 50 m jump that drifts back during a stop changes no metric", () => {
    const points = displacePoints(
      createStraightTrack([MINUTE, { ...STOP, seconds: 120 }, MINUTE]),
      (index) => (index >= 70 ? Math.max(0, 50 - (index - 70) / 2) : 0),
    );
    expect(measurePoints(points).metrics).toMatchObject({ distanceM: 600, movingSeconds: 120 });
  });

  test("R12: a 150 m correction with a decaying receiver spike leaves the top speed at 20 km/h", () => {
    const spike = [100, 90, 80, 70, 60, 50, 40, 30].map((receiverKmh) => ({
      seconds: 1,
      speedKmh: 20,
      overrides: { speedMs: receiverKmh / 3.6, accuracyM: 25 },
    }));
    const leg = { seconds: 60, speedKmh: 20 };
    const points = displacePoints(createStraightTrack([leg, ...spike, leg]), (index) =>
      Math.min(150, Math.max(0, (index - 60) * 37.5)),
    );
    expect(measurePoints(points)).toMatchObject({ rejectReason: null, metrics: { topSpeedKmh: 20 } });
  });
});

describe("top speed", () => {
  test("R5: 40 km/h held for 4 s is the top speed", () => {
    const ramp = [25, 30, 35].map((speedKmh) => ({ seconds: 1, speedKmh }));
    expect(measureLegs(MINUTE, ...ramp, { seconds: 4, speedKmh: 40 }, MINUTE).topSpeedKmh).toBe(40);
  });

  test("a single sample enters the 3-second mean with a third of its excess", () => {
    expect(measureLegs(MINUTE, { seconds: 1, speedKmh: 27 }, MINUTE).topSpeedKmh).toBe(21);
  });

  test("a speed from displacement is capped at its mean over 10 s", () => {
    const legs = [MINUTE, { seconds: 5, speedKmh: 38 }, MINUTE].map((leg) => ({
      ...leg,
      overrides: { speedMs: null },
    }));
    expect(measureLegs(...legs).topSpeedKmh).toBe(28);
  });

  test("a speed from displacement spans no gap over 15 s", () => {
    const legs = [MINUTE, { seconds: 16, speedKmh: 60, isGap: true }, { seconds: 120, speedKmh: 10 }].map(
      (leg) => ({
        ...leg,
        overrides: { speedMs: null },
      }),
    );
    expect(measureLegs(...legs).topSpeedKmh).toBe(18);
  });

  test("fixes too sparse for any window give the average speed", () => {
    const legs = Array(40).fill({ seconds: 20, speedKmh: 18, isGap: true, overrides: { speedMs: null } });
    expect(measureLegs(...legs).topSpeedKmh).toBe(18);
  });
});

describe("elevation gain", () => {
  function measureGainM(legs: TrackLeg[], getAltitudeM: (index: number) => number | null) {
    const points = createStraightTrack(legs).map((point, index) => ({ ...point, alt: getAltitudeM(index) }));
    return measurePoints(points).metrics.elevGainM;
  }

  test("R13: is 0 on a flat route with 2 m of altitude noise", () => {
    expect(measureGainM([MINUTE, MINUTE, MINUTE], (index) => 40 + 2 * Math.sin(index * index))).toBe(0);
  });

  /** An 8 m drift over minutes, and 2 m of faster noise. */
  const getNoiseM = (index: number) => 8 * Math.sin(index / 40) + 2 * Math.sin(index / 4);
  const LONG_RIDE = [{ ...MINUTE, seconds: 1000 }];

  test("is 0 on a flat route when a noisy altitude drifts by 16 m", () => {
    expect(measureGainM(LONG_RIDE, getNoiseM)).toBe(0);
  });

  test("counts four hills of 16 m when the altitude has no noise", () => {
    expect(measureGainM(LONG_RIDE, (index) => -8 * Math.cos(index / 40))).toBeCloseTo(64, -1);
  });

  test("counts a 100 m climb under a noisy altitude", () => {
    expect(measureGainM(LONG_RIDE, (index) => index / 10 + getNoiseM(index))).toBeGreaterThan(90);
  });

  test("counts a 30 m climb in full", () => {
    expect(measureGainM([MINUTE, MINUTE], (index) => Math.min(30, Math.max(0, index - 10) / 2))).toBe(30);
  });

  test("does not count a descent", () => {
    expect(measureGainM([MINUTE, MINUTE], (index) => 100 - index / 2)).toBe(0);
  });

  test("smooths a wrong altitude at the end of a long stop", () => {
    expect(
      measureGainM([MINUTE, { seconds: 60, speedKmh: 0 }, MINUTE], (index) => (index === 120 ? 80 : 40)),
    ).toBe(0);
  });

  test("ignores two readings that are 230 m too high", () => {
    expect(measureGainM([MINUTE], (index) => (index === 30 || index === 31 ? 270 : 40))).toBe(0);
  });

  test.each([
    { readingCount: 1, errorM: 20 },
    { readingCount: 1, errorM: 50 },
    { readingCount: 3, errorM: 500 },
    { readingCount: 40, errorM: 40 },
  ])("is 0 when the first $readingCount readings are $errorM m too low", ({ readingCount, errorM }) => {
    expect(measureGainM([MINUTE, MINUTE], (index) => (index < readingCount ? 500 - errorM : 500))).toBe(0);
  });

  test("counts a 30 m climb that follows a wrong first reading", () => {
    const getAltitudeM = (index: number) =>
      index === 0 ? 0 : 500 + Math.min(30, Math.max(0, index - 10) / 2);
    expect(measureGainM([MINUTE, MINUTE], getAltitudeM)).toBe(30);
  });

  test("ignores a wrong first reading after a tunnel", () => {
    expect(measureGainM([MINUTE, TUNNEL, MINUTE], (index) => (index === 61 ? 140 : 40))).toBe(0);
  });

  test("counts 30 m gained inside a tunnel", () => {
    expect(measureGainM([MINUTE, TUNNEL, MINUTE], (index) => (index > 60 ? 70 : 40))).toBe(30);
  });

  test("leaves out the altitude gained between two sections", () => {
    expect(
      measureGainM([MINUTE, { ...TUNNEL, seconds: 1000 }, MINUTE], (index) => (index > 60 ? 140 : 40)),
    ).toBe(0);
  });

  test("is 0 without altitudes", () => {
    expect(measureGainM([MINUTE], () => null)).toBe(0);
  });
});
