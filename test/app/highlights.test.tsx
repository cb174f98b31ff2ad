import type { ReachedRank } from "@kickwatt/core/schemas/highlight";
import type { Ride } from "@kickwatt/core/schemas/ride";
import { screen } from "@testing-library/react-native";
import { createTestRide } from "../inMemoryServer/fixtures";
import { TestPhone } from "./support/TestPhone";

async function openReport(overrides: Partial<Ride>, reachedRank: ReachedRank | null = null) {
  const phone = new TestPhone();
  const { profile } = await phone.createSignedInRider({ visibility: "followers" });
  const ride = createTestRide({ ownerId: profile.id, ...overrides });
  phone.server.state.rides.set(ride.id, ride);
  phone.server.stubResponse("GET /rides/:id/rank", { reachedRank });
  await phone.launchApp(`/rides/${ride.id}`);
}

test("the owner's report lists every highlight", async () => {
  const badges = [{ code: "distance", tier: "gold" } as const];
  await openReport({
    highlights: { badges, isFirstRide: false, isLongestRide: true, streakDayCount: 4 },
    newCellCount: 7,
  });

  for (const text of [
    "New badge: Distance · Gold",
    "Longest ride yet",
    "4 days in a row",
    "7 new hexagons",
  ]) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

test.each([
  [{ rank: 4, previousRank: 9, isCurrentWeek: true }, "Up to #4 in Berlin this week"],
  [{ rank: 4, previousRank: 4, isCurrentWeek: true }, "#4 in Berlin this week"],
  [{ rank: 1200, previousRank: null, isCurrentWeek: false }, "#1,200 in Berlin that week"],
])("the reached rank %j reads %s", async (reachedRank, expectedText) => {
  await openReport({}, reachedRank);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test("a hidden ride's report says why it gets no volts", async () => {
  await openReport({ isHiddenFromOthers: true });

  expect(await screen.findByText(/^This ride is hidden from others, so nobody can/)).toBeOnTheScreen();
});
