import { queryRows, type Queryable } from "../db/database";
import type { TimeKeyset } from "../http/pagination";
import { CAN_VIEW_PROFILE, HISTORY_START } from "./visibility.sql";

interface FeedQuery {
  viewerId: string;
  after: TimeKeyset | null;
  limit: number;
}

/** The start time and id of followed riders' verified rides, newest first. Reads at most limit rides of each rider. */
export function findFeedKeysets(db: Queryable, { viewerId, after, limit }: FeedQuery): Promise<TimeKeyset[]> {
  return queryRows(
    db,
    `SELECT rides.started_at AS time, rides.id
     FROM follows
     JOIN profiles AS owner ON owner.id = follows.followee_id
     CROSS JOIN LATERAL (
       SELECT started_at, id FROM rides
       WHERE owner_id = owner.id AND status = 'verified' AND started_at >= ${HISTORY_START}
         AND ($2::timestamptz IS NULL OR (started_at, id) < ($2, $3::uuid))
       ORDER BY started_at DESC, id DESC LIMIT $4
     ) AS rides
     WHERE follows.follower_id = $1 AND follows.state = 'accepted' AND ${CAN_VIEW_PROFILE}
     ORDER BY rides.started_at DESC, rides.id DESC LIMIT $4`,
    [viewerId, after?.time, after?.id, limit],
  );
}
