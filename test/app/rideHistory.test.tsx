import { DAY_MS, HOUR_MS } from "@kickwatt/core/units/conversions";
import { screen, within } from "@testing-library/react-native";
import { simulateTimeout } from "../inMemoryServer/InMemoryServer";
import { advanceTime, pressButton } from "./support/interactions";
import { launchWithRider, PROFILE_DETAILS } from "./support/riderFixtures";
import {
  createFinishedRecording,
  openRoute,
  setOnline,
  storeLocalRide,
  updateServerRide,
  uploadRemoteRide,
} from "./support/storedRides";
import { launchSignedInApp, TestPhone } from "./support/TestPhone";

/** Longer than the time for which a fetched list counts as fresh. */
const STALE_LIST_DELAY_MS = 20_000;

function queryRideRows() {
  return screen.queryAllByRole("button", { name: /(Pending|Verified|Rejected)$/ });
}

async function launchWithVerifiedRide() {
  const phone = await launchSignedInApp();
  const rideId = await storeLocalRide(phone);
  await screen.findByRole("button", { name: /Verified$/ });
  return { phone, rideId };
}

async function openRidesList() {
  await advanceTime(STALE_LIST_DELAY_MS);
  await pressButton("All rides");
  await advanceTime(1000);
}

async function deleteRide(rideId: string) {
  await openRoute(`/rides/${rideId}`);
  await pressButton("More actions");
  await pressButton("Delete ride");
  await screen.findByText("Delete this ride?");
  await pressButton("Delete ride");
  await advanceTime(1000);
}

describe("Rides list", () => {
  test("starts a ride from its empty state", async () => {
    await launchSignedInApp();
    await openRidesList();
    await screen.findByRole("heading", { name: "No rides yet" });

    await pressButton("Start ride");

    expect(await screen.findByRole("button", { name: "Finish" })).toBeOnTheScreen();
  });

  test("totals the rides of both phones for each week", async () => {
    const { phone } = await launchWithVerifiedRide();
    await uploadRemoteRide(phone, createFinishedRecording(HOUR_MS));
    await uploadRemoteRide(phone, createFinishedRecording(7 * DAY_MS));

    await openRidesList();

    const headerTexts = screen
      .getAllByText(/^(This|Last) week$|^\d rides? ·/)
      .map((text) => text.props.children);
    expect(headerTexts).toEqual(["This week", "2 rides · 7 min", "Last week", "1 ride · 3 min"]);
  });

  test("shows a verified ride's title, hexagons and volts, and no status", async () => {
    const { phone, rideId } = await launchWithVerifiedRide();
    updateServerRide(phone, rideId, { title: "To work", newCellCount: 7, voltCount: 4 });

    await openRidesList();

    const row = within(queryRideRows()[0]);
    expect(["To work", "+7", "4", "Verified"].filter((text) => row.queryByText(text))).toEqual([
      "To work",
      "+7",
      "4",
    ]);
  });

  test("shows a Pro rider a ride of 100 days ago and the 180-day limit", async () => {
    const phone = await launchSignedInApp({ isPro: true });
    await uploadRemoteRide(phone, createFinishedRecording(100 * DAY_MS));

    await openRidesList();

    expect(queryRideRows()).toHaveLength(1);
    expect(screen.getByText("Showing the last 180 days")).toBeOnTheScreen();
  });

  test("lists a pending ride that is older than the history window", async () => {
    const phone = await launchSignedInApp();
    await setOnline(phone, false);
    await storeLocalRide(phone, createFinishedRecording(20 * DAY_MS));

    await openRidesList();

    expect(screen.getByText("Pending")).toBeOnTheScreen();
  });

  test("Retry now uploads a pending ride before its backoff has passed", async () => {
    const phone = await launchSignedInApp();
    phone.server.overrideRoute("POST /rides", simulateTimeout);
    await storeLocalRide(phone);
    phone.server.restoreRoute("POST /rides");
    await pressButton("All rides");

    await pressButton("Retry now");

    expect(await screen.findByRole("button", { name: /Verified$/ })).toBeOnTheScreen();
  });

  test("drops a ride that was deleted on another phone, with its points", async () => {
    const { phone, rideId } = await launchWithVerifiedRide();
    phone.server.state.rides.delete(rideId);
    phone.server.state.deletedRideIds.add(rideId);

    await openRidesList();

    expect(await screen.findByRole("heading", { name: "No rides yet" })).toBeOnTheScreen();
    expect(await phone.services.localRides.listPoints(rideId)).toEqual([]);
  });

  test("uploads a ride again that the server has lost", async () => {
    const { phone, rideId } = await launchWithVerifiedRide();
    phone.server.state.rides.delete(rideId);

    await openRidesList();

    expect(phone.server.state.rides.get(rideId)).toMatchObject({ status: "verified", distanceM: 1000 });
  });
});

test("Home does not say No rides yet when the rides cannot be loaded", async () => {
  const phone = new TestPhone();
  await phone.createSignedInRider();
  phone.server.overrideRoute("GET /rides", simulateTimeout);

  await phone.launchApp();
  await screen.findByRole("button", { name: "Start ride" });
  await advanceTime(1000);

  expect(screen.queryByText("No rides yet")).not.toBeOnTheScreen();
});

test.each([
  { path: "/", expectedText: "No rides in the last 14 days" },
  { path: "/rides", expectedText: "No rides in the last 14 days" },
  { path: "/rides", expectedText: "Older rides are kept. Pro shows 180 days." },
])(
  "$path tells a rider whose rides have left the history window: $expectedText",
  async ({ path, expectedText }) => {
    await launchWithRider(path, { profileDetails: PROFILE_DETAILS });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

describe("deletion", () => {
  test("removes the points from the phone and the server", async () => {
    const { phone, rideId } = await launchWithVerifiedRide();

    await deleteRide(rideId);

    expect(await phone.services.localRides.listPoints(rideId)).toEqual([]);
    expect(phone.server.state.uploads.has(rideId)).toBe(false);
  });

  test("keeps the ride when the confirmation is cancelled", async () => {
    const { phone, rideId } = await launchWithVerifiedRide();
    await openRoute(`/rides/${rideId}`);
    await pressButton("More actions");
    await pressButton("Delete ride");

    await pressButton("Cancel");

    expect(await phone.services.localRides.listPoints(rideId)).toHaveLength(201);
  });

  test("hides a ride whose deletion is queued, also after a restart", async () => {
    const { phone, rideId } = await launchWithVerifiedRide();
    phone.server.overrideRoute("DELETE /rides/:id", simulateTimeout);
    await deleteRide(rideId);

    await phone.restartApp("/rides");

    expect(await screen.findByRole("heading", { name: "No rides yet" })).toBeOnTheScreen();
  });

  test("keeps a deleted ride hidden when the list cannot be refreshed", async () => {
    const { phone, rideId } = await launchWithVerifiedRide();
    phone.server.overrideRoute("GET /rides", simulateTimeout);

    await deleteRide(rideId);

    expect(await screen.findByText("No rides yet")).toBeOnTheScreen();
  });

  test("sends the deletion of a pending ride in place of its upload", async () => {
    const phone = await launchSignedInApp();
    await setOnline(phone, false);
    const rideId = await storeLocalRide(phone);
    await deleteRide(rideId);

    await setOnline(phone, true);

    expect(phone.server.listRequests("POST /rides")).toEqual([]);
    expect([...phone.server.state.deletedRideIds]).toEqual([rideId]);
  });

  test("on another phone replaces the cached report", async () => {
    const { phone, rideId } = await launchWithVerifiedRide();
    phone.server.state.rides.delete(rideId);
    phone.server.state.deletedRideIds.add(rideId);

    await openRoute(`/rides/${rideId}`);

    expect(await screen.findByText("This ride is gone")).toBeOnTheScreen();
  });
});
