import { TRACK_ORIGIN } from "@kickwatt/core/testing/syntheticTrack";
import { listCrossedCells } from "@kickwatt/core/territory/cells";
import { HOUR_MS } from "@kickwatt/core/units/conversions";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { advanceTime, pressButton, pressControl } from "./support/interactions";
import { simulateDowntime, startRide } from "./support/rideControls";
import { launchSignedInApp, TestPhone } from "./support/TestPhone";

const mockWakeLock = { isHeld: false };

jest.mock("expo-keep-awake", () => ({
  useKeepAwake: () =>
    jest.requireActual("react").useEffect(() => {
      mockWakeLock.isHeld = true;
      return () => {
        mockWakeLock.isHeld = false;
      };
    }, []),
}));

const RIDING = { seconds: 11, speedKmh: 18 };
const STOP = { seconds: 7, speedKmh: 0 };
const TILE_LABEL_PATTERN = /^(Distance|Elapsed time|Average speed|Top speed|Moving time|Climb|Clock): /;

async function launchRunningRide(...launchArguments: Parameters<typeof launchSignedInApp>) {
  const phone = await launchSignedInApp(...launchArguments);
  await startRide();
  return phone;
}

function listTileLabels(): string[] {
  return screen.getAllByLabelText(TILE_LABEL_PATTERN).map((tile) => tile.props["aria-label"]);
}

describe("states", () => {
  test("searches for GPS before the first fix", async () => {
    await launchRunningRide();
    expect(screen.getByText("Finding GPS. Measuring starts in a moment.")).toBeOnTheScreen();
    expect(screen.getByLabelText("Speed unknown")).toBeOnTheScreen();
  });

  test("shows the speed and the figures while recording", async () => {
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
    expect(screen.getByText("GPS weak")).toBeOnTheScreen();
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
    { cellIds: listCrossedCells([[TRACK_ORIGIN]]), expectedText: "Pauses by itself when you stop" },
  ])("shows '$expectedText' with the unlocked cells $cellIds", async ({ cellIds, expectedText }) => {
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
    await phone.rideLegs({ seconds: 3, speedKmh: 6 });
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

  test("R9: opens into the same figures after process death", async () => {
    const phone = await launchRunningRide();
    await phone.rideLegs(RIDING);
    const expectedLabels = listTileLabels();
    simulateDowntime(phone, 0);
    await phone.launchApp();
    expect(listTileLabels()).toEqual(expectedLabels);
  });

  test("tells the rider at launch that a ride finished itself", async () => {
    const phone = await launchRunningRide();
    simulateDowntime(phone, HOUR_MS);
    await phone.launchApp();
    expect(screen.getByText("Your ride finished itself")).toBeOnTheScreen();
  });

  test("offers to start a ride when none is running", async () => {
    await launchSignedInApp();
    await screen.findByRole("button", { name: "Start ride" });
    act(() => router.navigate("/ride"));
    await pressButton("Start a ride");
    expect(await screen.findByRole("button", { name: "Finish" })).toBeOnTheScreen();
  });
});

describe("manual pause", () => {
  async function moveOffWhilePaused() {
    const phone = await launchRunningRide();
    await pressButton("Pause");
    await phone.rideLegs(RIDING);
    return phone;
  }

  test("asks a rider who moves off, and stays paused", async () => {
    await moveOffWhilePaused();
    expect(screen.getByText("Still paused. Resume?")).toBeOnTheScreen();
    expect(screen.getByText("Manual pause")).toBeOnTheScreen();
  });

  test("resumes from the question", async () => {
    await moveOffWhilePaused();
    await pressButton("Resume ride");
    expect(screen.getByText("Recording")).toBeOnTheScreen();
  });

  test("asks only once", async () => {
    const phone = await moveOffWhilePaused();
    await pressButton("Stay paused");
    await phone.rideLegs(STOP, RIDING);
    expect(screen.queryByText("Still paused. Resume?")).toBeNull();
  });
});

describe("on the handlebar", () => {
  test("the touch lock withstands a tap and the back gesture", async () => {
    await launchRunningRide();
    await pressButton("Lock the screen");
    await pressButton("Hold to unlock");
    act(() => router.back());
    expect(screen.getAllByRole("button", { disabled: false })).toEqual([
      screen.getByRole("button", { name: "Hold to unlock" }),
    ]);
  });

  test("holding the button unlocks the screen", async () => {
    await launchRunningRide();
    await pressButton("Lock the screen");
    fireEvent(screen.getByRole("button", { name: "Hold to unlock" }), "longPress");
    expect(screen.getByRole("button", { name: "Finish" })).toBeOnTheScreen();
  });

  test("the screen stays awake only while it is in front", async () => {
    await launchRunningRide();
    await pressButton("Minimize the ride");
    expect(mockWakeLock.isHeld).toBe(false);
    await pressButton("Open the running ride");
    expect(mockWakeLock.isHeld).toBe(true);
  });

  test("shows the speed alert that the rider set", async () => {
    const phone = await launchRunningRide();
    await pressButton("Ride options");
    fireEvent(screen.getByLabelText("Speed alert"), "valueChange", true);
    await pressButton("Lower the limit");
    await pressButton("Done");
    await phone.rideLegs({ seconds: 3, speedKmh: 25 });
    expect(screen.getByText("Above 24 km/h")).toBeOnTheScreen();
  });
});

describe("Finish sheet", () => {
  test("says that a ride of 29 points is too short", async () => {
    const phone = await launchRunningRide();
    await phone.rideLegs({ seconds: 29, speedKmh: 18 });
    await pressButton("Finish");
    expect(screen.getByText("Too short to be verified")).toBeOnTheScreen();
  });

  test.each(["Keep riding", "Discard"])("'%s' alone leaves the ride running", async (label) => {
    const phone = await launchRunningRide();
    await pressButton("Finish");
    await pressButton(label);
    expect(await phone.services.localRides.findRunningRide()).not.toBeNull();
  });

  test("a confirmed Discard returns to Home without a ride", async () => {
    await launchRunningRide();
    for (const label of ["Finish", "Discard", "Discard ride"]) await pressButton(label);
    expect(await screen.findByRole("button", { name: "Start ride" })).toBeOnTheScreen();
  });

  test("explains a save that fails", async () => {
    const phone = await launchRunningRide();
    jest.spyOn(await phone.database, "runAsync").mockRejectedValue(new Error("SQLITE_FULL"));
    await phone.rideLegs(RIDING);
    expect(screen.getByText("Your phone can't save right now")).toBeOnTheScreen();
    for (const label of ["Finish", "Save ride"]) await pressButton(label);
    expect(await screen.findByText(/couldn't be saved and is still running/)).toBeOnTheScreen();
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

    simulateDowntime(phone, 0);
    await phone.launchApp();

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
