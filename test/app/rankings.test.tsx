import type { LeaderboardPage } from "@kickwatt/core/schemas/leaderboard";
import type { Profile } from "@kickwatt/core/schemas/profile";
import { SECOND_MS } from "@kickwatt/core/units/conversions";
import { act, screen } from "expo-router/testing-library";
import { createTestScooter, MAX_G30, XIAOMI_PRO_2 } from "../inMemoryServer/fixtures";
import { createResponse } from "../inMemoryServer/state";
import { advanceTime, pressButton, pressControl } from "./support/interactions";
import {
  createBoard,
  createPhone,
  ENTRIES,
  getLastBoardQuery,
  OWN_ID,
  SPRING,
  WINTER,
} from "./support/rankingFixtures";

const OWN_ENTRY = { rank: 7, profileId: OWN_ID, handle: "robin", value: 3000 };

async function openRankings(board: Partial<LeaderboardPage> = {}, profile: Partial<Profile> = {}) {
  const phone = await createPhone({ "GET /leaderboards": createBoard(board) }, profile);
  await phone.launchApp("/rankings");
  return phone;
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

    await pressButton("Last season");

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
