import { describe, expect, test } from "vitest";
import { ridePointSchema, type RidePoint } from "../schemas/ride";
import { createStraightTrack, displacePoints, type TrackLeg } from "../testing/syntheticTrack";
import { Speedometer } from "./Speedometer";

const RIDING: TrackLeg = { seconds: 10, speedKmh: 20 };
const STOP: TrackLeg = { seconds: 10, speedKmh: 0 };

function replayPoints(points: RidePoint[]) {
  const speedometer = new Speedometer();
  for (const point of points) speedometer.addPoint(ridePointSchema.parse(point));
  const lastTimeMs = points[points.length - 1].t;
  const stoppedAtMs = speedometer.getStoppedAtMs(lastTimeMs, false);
  return {
    speedometer,
    lastTimeMs,
    stoppedAtMs,
    isPaused: stoppedAtMs !== null,
    speedKmh: speedometer.getSpeedKmh(),
  };
}

function replayLegs(...legs: TrackLeg[]) {
  return replayPoints(createStraightTrack(legs));
}

function replayEndingEarly(...legs: TrackLeg[]) {
  const points = createStraightTrack(legs);
  points[points.length - 1].t -= 1;
  return replayPoints(points);
}

describe("auto-pause thresholds", () => {
  test("pauses after 5 s at 2.9 km/h", () => {
    expect(replayLegs(RIDING, { seconds: 5, speedKmh: 2.9 }).isPaused).toBe(true);
  });

  test("does not pause after 4.999 s at 2.9 km/h", () => {
    expect(replayEndingEarly(RIDING, { seconds: 5, speedKmh: 2.9 }).isPaused).toBe(false);
  });

  test("never pauses at 3.1 km/h", () => {
    expect(replayLegs(RIDING, { seconds: 60, speedKmh: 3.1 }).isPaused).toBe(false);
  });

  test("resumes after 3 s at 5.1 km/h", () => {
    expect(replayLegs(STOP, { seconds: 3, speedKmh: 5.1 }).isPaused).toBe(false);
  });

  test("does not resume after 2.999 s at 5.1 km/h", () => {
    expect(replayEndingEarly(STOP, { seconds: 3, speedKmh: 5.1 }).isPaused).toBe(true);
  });

  test("never resumes at 4.9 km/h", () => {
    expect(replayLegs(STOP, { seconds: 60, speedKmh: 4.9 }).isPaused).toBe(true);
  });

  test("restarts the pause delay when one fix is above the threshold", () => {
    const shortStop = { seconds: 4, speedKmh: 0 };
    expect(replayLegs(RIDING, shortStop, { seconds: 1, speedKmh: 4 }, shortStop).isPaused).toBe(false);
  });

  test("stays paused in a queue that advances for 2 s at a time", () => {
    const advance = { seconds: 2, speedKmh: 7 };
    expect(replayLegs(STOP, advance, { seconds: 2, speedKmh: 1 }, advance).isPaused).toBe(true);
  });

  test("dates the stop from the fix before the crossing", () => {
    const { stoppedAtMs, lastTimeMs } = replayLegs(RIDING, STOP);
    expect(stoppedAtMs).toBe(lastTimeMs - 10_000);
  });

  test.each([null, 0])("pauses after 5 s while the receiver's speed is always %s", (speedMs) => {
    const overrides = { speedMs };
    expect(replayLegs({ ...RIDING, overrides }, { seconds: 5, speedKmh: 0, overrides }).isPaused).toBe(true);
  });

  test("resumes after 3 s at 5.1 km/h without receiver speed", () => {
    const overrides = { speedMs: null };
    expect(replayLegs({ ...STOP, overrides }, { seconds: 3, speedKmh: 5.1, overrides }).isPaused).toBe(false);
  });

  test("pauses without receiver speed while the position jitters by 2 m", () => {
    const legs = [RIDING, STOP].map((leg) => ({ ...leg, overrides: { speedMs: null } }));
    const points = displacePoints(createStraightTrack(legs), (index) => 2 * (index % 2));
    expect(replayPoints(points).isPaused).toBe(true);
  });

  test("does not pause in a U-turn at 7 km/h without receiver speed", () => {
    const stationaryPoints = createStraightTrack([
      { seconds: 15, speedKmh: 0, overrides: { speedMs: null } },
    ]);
    const points = displacePoints(stationaryPoints, (index) => 2 * Math.abs(index - 10));
    expect(replayPoints(points).isPaused).toBe(false);
  });

  test("R2: pauses while the accelerometer reports shaking", () => {
    const points = displacePoints(
      createStraightTrack([RIDING, { seconds: 6, speedKmh: 0 }]),
      (index) => index % 2,
    );
    const shakenPoints = points.map((point, index) => ({ ...point, accelMag: 8 + (index % 4) }));
    expect(replayPoints(shakenPoints).isPaused).toBe(true);
  });

  test("waits the full delay again after resetAutoPause", () => {
    const { speedometer, lastTimeMs } = replayLegs(RIDING, STOP);
    speedometer.resetAutoPause(lastTimeMs + 60_000);
    expect(speedometer.getStoppedAtMs(lastTimeMs + 64_999, false)).toBeNull();
  });
});

describe("without fixes", () => {
  test("keeps recording when the last speed was above 3 km/h", () => {
    const { speedometer, lastTimeMs } = replayLegs(RIDING);
    expect(speedometer.getStoppedAtMs(lastTimeMs + 60_000, false)).toBeNull();
  });

  test("pauses when the last speed was under 3 km/h", () => {
    const { speedometer, lastTimeMs } = replayLegs(RIDING, { seconds: 1, speedKmh: 2 });
    expect(speedometer.getStoppedAtMs(lastTimeMs + 4000, false)).toBe(lastTimeMs - 1000);
  });

  test("pauses when the accelerometer is at rest", () => {
    const { speedometer, lastTimeMs } = replayLegs(RIDING);
    expect(speedometer.getStoppedAtMs(lastTimeMs + 5000, true)).toBe(lastTimeMs);
  });

  test("pauses when a stationary gap ends at a standstill", () => {
    expect(replayLegs(RIDING, { seconds: 30, speedKmh: 0, isGap: true }).isPaused).toBe(true);
  });

  test("shows the receiver's speed and no pause when a stationary gap ends in motion", () => {
    const gap = { seconds: 30, speedKmh: 1, isGap: true, overrides: { speedMs: 5 } };
    expect(replayLegs(RIDING, gap)).toMatchObject({ isPaused: false, speedKmh: 18 });
  });
});

describe("readout", () => {
  test("is null before the first fix", () => {
    expect(new Speedometer().getSpeedKmh()).toBeNull();
  });

  test("follows hard braking without smoothing", () => {
    expect(replayLegs({ seconds: 10, speedKmh: 30 }, { seconds: 1, speedKmh: 9 }).speedKmh).toBeCloseTo(9);
  });

  test.each([-1, 0])("R6: uses displacement while the receiver reports %d m/s", (speedMs) => {
    expect(replayLegs({ ...RIDING, overrides: { speedMs } })).toMatchObject({
      speedKmh: expect.closeTo(20),
      isPaused: false,
    });
  });

  test("uses displacement when the receiver's speed contradicts the positions", () => {
    expect(replayLegs(RIDING, { seconds: 1, speedKmh: 20, overrides: { speedMs: 28 } }).speedKmh).toBeCloseTo(
      20,
    );
  });

  test("keeps the previous speed across a position jump", () => {
    expect(
      replayLegs(RIDING, { seconds: 1, speedKmh: 400, overrides: { speedMs: null } }).speedKmh,
    ).toBeCloseTo(20);
  });

  test("treats slow displacement as drift while the accelerometer is at rest", () => {
    expect(
      replayLegs({ seconds: 10, speedKmh: 7, overrides: { speedMs: null, accelMag: 9.81 } }).speedKmh,
    ).toBe(0);
  });

  test("does not treat displacement as drift without accelerometer data", () => {
    expect(replayLegs({ seconds: 10, speedKmh: 7, overrides: { speedMs: null } }).speedKmh).toBeCloseTo(7);
  });
});
