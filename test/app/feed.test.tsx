import { randomUUID } from "node:crypto";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { createTestPage, createTestRide } from "../inMemoryServer/fixtures";
import { createResponse } from "../inMemoryServer/state";
import { launchFeed, refetchFeed, restartOnFeed } from "./support/feedControls";
import { pressButton } from "./support/interactions";

const TRIMMED_POLYLINE = "_yp_IgdypAgE?gEgE";

test("the empty feed leads to Find riders", async () => {
  await launchFeed();

  await pressButton("Find riders");

  expect(await screen.findByRole("heading", { name: "Find riders" })).toBeOnTheScreen();
});

test("the empty feed lists suggested riders", async () => {
  const phone = await launchFeed();
  const rider = { id: randomUUID(), handle: "luca", followState: "none", followerState: "none" };
  phone.server.stubResponse(
    "GET /suggested-riders",
    createTestPage([{ ...rider, city: "Berlin", recentDistanceM: 0 }]),
  );

  await restartOnFeed(phone);

  expect(await screen.findByRole("button", { name: "Follow luca" })).toBeOnTheScreen();
});

test("a card shows the rider, the city and the metrics", async () => {
  await launchFeed(createTestRide());

  expect(screen.getByText("1 h ago · Berlin · Segway-Ninebot Max G30")).toBeOnTheScreen();
  expect(screen.getByLabelText("Ride by mara: 5.0 km in 15 min, top speed 25.0 km/h")).toBeOnTheScreen();
});

test("a card shows a title with markup as text", async () => {
  const title = "<b>Home</b> $t(feed:title) {{handle}}";
  await launchFeed(createTestRide({ title }));

  expect(screen.getByText(title)).toBeOnTheScreen();
});

test.each([
  [{ badges: [{ code: "distance", tier: "gold" }], isLongestRide: true }, 5, "New badge: Distance · Gold"],
  [{ isFirstRide: true }, 0, "First ride"],
  [{ isLongestRide: true, streakDayCount: 7 }, 11, "Longest ride yet · 11 new hexagons"],
  [{ streakDayCount: 7 }, 0, "7 days in a row"],
  [{ streakDayCount: 2 }, 1, "1 new hexagon"],
])("a card with %j and %i new cells reads %s", async (overrides, newCellCount, expectedLine) => {
  const highlights = {
    badges: [],
    isFirstRide: false,
    isLongestRide: false,
    streakDayCount: 1,
    ...overrides,
  };
  await launchFeed(createTestRide({ highlights, newCellCount }));

  expect(screen.getByText(expectedLine)).toBeOnTheScreen();
});

test("a card names an unlisted scooter by its speed class", async () => {
  await launchFeed(createTestRide({ scooterModelName: "Other Up to 25 km/h" }));

  expect(screen.getByText("1 h ago · Berlin · Scooter up to 25 km/h")).toBeOnTheScreen();
});

test("a card says how to get a hidden route", async () => {
  await launchFeed(createTestRide({ isRouteHidden: true }));

  expect(screen.getByText("Route: once mara follows you")).toBeOnTheScreen();
});

test("loads the next page at the end of the list", async () => {
  const firstRide = createTestRide();
  const phone = await launchFeed(firstRide);
  phone.server.overrideRoute("GET /feed", ({ query }) =>
    query?.cursor === "second"
      ? createResponse({ items: [createTestRide({ ownerHandle: "jonas" })], nextCursor: null })
      : createResponse({ items: [firstRide], nextCursor: "second" }),
  );
  await refetchFeed(phone);

  fireEvent(screen.getByText("mara"), "endReached");

  expect(await screen.findByText("jonas")).toBeOnTheScreen();
});

test("a card opens the friend's ride with its route, average speed and weather", async () => {
  const weather = { tempC: 4, condition: "cloudy", windKph: 12 } as const;
  await launchFeed(createTestRide({ trimmedPolyline: TRIMMED_POLYLINE, weather }));

  await pressButton(/^Ride by mara/);

  expect(await screen.findByLabelText("Map of the shared route")).toBeOnTheScreen();
  expect(screen.getByLabelText("Average: 20.0 km/h")).toBeOnTheScreen();
  expect(screen.getByText("4 °C, wind 12 km/h")).toBeOnTheScreen();
});

test("the feed and its rides open offline after a restart", async () => {
  const phone = await launchFeed(createTestRide());
  act(() => phone.fakes.network.store.setState({ isOnline: false }));

  await restartOnFeed(phone);
  await pressButton(/^Ride by mara/);

  expect(await screen.findByLabelText("Average: 20.0 km/h")).toBeOnTheScreen();
});
