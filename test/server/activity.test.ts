import { ACTIVITY_KINDS, activityPageSchema, unreadActivitySchema } from "@kickwatt/core/schemas/activity";
import { HOUR_MS } from "@kickwatt/core/units/conversions";
import type { DemoRider } from "@kickwatt/dev/demo/demoAccounts";
import { describe, expect, test } from "vitest";
import { createSteadyRecording } from "../support/createSteadyRecording";
import { startTestServer } from "./support/startTestServer";

const { createRider, queryRows, sendRequest, uploadRide } = await startTestServer();

const ALL_KINDS = ACTIVITY_KINDS.join(",");

async function getActivityPage(rider: DemoRider, query = "") {
  return activityPageSchema.parse(
    (await sendRequest(rider, `GET /activity?kinds=${ALL_KINDS}&${query}`)).body,
  );
}

async function listItems(rider: DemoRider) {
  return (await getActivityPage(rider)).items;
}

async function listUnreadEvents(rider: DemoRider) {
  return unreadActivitySchema.parse(
    (await sendRequest(rider, `GET /activity/unread?kinds=${ALL_KINDS}`)).body,
  ).events;
}

async function markAllRead(rider: DemoRider) {
  const [latestItem] = await listItems(rider);
  await sendRequest(rider, "PUT /activity/read", { readUntil: latestItem.occurredAt });
}

/** A public rider's 1 km ride with one volt. */
async function createVoltedRide() {
  const owner = await createRider({ visibility: "public" });
  const giver = await createRider();
  const ride = await uploadRide(owner, createSteadyRecording());
  await sendRequest(giver, `POST /rides/${ride.id}/volt`);
  return { owner, giver, ride };
}

async function giveVoltAsNewRider(rideId: string) {
  const giver = await createRider();
  await sendRequest(giver, `POST /rides/${rideId}/volt`);
  return giver;
}

describe("volts", () => {
  test("a volt is an unread event of the ride's owner", async () => {
    const { owner, giver, ride } = await createVoltedRide();

    expect(await listUnreadEvents(owner)).toMatchObject([
      { kind: "volt", handle: giver.handle, rideId: ride.id, distanceM: 1000 },
    ]);
  });

  test("a volt is no activity of its giver", async () => {
    const { giver } = await createVoltedRide();

    expect(await listItems(giver)).toEqual([]);
  });

  test("a ride's volts form one item that names the latest two givers", async () => {
    const { owner, ride } = await createVoltedRide();
    const secondGiver = await giveVoltAsNewRider(ride.id);
    const thirdGiver = await giveVoltAsNewRider(ride.id);

    expect(await listItems(owner)).toMatchObject([
      { kind: "volts", id: ride.id, voltCount: 3, giverHandles: [thirdGiver.handle, secondGiver.handle] },
    ]);
  });

  test("an item offers the latest ride of its giver that is not hidden", async () => {
    const { owner, giver } = await createVoltedRide();
    await sendRequest(giver, "PATCH /profile", { visibility: "public" });
    const sharedRide = await uploadRide(giver, createSteadyRecording({ startedAtMs: Date.now() - HOUR_MS }));
    const hiddenRide = await uploadRide(giver, createSteadyRecording());

    await sendRequest(giver, `PATCH /rides/${hiddenRide.id}`, { isHiddenFromOthers: true });

    expect(await listItems(owner)).toMatchObject([{ latestRide: { id: sharedRide.id } }]);
  });

  test("a new volt moves its ride to the top", async () => {
    const { owner, ride } = await createVoltedRide();
    const otherRide = await uploadRide(owner, createSteadyRecording({ startedAtMs: Date.now() - HOUR_MS }));
    await giveVoltAsNewRider(otherRide.id);

    await giveVoltAsNewRider(ride.id);

    expect((await listItems(owner)).map(({ id }) => id)).toEqual([ride.id, otherRide.id]);
  });

  test("giving, taking back and giving again is one event with its first timestamp", async () => {
    const { owner, giver, ride } = await createVoltedRide();
    const [firstEvent] = await listUnreadEvents(owner);

    await sendRequest(giver, `DELETE /rides/${ride.id}/volt`);
    await sendRequest(giver, `POST /rides/${ride.id}/volt`);

    expect(await listUnreadEvents(owner)).toEqual([firstEvent]);
  });

  test("taking back the latest volt leaves the item of the earlier one", async () => {
    const { owner, giver, ride } = await createVoltedRide();
    const secondGiver = await giveVoltAsNewRider(ride.id);

    await sendRequest(secondGiver, `DELETE /rides/${ride.id}/volt`);

    expect(await listItems(owner)).toMatchObject([{ voltCount: 1, giverHandles: [giver.handle] }]);
  });

  type VoltedRide = Awaited<ReturnType<typeof createVoltedRide>>;
  test.each<[string, (voltedRide: VoltedRide) => Promise<unknown>]>([
    ["a take-back", ({ giver, ride }) => sendRequest(giver, `DELETE /rides/${ride.id}/volt`)],
    ["a block by the owner", ({ owner, giver }) => sendRequest(owner, `PUT /blocks/${giver.id}`)],
    ["a block by the giver", ({ owner, giver }) => sendRequest(giver, `PUT /blocks/${owner.id}`)],
    ["deleting the ride", ({ owner, ride }) => sendRequest(owner, `DELETE /rides/${ride.id}`)],
    ["deleting the giver's account", ({ giver }) => sendRequest(giver, "DELETE /account")],
  ])("%s leaves no item and no event", async (_name, removeVolt) => {
    const voltedRide = await createVoltedRide();

    await removeVolt(voltedRide);

    expect(await listItems(voltedRide.owner)).toEqual([]);
    expect(await listUnreadEvents(voltedRide.owner)).toEqual([]);
  });
});

describe("follows", () => {
  async function createFollow(visibility: "followers" | "public") {
    const followee = await createRider({ visibility });
    const follower = await createRider();
    await sendRequest(follower, `PUT /follows/${followee.id}`);
    return { followee, follower };
  }

  test.each([
    ["followers", "followRequest"],
    ["public", "newFollower"],
  ] as const)("a follow at visibility %s is an unread %s", async (visibility, kind) => {
    const { followee, follower } = await createFollow(visibility);

    expect(await listItems(followee)).toMatchObject([{ kind, id: follower.id, followState: "none" }]);
    expect(await listUnreadEvents(followee)).toMatchObject([{ kind, handle: follower.handle }]);
  });

  test("an accepted request becomes a follower that is not unread", async () => {
    const { followee, follower } = await createFollow("followers");

    await sendRequest(followee, `PUT /followers/${follower.id}`);

    expect(await listItems(followee)).toMatchObject([{ kind: "newFollower" }]);
    expect(await listUnreadEvents(followee)).toEqual([]);
  });

  test("an accepted request is an unread followAccepted of its sender", async () => {
    const { followee, follower } = await createFollow("followers");

    await sendRequest(followee, `PUT /followers/${follower.id}`);

    expect(await listItems(follower)).toMatchObject([{ kind: "followAccepted", id: followee.id }]);
    expect(await listUnreadEvents(follower)).toMatchObject([
      { kind: "followAccepted", handle: followee.handle },
    ]);
  });

  test.each([
    ["/activity", "items"],
    ["/activity?kinds=badge", "items"],
    ["/activity/unread", "events"],
    ["/activity/unread?kinds=badge", "events"],
  ])("GET %s leaves out an accepted request", async (path, listName) => {
    const { followee, follower } = await createFollow("followers");

    await sendRequest(followee, `PUT /followers/${follower.id}`);

    expect((await sendRequest(follower, `GET ${path}`)).body[listName]).toEqual([]);
  });

  test("a repeated acceptance is no new event", async () => {
    const { followee, follower } = await createFollow("followers");
    await sendRequest(followee, `PUT /followers/${follower.id}`);
    await markAllRead(follower);

    await sendRequest(followee, `PUT /followers/${follower.id}`);

    expect(await listUnreadEvents(follower)).toEqual([]);
  });

  test("following a public rider is no activity of the follower", async () => {
    const { follower } = await createFollow("public");

    expect(await listItems(follower)).toEqual([]);
  });

  test("an item has the state of the follow in the other direction", async () => {
    const { followee, follower } = await createFollow("public");

    await sendRequest(followee, `PUT /follows/${follower.id}`);

    expect(await listItems(followee)).toMatchObject([{ followState: "pending" }]);
  });

  test("a cancelled request leaves no item", async () => {
    const { followee, follower } = await createFollow("followers");

    await sendRequest(follower, `DELETE /follows/${followee.id}`);

    expect(await listItems(followee)).toEqual([]);
  });
});

describe("the read marker", () => {
  test("leaves only later events unread", async () => {
    const { owner, ride } = await createVoltedRide();
    await markAllRead(owner);

    const laterGiver = await giveVoltAsNewRider(ride.id);

    expect(await listUnreadEvents(owner)).toMatchObject([{ handle: laterGiver.handle }]);
  });

  test("does not move backwards", async () => {
    const { owner } = await createVoltedRide();
    await markAllRead(owner);

    await sendRequest(owner, "PUT /activity/read", { readUntil: "2020-01-01T00:00:00Z" });

    expect(await listUnreadEvents(owner)).toEqual([]);
  });

  test("does not move into the future", async () => {
    const { owner, ride } = await createVoltedRide();
    await sendRequest(owner, "PUT /activity/read", { readUntil: "9999-12-31T23:59:59Z" });

    await giveVoltAsNewRider(ride.id);

    expect(await listUnreadEvents(owner)).toHaveLength(1);
  });

  test("returns 400 for a readUntil that is no timestamp", async () => {
    const { status, body } = await sendRequest(await createRider(), "PUT /activity/read", {
      readUntil: "now",
    });

    expect(status).toBe(400);
    expect(body.error.message).toContain("readUntil");
  });
});

test("pages return each item once when items of different kinds share a timestamp", async () => {
  const { owner, giver, ride } = await createVoltedRide();
  const follower = await createRider();
  for (const rider of [giver, follower]) await sendRequest(rider, `PUT /follows/${owner.id}`);
  await queryRows("UPDATE follows SET created_at = '2026-01-01Z' WHERE followee_id = $1", [owner.id]);
  await queryRows("UPDATE volt_notifications SET created_at = '2026-01-01Z' WHERE owner_id = $1", [owner.id]);

  const firstPage = await getActivityPage(owner, "limit=2");
  const secondPage = await getActivityPage(owner, `limit=2&cursor=${firstPage.nextCursor}`);

  const itemIds = [...firstPage.items, ...secondPage.items].map(({ id }) => id);
  expect(itemIds).toEqual([ride.id, giver.id, follower.id].sort().reverse());
  expect(secondPage.nextCursor).toBeNull();
});
