import { PALETTES } from "@kickwatt/client/src/theme/tokens";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { createTestScooter } from "../inMemoryServer/fixtures";
import { listSavedRides } from "./support/headlessRide";
import { advanceTime, pressButton, pressControl } from "./support/interactions";
import { finishRide, launchRunningRide, startRide } from "./support/rideControls";
import { launchSignedInApp, TestPhone } from "./support/TestPhone";

async function enableOption(label: string) {
  await pressButton("Ride options");
  fireEvent(screen.getByLabelText(label), "valueChange", true);
  await advanceTime(0);
}

test("a ride moves whole to another scooter, also across a restart", async () => {
  const phone = new TestPhone();
  const { profile } = await phone.createSignedInRider({ isPro: true });
  const otherScooter = createTestScooter({ ownerId: profile.id, nickname: "Weekender" });
  phone.server.state.scooters.push(otherScooter);
  await phone.launchApp();
  await startRide();
  await phone.rideLegs({ seconds: 41, speedKmh: 18 });

  await pressButton("Ride options");
  await pressControl("radio", /^Weekender/);
  await phone.restartApp();
  await finishRide();

  expect(await listSavedRides(phone)).toMatchObject([
    { scooterId: otherScooter.id, metrics: { distanceM: 200 } },
  ]);
});

describe("the light screen", () => {
  test("gives the Ride screen the light theme", async () => {
    await launchRunningRide();
    await enableOption("Light screen");
    await pressButton("Done");
    expect(screen.getByText("Finish")).toHaveStyle({ color: PALETTES.light.onSurface });
  });

  test("leaves the other screens dark", async () => {
    await launchRunningRide();
    await enableOption("Light screen");
    for (const label of ["Done", "Minimize the ride"]) await pressButton(label);
    expect(screen.getByText("0.00 km · 0:00")).toHaveStyle({ color: PALETTES.dark.onSurface });
  });
});

test("switching tones on plays one", async () => {
  const phone = await launchRunningRide();
  await enableOption("Tones");
  expect(phone.fakes.tones.store.getState().playedTones).toEqual(["resume"]);
});

test("the speed alert says that it is silent without haptics and tones", async () => {
  const phone = await launchRunningRide();
  await act(async () => phone.rider.settingsStore.setState({ isHapticsEnabled: false }));
  await pressButton("Ride options");
  expect(screen.getByText("Only shows on the screen, because Haptics and Tones are off")).toBeOnTheScreen();
});

test.each(["denied", "undetermined"] as const)(
  "warns that notifications are off when the prompt leaves them %s",
  async (promptAnswer) => {
    const phone = await launchSignedInApp();
    phone.fakes.push.store.setState({ promptAnswer });
    await startRide();
    await pressButton("Ride options");
    expect(await screen.findByText(/can't warn you if recording stops/)).toBeOnTheScreen();
  },
);
