import { randomUUID } from "node:crypto";
import { DocumentRepository } from "@kickwatt/client/src/features/garage/documents/DocumentRepository";
import { verifyRide } from "@kickwatt/core/ride/verifyRide";
import { MINUTE_MS } from "@kickwatt/core/units/conversions";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act } from "@testing-library/react-native";
import { simulateTimeout } from "../../inMemoryServer/InMemoryServer";
import { createSteadyRecording } from "../../support/createSteadyRecording";
import { TestPhone } from "./TestPhone";

async function storePendingRide(
  { services: { runningRides }, rider: { profileId } }: TestPhone,
  scooterId: string,
) {
  const recording = createSteadyRecording({ distanceM: 1200, startedAtMs: Date.now() - 10 * MINUTE_MS });
  const ride = { ...recording, id: randomUUID(), profileId, scooterId, fixOffsetMs: 0, clockOffsetMs: 0 };
  await runningRides.insertRunningRide(ride);
  await runningRides.insertPoints(ride.id, recording.points);
  await runningRides.finishRide(ride, recording.endedAtMs, verifyRide(recording));
  return ride.id;
}

/** Opens Settings for a rider with a pending ride, a document, a cached response, a setting and a reminder. */
export async function launchRiderWithLocalData() {
  const phone = new TestPhone();
  const { profile, scooter, account } = await phone.createSignedInRider();
  phone.server.overrideRoute("POST /rides", simulateTimeout);
  await phone.launchApp("/settings");

  const rideId = await storePendingRide(phone, scooter.id);
  const { fileName } = await phone.fakes.photos.importPhoto();
  await new DocumentRepository(phone.services, profile.id).addDocument({
    scooterId: scooter.id,
    type: "invoice",
    fileName,
  });
  await phone.rider.responseCache.writeResponse("territory", { cellCount: 3 });
  await phone.fakes.push.schedule({
    id: "reminder",
    title: "Brakes",
    body: "Due",
    fireAtMs: Date.now(),
    path: "/garage",
  });
  await act(async () => {
    await phone.rider.settingsStore.setState({ theme: "light" });
    await phone.rider.queryClient.invalidateQueries();
  });
  return { phone, profile, account, rideId };
}

/** The names of the stores on the phone that hold data of profileId. The phone must have no other rider. */
export async function listStoredData(phone: TestPhone, profileId: string) {
  const database = await phone.database;
  const storeNames = [];
  for (const { name } of await database.getAllAsync(
    "SELECT name FROM sqlite_master WHERE type = 'table'",
    [],
  )) {
    if ((await database.getAllAsync(`SELECT 1 FROM ${name}`, [])).length > 0) storeNames.push(name);
  }
  for (const [key, value] of await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())) {
    if (`${key}${value}`.includes(profileId)) storeNames.push(key);
  }
  if (phone.fakes.photos.store.getState().fileNames.length > 0) storeNames.push("photos");
  if (phone.fakes.push.store.getState().reminders.length > 0) storeNames.push("reminders");
  if (await phone.fakes.sessionTokenStore.readToken()) storeNames.push("sessionToken");
  return storeNames;
}
