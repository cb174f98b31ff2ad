import { randomUUID } from "node:crypto";
import type { Visibility } from "@kickwatt/core/schemas/profile";
import type { DemoRider } from "@kickwatt/dev/demo/demoAccounts";
import { describe, expect, test } from "vitest";
import { createFollow } from "./support/createFollow";
import { startTestServer } from "./support/startTestServer";

const server = await startTestServer();
const { createRider, sendRequest } = server;

async function createRequest(visibility: Visibility) {
  const [rider, owner] = await Promise.all([createRider(), createRider({ visibility })]);
  const response = await sendRequest(rider, `PUT /follows/${owner.id}`);
  return { rider, owner, response };
}

/** Both riders are public, so a follow in either direction is accepted automatically. */
async function createPublicFollow() {
  const rider = await createRider({ visibility: "public" });
  const owner = await createRider({ visibility: "public" });
  await sendRequest(rider, `PUT /follows/${owner.id}`);
  return { rider, owner };
}

async function getFollowState(rider: DemoRider, owner: DemoRider) {
  return (await sendRequest(rider, `GET /profiles/${owner.id}`)).body.followState;
}

async function getVisibility(rider: DemoRider) {
  return (await sendRequest(rider, "GET /profile")).body.visibility;
}

describe("PUT /follows/:id", () => {
  test.each([
    ["private", "pending"],
    ["followers", "pending"],
    ["public", "accepted"],
  ] as const)("with visibility %s returns %s", async (visibility, followState) => {
    const { response } = await createRequest(visibility);

    expect(response).toMatchObject({ status: 200, body: { followState } });
  });

  test("keeps an accepted follow when it is repeated", async () => {
    const { rider, owner } = await createRequest("followers");
    await sendRequest(owner, `PUT /followers/${rider.id}`);

    const { body } = await sendRequest(rider, `PUT /follows/${owner.id}`);

    expect(body).toEqual({ followState: "accepted" });
  });

  test("returns 200 for concurrent follows in both directions", async () => {
    const [first, second] = await Promise.all([createRider(), createRider()]);

    const responses = await Promise.all(
      Array.from({ length: 5 }).flatMap(() => [
        sendRequest(first, `PUT /follows/${second.id}`),
        sendRequest(second, `PUT /follows/${first.id}`),
      ]),
    );

    expect(responses.map((response) => response.status)).toEqual(Array(10).fill(200));
  });

  test.each([
    ["the own id", (rider: DemoRider) => rider.id.toUpperCase(), 403, "own_profile"],
    ["an unknown id", () => randomUUID(), 404, "not_found"],
    ["a malformed id", () => "mara", 400, "validation_failed"],
  ])("refuses %s", async (_name, getId, status, code) => {
    const rider = await createRider();

    const response = await sendRequest(rider, `PUT /follows/${getId(rider)}`);

    expect(response).toMatchObject({ status, body: { error: { code } } });
  });
});

describe("PUT /followers/:id", () => {
  test("accepts a request", async () => {
    const { rider, owner } = await createRequest("followers");

    const { body } = await sendRequest(owner, `PUT /followers/${rider.id}`);

    expect(body).toEqual({ followState: "accepted" });
    expect(await getFollowState(rider, owner)).toBe("accepted");
  });

  test("returns 404 to the rider who sent the request", async () => {
    const { rider, owner } = await createRequest("followers");

    expect((await sendRequest(rider, `PUT /followers/${owner.id}`)).status).toBe(404);
  });

  test.each([
    ["private", undefined, "private"],
    ["private", { shouldShareRides: true }, "followers"],
    ["public", { shouldShareRides: true }, "public"],
  ] as const)(
    "with visibility %s and body %j leaves the visibility at %s",
    async (visibility, body, expectedVisibility) => {
      const { rider, owner } = await createRequest(visibility);

      await sendRequest(owner, `PUT /followers/${rider.id}`, body);

      expect(await getVisibility(owner)).toBe(expectedVisibility);
    },
  );

  test("shares no rides when the request was cancelled", async () => {
    const { rider, owner } = await createRequest("private");
    await sendRequest(rider, `DELETE /follows/${owner.id}`);

    const { status } = await sendRequest(owner, `PUT /followers/${rider.id}`, { shouldShareRides: true });

    expect(status).toBe(404);
    expect(await getVisibility(owner)).toBe("private");
  });
});

describe.each([
  ["a request", "followers"],
  ["a follow", "public"],
] as const)("%s", (_name, visibility) => {
  test("ends when the follower deletes it", async () => {
    const { rider, owner } = await createRequest(visibility);

    const { status } = await sendRequest(rider, `DELETE /follows/${owner.id}`);

    expect(status).toBe(204);
    expect(await getFollowState(rider, owner)).toBe("none");
  });

  test("ends when the followee deletes it", async () => {
    const { rider, owner } = await createRequest(visibility);

    const { status } = await sendRequest(owner, `DELETE /followers/${rider.id}`);

    expect(status).toBe(204);
    expect(await getFollowState(rider, owner)).toBe("none");
  });
});

describe("a change of visibility", () => {
  test.each([
    ["private", "followers", "pending"],
    ["private", "public", "accepted"],
    ["public", "private", "pending"],
    ["public", "followers", "pending"],
  ] as const)("from %s to %s leaves a follow %s", async (from, to, expectedState) => {
    const { rider, owner } = await createRequest(from);

    await sendRequest(owner, "PATCH /profile", { visibility: to });

    expect(await getFollowState(rider, owner)).toBe(expectedState);
  });

  test.each(["PUT /followers/:id", "PUT /follows/:id"])(
    "from public keeps a follower after the owner's %s",
    async (route) => {
      const { rider, owner } = await createPublicFollow();
      await sendRequest(owner, route.replace(":id", rider.id));

      await sendRequest(owner, "PATCH /profile", { visibility: "followers" });

      expect(await getFollowState(rider, owner)).toBe("accepted");
    },
  );

  test("from public leaves no concurrent follow accepted", async () => {
    const owner = await createRider({ visibility: "public" });
    const riders = await Promise.all(Array.from({ length: 6 }, () => createRider()));

    await Promise.all([
      ...riders.map((rider) => sendRequest(rider, `PUT /follows/${owner.id}`)),
      sendRequest(owner, "PATCH /profile", { visibility: "followers" }),
    ]);

    expect((await sendRequest(owner, "GET /followers")).body.totalCount).toBe(0);
  });

  test("to public leaves no concurrent request pending", async () => {
    const owner = await createRider();
    const riders = await Promise.all(Array.from({ length: 8 }, () => createRider()));
    const sendFollow = (rider: DemoRider) => sendRequest(rider, `PUT /follows/${owner.id}`);

    await Promise.all([
      ...riders.slice(0, 4).map(sendFollow),
      sendRequest(owner, "PATCH /profile", { visibility: "public" }),
      ...riders.slice(4).map(sendFollow),
    ]);

    expect((await sendRequest(owner, "GET /followers")).body.totalCount).toBe(8);
  });
});

test("a follower who was only followed back becomes a request when the owner unfollows", async () => {
  const { rider, owner } = await createPublicFollow();
  await sendRequest(owner, `PUT /follows/${rider.id}`);
  await sendRequest(owner, "PATCH /profile", { visibility: "followers" });

  await sendRequest(owner, `DELETE /follows/${rider.id}`);

  expect(await getFollowState(rider, owner)).toBe("pending");
});

test("a follow is dated from its acceptance", async () => {
  const { rider, owner } = await createRequest("followers");
  await server.queryRows("UPDATE follows SET created_at = '2020-01-01Z' WHERE follower_id = $1", [rider.id]);
  const earliestMs = Date.now();

  await sendRequest(owner, `PUT /followers/${rider.id}`);

  const [follower] = (await sendRequest(owner, "GET /followers")).body.items;
  expect(Date.parse(follower.createdAt)).toBeGreaterThanOrEqual(earliestMs);
});

describe("DELETE /follow-requests/:id", () => {
  test("declines a pending request", async () => {
    const { rider, owner } = await createRequest("followers");

    const { body } = await sendRequest(owner, `DELETE /follow-requests/${rider.id}`);

    expect(body).toEqual({ followState: "none" });
    expect(await getFollowState(rider, owner)).toBe("none");
  });

  test("keeps a follower whose request was already accepted", async () => {
    const { rider, owner } = await createRequest("followers");
    await sendRequest(owner, `PUT /followers/${rider.id}`);

    const { body } = await sendRequest(owner, `DELETE /follow-requests/${rider.id}`);

    expect(body).toEqual({ followState: "accepted" });
    expect(await getFollowState(rider, owner)).toBe("accepted");
  });
});

describe("follow lists", async () => {
  const viewer = await createRider();
  await createFollow(server, await createRider({ handle: "follower" }), viewer);
  await createFollow(server, viewer, await createRider({ handle: "followee" }));
  await sendRequest(await createRider({ handle: "requester" }), `PUT /follows/${viewer.id}`);
  await sendRequest(viewer, `PUT /follows/${(await createRider({ handle: "requested" })).id}`);

  test.each([
    ["/followers", { handle: "follower", followState: "none", followerState: "accepted" }],
    ["/follows", { handle: "followee", followState: "accepted", followerState: "none" }],
    ["/followers?state=pending", { handle: "requester", followState: "none", followerState: "pending" }],
    ["/follows?state=pending", { handle: "requested", followState: "pending", followerState: "none" }],
  ])("GET %s holds only its own rider", async (path, expectedRider) => {
    const { body } = await sendRequest(viewer, `GET ${path}`);

    expect(body).toMatchObject({ items: [expectedRider], totalCount: 1, nextCursor: null });
  });

  test("pages hold each follower once when follows share a timestamp", async () => {
    const owner = await createRider({ visibility: "public" });
    const followers = await Promise.all([createRider(), createRider(), createRider()]);
    for (const follower of followers) await sendRequest(follower, `PUT /follows/${owner.id}`);
    await server.queryRows("UPDATE follows SET created_at = now() WHERE followee_id = $1", [owner.id]);

    const firstPage = (await sendRequest(owner, "GET /followers?limit=2")).body;
    const secondPage = (await sendRequest(owner, `GET /followers?limit=2&cursor=${firstPage.nextCursor}`))
      .body;

    const listedIds = [...firstPage.items, ...secondPage.items].map((rider) => rider.id);
    expect(listedIds.sort()).toEqual(followers.map((rider) => rider.id).sort());
  });
});
