import { parseRideRecording } from "@kickwatt/core/ride/rideTransfer";
import { filterRecordingPoints } from "@kickwatt/core/ride/verifyRide";
import type { Page, PageQuery } from "@kickwatt/core/schemas/common";
import type { Ride, RidePoints } from "@kickwatt/core/schemas/ride";
import type { Dependencies } from "../composition/dependencies";
import { runTransaction, type Queryable } from "../db/database";
import { ApiError, requireFound } from "../http/ApiError";
import { createPage, decodeCursor, timeKeysetSchema } from "../http/pagination";
import {
  findVisibleRide,
  findVisibleRidesByOwner,
  insertRideTombstone,
} from "../repositories/ride.repository";
import { findPoints, findRideUpload, type RideUpload } from "../repositories/rideUpload.repository";
import type { Viewer } from "../repositories/session.repository";
import { deleteRideFromRankings, lockRiderRankings } from "./ranking.service";

export async function getRide({ pool }: Dependencies, viewer: Viewer, rideId: string): Promise<Ride> {
  return requireFound(await findVisibleRide(pool, viewer.id, rideId), "ride");
}

export async function listRides(
  { pool }: Dependencies,
  viewer: Viewer,
  ownerId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Ride>> {
  const after = decodeCursor(timeKeysetSchema, cursor);
  const rides = await findVisibleRidesByOwner(pool, {
    viewerId: viewer.id,
    ownerId,
    after,
    limit: limit + 1,
  });
  return createPage(rides, limit, (ride) => ({ time: ride.startedAt, id: ride.id }));
}

/** Throws not_found for another rider's ride, visible or not. */
export async function requireOwnRide(db: Queryable, viewer: Viewer, rideId: string): Promise<RideUpload> {
  const ride = await findRideUpload(db, rideId);
  return requireFound(ride?.ownerId === viewer.id ? ride : null, "ride");
}

/** Returns the points that pass the point filter, in time order. */
export async function getRidePoints(
  { pool }: Dependencies,
  viewer: Viewer,
  rideId: string,
): Promise<RidePoints> {
  const ride = await requireOwnRide(pool, viewer, rideId);
  const { manualPauses } = ride;
  const recording = parseRideRecording(ride, { manualPauses, points: await findPoints(pool, rideId) });
  return { points: filterRecordingPoints(recording), manualPauses };
}

/** Also succeeds for an unknown id, because a deletion can overtake the ride's upload. */
export function deleteRide({ pool }: Dependencies, viewer: Viewer, rideId: string): Promise<void> {
  return runTransaction(pool, async (client) => {
    await lockRiderRankings(client, viewer.id);
    const ride = await findRideUpload(client, rideId);
    if (ride && ride.ownerId !== viewer.id) throw new ApiError("not_found", "ride not found");
    await insertRideTombstone(client, viewer.id, rideId);
    if (ride) await deleteRideFromRankings(client, ride);
  });
}
