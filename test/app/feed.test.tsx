import { act, fireEvent, screen } from "@testing-library/react-native";
import { createTestRide } from "../inMemoryServer/fixtures";
import { createResponse } from "../inMemoryServer/state";
import { launchFeed, refetchFeed, restartOnFeed } from "./support/feedControls";
import { pressButton } from "./support/interactions";

const TRIMMED_POLYLINE = "_yp_IgdypAgE?gEgE";

test("the empty feed leads to Find riders", async () => {
  await launchFeed();

  await pressButton("Find riders");

  expect(await screen.findByRole("heading", { name: "Find riders" })).toBeOnTheScreen();
});

test("a card shows the rider, the metrics and the new hexagons", async () => {
  await launchFeed(createTestRide({ newCellCount: 11 }));

  expect(screen.getByText("1 h ago · Segway-Ninebot Max G30")).toBeOnTheScreen();
  expect(screen.getByLabelText("Ride by mara: 5.0 km in 15:00, top speed 25.0 km/h")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: /^mara, .*, 11 new hexagons$/ })).toHaveTextContent(/\+11/);
});

test("a card names an unlisted scooter by its speed class", async () => {
  await launchFeed(createTestRide({ scooterModelName: "Other Up to 25 km/h" }));

  expect(screen.getByText("1 h ago · Scooter up to 25 km/h")).toBeOnTheScreen();
});

test("a card says that a hidden route is shared with friends only", async () => {
  await launchFeed(createTestRide({ isRouteHidden: true }));

  expect(screen.getByText("This route is shared with friends only")).toBeOnTheScreen();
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
  expect(screen.getByText("Cloudy, 12 km/h")).toBeOnTheScreen();
});

test("the feed and its rides open offline after a restart", async () => {
  const phone = await launchFeed(createTestRide());
  act(() => phone.fakes.network.store.setState({ isOnline: false }));

  await restartOnFeed(phone);
  await pressButton(/^Ride by mara/);

  expect(await screen.findByLabelText("Average: 20.0 km/h")).toBeOnTheScreen();
});
