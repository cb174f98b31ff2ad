import type { PageQuery } from "@kickwatt/core/schemas/common";
import { rideVoltsSchema, type VoltGiverPage, type VoltState } from "@kickwatt/core/schemas/volt";
import type { Dependencies } from "../composition/dependencies";
import { runTransaction, type Queryable } from "../db/database";
import { ApiError, requireFound } from "../http/ApiError";
import { createPage, decodeCursor, timeKeysetSchema } from "../http/pagination";
import { findVisibleRide, findVisibleRideOwnerId } from "../repositories/ride.repository";
import { lockProfilePair } from "../repositories/rider.repository";
import type { Viewer } from "../repositories/session.repository";
import {
  countVolts,
  deleteVolt,
  findVoltBackRides,
  findVoltGivers,
  insertVolt,
} from "../repositories/volt.repository";
import { recordNewVolt } from "./activity.service";

/** Returns the id of the ride's owner. Throws not_found for an invisible ride and own_ride for the viewer's. */
async function authorizeVolt(db: Queryable, viewer: Viewer, rideId: string): Promise<string> {
  const ownerId = requireFound(await findVisibleRideOwnerId(db, viewer.id, rideId), `ride ${rideId}`);
  if (ownerId === viewer.id) throw new ApiError("own_ride", `ride ${rideId} belongs to the viewer`);
  return ownerId;
}

export function giveVolt({ pool }: Dependencies, viewer: Viewer, rideId: string): Promise<VoltState> {
  return runTransaction(pool, async (client) => {
    const ownerId = await authorizeVolt(client, viewer, rideId);
    if (!(await lockProfilePair(client, viewer.id, ownerId))) {
      throw new ApiError("not_found", `ride ${rideId} not found`);
    }
    // A block or a deletion can have committed while this transaction waited for the locks.
    await authorizeVolt(client, viewer, rideId);

    const isInserted = await insertVolt(client, rideId, viewer.id);
    if (isInserted) await recordNewVolt(client, { rideId, ownerId, giverId: viewer.id });
    return { voltCount: await countVolts(client, rideId), hasVolted: true };
  });
}

export async function takeBackVolt(
  { pool }: Dependencies,
  viewer: Viewer,
  rideId: string,
): Promise<VoltState> {
  await authorizeVolt(pool, viewer, rideId);
  await deleteVolt(pool, rideId, viewer.id);
  return { voltCount: await countVolts(pool, rideId), hasVolted: false };
}

export async function listVoltGivers(
  { pool }: Dependencies,
  viewer: Viewer,
  rideId: string,
  { cursor, limit }: PageQuery,
): Promise<VoltGiverPage> {
  const ride = requireFound(await findVisibleRide(pool, viewer.id, rideId), `ride ${rideId}`);
  const after = decodeCursor(timeKeysetSchema, cursor);
  const rows = await findVoltGivers(pool, { viewerId: viewer.id, rideId, after, limit: limit + 1 });
  const page = createPage(rows, limit, (giver) => ({ time: giver.givenAt, id: giver.id }));

  const latestRideIds = ride.ownerId === viewer.id ? page.items.map((giver) => giver.latestRideId) : [];
  const latestRidesById = await findVoltBackRides(pool, viewer.id, latestRideIds);
  const items = page.items.map(({ latestRideId, ...giver }) => ({
    ...giver,
    latestRide: latestRidesById.get(latestRideId) ?? null,
  }));
  return { items, nextCursor: page.nextCursor, ride: rideVoltsSchema.parse(ride) };
}
