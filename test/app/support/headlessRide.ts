import type { Settings } from "@kickwatt/client/src/services/settings/settings";
import type { Profile } from "@kickwatt/core/schemas/profile";
import { HOUR_MS } from "@kickwatt/core/units/conversions";
import { AppState } from "react-native";
import { advanceTime } from "./interactions";
import { simulateDowntime } from "./rideControls";
import { TestPhone } from "./TestPhone";

/** Starts a ride on a 25 km/h scooter as with the screen off: the services run and no component is mounted. */
export async function startHeadlessRide(settings: Partial<Settings> = {}, profile: Partial<Profile> = {}) {
  AppState.currentState = "background";
  const phone = new TestPhone();
  phone.fakes.network.store.setState({ isOnline: false });
  await phone.createSignedInRider(profile);
  await phone.startServices();
  await phone.rider.settingsStore.setState(settings);
  await phone.services.recorder.startRide(phone.rider.profileId, "scooter", 25);
  return phone;
}

export async function restartServices(phone: TestPhone, downtimeMs = 0) {
  simulateDowntime(phone, downtimeMs);
  await phone.startServices();
}

/** Runs only the timers of the 10 s after the hour. */
export async function skipHour() {
  jest.setSystemTime(Date.now() + HOUR_MS);
  await advanceTime(10_000);
}

export function listSavedRides(phone: TestPhone) {
  return phone.services.localRides.listRecentRides(phone.rider.profileId, 0);
}
