import type { Page, PageQuery } from "@kickwatt/core/schemas/common";
import type { Ride } from "@kickwatt/core/schemas/ride";
import type { Dependencies } from "../composition/dependencies";
import type { Queryable } from "../db/database";
import { ApiError, requireFound } from "../http/ApiError";
import { createPage, decodeCursor, timeKeysetSchema } from "../http/pagination";
import { findVisibleRide, findVisibleRidesByOwner } from "../repositories/ride.repository";
import { findTombstoneReason } from "../repositories/rideTombstone.repository";
import { findRideUpload, type RideUpload } from "../repositories/rideUpload.repository";
import type { Viewer } from "../repositories/session.repository";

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

/** Throws ride_deleted for a ride that the viewer deleted. isExpired is true for an upload that the server dropped. */
export async function requireUndeletedRide(
  db: Queryable,
  viewer: Viewer,
  rideId: string,
): Promise<{ isExpired: boolean }> {
  const reason = await findTombstoneReason(db, viewer.id, rideId);
  if (reason === "deleted") throw new ApiError("ride_deleted", `ride ${rideId} was deleted`);
  return { isExpired: reason === "expired" };
}
