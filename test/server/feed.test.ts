import type { Ride } from "@kickwatt/core/schemas/ride";
import { DAY_MS, HOUR_MS } from "@kickwatt/core/units/conversions";
import type { DemoRider, RiderOptions } from "@kickwatt/dev/demo/demoAccounts";
import { expect, test } from "vitest";
import { createSteadyRecording } from "../support/createSteadyRecording";
import { createFollow } from "./support/createFollow";
import { startTestServer } from "./support/startTestServer";

const server = await startTestServer();
const NOW_MS = Date.now();

async function createFollowee(follower: DemoRider, options: Partial<RiderOptions> = {}) {
  const followee = await server.createRider({ visibility: "followers", ...options });
  await createFollow(server, follower, followee);
  return followee;
}

async function uploadRide(rider: DemoRider, ageMs = HOUR_MS) {
  const recording = createSteadyRecording({ distanceM: 200, startedAtMs: NOW_MS - ageMs });
  return (await server.uploadRide(rider, recording)).id;
}

async function getFeedPage(viewer: DemoRider, queryString = "") {
  const { body } = await server.sendRequest(viewer, `GET /feed?${queryString}`);
  return { rideIds: body.items.map((ride: Ride) => ride.id), nextCursor: body.nextCursor };
}

test("merges followed riders' rides, newest first", async () => {
  const viewer = await server.createRider();
  const firstFollowee = await createFollowee(viewer);
  const secondFollowee = await createFollowee(viewer);
  const newestId = await uploadRide(firstFollowee, HOUR_MS);
  const oldestId = await uploadRide(firstFollowee, 3 * HOUR_MS);
  const middleId = await uploadRide(secondFollowee, 2 * HOUR_MS);

  expect(await getFeedPage(viewer)).toEqual({ rideIds: [newestId, middleId, oldestId], nextCursor: null });
});

test("pages in time order when one rider has most of the rides", async () => {
  const viewer = await server.createRider();
  const frequentRider = await createFollowee(viewer);
  const expectedIds = [];
  for (const ageHours of [1, 2, 3, 4, 5, 6]) {
    const rider = ageHours === 4 || ageHours === 5 ? await createFollowee(viewer) : frequentRider;
    expectedIds.push(await uploadRide(rider, ageHours * HOUR_MS));
  }

  const listedIds = [];
  for (let cursor = ""; cursor !== null;) {
    const page = await getFeedPage(viewer, `limit=1&cursor=${cursor}`);
    listedIds.push(...page.rideIds);
    cursor = page.nextCursor;
  }

  expect(listedIds).toEqual(expectedIds);
});

test("leaves out own rides and those of public riders whom the viewer does not follow", async () => {
  const viewer = await server.createRider({ visibility: "public" });
  await uploadRide(viewer);
  await uploadRide(await server.createRider({ visibility: "public" }));

  expect((await getFeedPage(viewer)).rideIds).toEqual([]);
});

test("fills a page past the rides that the viewer may not see", async () => {
  const viewer = await server.createRider();
  const followee = await createFollowee(viewer);
  const visibleId = await uploadRide(followee, 2 * HOUR_MS);
  await server.uploadRide(followee, createSteadyRecording({ distanceM: 5000, speedKmh: 200 }));
  await uploadRide(await createFollowee(viewer, { visibility: "private" }));

  expect(await getFeedPage(viewer, "limit=1")).toEqual({ rideIds: [visibleId], nextCursor: null });
});

test.each([
  { isOwnerPro: false, ageDays: 13, expectedRideCount: 1 },
  { isOwnerPro: false, ageDays: 15, expectedRideCount: 0 },
  { isOwnerPro: true, ageDays: 179, expectedRideCount: 1 },
  { isOwnerPro: true, ageDays: 181, expectedRideCount: 0 },
])(
  "lists $expectedRideCount rides aged $ageDays days when isOwnerPro is $isOwnerPro, whatever the viewer's tier",
  async ({ isOwnerPro, ageDays, expectedRideCount }) => {
    const viewer = await server.createRider({ isPro: !isOwnerPro });
    await uploadRide(await createFollowee(viewer, { isPro: isOwnerPro }), ageDays * DAY_MS);

    expect((await getFeedPage(viewer)).rideIds).toHaveLength(expectedRideCount);
  },
);

test("R20: lists each ride once when three share a timestamp and one arrives between two pages", async () => {
  const viewer = await server.createRider();
  const rideIds = await Promise.all(
    [1, 2, 3].map(async () => uploadRide(await createFollowee(viewer), 2 * HOUR_MS)),
  );

  const firstPage = await getFeedPage(viewer, "limit=2");
  await uploadRide(await createFollowee(viewer), HOUR_MS);
  const secondPage = await getFeedPage(viewer, `limit=2&cursor=${firstPage.nextCursor}`);

  expect([...firstPage.rideIds, ...secondPage.rideIds].sort()).toEqual(rideIds.sort());
});

test.each(["cursor=abc", "limit=101"])("returns 400 for %s", async (queryString) => {
  const response = await server.sendRequest(await server.createRider(), `GET /feed?${queryString}`);

  expect(response).toMatchObject({ status: 400, body: { error: { code: "validation_failed" } } });
});
