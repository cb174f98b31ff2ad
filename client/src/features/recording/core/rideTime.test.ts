import type { TrackLeg } from "@kickwatt/core/testing/syntheticTrack";
import { HOUR_MS, MINUTE_MS } from "@kickwatt/core/units/conversions";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { ActiveRide } from "./ActiveRide";
import { TestRide, type ClockErrors } from "./testing/TestRide";

const MINUTE: TrackLeg = { seconds: 60, speedKmh: 18 };
const SECOND: TrackLeg = { seconds: 1, speedKmh: 18 };
/** 120 fixes span 119 intervals of 5 m. */
const TWO_MINUTE_METRICS = { elapsedSeconds: 120, distanceM: 595, movingSeconds: 119, speedKmh: 18 };
const NO_ERRORS: ClockErrors = { deviceMs: 0, fixMs: 0 };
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

  test.each([-HOUR_MS, HOUR_MS])("by %d ms inside one batch changes no metric", (changeMs) => {
    const ride = createRideWithClockChange({ deviceMs: changeMs, fixMs: 0 });
    const fixes = ride
      .createFixes(MINUTE)
      .map((fix, index) => (index < 55 ? fix : { ...fix, t: fix.t + changeMs }));
    ride.timeMs += MINUTE_MS;
    ride.deliverStampedFixes(fixes);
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

  test("during a manual pause without fixes loses only the first two fixes after Resume", () => {
    const ride = createRideWithClockChange(NO_ERRORS);
    ride.setPaused(true);
    ride.clockErrors = { deviceMs: 30 * MINUTE_MS, fixMs: 0 };
    ride.setPaused(false);
    ride.rideLegs(MINUTE);
    expect(ride.storedPoints.length).toBeGreaterThanOrEqual(118);
  });

  test("does not freeze the position when the foreground watcher delivers first", () => {
    const ride = createRideWithClockChange({ deviceMs: 2 * HOUR_MS, fixMs: 2 * HOUR_MS });
    for (const fix of ride.createFixes(MINUTE)) {
      ride.displayFix(fix);
      ride.deliverFixes([fix]);
    }
    expect(ride.getSnapshot().position).toEqual(ride.storedPoints.at(-1));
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

    test("shows the speed within 3 s of a first fix that comes 20 s after Start", () => {
      const ride = new TestRide({ deviceMs, fixMs: 0 });
      ride.timeMs += 20_000;
      ride.rideLegs({ ...SECOND, seconds: 3 });
      expect(ride.getSnapshot().speedKmh).toBe(18);
    });

    test("keeps the moving time when the network corrects it mid-ride", () => {
      const ride = createSkewedRide();
      const { movingSeconds } = ride.getSnapshot();
      ride.clockErrors = NO_ERRORS;
      ride.rideLegs(MINUTE);
      expect(ride.getSnapshot().movingSeconds).toBe(movingSeconds + 60);
    });

    test("keeps the moving time after an inaccurate fix that carries the phone's time", () => {
      const ride = createSkewedRide();
      const { movingSeconds } = ride.getSnapshot();
      ride.deliverStampedFixes([{ ...ride.storedPoints.at(-1), t: ride.getDeviceNowMs(), accuracyM: 500 }]);
      ride.rideLegs(MINUTE);
      expect(ride.getSnapshot().movingSeconds).toBe(movingSeconds + 60);
    });

    test("keeps the elapsed time through process death", () => {
      const ride = createSkewedRide();
      const restoredRide = new ActiveRide(ride.activeRide.getRow(), ride.storedPoints);
      expect(restoredRide.createSnapshot(ride.getDeviceNowMs(), false).elapsedSeconds).toBe(60);
    });
  },
);

test("a snapshot changes neither the row nor a later snapshot", () => {
  const ride = createRideWithClockChange(NO_ERRORS);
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

  test("no sequence of delays of up to 50 s shifts or loses a fix", () => {
    const delayArbitrary = fc.record({
      delayMs: fc.oneof(fc.constant(0), fc.integer({ min: 0, max: 50_000 })),
      fixCount: fc.integer({ min: 1, max: 40 }),
    });
    const property = fc.property(fc.array(delayArbitrary, { minLength: 1 }), (delays) => {
      const delaysMs = delays.flatMap(({ delayMs, fixCount }) => Array(fixCount).fill(delayMs));
      const ride = new TestRide();
      const fixes = ride.createFixes({ ...SECOND, seconds: delaysMs.length });
      for (const [index, fix] of fixes.entries()) {
        ride.timeMs = Math.max(ride.timeMs, fix.t + delaysMs[index]);
        ride.deliverFixes([fix]);
      }
      expect(ride.storedPoints).toEqual(fixes);
    });
    fc.assert(property, { seed: 39, numRuns: 100 });
  });

  /** Pauses for the second minute. The foreground watcher runs only in the second of each tap. */
  function recordPausedRide(delaySeconds: number): TestRide {
    const ride = new TestRide();
    const fixes = ride.createFixes(MINUTE, MINUTE, MINUTE);
    for (const [index, fix] of fixes.entries()) {
      ride.timeMs = fix.t;
      if (index === 60 || index === 120) {
        ride.displayFix(fix);
        ride.setPaused(index === 60);
      }
      if (index >= delaySeconds) ride.deliverFixes([fixes[index - delaySeconds]]);
    }
    ride.deliverFixes(fixes.slice(fixes.length - delaySeconds));
    return ride;
  }

  test.each([5, 20])(
    "deliveries %d s late across a manual pause give the figures of punctual ones",
    (delay) => {
      expect(recordPausedRide(delay).verifyUpload()).toEqual(recordPausedRide(0).verifyUpload());
    },
  );

  test("a redelivered batch of an out-and-back route is no change of the clock", () => {
    const ride = new TestRide();
    const outboundFixes = ride.createFixes(MINUTE);
    const fixes = [
      ...outboundFixes,
      ...outboundFixes.map((fix, index) => ({ ...outboundFixes.at(-1 - index), t: fix.t + MINUTE_MS })),
    ];
    ride.deliverFixes(fixes);
    ride.deliverFixes(fixes);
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

  test("late inaccurate fixes before the first accurate one shift no fix", () => {
    const ride = new TestRide();
    for (const fix of ride.createFixes({ ...SECOND, seconds: 10, overrides: { accuracyM: 500 } })) {
      ride.timeMs = fix.t + 5000;
      ride.deliverFixes([fix]);
    }
    const fixes = ride.createFixes(MINUTE);
    for (const fix of fixes) ride.deliverFixes([fix]);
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
