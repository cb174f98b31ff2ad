import { randomUUID } from "node:crypto";
import { SECOND_MS } from "@kickwatt/core/units/conversions";
import { screen } from "expo-router/testing-library";
import { advanceTime, pressButton, pressControl } from "./support/interactions";
import { createPhone, ENTRIES, getLastBoardQuery, SPRING, WINTER } from "./support/rankingFixtures";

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
