import { createStraightTrack, type TrackLeg } from "@kickwatt/core/testing/syntheticTrack";
import { HOUR_MS } from "@kickwatt/core/units/conversions";
import { describe, expect, test } from "vitest";
import { createRide, TestRide } from "./testing/TestRide";

/** 300 m. */
const MINUTE: TrackLeg = { seconds: 60, speedKmh: 18 };
const STOP: TrackLeg = { seconds: 23, speedKmh: 0 };

describe("GPS state", () => {
  test("is searching before the first fix", () => {
    expect(createRide().getSnapshot()).toMatchObject({
      gpsState: "searching",
      speedKmh: null,
      state: "recording",
    });
  });

  test("R3: inaccurate fixes clear the readout and do not pause", () => {
    const ride = createRide(MINUTE, { seconds: 15, speedKmh: 20, overrides: { accuracyM: 45 } });
    expect(ride.getSnapshot()).toMatchObject({ gpsState: "weak", speedKmh: null, state: "recording" });
  });

  test.each([
    { silenceMs: 3000, gpsState: "good", speedKmh: 18 },
    { silenceMs: 3001, gpsState: "weak", speedKmh: null },
    { silenceMs: 6001, gpsState: "none", speedKmh: null },
  ])("is $gpsState $silenceMs ms after the last fix", ({ silenceMs, ...expected }) => {
    const ride = createRide(MINUTE);
    ride.timeMs += silenceMs;
    expect(ride.getSnapshot()).toMatchObject(expected);
  });

  test("a display fix changes the readout and no metric", () => {
    const ride = createRide(MINUTE);
    const [fix] = ride.createFixes({ seconds: 1, speedKmh: 9 });
    ride.activeRide.addDisplayFix(fix, fix.t);
    expect(ride.getSnapshot()).toMatchObject({ speedKmh: 9, pointCount: 60 });
  });
});

describe("pauses", () => {
  test("an auto-pause reports the duration of the stop", () => {
    expect(createRide(MINUTE, STOP).getSnapshot()).toMatchObject({ state: "autoPaused", idleSeconds: 23 });
  });

  test("the readout is 0 at a standstill despite receiver noise", () => {
    expect(createRide(MINUTE, { ...STOP, overrides: { speedMs: 0.5 } }).getSnapshot().speedKmh).toBe(0);
  });

  test("a manual pause shows the speed and stores no point", () => {
    const ride = createRide(MINUTE);
    ride.setPaused(true);
    ride.rideLegs(MINUTE);
    expect(ride.getSnapshot()).toMatchObject({ state: "manualPause", speedKmh: 18, pointCount: 60 });
  });

  test("Resume at a standstill returns to recording", () => {
    const ride = createRide(MINUTE, STOP);
    ride.setPaused(true);
    ride.rideLegs(STOP);
    ride.setPaused(false);
    expect(ride.getSnapshot().state).toBe("recording");
  });

  test.each([
    { description: "3 s at 5.1 km/h", legs: [STOP, { seconds: 3, speedKmh: 5.1 }], expected: true },
    { description: "2 s at 18 km/h", legs: [STOP, { seconds: 2, speedKmh: 18 }], expected: false },
    { description: "walking", legs: [STOP, { seconds: 60, speedKmh: 4.9 }], expected: false },
    { description: "rolling to a stop", legs: [{ seconds: 9, speedKmh: 10 }, STOP], expected: false },
    { description: "never slowing down", legs: [{ seconds: 10, speedKmh: 18 }], expected: true },
  ])("isResumeSuggested is $expected after $description in a manual pause", ({ legs, expected }) => {
    const ride = createRide(MINUTE);
    ride.setPaused(true);
    ride.rideLegs(...legs);
    expect(ride.getSnapshot().isResumeSuggested).toBe(expected);
  });
});

describe("finish reason", () => {
  test.each([
    { stopSeconds: 3599, expected: null },
    { stopSeconds: 3600, expected: "paused" },
  ])("is $expected after a stop of $stopSeconds s", ({ stopSeconds, expected }) => {
    expect(createRide(MINUTE, { ...STOP, seconds: stopSeconds }).getFinishReason()).toBe(expected);
  });

  test("is paused after an hour in a manual pause", () => {
    const ride = createRide(MINUTE);
    ride.setPaused(true);
    ride.timeMs += HOUR_MS;
    expect(ride.getFinishReason()).toBe("paused");
  });

  test("is noFixes after an hour of inaccurate fixes", () => {
    expect(
      createRide(MINUTE, { seconds: 3600, speedKmh: 0, overrides: { accuracyM: 65 } }).getFinishReason(),
    ).toBe("noFixes");
  });

  test("a fix after an hour without any is not added", () => {
    const ride = createRide(MINUTE);
    const [fix] = ride.createFixes({ seconds: 3600, speedKmh: 2, isGap: true });
    expect(ride.activeRide.addFixes([fix], fix.t)).toEqual({ points: [], finishReason: "noFixes" });
  });

  test("is limit after 24 hours", () => {
    expect(
      createRide(...Array(49).fill({ seconds: 1800, speedKmh: 18, isGap: true })).getFinishReason(),
    ).toBe("limit");
  });

  test("no point is added past 200,000", () => {
    const ride = new TestRide();
    const [fix] = ride.createFixes(MINUTE);
    ride.deliverFixes(Array.from({ length: 200_005 }, (_, index) => ({ ...fix, t: fix.t + index })));
    expect(ride.storedPoints.length).toBe(200_000);
  });
});

describe("batching", () => {
  test("R8: 300 fixes in one batch give the same metrics as one at a time", () => {
    const legs = [MINUTE, { ...STOP, seconds: 60 }, { seconds: 180, speedKmh: 25 }];
    const batchedRide = new TestRide();
    batchedRide.deliverFixes(batchedRide.createFixes(...legs));
    expect(batchedRide.getSnapshot()).toEqual(createRide(...legs).getSnapshot());
  });

  test("a redelivered batch stores nothing", () => {
    const ride = createRide(MINUTE);
    expect(ride.activeRide.addFixes(createStraightTrack([MINUTE]).slice(0, 20), ride.timeMs).points).toEqual(
      [],
    );
  });
});
