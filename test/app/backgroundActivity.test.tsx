import type { Settings } from "@kickwatt/client/src/services/settings/settings";
import { act } from "@testing-library/react-native";
import { AppState } from "react-native";
import { launchRideOwnerApp, RIDE_TITLE, waitForPoll } from "./support/activityFixtures";
import { startRide } from "./support/rideControls";
import type { TestPhone } from "./support/TestPhone";

async function launchWithNotifications(settings: Partial<Settings> = {}) {
  const app = await launchRideOwnerApp();
  app.phone.fakes.push.store.setState({ permission: "granted" });
  await act(async () => app.phone.rider.settingsStore.setState(settings));
  await app.phone.restartApp();
  await waitForPoll();
  return app;
}

/** Runs the task in a headless start. Returns the activity notifications that it posted. */
async function runTaskWhileClosed(phone: TestPhone) {
  const { push, backgroundTask } = phone.fakes;
  phone.killApp();
  push.store.setState({ reminders: [] });
  await phone.startServices();
  await backgroundTask.runTask();
  return push.store.getState().reminders.filter(({ id }) => id === "activity");
}

afterEach(() => {
  AppState.currentState = "active";
});

test("posts one notification for the volts that arrived meanwhile", async () => {
  const { phone, ride, addVolt } = await launchWithNotifications();
  addVolt("jonas");
  addVolt("mara");

  expect(await runTaskWhileClosed(phone)).toMatchObject([
    { title: "mara and jonas gave you volts", body: `${RIDE_TITLE} · 8.4 km`, path: `/rides/${ride.id}` },
  ]);
});

test("uses the rider's language setting", async () => {
  const { phone, addVolt } = await launchWithNotifications({ language: "de" });
  addVolt("mara");

  expect(await runTaskWhileClosed(phone)).toMatchObject([{ title: "Ein Volt von mara" }]);
});

test("a second run posts nothing for the same volt", async () => {
  const { phone, addVolt } = await launchWithNotifications();
  addVolt("mara");
  await runTaskWhileClosed(phone);

  expect(await runTaskWhileClosed(phone)).toEqual([]);
});

test("posts nothing for a volt that a toast announced", async () => {
  const { phone, receiveVolt } = await launchWithNotifications();
  await receiveVolt();

  expect(await runTaskWhileClosed(phone)).toEqual([]);
});

test("no toast repeats a notification", async () => {
  const { phone, addVolt, listToastMessages } = await launchWithNotifications();
  addVolt("mara");
  await runTaskWhileClosed(phone);

  await phone.restartApp();
  await waitForPoll();

  expect(listToastMessages()).toEqual([]);
});

test("screens that mount in a background launch leave the volt to the task", async () => {
  const { phone, addVolt } = await launchWithNotifications();
  addVolt("mara");
  AppState.currentState = "background";

  await phone.restartApp();
  await waitForPoll();

  expect(await runTaskWhileClosed(phone)).toHaveLength(1);
});

test("posts nothing when volts are muted", async () => {
  const { phone, addVolt } = await launchWithNotifications({ mutedNotifications: ["volts"] });
  addVolt("mara");

  expect(await runTaskWhileClosed(phone)).toEqual([]);
});

test("posts nothing during a ride", async () => {
  const { phone, addVolt } = await launchWithNotifications();
  await startRide();
  addVolt("mara");

  expect(await runTaskWhileClosed(phone)).toEqual([]);
});

test("a run without a connection leaves the volt to the next run", async () => {
  const { phone, addVolt } = await launchWithNotifications();
  addVolt("mara");
  act(() => phone.fakes.network.store.setState({ isOnline: false }));
  await runTaskWhileClosed(phone);
  phone.fakes.network.store.setState({ isOnline: true });

  expect(await runTaskWhileClosed(phone)).toHaveLength(1);
});

test("the task is not scheduled without the permission", async () => {
  const { phone } = await launchRideOwnerApp();

  expect(phone.fakes.backgroundTask.isScheduled).toBe(false);
});

test("signing out cancels the task", async () => {
  const { phone } = await launchWithNotifications();

  await act(() => phone.services.session.signOut());

  expect(phone.fakes.backgroundTask.isScheduled).toBe(false);
});
