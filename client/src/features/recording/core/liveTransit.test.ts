import { BUS_HOP, BUS_LEGS, createRamp, createStop, RIDE_LEG } from "@kickwatt/core/testing/mixedTrip";
import type { TrackLeg } from "@kickwatt/core/testing/syntheticTrack";
import { describe, expect, test } from "vitest";
import { ActiveRide } from "./ActiveRide";
import { createRide, TestRide } from "./testing/TestRide";

const RIDE_TO_STOP = [RIDE_LEG, createStop(180)];
/** 750 m. */
const FAST_LEG: TrackLeg = { seconds: 60, speedKmh: 45 };
const TRAIN = [...createRamp(0, 140), { seconds: 120, speedKmh: 140 }, ...createRamp(140, 0)];

describe("the transit state", () => {
  test.each([
    { description: "10 s at 45 km/h", legs: [{ ...FAST_LEG, seconds: 10 }], expected: true },
    {
      description: "20 s at 140 km/h",
      legs: [{ seconds: 20, speedKmh: 140, overrides: { speedMs: null } }],
      expected: true,
    },
    { description: "10 min at 39 km/h", legs: [{ seconds: 600, speedKmh: 39 }], expected: false },
    { description: "a bus and a stop of 60 s", legs: [...BUS_HOP, createStop(60)], expected: true },
    { description: "a bus and a stop of 90 s", legs: [...BUS_HOP, createStop(90)], expected: false },
    {
      description: "a bus, a long stop and 5 s of riding",
      legs: [...BUS_HOP, createStop(90), { ...RIDE_LEG, seconds: 5 }],
      expected: false,
    },
    {
      description: "a bus, a short stop and 2 min of riding",
      legs: [...BUS_HOP, createStop(20), { ...RIDE_LEG, seconds: 120 }],
      expected: false,
    },
  ])("is $expected after $description", ({ legs, expected }) => {
    expect(createRide(...RIDE_TO_STOP, ...legs).getSnapshot().transit !== null).toBe(expected);
  });

  test("names the highest speed that was held", () => {
    expect(createRide(...RIDE_TO_STOP, ...BUS_HOP).getSnapshot().transit?.topSpeedKmh).toBeCloseTo(55);
  });

  test("never starts when the scooter's speed is unknown", () => {
    const ride = new TestRide(undefined, null);
    ride.rideLegs(...BUS_HOP);
    expect(ride.getSnapshot().transit).toBeNull();
  });
});

describe("the live figures", () => {
  test("return to those of the ride when a bus is detected", () => {
    const ride = createRide(...RIDE_TO_STOP);
    const { distanceM, movingSeconds, avgSpeedKmh, topSpeedKmh, crossedCellIds } = ride.getSnapshot();
    ride.rideLegs({ seconds: 120, speedKmh: 28 }, FAST_LEG);
    expect(ride.getSnapshot()).toMatchObject({
      distanceM,
      movingSeconds,
      avgSpeedKmh,
      topSpeedKmh,
      crossedCellIds,
    });
  });

  test("include the whole ride that follows a short change", () => {
    const ride = createRide(createStop(100), ...BUS_LEGS, createStop(20), { seconds: 120, speedKmh: 18 });
    expect(ride.getSnapshot().distanceM).toBeCloseTo(600, -1);
  });
});

describe("confirming the ride", () => {
  function createConfirmedRide(): TestRide {
    const ride = createRide(createStop(1), RIDE_LEG, FAST_LEG);
    ride.activeRide.confirmRiding();
    return ride;
  }

  test("ends the transit state and restores the figures", () => {
    expect(createConfirmedRide().getSnapshot()).toMatchObject({
      transit: null,
      distanceM: 2416.7,
      topSpeedKmh: 45,
    });
  });

  test("also keeps the fast riding that follows", () => {
    const ride = createConfirmedRide();
    ride.rideLegs({ seconds: 60, speedKmh: 18 }, FAST_LEG);
    expect(ride.verifyUpload().metrics.distanceM).toBe(3466.7);
  });

  test("does not keep a train after a long stop", () => {
    const ride = createConfirmedRide();
    ride.rideLegs(createStop(120), ...TRAIN);
    expect(ride.verifyUpload()).toMatchObject({ rejectReason: null, metrics: { topSpeedKmh: 45 } });
  });

  test("survives process death", () => {
    const { activeRide, storedPoints, timeMs } = createConfirmedRide();
    expect(new ActiveRide(activeRide.getRow(), storedPoints).createSnapshot(timeMs, false).distanceM).toBe(
      2416.7,
    );
  });
});

describe("a manual pause", () => {
  test("withdraws the suggestion to resume for the rest of a train journey", () => {
    const ride = createRide(...RIDE_TO_STOP);
    ride.setPaused(true);
    ride.rideLegs(...TRAIN, createStop(120), { seconds: 20, speedKmh: 20 });
    expect(ride.getSnapshot().isResumeSuggested).toBe(false);
  });

  test("suggests nothing when it starts on a bus", () => {
    const ride = createRide(...BUS_HOP, createStop(20));
    ride.setPaused(true);
    ride.rideLegs({ seconds: 20, speedKmh: 20 });
    expect(ride.getSnapshot().isResumeSuggested).toBe(false);
  });
});

describe("auto-finish", () => {
  test("does not end a ride during 70 min on a train", () => {
    expect(createRide(...RIDE_TO_STOP, { seconds: 4200, speedKmh: 140 }).getFinishReason()).toBeNull();
  });

  test("ends the recording where the bus stopped, and keeps its range", () => {
    const ride = createRide(...RIDE_TO_STOP, ...BUS_HOP);
    const arrivedAtMs = ride.timeMs;
    ride.rideLegs(createStop(3600));
    const { recording } = ride.activeRide.previewFinish(ride.timeMs, "lastMovement");
    expect(recording).toMatchObject({ endedAtMs: arrivedAtMs, excludedRanges: [{ reason: "transit" }] });
  });

  test.each([
    { description: "standing", legs: [createStop(600)], expected: false },
    { description: "only a bus", legs: BUS_HOP, expected: true },
  ])("hasMoved is $expected after $description", ({ legs, expected }) => {
    const ride = createRide(...legs);
    expect(ride.activeRide.previewFinish(ride.timeMs, "lastMovement").hasMoved).toBe(expected);
  });
});
