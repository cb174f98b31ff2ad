import { HOUR_MS, MINUTE_MS } from "@kickwatt/core/units/conversions";
import { AccessibilityInfo } from "react-native";
import { listSavedRides, restartServices, skipHour, startHeadlessRide } from "./support/headlessRide";
import { advanceTime } from "./support/interactions";
import type { TestPhone } from "./support/TestPhone";

/** 40 fixes, which span 195 m at the start of a ride. */
const RIDING = { seconds: 40, speedKmh: 18 };
const STOP = { seconds: 20, speedKmh: 0 };

const getRecorderState = (phone: TestPhone) => phone.services.recorder.store.getState();
/** Without the reminder that every running ride keeps scheduled. */
const listReminders = (phone: TestPhone) =>
  phone.fakes.push.store.getState().reminders.filter(({ title }) => title !== "Recording stopped");
const isTracking = (phone: TestPhone) => phone.fakes.location.store.getState().isTracking;

describe("a running ride", () => {
  test("a second start keeps the running ride", async () => {
    const phone = await startHeadlessRide();
    await phone.services.recorder.startRide(phone.rider.profileId, "other scooter");
    expect(getRecorderState(phone).ride?.scooterId).toBe("scooter");
  });

  test("R9: Pause, Resume and Finish work after process death", async () => {
    const phone = await startHeadlessRide();
    await phone.rideLegs(RIDING);
    await restartServices(phone);
    for (const isPaused of [true, false]) {
      await phone.services.recorder.setManuallyPaused(isPaused);
      await phone.rideLegs(RIDING);
    }
    await phone.services.recorder.finishRide();
    expect(await listSavedRides(phone)).toMatchObject([{ status: "pending", metrics: { distanceM: 390 } }]);
  });

  test("a manual pause survives process death", async () => {
    const phone = await startHeadlessRide();
    await phone.services.recorder.setManuallyPaused(true);
    await restartServices(phone, MINUTE_MS);
    expect(getRecorderState(phone).ride).toMatchObject({ state: "manualPause", idleSeconds: 60 });
  });

  test.each(["finishRide", "discardRide"] as const)("%s stops the location task", async (method) => {
    const phone = await startHeadlessRide();
    await phone.services.recorder[method]();
    expect(isTracking(phone)).toBe(false);
  });

  test("discardRide deletes the points", async () => {
    const phone = await startHeadlessRide();
    await phone.rideLegs(RIDING);
    await phone.services.recorder.discardRide();
    expect(await (await phone.database).getAllAsync("SELECT t FROM ride_points", [])).toEqual([]);
  });
});

describe("faults", () => {
  async function failWrites(phone: TestPhone) {
    return jest.spyOn(await phone.database, "runAsync").mockRejectedValue(new Error("SQLITE_FULL"));
  }

  test("unsaved points are written once the storage recovers", async () => {
    const phone = await startHeadlessRide();
    const writeSpy = await failWrites(phone);
    await phone.rideLegs(RIDING);
    writeSpy.mockRestore();
    await advanceTime(5000);
    await restartServices(phone);
    expect(getRecorderState(phone).ride?.pointCount).toBe(40);
  });

  test("failing storage is reported once", async () => {
    const phone = await startHeadlessRide();
    await failWrites(phone);
    await phone.rideLegs(RIDING);
    expect(phone.fakes.crashReporter.store.getState().errors).toHaveLength(1);
  });

  test("a ride goes on after a Finish that could not be saved", async () => {
    const phone = await startHeadlessRide();
    await phone.rideLegs(RIDING, { seconds: 3, speedKmh: 0 });
    const writeSpy = await failWrites(phone);
    await expect(phone.services.recorder.finishRide()).rejects.toThrow("SQLITE_FULL");
    writeSpy.mockRestore();
    await phone.rideLegs(STOP, RIDING);
    await phone.services.recorder.finishRide();
    expect(await listSavedRides(phone)).toMatchObject([{ metrics: { distanceM: 395, movingSeconds: 79 } }]);
  });

  test("a revoked permission is notified and keeps the points", async () => {
    const phone = await startHeadlessRide();
    await phone.rideLegs(RIDING);
    phone.fakes.location.store.setState({ access: "denied" });
    await advanceTime(10_000);
    expect(listReminders(phone)).toMatchObject([{ title: "Location access was removed", path: "/ride" }]);
    expect(getRecorderState(phone)).toMatchObject({ fault: "denied", ride: { pointCount: 40 } });
  });

  test("the location task restarts when the access returns", async () => {
    const phone = await startHeadlessRide();
    phone.fakes.location.store.setState({ access: "servicesOff", isTracking: false });
    await phone.services.recorder.refreshTracking();
    phone.fakes.location.store.setState({ access: "granted" });
    await advanceTime(5000);
    expect(isTracking(phone)).toBe(true);
  });
});

describe("alerts", () => {
  test("a stop plays distinct haptics for pause and resume", async () => {
    const phone = await startHeadlessRide();
    await phone.rideLegs(RIDING, STOP, RIDING);
    expect(phone.fakes.haptics.playedEffects).toEqual(["pause", "resume"]);
  });

  test("a stop is announced to the screen reader", async () => {
    const phone = await startHeadlessRide();
    const announceMock = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
    await phone.rideLegs(RIDING, STOP, RIDING);
    expect(announceMock.mock.calls).toEqual([["Auto-paused"], ["Recording"]]);
  });

  test("the speed alert vibrates once for each crossing", async () => {
    const phone = await startHeadlessRide({ speedAlertKmh: 20 });
    await phone.rideLegs(...[18, 24, 18, 24].map((speedKmh) => ({ seconds: 5, speedKmh })));
    expect(phone.fakes.haptics.playedEffects).toEqual(["alert", "alert"]);
  });

  test("nothing vibrates with haptics switched off", async () => {
    const phone = await startHeadlessRide({ isHapticsEnabled: false, speedAlertKmh: 10 });
    await phone.rideLegs(RIDING, STOP, RIDING);
    expect(phone.fakes.haptics.playedEffects).toEqual([]);
  });

  test("moving off during a manual pause is notified", async () => {
    const phone = await startHeadlessRide();
    await phone.services.recorder.setManuallyPaused(true);
    await phone.rideLegs(RIDING);
    expect(listReminders(phone)).toMatchObject([{ title: "Still paused. Resume?" }]);
  });
});

describe("a forgotten ride", () => {
  test("schedules a reminder for 10 minutes after the stop began", async () => {
    const phone = await startHeadlessRide();
    await phone.rideLegs(RIDING);
    const expectedFireAtMs = Date.now() + 10 * MINUTE_MS;
    await phone.rideLegs(STOP);
    expect(listReminders(phone)).toMatchObject([
      { title: "Are you done riding?", fireAtMs: expectedFireAtMs, path: "/ride" },
    ]);
  });

  test("riding on cancels the reminder", async () => {
    const phone = await startHeadlessRide();
    await phone.rideLegs(RIDING, STOP, RIDING);
    expect(listReminders(phone)).toEqual([]);
  });

  test("a rider who muted the reminder gets none", async () => {
    const phone = await startHeadlessRide({ mutedNotifications: ["forgottenRide"] });
    await phone.rideLegs(RIDING, STOP);
    expect(listReminders(phone)).toEqual([]);
  });

  test.each([
    {
      situation: "auto-paused",
      passHour: (phone: TestPhone) => phone.rideLegs(STOP, { seconds: 3580, speedKmh: 0, isGap: true }),
    },
    { situation: "without fixes", passHour: skipHour },
    { situation: "with a flat battery", passHour: (phone: TestPhone) => restartServices(phone, HOUR_MS) },
  ])("finishes at its last movement after an hour $situation", async ({ passHour }) => {
    const phone = await startHeadlessRide();
    await phone.rideLegs(RIDING);
    const expectedEndedAtMs = Date.now();

    await passHour(phone);

    expect(await listSavedRides(phone)).toMatchObject([
      { endedAtMs: expectedEndedAtMs, metrics: { distanceM: 195 } },
    ]);
    expect(isTracking(phone)).toBe(false);
    expect(listReminders(phone)).toMatchObject([{ title: "Your ride finished itself" }]);
  });

  test("loses its notification when it is deleted", async () => {
    const phone = await startHeadlessRide();
    await phone.rideLegs(RIDING);
    await skipHour();
    const [ride] = await listSavedRides(phone);
    await phone.rider.uploadQueue.enqueueRideDeletion(ride.id);
    expect(listReminders(phone)).toEqual([]);
  });

  test("is not notified again at the next launch", async () => {
    const phone = await startHeadlessRide();
    await phone.rideLegs(RIDING);
    await skipHour();
    await phone.fakes.push.cancelAllReminders();
    await restartServices(phone);
    expect(listReminders(phone)).toEqual([]);
  });

  test("a moving ride does not finish when the clock is set 2 hours forward", async () => {
    const phone = await startHeadlessRide();
    await phone.rideLegs({ ...RIDING, seconds: 39 });
    jest.setSystemTime(Date.now() + 2 * HOUR_MS);
    await phone.rideLegs(RIDING);
    expect(getRecorderState(phone).ride).toMatchObject({ elapsedSeconds: 79, distanceM: 390 });
  });
});
