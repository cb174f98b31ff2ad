import type { Ride } from "@kickwatt/core/schemas/ride";
import { MINUTE_MS } from "@kickwatt/core/units/conversions";
import { screen } from "expo-router/testing-library";
import { Platform } from "react-native";
import { createTestRide } from "../inMemoryServer/fixtures";
import { simulateTimeout } from "../inMemoryServer/InMemoryServer";
import { createResponse } from "../inMemoryServer/state";
import { waitForPoll } from "./support/activityFixtures";
import { advanceTime, pressButton, pressControl } from "./support/interactions";
import { storeLocalRide } from "./support/storedRides";
import { TestPhone } from "./support/TestPhone";

async function createPhone() {
  const phone = new TestPhone();
  const { profile } = await phone.createSignedInRider();

  /** Adds a verified ride to the server. localStart is in the phone's time zone, where today is Wednesday, 17 June. */
  function addRide(localStart: string, distanceM: number, overrides: Partial<Ride> = {}) {
    const startedAt = new Date(`2026-${localStart}`).toISOString();
    const ride = createTestRide({ ownerId: profile.id, startedAt, distanceM, ...overrides });
    phone.server.state.rides.set(ride.id, ride);
    return ride;
  }
  return { phone, addRide };
}

function findWeekCard() {
  return screen.findByRole("button", { name: /^This week/ });
}

async function returnToHomeLater() {
  await pressControl("tab", "Feed");
  await advanceTime(MINUTE_MS);
  await pressControl("tab", "Home");
}

describe("the week card", () => {
  test("splits the distance by day, and the weeks at Monday's midnight", async () => {
    const { phone, addRide } = await createPhone();
    addRide("06-07T23:50", 9000);
    addRide("06-08T00:10", 2000);
    addRide("06-14T23:50", 1500);
    addRide("06-15T00:10", 4000);
    addRide("06-15T18:00", 1000);
    addRide("06-16T08:00", 2500);

    await phone.launchApp();

    expect(await findWeekCard()).toHaveAccessibleName(
      "This week 7.5 km, Monday 5.0 km, Tuesday 2.5 km, Last week 3.5 km",
    );
  });

  test("leaves out a rejected ride", async () => {
    const { phone, addRide } = await createPhone();
    addRide("06-15T08:00", 4000, { status: "rejected", rejectReason: "speed_too_high" });

    await phone.launchApp();

    expect(await findWeekCard()).toHaveAccessibleName("This week 0.0 km, Last week 0.0 km");
  });

  test("counts a ride that is still pending", async () => {
    const { phone } = await createPhone();
    phone.server.overrideRoute("POST /rides", simulateTimeout);
    await phone.launchApp();

    await storeLocalRide(phone);

    expect(await screen.findByRole("button", { name: /^This week 1.0 km/ })).toBeOnTheScreen();
  });

  async function launchWithTwoPages({ isSecondPageAvailable }: { isSecondPageAvailable: boolean }) {
    const { phone, addRide } = await createPhone();
    const firstPage = { items: [addRide("06-12T08:00", 1000)], nextCursor: "next" };
    const secondPage = { items: [addRide("06-09T08:00", 2000)], nextCursor: null };
    phone.server.overrideRoute("GET /rides", ({ query }) => {
      if (!query.cursor) return createResponse(firstPage);
      return isSecondPageAvailable ? createResponse(secondPage) : simulateTimeout();
    });
    await phone.launchApp();
  }

  test("loads further pages to complete last week", async () => {
    await launchWithTwoPages({ isSecondPageAvailable: true });

    expect(await screen.findByText("Last week 3.0 km")).toBeOnTheScreen();
  });

  test("shows no total for a week that loaded only in part", async () => {
    await launchWithTwoPages({ isSecondPageAvailable: false });

    expect(await findWeekCard()).toHaveAccessibleName("This week 0.0 km");
  });

  test("starts a new week while Home stays open", async () => {
    jest.setSystemTime(new Date("2026-06-21T23:59"));
    const { phone, addRide } = await createPhone();
    addRide("06-21T12:00", 4000);
    await phone.launchApp();

    await advanceTime(2 * MINUTE_MS);

    expect(await findWeekCard()).toHaveAccessibleName("This week 0.0 km, Last week 4.0 km");
  });

  test("opens the Rides list", async () => {
    const { phone } = await createPhone();
    await phone.launchApp();

    await pressButton(/^This week/);

    expect(screen).toHavePathname("/rides");
  });
});

test("a badge from another phone's ride updates the scooter's distance", async () => {
  const { phone } = await createPhone();
  const readUntil = new Date(0).toISOString();
  phone.server.stubResponse("GET /activity/unread", { readUntil, events: [] });
  await phone.launchApp();
  await waitForPoll();
  phone.server.state.scooters[0].totalDistanceKm = 25.4;
  const badgeEvent = { kind: "badge", occurredAt: new Date().toISOString() };
  phone.server.stubResponse("GET /activity/unread", { readUntil, events: [badgeEvent] });

  await waitForPoll();

  expect(await screen.findByText("Max G30 · 25.4 km")).toBeOnTheScreen();
});

describe("a return to Home", () => {
  test("shows a ride from another phone", async () => {
    const { phone, addRide } = await createPhone();
    await phone.launchApp();
    addRide("06-16T08:00", 2500);

    await returnToHomeLater();

    expect(await screen.findByRole("button", { name: /^This week 2.5 km/ })).toBeOnTheScreen();
  });

  test.each(["GET /scooters", "GET /achievements"])("repeats %s", async (routeKey) => {
    const { phone } = await createPhone();
    await phone.launchApp();
    await pressControl("tab", "Feed");
    await advanceTime(MINUTE_MS);
    const requestCount = phone.server.listRequests(routeKey).length;

    await pressControl("tab", "Home");

    expect(phone.server.listRequests(routeKey)).toHaveLength(requestCount + 1);
  });
});

describe("the shortcut hint", () => {
  const TITLE = "Start your next ride in one tap";

  async function launchAfterFirstRide(hardware: "on" | "absent" = "on") {
    const { phone, addRide } = await createPhone();
    phone.fakes.nfc.store.setState({ hardware });
    addRide("06-16T08:00", 2500);
    await phone.launchApp();
    await screen.findByText(TITLE);
    return phone;
  }

  test("is absent before the first ride", async () => {
    const { phone } = await createPhone();

    await phone.launchApp();

    await findWeekCard();
    expect(screen.queryByText(TITLE)).toBeNull();
  });

  test("names the widget, and the tile on Android only", async () => {
    await launchAfterFirstRide();

    expect(screen.getByText("Home screen widget")).toBeOnTheScreen();
    expect(screen.queryAllByText("Quick settings tile")).toHaveLength(Platform.OS === "android" ? 1 : 0);
  });

  test("writes a sticker", async () => {
    await launchAfterFirstRide();

    await pressButton(/^NFC sticker/);

    expect(screen.getByText("Hold your phone to the sticker")).toBeOnTheScreen();
  });

  test("names no sticker on a phone without NFC", async () => {
    await launchAfterFirstRide("absent");

    await advanceTime(0);

    expect(screen.queryByText("NFC sticker")).toBeNull();
  });

  test("stays dismissed after a restart", async () => {
    const phone = await launchAfterFirstRide();
    await pressButton("Dismiss this tip");

    await phone.restartApp();

    await screen.findByRole("button", { name: /^This week 2.5 km/ });
    expect(screen.queryByText(TITLE)).toBeNull();
  });
});
