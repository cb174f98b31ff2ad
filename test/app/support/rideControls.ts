import { screen } from "@testing-library/react-native";
import { pressButton } from "./interactions";
import { launchSignedInApp, type TestPhone } from "./TestPhone";

export async function startRide() {
  await pressButton("Start ride");
  await screen.findByRole("button", { name: "Finish" });
}

export async function launchRunningRide(...launchArguments: Parameters<typeof launchSignedInApp>) {
  const phone = await launchSignedInApp(...launchArguments);
  await startRide();
  return phone;
}

export async function finishRide() {
  await pressButton("Finish");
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
