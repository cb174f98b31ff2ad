import type { ChildProcess } from "node:child_process";
import { subscribe } from "node:diagnostics_channel";
import { RecordingProcessPool } from "@kickwatt/server/recordings/RecordingProcessPool";
import { measureRecording } from "@kickwatt/server/recordings/recordingTasks";
import { findRideUpload } from "@kickwatt/server/repositories/rideUpload.repository";
import { assert, expect, onTestFinished, test } from "vitest";
import { createSteadyRecording } from "../support/createSteadyRecording";
import { startTestServer } from "./support/startTestServer";

const server = await startTestServer();
const { pool } = server.dependencies;

let lastChild: ChildProcess;
subscribe("child_process", (message) => {
  lastChild = (message as { process: ChildProcess }).process;
});

/** A pool with one running child process, which is lastChild. */
async function startProcessPool() {
  const { id } = await server.uploadRide(await server.createRider(), createSteadyRecording());
  const ride = await findRideUpload(pool, id);
  assert(ride);
  const processes = new RecordingProcessPool(pool);
  onTestFinished(() => processes.stopProcesses());
  const measureRide = () => processes.runTask(measureRecording, ride);
  await measureRide();
  return { processes, measureRide };
}

test.each(["SIGINT", "SIGTERM"] as const)("a child process keeps running tasks after %s", async (signal) => {
  const { measureRide } = await startProcessPool();
  const child = lastChild;

  child.kill(signal);
  await measureRide();

  expect(child.signalCode).toBeNull();
});

test("a task that waits during stopProcesses is rejected instead of starting a child process", async () => {
  const { processes, measureRide } = await startProcessPool();

  const [measurement] = await Promise.allSettled([measureRide(), processes.stopProcesses()]);

  expect(measurement).toMatchObject({ reason: { message: expect.stringContaining("after stopProcesses") } });
});
