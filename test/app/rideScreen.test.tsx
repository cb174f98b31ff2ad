import * as statModule from "@kickwatt/client/src/components/Stat";
import { TRACK_ORIGIN } from "@kickwatt/core/testing/syntheticTrack";
import { h3 } from "@kickwatt/core/territory/h3";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { advanceTime, pressButton, pressControl } from "./support/interactions";
import { launchRunningRide, launchRunningRideWithTerritory } from "./support/rideControls";
import { launchSignedInApp } from "./support/TestPhone";

const RIDING = { seconds: 11, speedKmh: 18 };
const STOP = { seconds: 7, speedKmh: 0 };
const TILE_LABEL_PATTERN = /^(Distance|Elapsed time|Average speed|Top speed|Moving time|Climb|Clock): /;

function listTileLabels(): string[] {
  return screen.getAllByLabelText(TILE_LABEL_PATTERN).map((tile) => tile.props["aria-label"]);
}

describe("states", () => {
  test("searches for GPS before the first fix", async () => {
    await launchRunningRide();
    expect(screen.getByText("Finding GPS. Measuring starts in a moment.")).toBeOnTheScreen();
    expect(screen.getByLabelText("Speed unknown")).toBeOnTheScreen();
  });

  test("shows the speed and the metrics while recording", async () => {
    const phone = await launchRunningRide();
    await phone.rideLegs(RIDING);
    expect(screen.getByLabelText("Speed: 18 km/h")).toBeOnTheScreen();
    expect(listTileLabels()).toEqual([
      "Distance: 0.05 km",
      "Elapsed time: 0:11",
      "Average speed: 18.0 km/h",
      "Top speed: 18.0 km/h",
    ]);
  });

  test("a fix renders only the tiles whose text changed", async () => {
    const renderSpy = jest.spyOn(statModule, "Stat");
    const phone = await launchRunningRide();
    await phone.rideLegs(RIDING, STOP);
    renderSpy.mockClear();
    await phone.rideLegs({ ...STOP, seconds: 1 });
    const renderedTiles = renderSpy.mock.calls.map(([{ label, value }]) => `${label}: ${value}`);
    expect(renderedTiles.filter((text) => TILE_LABEL_PATTERN.test(text))).toEqual(["Elapsed time: 0:19"]);
  });

  test("shows mph to a rider who uses miles", async () => {
    const phone = await launchRunningRide({ units: "mi" });
    await phone.rideLegs(RIDING);
    expect(screen.getByLabelText("Speed: 11 mph")).toBeOnTheScreen();
  });

  test("shows the duration of an auto-pause", async () => {
    const phone = await launchRunningRide();
    await phone.rideLegs(RIDING, STOP);
    expect(screen.getByText("Stopped for 0:07 · resumes when you ride on")).toBeOnTheScreen();
  });

  test("R3: shows weak GPS without a speed or a pause", async () => {
    const phone = await launchRunningRide();
    await phone.rideLegs(RIDING, { seconds: 15, speedKmh: 20, overrides: { accuracyM: 45 } });
    expect(screen.getByLabelText("GPS weak")).toBeOnTheScreen();
    expect(screen.getByLabelText("Speed unknown")).toBeOnTheScreen();
    expect(screen.getByText("Recording")).toBeOnTheScreen();
  });

  test("says that the ride is still running when fixes stop", async () => {
    const phone = await launchRunningRide();
    await phone.rideLegs(RIDING);
    await advanceTime(7000);
    expect(screen.getByText("Looking for GPS. Your ride is still running.")).toBeOnTheScreen();
  });

  test("gives a completed kilometre with its time", async () => {
    const phone = await launchRunningRide();
    await phone.rideLegs(RIDING, { seconds: 180, speedKmh: 18, isGap: true }, RIDING);
    expect(screen.getByText("Kilometre 1 in 3:20")).toBeOnTheScreen();
  });

  test.each([
    { cellIds: [], expectedText: "1 new hexagon so far" },
    {
      cellIds: [h3.latLngToCell(TRACK_ORIGIN.lat, TRACK_ORIGIN.lon, 9)],
      expectedText: "Pauses by itself when you stop",
    },
  ])("shows '$expectedText' with the unlocked cells $cellIds", async ({ cellIds, expectedText }) => {
    const phone = await launchRunningRideWithTerritory(cellIds);
    await phone.rideLegs({ seconds: 14, speedKmh: 6 });
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test("leads to the settings when location is switched off", async () => {
    const phone = await launchRunningRide();
    phone.fakes.location.store.setState({ access: "servicesOff" });
    await advanceTime(5000);
    await pressButton("Open settings");
    expect(screen.getByText("Location is switched off")).toBeOnTheScreen();
    expect(phone.fakes.location.openedSettingsCount).toBe(1);
  });

  test("shows No GPS as soon as location is found switched off", async () => {
    const phone = await launchRunningRide();
    await phone.rideLegs({ seconds: 3, speedKmh: 18 });
    phone.fakes.location.store.setState({ access: "servicesOff" });
    await act(() => phone.services.recorder.refreshTracking());
    expect(screen.getByLabelText("No GPS")).toBeOnTheScreen();
  });

  test("R9: opens into the same metrics after process death", async () => {
    const phone = await launchRunningRide();
    await phone.rideLegs(RIDING);
    const expectedLabels = listTileLabels();
    await phone.restartApp();
    expect(listTileLabels()).toEqual(expectedLabels);
  });

  test("says that the phone cannot save", async () => {
    const phone = await launchRunningRide();
    jest.spyOn(await phone.database, "runAsync").mockRejectedValue(new Error("SQLITE_FULL"));
    await phone.rideLegs(RIDING);
    expect(screen.getByText("Your phone can't save right now")).toBeOnTheScreen();
  });

  test("offers to start a ride when none is running", async () => {
    await launchSignedInApp();
    await screen.findByRole("button", { name: "Start ride" });
    act(() => router.navigate("/ride"));
    await pressButton("Start a ride");
    expect(await screen.findByRole("button", { name: "Finish" })).toBeOnTheScreen();
  });
});

test("a start that fails after the permission prompt returns to Home", async () => {
  const phone = await launchSignedInApp();
  phone.fakes.location.store.setState({ access: "undetermined" });
  jest.spyOn(phone.fakes.location, "startTracking").mockRejectedValue(new Error("E_LOCATION_UNAVAILABLE"));
  await pressButton("Start ride");

  await pressButton("Continue");

  expect(await screen.findByRole("button", { name: "Start ride" })).toBeOnTheScreen();
});

describe("the ride bar", () => {
  async function minimizeRide() {
    const phone = await launchRunningRide();
    await phone.rideLegs(RIDING);
    await pressButton("Minimize the ride");
    return phone;
  }

  const getBar = () => screen.getByRole("button", { name: "Open the running ride" });

  test("shows lost GPS", async () => {
    await minimizeRide();
    await advanceTime(7000);
    expect(getBar()).toHaveTextContent(/^No GPS/);
  });

  test("does not say Recording while location is switched off", async () => {
    const phone = await minimizeRide();
    phone.fakes.location.store.setState({ access: "servicesOff" });
    await act(() => phone.services.recorder.refreshTracking());
    expect(getBar()).toHaveTextContent(/^Not recording.*Location is switched off$/);
  });
});

describe("tile layout", () => {
  test("a Pro rider's layout is kept across a restart", async () => {
    const phone = await launchRunningRide({ isPro: true });
    await pressButton("Ride options");
    await pressButton(/^Customize tiles/);
    await pressControl("radio", "Top speed, position 4 of 4");
    await pressButton("Climb");
    fireEvent(screen.getByRole("radio", { name: /^Climb/ }), "accessibilityAction", {
      nativeEvent: { actionName: "moveEarlier" },
    });
    await advanceTime(0);

    await phone.restartApp();

    expect(listTileLabels()).toEqual([
      "Distance: 0.00 km",
      "Elapsed time: 0:00",
      "Climb: 0 m",
      "Average speed: 0.0 km/h",
    ]);
  });

  test("a free rider gets the default tiles despite a stored layout", async () => {
    const phone = await launchRunningRide();
    await act(async () =>
      phone.rider.settingsStore.setState({ rideTiles: ["clock", "climb", "distance", "topSpeed"] }),
    );
    expect(listTileLabels()[0]).toBe("Distance: 0.00 km");
  });

  test("a free rider is offered Pro instead of the editor", async () => {
    await launchRunningRide();
    await pressButton("Ride options");
    await pressButton(/^Customize tiles/);
    expect(screen.getByRole("button", { name: "Unlock with Pro" })).toBeOnTheScreen();
  });
});
