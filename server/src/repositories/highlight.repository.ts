import type { ReachedRank } from "@kickwatt/core/schemas/highlight";
import { queryOptionalRow, type Queryable } from "../db/database";

// Highlights and ranks are read from the rides that exist now, so no edit, deletion or late upload has to update them.

/** Hidden rides are included, so that a shorter ride is never called the longest. */
const EARLIER_RIDES = `rides AS earlier
  WHERE earlier.owner_id = rides.owner_id AND earlier.status = 'verified' AND earlier.started_at < rides.started_at`;

/**
 * Reads the owner's rides backwards from this one, and stops at the ride that began the streak: one with no ride on
 * the day before. Rides on the 3rd, 5th, 6th, 6th and 7th give the last one 7 - 5 + 1 = 3. A day's second ride stops
 * at itself. Only the owner's count includes hidden rides, because it would show others the days of those rides.
 */
const STREAK_DAY_COUNT = `(
  SELECT rides.local_date - ride_dates.local_date + 1 FROM (
    SELECT started_at, local_date, lead(local_date) OVER (ORDER BY started_at DESC) AS previous_date
    FROM rides AS counted
    WHERE counted.owner_id = rides.owner_id AND counted.status = 'verified' AND counted.started_at <= rides.started_at
      AND (rides.owner_id = $1 OR NOT counted.is_hidden_from_others)
  ) AS ride_dates
  WHERE previous_date IS NULL OR previous_date < ride_dates.local_date - 1 OR previous_date >= rides.local_date
  ORDER BY ride_dates.started_at DESC LIMIT 1
)`;

/** The RideHighlights of the row "rides" for viewer $1, or null for a ride that is not verified. */
export const RIDE_HIGHLIGHTS = `CASE WHEN rides.status = 'verified' THEN json_build_object(
  'badges', ARRAY(
    SELECT DISTINCT ON (code) json_build_object('code', code, 'tier', tier)
    FROM profile_badges JOIN badges ON badges.id = badge_id
    WHERE profile_badges.ride_id = rides.id ORDER BY code, threshold DESC
  ),
  'isFirstRide', NOT EXISTS (SELECT FROM ${EARLIER_RIDES}),
  'isLongestRide', NOT EXISTS (SELECT FROM ${EARLIER_RIDES} AND earlier.distance_m >= rides.distance_m)
    AND EXISTS (SELECT FROM ${EARLIER_RIDES}),
  'streakDayCount', ${STREAK_DAY_COUNT}
) END`;

const IS_RANKED = "status = 'verified' AND unranked_reason IS NULL";

/** Returns null for a ride that is on no board. Equal distances share a rank, as on the board. */
export function findReachedRank(db: Queryable, rideId: string): Promise<ReachedRank | null> {
  return queryOptionalRow(
    db,
    `SELECT ranks.*, date_trunc('week', ride.local_date::timestamp) = (
       SELECT date_trunc('week', now() AT TIME ZONE time_zone) FROM cities WHERE id = ride.city_id
     ) AS "isCurrentWeek"
     FROM rides AS ride CROSS JOIN LATERAL (
       WITH week_rides AS NOT MATERIALIZED (
         SELECT owner_id, distance_m FROM rides
         WHERE ${IS_RANKED} AND city_id = ride.city_id AND ended_at <= ride.ended_at
           AND date_trunc('week', local_date::timestamp) = date_trunc('week', ride.local_date::timestamp)
       ), own AS MATERIALIZED (
         SELECT sum(distance_m) AS total_m, nullif(sum(distance_m) - ride.distance_m, 0) AS previous_total_m
         FROM week_rides WHERE owner_id = ride.owner_id
       )
       SELECT counts.* FROM own CROSS JOIN LATERAL (
         SELECT 1 + count(*) FILTER (WHERE other.total_m > own.total_m) AS rank,
           CASE WHEN previous_total_m IS NOT NULL THEN 1 + count(*) FILTER (WHERE other.total_m > previous_total_m) END
             AS "previousRank"
         FROM (SELECT sum(distance_m) AS total_m FROM week_rides WHERE owner_id <> ride.owner_id GROUP BY owner_id) AS other
       ) AS counts
     ) AS ranks
     WHERE ride.id = $1 AND ${IS_RANKED} AND ride.distance_m > 0`,
    [rideId],
  );
}
