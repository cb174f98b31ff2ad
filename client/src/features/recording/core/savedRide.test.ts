import type { RideResult } from "@kickwatt/core/ride/types";
import type { RidePoint } from "@kickwatt/core/schemas/ride";
import { listCrossedCells } from "@kickwatt/core/territory/cells";
import { BUS_LEGS, createRamp, createStop, RIDE_LEG } from "@kickwatt/core/testing/mixedTrip";
import { createStraightTrack, displacePoints, type TrackLeg } from "@kickwatt/core/testing/syntheticTrack";
import { describe, expect, test } from "vitest";
import { TestRide } from "./testing/TestRide";

const RIDE_M = 1666.7;

/** Records points on a 25 km/h scooter, saves the ride and returns the server's result. */
function savePoints(points: RidePoint[]): RideResult {
  const ride = new TestRide();
  for (const point of points) ride.deliverFixes([point]);
  return ride.verifyUpload();
}

function saveLegs(...legs: TrackLeg[]): RideResult {
  return savePoints(createStraightTrack(legs));
}

function expectVerifiedDistance(
  { rejectReason, metrics }: RideResult,
  expectedM: number,
  toleranceM = 5,
): void {
  expect(rejectReason).toBeNull();
  expect(Math.abs(metrics.distanceM - expectedM)).toBeLessThanOrEqual(toleranceM);
}

describe("false positions", () => {
  function createFalseRun(fixCount: number, offsetM: number): RidePoint[] {
    const falseLeg = { seconds: fixCount, speedKmh: 20, overrides: { speedMs: null, accuracyM: 20 } };
    const track = createStraightTrack([
      { ...RIDE_LEG, seconds: 100 },
      falseLeg,
      { ...RIDE_LEG, seconds: 200 - fixCount },
    ]);
    return displacePoints(track, (index) => (track[index].speedMs === null ? offsetM : 0));
  }

  test("R23: the first 8 fixes lie 450 m away", () => {
    const points = displacePoints(createStraightTrack([createStop(20), RIDE_LEG]), (index) =>
      index < 8 ? 450 : 0,
    );
    expectVerifiedDistance(savePoints(points), RIDE_M, 0);
  });

  test.each([8, 600])("the last %i fixes lie 450 m from where the scooter is parked", (fixCount) => {
    const track = createStraightTrack([RIDE_LEG, createStop(20 + fixCount)]);
    expectVerifiedDistance(savePoints(displacePoints(track, (index) => (index > 320 ? 450 : 0))), RIDE_M, 0);
  });

  test.each([15, 120])("R24: %i fixes lie 4 km away", (fixCount) => {
    expectVerifiedDistance(savePoints(createFalseRun(fixCount, 4000)), RIDE_M, 0);
  });

  test("the first 5 fixes after a tunnel lie 450 m away", () => {
    const track = createStraightTrack([
      { ...RIDE_LEG, seconds: 100 },
      { ...RIDE_LEG, seconds: 60, isGap: true },
      { ...RIDE_LEG, seconds: 140 },
    ]);
    const points = displacePoints(track, (index) => (index > 100 && index <= 105 ? 450 : 0));
    expectVerifiedDistance(savePoints(points.map((point) => ({ ...point, speedMs: null }))), RIDE_M, 0);
  });

  test("R25: 3 fixes 1,000 km away unlock no cell", () => {
    const { sections } = savePoints(createFalseRun(3, 1_000_000));
    expect(listCrossedCells(sections)).toEqual(listCrossedCells([createStraightTrack([RIDE_LEG])]));
  });

  test.each([
    { frozenSeconds: 60, overrides: {} },
    { frozenSeconds: 60, overrides: { speedMs: 0 } },
    { frozenSeconds: 20, overrides: {} },
  ])(
    "R26: a position that freezes for $frozenSeconds s with $overrides is a gap",
    ({ frozenSeconds, overrides }) => {
      const points = createStraightTrack([RIDE_LEG]).map((point, index, track) =>
        index > 100 && index <= 100 + frozenSeconds ? { ...track[100], ...overrides, t: point.t } : point,
      );
      expectVerifiedDistance(savePoints(points), RIDE_M, 0);
    },
  );

  test.each([null, 0])("R26: a freeze of 20 s is a gap on a receiver whose speed is always %s", (speedMs) => {
    const points = createStraightTrack([{ ...RIDE_LEG, overrides: { speedMs } }]).map(
      (point, index, track) => (index > 100 && index <= 120 ? { ...track[100], t: point.t } : point),
    );
    expectVerifiedDistance(savePoints(points), RIDE_M, 0);
  });

  test("a parked phone that alternates between two repeated positions adds no distance", () => {
    const track = createStraightTrack([RIDE_LEG, createStop(200)]);
    const points = displacePoints(track, (index) => (index > 300 && index % 60 >= 30 ? 80 : 0));
    expectVerifiedDistance(savePoints(points), RIDE_M, 0);
  });
});

describe("top speed", () => {
  test("R27: a receiver speed that creeps up to 30 km/h at 20 km/h gives at most 24 km/h", () => {
    const creep = [22, 24, 26, 28, 30, 30, 30, 30, 30, 30, 30, 30].map((receiverKmh) => ({
      seconds: 1,
      speedKmh: 20,
      overrides: { speedMs: receiverKmh / 3.6 },
    }));
    expect(saveLegs(RIDE_LEG, ...creep, RIDE_LEG).metrics.topSpeedKmh).toBeLessThanOrEqual(24);
  });

  test("R28: a fast tunnel raises it to the average speed", () => {
    const leg = { seconds: 40, speedKmh: 15 };
    const tunnel = { seconds: 200, speedKmh: 24, isGap: true, overrides: { speedMs: 15 / 3.6 } };
    expect(saveLegs(leg, tunnel, leg).metrics).toMatchObject({ avgSpeedKmh: 21.43, topSpeedKmh: 21.43 });
  });
});

describe("transit", () => {
  const BUS_TRIP = [RIDE_LEG, createStop(180), ...BUS_LEGS, createStop(120), RIDE_LEG];

  test("R29: a bus between two waits adds no distance", () => {
    expectVerifiedDistance(saveLegs(...BUS_TRIP), 2 * RIDE_M);
  });

  test("R29: the bus sets no top speed", () => {
    expect(saveLegs(...BUS_TRIP).metrics.topSpeedKmh).toBe(20);
  });

  test("R29: the bus unlocks no cell", () => {
    const points = createStraightTrack(BUS_TRIP);
    const expectedCellIds = listCrossedCells([points.slice(0, 301), points.slice(-301)]);
    expect(listCrossedCells(savePoints(points).sections)).toEqual(expectedCellIds);
  });

  test.each([
    { description: "that accelerates", ramp: createRamp(0, 140), overrides: {} },
    { description: "from its first fix", ramp: [], overrides: {} },
    { description: "without a receiver speed", ramp: [], overrides: { speedMs: null } },
  ])("R30: a train at 140 km/h $description is left out", ({ ramp, overrides }) => {
    expectVerifiedDistance(
      saveLegs(RIDE_LEG, createStop(180), ...ramp, { seconds: 600, speedKmh: 140, overrides }),
      RIDE_M,
    );
  });

  test("R31: both rides are kept around changes of 20 s", () => {
    expectVerifiedDistance(
      saveLegs(RIDE_LEG, createStop(20), ...BUS_LEGS, createStop(20), RIDE_LEG),
      2 * RIDE_M,
    );
  });

  test.each([
    { description: "gradually", ramp: createRamp(20, 80) },
    { description: "at once", ramp: [] },
  ])("R32: the ride is kept when it speeds up to 80 km/h $description", ({ ramp }) => {
    expectVerifiedDistance(saveLegs(RIDE_LEG, ...ramp, { seconds: 180, speedKmh: 80 }), RIDE_M + 10, 10);
  });

  test.each([
    { description: "an exact altitude", getErrorM: () => 0 },
    { description: "3 m of altitude noise", getErrorM: (index: number) => 3 * Math.sin(index * index) },
  ])("R33: 40 s at 45 km/h down a steep hill count with $description", ({ getErrorM }) => {
    const points = createStraightTrack([RIDE_LEG, { seconds: 40, speedKmh: 45 }, RIDE_LEG]).map(
      (point, index) => {
        const hillDistanceM = Math.min(40, Math.max(0, index - 300)) * 12.5;
        return { ...point, alt: 100 - 0.07 * hillDistanceM + getErrorM(index) };
      },
    );
    expectVerifiedDistance(savePoints(points), 2 * RIDE_M + 500);
  });

  const UNDERGROUND_TRIP = [
    RIDE_LEG,
    createStop(30),
    { seconds: 240, speedKmh: 40.5, isGap: true, overrides: { speedMs: 0 } },
    RIDE_LEG,
  ];

  test("R34: 2.7 km without fixes in 4 min add no distance", () => {
    expectVerifiedDistance(saveLegs(...UNDERGROUND_TRIP), 2 * RIDE_M);
  });

  test("R34: those 2.7 km unlock no cell", () => {
    const points = createStraightTrack(UNDERGROUND_TRIP);
    const expectedCellIds = listCrossedCells([points.slice(0, 301), points.slice(-301)]);
    expect(listCrossedCells(savePoints(points).sections)).toEqual(expectedCellIds);
  });
});

describe("gaps and walks", () => {
  test("R35: a gap with 30 s of riding and 150 s of standing keeps the average speed", () => {
    const gap = { seconds: 180, speedKmh: 20 / 6, isGap: true, overrides: { speedMs: 0 } };
    expect(saveLegs(RIDE_LEG, gap, RIDE_LEG).metrics).toMatchObject({ distanceM: 3500, avgSpeedKmh: 20 });
  });

  test("R36: of a 15 min walk, only the 5 s above 5 km/h count", () => {
    const walk = [
      { seconds: 900, speedKmh: 4 },
      { seconds: 5, speedKmh: 6 },
    ];
    const { metrics } = saveLegs(RIDE_LEG, createStop(20), ...walk, createStop(60));
    expect(metrics).toMatchObject({ distanceM: 1675, movingSeconds: 305 });
  });

  const INACCURATE_RIDE = [
    RIDE_LEG,
    { seconds: 359, speedKmh: 20, overrides: { accuracyM: 45 } },
    { ...RIDE_LEG, seconds: 61 },
  ];

  test("R37: 6 min of inaccurate fixes count", () => {
    expectVerifiedDistance(saveLegs(...INACCURATE_RIDE), 4000, 0);
  });

  test("R37: those 6 min are marked as estimated", () => {
    expect(saveLegs(...INACCURATE_RIDE).gaps).toMatchObject([
      { kind: "estimated", distanceM: expect.closeTo(2000) },
    ]);
  });

  test("R38: standing still for 60 s is too short", () => {
    expect(saveLegs(createStop(60)).rejectReason).toBe("distance_too_short");
  });
});
