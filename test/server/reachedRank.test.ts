import type { Ride } from "@kickwatt/core/schemas/ride";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@kickwatt/core/units/conversions";
import type { DemoRider } from "@kickwatt/dev/demo/demoAccounts";
import { describe, expect, test } from "vitest";
import { createSteadyRecording } from "../support/createSteadyRecording";
import { startTestServer } from "./support/startTestServer";

const { createRider, queryRows, sendRequest, uploadRide } = await startTestServer();

/** Yesterday, 00:00 UTC. Its week always has a board. */
const YESTERDAY_MS = Date.now() - (Date.now() % DAY_MS) - DAY_MS;

function uploadDatedRide(rider: DemoRider, { hour, distanceM }: { hour: number; distanceM: number }) {
  const startedAtMs = YESTERDAY_MS + hour * HOUR_MS;
  return uploadRide(rider, createSteadyRecording({ startedAtMs, distanceM, speedKmh: 18 }));
}

async function getReachedRank(owner: DemoRider, ride: Ride) {
  return (await sendRequest(owner, `GET /rides/${ride.id}/rank`)).body.reachedRank;
}

/** In an otherwise empty city, a rival rides 800 m. The owner then rides 500 m and 550 m. */
async function overtakeRival() {
  const [city] = await queryRows(
    "SELECT id FROM cities WHERE country_code = 'AT' AND id NOT IN (SELECT city_id FROM profiles) LIMIT 1",
  );
  const owner = await createRider({ cityId: city.id });
  const rival = await createRider({ cityId: city.id });
  await uploadDatedRide(rival, { hour: 8, distanceM: 800 });
  const firstRide = await uploadDatedRide(owner, { hour: 9, distanceM: 500 });
  return { owner, rival, firstRide, ride: await uploadDatedRide(owner, { hour: 10, distanceM: 550 }) };
}

describe("the reached rank", () => {
  test("has no previous rank for the week's first ride", async () => {
    const { owner, firstRide } = await overtakeRival();

    expect(await getReachedRank(owner, firstRide)).toMatchObject({ rank: 2, previousRank: null });
  });

  test("rises with the ride that overtakes a rival", async () => {
    const { owner, ride } = await overtakeRival();

    expect(await getReachedRank(owner, ride)).toMatchObject({ rank: 1, previousRank: 2 });
  });

  test("is unchanged by a rival's later ride", async () => {
    const { owner, rival, ride } = await overtakeRival();

    await uploadDatedRide(rival, { hour: 11, distanceM: 800 });

    expect(await getReachedRank(owner, ride)).toMatchObject({ rank: 1, previousRank: 2 });
  });

  test("falls when an edit excludes 300 m", async () => {
    const { owner, ride } = await overtakeRival();
    const endedAt = new Date(Date.parse(ride.startedAt) + MINUTE_MS).toISOString();

    await sendRequest(owner, `PATCH /rides/${ride.id}`, {
      excludedRanges: [{ startedAt: ride.startedAt, endedAt, reason: "manual" }],
    });

    expect(await getReachedRank(owner, ride)).toMatchObject({ rank: 2, previousRank: 2 });
  });

  test("belongs to the current week for a ride that starts now", async () => {
    const owner = await createRider();
    const ride = await uploadRide(owner, createSteadyRecording({ startedAtMs: Date.now() }));

    expect(await getReachedRank(owner, ride)).toMatchObject({ isCurrentWeek: true });
  });

  test.each([
    ["a rejected ride", { distanceM: 3000, speedKmh: 200 }],
    ["a ride whose week has no board", { startedAtMs: YESTERDAY_MS - 8 * DAY_MS }],
  ])("is null for %s", async (_name, recordingOptions) => {
    const owner = await createRider();
    const ride = await uploadRide(owner, createSteadyRecording(recordingOptions));

    expect(await getReachedRank(owner, ride)).toBeNull();
  });
});
