import type {
  ActivityFilter,
  ActivityItem,
  ActivityQuery,
  UnreadActivity,
} from "@kickwatt/core/schemas/activity";
import type { Page } from "@kickwatt/core/schemas/common";
import type { Dependencies } from "../composition/dependencies";
import type { Queryable } from "../db/database";
import { createPage, decodeCursor, timeKeysetSchema } from "../http/pagination";
import {
  advanceReadMarker,
  findActivityItems,
  findUnreadEvents,
  getReadUntil,
  insertVoltNotification,
  type NewVolt,
} from "../repositories/activity.repository";
import { insertReachedBadges } from "../repositories/badge.repository";
import type { Viewer } from "../repositories/session.repository";
import { findVoltBackRides } from "../repositories/volt.repository";

/**
 * Notifies the owner, once for each ride and giver, and awards volt badges. Call it in the transaction that inserted
 * the volt, with both profiles locked: concurrent volts would otherwise miss each other in the badge counts.
 */
export async function recordNewVolt(db: Queryable, volt: NewVolt): Promise<void> {
  await insertVoltNotification(db, volt);
  await insertReachedBadges(db, volt.giverId, ["voltsGiven"]);
  await insertReachedBadges(db, volt.ownerId, ["voltsReceived"]);
}

export async function listActivity(
  { pool }: Dependencies,
  viewer: Viewer,
  { kinds, cursor, limit }: ActivityQuery,
): Promise<Page<ActivityItem>> {
  const after = decodeCursor(timeKeysetSchema, cursor);
  const rows = await findActivityItems(pool, { profileId: viewer.id, kinds, after, limit: limit + 1 });
  const latestRideIds = rows.map((row) => row.latestRideId);
  const latestRidesById = await findVoltBackRides(pool, viewer.id, latestRideIds);
  const items = rows.map(({ item, latestRideId }) =>
    item.kind === "volts" ? { ...item, latestRide: latestRidesById.get(latestRideId) ?? null } : item,
  );
  return createPage(items, limit, (item) => ({ time: item.occurredAt, id: item.id }));
}

export async function getUnreadActivity(
  { pool }: Dependencies,
  viewer: Viewer,
  { kinds }: ActivityFilter,
): Promise<UnreadActivity> {
  const readUntil = await getReadUntil(pool, viewer.id);
  return { readUntil, events: await findUnreadEvents(pool, { profileId: viewer.id, kinds, readUntil }) };
}

export function markActivityRead({ pool }: Dependencies, viewer: Viewer, readUntil: string): Promise<void> {
  return advanceReadMarker(pool, viewer.id, new Date(readUntil));
}
