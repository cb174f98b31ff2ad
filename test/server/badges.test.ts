import type { BadgeCode } from "@kickwatt/core/schemas/badge";
import { DAY_MS, HOUR_MS } from "@kickwatt/core/units/conversions";
import { CITY_IDS } from "@kickwatt/dev/demo/demoAccounts";
import { rebuildRideTotals } from "@kickwatt/server/repositories/rideTotals.repository";
import { describe, expect, onTestFinished, test } from "vitest";
import { createSteadyRecording } from "../support/createSteadyRecording";
import { createBadgeHelpers } from "./support/badgeHelpers";
import { startTestServer } from "./support/startTestServer";

const server = await startTestServer();
const { createRider, dependencies, queryRows, sendRequest, uploadRide } = server;
const { createRiderWithBadge, getAchievement, listAchievements, listEarnedTiers, uploadShortRide } =
  createBadgeHelpers(server);

test("a new rider has eight achievements, each with three unearned tiers", async () => {
  const unearnedBadges = ["bronze", "silver", "gold"].map((tier) => ({ tier, earnedAt: null }));

  expect(await listAchievements(await createRider())).toMatchObject(
    ["distance", "rides", "longestRide", "hexagons", "climb", "streak", "voltsGiven", "voltsReceived"].map(
      (code) => ({ code, value: 0, badges: unearnedBadges }),
    ),
  );
});

describe("ride badges", () => {
  // The second ride adds 200 m on the same flat route, so it adds no climb.
  test.each<[BadgeCode, string, number, string[]]>([
    ["distance", "distance_m", 24_799, []],
    ["distance", "distance_m", 24_800, ["bronze"]],
    ["longestRide", "distance_m", 9999, []],
    ["longestRide", "distance_m", 35_000, ["bronze", "silver", "gold"]],
    ["climb", "elev_gain_m", 249, []],
    ["climb", "elev_gain_m", 250, ["bronze"]],
  ])("%s with an earlier ride of %s %d awards %j", async (code, column, value, expectedTiers) => {
    const rider = await createRider();
    const earlierRide = await uploadShortRide(rider, Date.now() - HOUR_MS);
    await queryRows(`UPDATE rides SET ${column} = $2 WHERE id = $1`, [earlierRide.id, value]);
    await rebuildRideTotals(dependencies.pool, rider.id);

    await uploadShortRide(rider);

    expect(await listEarnedTiers(rider, code)).toEqual(expectedTiers);
  });

  test.each([
    [10_000, []],
    [24_000, ["bronze"]],
  ])("a straight ride of %i m awards the hexagon tiers %j", async (distanceM, expectedTiers) => {
    const rider = await createRider();

    await uploadRide(rider, createSteadyRecording({ distanceM, speedKmh: 36 }));

    expect(await listEarnedTiers(rider, "hexagons")).toEqual(expectedTiers);
  });

  test("a badge names the ride that earned it", async () => {
    const { rider, ride } = await createRiderWithBadge();

    expect((await getAchievement(rider, "longestRide")).badges[0].rideId).toBe(ride.id);
  });

  test("five concurrent rides award rides in bronze", async () => {
    const rider = await createRider();

    await Promise.all([1, 2, 3, 4, 5].map((hours) => uploadShortRide(rider, Date.now() - hours * HOUR_MS)));

    expect(await listEarnedTiers(rider, "rides")).toEqual(["bronze"]);
  });

  test("a rejected ride is no progress", async () => {
    const rider = await createRider();

    await uploadRide(rider, createSteadyRecording({ distanceM: 30_000, speedKmh: 200 }));

    expect((await listAchievements(rider)).map(({ value }) => value)).toEqual([0, 0, 0, 0, 0, 0, 0, 0]);
  });

  test("a threshold edited in the database applies to the next ride", async () => {
    const setThreshold = (threshold: number) =>
      queryRows("UPDATE badges SET threshold = $1 WHERE code = 'rides' AND tier = 'bronze'", [threshold]);
    await setThreshold(1);
    onTestFinished(() => setThreshold(5));
    const rider = await createRider();

    await uploadShortRide(rider);

    expect(await listEarnedTiers(rider, "rides")).toEqual(["bronze"]);
  });

  test("a badge appears in Activity", async () => {
    const { rider } = await createRiderWithBadge();

    const { body } = await sendRequest(rider, "GET /activity");

    expect(body.items).toMatchObject([{ kind: "badge", code: "longestRide", tier: "bronze" }]);
  });
});

describe("the day streak", () => {
  // Berlin's clocks moved forward on 2025-03-30. In New York the first two timestamps are on one date.
  const AROUND_BERLIN_MIDNIGHTS = ["2025-03-29T22:30Z", "2025-03-29T23:30Z", "2025-03-30T22:30Z"];

  test.each([
    ["three dates in Berlin", CITY_IDS.berlin, AROUND_BERLIN_MIDNIGHTS, ["bronze"]],
    ["the same instants in New York", CITY_IDS.newYork, AROUND_BERLIN_MIDNIGHTS, []],
    ["three dates with a gap", CITY_IDS.berlin, ["2025-05-01", "2025-05-02", "2025-05-04"], []],
    [
      "a late upload that fills a gap",
      CITY_IDS.berlin,
      ["2025-05-01", "2025-05-03", "2025-05-02"],
      ["bronze"],
    ],
  ])("counts %s", async (_name, cityId, timestamps, expectedTiers) => {
    const rider = await createRider({ cityId });

    for (const timestamp of timestamps) await uploadShortRide(rider, Date.parse(timestamp));

    expect(await listEarnedTiers(rider, "streak")).toEqual(expectedTiers);
  });

  test.each([
    { ageDays: [1, 0], expectedValue: 2 },
    { ageDays: [2, 1], expectedValue: 2 },
    { ageDays: [3, 2], expectedValue: 0 },
    { ageDays: [3, 2, 0], expectedValue: 1 },
  ])("rides $ageDays days ago are a current streak of $expectedValue", async ({ ageDays, expectedValue }) => {
    const rider = await createRider();
    const berlinDate = new Date().toLocaleDateString("sv", { timeZone: "Europe/Berlin" });

    for (const days of ageDays) await uploadShortRide(rider, Date.parse(berlinDate) - days * DAY_MS);

    expect((await getAchievement(rider, "streak")).value).toBe(expectedValue);
  });
});

describe("volt badges", () => {
  const TEN_INDEXES = [...Array(10).keys()];

  test("ten concurrent volts award the owner voltsReceived in bronze", async () => {
    const owner = await createRider({ visibility: "public" });
    const ride = await uploadShortRide(owner);
    const givers = await Promise.all(TEN_INDEXES.map(() => createRider()));

    await Promise.all(givers.map((giver) => sendRequest(giver, `POST /rides/${ride.id}/volt`)));

    expect(await listEarnedTiers(owner, "voltsReceived")).toEqual(["bronze"]);
  });

  test("ten concurrent volts award the giver voltsGiven in bronze", async () => {
    const giver = await createRider();
    const rides = await Promise.all(
      TEN_INDEXES.map(async () => uploadShortRide(await createRider({ visibility: "public" }))),
    );

    await Promise.all(rides.map((ride) => sendRequest(giver, `POST /rides/${ride.id}/volt`)));

    expect(await listEarnedTiers(giver, "voltsGiven")).toEqual(["bronze"]);
  });

  test("a volt that is taken back and given again counts once", async () => {
    const giver = await createRider();
    const ride = await uploadShortRide(await createRider({ visibility: "public" }));

    for (const method of ["POST", "DELETE", "POST"]) {
      await sendRequest(giver, `${method} /rides/${ride.id}/volt`);
    }

    expect((await getAchievement(giver, "voltsGiven")).value).toBe(1);
  });
});

test.each([
  { offsetMs: 0, isCelebrated: true },
  { offsetMs: -1, isCelebrated: false },
])(
  "celebratedUntil $offsetMs ms from earnedAt gives isCelebrated $isCelebrated",
  async ({ offsetMs, isCelebrated }) => {
    const { rider } = await createRiderWithBadge();
    const [{ earnedAt }] = (await getAchievement(rider, "longestRide")).badges;

    await sendRequest(rider, "PUT /achievements/celebrated", {
      celebratedUntil: new Date(Date.parse(earnedAt) + offsetMs).toISOString(),
    });

    expect((await getAchievement(rider, "longestRide")).badges[0].isCelebrated).toBe(isCelebrated);
  },
);

describe("GET /profiles/:id/badges", () => {
  test("returns a public rider's badges to a stranger", async () => {
    const { rider } = await createRiderWithBadge({ visibility: "public" });

    const { body } = await sendRequest(await createRider(), `GET /profiles/${rider.id}/badges`);

    expect(body.items).toEqual([{ code: "longestRide", tier: "bronze", earnedAt: expect.any(String) }]);
  });

  test.each(["private", "followers"] as const)(
    "returns 404 to a stranger at visibility %s",
    async (visibility) => {
      const rider = await createRider({ visibility });

      const { status } = await sendRequest(await createRider(), `GET /profiles/${rider.id}/badges`);

      expect(status).toBe(404);
    },
  );
});
