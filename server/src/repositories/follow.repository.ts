import type { FollowFilter, FollowListItem, FollowResponse } from "@kickwatt/core/schemas/follow";
import { queryOptionalRow, queryRow, queryRows, type Queryable } from "../db/database";
import type { TimeKeyset } from "../http/pagination";
import { IS_BLOCKED, RIDER_SUMMARY_COLUMNS } from "./visibility.sql";

interface FollowKey {
  followerId: string;
  followeeId: string;
}

/** Keeps an existing follow unchanged. Returns null when either rider has blocked the other. */
export function upsertFollow(
  db: Queryable,
  { followerId, followeeId }: FollowKey,
): Promise<FollowResponse | null> {
  return queryOptionalRow(
    db,
    `WITH inserted AS (
       INSERT INTO follows (follower_id, followee_id, state)
       SELECT $1::uuid, owner.id, CASE WHEN owner.visibility = 'public' THEN 'accepted' ELSE 'pending' END
       FROM profiles AS owner WHERE owner.id = $2 AND NOT ${IS_BLOCKED}
       ON CONFLICT DO NOTHING
       RETURNING state
     )
     SELECT state AS "followState" FROM inserted
     UNION ALL
     SELECT state FROM follows WHERE follower_id = $1 AND followee_id = $2`,
    [followerId, followeeId],
  );
}

/** Returns null when there is no such follow or request. */
export function approveFollow(
  db: Queryable,
  { followerId, followeeId }: FollowKey,
): Promise<FollowResponse | null> {
  return queryOptionalRow(
    db,
    `UPDATE follows SET state = 'accepted', is_approved = true WHERE follower_id = $1 AND followee_id = $2
     RETURNING state AS "followState"`,
    [followerId, followeeId],
  );
}

export async function deleteFollow(db: Queryable, { followerId, followeeId }: FollowKey): Promise<void> {
  await db.query("DELETE FROM follows WHERE follower_id = $1 AND followee_id = $2", [followerId, followeeId]);
}

const DIRECTION_COLUMNS = {
  incoming: { viewerColumn: "followee_id", riderColumn: "follower_id" },
  outgoing: { viewerColumn: "follower_id", riderColumn: "followee_id" },
};

/** Newest first. */
export function findFollows(
  db: Queryable,
  viewerId: string,
  { direction, state, after, limit }: FollowFilter & { after: TimeKeyset | null; limit: number },
): Promise<FollowListItem[]> {
  const { viewerColumn, riderColumn } = DIRECTION_COLUMNS[direction];
  return queryRows(
    db,
    `SELECT ${RIDER_SUMMARY_COLUMNS}, listed.created_at AS "createdAt"
     FROM follows AS listed JOIN profiles AS owner ON owner.id = listed.${riderColumn}
     WHERE listed.${viewerColumn} = $1 AND listed.state = $2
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
    `SELECT count(*) FROM follows WHERE ${DIRECTION_COLUMNS[direction].viewerColumn} = $1 AND state = $2`,
    [viewerId, state],
  );
  return count;
}
