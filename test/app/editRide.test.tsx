import { HOUR_MS } from "@kickwatt/core/units/conversions";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { createTestScooter } from "../inMemoryServer/fixtures";
import { createBusTripRecording } from "../support/createBusTripRecording";
import { advanceTime, enterText, pressButton, pressControl } from "./support/interactions";
import {
  openRoute,
  setOnline,
  storeLocalRide,
  updateServerRide,
  uploadRemoteRide,
} from "./support/storedRides";
import { launchSignedInApp } from "./support/TestPhone";

const createBusTrip = (busSpeedKmh?: number) => createBusTripRecording(Date.now() - HOUR_MS, busSpeedKmh);

async function openReport({
  recording = createBusTrip(),
  storeRide = storeLocalRide,
  serverChanges = {},
} = {}) {
  const phone = await launchSignedInApp();
  const rideId = await storeRide(phone, recording);
  updateServerRide(phone, rideId, serverChanges);
  await advanceTime(1000);
  await openRoute(`/rides/${rideId}`);
  return { phone, rideId, getServerRide: () => phone.server.state.rides.get(rideId) };
}

async function openEditor(options?: Parameters<typeof openReport>[0]) {
  const report = await openReport(options);
  await pressButton("More actions");
  await pressButton("Edit ride");
  return report;
}

async function setSwitch(name: string | RegExp, value: boolean) {
  fireEvent(await screen.findByRole("switch", { name }), "valueChange", value);
  await advanceTime(0);
}

async function saveAndConfirm(buttonName: string | RegExp = /^Save/) {
  await pressButton(buttonName);
  await pressButton("Change ride");
  await advanceTime(1000);
}

async function enterTitle(title: string) {
  await enterText("Title", title);
  await pressButton("Done");
}

describe("Edit ride", () => {
  test("lists the parts with the bus switched off", async () => {
    await openEditor();

    const switches = await screen.findAllByRole("switch");

    // Android's native switch calls its value "on".
    expect(switches.map(({ props }) => [props.accessibilityLabel, props.value ?? props.on])).toEqual([
      [expect.stringMatching(/^Ride, 1.5 km/), true],
      [expect.stringMatching(/^Bus, train or car, 5.0 km, .* up to 60 km\/h$/), false],
      [expect.stringMatching(/^Ride, 1.0 km/), true],
    ]);
  });

  test("shows the new distance in the report while offline, also after a restart", async () => {
    const { phone, rideId } = await openEditor();
    await setOnline(phone, false);
    await setSwitch(/^Ride, 1.0 km/, false);
    await saveAndConfirm("Save 1.5 km");

    await phone.restartApp(`/rides/${rideId}`);

    expect(await screen.findByLabelText("Distance: 1.5 km")).toBeOnTheScreen();
    expect(screen.getByText(/^Your change is saved on this phone/)).toBeOnTheScreen();
  });

  test("edits a ride that another phone recorded", async () => {
    const { getServerRide } = await openEditor({ storeRide: uploadRemoteRide });
    await setSwitch(/^Ride, 1.5 km/, false);

    await saveAndConfirm();

    expect(getServerRide().distanceM).toBeCloseTo(1000, -1);
  });

  test("turns a rejected ride verified when its train is switched off", async () => {
    const { getServerRide } = await openReport({ recording: { ...createBusTrip(180), excludedRanges: [] } });
    await screen.findByText("Rejected");
    await pressButton("Edit");
    await setSwitch(/^Bus, train or car/, false);

    await saveAndConfirm("Save 2.5 km");

    expect(getServerRide().status).toBe("verified");
    expect(await screen.findByText("Verified")).toBeOnTheScreen();
  });

  test("moves a handle by 2% of the recording for a screen reader's swipe", async () => {
    await openEditor();
    fireEvent(await screen.findByLabelText("Speed over time"), "layout", {
      nativeEvent: { layout: { width: 300, height: 76 } },
    });

    fireEvent(screen.getByLabelText("Start of the ride"), "accessibilityAction", {
      nativeEvent: { actionName: "increment" },
    });

    // 21 s of 1,049 s, at 5 m/s.
    expect(screen.getByLabelText("Start of the ride")).toHaveAccessibilityValue({ text: /, 2.(39|40) km$/ });
  });

  test("Reset restores the whole recording", async () => {
    const { getServerRide } = await openEditor();
    await pressButton(/^Reset/);

    await saveAndConfirm("Save 7.5 km");

    expect(getServerRide().excludedRanges).toEqual([]);
  });

  test("does not save a ride with every part switched off", async () => {
    await openEditor();

    await setSwitch(/^Ride, 1.5 km/, false);
    await setSwitch(/^Ride, 1.0 km/, false);

    expect(screen.getByText("Keep at least 50 m, or delete the ride.")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Save 0.0 km" })).toBeDisabled();
  });

  test("says that badges may be withdrawn before it changes the distance", async () => {
    await openEditor();
    await setSwitch(/^Ride, 1.0 km/, false);

    await pressButton(/^Save/);

    expect(screen.getByText(/badges that depend on this ride may be withdrawn/)).toBeOnTheScreen();
  });

  test("moves the ride to another scooter", async () => {
    const { phone, getServerRide } = await openEditor();
    const scooter = createTestScooter({ ownerId: phone.rider.profileId, nickname: "Weekender" });
    phone.server.state.scooters.push(scooter);
    await act(() => phone.rider.queryClient.invalidateQueries());
    await pressButton(/^Scooter: /);
    await pressControl("radio", /^Weekender/);

    await saveAndConfirm();

    expect(getServerRide().scooterId).toBe(scooter.id);
  });

  test("sends only the title when another phone changed the ranges meanwhile", async () => {
    const { phone, rideId } = await openEditor();
    updateServerRide(phone, rideId, { excludedRanges: [] });
    await act(() => phone.rider.queryClient.invalidateQueries());
    await pressButton(/^Title: /);
    await enterTitle("To work");

    await pressButton(/^Save/);

    expect(phone.server.listRequests("PATCH /rides/:id").map(({ body }) => body)).toEqual([
      { title: "To work", editedAt: expect.any(String) },
    ]);
  });

  test("offers only the title for a ride of a closed season", async () => {
    await openEditor({ serverChanges: { isSeasonClosed: true } });

    expect(await screen.findByText(/season has closed/)).toBeOnTheScreen();
    expect(screen.queryByRole("switch")).not.toBeOnTheScreen();
  });
});

describe("the report's menu", () => {
  test.each([
    ["  To   work ", "To work"],
    ["<b>{{count}} $t(report)</b>", "<b>{{count}} $t(report)</b>"],
  ])("stores and shows the title %j as %j", async (typedTitle, expectedTitle) => {
    const { getServerRide } = await openReport();
    await pressButton("More actions");
    await pressButton("Change title");

    await enterTitle(typedTitle);

    expect(await screen.findByRole("heading", { name: expectedTitle })).toBeOnTheScreen();
    expect(getServerRide().title).toBe(expectedTitle);
  });

  test("restores the default title for a blank one", async () => {
    const { getServerRide } = await openReport({ serverChanges: { title: "To work" } });
    await pressButton("Title: To work");

    await enterTitle(" ");

    expect(getServerRide().title).toBeNull();
  });

  test("hides a ride, and says that totals and rankings still count it", async () => {
    const { getServerRide } = await openReport();
    await pressButton("More actions");

    await setSwitch("Hide from others", true);

    expect(getServerRide().isHiddenFromOthers).toBe(true);
    expect(screen.getByText(/heat map. Totals and rankings still count it/)).toBeOnTheScreen();
  });
});

test("the report says why an edit was refused, also after a restart", async () => {
  const { phone, rideId } = await openEditor();
  await setSwitch(/^Ride, 1.0 km/, false);
  await pressButton(/^Save/);
  updateServerRide(phone, rideId, { isSeasonClosed: true });
  await pressButton("Change ride");

  await phone.restartApp(`/rides/${rideId}`);

  expect(await screen.findByText(/^This ride's season has closed/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Distance: 2.5 km")).toBeOnTheScreen();
});
