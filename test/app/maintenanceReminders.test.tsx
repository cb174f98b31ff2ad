import type { LocalReminder } from "@kickwatt/client/src/ports/PushService";
import { act, screen, waitFor } from "@testing-library/react-native";
import { createGaragePhone, removeScooter } from "./support/garageFixtures";
import { pressButton } from "./support/interactions";
import { finishRide, startRide } from "./support/rideControls";

// A timestamp without an offset is parsed in the local time zone.
const TYRE_REMINDER = { title: "Tyre pressure due", fireAtMs: Date.parse("2026-06-24T09:00") };

/** The scooter's tyre pressure is due on 2026-06-24, and its brakes in 100 m. */
async function createReminderPhone() {
  const garage = await createGaragePhone();
  const { push } = garage.phone.fakes;
  push.store.setState({ permission: "granted" });
  garage.addItem("tyrePressure");
  const brakes = garage.addItem("brakes", { distanceSinceDoneKm: 299.9 });

  function expectReminders(expectedReminders: Partial<LocalReminder>[]) {
    return waitFor(() => expect(push.store.getState().reminders).toMatchObject(expectedReminders));
  }
  return { ...garage, push, brakes, expectReminders };
}

test("a tap on a reminder opens the Scooter page", async () => {
  const { phone, push, expectReminders } = await createReminderPhone();
  await phone.launchApp();
  await expectReminders([TYRE_REMINDER]);

  act(() => push.messages.emitEvent({ path: push.store.getState().reminders[0].path, isOpened: true }));

  expect(await screen.findByText("Every 14 days · due in 7 days")).toBeOnTheScreen();
});

test("the ride that reaches a distance interval fires its reminder", async () => {
  const { phone, brakes, expectReminders } = await createReminderPhone();
  await phone.launchApp();
  await expectReminders([TYRE_REMINDER]);
  await startRide();
  await phone.rideLegs({ seconds: 40, speedKmh: 18 });
  brakes.distanceSinceDoneKm = 300.1;

  await finishRide();

  await expectReminders([{ title: "Brakes due" }, TYRE_REMINDER]);
});

test("a fired reminder does not fire again after a restart", async () => {
  const { phone, push, brakes, expectReminders } = await createReminderPhone();
  brakes.distanceSinceDoneKm = 300;
  await phone.launchApp();
  await expectReminders([{ title: "Brakes due" }, TYRE_REMINDER]);
  push.store.setState({ reminders: [] });

  await phone.restartApp();

  await expectReminders([TYRE_REMINDER]);
});

test("Mark as done replaces the item's reminder", async () => {
  const { openScooterPage, expectReminders } = await createReminderPhone();
  await openScooterPage();
  await expectReminders([TYRE_REMINDER]);

  await pressButton(/^Tyre pressure,/);
  await pressButton("Mark as done");

  await expectReminders([{ ...TYRE_REMINDER, fireAtMs: Date.parse("2026-07-01T09:00") }]);
});

test("the warranty's reminder comes 30 days before its end and opens its tab", async () => {
  const { phone, scooter, expectReminders } = await createReminderPhone();
  scooter.warrantyEnd = "2026-12-31";

  await phone.launchApp();

  const path = `/scooters/${scooter.id}?tab=warranty`;
  await expectReminders([TYRE_REMINDER, { path, fireAtMs: Date.parse("2026-12-01T09:00") }]);
});

test("sign-in rebuilds the reminders that sign-out cancelled", async () => {
  const { phone, account, expectReminders } = await createReminderPhone();
  await phone.launchApp();
  await expectReminders([TYRE_REMINDER]);
  await act(() => phone.services.session.signOut());
  await expectReminders([]);

  await act(() => phone.services.session.signIn(phone.server.state.createSession(account)));

  await expectReminders([TYRE_REMINDER]);
});

test("reminders whose time passes while the rider is signed out fire at sign-in", async () => {
  const { phone, account, scooter, expectReminders } = await createReminderPhone();
  scooter.warrantyEnd = "2026-07-25";
  await phone.launchApp();
  await expectReminders([TYRE_REMINDER, { title: "Warranty ends in 30 days" }]);
  await act(() => phone.services.session.signOut());
  jest.setSystemTime(Date.parse("2026-06-30T12:00"));

  await act(() => phone.services.session.signIn(phone.server.state.createSession(account)));

  await expectReminders([TYRE_REMINDER, { title: "Warranty ends in 25 days" }]);
});

test("a reminder that fired before a sign-out does not fire at sign-in", async () => {
  const { phone, account, brakes, expectReminders } = await createReminderPhone();
  brakes.distanceSinceDoneKm = 300;
  await phone.launchApp();
  await expectReminders([{ title: "Brakes due" }, TYRE_REMINDER]);
  await act(() => phone.services.session.signOut());

  await act(() => phone.services.session.signIn(phone.server.state.createSession(account)));

  await expectReminders([TYRE_REMINDER]);
});

test("muting maintenance notifications cancels the reminders", async () => {
  const { phone, expectReminders } = await createReminderPhone();
  await phone.launchApp();
  await expectReminders([TYRE_REMINDER]);

  await act(() => phone.rider.settingsStore.setState({ mutedNotifications: ["maintenance"] }));

  await expectReminders([]);
});

test("removing the scooter cancels its reminders", async () => {
  const { phone, expectReminders } = await createReminderPhone();
  await phone.launchApp("/garage");
  await expectReminders([TYRE_REMINDER]);

  await removeScooter();

  await expectReminders([]);
});

test("Turn on asks for the permission and then schedules the reminders", async () => {
  const { push, openScooterPage, expectReminders } = await createReminderPhone();
  push.store.setState({ permission: "undetermined" });
  await openScooterPage();

  await pressButton("Turn on");

  await expectReminders([TYRE_REMINDER]);
});
