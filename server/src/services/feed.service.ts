import type { Page, PageQuery } from "@kickwatt/core/schemas/common";
import type { Ride } from "@kickwatt/core/schemas/ride";
import type { Dependencies } from "../composition/dependencies";
import { createPage, decodeCursor, timeKeysetSchema } from "../http/pagination";
import { findFeedKeysets } from "../repositories/feed.repository";
import { findVisibleRidesByIds } from "../repositories/ride.repository";
import type { Viewer } from "../repositories/session.repository";

/** Selects the page's ids first, so that volts and route access are computed for those rides only. */
export async function listFeedRides(
  { pool }: Dependencies,
  viewer: Viewer,
  { cursor, limit }: PageQuery,
): Promise<Page<Ride>> {
  const after = decodeCursor(timeKeysetSchema, cursor);
  const keysets = await findFeedKeysets(pool, { viewerId: viewer.id, after, limit: limit + 1 });
  const { items, nextCursor } = createPage(keysets, limit, (keyset) => keyset);
  const rideIds = items.map((keyset) => keyset.id);
  return { items: await findVisibleRidesByIds(pool, viewer.id, rideIds), nextCursor };
}
