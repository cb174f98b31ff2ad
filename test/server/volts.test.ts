import { randomUUID } from "node:crypto";
import { runTransaction } from "@kickwatt/server/db/database";
import { insertBlock } from "@kickwatt/server/repositories/moderation.repository";
import { lockProfilePair } from "@kickwatt/server/repositories/rider.repository";
import { expect, test } from "vitest";
import { createSteadyRecording } from "../support/createSteadyRecording";
import { startTestServer } from "./support/startTestServer";

const server = await startTestServer();

async function createPublicRide() {
  const owner = await server.createRider({ visibility: "public" });
  const ride = await server.uploadRide(owner, createSteadyRecording({ distanceM: 200 }));
  return { owner, ridePath: `/rides/${ride.id}`, voltPath: `/rides/${ride.id}/volt` };
}

async function countLockWaiters() {
  const sql = "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'";
  return (await server.queryRows(sql)).length;
}

test("a volt shows on the ride for the giver and the owner", async () => {
  const { owner, ridePath, voltPath } = await createPublicRide();
  const giver = await server.createRider();

  await server.sendRequest(giver, `POST ${voltPath}`);

  expect((await server.sendRequest(giver, `GET ${ridePath}`)).body).toMatchObject({
    voltCount: 1,
    hasVolted: true,
    recentVoltGivers: [],
  });
  expect((await server.sendRequest(owner, `GET ${ridePath}`)).body).toMatchObject({
    voltCount: 1,
    hasVolted: false,
    recentVoltGivers: [{ id: giver.id, handle: giver.handle }],
  });
});

test("R18: two concurrent volts from one rider both return 200 with a count of 1", async () => {
  const { voltPath } = await createPublicRide();
  const giver = await server.createRider();

  const responses = await Promise.all([1, 2].map(() => server.sendRequest(giver, `POST ${voltPath}`)));

  const expectedResponse = { status: 200, body: { voltCount: 1, hasVolted: true } };
  expect(responses).toMatchObject([expectedResponse, expectedResponse]);
});

test("50 riders who each send 4 concurrent volts leave a count of 50", async () => {
  const { owner, ridePath, voltPath } = await createPublicRide();
  const givers = await Promise.all(Array.from({ length: 50 }, () => server.createRider()));

  const responses = await Promise.all(
    givers.flatMap((giver) => [1, 2, 3, 4].map(() => server.sendRequest(giver, `POST ${voltPath}`))),
  );

  expect(responses.map((response) => response.status)).toEqual(Array(200).fill(200));
  expect((await server.sendRequest(owner, `GET ${ridePath}`)).body.voltCount).toBe(50);
});

test("two riders who give each other a volt at the same time both succeed", async () => {
  const first = await createPublicRide();
  const second = await createPublicRide();

  const responses = await Promise.all(
    Array.from({ length: 5 }).flatMap(() => [
      server.sendRequest(first.owner, `POST ${second.voltPath}`),
      server.sendRequest(second.owner, `POST ${first.voltPath}`),
    ]),
  );

  expect(responses.map((response) => response.status)).toEqual(Array(10).fill(200));
});

test("R19: taking back a ride's only volt returns a count of 0", async () => {
  const { voltPath } = await createPublicRide();
  const giver = await server.createRider();
  await server.sendRequest(giver, `POST ${voltPath}`);

  const response = await server.sendRequest(giver, `DELETE ${voltPath}`);

  expect(response).toMatchObject({ status: 200, body: { voltCount: 0, hasVolted: false } });
});

test("taking back a volt that was never given leaves the other riders' volts", async () => {
  const { voltPath } = await createPublicRide();
  await server.sendRequest(await server.createRider(), `POST ${voltPath}`);

  const response = await server.sendRequest(await server.createRider(), `DELETE ${voltPath}`);

  expect(response).toMatchObject({ status: 200, body: { voltCount: 1, hasVolted: false } });
});

test.each(["POST", "DELETE"])("%s returns 403 when the rider owns the ride", async (method) => {
  const { owner, voltPath } = await createPublicRide();

  const response = await server.sendRequest(owner, `${method} ${voltPath}`);

  expect(response).toMatchObject({ status: 403, body: { error: { code: "own_ride" } } });
});

test.each(["POST", "DELETE"])(
  "R22: %s on an invisible ride returns 404 with no ride data",
  async (method) => {
    const { owner, voltPath } = await createPublicRide();
    const giver = await server.createRider();
    await server.sendRequest(giver, `POST ${voltPath}`);
    await server.sendRequest(owner, "PATCH /profile", { visibility: "private" });

    const { status, body } = await server.sendRequest(giver, `${method} ${voltPath}`);

    expect({ status, body }).toEqual({
      status: 404,
      body: {
        error: { code: "not_found", message: expect.stringMatching(/^ride [0-9a-f-]{36} not found$/) },
      },
    });
  },
);

test.each([
  { description: "an unknown", rideId: randomUUID(), expectedStatus: 404 },
  { description: "a malformed", rideId: "42", expectedStatus: 400 },
])("returns $expectedStatus for $description ride id", async ({ rideId, expectedStatus }) => {
  const response = await server.sendRequest(await server.createRider(), `POST /rides/${rideId}/volt`);

  expect(response.status).toBe(expectedStatus);
});

test("a block lowers the count by the blocked rider's volt only", async () => {
  const { owner, ridePath, voltPath } = await createPublicRide();
  const blockedGiver = await server.createRider();
  await server.sendRequest(blockedGiver, `POST ${voltPath}`);
  await server.sendRequest(await server.createRider(), `POST ${voltPath}`);

  await server.sendRequest(owner, `PUT /blocks/${blockedGiver.id}`);

  expect((await server.sendRequest(owner, `GET ${ridePath}`)).body.voltCount).toBe(1);
});

test("a volt that waits for a concurrent block returns 404", async () => {
  const { owner, voltPath } = await createPublicRide();
  const giver = await server.createRider();

  const { pendingResponse } = await runTransaction(server.dependencies.pool, async (client) => {
    await lockProfilePair(client, owner.id, giver.id);
    await insertBlock(client, owner.id, giver.id);
    const pendingResponse = server.sendRequest(giver, `POST ${voltPath}`);
    await expect.poll(countLockWaiters).toBeGreaterThan(0);
    return { pendingResponse };
  });

  expect((await pendingResponse).status).toBe(404);
});
