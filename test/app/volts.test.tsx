import { randomUUID } from "node:crypto";
import type { Ride } from "@kickwatt/core/schemas/ride";
import type { VoltGiver } from "@kickwatt/core/schemas/volt";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { createTestRide } from "../inMemoryServer/fixtures";
import { simulateTimeout } from "../inMemoryServer/InMemoryServer";
import { createResponse } from "../inMemoryServer/state";
import { VOLT_ROUTES } from "../inMemoryServer/voltRoutes";
import { launchFeed, refetchFeed, restartOnFeed } from "./support/feedControls";
import { advanceTime, pressButton } from "./support/interactions";
import type { TestPhone } from "./support/TestPhone";

const LATENCY_MS = 8000;

/** The server receives each volt LATENCY_MS after it was sent. */
function delayVoltRequests({ server }: TestPhone) {
  server.overrideRoute("POST /rides/:id/volt", async (context) => {
    await new Promise((resolve) => setTimeout(resolve, LATENCY_MS));
    return VOLT_ROUTES["POST /rides/:id/volt"](context);
  });
}

function createGiver(handle: string, latestRide: Ride | null = null): VoltGiver {
  return { id: randomUUID(), handle, givenAt: new Date().toISOString(), followState: "none", latestRide };
}

function getButton(name: string | RegExp) {
  return screen.getByRole("button", { name });
}

async function openOwnRide(giver: VoltGiver) {
  const phone = await launchFeed();
  const ride = createTestRide({ ownerId: phone.rider.profileId, voltCount: 1, recentVoltGivers: [giver] });
  phone.server.state.rides.set(ride.id, ride);
  phone.server.overrideRoute("GET /rides/:id/volts", ({ state }) => {
    const latestRide = giver.latestRide && state.rides.get(giver.latestRide.id);
    return createResponse({
      ride: state.rides.get(ride.id),
      items: [{ ...giver, latestRide }],
      nextCursor: null,
    });
  });
  act(() => router.push(`/rides/${ride.id}`));
  return phone;
}

test("a tap moves the count and plays the haptic before the server answers", async () => {
  const recentVoltGivers = [createGiver("jonas"), createGiver("ines"), createGiver("kai")];
  const phone = await launchFeed(createTestRide({ voltCount: 4, recentVoltGivers }));
  delayVoltRequests(phone);

  await pressButton("Give mara a volt, 4 volts");

  expect(getButton("Volt given to mara, 5 volts")).toBeOnTheScreen();
  expect(getButton("You, jonas and 3 others")).toBeOnTheScreen();
  expect(phone.fakes.haptics.playedEffects).toEqual(["volt"]);
});

test("R17: the count stays 1 through a refetch during the request, on the ride's page and after the answer", async () => {
  const phone = await launchFeed(createTestRide());
  delayVoltRequests(phone);
  await pressButton(/^Give mara a volt/);

  await refetchFeed(phone);
  expect(getButton("Volt given to mara, 1 volt")).toBeOnTheScreen();

  await pressButton(/^Ride by mara/);
  await screen.findByLabelText(/^Average/);
  expect(getButton("Volt given to mara, 1 volt")).toBeOnTheScreen();

  await advanceTime(LATENCY_MS);
  expect(getButton("Volt given to mara, 1 volt")).toBeOnTheScreen();

  await pressButton("Back");
  expect(getButton("Volt given to mara, 1 volt")).toBeOnTheScreen();
});

test("a row that is recycled for another ride shows that ride's volts", async () => {
  const phone = await launchFeed(createTestRide());
  await pressButton(/^Give mara a volt/);
  const nextRide = createTestRide({ ownerHandle: "jonas", voltCount: 2 });
  phone.server.state.rides.clear();
  phone.server.state.rides.set(nextRide.id, nextRide);

  await refetchFeed(phone);

  expect(await screen.findByRole("button", { name: "Give jonas a volt, 2 volts" })).toBeOnTheScreen();
});

test("a volt given offline survives a restart and is sent on reconnect", async () => {
  const ride = createTestRide();
  const phone = await launchFeed(ride);
  act(() => phone.fakes.network.store.setState({ isOnline: false }));
  await pressButton(/^Give mara a volt/);

  await restartOnFeed(phone);
  expect(await screen.findByText("Sends when you're back online")).toBeOnTheScreen();

  act(() => phone.fakes.network.store.setState({ isOnline: true }));
  await advanceTime(0);
  expect(phone.server.state.rides.get(ride.id)?.voltCount).toBe(1);
});

test("a volt looks queued during server errors, until a retry succeeds", async () => {
  const { server } = await launchFeed(createTestRide());
  server.overrideRoute("POST /rides/:id/volt", () => createResponse(null, 503));

  await pressButton(/^Give mara a volt/);
  expect(getButton("Volt queued for mara, 1 volt")).toBeOnTheScreen();
  expect(screen.getByText("Not sent yet. We keep trying.")).toBeOnTheScreen();

  server.restoreRoute("POST /rides/:id/volt");
  await advanceTime(2000);
  expect(getButton("Volt given to mara, 1 volt")).toBeOnTheScreen();
});

test("a refusal rolls the volt back and says why", async () => {
  const ride = createTestRide();
  const phone = await launchFeed(ride);
  phone.server.stubResponse("GET /feed", { items: [ride], nextCursor: null });
  phone.server.state.rides.delete(ride.id);

  await pressButton(/^Give mara a volt/);

  expect(
    await screen.findByText(
      "Your volt didn't reach mara. The ride was deleted or is no longer shared with you.",
    ),
  ).toBeOnTheScreen();
  expect(getButton("Give mara a volt, 0 volts")).toBeOnTheScreen();
});

test("Take back volt works while the list of givers cannot load", async () => {
  const ride = createTestRide({ voltCount: 1, hasVolted: true });
  const phone = await launchFeed(ride);
  await pressButton("You gave a volt");

  await pressButton("Take back volt");

  expect(getButton("Give mara a volt, 0 volts")).toBeOnTheScreen();
  expect(phone.server.state.rides.get(ride.id)?.voltCount).toBe(0);
});

test("the sheet loads more givers at the end of its list", async () => {
  const firstGiver = createGiver("jonas");
  const ride = createTestRide({ voltCount: 5000, recentVoltGivers: [firstGiver] });
  const phone = await launchFeed(ride);
  phone.server.overrideRoute("GET /rides/:id/volts", ({ query }) =>
    query?.cursor === "second"
      ? createResponse({ ride, items: [createGiver("ines")], nextCursor: null })
      : createResponse({ ride, items: [firstGiver], nextCursor: "second" }),
  );
  await pressButton("jonas and 4,999 others");

  fireEvent(await screen.findByText("jonas"), "endReached");

  expect(await screen.findByText("ines")).toBeOnTheScreen();
});

test("the sheet stays open when a refetch pushes its ride out of the feed's loaded page", async () => {
  const phone = await launchFeed(createTestRide({ voltCount: 1, hasVolted: true }));
  await pressButton("You gave a volt");
  phone.server.stubResponse("GET /feed", {
    items: [createTestRide({ ownerHandle: "jonas" })],
    nextCursor: null,
  });
  await refetchFeed(phone);
  await screen.findByText("jonas");
  expect(getButton("Take back volt")).toBeOnTheScreen();
});

test("a giver's row replaces the sheet with that rider's profile", async () => {
  await openOwnRide(createGiver("jonas"));
  await pressButton("jonas gave a volt");
  fireEvent.press(await screen.findByText("jonas"));
  expect(await screen.findByRole("heading", { name: "Profile" })).toBeOnTheScreen();
  expect(screen.queryByLabelText("Riders who gave a volt", { includeHiddenElements: true })).toBeNull();
});

test("an own ride shows its count and no volt button", async () => {
  await openOwnRide(createGiver("jonas"));

  expect(await screen.findByLabelText("1 volt")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /^Give / })).toBeNull();
});

test("Volt back gives a volt to the giver's latest ride in one tap", async () => {
  const latestRide = createTestRide({ ownerHandle: "jonas", title: "To work" });
  const phone = await openOwnRide(createGiver("jonas", latestRide));
  phone.server.state.rides.set(latestRide.id, latestRide);
  await pressButton("jonas gave a volt");

  await pressButton("Volt back to jonas: To work");

  expect(getButton("Volt given to jonas: To work")).toBeOnTheScreen();
  expect(phone.server.state.rides.get(latestRide.id)?.voltCount).toBe(1);
});

test.each([
  ["a take-back", 0, "0 volts"],
  ["a new volt", 2, "2 volts"],
])("an open report follows %s", async (_name, voltCount, expectedLabel) => {
  const { server } = await openOwnRide(createGiver("jonas"));
  await screen.findByLabelText("1 volt");
  const [ride] = server.state.rides.values();
  // The poll for the ride's weather would deliver the count too.
  server.overrideRoute("GET /rides/:id", simulateTimeout);

  server.state.rides.set(ride.id, { ...ride, voltCount });
  await advanceTime(10_000);

  expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
});

test("a private rider's report offers to share with followers", async () => {
  const phone = await openOwnRide(createGiver("jonas"));
  await screen.findByText(/^Your profile is private, so nobody sees this ride/);
  await pressButton("Share with followers");

  await pressButton("Share my rides");
  await advanceTime(100);

  expect(phone.rider.profileStore.getState().visibility).toBe("followers");
});
