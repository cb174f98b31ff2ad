import { createRecording, createStraightTrack } from "@kickwatt/core/testing/syntheticTrack";
import { verifyUploadedRide } from "@kickwatt/server/services/verification.service";
import { expect, test } from "vitest";
import { createSteadyRecording } from "../support/createSteadyRecording";
import { startTestServer } from "./support/startTestServer";

const server = await startTestServer();

function listEntries(rider) {
  return server.queryRows("SELECT distance_m, top_speed_kmh FROM leaderboard_entries WHERE profile_id = $1", [
    rider.id,
  ]);
}

test("computes the metrics from the raw points", async () => {
  const ride = await server.uploadRide(
    await server.createRider(),
    createSteadyRecording({ distanceM: 2500, speedKmh: 18 }),
  );

  expect(ride).toMatchObject({
    status: "verified",
    distanceM: 2500,
    movingSeconds: 500,
    avgSpeedKmh: 18,
    topSpeedKmh: 18,
  });
});

test("stores splits in kilometres and miles", async () => {
  const ride = await server.uploadRide(
    await server.createRider(),
    createSteadyRecording({ distanceM: 2000 }),
  );

  expect(
    await server.queryRows("SELECT unit, seconds FROM splits WHERE ride_id = $1 ORDER BY unit, index", [
      ride.id,
    ]),
  ).toEqual([
    { unit: "km", seconds: 200 },
    { unit: "km", seconds: 200 },
    { unit: "mi", seconds: 322 },
    { unit: "mi", seconds: 78 },
  ]);
});

test("enters a ride on the boards of four periods and four scopes", async () => {
  const rider = await server.createRider();

  await server.uploadRide(rider, createSteadyRecording());

  expect(await listEntries(rider)).toEqual(Array(16).fill({ distance_m: 1000, top_speed_kmh: 18 }));
});

test("counts a ride once when its job runs again", async () => {
  const rider = await server.createRider();
  const ride = await server.uploadRide(rider, createSteadyRecording());

  await verifyUploadedRide(server.dependencies, ride.id);

  expect((await listEntries(rider))[0].distance_m).toBe(1000);
});

test("keeps a top speed above twice the rated speed off the top-speed board", async () => {
  const rider = await server.createRider({ modelName: "Other Up to 25 km/h" });
  const legs = [18, 36, 54].map((speedKmh) => ({ seconds: 100, speedKmh }));

  await server.uploadRide(rider, createRecording(createStraightTrack(legs, { startedAtMs: Date.now() })));

  expect((await listEntries(rider))[0]).toEqual({ distance_m: 3000, top_speed_kmh: 0 });
});

test("rejects a ride that overlaps a verified ride of the same rider", async () => {
  const rider = await server.createRider();
  await server.uploadRide(rider, createSteadyRecording());

  const ride = await server.uploadRide(rider, createSteadyRecording({ startedAtMs: Date.now() + 60_000 }));

  expect(ride).toMatchObject({ status: "rejected", rejectReason: "overlapping_ride" });
});

test("returns only the points that pass the point filter", async () => {
  const rider = await server.createRider();
  const points = createStraightTrack([
    { seconds: 39, speedKmh: 18 },
    { seconds: 10, speedKmh: 18, overrides: { accuracyM: 31 } },
  ]);
  const ride = await server.uploadRide(rider, createRecording(points));

  expect((await server.sendRequest(rider, `GET /rides/${ride.id}/points`)).body.points).toEqual(
    points.slice(0, 40),
  );
});
