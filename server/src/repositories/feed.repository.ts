import { queryPageRows, type Queryable } from "../db/database";
import type { TimeKeyset } from "../http/pagination";
import { CAN_VIEW_PROFILE, HISTORY_START, IS_SHARED_RIDE } from "./visibility.sql";

interface FeedQuery {
  viewerId: string;
  after: TimeKeyset | null;
  limit: number;
}

const SELECT_FOLLOWEE_RIDES = `
  SELECT started_at, id FROM rides
  WHERE owner_id = followee_id AND ${IS_SHARED_RIDE}
    AND ($2::timestamptz IS NULL OR (started_at, id) < ($2, $3::uuid))
  ORDER BY started_at DESC, id DESC`;

/**
 * The start time and id of followed riders' shared rides, newest first. A page holds rides of at most limit riders,
 * so the query reads one index entry for every followee, and checks visibility and reads more for those riders alone.
 */
export function findFeedKeysets(db: Queryable, { viewerId, after, limit }: FeedQuery): Promise<TimeKeyset[]> {
  return queryPageRows(
    db,
    `WITH next_rides AS (
       SELECT followee_id, ride.started_at, ride.id
       FROM follows CROSS JOIN LATERAL (${SELECT_FOLLOWEE_RIDES} LIMIT 1) AS ride
       WHERE follower_id = $1 AND state = 'accepted'
       ORDER BY ride.started_at DESC, ride.id DESC
     ), page_followees AS (
       SELECT followee_id, ${HISTORY_START} AS history_start
       FROM next_rides JOIN profiles AS owner ON owner.id = followee_id
       WHERE ${CAN_VIEW_PROFILE} AND started_at >= ${HISTORY_START}
       ORDER BY started_at DESC, next_rides.id DESC LIMIT $4
     )
     SELECT ride.started_at AS time, ride.id
     FROM page_followees CROSS JOIN LATERAL (${SELECT_FOLLOWEE_RIDES} LIMIT $4) AS ride
     WHERE ride.started_at >= history_start
     ORDER BY ride.started_at DESC, ride.id DESC LIMIT $4`,
    [viewerId, after?.time, after?.id, limit],
  );
}
