import type { FollowFilter, FollowListItem, FollowResponse } from "@kickwatt/core/schemas/follow";
import { executeStatement, queryOptionalRow, queryPageRows, queryRow, type Queryable } from "../db/database";
import type { TimeKeyset } from "../http/pagination";
import { HAS_BLOCKED_VIEWER, IS_BLOCKED_BY_VIEWER, RIDER_SUMMARY_COLUMNS } from "./visibility.sql";

export interface FollowKey {
  followerId: string;
  followeeId: string;
}

/**
 * Keeps an existing follow unchanged, and inserts nothing when the follower has blocked the followee.
 * A blocked rider's request is "ignored": pending to its sender, and absent to the blocker.
 */
export async function insertFollow(db: Queryable, { followerId, followeeId }: FollowKey): Promise<void> {
  await executeStatement(
    db,
    `INSERT INTO follows (follower_id, followee_id, state)
     SELECT $1::uuid, owner.id, CASE
       WHEN ${HAS_BLOCKED_VIEWER} THEN 'ignored' WHEN owner.visibility = 'public' THEN 'accepted' ELSE 'pending'
     END
     FROM profiles AS owner WHERE owner.id = $2 AND NOT ${IS_BLOCKED_BY_VIEWER}
     ON CONFLICT DO NOTHING`,
    [followerId, followeeId],
  );
}

/** The follows of followeeId: the one by followerId, or all without it. */
type FollowerSelection = Pick<FollowKey, "followeeId"> & Partial<FollowKey>;

const IS_SELECTED = "followee_id = $1 AND ($2::uuid IS NULL OR follower_id = $2)";

/** Dates each follow from now. */
export async function acceptRequests(
  db: Queryable,
  { followeeId, followerId }: FollowerSelection,
): Promise<void> {
  await executeStatement(
    db,
    `UPDATE follows SET state = 'accepted', was_requested = true, created_at = statement_timestamp()
     WHERE ${IS_SELECTED} AND state = 'pending'`,
    [followeeId, followerId],
  );
}

/** Unless the followee is public, turns each follow that is neither approved nor returned into a request. */
export async function revertUntrustedFollows(
  db: Queryable,
  { followeeId, followerId }: FollowerSelection,
): Promise<void> {
  await executeStatement(
    db,
    `UPDATE follows SET state = 'pending', was_requested = false
     WHERE ${IS_SELECTED} AND state = 'accepted' AND NOT is_approved
       AND (SELECT visibility FROM profiles WHERE id = $1) <> 'public'
       AND NOT EXISTS (
         SELECT FROM follows AS returned
         WHERE returned.follower_id = $1 AND returned.followee_id = follows.follower_id AND returned.state = 'accepted'
       )`,
    [followeeId, followerId],
  );
}

/** Returns null when there is no such accepted follow. */
export function approveFollow(
  db: Queryable,
  { followerId, followeeId }: FollowKey,
): Promise<FollowResponse | null> {
  return queryOptionalRow(
    db,
    `UPDATE follows SET is_approved = true WHERE follower_id = $1 AND followee_id = $2 AND state = 'accepted'
     RETURNING state AS "followState"`,
    [followerId, followeeId],
  );
}

export async function deleteFollow(db: Queryable, { followerId, followeeId }: FollowKey): Promise<void> {
  await executeStatement(db, "DELETE FROM follows WHERE follower_id = $1 AND followee_id = $2", [
    followerId,
    followeeId,
  ]);
}

export async function deleteRequest(
  db: Queryable,
  { followerId, followeeId }: FollowKey,
  state: "pending" | "ignored",
): Promise<void> {
  const sql = "DELETE FROM follows WHERE follower_id = $1 AND followee_id = $2 AND state = $3";
  await executeStatement(db, sql, [followerId, followeeId, state]);
}

const DIRECTION_COLUMNS = {
  incoming: { viewerColumn: "followee_id", riderColumn: "follower_id" },
  outgoing: { viewerColumn: "follower_id", riderColumn: "followee_id" },
};

/** Selects the rows of viewer $1's list from follows AS listed. $2 is the filter's state. */
function buildListCondition({ direction, state }: FollowFilter): string {
  const isSentRequestList = direction === "outgoing" && state === "pending";
  return `listed.${DIRECTION_COLUMNS[direction].viewerColumn} = $1
    AND listed.state ${isSentRequestList ? "IN ($2, 'ignored')" : "= $2"}`;
}

/** Newest first. */
export function findFollows(
  db: Queryable,
  viewerId: string,
  { direction, state, after, limit }: FollowFilter & { after: TimeKeyset | null; limit: number },
): Promise<FollowListItem[]> {
  const { riderColumn } = DIRECTION_COLUMNS[direction];
  return queryPageRows(
    db,
    `SELECT ${RIDER_SUMMARY_COLUMNS}, listed.created_at AS "createdAt", listed.is_approved AS "isApproved"
     FROM follows AS listed JOIN profiles AS owner ON owner.id = listed.${riderColumn}
     WHERE ${buildListCondition({ direction, state })}
       AND ($3::timestamptz IS NULL OR (listed.created_at, listed.${riderColumn}) < ($3, $4::uuid))
     ORDER BY listed.created_at DESC, listed.${riderColumn} DESC LIMIT $5`,
    [viewerId, state, after?.time, after?.id, limit],
  );
}

export async function countFollows(
  db: Queryable,
  viewerId: string,
  { direction, state }: FollowFilter,
): Promise<number> {
  const { count } = await queryRow<{ count: number }>(
    db,
    `SELECT count(*) FROM follows AS listed WHERE ${buildListCondition({ direction, state })}`,
    [viewerId, state],
  );
  return count;
}
