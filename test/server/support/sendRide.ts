import { randomUUID } from "node:crypto";
import {
  createPointBatches,
  createRideRequest,
  formatExcludedRanges,
} from "@kickwatt/core/ride/rideTransfer";
import type { RideRecording } from "@kickwatt/core/ride/verifyRide";
import type { Ride } from "@kickwatt/core/schemas/ride";
import { SECOND_MS } from "@kickwatt/core/units/conversions";
import type { DemoRider } from "@kickwatt/dev/demo/demoAccounts";
import { expect } from "vitest";
import type { TestServer } from "./startTestServer";

/** Uploads a recording over HTTP, as a phone would now, and returns the ride with the worker's verdict. */
export async function sendRide(
  server: TestServer,
  rider: Pick<DemoRider, "sessionToken" | "scooterId">,
  recording: RideRecording,
  id: string = randomUUID(),
): Promise<Ride> {
  await server.sendRequest(rider, "POST /rides", createRideRequest(id, rider.scooterId, recording));
  for (const batch of createPointBatches(recording.points)) {
    await server.sendRequest(rider, `POST /rides/${id}/points`, batch);
  }
  const getRide = async () => (await server.sendRequest(rider, `GET /rides/${id}`)).body;
  await expect.poll(getRide).not.toMatchObject({ status: "uploading" });
  return getRide();
}

/** The excluded ranges, as the API takes them, that keep the first keptSeconds of a ride. */
export function createCropRanges(ride: { startedAt: string; endedAt: string }, keptSeconds: number) {
  const startedAtMs = Date.parse(ride.startedAt) + keptSeconds * SECOND_MS;
  return formatExcludedRanges([{ startedAtMs, endedAtMs: Date.parse(ride.endedAt), reason: "manual" }]);
}
