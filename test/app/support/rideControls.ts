import { DOUBLE_TAP_INTERVAL_MS } from "@kickwatt/client/src/features/recording/hooks/useDoubleTapGuard";
import { screen } from "@testing-library/react-native";
import { advanceTime, pressButton } from "./interactions";
import { launchSignedInApp, TestPhone } from "./TestPhone";

export async function startRide() {
  await pressButton("Start ride");
  await screen.findByRole("button", { name: "Finish" });
}

export async function launchRunningRide(...launchArguments: Parameters<typeof launchSignedInApp>) {
  const phone = await launchSignedInApp(...launchArguments);
  await startRide();
  return phone;
}

export async function launchRunningRideWithTerritory(cellIds: string[]) {
  const phone = new TestPhone();
  await phone.createSignedInRider();
  phone.server.stubResponse("GET /territory", {
    cellCount: cellIds.length,
    worldRank: null,
    cityRank: null,
    cellIds,
  });
  await phone.launchApp();
  await startRide();
  return phone;
}

/** Returns once the sheet accepts taps. */
export async function openFinishSheet() {
  await pressButton("Finish");
  await advanceTime(DOUBLE_TAP_INTERVAL_MS);
}

export async function finishRide() {
  await openFinishSheet();
  await pressButton("Save ride");
}

/** Records 1 km from Home and ends on the ride's report. */
export async function recordRide(phone: TestPhone) {
  await startRide();
  await phone.rideLegs({ seconds: 201, speedKmh: 18 });
  await finishRide();
}

/** Ends the process and lets downtimeMs pass without it. */
export function simulateDowntime(phone: TestPhone, downtimeMs: number) {
  const relaunchAtMs = Date.now() + downtimeMs;
  phone.killApp();
  jest.setSystemTime(relaunchAtMs);
}
