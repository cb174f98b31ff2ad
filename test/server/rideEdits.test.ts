import { randomUUID } from "node:crypto";
import { createRideRequest } from "@kickwatt/core/ride/rideTransfer";
import { createRecording, createStraightTrack } from "@kickwatt/core/testing/syntheticTrack";
import { SECOND_MS } from "@kickwatt/core/units/conversions";
import { CITY_IDS, getModelId } from "@kickwatt/dev/demo/demoAccounts";
import { runTransaction } from "@kickwatt/server/db/database";
import { insertMissingPoints } from "@kickwatt/server/repositories/pointBatch.repository";
import { lockProfile } from "@kickwatt/server/repositories/profile.repository";
import { verifyUploadedRide } from "@kickwatt/server/services/verification.service";
import { describe, expect, test } from "vitest";
import { createSteadyRecording } from "../support/createSteadyRecording";
import { createCropRanges } from "./support/sendRide";
import { startTestServer } from "./support/startTestServer";

const server = await startTestServer();
const SLOW_MODEL = "Other Up to 25 km/h";
const FAST_MODEL = "NIU KQi3 Pro";

async function prepareRide(recording = createSteadyRecording({ distanceM: 3000 }), riderOptions = {}) {
  const rider = await server.createRider({ isPro: true, visibility: "public", ...riderOptions });
  const ride = await server.uploadRide(rider, recording);
  const getBody = async (path: string) => (await server.sendRequest(rider, `GET ${path}`)).body;
  const editRide = (changes: object) => server.sendRequest(rider, `PATCH /rides/${ride.id}`, changes);
  const cropRide = (keptSeconds: number) => editRide({ excludedRanges: createCropRanges(ride, keptSeconds) });
  async function changeScooter(modelName: string) {
    const request = {
      modelId: await getModelId(server.dependencies, modelName),
      nickname: "",
      odometerStartKm: 0,
    };
    return editRide({ scooterId: (await server.sendRequest(rider, "POST /scooters", request)).body.id });
  }
  return { rider, ride, getBody, editRide, cropRide, changeScooter };
}

/** 1,000 m on the scooter, then a train. */
function createTrainRecording() {
  const legs = [
    { seconds: 200, speedKmh: 18 },
    { seconds: 120, speedKmh: 0 },
    { seconds: 100, speedKmh: 140 },
  ];
  return createRecording(createStraightTrack(legs, { startedAtMs: Date.now() }));
}

describe("new ranges", () => {
  test("move the rider on the distance board", async () => {
    const { cropRide, getBody } = await prepareRide();

    await cropRide(200);

    expect((await getBody("/leaderboards?period=season")).ownEntry.value).toBe(1000);
  });

  test("leave the territory of a ride that ended there", async () => {
    const { cropRide, getBody } = await prepareRide();
    const shortRide = await prepareRide(createSteadyRecording({ distanceM: 1000 }));

    await cropRide(200);

    expect((await getBody("/territory")).cellIds).toEqual((await shortRide.getBody("/territory")).cellIds);
  });

  test("lower the odometer", async () => {
    const { cropRide, getBody } = await prepareRide();

    await cropRide(200);

    expect((await getBody("/scooters")).items[0].totalDistanceKm).toBe(1);
  });

  test("withdraw a badge that the ride no longer reaches", async () => {
    const { rider, cropRide, getBody } = await prepareRide(createSteadyRecording({ distanceM: 10_500 }));
    expect((await getBody(`/profiles/${rider.id}/badges`)).items).toMatchObject([{ code: "longestRide" }]);

    await cropRide(200);

    expect((await getBody(`/profiles/${rider.id}/badges`)).items).toEqual([]);
  });

  test("reach a follower's feed with the ride's volts and without the ranges", async () => {
    const { rider, ride, cropRide } = await prepareRide();
    const follower = await server.createRider();
    await server.sendRequest(follower, `PUT /follows/${rider.id}`);
    await server.sendRequest(follower, `POST /rides/${ride.id}/volt`);

    await cropRide(200);

    expect((await server.sendRequest(follower, "GET /feed")).body.items).toMatchObject([
      { distanceM: 1000, voltCount: 1, excludedRanges: [] },
    ]);
  });

  test("keep every point downloadable", async () => {
    const { ride, cropRide, getBody } = await prepareRide();

    await cropRide(200);

    expect((await getBody(`/rides/${ride.id}/points`)).points).toHaveLength(601);
  });

  test("keep the city of the first verdict", async () => {
    const { rider, cropRide } = await prepareRide();
    await server.sendRequest(rider, "PATCH /profile", { cityId: CITY_IDS.paris });

    expect((await cropRide(200)).body.city).toBe("Berlin");
  });

  test("restore the ride when they are removed again", async () => {
    const { ride, cropRide, editRide } = await prepareRide();
    await cropRide(200);

    expect((await editRide({ excludedRanges: [] })).body).toEqual(ride);
  });

  test("verify a rejected ride whose train they leave out", async () => {
    const { ride, cropRide, getBody } = await prepareRide(createTrainRecording());
    expect(ride.status).toBe("rejected");

    const { body } = await cropRide(260);

    expect(body).toMatchObject({ status: "verified", rejectReason: null, distanceM: 1000 });
    expect((await getBody("/leaderboards?period=season")).ownEntry.value).toBe(1000);
  });

  test("that are refused leave the other fields of the request unchanged", async () => {
    const { ride, editRide, getBody } = await prepareRide();

    await editRide({ excludedRanges: createCropRanges(ride, 5), title: "To work" });

    expect(await getBody(`/rides/${ride.id}`)).toEqual(ride);
  });

  test("that arrive while the first verdict waits for its lock are applied by it", async () => {
    const { pool } = server.dependencies;
    const rider = await server.createRider();
    const recording = createSteadyRecording();
    const request = createRideRequest(randomUUID(), rider.scooterId, recording);
    await server.sendRequest(rider, "POST /rides", request);
    await insertMissingPoints(pool, request.id, { startIndex: 0, points: [...recording.points] });

    const { verification } = await runTransaction(pool, async (client) => {
      await lockProfile(client, rider.id);
      const verification = verifyUploadedRide(server.dependencies, request.id);
      const sql =
        "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'transactionid'";
      await expect.poll(() => server.queryRows(sql)).toHaveLength(1);
      const rangesJson = JSON.stringify(createCropRanges(request, 100));
      await client.query("UPDATE rides SET excluded_ranges = $2 WHERE id = $1", [request.id, rangesJson]);
      return { verification };
    });
    await verification;

    expect((await server.sendRequest(rider, `GET /rides/${request.id}`)).body.distanceM).toBe(500);
  });
});

describe("overlap", () => {
  async function prepareRideInExcludedTime() {
    const context = await prepareRide();
    await context.cropRide(200);
    const startedAtMs = Date.parse(context.ride.startedAt) + 300 * SECOND_MS;
    return {
      ...context,
      innerRide: await server.uploadRide(context.rider, createSteadyRecording({ startedAtMs })),
    };
  }

  test("verifies a ride inside the excluded time of another", async () => {
    expect((await prepareRideInExcludedTime()).innerRide.status).toBe("verified");
  });

  test("refuses to count that time again", async () => {
    const { editRide } = await prepareRideInExcludedTime();

    expect((await editRide({ excludedRanges: [] })).body.error).toEqual({
      code: "edit_would_reject",
      message: expect.stringContaining("overlapping_ride"),
    });
  });
});

describe("another scooter", () => {
  test("moves the ride to that model's board", async () => {
    const { rider, changeScooter } = await prepareRide();

    await changeScooter(FAST_MODEL);

    expect(
      await server.queryRows(
        "SELECT DISTINCT scope_key FROM leaderboard_entries JOIN leaderboards ON id = leaderboard_id WHERE profile_id = $1 AND scope = 'model'",
        [rider.id],
      ),
    ).toEqual([{ scope_key: await getModelId(server.dependencies, FAST_MODEL) }]);
  });

  test("keeps the metrics that an earlier engine stored", async () => {
    const { ride, changeScooter } = await prepareRide();
    await server.queryRows("UPDATE rides SET elev_gain_m = 60 WHERE id = $1", [ride.id]);

    expect((await changeScooter(FAST_MODEL)).body.elevGainM).toBe(60);
  });

  test("is refused when it belongs to another rider", async () => {
    const { editRide } = await prepareRide();

    expect((await editRide({ scooterId: (await server.createRider()).scooterId })).status).toBe(400);
  });
});

describe("an average above twice the model's rating", () => {
  const prepareFastRide = () =>
    prepareRide(createSteadyRecording({ distanceM: 3000, speedKmh: 54 }), { modelName: SLOW_MODEL });

  test("is verified, and the ride says why it is not ranked", async () => {
    expect((await prepareFastRide()).ride).toMatchObject({
      status: "verified",
      unrankedReason: "average_speed_too_high",
    });
  });

  test("is ranked after a change to a scooter that reaches it", async () => {
    const { changeScooter, getBody } = await prepareFastRide();

    await changeScooter(FAST_MODEL);

    expect((await getBody("/leaderboards?period=season")).ownEntry.value).toBe(3000);
  });

  test("keeps 2,856 km in a day off every board", async () => {
    const recording = createSteadyRecording({ distanceM: 2_856_000, speedKmh: 119 });

    const { rider, ride } = await prepareRide(recording, { modelName: SLOW_MODEL });

    expect(ride.status).toBe("verified");
    expect(
      await server.queryRows("SELECT FROM leaderboard_entries WHERE profile_id = $1", [rider.id]),
    ).toEqual([]);
  });
});

test.each([
  ["a blank title", "  ", null],
  ["a line break", "To\nwork", "To work"],
  ["markup", "<b>'); --", "<b>'); --"],
])("stores %s", async (_name, title, expectedTitle) => {
  const { editRide } = await prepareRide();

  expect((await editRide({ title })).body.title).toBe(expectedTitle);
});

test.each([
  ["a title of 61 characters", () => ({ title: "x".repeat(61) }), /title.*60/],
  [
    "101 ranges",
    (ride) => ({ excludedRanges: Array(101).fill(createCropRanges(ride, 200)[0]) }),
    /excludedRanges.*100/,
  ],
  [
    "a range that ends before its start",
    (ride) => ({ excludedRanges: createCropRanges(ride, 9999) }),
    /0.endedAt/,
  ],
])("names the field for %s", async (_name, createChanges, expectedMessage) => {
  const { ride, editRide } = await prepareRide();

  expect((await editRide(createChanges(ride))).body.error.message).toMatch(expectedMessage);
});
