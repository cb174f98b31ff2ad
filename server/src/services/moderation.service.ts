import type { Page, PageQuery } from "@kickwatt/core/schemas/common";
import type { BlockedRider, ReportRequest } from "@kickwatt/core/schemas/moderation";
import type { Dependencies } from "../composition/dependencies";
import { runTransaction } from "../db/database";
import { createPage, decodeCursor, timeKeysetSchema } from "../http/pagination";
import { deleteFollow, deleteRequest } from "../repositories/follow.repository";
import {
  deleteBlock,
  deleteGivenVolts,
  findBlockedRiders,
  insertBlock,
  insertReport,
} from "../repositories/moderation.repository";
import { lockProfilePair } from "../repositories/rider.repository";
import type { Viewer } from "../repositories/session.repository";
import { runPairTransaction } from "./riderPair";

/** Also deletes the follows and the volts between the two riders, in both directions. */
export function blockRider({ pool }: Dependencies, viewer: Viewer, profileId: string): Promise<void> {
  return runPairTransaction(pool, viewer, profileId, async (client) => {
    await insertBlock(client, viewer.id, profileId);
    await deleteFollow(client, { followerId: viewer.id, followeeId: profileId });
    await deleteFollow(client, { followerId: profileId, followeeId: viewer.id });
    await deleteGivenVolts(client, { giverId: viewer.id, ownerId: profileId });
    await deleteGivenVolts(client, { giverId: profileId, ownerId: viewer.id });
  });
}

/** Restores neither follows nor volts, and declines a request that was sent during the block. */
export function unblockRider({ pool }: Dependencies, viewer: Viewer, profileId: string): Promise<void> {
  return runTransaction(pool, async (client) => {
    await lockProfilePair(client, viewer.id, profileId);
    await deleteBlock(client, viewer.id, profileId);
    await deleteRequest(client, { followerId: profileId, followeeId: viewer.id }, "ignored");
  });
}

export async function listBlockedRiders(
  { pool }: Dependencies,
  viewer: Viewer,
  { cursor, limit }: PageQuery,
): Promise<Page<BlockedRider>> {
  const after = decodeCursor(timeKeysetSchema, cursor);
  const riders = await findBlockedRiders(pool, viewer.id, { after, limit: limit + 1 });
  return createPage(riders, limit, (rider) => ({ time: rider.blockedAt, id: rider.id }));
}

export function reportRider(
  { pool }: Dependencies,
  viewer: Viewer,
  profileId: string,
  report: ReportRequest,
): Promise<void> {
  return runPairTransaction(pool, viewer, profileId, (client) =>
    insertReport(client, { ...report, reporterId: viewer.id, reportedId: profileId }),
  );
}
