import { randomUUID } from "node:crypto";
import type { LeaderboardPage } from "@kickwatt/core/schemas/leaderboard";
import type { Profile } from "@kickwatt/core/schemas/profile";
import { SECOND_MS } from "@kickwatt/core/units/conversions";
import { screen } from "expo-router/testing-library";
import { createResponse } from "../inMemoryServer/state";
import { advanceTime, pressButton, pressControl } from "./support/interactions";
import { TestPhone } from "./support/TestPhone";

const OWN_ID = randomUUID();
const ENTRIES = ["mara", "ines", "kai", "jonas"].map((handle, index) => ({
  rank: index + 1,
  profileId: randomUUID(),
  handle,
  value: 40_000 - index * 10_000,
}));
const SPRING = {
  id: randomUUID(),
  name: "Spring 2026",
  startsAt: "2026-03-01T00:00:00Z",
  endsAt: "2026-06-17T10:00:10Z",
};
const SUMMER = {
  id: randomUUID(),
  name: "Summer 2026",
  startsAt: SPRING.endsAt,
  endsAt: "2026-09-01T00:00:00Z",
};
const RECAP = {
  season: SPRING,
  totals: { riderCount: 1200, rideCount: 9000, distanceM: 54_000_000, cellCount: 70_000 },
  topEntries: ENTRIES.slice(0, 3),
  ownResult: null,
  badges: [],
};

function createBoard(overrides: Partial<LeaderboardPage> = {}): LeaderboardPage {
  const updatedAt = new Date(new Date().setHours(14, 32)).toISOString();
  return { items: ENTRIES, nextCursor: null, periodKey: "2026-W25", ownEntry: null, updatedAt, ...overrides };
}

async function createPhone(responses: Record<string, unknown>, profile: Partial<Profile> = {}) {
  const phone = new TestPhone();
  await phone.createSignedInRider({ id: OWN_ID, ...profile });
  for (const [routeKey, body] of Object.entries(responses)) phone.server.stubResponse(routeKey, body);
  return phone;
}

async function openRankings(board: Partial<LeaderboardPage> = {}, profile: Partial<Profile> = {}) {
  const phone = await createPhone({ "GET /leaderboards": createBoard(board) }, profile);
  await phone.launchApp("/rankings");
  return phone;
}

function getLastBoardQuery(phone: TestPhone) {
  return phone.server.listRequests("GET /leaderboards").at(-1)?.query;
}

describe("Rankings", () => {
  test("pins the own row, in the rider's units, above the Updated note", async () => {
    await openRankings(
      { ownEntry: { rank: 1204, profileId: OWN_ID, handle: "robin", value: 3219 } },
      { units: "mi" },
    );

    expect(await screen.findByRole("button", { name: "Rank 1,204, You, 2.0 mi" })).toBeOnTheScreen();
    expect(screen.getByText("Updated 14:32")).toBeOnTheScreen();
  });

  test("lets an unranked rider start a ride", async () => {
    await openRankings();

    await pressButton("Start");

    expect(screen).toHavePathname("/ride");
  });

  test("a row opens the rider's profile", async () => {
    await openRankings();

    await pressButton("Rank 4, jonas, 10.0 km");

    expect(screen).toHavePathname(`/riders/${ENTRIES[3].profileId}`);
  });

  test("loads the next page at the end of the list", async () => {
    const phone = await createPhone({});
    phone.server.overrideRoute("GET /leaderboards", ({ query }) =>
      createResponse(
        createBoard(
          query.cursor ? { items: ENTRIES.slice(3) } : { items: ENTRIES.slice(0, 3), nextCursor: "next" },
        ),
      ),
    );

    await phone.launchApp("/rankings");

    expect(await screen.findByText("jonas")).toBeOnTheScreen();
  });

  test("requests the selected period, metric and scope", async () => {
    const phone = await openRankings({}, { isPro: true });

    await pressControl("radio", "Month");
    await pressButton("Rank by: Distance");
    await pressControl("radio", "Top Explorers");
    await pressButton("Compare with: Berlin");
    await pressControl("radio", "Max G30");

    expect(getLastBoardQuery(phone)).toMatchObject({ period: "month", metric: "explorers", scope: "model" });
  });

  test("a Pro scope opens the Paywall for a free rider", async () => {
    await openRankings();
    await pressButton("Compare with: Berlin");

    await pressControl("radio", "My country, Unlock with Pro");

    expect(screen).toHavePathnameWithParams("/paywall?feature=extendedLeaderboards");
  });

  test("an empty city board offers the world board", async () => {
    const phone = await openRankings({ items: [] });

    await pressButton("See the world board");

    expect(getLastBoardQuery(phone)).toMatchObject({ period: "week", metric: "distance", scope: "world" });
  });

  test("explains a season board between seasons", async () => {
    await openRankings({ items: [], periodKey: null });

    expect(await screen.findByText("Between seasons")).toBeOnTheScreen();
  });
});

describe("the season card on Home", () => {
  async function openHome() {
    const phone = await createPhone({
      "GET /seasons/current": { season: SPRING, cityRank: 14, nextSeason: SUMMER },
    });
    await phone.launchApp();
    await screen.findByText("Spring 2026 ends in");
    return phone;
  }

  test("counts down every second", async () => {
    await openHome();

    await advanceTime(3 * SECOND_MS);

    expect(screen.getByRole("timer", { name: "0 days, 0 hours, 0 min, 7 sec" })).toBeOnTheScreen();
  });

  test("rolls over to the next season and offers the recap", async () => {
    await openHome();

    await advanceTime(11 * SECOND_MS);

    expect(screen.getByText("Summer 2026 ends in")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Spring 2026 recap" })).toBeOnTheScreen();
  });

  test("picks up a season that the curator extended", async () => {
    const phone = await openHome();
    phone.server.stubResponse("GET /seasons/current", {
      season: { ...SPRING, endsAt: "2026-06-24T12:00:00Z" },
    });

    await advanceTime(11 * SECOND_MS);

    expect(await screen.findByRole("timer", { name: /^7 days, 1 hour,/ })).toBeOnTheScreen();
  });

  test("refetches a stale rank when the rider returns to the tab", async () => {
    const phone = await openHome();
    await pressControl("tab", "Feed");
    phone.server.stubResponse("GET /seasons/current", { season: SPRING, cityRank: 15 });
    await phone.rider.queryClient.invalidateQueries({ refetchType: "none" });
    await pressControl("tab", "Home");
    expect(await screen.findByText("#15 in Berlin")).toBeOnTheScreen();
  });

  test("the rank opens the city's season board", async () => {
    const phone = await openHome();

    await pressButton("#14 in Berlin");

    expect(getLastBoardQuery(phone)).toMatchObject({ period: "season", metric: "distance", scope: "city" });
  });
});

describe("Season recap", () => {
  test("shows the rider's result beside the global totals", async () => {
    const ownResult = { rank: 14, distanceM: 296_000, rideCount: 41, cellCount: 242 };
    const phone = await createPhone({ "GET /seasons/recap": { recap: { ...RECAP, ownResult } } });

    await phone.launchApp("/season-recap");

    expect(await screen.findByLabelText("World rank by distance: #14 of 1,200")).toBeOnTheScreen();
    expect(screen.getByText("Top 2%")).toBeOnTheScreen();
    expect(screen.getByLabelText("Distance: 54,000 km")).toBeOnTheScreen();
  });

  test("leads a rider who did not take part to the current season's board", async () => {
    const phone = await createPhone({
      "GET /seasons/current": { season: null, previousSeason: SPRING },
      "GET /seasons/recap": { recap: RECAP },
    });
    await phone.launchApp();
    await pressButton("Spring 2026 recap");

    await pressButton("See the rankings");

    expect(getLastBoardQuery(phone)).toMatchObject({ period: "season" });
  });
});
