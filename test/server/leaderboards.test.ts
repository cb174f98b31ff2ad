import type { LeaderboardEntry } from "@kickwatt/core/schemas/leaderboard";
import { DAY_MS, HOUR_MS } from "@kickwatt/core/units/conversions";
import { CITY_IDS, getModelId, type DemoRider, type RiderOptions } from "@kickwatt/dev/demo/demoAccounts";
import { beforeEach, describe, expect, test } from "vitest";
import { createSteadyRecording } from "../support/createSteadyRecording";
import { startTestServer } from "./support/startTestServer";

const server = await startTestServer();
const NIU = "NIU KQi3 Pro";

await server.queryRows("DELETE FROM seasons");
await server.queryRows(
  "INSERT INTO seasons (name, starts_at, ends_at) VALUES ('Test', now() - interval '60 days', now() + interval '30 days')",
);

beforeEach(() => server.queryRows("DELETE FROM accounts"));

async function createRankedRider(distanceM: number, options: Partial<RiderOptions> = {}) {
  const rider = await server.createRider(options);
  await server.uploadRide(rider, createSteadyRecording({ distanceM }));
  return rider;
}

/** Defaults to the season, the only period that cannot end while a test runs. */
async function getBoard(viewer: DemoRider, query: Record<string, string> = {}) {
  const parameters = new URLSearchParams({ period: "season", ...query });
  return (await server.sendRequest(viewer, `GET /leaderboards?${parameters}`)).body;
}

async function listHandles(viewer: DemoRider, query: Record<string, string>) {
  return (await getBoard(viewer, query)).items.map((entry: LeaderboardEntry) => entry.handle);
}

describe("entries", () => {
  test("shows a private rider by handle and value only", async () => {
    const rider = await createRankedRider(1000, { handle: "noor", visibility: "private" });

    const board = await getBoard(await server.createRider());

    expect(board.items).toEqual([{ rank: 1, profileId: rider.id, handle: "noor", value: 1000 }]);
  });

  test.each([
    { metric: "distance", expectedValue: 2500 },
    { metric: "topSpeed", expectedValue: 27 },
  ])("aggregates two rides into a $metric of $expectedValue", async ({ metric, expectedValue }) => {
    const rider = await createRankedRider(1000);
    const startedAtMs = Date.now() - HOUR_MS;
    await server.uploadRide(rider, createSteadyRecording({ distanceM: 1500, speedKmh: 27, startedAtMs }));

    expect((await getBoard(rider, { metric })).ownEntry.value).toBe(expectedValue);
  });

  test("keeps a top speed above twice the model's rating off the top speed board", async () => {
    const rider = await server.createRider();
    await server.uploadRide(rider, createSteadyRecording({ speedKmh: 90 }));

    expect(await getBoard(rider, { metric: "topSpeed" })).toMatchObject({ items: [], ownEntry: null });
  });

  test("returns the own entry when it is beyond the page", async () => {
    await Promise.all([createRankedRider(900), createRankedRider(600)]);
    const viewer = await createRankedRider(300);

    expect((await getBoard(viewer, { limit: "1" })).ownEntry).toMatchObject({ rank: 3, value: 300 });
  });

  test("gives tied values one rank across page boundaries, and lists each rider once", async () => {
    const riders = await Promise.all([900, 600, 600, 600, 600, 300].map((value) => createRankedRider(value)));

    const entries: LeaderboardEntry[] = [];
    for (let cursor = ""; cursor !== null;) {
      const page = await getBoard(riders[0], { limit: "2", cursor });
      entries.push(...page.items);
      cursor = page.nextCursor;
    }

    expect(entries.map((entry) => entry.rank)).toEqual([1, 2, 2, 2, 2, 6]);
    expect(entries.map((entry) => entry.profileId).sort()).toEqual(riders.map((rider) => rider.id).sort());
  });

  test("hides a rider whom the viewer blocked and keeps the other ranks", async () => {
    const [blocked, viewer] = await Promise.all([createRankedRider(900), createRankedRider(300)]);
    await server.queryRows("INSERT INTO blocks (blocker_id, blocked_id) VALUES ($1, $2)", [
      viewer.id,
      blocked.id,
    ]);

    expect((await getBoard(viewer)).items).toMatchObject([{ rank: 2, profileId: viewer.id }]);
  });
});

describe("scopes", () => {
  test.each([
    { scope: "city", expectedHandles: ["berlin"] },
    { scope: "country", expectedHandles: ["hamburg", "berlin"] },
    { scope: "model", expectedHandles: ["paris", "berlin"] },
    { scope: "world", expectedHandles: ["paris", "hamburg", "berlin"] },
  ])("the $scope board lists $expectedHandles", async ({ scope, expectedHandles }) => {
    await createRankedRider(900, { handle: "paris", cityId: CITY_IDS.paris, modelName: NIU });
    await createRankedRider(600, { handle: "hamburg", cityId: CITY_IDS.hamburg });
    const viewer = await createRankedRider(300, { handle: "berlin", modelName: NIU, isPro: true });

    expect(await listHandles(viewer, { scope })).toEqual(expectedHandles);
  });

  test("the model board is that of the most recently used scooter", async () => {
    await createRankedRider(900, { handle: "niu_rider", modelName: NIU });
    const viewer = await server.createRider({ handle: "viewer", isPro: true });
    const { body: scooter } = await server.sendRequest(viewer, "POST /scooters", {
      modelId: await getModelId(server.dependencies, NIU),
      nickname: "Second",
      odometerStartKm: 0,
    });
    await server.uploadRide({ ...viewer, scooterId: scooter.id }, createSteadyRecording({ distanceM: 300 }));

    expect(await listHandles(viewer, { scope: "model" })).toEqual(["niu_rider", "viewer"]);
  });

  test("modelId selects another model of the rider's garage", async () => {
    await createRankedRider(900, { handle: "niu_rider", modelName: NIU });
    const viewer = await server.createRider({ handle: "viewer", isPro: true, modelName: NIU });
    const otherModelId = await getModelId(server.dependencies, "Segway-Ninebot Max G2");
    const { body: scooter } = await server.sendRequest(viewer, "POST /scooters", {
      modelId: otherModelId,
      nickname: "Second",
      odometerStartKm: 0,
    });
    await server.uploadRide({ ...viewer, scooterId: scooter.id }, createSteadyRecording({ distanceM: 300 }));

    const modelId = await getModelId(server.dependencies, NIU);

    expect(await listHandles(viewer, { scope: "model", modelId })).toEqual(["niu_rider"]);
  });

  test("a modelId that is not in the rider's garage gives an empty board", async () => {
    await createRankedRider(900, { modelName: NIU });
    const viewer = await createRankedRider(300, { isPro: true });

    const modelId = await getModelId(server.dependencies, NIU);

    expect(await listHandles(viewer, { scope: "model", modelId })).toEqual([]);
  });

  test("a change of city leaves earlier rides on the former city's board", async () => {
    const rider = await createRankedRider(300, { handle: "moved" });

    await server.sendRequest(rider, "PATCH /profile", { cityId: CITY_IDS.paris });

    expect(await listHandles(await server.createRider(), { scope: "city" })).toEqual(["moved"]);
  });

  test.each(["model", "country"])("returns 403 to a free rider for the %s board", async (scope) => {
    expect((await getBoard(await server.createRider(), { scope })).error.code).toBe("pro_required");
  });
});

describe("nextRank", () => {
  test("is the closest higher value, with the rank that its tied riders share", async () => {
    for (const distanceM of [2500, 900, 900, 300]) await createRankedRider(distanceM);
    const viewer = await createRankedRider(300);

    expect(await getBoard(viewer)).toMatchObject({
      ownEntry: { rank: 4 },
      nextRank: { rank: 2, value: 900 },
    });
  });

  test("is null for the leader", async () => {
    await createRankedRider(300);

    expect((await getBoard(await createRankedRider(900))).nextRank).toBeNull();
  });

  test("is null for an unranked rider", async () => {
    await createRankedRider(300);

    expect((await getBoard(await server.createRider())).nextRank).toBeNull();
  });

  test("is null on the top speed board", async () => {
    await server.uploadRide(await server.createRider(), createSteadyRecording({ speedKmh: 27 }));
    const viewer = await createRankedRider(300);

    expect(await getBoard(viewer, { metric: "topSpeed" })).toMatchObject({
      ownEntry: { rank: 2 },
      nextRank: null,
    });
  });
});

describe("periods", () => {
  /** Returns the keys of the boards that a Paris rider's ride counts on, by period. */
  async function getPeriodKeys(startedAt: string) {
    const rider = await server.createRider({ cityId: CITY_IDS.paris });
    await server.uploadRide(rider, createSteadyRecording({ startedAtMs: Date.parse(startedAt) }));
    const rows = await server.queryRows(
      "SELECT period, period_key FROM rides, list_period_keys(local_date, started_at) WHERE owner_id = $1",
      [rider.id],
    );
    return Object.fromEntries(rows.map((row) => [row.period, row.period_key]));
  }

  test("R15: a Paris ride at 2024-12-31T23:00Z counts on 1 January", async () => {
    expect(await getPeriodKeys("2024-12-31T23:00Z")).toMatchObject({ day: "2025-01-01", month: "2025-01" });
  });

  // Calls the SQL function, because a ride cannot be uploaded before its date.
  test.each([
    { localDate: "2027-01-01", expectedKey: "2026-W53" },
    { localDate: "2024-12-30", expectedKey: "2025-W01" },
  ])("R16: $localDate is in week $expectedKey", async ({ localDate, expectedKey }) => {
    const rows = await server.queryRows(
      "SELECT period_key FROM list_period_keys($1, now()) WHERE period = 'week'",
      [localDate],
    );

    expect(rows).toEqual([{ period_key: expectedKey }]);
  });

  test.each([
    { startedAt: "2025-03-29T23:00Z", day: "2025-03-30", week: "2025-W13" },
    { startedAt: "2025-03-30T21:59Z", day: "2025-03-30", week: "2025-W13" },
    { startedAt: "2025-03-30T22:00Z", day: "2025-03-31", week: "2025-W14" },
    { startedAt: "2025-10-25T22:00Z", day: "2025-10-26", week: "2025-W43" },
    { startedAt: "2025-10-26T22:59Z", day: "2025-10-26", week: "2025-W43" },
    { startedAt: "2025-10-26T23:00Z", day: "2025-10-27", week: "2025-W44" },
  ])("around a daylight-saving change, $startedAt counts on $day", async ({ startedAt, ...expectedKeys }) => {
    expect(await getPeriodKeys(startedAt)).toMatchObject(expectedKeys);
  });

  test("a ride uploaded after its month ended counts on its season and not on the current month", async () => {
    const rider = await server.createRider({ handle: "late" });

    await server.uploadRide(rider, createSteadyRecording({ startedAtMs: Date.now() - 40 * DAY_MS }));

    expect(await listHandles(rider, { period: "season" })).toEqual(["late"]);
    expect(await listHandles(rider, { period: "month" })).toEqual([]);
  });

  test.each(["Pacific/Auckland", "Pacific/Honolulu"])(
    "the current day of a viewer in %s is the local one",
    async (timeZone) => {
      const [city] = await server.queryRows("SELECT id FROM cities WHERE time_zone = $1 LIMIT 1", [timeZone]);

      const board = await getBoard(await server.createRider({ cityId: city.id }), {
        period: "day",
        scope: "world",
      });

      expect(board.periodKey).toBe(new Date(board.updatedAt).toLocaleDateString("sv", { timeZone }));
    },
  );

  test("the default period is the week", async () => {
    const { body } = await server.sendRequest(await server.createRider(), "GET /leaderboards");

    expect(body.periodKey).toMatch(/^\d{4}-W\d{2}$/);
  });
});

describe("validation", () => {
  test.each(["period", "scope", "metric", "cursor", "limit"])("names an invalid %s", async (field) => {
    const { error } = await getBoard(await server.createRider(), { [field]: "invalid" });

    expect(error).toEqual({ code: "validation_failed", message: expect.stringContaining(field) });
  });

  test("refuses a fractional cursor value on the explorers board", async () => {
    const viewer = await server.createRider();
    const cursor = Buffer.from(JSON.stringify({ value: 1.5, profileId: viewer.id })).toString("base64url");

    expect((await getBoard(viewer, { metric: "explorers", cursor })).error.code).toBe("validation_failed");
  });
});
