import { HOUR_MS, MINUTE_MS } from "@kickwatt/core/units/conversions";
import { restartServices, startHeadlessRide } from "./support/headlessRide";
import { advanceTime } from "./support/interactions";
import { TestPhone } from "./support/TestPhone";

const RIDING = { seconds: 60, speedKmh: 18 };
const STOP = { seconds: 7, speedKmh: 0 };

async function switchLocationOff(phone: TestPhone) {
  phone.fakes.location.store.setState({ access: "servicesOff" });
  await phone.services.recorder.refreshTracking();
}

describe("the lock screen", () => {
  const getContent = (phone: TestPhone) => phone.fakes.lockScreen.store.getState().content;

  test("holds the state, distance, elapsed time and average speed, and nothing else", async () => {
    const phone = await startHeadlessRide();
    const startedAtMs = Date.now();
    await phone.rideLegs(RIDING);
    expect(getContent(phone)).toEqual({
      status: { label: "Recording", tone: "primary" },
      distance: { label: "Distance", value: "0.3", unit: "km" },
      elapsedTime: { label: "Elapsed time", value: "1", unit: "min" },
      averageSpeed: { label: "Average", value: "18.0", unit: "km/h" },
      timerStartMs: startedAtMs,
      expiry: { timeMs: startedAtMs + 4 * MINUTE_MS, label: "Recording stopped" },
    });
  });

  test("uses the rider's language and units", async () => {
    const phone = await startHeadlessRide({ language: "de" }, { units: "mi" });
    await phone.rideLegs(RIDING);
    expect(getContent(phone)?.averageSpeed).toEqual({ label: "Schnitt", value: "11,2", unit: "mph" });
  });

  test("is updated every 10 s", async () => {
    const phone = await startHeadlessRide();
    const showSpy = jest.spyOn(phone.fakes.lockScreen, "showRide");
    await phone.rideLegs(RIDING);
    expect(showSpy).toHaveBeenCalledTimes(6);
  });

  test.each([
    { expectedLabel: "Auto-paused", changeRide: (phone: TestPhone) => phone.rideLegs(STOP) },
    {
      expectedLabel: "Manual pause",
      changeRide: (phone: TestPhone) => phone.services.recorder.setManuallyPaused(true),
    },
    { expectedLabel: "No GPS", changeRide: () => advanceTime(10_000) },
    { expectedLabel: "Not recording", changeRide: switchLocationOff },
  ])("shows $expectedLabel", async ({ expectedLabel, changeRide }) => {
    const phone = await startHeadlessRide();
    await phone.rideLegs(RIDING);
    await changeRide(phone);
    expect(getContent(phone)?.status.label).toBe(expectedLabel);
  });

  test.each(["finishRide", "discardRide"] as const)("is cleared by %s", async (method) => {
    const phone = await startHeadlessRide();
    await phone.services.recorder[method]();
    expect(getContent(phone)).toBeNull();
  });

  test("is updated again after process death", async () => {
    const phone = await startHeadlessRide();
    await phone.rideLegs(RIDING);
    await restartServices(phone, 4 * MINUTE_MS);
    expect(getContent(phone)).toMatchObject({ distance: { value: "0.3" }, elapsedTime: { value: "5" } });
  });

  test("is cleared at a launch that finds the ride over", async () => {
    const phone = await startHeadlessRide();
    await restartServices(phone, HOUR_MS);
    expect(getContent(phone)).toBeNull();
  });

  test("is cleared at a launch without a signed-in rider", async () => {
    const phone = new TestPhone();
    const removeSpy = jest.spyOn(phone.fakes.lockScreen, "removeRide");
    await phone.startServices();
    expect(removeSpy).toHaveBeenCalled();
  });
});

describe("tones", () => {
  const listTones = (phone: TestPhone) => phone.fakes.tones.store.getState().playedTones;

  test("are off by default", async () => {
    const phone = await startHeadlessRide({ speedAlertKmh: 10 });
    await phone.rideLegs(RIDING, STOP, RIDING);
    expect(listTones(phone)).toEqual([]);
  });

  test("mark a pause and a resume", async () => {
    const phone = await startHeadlessRide({ areTonesEnabled: true });
    await phone.rideLegs(RIDING, STOP, RIDING);
    expect(listTones(phone)).toEqual(["pause", "resume"]);
  });

  test.each([
    { units: "km", expectedTones: ["split", "split"] },
    { units: "mi", expectedTones: ["split"] },
  ] as const)("mark each $units of 2.1 km", async ({ units, expectedTones }) => {
    const phone = await startHeadlessRide({ areTonesEnabled: true }, { units });
    await phone.rideLegs({ seconds: 305, speedKmh: 25 });
    expect(listTones(phone)).toEqual(expectedTones);
  });

  test("give the speed alert with haptics switched off", async () => {
    const phone = await startHeadlessRide({
      areTonesEnabled: true,
      isHapticsEnabled: false,
      speedAlertKmh: 15,
    });
    await phone.rideLegs(RIDING);
    expect(listTones(phone)).toEqual(["alert"]);
  });
});

describe("the 'Recording stopped' notification", () => {
  function findReminder(phone: TestPhone) {
    return phone.fakes.push.store.getState().reminders.find(({ title }) => title === "Recording stopped");
  }

  test("is due 3 minutes after the last fix of a killed process", async () => {
    const phone = await startHeadlessRide();
    await phone.rideLegs(RIDING);
    phone.killApp();
    expect(findReminder(phone)).toMatchObject({ fireAtMs: Date.now() + 3 * MINUTE_MS, path: "/ride" });
  });

  test.each([
    { fixes: "at a standstill", leg: { ...RIDING, speedKmh: 0 } },
    { fixes: "that are too inaccurate to store", leg: { ...RIDING, overrides: { accuracyM: 80 } } },
  ])("is postponed by fixes $fixes", async ({ leg }) => {
    const phone = await startHeadlessRide();
    await phone.rideLegs(leg);
    expect(findReminder(phone)?.fireAtMs).toBe(Date.now() + 3 * MINUTE_MS);
  });

  test("is not postponed while no fix arrives", async () => {
    const phone = await startHeadlessRide();
    await phone.rideLegs(RIDING);
    await advanceTime(MINUTE_MS);
    expect(findReminder(phone)?.fireAtMs).toBe(Date.now() + 2 * MINUTE_MS);
  });

  test("is scheduled 4 times a minute", async () => {
    const phone = await startHeadlessRide();
    const scheduleSpy = jest.spyOn(phone.fakes.push, "schedule");
    await phone.rideLegs(RIDING);
    expect(scheduleSpy).toHaveBeenCalledTimes(4);
  });

  test("is dismissed when fixes return after a tunnel", async () => {
    const phone = await startHeadlessRide();
    await phone.rideLegs(RIDING);
    const dismissSpy = jest.spyOn(phone.fakes.push, "dismissReminder");
    await phone.rideLegs({ ...RIDING, seconds: 200, isGap: true });
    expect(dismissSpy).toHaveBeenCalledWith(findReminder(phone)?.id);
  });

  test("is due 3 minutes after location is switched on again", async () => {
    const phone = await startHeadlessRide();
    await phone.rideLegs(RIDING);
    await switchLocationOff(phone);
    jest.setSystemTime(Date.now() + 5 * MINUTE_MS);
    phone.fakes.location.store.setState({ access: "granted" });
    await phone.services.recorder.refreshTracking();
    expect(findReminder(phone)?.fireAtMs).toBe(Date.now() + 3 * MINUTE_MS);
  });

  test("stays displayed through a background launch that receives no fix", async () => {
    const phone = await startHeadlessRide();
    await phone.rideLegs(RIDING);
    await restartServices(phone, 5 * MINUTE_MS);
    expect(findReminder(phone)?.fireAtMs).toBeLessThan(Date.now());
  });

  test("is postponed by the first fix of a background launch", async () => {
    const phone = await startHeadlessRide();
    await restartServices(phone, MINUTE_MS);
    await phone.rideLegs({ ...RIDING, seconds: 1 });
    expect(findReminder(phone)?.fireAtMs).toBe(Date.now() + 3 * MINUTE_MS);
  });

  test("is replaced by the location fault that a background launch finds", async () => {
    const phone = await startHeadlessRide();
    phone.fakes.location.store.setState({ access: "servicesOff" });
    await restartServices(phone, MINUTE_MS / 2);
    expect(phone.fakes.push.store.getState().reminders).toMatchObject([
      { title: "Location is switched off" },
    ]);
  });

  test.each([
    { cause: "Finish", changeRide: (phone: TestPhone) => phone.services.recorder.finishRide() },
    { cause: "Discard", changeRide: (phone: TestPhone) => phone.services.recorder.discardRide() },
    { cause: "Pause", changeRide: (phone: TestPhone) => phone.services.recorder.setManuallyPaused(true) },
    { cause: "a location fault", changeRide: switchLocationOff },
    { cause: "a launch after the ride", changeRide: (phone: TestPhone) => restartServices(phone, HOUR_MS) },
  ])("is cancelled by $cause", async ({ changeRide }) => {
    const phone = await startHeadlessRide();
    await phone.rideLegs(RIDING);
    await changeRide(phone);
    expect(findReminder(phone)).toBeUndefined();
  });
});
