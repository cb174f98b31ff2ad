import { randomUUID } from "node:crypto";
import { createRideRequest } from "@kickwatt/core/ride/rideTransfer";
import { insertMissingPoints } from "@kickwatt/server/repositories/pointBatch.repository";
import { requeueStalledRides, verifyUploadedRide } from "@kickwatt/server/services/verification.service";
import { expect, onTestFinished, test } from "vitest";
import { createSteadyRecording } from "../support/createSteadyRecording";
import { startTestServer } from "./support/startTestServer";

const server = await startTestServer({ variables: { LOG_LEVEL: "silent" } });

/** A completely uploaded ride without a job. */
async function prepareRide({ hasPoints = true } = {}) {
  const rider = await server.createRider();
  const recording = createSteadyRecording();
  const id = randomUUID();
  await server.sendRequest(rider, "POST /rides", createRideRequest(id, rider.scooterId, recording));
  const points = hasPoints ? [...recording.points] : [];
  await insertMissingPoints(server.dependencies.pool, id, { startIndex: 0, points });
  await server.queryRows("UPDATE rides SET upload_completed_at = now() WHERE id = $1", [id]);
  return { rider, id };
}

/** Adds the job of a ride whose verification always throws. It allows 20 attempts and is not due. */
async function prepareFailingJob({ attemptCount, isLocked }) {
  const { id } = await prepareRide();
  const key = `verify_ride:${id}`;
  await server.queryRows("UPDATE ride_point_batches SET compressed_points = 'corrupt' WHERE ride_id = $1", [
    id,
  ]);
  await server.queryRows(
    "SELECT graphile_worker.add_job('verify_ride', $1, job_key => $2, max_attempts => 20, run_at => now() + interval '1 hour')",
    [{ rideId: id }, key],
  );
  await server.queryRows(
    "UPDATE graphile_worker._private_jobs SET attempts = $2, locked_at = CASE WHEN $3 THEN now() - interval '1 minute' END WHERE key = $1",
    [key, attemptCount, isLocked],
  );
  return () =>
    server.queryRows("SELECT attempts, max_attempts FROM graphile_worker.jobs WHERE key = $1", [key]);
}

test("gives a verdict to a ride whose job was lost", async () => {
  const { rider, id } = await prepareRide();

  await requeueStalledRides(server.dependencies);

  await expect
    .poll(async () => (await server.sendRequest(rider, `GET /rides/${id}`)).body.status)
    .toBe("verified");
});

test("fails instead of rejecting a ride whose points an interrupted migration left uncompressed", async () => {
  const { id } = await prepareRide({ hasPoints: false });
  await server.queryRows("CREATE TABLE uncompressed_ride_points ()");
  onTestFinished(async () => {
    await server.queryRows("DROP TABLE uncompressed_ride_points");
  });

  await expect(verifyUploadedRide(server.dependencies, id)).rejects.toThrow("run npm run migrate");
});

test.each([
  { name: "waits for its next attempt", attemptCount: 7, isLocked: false },
  { name: "has failed its last attempt", attemptCount: 20, isLocked: false },
  { name: "ended its worker on its last attempt", attemptCount: 20, isLocked: true },
])("keeps the attempts of a job that $name", async (job) => {
  const listJobs = await prepareFailingJob(job);

  await requeueStalledRides(server.dependencies);

  expect(await listJobs()).toEqual([{ attempts: job.attemptCount, max_attempts: 20 }]);
});

test("replaces a killed worker's job by one with the attempts that were left", async () => {
  const listJobs = await prepareFailingJob({ attemptCount: 7, isLocked: true });

  await requeueStalledRides(server.dependencies);

  expect(await listJobs()).toMatchObject([{ max_attempts: 13 }]);
});
