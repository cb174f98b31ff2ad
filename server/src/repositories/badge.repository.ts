import {
  BADGE_CODES,
  BADGE_TIERS,
  RIDE_BADGE_CODES,
  type Badge,
  type BadgeCode,
  type EarnedBadge,
} from "@kickwatt/core/schemas/badge";
import { executeStatement, queryRow, queryRows, type Queryable } from "../db/database";

// The SQL fragments below bind the rider's profile id to $1.

const VERIFIED_RIDES = "rides WHERE owner_id = $1 AND status = 'verified'";
const RIDE_TOTALS = "ride_totals WHERE owner_id = $1";

/** One row for each run of consecutive dates. Within a run, a date minus its row number is constant. */
function createStreaksSql(ridesSql: string): string {
  return `(
    SELECT count(*) AS day_count, max(local_date) AS last_date
    FROM (
      SELECT local_date, local_date - (row_number() OVER (ORDER BY local_date))::integer AS run_key
      FROM ${ridesSql} GROUP BY local_date
    ) AS ride_dates
    GROUP BY run_key
  ) AS streaks`;
}

/** The highest streak threshold, plus a margin for time zones. */
const STREAK_WINDOW = "(SELECT make_interval(days => max(threshold) + 2) FROM badges WHERE code = 'streak')";

/** The rides that can share a badge's streak with the ride whose id is $2. */
const RIDES_IN_STREAK_WINDOW = `${VERIFIED_RIDES}
  AND started_at > (SELECT started_at - ${STREAK_WINDOW} FROM rides WHERE id = $2)
  AND started_at < (SELECT started_at + ${STREAK_WINDOW} FROM rides WHERE id = $2)`;

const LOCAL_TODAY = `(
  SELECT (now() AT TIME ZONE time_zone)::date FROM profiles JOIN cities ON cities.id = city_id WHERE profiles.id = $1
)`;

/** The value that a badge's threshold is compared with. */
const AWARD_VALUE_QUERIES: Record<BadgeCode, string> = {
  distance: `SELECT distance_m FROM ${RIDE_TOTALS}`,
  rides: `SELECT ride_count FROM ${RIDE_TOTALS}`,
  longestRide: `SELECT longest_ride_m FROM ${RIDE_TOTALS}`,
  hexagons: "SELECT cell_count FROM profiles WHERE id = $1",
  climb: `SELECT elev_gain_m FROM ${RIDE_TOTALS}`,
  streak: `SELECT max(day_count) FROM ${createStreaksSql(RIDES_IN_STREAK_WINDOW)}`,
  voltsGiven: "SELECT count(*) FROM volts WHERE profile_id = $1",
  voltsReceived: `SELECT sum((SELECT count(*) FROM volts WHERE ride_id = rides.id)) FROM ${VERIFIED_RIDES}`,
};

/** Any streak earns a badge, but only one that a ride today would continue is progress. */
const PROGRESS_VALUE_QUERIES: Record<BadgeCode, string> = {
  ...AWARD_VALUE_QUERIES,
  streak: `SELECT max(day_count) FROM ${createStreaksSql(VERIFIED_RIDES)} WHERE last_date >= ${LOCAL_TODAY} - 1`,
};

export function getProgressValues(db: Queryable, profileId: string): Promise<Record<BadgeCode, number>> {
  const columns = BADGE_CODES.map((code) => `coalesce((${PROGRESS_VALUE_QUERIES[code]}), 0) AS "${code}"`);
  return queryRow(db, `SELECT ${columns.join(", ")}`, [profileId]);
}

/** Inserts each unearned badge of codes whose threshold the rider has reached. rideId is null for volt badges. */
export async function insertReachedBadges(
  db: Queryable,
  profileId: string,
  codes: readonly BadgeCode[],
  rideId: string | null = null,
): Promise<void> {
  const valueCases = codes.map((code) => `WHEN '${code}' THEN (${AWARD_VALUE_QUERIES[code]})`);
  // MATERIALIZED filters first, so CASE runs no query for a code whose tiers are all earned.
  await executeStatement(
    db,
    `WITH unearned_badges AS MATERIALIZED (
       SELECT * FROM badges WHERE id NOT IN (SELECT badge_id FROM profile_badges WHERE profile_id = $1)
     )
     INSERT INTO profile_badges (profile_id, badge_id, ride_id)
     SELECT $1, id, $2::uuid FROM unearned_badges WHERE threshold <= CASE code ${valueCases.join(" ")} END
     ON CONFLICT DO NOTHING`,
    [profileId, rideId],
  );
}

/** Leaves the rider exactly the ride badges that the verified rides reach. A badge that stays keeps earned_at. */
export async function rebuildRideBadges(db: Queryable, profileId: string): Promise<void> {
  await executeStatement(
    db,
    `WITH reached AS (
       SELECT * FROM list_reached_ride_badges($1)
     ), withdrawn AS (
       DELETE FROM profile_badges USING badges
       WHERE profile_id = $1 AND badges.id = badge_id AND code = ANY($2)
         AND badge_id NOT IN (SELECT badge_id FROM reached)
     )
     INSERT INTO profile_badges (profile_id, badge_id, ride_id) SELECT $1, badge_id, ride_id FROM reached
     ON CONFLICT (profile_id, badge_id) DO UPDATE SET ride_id = excluded.ride_id`,
    [profileId, RIDE_BADGE_CODES],
  );
}

/** Every badge with the rider's state, lowest tier first. */
export function findBadges(db: Queryable, profileId: string): Promise<Badge[]> {
  return queryRows(
    db,
    `SELECT code, tier, threshold, earned_at AS "earnedAt", ride_id AS "rideId",
       coalesce(is_celebrated, false) AS "isCelebrated"
     FROM badges LEFT JOIN profile_badges ON badge_id = badges.id AND profile_id = $1
     ORDER BY array_position($2, tier)`,
    [profileId, BADGE_TIERS],
  );
}

/** Every earned tier, newest first. For a hidden ride's badge, another viewer gets the day without the time. */
export function findEarnedBadges(db: Queryable, viewerId: string, profileId: string): Promise<EarnedBadge[]> {
  return queryRows(
    db,
    `SELECT code, tier, coalesce((
       SELECT date_trunc('day', earned_at, time_zone) FROM rides JOIN cities ON cities.id = city_id
       WHERE rides.id = ride_id AND is_hidden_from_others AND owner_id <> $2
     ), earned_at) AS "earnedAt"
     FROM profile_badges JOIN badges ON badges.id = badge_id
     WHERE profile_id = $1
     ORDER BY "earnedAt" DESC, code, threshold DESC`,
    [profileId, viewerId],
  );
}

export async function updateCelebratedBadges(
  db: Queryable,
  profileId: string,
  celebratedUntil: Date,
): Promise<void> {
  await executeStatement(
    db,
    "UPDATE profile_badges SET is_celebrated = true WHERE profile_id = $1 AND earned_at <= $2 AND NOT is_celebrated",
    [profileId, celebratedUntil],
  );
}
