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
import { countPoints, insertMissingPoints } from "../repositories/pointBatch.repository";
import { lockProfile } from "../repositories/profile.repository";
import { deleteRideTombstone, upsertRideTombstone } from "../repositories/rideTombstone.repository";
import {
  deleteRideRow,
  findIncompleteUploads,
  findRideUpload,
  insertRideUpload,
  markUploadComplete,
} from "../repositories/rideUpload.repository";
import { isScooterOwner } from "../repositories/scooter.repository";
import type { Viewer } from "../repositories/session.repository";
import { requireOwnRide, requireUndeletedRide } from "./ride.service";
import { chargeUploadQuota } from "./uploadQuota";
import { isLongRide } from "./verification.service";

const MAX_CLOCK_SKEW_HOURS = 24;
const UPLOAD_EXPIRY_DAYS = 7;

export async function completeUpload(client: PoolClient, ride: CreateRideRequest): Promise<void> {
  await markUploadComplete(client, ride.id);
  await enqueueRideJob(client, "verify_ride", ride.id, { priority: isLongRide(ride) ? 1 : 0 });
  await enqueueRideJob(client, "fetch_weather", ride.id);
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
    await lockProfile(client, viewer.id);
    const { isExpired } = await requireUndeletedRide(client, viewer, ride.id);
    if (isExpired) await deleteRideTombstone(client, viewer.id, ride.id);
    if (!(await isScooterOwner(client, ride.scooterId, viewer.id))) {
      throw new ApiError("not_found", `scooterId: scooter ${ride.scooterId} not found`);
    }

    const isCreated = await insertRideUpload(client, viewer.id, ride);
    if (isCreated) {
      await chargeUploadQuota(client, viewer.id, ride.pointCount + ride.manualPauses.length);
      if (ride.pointCount === 0) await completeUpload(client, ride);
    } else if ((await findRideUpload(client, ride.id))?.ownerId !== viewer.id) {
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
    await lockProfile(client, viewer.id);
    const { isExpired } = await requireUndeletedRide(client, viewer, rideId);
    // Not a 404, which app 1.1.0 takes as a final refusal of the ride.
    if (isExpired) {
      throw new ApiError("upload_expired", `the upload of ride ${rideId} must start again with POST /rides`);
    }
    const ride = await requireOwnRide(client, viewer, rideId);
    const { pointCount, isUploadComplete } = ride;
    if (batch.startIndex + batch.points.length > pointCount) {
      const message = `startIndex ${batch.startIndex} plus ${batch.points.length} points exceeds pointCount ${pointCount}`;
      throw new ApiError("validation_failed", message);
    }
    if (isUploadComplete) return { receivedPointCount: pointCount };

    await insertMissingPoints(client, rideId, batch);
    const receivedPointCount = await countPoints(client, rideId);
    if (receivedPointCount === pointCount) await completeUpload(client, ride);
    return { receivedPointCount };
  });
}

/** Deletes the uploads that never completed. A phone that still has such a ride sends it again. */
export async function expireUploads({ pool }: Dependencies): Promise<void> {
  for (const { id, ownerId } of await findIncompleteUploads(pool, UPLOAD_EXPIRY_DAYS)) {
    await runTransaction(pool, async (client) => {
      await lockProfile(client, ownerId);
      const ride = await findRideUpload(client, id);
      if (!ride || ride.isUploadComplete) return;
      await deleteRideRow(client, id);
      await upsertRideTombstone(client, ownerId, id, "expired");
    });
  }
}
