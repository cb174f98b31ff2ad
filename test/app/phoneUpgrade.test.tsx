import { scooterKeys } from "@kickwatt/client/src/features/garage/api/scooters";
import { readFileSync } from "node:fs";
import path from "node:path";
import { DEFAULT_SETTINGS } from "@kickwatt/client/src/services/settings/settings";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { createTestRide } from "../inMemoryServer/fixtures";
import storedValues from "./fixtures/asyncStorage-1.1.0.json";
import { advanceTime } from "./support/interactions";
import { TestPhone } from "./support/TestPhone";

// Release 1.1.0 wrote both fixtures, offline, until STORED_AT_MS.
const STORED_AT_MS = 1781690480050;
const SCOOTER_ID = "f6a92c6e-5bca-4549-9481-48662e4027d5";
const PENDING_RIDE_ID = "c297d623-ce7c-4f53-9a4b-fa4387de4222";
const RUNNING_RIDE_ID = "04b15616-9787-4fb9-ae82-3ae070801e23";
const FRIEND_RIDE_ID = "f0ad38ff-6eb5-4b11-80bc-4eb1b3f1217b";

async function launchUpgradedApp({ isOnline }) {
  jest.setSystemTime(STORED_AT_MS + 60_000);
  const phone = new TestPhone();
  const { scooter } = await phone.createSignedInRider(storedValues.session.profile);
  scooter.id = SCOOTER_ID;
  phone.server.state.rides.set(FRIEND_RIDE_ID, createTestRide({ id: FRIEND_RIDE_ID }));
  await AsyncStorage.multiSet(
    Object.entries(storedValues).map(([key, value]) => [key, JSON.stringify(value)]),
  );
  const database = await phone.database;
  await database.execAsync(readFileSync(path.join(__dirname, "fixtures/sqlite-1.1.0.sql"), "utf8"));
  phone.fakes.network.store.setState({ isOnline });
  await phone.launchApp();
  return phone;
}

async function finishRunningRide(phone) {
  await act(() => phone.services.recorder.finishRide());
  await advanceTime(2000);
}

test("continues the running ride", async () => {
  const phone = await launchUpgradedApp({ isOnline: false });

  expect(phone.services.recorder.store.getState().ride).toMatchObject({
    id: RUNNING_RIDE_ID,
    distanceM: 200,
    pointCount: 41,
  });
});

test.each([
  ["queued", PENDING_RIDE_ID, 150],
  ["running", RUNNING_RIDE_ID, 200],
])("uploads the whole %s ride", async (_name, rideId, distanceM) => {
  const phone = await launchUpgradedApp({ isOnline: true });

  await finishRunningRide(phone);

  expect(phone.server.state.rides.get(rideId)).toMatchObject({ status: "verified", distanceM });
});

test("sends the queued volt", async () => {
  const phone = await launchUpgradedApp({ isOnline: true });

  expect(phone.server.state.rides.get(FRIEND_RIDE_ID)).toMatchObject({ voltCount: 1, hasVolted: true });
});

test("keeps the settings and adds the defaults of new ones", async () => {
  const phone = await launchUpgradedApp({ isOnline: false });

  expect(phone.rider.settingsStore.getState()).toEqual({
    ...DEFAULT_SETTINGS,
    theme: "light",
    speedAlertKmh: 22,
  });
});

test.each([
  ["/feed", "mara"],
  ["/garage", "Commuter"],
])("shows the cached %s offline", async (route, expectedText) => {
  await launchUpgradedApp({ isOnline: false });

  act(() => router.navigate(route));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test("gives a cached scooter its model's rating as maxSpeedKmh", async () => {
  const phone = await launchUpgradedApp({ isOnline: false });

  expect(phone.rider.queryClient.getQueryData(scooterKeys.list)).toMatchObject([{ maxSpeedKmh: 30 }]);
});
