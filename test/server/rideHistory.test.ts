import { randomUUID } from "node:crypto";
import { createRideRequest } from "@kickwatt/core/ride/rideTransfer";
import { DAY_MS, HOUR_MS } from "@kickwatt/core/units/conversions";
import { describe, expect, test } from "vitest";
import { createSteadyRecording } from "../support/createSteadyRecording";
import { startTestServer } from "./support/startTestServer";

const server = await startTestServer();

function uploadRideOfAge(rider, ageMs: number, distanceM = 1000) {
  return server.uploadRide(rider, createSteadyRecording({ startedAtMs: Date.now() - ageMs, distanceM }));
}

async function listRideIds(rider, query = "") {
  return (await server.sendRequest(rider, `GET /rides${query}`)).body.items.map((ride) => ride.id);
}

describe("GET /rides", () => {
  test.each([
    { isPro: false, historyDays: 14 },
    { isPro: true, historyDays: 180 },
  ])("ends after $historyDays days when isPro is $isPro", async ({ isPro, historyDays }) => {
    const rider = await server.createRider({ isPro });
    const listedRide = await uploadRideOfAge(rider, historyDays * DAY_MS - 2 * HOUR_MS);
    await uploadRideOfAge(rider, historyDays * DAY_MS + 2 * HOUR_MS);

    expect(await listRideIds(rider)).toEqual([listedRide.id]);
  });

  test("lists a ride that awaits its points at any age", async () => {
    const rider = await server.createRider();
    const ride = createRideRequest(
      randomUUID(),
      rider.scooterId,
      createSteadyRecording({ startedAtMs: Date.now() - 20 * DAY_MS }),
    );
    await server.sendRequest(rider, "POST /rides", ride);

    expect(await listRideIds(rider)).toEqual([ride.id]);
  });

  test("continues with the older ride on the next page", async () => {
    const rider = await server.createRider();
    const olderRide = await uploadRideOfAge(rider, 2 * DAY_MS);
    await uploadRideOfAge(rider, DAY_MS);
    const { nextCursor } = (await server.sendRequest(rider, "GET /rides?limit=1")).body;

    expect(await listRideIds(rider, `?limit=1&cursor=${nextCursor}`)).toEqual([olderRide.id]);
  });
});

test("the owner gets the points of a ride outside the history window", async () => {
  const rider = await server.createRider();
  const ride = await uploadRideOfAge(rider, 20 * DAY_MS);

  const { body } = await server.sendRequest(rider, `GET /rides/${ride.id}/points`);

  expect(body.points).toHaveLength(201);
});

describe("DELETE /rides/:id", () => {
  /** A 3 km ride with a follower's volt, and a later 1 km ride on its first kilometre. */
  async function prepareRides() {
    const rider = await server.createRider({ visibility: "public" });
    const follower = await server.createRider();
    const ride = await uploadRideOfAge(rider, 2 * HOUR_MS, 3000);
    const laterRide = await uploadRideOfAge(rider, HOUR_MS);
    await server.sendRequest(follower, `PUT /follows/${rider.id}`);
    await server.sendRequest(follower, `POST /rides/${ride.id}/volt`);
    return {
      rider,
      follower,
      ride,
      laterRide,
      deleteRide: () => server.sendRequest(rider, `DELETE /rides/${ride.id}`),
    };
  }

  test.each(["ride_point_batches", "splits", "ride_cells", "volts"])(
    "deletes the ride's rows in %s",
    async (table) => {
      const { ride, deleteRide } = await prepareRides();
      const listRows = () => server.queryRows(`SELECT FROM ${table} WHERE ride_id = $1`, [ride.id]);
      expect(await listRows()).not.toEqual([]);

      await deleteRide();

      expect(await listRows()).toEqual([]);
    },
  );

  test("removes the ride from the owner's list", async () => {
    const { rider, laterRide, deleteRide } = await prepareRides();

    await deleteRide();

    expect(await listRideIds(rider)).toEqual([laterRide.id]);
  });

  test("removes the ride from a follower's feed", async () => {
    const { follower, laterRide, deleteRide } = await prepareRides();

    await deleteRide();

    expect((await server.sendRequest(follower, "GET /feed")).body.items).toMatchObject([
      { id: laterRide.id },
    ]);
  });

  test("leaves only the cells that the later ride crossed", async () => {
    const { rider, deleteRide } = await prepareRides();
    const expectedCellCount = (await uploadRideOfAge(await server.createRider(), HOUR_MS)).newCellCount;

    await deleteRide();

    expect((await server.sendRequest(rider, "GET /territory")).body.cellCount).toBe(expectedCellCount);
  });

  test("takes a rider's only ride off the leaderboards", async () => {
    const rider = await server.createRider();
    const ride = await uploadRideOfAge(rider, 0);

    await server.sendRequest(rider, `DELETE /rides/${ride.id}`);

    expect(
      await server.queryRows("SELECT FROM leaderboard_entries WHERE profile_id = $1", [rider.id]),
    ).toEqual([]);
  });

  test("subtracts the ride from the scooter's distance", async () => {
    const { rider, deleteRide } = await prepareRides();

    await deleteRide();

    expect((await server.sendRequest(rider, "GET /scooters")).body.items[0].totalDistanceKm).toBe(1);
  });

  test("returns 204 when repeated", async () => {
    const { deleteRide } = await prepareRides();
    await deleteRide();

    expect((await deleteRide()).status).toBe(204);
  });

  test("returns 404 for another rider's ride", async () => {
    const { follower, ride } = await prepareRides();

    expect((await server.sendRequest(follower, `DELETE /rides/${ride.id}`)).status).toBe(404);
  });

  test("refuses an upload that the deletion overtook", async () => {
    const rider = await server.createRider();
    const ride = createRideRequest(randomUUID(), rider.scooterId, createSteadyRecording());
    await server.sendRequest(rider, `DELETE /rides/${ride.id}`);

    const response = await server.sendRequest(rider, "POST /rides", ride);

    expect(response).toMatchObject({ status: 409, body: { error: { code: "ride_deleted" } } });
  });

  test("refuses a late batch of points", async () => {
    const { rider, ride, deleteRide } = await prepareRides();
    await deleteRide();

    const response = await server.sendRequest(rider, `POST /rides/${ride.id}/points`, {
      startIndex: 0,
      points: createSteadyRecording().points,
    });

    expect(response).toMatchObject({ status: 409, body: { error: { code: "ride_deleted" } } });
  });
});
