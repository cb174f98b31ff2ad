import { DAY_MS } from "@kickwatt/core/units/conversions";
import { findEarnedBadges } from "@kickwatt/server/repositories/badge.repository";
import { recomputeRideBadges } from "@kickwatt/server/services/badge.service";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { createBadgeHelpers } from "./support/badgeHelpers";
import { startTestServer } from "./support/startTestServer";

const server = await startTestServer();
const { createRider, dependencies, sendRequest } = server;
const { createRiderWithBadge, getAchievement, listEarnedTiers, uploadShortRide } = createBadgeHelpers(server);

describe("after a deletion", () => {
  /** Uploads one ride on each of the last dayCount days, oldest first. */
  async function createRiderWithStreak(dayCount: number) {
    const rider = await createRider();
    const noonMs = new Date().setUTCHours(12);
    const rides = [];
    for (let ageDays = dayCount; ageDays > 0; ageDays--) {
      rides.push(await uploadShortRide(rider, noonMs - ageDays * DAY_MS));
    }
    return { rider, rides };
  }

  test("the deleted ride's badge is withdrawn", async () => {
    const { rider, ride } = await createRiderWithBadge();

    await sendRequest(rider, `DELETE /rides/${ride.id}`);

    expect((await getAchievement(rider, "longestRide")).value).toBe(0);
    expect(await listEarnedTiers(rider, "longestRide")).toEqual([]);
  });

  test("a broken streak's badge is withdrawn", async () => {
    const { rider, rides } = await createRiderWithStreak(3);

    await sendRequest(rider, `DELETE /rides/${rides[1].id}`);

    expect(await listEarnedTiers(rider, "streak")).toEqual([]);
  });

  test("a badge that the other rides reach keeps earnedAt and passes to the ride that reaches it", async () => {
    const { rider, rides } = await createRiderWithStreak(6);
    const [{ earnedAt }] = (await getAchievement(rider, "rides")).badges;

    await sendRequest(rider, `DELETE /rides/${rides[4].id}`);

    expect((await getAchievement(rider, "rides")).badges[0]).toMatchObject({ earnedAt, rideId: rides[5].id });
  });

  test("the next ride earns a withdrawn badge again", async () => {
    const { rider, rides } = await createRiderWithStreak(5);
    await sendRequest(rider, `DELETE /rides/${rides[0].id}`);

    const ride = await uploadShortRide(rider);

    expect((await getAchievement(rider, "rides")).badges[0].rideId).toBe(ride.id);
  });

  test("a volt badge stays", async () => {
    const owner = await createRider({ visibility: "public" });
    const ride = await uploadShortRide(owner);
    for (let count = 0; count < 10; count++) {
      await sendRequest(await createRider(), `POST /rides/${ride.id}/volt`);
    }

    await sendRequest(owner, `DELETE /rides/${ride.id}`);

    expect(await listEarnedTiers(owner, "voltsReceived")).toEqual(["bronze"]);
  });
});

test("rides that upload in any order earn the badges of a rebuild", async () => {
  const noonMs = new Date().setUTCHours(12);
  const ageDaysInAnyOrder = fc.shuffledSubarray([1, 2, 3, 4, 5, 6, 7, 8], { minLength: 3 });

  await fc.assert(
    fc.asyncProperty(ageDaysInAnyOrder, async (ageDays) => {
      const rider = await createRider();
      for (const days of ageDays) await uploadShortRide(rider, noonMs - days * DAY_MS);
      const awardedBadges = await findEarnedBadges(dependencies.pool, rider.id, rider.id);

      await recomputeRideBadges(dependencies.pool, rider.id);

      expect(await findEarnedBadges(dependencies.pool, rider.id, rider.id)).toEqual(awardedBadges);
    }),
    { seed: 1, numRuns: 6 },
  );
});

describe("after an edit", () => {
  async function createRiderWithCroppedRide() {
    const { rider, ride } = await createRiderWithBadge();
    const endedAt = new Date(Date.parse(ride.startedAt) + 60_000).toISOString();
    const excludedRanges = [{ startedAt: ride.startedAt, endedAt, reason: "manual" }];
    await sendRequest(rider, `PATCH /rides/${ride.id}`, { excludedRanges });
    return { rider, ride };
  }

  test("a ride that is cropped below the threshold loses its badge", async () => {
    const { rider } = await createRiderWithCroppedRide();

    expect(await listEarnedTiers(rider, "longestRide")).toEqual([]);
  });

  test("a ride that is reset earns its badge again", async () => {
    const { rider, ride } = await createRiderWithCroppedRide();

    await sendRequest(rider, `PATCH /rides/${ride.id}`, { excludedRanges: [] });

    expect(await listEarnedTiers(rider, "longestRide")).toEqual(["bronze"]);
  });
});
