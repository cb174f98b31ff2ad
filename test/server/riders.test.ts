import { DAY_MS } from "@kickwatt/core/units/conversions";
import { CITY_IDS, type DemoRider } from "@kickwatt/dev/demo/demoAccounts";
import { describe, expect, test } from "vitest";
import { createSteadyRecording } from "../support/createSteadyRecording";
import { createFollow } from "./support/createFollow";
import { startTestServer } from "./support/startTestServer";

const server = await startTestServer();
const { createRider, sendRequest, uploadRide } = server;

async function listHandles(viewer: DemoRider, path: string) {
  return (await sendRequest(viewer, `GET ${path}`)).body.items.map((rider: DemoRider) => rider.handle);
}

describe("GET /profiles?handle=", async () => {
  const viewer = await createRider();
  for (const handle of ["mara_b", "marab", "mara", "tamara"]) await createRider({ handle });

  test.each([
    ["mar", ["mara", "mara_b", "marab"]],
    [" @MARAB ", ["marab"]],
    ["mara_", ["mara_b"]],
    ["%", []],
    ["🛴", []],
  ])("%j finds %j", async (text, expectedHandles) => {
    expect(await listHandles(viewer, `/profiles?handle=${encodeURIComponent(text)}`)).toEqual(
      expectedHandles,
    );
  });

  test("continues after the cursor", async () => {
    const { nextCursor } = (await sendRequest(viewer, "GET /profiles?handle=mar&limit=2")).body;

    expect(await listHandles(viewer, `/profiles?handle=mar&cursor=${nextCursor}`)).toEqual(["marab"]);
  });

  test.each(["", "handle=@", "handle=%00", "handle=a&cursor=x"])(
    "returns 400 for the query %j",
    async (query) => {
      expect((await sendRequest(viewer, `GET /profiles?${query}`)).status).toBe(400);
    },
  );
});

describe("a visible profile", async () => {
  const owner = await createRider({ visibility: "followers", modelName: "NIU KQi3 Pro" });
  const follower = await createRider();
  await createFollow(server, follower, owner);
  await sendRequest(await createRider(), `PUT /follows/${owner.id}`);
  await uploadRide(owner, createSteadyRecording({ distanceM: 1000, startedAtMs: Date.now() - 20 * DAY_MS }));
  await uploadRide(
    owner,
    createSteadyRecording({ distanceM: 5000, speedKmh: 200, startedAtMs: Date.now() - DAY_MS }),
  );
  const recentRide = await uploadRide(owner, createSteadyRecording({ distanceM: 3000 }));
  await sendRequest(follower, `POST /rides/${recentRide.id}/volt`);
  const profile = (await sendRequest(follower, `GET /profiles/${owner.id}`)).body;

  test("has the season rank, the city and the scooter", () => {
    expect(profile).toMatchObject({
      seasonRank: 1,
      profileDetails: { city: "Berlin", scooterModelName: "NIU KQi3 Pro" },
    });
  });

  test("counts no pending request as a follower", () => {
    expect(profile.profileDetails.followerCount).toBe(1);
  });

  test("sums verified rides of any age and their volts", () => {
    expect(profile.profileDetails.totals).toMatchObject({
      rideCount: 2,
      distanceM: expect.closeTo(4000, -1),
      longestRideM: expect.closeTo(3000, -1),
      movingSeconds: 800,
      receivedVoltCount: 1,
    });
  });

  test("has the cell count of the owner's territory", async () => {
    const territory = (await sendRequest(owner, "GET /territory")).body;

    expect(profile.profileDetails.totals.cellCount).toBe(territory.cellIds.length);
  });

  test("lists only verified rides inside the history window", async () => {
    const { body } = await sendRequest(follower, `GET /profiles/${owner.id}/rides`);

    expect(body.items).toMatchObject([{ id: recentRide.id }]);
  });
});

describe("GET /suggested-riders", async () => {
  const idleRider = await createRider({ handle: "berlin_idle", visibility: "public" });
  await uploadRide(
    await createRider({ handle: "berlin_riding", visibility: "public" }),
    createSteadyRecording({ distanceM: 500 }),
  );
  await uploadRide(
    await createRider({ handle: "paris_riding", visibility: "public", cityId: CITY_IDS.paris }),
    createSteadyRecording(),
  );

  test("lists public riders, those of the viewer's city first, by recent distance", async () => {
    expect(await listHandles(await createRider(), "/suggested-riders")).toEqual([
      "berlin_riding",
      "berlin_idle",
      "paris_riding",
    ]);
  });

  test("omits the viewer", async () => {
    expect(await listHandles(idleRider, "/suggested-riders")).toEqual(["berlin_riding", "paris_riding"]);
  });

  test.each([
    ["keeps", "1 minute", true],
    ["omits", "1 hour", false],
  ])("%s a rider who was followed %s ago", async (_verb, followAge, isListed) => {
    const viewer = await createRider();
    await sendRequest(viewer, `PUT /follows/${idleRider.id}`);
    await server.queryRows("UPDATE follows SET created_at = now() - $2::interval WHERE follower_id = $1", [
      viewer.id,
      followAge,
    ]);

    expect((await listHandles(viewer, "/suggested-riders")).includes("berlin_idle")).toBe(isListed);
  });
});
