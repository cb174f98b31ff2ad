import { randomUUID } from "node:crypto";
import { getLaunchPath } from "@kickwatt/client/src/features/recording/startLink/core/launchPath";
import { FAKE_TAG_ID, STICKER_DELAY_MS } from "@kickwatt/dev/fakes/FakeNfcService";
import { simulateReturnToForeground } from "@kickwatt/dev/fakes/simulateForeground";
import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { createTestRide, createTestScooter } from "../inMemoryServer/fixtures";
import { advanceTime, pressButton } from "./support/interactions";
import { recordRide, startRide } from "./support/rideControls";
import { TestPhone } from "./support/TestPhone";

let phone;
let rider;

beforeEach(async () => {
  phone = new TestPhone();
  rider = await phone.createSignedInRider();
});

function getRunningRide() {
  return phone.services.recorder.store.getState().ride;
}

function addScooter(overrides) {
  const scooter = createTestScooter({ ownerId: rider.profile.id, nickname: "Weekender", ...overrides });
  phone.server.state.scooters.push(scooter);
  return scooter;
}

describe("the start link", () => {
  test("starts a ride from a cold app", async () => {
    await phone.launchApp("/link/start");

    expect(await screen.findByText("Finish")).toBeOnTheScreen();
  });

  test("starts a ride on the sticker's scooter from a warm app", async () => {
    const scooter = addScooter({});
    await phone.launchApp();

    act(() => router.navigate(`/link/start?scooter=${scooter.id}`));

    await screen.findByText("Finish");
    expect(getRunningRide().scooterId).toBe(scooter.id);
  });

  test("starts a ride offline", async () => {
    await phone.launchApp();
    await advanceTime(3000);
    phone.killApp();
    phone.fakes.network.store.setState({ isOnline: false });

    await phone.launchApp("/link/start");

    expect(await screen.findByText("Finish")).toBeOnTheScreen();
  });

  test("opens the running ride", async () => {
    await phone.launchApp();
    await startRide();
    const rideId = getRunningRide().id;

    await phone.restartApp(`/link/start?scooter=${randomUUID()}`);

    await screen.findByText("Finish");
    expect(getRunningRide().id).toBe(rideId);
  });

  test("shows Sign-in when signed out", async () => {
    await phone.fakes.sessionTokenStore.deleteToken();

    await phone.launchApp("/link/start");

    expect(await screen.findByText("Email me a sign-in link")).toBeOnTheScreen();
  });

  test("shows Garage setup without a scooter", async () => {
    phone.server.state.scooters = [];

    await phone.launchApp("/link/start");

    expect(await screen.findByLabelText("Search brand or model")).toBeOnTheScreen();
  });

  test.each([
    ["denied", "Kickwatt can't use your location"],
    ["approximate", "Precise location is off"],
    ["servicesOff", "Location is switched off"],
  ])("explains the location access %s", async (access, expectedTitle) => {
    phone.fakes.location.store.setState({ access });

    await phone.launchApp("/link/start");

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  test("starts the ride when the rider returns from the settings with access", async () => {
    phone.fakes.location.store.setState({ access: "denied" });
    await phone.launchApp("/link/start");
    await pressButton("Open settings");

    phone.fakes.location.store.setState({ access: "granted" });
    act(simulateReturnToForeground);

    expect(await screen.findByText("Finish")).toBeOnTheScreen();
  });

  test("starts nothing when the system replays it", async () => {
    await phone.launchApp(getLaunchPath({ url: "kickwatt://link/start", isReplayed: true }));

    await screen.findByText("Start ride");
    expect(getRunningRide()).toBeNull();
  });

  test("explains the sticker of a removed scooter or of another rider's", async () => {
    await phone.launchApp(`/link/start?scooter=${randomUUID()}`);

    expect(await screen.findByText("This sticker isn't for one of your scooters")).toBeOnTheScreen();
  });

  test("explains the sticker of a read-only scooter", async () => {
    await phone.launchApp(`/link/start?scooter=${addScooter({ active: false }).id}`);

    expect(await screen.findByText("Weekender is read-only")).toBeOnTheScreen();
  });
});

describe("writing a sticker", () => {
  const STICKER_BUTTON = /NFC sticker/;

  async function openStickerSheet(nfcState = {}) {
    phone.fakes.nfc.store.setState(nfcState);
    phone.server.stubResponse("PATCH /scooters/:id", rider.scooter);
    await phone.launchApp("/garage");
    await pressButton(STICKER_BUTTON);
  }

  test("waits for a sticker", async () => {
    await openStickerSheet();

    expect(screen.getByText("Hold your phone to the sticker")).toBeOnTheScreen();
  });

  test("writes the scooter's https start link", async () => {
    await openStickerSheet();
    await advanceTime(STICKER_DELAY_MS);

    expect(phone.fakes.nfc.store.getState().stickerUrl).toBe(
      `https://kickwatt.example/link/start?scooter=${rider.scooter.id}`,
    );
  });

  test("stores the tag id on the scooter", async () => {
    await openStickerSheet();
    await advanceTime(STICKER_DELAY_MS);

    expect(phone.server.listRequests("PATCH /scooters/:id")).toMatchObject([
      { body: { nfcTagId: FAKE_TAG_ID } },
    ]);
  });

  test.each([
    [{ outcome: "written" }, "Your sticker is ready"],
    [{ hardware: "off" }, "NFC is switched off"],
    [{ outcome: "cancelled" }, "Nothing was written"],
    [{ outcome: "readOnly" }, "This sticker is read-only"],
    [{ outcome: "tooSmall" }, "This sticker is too small"],
  ])("explains %j", async (nfcState, expectedTitle) => {
    await openStickerSheet(nfcState);
    await advanceTime(STICKER_DELAY_MS);

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  test("writes nothing after Cancel", async () => {
    await openStickerSheet();

    await pressButton("Cancel");
    await advanceTime(STICKER_DELAY_MS);

    expect(phone.fakes.nfc.store.getState().stickerUrl).toBeNull();
  });

  test("closes its sheet when the new sticker starts a ride", async () => {
    await openStickerSheet();
    await advanceTime(STICKER_DELAY_MS);

    act(() => router.navigate(`/link/start?scooter=${rider.scooter.id}`));

    await screen.findByText("Finish");
    expect(screen.queryByText("Your sticker is ready", { includeHiddenElements: true })).toBeNull();
  });

  test("is not offered without NFC hardware", async () => {
    phone.fakes.nfc.store.setState({ hardware: "absent" });

    await phone.launchApp("/garage");

    await screen.findByText("Commuter");
    expect(screen.queryByRole("button", { name: STICKER_BUTTON })).toBeNull();
  });
});

describe("the widget", () => {
  function addRide(overrides) {
    const ride = createTestRide({ ownerId: rider.profile.id, ...overrides });
    phone.server.state.rides.set(ride.id, ride);
  }

  test("shows this week's distance without last week's and rejected rides", async () => {
    addRide({ distanceM: 5000 });
    addRide({ distanceM: 2500, startedAt: "2026-06-15T14:00:00.000Z" });
    addRide({ distanceM: 9000, startedAt: "2026-06-13T12:00:00.000Z" });
    addRide({ distanceM: 9000, status: "rejected", rejectReason: "speed_too_high" });

    await phone.launchApp();
    await screen.findByText("Start ride");

    expect(phone.fakes.widgets.store.getState().content.headline).toBe("7.5 km");
  });

  test("shows no distance after sign-out", async () => {
    addRide({});
    await phone.launchApp();

    await act(() => phone.services.session.signOut());

    expect(phone.fakes.widgets.store.getState().content.headline).toBe("Kickwatt");
  });
});

describe("the error screen", () => {
  const renderError = new Error("MapView failed to render");

  /** Returns the path of a report whose map throws from now on. */
  async function prepareFailingScreen() {
    jest.spyOn(console, "error").mockImplementation(() => undefined);
    phone.fakes.MapView = jest.fn(() => null);
    await phone.launchApp();
    await recordRide(phone);
    await phone.restartApp();
    phone.fakes.MapView.mockImplementation(() => {
      throw renderError;
    });
    return `/rides/${[...phone.server.state.rides.keys()][0]}`;
  }

  test("reports the error", async () => {
    const failingPath = await prepareFailingScreen();

    act(() => router.push(failingPath));

    await screen.findByText("Something went wrong");
    expect(phone.fakes.crashReporter.store.getState().errors).toEqual([renderError]);
  });

  test("leads back to Home", async () => {
    await phone.restartApp(await prepareFailingScreen());

    await pressButton("Back to Kickwatt");

    expect(await screen.findByText("Start ride")).toBeOnTheScreen();
  });

  test("leads back to a ride that went on recording", async () => {
    const failingPath = await prepareFailingScreen();
    await startRide();
    act(() => router.push(failingPath));
    await screen.findByText(/Your ride is still being recorded/);
    await phone.rideLegs({ seconds: 21, speedKmh: 18 });

    await pressButton("Back to your ride");

    expect(await screen.findByLabelText("Distance: 0.10 km")).toBeOnTheScreen();
  });
});
