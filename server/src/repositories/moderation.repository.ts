import type { BlockedRider, ReportRequest } from "@kickwatt/core/schemas/moderation";
import { executeStatement, queryPageRows, type Queryable } from "../db/database";
import type { TimeKeyset } from "../http/pagination";

export async function insertBlock(db: Queryable, blockerId: string, blockedId: string): Promise<void> {
  await executeStatement(
    db,
    "INSERT INTO blocks (blocker_id, blocked_id) VALUES ($1, $2) ON CONFLICT DO NOTHING",
    [blockerId, blockedId],
  );
}

export async function deleteBlock(db: Queryable, blockerId: string, blockedId: string): Promise<void> {
  await executeStatement(db, "DELETE FROM blocks WHERE blocker_id = $1 AND blocked_id = $2", [
    blockerId,
    blockedId,
  ]);
}

/** Deletes the volts that giverId gave to the rides of ownerId. */
export async function deleteGivenVolts(
  db: Queryable,
  { giverId, ownerId }: { giverId: string; ownerId: string },
): Promise<void> {
  await executeStatement(
    db,
    "DELETE FROM volts USING rides WHERE rides.id = volts.ride_id AND volts.profile_id = $1 AND rides.owner_id = $2",
    [giverId, ownerId],
  );
}

/** Newest first. */
export function findBlockedRiders(
  db: Queryable,
  blockerId: string,
  { after, limit }: { after: TimeKeyset | null; limit: number },
): Promise<BlockedRider[]> {
  return queryPageRows(
    db,
    `SELECT profiles.id, handle, blocks.created_at AS "blockedAt"
     FROM blocks JOIN profiles ON profiles.id = blocked_id
     WHERE blocker_id = $1 AND ($2::timestamptz IS NULL OR (blocks.created_at, blocked_id) < ($2, $3::uuid))
     ORDER BY blocks.created_at DESC, blocked_id DESC LIMIT $4`,
    [blockerId, after?.time, after?.id, limit],
  );
}

export async function insertReport(
  db: Queryable,
  { reporterId, reportedId, reason, note }: ReportRequest & { reporterId: string; reportedId: string },
): Promise<void> {
  await executeStatement(
    db,
    "INSERT INTO reports (reporter_id, reported_id, reason, note) VALUES ($1, $2, $3, $4)",
    [reporterId, reportedId, reason, note],
  );
}
