import type {
  CreateRideRequest,
  PointBatchRequest,
  PointBatchResponse,
} from "@kickwatt/core/schemas/rideUpload";
import { HOUR_MS } from "@kickwatt/core/units/conversions";
import type { PoolClient } from "pg";
import type { Dependencies } from "../composition/dependencies";
import { runTransaction } from "../db/database";
import { ApiError } from "../http/ApiError";
import { enqueueRideJob } from "../repositories/job.repository";
import { lockProfile } from "../repositories/profile.repository";
import { hasRideTombstone } from "../repositories/ride.repository";
import {
  countPoints,
  findRideUpload,
  insertPoints,
  insertRideUpload,
  markUploadComplete,
} from "../repositories/rideUpload.repository";
import { isScooterOwner } from "../repositories/scooter.repository";
import type { Viewer } from "../repositories/session.repository";
import { requireOwnRide } from "./ride.service";

const MAX_CLOCK_SKEW_HOURS = 24;

/** The profile lock orders an upload call against the ride's deletion and against its other batches. */
export async function lockUndeletedRide(client: PoolClient, viewer: Viewer, rideId: string): Promise<void> {
  await lockProfile(client, viewer.id);
  if (await hasRideTombstone(client, viewer.id, rideId)) {
    throw new ApiError("ride_deleted", `ride ${rideId} was deleted`);
  }
}

async function completeUpload(client: PoolClient, rideId: string): Promise<void> {
  await markUploadComplete(client, rideId);
  await enqueueRideJob(client, "verify_ride", rideId);
  await enqueueRideJob(client, "fetch_weather", rideId);
}

/** Stores a ride's metadata. A repeat changes nothing and returns isCreated false. */
export async function createRide(
  { pool }: Dependencies,
  viewer: Viewer,
  ride: CreateRideRequest,
): Promise<{ isCreated: boolean }> {
  if (Date.parse(ride.endedAt) > Date.now() + MAX_CLOCK_SKEW_HOURS * HOUR_MS) {
    throw new ApiError(
      "validation_failed",
      `endedAt: must be at most ${MAX_CLOCK_SKEW_HOURS} h ahead of the server's time`,
    );
  }

  return runTransaction(pool, async (client) => {
    await lockUndeletedRide(client, viewer, ride.id);
    if (!(await isScooterOwner(client, ride.scooterId, viewer.id))) {
      throw new ApiError("not_found", `scooterId: scooter ${ride.scooterId} not found`);
    }

    const isCreated = await insertRideUpload(client, viewer.id, ride);
    if (isCreated && ride.pointCount === 0) await completeUpload(client, ride.id);
    if (!isCreated && (await findRideUpload(client, ride.id))?.ownerId !== viewer.id) {
      throw new ApiError("ride_conflict", `id ${ride.id} is in use`);
    }
    return { isCreated };
  });
}

/** Stores one batch. The batch that completes the ride enqueues its verification in the same transaction. */
export function addPointBatch(
  { pool }: Dependencies,
  viewer: Viewer,
  rideId: string,
  batch: PointBatchRequest,
): Promise<PointBatchResponse> {
  return runTransaction(pool, async (client) => {
    await lockUndeletedRide(client, viewer, rideId);
    const { pointCount, isUploadComplete } = await requireOwnRide(client, viewer, rideId);
    if (batch.startIndex + batch.points.length > pointCount) {
      const message = `startIndex ${batch.startIndex} plus ${batch.points.length} points exceeds pointCount ${pointCount}`;
      throw new ApiError("validation_failed", message);
    }
    if (isUploadComplete) return { receivedPointCount: pointCount };

    await insertPoints(client, rideId, batch);
    const receivedPointCount = await countPoints(client, rideId);
    if (receivedPointCount === pointCount) await completeUpload(client, rideId);
    return { receivedPointCount };
  });
}
