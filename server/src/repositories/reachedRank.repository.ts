import type { ReachedRank } from "@kickwatt/core/schemas/highlight";
import { executeStatement, queryOptionalRow, type Queryable } from "../db/database";
import { createBoardCte, createHigherCountSql } from "./leaderboard.repository";

/**
 * Stores the owner's rank on the weekly distance board of the ride's city, or null for a ride that is not on it.
 * Call it after rebuilding the owner's entries.
 */
export async function updateReachedRank(db: Queryable, rideId: string): Promise<void> {
  const leaderboard = await queryOptionalRow<{ id: number }>(
    db,
    `SELECT leaderboards.id
     FROM rides, list_period_keys(local_date, NULL) JOIN leaderboards USING (period, period_key)
     WHERE rides.id = $1 AND period = 'week' AND scope = 'city' AND scope_key = city_id::text`,
    [rideId],
  );
  // The entries above previous_value include the owner's, so their count is already a rank.
  await executeStatement(
    db,
    `WITH ${createBoardCte("distance")}, own AS (
       SELECT value, (value::numeric - distance_m)::double precision AS previous_value
       FROM rides JOIN board ON profile_id = owner_id WHERE id = $1 AND unranked_reason IS NULL
     )
     UPDATE rides SET (reached_rank, previous_rank) = (
       SELECT 1 + ${createHigherCountSql("distance", "own.value")},
         CASE WHEN previous_value > 0 THEN ${createHigherCountSql("distance", "own.previous_value")} END
       FROM own
     ) WHERE id = $1`,
    [rideId, leaderboard?.id],
  );
}

/** Also returns null once a change of scooter has taken the ride off the boards. */
export function findReachedRank(db: Queryable, rideId: string): Promise<ReachedRank | null> {
  return queryOptionalRow(
    db,
    `SELECT reached_rank AS rank, previous_rank AS "previousRank",
       date_trunc('week', local_date::timestamp) = date_trunc('week', now() AT TIME ZONE time_zone) AS "isCurrentWeek"
     FROM rides JOIN cities ON cities.id = city_id
     WHERE rides.id = $1 AND reached_rank IS NOT NULL AND unranked_reason IS NULL`,
    [rideId],
  );
}
