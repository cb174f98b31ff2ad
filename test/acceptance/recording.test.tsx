import { act, screen } from "@testing-library/react-native";
import { pressButton } from "../app/support/interactions";
import { recordRide, startRide } from "../app/support/rideControls";
import { launchSignedInApp } from "../app/support/TestPhone";

test("acceptance 2: with the permission denied, Start shows the explanation and creates no ride", async () => {
  const phone = await launchSignedInApp();
  phone.fakes.location.store.setState({ access: "denied" });

  await pressButton("Start ride");

  expect(await screen.findByText("Kickwatt can't use your location")).toBeOnTheScreen();
  expect(await phone.services.runningRides.findRunningRide()).toBeNull();
});

test("acceptance 3: 6 s stationary shows Auto-paused, then 3 s above 5 km/h shows Recording", async () => {
  const phone = await launchSignedInApp();
  await startRide();

  await phone.rideLegs({ seconds: 10, speedKmh: 15 }, { seconds: 6, speedKmh: 0 });
  expect(screen.getByText("Auto-paused")).toBeOnTheScreen();

  await phone.rideLegs({ seconds: 3, speedKmh: 6 });
  expect(screen.getByText("Recording")).toBeOnTheScreen();
});

test("acceptance 4: a ride in airplane mode is Pending, and Verified within 2 minutes of reconnecting", async () => {
  const phone = await launchSignedInApp();
  await screen.findByRole("button", { name: "Start ride" });
  act(() => phone.fakes.network.store.setState({ isOnline: false }));

  await recordRide(phone);
  expect(await screen.findByText("Pending")).toBeOnTheScreen();
  expect(await screen.findByLabelText("Distance: 1.0 km")).toBeOnTheScreen();

  act(() => phone.fakes.network.store.setState({ isOnline: true }));
  expect(await screen.findByText("Verified", {}, { timeout: 120_000 })).toBeOnTheScreen();
});
