import { DAY_MS } from "@kickwatt/core/units/conversions";
import { CITY_IDS, type DemoRider, type RiderOptions } from "@kickwatt/dev/demo/demoAccounts";
import { beforeEach, describe, expect, test } from "vitest";
import { createCellRecording } from "../support/createCellRecording";
import { createSteadyRecording } from "../support/createSteadyRecording";
import { startTestServer } from "./support/startTestServer";

const server = await startTestServer();
const NOW_MS = Date.now();

function getTimeMs(dayOffset: number) {
  return NOW_MS + dayOffset * DAY_MS;
}

function insertSeason(name: string, startDayOffset: number, endDayOffset: number) {
  return server.queryRows("INSERT INTO seasons (name, starts_at, ends_at) VALUES ($1, $2, $3)", [
    name,
    new Date(getTimeMs(startDayOffset)),
    new Date(getTimeMs(endDayOffset)),
  ]);
}

async function createRiderWithRide(
  dayOffset: number,
  distanceM: number,
  options: Partial<RiderOptions> = {},
) {
  const rider = await server.createRider(options);
  await server.uploadRide(rider, createSteadyRecording({ distanceM, startedAtMs: getTimeMs(dayOffset) }));
  return rider;
}

async function getBody(rider: DemoRider, path: string) {
  return (await server.sendRequest(rider, `GET ${path}`)).body;
}

beforeEach(async () => {
  await server.queryRows("DELETE FROM accounts");
  await server.queryRows("DELETE FROM seasons");
  await insertSeason("Previous", -60, -30);
  await insertSeason("Current", -30, 30);
  await insertSeason("Next", 40, 70);
});

describe("current season", () => {
  test("names the running season and its neighbours", async () => {
    expect(await getBody(await server.createRider(), "/seasons/current")).toMatchObject({
      season: { name: "Current", endsAt: new Date(getTimeMs(30)).toISOString() },
      previousSeason: { name: "Previous" },
      nextSeason: { name: "Next" },
    });
  });

  test("ranks the rider by distance within the city", async () => {
    await Promise.all([
      createRiderWithRide(-1, 900, { cityId: CITY_IDS.paris }),
      createRiderWithRide(-1, 600),
    ]);

    expect((await getBody(await createRiderWithRide(-1, 300), "/seasons/current")).cityRank).toBe(2);
  });

  test("there is no season and no season board between seasons", async () => {
    const rider = await createRiderWithRide(-1, 300);

    await server.queryRows("DELETE FROM seasons WHERE name = 'Current'");

    expect(await getBody(rider, "/seasons/current")).toMatchObject({ season: null, cityRank: null });
    expect(await getBody(rider, "/leaderboards?period=season")).toMatchObject({ periodKey: null, items: [] });
  });

  test("a ride that starts on the boundary belongs to the later season", async () => {
    const rider = await createRiderWithRide(-30, 300);

    expect((await getBody(rider, "/seasons/current")).cityRank).toBe(1);
    expect((await getBody(rider, "/seasons/recap")).recap.ownResult).toBeNull();
  });
});

describe("recap", () => {
  test("sums the rides of the last season only", async () => {
    await Promise.all([
      createRiderWithRide(-50, 900),
      createRiderWithRide(-40, 600),
      createRiderWithRide(-61, 300),
    ]);

    const { recap } = await getBody(await createRiderWithRide(-1, 300), "/seasons/recap");

    expect(recap.totals).toMatchObject({ riderCount: 2, rideCount: 2, distanceM: 1500 });
  });

  test("lists the top three and ranks the rider below them", async () => {
    const [rider] = await Promise.all(
      [300, 600, 900, 1200].map((distanceM) => createRiderWithRide(-50, distanceM)),
    );

    const { recap } = await getBody(rider, "/seasons/recap");

    expect(recap.topEntries).toMatchObject([{ value: 1200 }, { value: 900 }, { value: 600 }]);
    expect(recap.ownResult).toMatchObject({ rank: 4, distanceM: 300 });
  });

  test("counts the cells that the season's rides unlocked first", async () => {
    const rider = await server.createRider();
    await server.uploadRide(rider, createCellRecording(2, getTimeMs(-70)));
    await server.uploadRide(rider, createCellRecording(4, getTimeMs(-50)));
    await server.uploadRide(rider, createCellRecording(7, getTimeMs(-40)));

    expect((await getBody(rider, "/seasons/recap")).recap.ownResult).toMatchObject({
      rideCount: 2,
      cellCount: 5,
    });
  });

  test.each([
    { dayOffset: -61, expectedCodes: [] },
    { dayOffset: -40, expectedCodes: ["climb"] },
    { dayOffset: -30, expectedCodes: [] },
  ])("lists $expectedCodes for a badge earned on day $dayOffset", async ({ dayOffset, expectedCodes }) => {
    const rider = await server.createRider();
    await server.queryRows(
      "INSERT INTO profile_badges (profile_id, badge_id, earned_at) SELECT $1, id, $2 FROM badges WHERE code = 'climb' AND tier = 'bronze'",
      [rider.id, new Date(getTimeMs(dayOffset))],
    );

    expect((await getBody(rider, "/seasons/recap")).recap.badges.map((badge) => badge.code)).toEqual(
      expectedCodes,
    );
  });

  test("has zero totals for a season without rides", async () => {
    const { recap } = await getBody(await server.createRider(), "/seasons/recap");

    expect(recap.totals).toEqual({ riderCount: 0, rideCount: 0, distanceM: 0, cellCount: 0 });
  });

  test("is null until a season has ended", async () => {
    await server.queryRows("DELETE FROM seasons WHERE name = 'Previous'");

    expect(await getBody(await server.createRider(), "/seasons/recap")).toEqual({ recap: null });
  });
});

describe("a curator's edits", () => {
  test("moving the boundary between two seasons moves the rides on it", async () => {
    const rider = await createRiderWithRide(-25, 300);

    await server.queryRows(
      "UPDATE seasons SET starts_at = starts_at + interval '10 days', ends_at = ends_at + interval '10 days'",
    );
    await server.waitForDerivedData();

    expect((await getBody(rider, "/seasons/recap")).recap.ownResult).toMatchObject({ distanceM: 300 });
    expect((await getBody(rider, "/leaderboards?period=season")).items).toEqual([]);
  });

  test("an overlapping season is refused", async () => {
    await expect(insertSeason("Overlap", 29, 35)).rejects.toMatchObject({
      constraint: "seasons_must_not_overlap",
    });
  });

  test("a model that differs only in letter case is refused", async () => {
    const insertion = server.queryRows(
      "INSERT INTO scooter_models (brand, model, rated_top_speed_kmh) VALUES ('niu', 'KQI3 PRO', 32)",
    );

    await expect(insertion).rejects.toMatchObject({ constraint: "scooter_models_name_key" });
  });
});
