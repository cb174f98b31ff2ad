import type { VoltGiver } from "@kickwatt/core/schemas/volt";
import { DAY_MS, HOUR_MS } from "@kickwatt/core/units/conversions";
import type { DemoRider, RiderOptions } from "@kickwatt/dev/demo/demoAccounts";
import { expect, test } from "vitest";
import { createSteadyRecording } from "../support/createSteadyRecording";
import { createFollow } from "./support/createFollow";
import { startTestServer } from "./support/startTestServer";

const server = await startTestServer();

async function uploadRide(rider: DemoRider, ageMs = HOUR_MS) {
  const recording = createSteadyRecording({ distanceM: 200, startedAtMs: Date.now() - ageMs });
  return (await server.uploadRide(rider, recording)).id;
}

async function createPublicRide() {
  const owner = await server.createRider({ visibility: "public" });
  return { owner, rideId: await uploadRide(owner) };
}

async function createGiver(rideId: string, options: Partial<RiderOptions> = {}) {
  const giver = await server.createRider(options);
  await server.sendRequest(giver, `POST /rides/${rideId}/volt`);
  return giver;
}

async function getGiverPage(viewer: DemoRider, rideId: string, queryString = "") {
  return (await server.sendRequest(viewer, `GET /rides/${rideId}/volts?${queryString}`)).body;
}

test("lists the givers newest first, with the viewer's follow of each", async () => {
  const { owner, rideId } = await createPublicRide();
  const followedGiver = await createGiver(rideId);
  await createFollow(server, owner, followedGiver);
  const latestGiver = await createGiver(rideId);

  expect(await getGiverPage(owner, rideId)).toMatchObject({
    ride: { id: rideId, voltCount: 2 },
    items: [
      { handle: latestGiver.handle, followState: "none" },
      { handle: followedGiver.handle, followState: "accepted" },
    ],
  });
});

test("lists each giver once across pages when their volts share a timestamp", async () => {
  const { owner, rideId } = await createPublicRide();
  const givers = await Promise.all([1, 2, 3].map(() => createGiver(rideId)));
  await server.queryRows("UPDATE volts SET created_at = now() WHERE ride_id = $1", [rideId]);

  const firstPage = await getGiverPage(owner, rideId, "limit=2");
  const secondPage = await getGiverPage(owner, rideId, `limit=2&cursor=${firstPage.nextCursor}`);

  const listedIds = [...firstPage.items, ...secondPage.items].map((giver: VoltGiver) => giver.id);
  expect(listedIds.sort()).toEqual(givers.map((giver) => giver.id).sort());
});

test("counts the volt of a rider whom the viewer blocked, without naming that rider", async () => {
  const { rideId } = await createPublicRide();
  const giver = await createGiver(rideId);
  const viewer = await server.createRider();
  await server.sendRequest(viewer, `PUT /blocks/${giver.id}`);

  expect(await getGiverPage(viewer, rideId)).toMatchObject({
    items: [],
    ride: { voltCount: 1, recentVoltGivers: [] },
  });
});

test("gives the owner each giver's latest verified ride", async () => {
  const { owner, rideId } = await createPublicRide();
  const giver = await createGiver(rideId, { visibility: "public" });
  const latestRideId = await uploadRide(giver, HOUR_MS);
  await uploadRide(giver, DAY_MS);
  await server.uploadRide(giver, createSteadyRecording({ distanceM: 5000, speedKmh: 200 }));

  const { items } = await getGiverPage(owner, rideId);

  expect(items[0].latestRide).toEqual({
    id: latestRideId,
    title: null,
    startedAt: expect.any(String),
    ownerId: giver.id,
    ownerHandle: giver.handle,
    voltCount: 0,
    hasVolted: false,
    recentVoltGivers: [],
  });
});

test.each([
  { description: "invisible to the owner", visibility: "followers", ageMs: HOUR_MS },
  { description: "outside the history window", visibility: "public", ageMs: 15 * DAY_MS },
] as const)("latestRide is null when the giver's ride is $description", async ({ visibility, ageMs }) => {
  const { owner, rideId } = await createPublicRide();
  await uploadRide(await createGiver(rideId, { visibility }), ageMs);

  expect((await getGiverPage(owner, rideId)).items).toMatchObject([{ latestRide: null }]);
});

test("latestRide is null for a viewer who does not own the ride", async () => {
  const { rideId } = await createPublicRide();
  await uploadRide(await createGiver(rideId, { visibility: "public" }));

  expect((await getGiverPage(await server.createRider(), rideId)).items).toMatchObject([
    { latestRide: null },
  ]);
});

test("returns not_found for an invisible ride", async () => {
  const rideId = await uploadRide(await server.createRider({ visibility: "followers" }));

  expect(await getGiverPage(await server.createRider(), rideId)).toEqual({
    error: { code: "not_found", message: expect.stringMatching(/^ride [0-9a-f-]{36} not found$/) },
  });
});
