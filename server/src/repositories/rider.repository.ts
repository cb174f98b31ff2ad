import type { RiderSummary } from "@kickwatt/core/schemas/follow";
import {
  RECENT_DISTANCE_DAYS,
  type ProfileDetails,
  type RiderProfile,
  type SuggestedRider,
} from "@kickwatt/core/schemas/rider";
import type { PoolClient } from "pg";
import { executeStatement, queryExists, queryOptionalRow, queryRows, type Queryable } from "../db/database";
import { CAN_VIEW_PROFILE, IS_BLOCKED, IS_BLOCKED_BY_VIEWER, RIDER_SUMMARY_COLUMNS } from "./visibility.sql";

/**
 * Serializes the follows, volts and blocks between two riders. The id order prevents deadlocks.
 * Returns false unless both profiles exist.
 */
export async function lockProfilePair(
  client: PoolClient,
  firstId: string,
  secondId: string,
): Promise<boolean> {
  const { rowCount } = await executeStatement(
    client,
    "SELECT FROM profiles WHERE id IN ($1, $2) ORDER BY id FOR NO KEY UPDATE",
    [firstId, secondId],
  );
  return rowCount === 2;
}

export function canViewProfile(db: Queryable, viewerId: string, profileId: string): Promise<boolean> {
  return queryExists(db, `SELECT FROM profiles AS owner WHERE owner.id = $2 AND ${CAN_VIEW_PROFILE}`, [
    viewerId,
    profileId,
  ]);
}

export function findRider(
  db: Queryable,
  viewerId: string,
  profileId: string,
): Promise<Omit<RiderProfile, "seasonRank" | "profileDetails"> | null> {
  return queryOptionalRow(
    db,
    `SELECT ${RIDER_SUMMARY_COLUMNS}, ${IS_BLOCKED_BY_VIEWER} AS "isBlocked"
     FROM profiles AS owner WHERE owner.id = $2`,
    [viewerId, profileId],
  );
}

/** Returns null unless the viewer may see the profile. */
export function findVisibleProfileDetails(
  db: Queryable,
  viewerId: string,
  profileId: string,
): Promise<Omit<ProfileDetails, "scooterModelName"> | null> {
  return queryOptionalRow(
    db,
    `SELECT cities.name AS city, cities.country_code AS "countryCode", owner.visibility,
       (SELECT count(*) FROM follows WHERE followee_id = $2 AND state = 'accepted') AS "followerCount",
       (SELECT count(*) FROM follows WHERE follower_id = $2 AND state = 'accepted') AS "followingCount",
       (
         SELECT json_build_object(
           'rideCount', count(*),
           'distanceM', coalesce(sum(distance_m), 0),
           'movingSeconds', coalesce(sum(moving_seconds), 0),
           'longestRideM', coalesce(max(distance_m), 0),
           'cellCount', coalesce(sum(new_cell_count), 0),
           'receivedVoltCount', coalesce(sum((SELECT count(*) FROM volts WHERE ride_id = rides.id)), 0)
         )
         FROM rides WHERE owner_id = $2 AND status = 'verified'
       ) AS totals
     FROM profiles AS owner JOIN cities ON cities.id = owner.city_id
     WHERE owner.id = $2 AND ${CAN_VIEW_PROFILE}`,
    [viewerId, profileId],
  );
}

interface HandleSearch {
  viewerId: string;
  prefix: string;
  afterHandle: string | undefined;
  limit: number;
}

/** In handle order, so an exact match is first. */
export function findRidersByHandlePrefix(
  db: Queryable,
  { viewerId, prefix, afterHandle = "", limit }: HandleSearch,
): Promise<RiderSummary[]> {
  // A range, because LIKE would read "_" as a wildcard. "~" sorts after every character of a handle.
  return queryRows(
    db,
    `SELECT ${RIDER_SUMMARY_COLUMNS} FROM profiles AS owner
     WHERE handle >= $2 AND handle < $2 || '~' AND handle > $3 AND NOT ${IS_BLOCKED_BY_VIEWER}
     ORDER BY handle LIMIT $4`,
    [viewerId, prefix, afterHandle, limit],
  );
}

/** Bounds the number of riders whose recent rides are summed. */
const MAX_CANDIDATE_COUNT = 100;

const SELECT_PUBLIC_RIDERS =
  "SELECT id, handle, city_id, created_at FROM profiles WHERE visibility = 'public'";

/**
 * The newest public riders: those of the viewer's city first, each group by recent distance. A rider stays suggested
 * for a while after a follow, so that the row does not disappear as it is tapped.
 */
export function findSuggestedRiders(
  db: Queryable,
  viewerId: string,
  limit: number,
): Promise<SuggestedRider[]> {
  // With the filters inside newest_riders, the planner sorts a whole city in place of reading its index in order.
  return queryRows(
    db,
    `WITH viewer AS (SELECT city_id FROM profiles WHERE id = $1), newest_riders AS (
       (${SELECT_PUBLIC_RIDERS} AND city_id = (SELECT city_id FROM viewer) ORDER BY created_at DESC LIMIT $2)
       UNION
       (${SELECT_PUBLIC_RIDERS} ORDER BY created_at DESC LIMIT $2)
     ), candidates AS (
       SELECT *, city_id = (SELECT city_id FROM viewer) AS is_local FROM newest_riders AS owner
       WHERE id <> $1 AND NOT ${IS_BLOCKED} AND NOT EXISTS (
         SELECT FROM follows
         WHERE follower_id = $1 AND followee_id = owner.id AND follows.created_at < now() - interval '15 minutes'
       )
       ORDER BY is_local DESC, created_at DESC LIMIT $2
     )
     SELECT ${RIDER_SUMMARY_COLUMNS}, (SELECT name FROM cities WHERE id = owner.city_id) AS city,
       (
         SELECT coalesce(sum(distance_m), 0) FROM rides
         WHERE owner_id = owner.id AND status = 'verified' AND started_at >= now() - make_interval(days => $3)
       ) AS "recentDistanceM"
     FROM candidates AS owner
     ORDER BY is_local DESC, "recentDistanceM" DESC, owner.handle
     LIMIT $4`,
    [viewerId, MAX_CANDIDATE_COUNT, RECENT_DISTANCE_DAYS, limit],
  );
}
