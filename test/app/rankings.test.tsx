import { randomUUID } from "node:crypto";
import type { LeaderboardPage } from "@kickwatt/core/schemas/leaderboard";
import type { Profile } from "@kickwatt/core/schemas/profile";
import { SECOND_MS } from "@kickwatt/core/units/conversions";
import { act, screen } from "expo-router/testing-library";
import { createTestScooter, MAX_G30, XIAOMI_PRO_2 } from "../inMemoryServer/fixtures";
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
const OWN_ENTRY = { rank: 7, profileId: OWN_ID, handle: "robin", value: 3000 };
const WINTER = {
  id: randomUUID(),
  name: "Winter 2026",
  startsAt: new Date("2025-11-30T19:00").toISOString(),
  endsAt: new Date("2026-02-28T19:00").toISOString(),
};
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
  return {
    items: ENTRIES,
    nextCursor: null,
    periodKey: "2026-W25",
    periodEndsAt: "2026-06-21T22:00:00Z",
    ownEntry: null,
    nextRank: null,
    updatedAt,
    ...overrides,
  };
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

  test.each([
    { metric: "distance", nextValue: 7400, expectedText: "4.4 km behind #5" },
    { metric: "distance", nextValue: 3020, expectedText: "0.1 km behind #5" },
    { metric: "explorers", nextValue: 3001, expectedText: "1 hexagon behind #5" },
    { metric: "explorers", nextValue: 4200, expectedText: "1,200 hexagons behind #5" },
  ])("the own row says $expectedText", async ({ metric, nextValue, expectedText }) => {
    const board = createBoard({ ownEntry: OWN_ENTRY, nextRank: { rank: 5, value: nextValue } });
    const phone = await createPhone({ "GET /leaderboards": board });

    await phone.launchApp(`/rankings?metric=${metric}`);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test("the own row of the first rank says that it leads", async () => {
    await openRankings({ ownEntry: { ...OWN_ENTRY, rank: 1 } });

    expect(await screen.findByText("In the lead")).toBeOnTheScreen();
  });

  test("the own row names no gap on the top speed board", async () => {
    const board = createBoard({ ownEntry: { ...OWN_ENTRY, value: 24 }, nextRank: { rank: 5, value: 26 } });
    const phone = await createPhone({ "GET /leaderboards": board });

    await phone.launchApp("/rankings?metric=topSpeed");

    expect(await screen.findByRole("button", { name: "Rank 7, You, 24.0 km/h" })).toBeOnTheScreen();
  });

  test("names the metric and the period beside the own row", async () => {
    await openRankings({ ownEntry: OWN_ENTRY });

    await pressControl("radio", "Month");

    expect(await screen.findByText("Distance this month")).toBeOnTheScreen();
  });

  test("counts down to the end of the selected period", async () => {
    const phone = await openRankings();
    await screen.findByRole("timer", { name: "Week: 4 d 12 h left" });
    phone.server.stubResponse("GET /leaderboards", createBoard({ periodEndsAt: "2026-06-17T22:30:30Z" }));

    await pressControl("radio", "Day");

    expect(await screen.findByRole("timer", { name: "Day: 12 h 30 min left" })).toBeOnTheScreen();
  });

  test("loads the next period's board when the countdown ends", async () => {
    const phone = await openRankings({ periodEndsAt: "2026-06-17T10:00:10Z" });
    phone.server.stubResponse("GET /leaderboards", createBoard({ items: [] }));

    await advanceTime(11 * SECOND_MS);

    expect(await screen.findByText("Nobody is ranked here this week")).toBeOnTheScreen();
  });

  test("marks a board whose period ended while offline", async () => {
    const phone = await openRankings({ periodEndsAt: "2026-06-17T10:00:10Z" });
    act(() => phone.fakes.network.store.setState({ isOnline: false }));

    await advanceTime(11 * SECOND_MS);

    expect(screen.getByRole("timer", { name: "Week: Ended" })).toBeOnTheScreen();
  });

  test("a Pro rider chooses among the distinct models of their scooters", async () => {
    const phone = await createPhone({ "GET /leaderboards": createBoard() }, { isPro: true });
    for (const model of [MAX_G30, XIAOMI_PRO_2]) {
      phone.server.state.scooters.push({ ...createTestScooter({ model }), ownerId: OWN_ID });
    }
    await phone.launchApp(`/rankings?scope=model&modelId=${MAX_G30.id}`);
    await pressButton("Compare with: Max G30");
    expect(screen.getAllByRole("radio", { name: "Max G30" })).toHaveLength(1);

    await pressControl("radio", XIAOMI_PRO_2.model);

    expect(getLastBoardQuery(phone)).toMatchObject({ scope: "model", modelId: XIAOMI_PRO_2.id });
  });

  test("replaces a selected model that is no longer in the garage", async () => {
    const phone = await createPhone({ "GET /leaderboards": createBoard() }, { isPro: true });

    await phone.launchApp(`/rankings?scope=model&modelId=${XIAOMI_PRO_2.id}`);

    await screen.findByRole("button", { name: "Compare with: Max G30" });
    expect(getLastBoardQuery(phone)).toMatchObject({ modelId: MAX_G30.id });
  });

  test("the season board names its end in the phone's time", async () => {
    const season = { ...SPRING, endsAt: new Date("2026-08-31T20:00").toISOString() };
    const phone = await createPhone({
      "GET /leaderboards": createBoard(),
      "GET /seasons/current": { season },
    });

    await phone.launchApp("/rankings?period=season");

    expect(await screen.findByText("Ends 31 Aug 2026, 20:00")).toBeOnTheScreen();
  });

  test("the season board leads any rider to the last recap", async () => {
    const phone = await createPhone({
      "GET /leaderboards": createBoard(),
      "GET /seasons/current": { season: SPRING, previousSeason: WINTER },
    });
    await phone.launchApp("/rankings?period=season");

    await pressButton("Winter 2026 recap");

    expect(screen).toHavePathname("/season-recap");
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
      "GET /seasons/current": { season: SPRING, cityRank: 14, previousSeason: WINTER, nextSeason: SUMMER },
    });
    await phone.launchApp();
    await screen.findByText("Spring 2026");
    return phone;
  }

  test("counts down every second", async () => {
    await openHome();

    await advanceTime(3 * SECOND_MS);

    expect(
      screen.getByRole("timer", { name: "Spring 2026 ends in 0 days, 0 hours, 0 min, 7 sec" }),
    ).toBeOnTheScreen();
  });

  test("rolls over to the next season and offers the recap", async () => {
    await openHome();

    await advanceTime(11 * SECOND_MS);

    expect(screen.getByRole("timer", { name: /^Summer 2026 ends in/ })).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Spring 2026 recap" })).toBeOnTheScreen();
  });

  test("offers no recap of a season that ended before the rider joined", async () => {
    await openHome();

    expect(screen.queryByRole("button", { name: /recap/ })).toBeNull();
  });

  test("picks up a season that the curator extended", async () => {
    const phone = await openHome();
    phone.server.stubResponse("GET /seasons/current", {
      season: { ...SPRING, endsAt: "2026-06-24T12:00:00Z" },
    });

    await advanceTime(11 * SECOND_MS);

    expect(await screen.findByRole("timer", { name: /ends in 7 days, 1 hour,/ })).toBeOnTheScreen();
  });

  test("refetches a stale rank when the rider returns to the tab", async () => {
    const phone = await openHome();
    await pressControl("tab", "Feed");
    phone.server.stubResponse("GET /seasons/current", { season: SPRING, cityRank: 15 });
    await phone.rider.queryClient.invalidateQueries({ refetchType: "none" });
    await pressControl("tab", "Home");
    expect(await screen.findByText("#15 in Berlin by distance")).toBeOnTheScreen();
  });

  test("the rank opens the city's season board", async () => {
    const phone = await openHome();

    await pressButton("Spring 2026, #14 in Berlin by distance");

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

  test("shows the season's start and end in the phone's time", async () => {
    const phone = await createPhone({ "GET /seasons/recap": { recap: { ...RECAP, season: WINTER } } });

    await phone.launchApp("/season-recap");

    expect(await screen.findByText("30 Nov 2025, 19:00 – 28 Feb 2026, 19:00")).toBeOnTheScreen();
  });

  test("labels a count of one in the singular", async () => {
    const totals = { riderCount: 1, rideCount: 1, distanceM: 1000, cellCount: 1 };
    const phone = await createPhone({ "GET /seasons/recap": { recap: { ...RECAP, totals } } });

    await phone.launchApp("/season-recap");

    expect(await screen.findAllByLabelText(/^(Rider|Ride|Hexagon): 1$/)).toHaveLength(3);
  });

  test("tells a rider who joined later why they have no result", async () => {
    const phone = await createPhone({ "GET /seasons/recap": { recap: { ...RECAP, season: WINTER } } });

    await phone.launchApp("/season-recap");

    expect(await screen.findByText("This one ended before you joined")).toBeOnTheScreen();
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
