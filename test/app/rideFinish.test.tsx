import { HOUR_MS } from "@kickwatt/core/units/conversions";
import type { TrackLeg } from "@kickwatt/core/testing/syntheticTrack";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { listSavedRides } from "./support/headlessRide";
import { advanceTime, pressButton } from "./support/interactions";
import { BUS_LEG, SCOOTER_LEG, WAIT, WALK } from "./support/mixedTrips";
import { launchRunningRide, openFinishSheet, simulateDowntime } from "./support/rideControls";
import { setOnline } from "./support/storedRides";

const RIDING = { seconds: 41, speedKmh: 18 };
const STOP = { seconds: 40, speedKmh: 0 };
const BUS_TRIP = [SCOOTER_LEG, WAIT, ...BUS_LEG, WAIT, SCOOTER_LEG];

async function openSheetAfter(...legs: TrackLeg[]) {
  const phone = await launchRunningRide();
  await phone.rideLegs(...legs);
  await openFinishSheet();
  return phone;
}

describe("a bus trip", () => {
  test("names what is left out", async () => {
    await openSheetAfter(...BUS_TRIP);
    expect(screen.getByText("930 m left out")).toBeOnTheScreen();
    expect(screen.getByLabelText("Distance: 1.2 km")).toBeOnTheScreen();
  });

  test("is verified without the bus", async () => {
    const phone = await openSheetAfter(...BUS_TRIP);
    await pressButton("Save ride");
    await advanceTime(5000);
    expect(await listSavedRides(phone)).toMatchObject([
      { status: "verified", excludedRanges: [{ reason: "transit" }], metrics: { distanceM: 1195 } },
    ]);
  });

  test("counts a part that the rider switches on under Review", async () => {
    const phone = await openSheetAfter(...BUS_TRIP);
    await pressButton("Review");
    fireEvent(screen.getByLabelText("930 m"), "valueChange", true);
    for (const label of ["Count 2.1 km", "Save ride"]) await pressButton(label);
    expect(await listSavedRides(phone)).toMatchObject([{ excludedRanges: [], metrics: { distanceM: 2125 } }]);
  });
});

describe("a ride that is all transit", () => {
  test("asks whether it was the scooter", async () => {
    await openSheetAfter(STOP, ...BUS_LEG);
    expect(screen.getByText("Was this your scooter?")).toBeOnTheScreen();
  });

  test("is saved whole", async () => {
    const phone = await openSheetAfter(STOP, ...BUS_LEG);
    await pressButton("Save ride");
    expect(await listSavedRides(phone)).toMatchObject([{ excludedRanges: [], metrics: { distanceM: 930 } }]);
  });
});

describe("a ride that ends with a walk", () => {
  test("names the walk", async () => {
    await openSheetAfter(SCOOTER_LEG, STOP, WALK);
    expect(screen.getByText("You walked the last 300 m")).toBeOnTheScreen();
  });

  test.each([
    { labels: ["Save ride"], expectedDistanceM: 895 },
    { labels: ["Trim", "Save ride"], expectedDistanceM: 595 },
    { labels: ["Trim", "Undo", "Save ride"], expectedDistanceM: 895 },
  ])("has $expectedDistanceM m after $labels", async ({ labels, expectedDistanceM }) => {
    const phone = await openSheetAfter(SCOOTER_LEG, STOP, WALK);
    for (const label of labels) await pressButton(label);
    expect(await listSavedRides(phone)).toMatchObject([{ metrics: { distanceM: expectedDistanceM } }]);
  });

  test("loses nothing that was ridden after Trim", async () => {
    const phone = await openSheetAfter(SCOOTER_LEG, STOP, WALK);
    await pressButton("Trim");
    await phone.rideLegs(SCOOTER_LEG);
    await pressButton("Save ride");
    expect(await listSavedRides(phone)).toMatchObject([{ metrics: { distanceM: 1495 } }]);
  });
});

test.each([
  { ride: "29 points", leg: { ...RIDING, seconds: 29 }, expectedText: /needs about 30 seconds of GPS/ },
  { ride: "40 s at a standstill", leg: STOP, expectedText: /needs at least 50 m/ },
])("a ride of $ride is too short, and Discard comes first", async ({ leg, expectedText }) => {
  await openSheetAfter(leg);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(screen.getAllByRole("button", { name: /^(Discard|Save ride)$/ })[0]).toHaveTextContent("Discard");
});

test.each(["Keep riding", "Close", "Save ride"])(
  "a double tap on Finish does not reach '%s'",
  async (label) => {
    await launchRunningRide();
    await pressButton("Finish");
    await pressButton(label);
    expect(screen.getByText("Finish this ride?")).toBeOnTheScreen();
  },
);

test.each(["Keep riding", "Discard"])("'%s' alone leaves the ride running", async (label) => {
  const phone = await openSheetAfter();
  await pressButton(label);
  expect(await phone.services.runningRides.findRunningRide()).not.toBeNull();
});

test("a confirmed Discard returns to Home without a ride", async () => {
  await openSheetAfter();
  for (const label of ["Discard", "Discard ride"]) await pressButton(label);
  expect(await screen.findByRole("button", { name: "Start ride" })).toBeOnTheScreen();
});

test.each([
  { labels: ["Save ride"], expectedText: /couldn't be saved and is still running/ },
  { labels: ["Discard", "Discard ride"], expectedText: /too full to delete the ride/ },
])("a full disk is explained after $labels", async ({ labels, expectedText }) => {
  const phone = await openSheetAfter(RIDING);
  jest.spyOn(await phone.database, "runAsync").mockRejectedValue(new Error("SQLITE_FULL"));
  for (const label of labels) await pressButton(label);
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

describe("a start link during Discard", () => {
  /** The deletion takes 100 ms. */
  async function startSlowDiscard() {
    const phone = await openSheetAfter();
    const { location } = phone.fakes;
    jest
      .spyOn(location, "stopTracking")
      .mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 100)));
    for (const label of ["Discard", "Discard ride"]) await pressButton(label);
  }

  test("ends on Home when it arrives before the ride is gone", async () => {
    await startSlowDiscard();
    act(() => router.navigate("/link/start"));
    await advanceTime(100);
    expect(await screen.findByRole("button", { name: "Start ride" })).toBeOnTheScreen();
  });

  test("shows the new ride when it arrives as the ride goes", async () => {
    await startSlowDiscard();
    await act(async () => {
      await jest.advanceTimersByTimeAsync(100);
      router.navigate("/link/start");
    });
    expect(await screen.findByRole("button", { name: "Finish" })).toBeOnTheScreen();
  });
});

describe("a ride that finished itself", () => {
  async function relaunchAnHourAfter(leg: TrackLeg) {
    const phone = await launchRunningRide();
    await phone.rideLegs(leg);
    simulateDowntime(phone, HOUR_MS);
    await phone.launchApp();
    return phone;
  }

  test("is still reported after another restart", async () => {
    const phone = await relaunchAnHourAfter(RIDING);
    await phone.restartApp();
    expect(screen.getByText("Your ride finished itself")).toBeOnTheScreen();
  });

  test("is not reported again once the notice is closed", async () => {
    const phone = await relaunchAnHourAfter(RIDING);
    await pressButton("Close");
    await phone.restartApp();
    expect(screen.queryByText("Your ride finished itself")).toBeNull();
  });

  test("is no longer reported once it is deleted, also offline", async () => {
    const phone = await relaunchAnHourAfter(RIDING);
    const [ride] = await listSavedRides(phone);
    await setOnline(phone, false);
    await act(() => phone.rider.uploadQueue.enqueueRideDeletion(ride.id));
    expect(screen.queryByText("Your ride finished itself")).toBeNull();
  });

  test("is no longer reported once another phone has deleted it", async () => {
    const phone = await relaunchAnHourAfter(RIDING);
    const [ride] = await listSavedRides(phone);
    await advanceTime(20_000);
    phone.server.state.rides.delete(ride.id);
    phone.server.state.deletedRideIds.add(ride.id);
    await act(() => phone.rider.queryClient.invalidateQueries());
    await advanceTime(1000);
    expect(screen.queryByText("Your ride finished itself")).toBeNull();
  });

  test("is discarded without any movement, and the rider is told", async () => {
    const phone = await relaunchAnHourAfter(STOP);
    expect(await listSavedRides(phone)).toEqual([]);
    expect(screen.getByText("Your ride was discarded")).toBeOnTheScreen();
  });
});
