import { createGpxFile, type GpxFile } from "@kickwatt/core/ride/gpx";
import { parseRideRecording } from "@kickwatt/core/ride/rideTransfer";
import { filterRecordingPoints, type RideRecording } from "@kickwatt/core/ride/verifyRide";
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
import {
  findPoints,
  findRideUpload,
  findScooterNickname,
  type RideUpload,
} from "../repositories/rideUpload.repository";
import type { Viewer } from "../repositories/session.repository";
import { requirePro } from "./proAccess";
import { deleteRideAndUpdateRankings, lockRiderRankings } from "./ranking.service";

export async function getRide({ pool }: Dependencies, viewer: Viewer, rideId: string): Promise<Ride> {
  return requireFound(await findVisibleRide(pool, viewer.id, rideId), `ride ${rideId}`);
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
  return requireFound(ride?.ownerId === viewer.id ? ride : null, `ride ${rideId}`);
}

async function loadRecording(db: Queryable, ride: RideUpload): Promise<RideRecording> {
  return parseRideRecording(ride, { manualPauses: ride.manualPauses, points: await findPoints(db, ride.id) });
}

/** Returns the points that pass the point filter, in time order. */
export async function getRidePoints(
  { pool }: Dependencies,
  viewer: Viewer,
  rideId: string,
): Promise<RidePoints> {
  const ride = await requireOwnRide(pool, viewer, rideId);
  return { points: filterRecordingPoints(await loadRecording(pool, ride)), manualPauses: ride.manualPauses };
}

export async function getRideGpx({ pool }: Dependencies, viewer: Viewer, rideId: string): Promise<GpxFile> {
  const ride = await requireOwnRide(pool, viewer, rideId);
  requirePro(viewer, "gpxExport");
  return createGpxFile(await loadRecording(pool, ride), await findScooterNickname(pool, ride.scooterId));
}

/** Also succeeds for an unknown id, because a deletion can overtake the ride's upload. */
export function deleteRide({ pool }: Dependencies, viewer: Viewer, rideId: string): Promise<void> {
  return runTransaction(pool, async (client) => {
    await lockRiderRankings(client, viewer.id);
    const ride = await findRideUpload(client, rideId);
    if (ride && ride.ownerId !== viewer.id) throw new ApiError("not_found", `ride ${rideId} not found`);
    await insertRideTombstone(client, viewer.id, rideId);
    if (ride) await deleteRideAndUpdateRankings(client, ride);
  });
}
