import {
  LEADERBOARD_METRICS,
  LEADERBOARD_PERIODS,
  LEADERBOARD_SCOPES,
} from "@kickwatt/core/schemas/leaderboard";
import { seedRankings } from "@kickwatt/dev/demo/seedRankings";
import { expect, test } from "vitest";
import { startTestServer } from "./support/startTestServer";

const server = await startTestServer();
// A POSIX zone that is behind UTC by the time of day, so that it is just after midnight in Germany.
await server.queryRows(
  "UPDATE cities SET time_zone = 'UTC+' || to_char(now() AT TIME ZONE 'UTC', 'HH24:MI') WHERE country_code = 'DE'",
);
await seedRankings(server.dependencies, []);
const viewer = await server.createRider({ isPro: true });

test.each(LEADERBOARD_PERIODS)(
  "demo data seeded just after midnight fills every %s board beyond its podium",
  async (period) => {
    for (const scope of LEADERBOARD_SCOPES) {
      for (const metric of LEADERBOARD_METRICS) {
        const route = `GET /leaderboards?${new URLSearchParams({ period, scope, metric })}`;
        expect((await server.sendRequest(viewer, route)).body.items.length, route).toBeGreaterThan(3);
      }
    }
  },
);

test("demo data fills the finished season", async () => {
  expect((await server.sendRequest(viewer, "GET /seasons/recap")).body.recap.totals.riderCount).toBe(30);
});

test("demo data fills the heat map of Berlin", async () => {
  const { body } = await server.sendRequest(
    viewer,
    "GET /territory/heat-map?lat=52.52&lon=13.4&radiusM=6000",
  );

  expect(body.cells.length).toBeGreaterThan(30);
});
