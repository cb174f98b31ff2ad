import type { TrackLeg } from "@kickwatt/core/testing/syntheticTrack";
import { HOUR_MS, MINUTE_MS } from "@kickwatt/core/units/conversions";
import { describe, expect, test } from "vitest";
import { ActiveRide } from "./ActiveRide";
import { TestRide, type ClockErrors } from "./testing/TestRide";

const MINUTE: TrackLeg = { seconds: 60, speedKmh: 18 };
const SECOND: TrackLeg = { seconds: 1, speedKmh: 18 };
/** 120 fixes span 119 intervals of 5 m. */
const TWO_MINUTE_METRICS = { elapsedSeconds: 120, distanceM: 595, movingSeconds: 119, speedKmh: 18 };
const SET_BACK: ClockErrors = { deviceMs: -MINUTE_MS, fixMs: -MINUTE_MS };

function createRideWithClockChange(clockErrors: ClockErrors): TestRide {
  const ride = new TestRide();
  ride.rideLegs(MINUTE);
  ride.clockErrors = clockErrors;
  return ride;
}

describe("a change of the phone's clock", () => {
  test.each([
    { description: "back 1 min with the fixes", ...SET_BACK },
    { description: "back 1 min while fixes keep GPS time", deviceMs: -MINUTE_MS, fixMs: 0 },
    { description: "forward 2 h with the fixes", deviceMs: 2 * HOUR_MS, fixMs: 2 * HOUR_MS },
    { description: "forward 2 h while fixes keep GPS time", deviceMs: 2 * HOUR_MS, fixMs: 0 },
  ])("$description changes no metric", (clockErrors) => {
    const ride = createRideWithClockChange(clockErrors);
    ride.rideLegs(MINUTE);
    expect(ride.getSnapshot()).toMatchObject(TWO_MINUTE_METRICS);
  });

  test("R10: the elapsed time does not decrease", () => {
    expect(createRideWithClockChange(SET_BACK).getSnapshot().elapsedSeconds).toBe(60);
  });

  test("the elapsed time runs on without fixes after the clock was set back", () => {
    const ride = createRideWithClockChange(SET_BACK);
    ride.activeRide.advanceClock(ride.getDeviceNowMs());
    ride.timeMs += 10_000;
    expect(ride.getSnapshot().elapsedSeconds).toBe(70);
  });

  test("R10: the ride is verified with its full distance", () => {
    const ride = createRideWithClockChange(SET_BACK);
    ride.rideLegs(MINUTE);
    expect(ride.verifyUpload()).toMatchObject({ rejectReason: null, metrics: { distanceM: 595 } });
  });

  test("inside one batch changes no metric", () => {
    const ride = createRideWithClockChange({ deviceMs: -HOUR_MS, fixMs: 0 });
    const fixes = ride
      .createFixes(MINUTE)
      .map((fix, index) => (index < 55 ? fix : { ...fix, t: fix.t - HOUR_MS }));
    ride.timeMs += MINUTE_MS;
    ride.deliverFixes(fixes);
    expect(ride.getSnapshot()).toMatchObject(TWO_MINUTE_METRICS);
  });

  test("during a manual pause loses no fix after Resume", () => {
    const ride = new TestRide();
    ride.setPaused(true);
    ride.rideLegs(MINUTE, MINUTE);
    ride.clockErrors = SET_BACK;
    ride.rideLegs(SECOND);
    ride.setPaused(false);
    ride.rideLegs(MINUTE);
    expect(ride.storedPoints).toHaveLength(60);
  });
});

describe.each([-2 * HOUR_MS, -5000, 5000, 2 * HOUR_MS])(
  "a phone clock %d ms ahead of GPS time",
  (deviceMs) => {
    function createSkewedRide(): TestRide {
      const ride = new TestRide({ deviceMs, fixMs: 0 });
      ride.rideLegs(MINUTE);
      return ride;
    }

    test("shows the speed and the true elapsed time", () => {
      expect(createSkewedRide().getSnapshot()).toMatchObject({ elapsedSeconds: 60, speedKmh: 18 });
    });

    test("loses at most two fixes", () => {
      expect(createSkewedRide().storedPoints.length).toBeGreaterThanOrEqual(58);
    });

    test("keeps the elapsed time through process death", () => {
      const ride = createSkewedRide();
      const restoredRide = new ActiveRide(ride.activeRide.getRow(), ride.storedPoints);
      expect(restoredRide.createSnapshot(ride.getDeviceNowMs(), false).elapsedSeconds).toBe(60);
    });
  },
);

test("a snapshot changes neither the row nor a later snapshot", () => {
  const ride = createRideWithClockChange({ deviceMs: 0, fixMs: 0 });
  ride.activeRide.createSnapshot(ride.timeMs + HOUR_MS, false);
  expect({ ...ride.getSnapshot(), ...ride.activeRide.getRow() }).toMatchObject({
    elapsedSeconds: 60,
    clockOffsetMs: 0,
  });
});

describe("late fixes", () => {
  /** Delivers each fix alone and in order, the first 10 s of each minute late. */
  function recordWithDelays(getDelayMs: (index: number) => number): TestRide {
    const ride = new TestRide();
    for (const [index, fix] of ride.createFixes({ seconds: 300, speedKmh: 20 }).entries()) {
      ride.timeMs = Math.max(ride.timeMs, fix.t + (index % 60 < 10 ? getDelayMs(index) : 0));
      ride.deliverFixes([fix]);
    }
    return ride;
  }

  test.each([
    { description: "2 s", getDelayMs: () => 2000 },
    { description: "5 s", getDelayMs: () => 5000 },
    { description: "2 to 5 s", getDelayMs: (index: number) => 2000 + ((index * 700) % 3000) },
  ])("R39: deliveries that are $description late give the figures of punctual ones", ({ getDelayMs }) => {
    expect(recordWithDelays(getDelayMs).verifyUpload()).toEqual(recordWithDelays(() => 0).verifyUpload());
  });

  test("deliveries that stay 20 s late and then catch up shift no fix", () => {
    const ride = new TestRide();
    const fixes = ride.createFixes(MINUTE, MINUTE, MINUTE);
    for (const [index, fix] of fixes.entries()) {
      ride.timeMs = Math.max(ride.timeMs, fix.t + (index >= 30 && index < 120 ? 20_000 : 0));
      ride.deliverFixes([fix]);
    }
    expect(ride.storedPoints).toEqual(fixes);
  });

  test("deliveries that are 30 s late before a tunnel and punctual after it shift no fix", () => {
    const ride = new TestRide();
    const fixes = ride.createFixes(MINUTE, MINUTE, { ...MINUTE, isGap: true }, MINUTE);
    for (const [index, fix] of fixes.entries()) {
      ride.timeMs = fix.t + (index >= 30 && index < 120 ? 30_000 : 0);
      ride.deliverFixes([fix]);
    }
    expect(ride.storedPoints).toEqual(fixes);
  });

  test("a cached fix from before Start is not stored", () => {
    const ride = new TestRide();
    ride.deliverFixes(ride.createFixes(SECOND).map((fix) => ({ ...fix, t: fix.t - 5 * MINUTE_MS })));
    expect(ride.storedPoints).toEqual([]);
  });

  test("a position that is repeated after 30 s is no change of the clock", () => {
    const ride = new TestRide();
    ride.rideLegs(MINUTE, { seconds: 30, speedKmh: 0, isGap: true, overrides: { speedMs: 5 } });
    expect(ride.getSnapshot().elapsedSeconds).toBe(90);
  });

  test("a batch that arrives a minute late is counted but shows no speed", () => {
    const ride = new TestRide();
    const fixes = ride.createFixes(MINUTE);
    ride.timeMs += 2 * MINUTE_MS;
    ride.deliverFixes(fixes);
    expect(ride.getSnapshot()).toMatchObject({ elapsedSeconds: 120, distanceM: 295, speedKmh: null });
  });

  test("a backlog that arrives one fix at a time changes no offset", () => {
    const ride = new TestRide();
    const fixes = ride.createFixes(MINUTE);
    ride.timeMs += MINUTE_MS;
    for (const fix of fixes) ride.deliverFixes([fix]);
    expect(ride.activeRide.getRow()).toMatchObject({ fixOffsetMs: 0, clockOffsetMs: 0 });
  });
});
