import { DAY_MS, HOUR_MS } from "@kickwatt/core/units/conversions";
import { CITY_IDS, type DemoRider } from "@kickwatt/dev/demo/demoAccounts";
import { expect, test } from "vitest";
import { startTestServer } from "./support/startTestServer";

const server = await startTestServer();

async function getPeriodEndsAt(viewer: DemoRider, period: string) {
  return (await server.sendRequest(viewer, `GET /leaderboards?period=${period}`)).body.periodEndsAt;
}

const newYorkFormat = new Intl.DateTimeFormat("en-GB", {
  timeZone: "America/New_York",
  dateStyle: "full",
  timeStyle: "medium",
});

test.each([
  { period: "day", maxDayCount: 1, expectedPattern: /00:00:00$/ },
  { period: "week", maxDayCount: 7, expectedPattern: /^Monday.*00:00:00$/ },
  { period: "month", maxDayCount: 31, expectedPattern: /day,? 1 .*00:00:00$/ },
])(
  "periodEndsAt is the next start of a $period in the rider's city",
  async ({ period, maxDayCount, expectedPattern }) => {
    const viewer = await server.createRider({ cityId: CITY_IDS.newYork });
    const requestedAtMs = Date.now();

    const endsAtMs = Date.parse(await getPeriodEndsAt(viewer, period));

    expect(newYorkFormat.format(endsAtMs)).toMatch(expectedPattern);
    expect(endsAtMs).toBeGreaterThan(requestedAtMs);
    expect(endsAtMs).toBeLessThanOrEqual(Date.now() + maxDayCount * DAY_MS + HOUR_MS);
  },
);

test("periodEndsAt is the season's end", async () => {
  const viewer = await server.createRider();
  const { season } = (await server.sendRequest(viewer, "GET /seasons/current")).body;

  expect(await getPeriodEndsAt(viewer, "season")).toBe(season.endsAt);
});
