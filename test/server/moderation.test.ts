import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { createSteadyRecording } from "../support/createSteadyRecording";
import { createFollow } from "./support/createFollow";
import { startTestServer } from "./support/startTestServer";

const server = await startTestServer();
const { createRider, sendRequest } = server;

async function createRiderWithRide() {
  const rider = await createRider({ visibility: "public" });
  return { ...rider, ride: await server.uploadRide(rider, createSteadyRecording({ distanceM: 250 })) };
}

/** Two riders who follow each other and gave each other a volt. A third rider gave each a volt too. */
async function createFriends() {
  const [blocker, blocked, thirdRider] = await Promise.all([
    createRiderWithRide(),
    createRiderWithRide(),
    createRider(),
  ]);
  await createFollow(server, blocker, blocked);
  await createFollow(server, blocked, blocker);
  for (const giver of [blocked, thirdRider]) await sendRequest(giver, `POST /rides/${blocker.ride.id}/volt`);
  for (const giver of [blocker, thirdRider]) await sendRequest(giver, `POST /rides/${blocked.ride.id}/volt`);
  return { blocker, blocked };
}

describe("after a block", async () => {
  const { blocker, blocked } = await createFriends();
  await sendRequest(blocker, `PUT /blocks/${blocked.id}`);

  describe.each([
    ["the blocker", blocker, blocked],
    ["the blocked rider", blocked, blocker],
  ])("%s", (_name, rider, otherRider) => {
    test("has no follows and only the third rider's volt on the profile", async () => {
      const { body } = await sendRequest(rider, `GET /profiles/${rider.id}`);

      expect(body.profileDetails).toMatchObject({
        followerCount: 0,
        followingCount: 0,
        totals: { receivedVoltCount: 1 },
      });
    });

    test("has only the third rider's volt on the ride", async () => {
      expect((await sendRequest(rider, `GET /rides/${rider.ride.id}`)).body.voltCount).toBe(1);
    });

    test.each(["/activity", "/suggested-riders"])("finds no mention of the other in GET %s", async (path) => {
      const { status, body } = await sendRequest(rider, `GET ${path}`);

      expect(status).toBe(200);
      expect(JSON.stringify(body)).not.toContain(otherRider.handle);
    });
  });

  test("the blocker cannot follow the blocked rider", async () => {
    expect((await sendRequest(blocker, `PUT /follows/${blocked.id}`)).status).toBe(404);
  });

  test("only the blocker is told of it", async () => {
    expect((await sendRequest(blocker, `GET /profiles/${blocked.id}`)).body.isBlocked).toBe(true);
    expect((await sendRequest(blocked, `GET /profiles/${blocker.id}`)).body.isBlocked).toBe(false);
  });

  test("a repeated block leaves one entry in GET /blocks", async () => {
    await sendRequest(blocker, `PUT /blocks/${blocked.id}`);

    expect((await sendRequest(blocker, "GET /blocks")).body.items).toMatchObject([{ id: blocked.id }]);
  });

  test("the blocked rider cannot delete it", async () => {
    await sendRequest(blocked, `DELETE /blocks/${blocker.id}`);

    expect((await sendRequest(blocked, `GET /rides/${blocker.ride.id}`)).status).toBe(404);
  });
});

describe("a blocked rider who asks to follow the blocker", async () => {
  const [blocker, thirdRider, blocked, stranger] = await Promise.all([
    createRiderWithRide(),
    createRiderWithRide(),
    createRider(),
    createRider(),
  ]);
  await sendRequest(blocker, `POST /rides/${thirdRider.ride.id}/volt`);
  await sendRequest(blocker, "PATCH /profile", { visibility: "private" });
  await sendRequest(blocker, `PUT /blocks/${blocked.id}`);
  for (const rider of [blocked, stranger]) await sendRequest(rider, `PUT /follows/${blocker.id}`);

  test.each([
    ["a follow", `PUT /follows/${blocker.id}`],
    ["the profile", `GET /profiles/${blocker.id}`],
    ["the rides", `GET /profiles/${blocker.id}/rides`],
    ["a search", `GET /profiles?handle=${blocker.handle}`],
    ["the sent requests", "GET /follows?state=pending"],
    ["a third rider's volts", `GET /rides/${thirdRider.ride.id}/volts`],
    ["a leaderboard", "GET /leaderboards?period=season&scope=world"],
  ])("gets the response of a private rider's requester for %s", async (_name, route) => {
    const omitTimestamps = (key: string, value: unknown) => (key.endsWith("At") ? undefined : value);

    const blockedResponse = await sendRequest(blocked, route);
    const strangerResponse = await sendRequest(stranger, route);

    expect(JSON.stringify(blockedResponse.body, omitTimestamps)).toBe(
      JSON.stringify(strangerResponse.body, omitTimestamps),
    );
  });

  test.each(["/followers?state=pending", "/activity", "/activity/unread"])(
    "is absent from the blocker's GET %s",
    async (path) => {
      const text = JSON.stringify((await sendRequest(blocker, `GET ${path}`)).body);

      expect(text).toContain(stranger.handle);
      expect(text).not.toContain(blocked.handle);
    },
  );

  test("cannot be accepted", async () => {
    expect((await sendRequest(blocker, `PUT /followers/${blocked.id}`)).status).toBe(404);
  });
});

test("a request that was sent during a block is not accepted when the blocker turns public", async () => {
  const [blocker, blocked] = await Promise.all([createRider(), createRider()]);
  await sendRequest(blocker, `PUT /blocks/${blocked.id}`);
  await sendRequest(blocked, `PUT /follows/${blocker.id}`);

  await sendRequest(blocker, "PATCH /profile", { visibility: "public" });

  expect((await sendRequest(blocked, `GET /profiles/${blocker.id}`)).body.followState).toBe("pending");
});

test("unblocking shows the profile again and restores no follow, request or volt", async () => {
  const { blocker, blocked } = await createFriends();
  await sendRequest(blocker, `PUT /blocks/${blocked.id}`);
  await sendRequest(blocked, `PUT /follows/${blocker.id}`);

  await sendRequest(blocker, `DELETE /blocks/${blocked.id}`);

  expect((await sendRequest(blocked, `GET /profiles/${blocker.id}`)).body).toMatchObject({
    followState: "none",
    followerState: "none",
    profileDetails: { totals: { receivedVoltCount: 1 } },
  });
});

test("no follow or volt survives a concurrent block", async () => {
  const owner = await createRiderWithRide();
  const riders = await Promise.all(Array.from({ length: 20 }, () => createRider({ visibility: "public" })));

  for (const rider of riders) {
    await Promise.all([
      sendRequest(rider, `POST /rides/${owner.ride.id}/volt`),
      sendRequest(rider, `PUT /follows/${owner.id}`),
      sendRequest(owner, `PUT /blocks/${rider.id}`),
      sendRequest(owner, `PUT /follows/${rider.id}`),
    ]);
  }

  expect((await sendRequest(owner, `GET /profiles/${owner.id}`)).body.profileDetails).toMatchObject({
    followerCount: 0,
    followingCount: 0,
    totals: { receivedVoltCount: 0 },
  });
});

test("a report is stored for the curator", async () => {
  const [reporter, reported] = await Promise.all([createRider(), createRider()]);

  await sendRequest(reporter, `POST /profiles/${reported.id}/reports`, {
    reason: "cheating",
    note: " A car. ",
  });

  expect(
    await server.queryRows("SELECT reported_id, reason, note FROM reports WHERE reporter_id = $1", [
      reporter.id,
    ]),
  ).toEqual([{ reported_id: reported.id, reason: "cheating", note: "A car." }]);
});

test.each([
  ["an unknown reason", { reason: "boring" }, /^reason:/],
  ["a note of 2001 characters", { reason: "spam", note: "a".repeat(2001) }, /^note:.*2000/],
  ["a note with a NUL character", { reason: "spam", note: "a\0" }, /^note:/],
])("a report with %s is refused", async (_name, report, expectedMessage) => {
  const [reporter, reported] = await Promise.all([createRider(), createRider()]);

  const { status, body } = await sendRequest(reporter, `POST /profiles/${reported.id}/reports`, report);

  expect(status).toBe(400);
  expect(body.error.message).toMatch(expectedMessage);
});

describe.each(["PUT /blocks/:id", "POST /profiles/:id/reports"])("%s", (route) => {
  test("returns 403 for the own id", async () => {
    const rider = await createRider();

    expect((await sendRequest(rider, route.replace(":id", rider.id), { reason: "spam" })).status).toBe(403);
  });

  test("returns 404 for an unknown id", async () => {
    const rider = await createRider();

    expect((await sendRequest(rider, route.replace(":id", randomUUID()), { reason: "spam" })).status).toBe(
      404,
    );
  });
});
