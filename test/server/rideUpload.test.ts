import { randomUUID } from "node:crypto";
import { createRideRequest } from "@kickwatt/core/ride/rideTransfer";
import { HOUR_MS } from "@kickwatt/core/units/conversions";
import { expect, test } from "vitest";
import { createSteadyRecording } from "../support/createSteadyRecording";
import { startTestServer } from "./support/startTestServer";

const server = await startTestServer();

async function prepareUpload() {
  const rider = await server.createRider();
  const recording = createSteadyRecording();
  return {
    rider,
    points: recording.points,
    ride: createRideRequest(randomUUID(), rider.scooterId, recording),
  };
}

async function getRide(rider, rideId) {
  return (await server.sendRequest(rider, `GET /rides/${rideId}`)).body;
}

test("verifies a ride whose batches arrive concurrently", async () => {
  const { rider, ride, points } = await prepareUpload();
  await server.sendRequest(rider, "POST /rides", ride);

  await Promise.all(
    [0, 50, 100, 150, 200].map((startIndex) =>
      server.sendRequest(rider, `POST /rides/${ride.id}/points`, {
        startIndex,
        points: points.slice(startIndex, startIndex + 50),
      }),
    ),
  );

  await expect.poll(() => getRide(rider, ride.id)).toMatchObject({ status: "verified", distanceM: 1000 });
});

test("keeps the first copy of each point when batches overlap", async () => {
  const { rider, ride, points } = await prepareUpload();
  const changedPoints = points.map((point) => ({ ...point, alt: 99 }));
  await server.sendRequest(rider, "POST /rides", ride);
  await server.sendRequest(rider, `POST /rides/${ride.id}/points`, {
    startIndex: 50,
    points: points.slice(50, 100),
  });

  await server.sendRequest(rider, `POST /rides/${ride.id}/points`, { startIndex: 0, points: changedPoints });

  expect((await server.sendRequest(rider, `GET /rides/${ride.id}/points`)).body.points).toEqual([
    ...changedPoints.slice(0, 50),
    ...points.slice(50, 100),
    ...changedPoints.slice(100),
  ]);
});

test("accepts a ride whose scooter was removed before the upload", async () => {
  const { rider, ride } = await prepareUpload();
  await server.queryRows("UPDATE scooters SET removed_at = now() WHERE id = $1", [rider.scooterId]);

  expect((await server.sendRequest(rider, "POST /rides", ride)).status).toBe(201);
});

test("returns 404 for a ride on another rider's scooter", async () => {
  const { ride } = await prepareUpload();

  expect((await server.sendRequest(await server.createRider(), "POST /rides", ride)).status).toBe(404);
});

test("returns 409 for the id of another rider's ride", async () => {
  const { rider, ride } = await prepareUpload();
  await server.sendRequest(rider, "POST /rides", ride);
  const otherRider = await server.createRider();

  const response = await server.sendRequest(otherRider, "POST /rides", {
    ...ride,
    scooterId: otherRider.scooterId,
  });

  expect(response).toMatchObject({ status: 409, body: { error: { code: "ride_conflict" } } });
});

test("returns 404 for points sent to another rider's ride", async () => {
  const { rider, ride, points } = await prepareUpload();
  await server.sendRequest(rider, "POST /rides", ride);

  const response = await server.sendRequest(await server.createRider(), `POST /rides/${ride.id}/points`, {
    startIndex: 0,
    points,
  });

  expect(response.status).toBe(404);
});

const formatHoursFromNow = (hours) => new Date(Date.now() + hours * HOUR_MS).toISOString();

test.each([
  ["more than 200,000 points", { pointCount: 200_001 }, /pointCount.*200000/],
  ["a duration over 24 h", { startedAt: formatHoursFromNow(-25) }, /endedAt.*24 h after/],
  [
    "an end over 24 h ahead",
    { startedAt: formatHoursFromNow(25), endedAt: formatHoursFromNow(26) },
    /endedAt.*24 h ahead/,
  ],
])("names the field and the limit for %s", async (_name, overrides, expectedMessage) => {
  const { rider, ride } = await prepareUpload();

  const response = await server.sendRequest(rider, "POST /rides", { ...ride, ...overrides });

  expect(response).toMatchObject({
    status: 400,
    body: { error: { message: expect.stringMatching(expectedMessage) } },
  });
});

test("names the limit for a batch of more than 2,000 points", async () => {
  const { rider, ride, points } = await prepareUpload();

  const response = await server.sendRequest(rider, `POST /rides/${ride.id}/points`, {
    startIndex: 0,
    points: Array(2001).fill(points[0]),
  });

  expect(response.body.error.message).toMatch(/points.*2000/);
});
