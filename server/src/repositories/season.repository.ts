import type { Season, SeasonResult, SeasonTotals } from "@kickwatt/core/schemas/season";
import { queryOptionalRow, queryRow, type Queryable } from "../db/database";

const SELECT_SEASONS = `SELECT id, name, starts_at AS "startsAt", ends_at AS "endsAt" FROM seasons`;

export function findCurrentSeason(db: Queryable): Promise<Season | null> {
  return queryOptionalRow(db, `${SELECT_SEASONS} WHERE starts_at <= now() AND now() < ends_at`);
}

export function findPreviousSeason(db: Queryable): Promise<Season | null> {
  return queryOptionalRow(db, `${SELECT_SEASONS} WHERE ends_at <= now() ORDER BY ends_at DESC LIMIT 1`);
}

export function findNextSeason(db: Queryable): Promise<Season | null> {
  return queryOptionalRow(db, `${SELECT_SEASONS} WHERE starts_at > now() ORDER BY starts_at LIMIT 1`);
}

/** Null for a season without rides. */
export async function findWorldLeaderboardId(db: Queryable, seasonId: string): Promise<number | null> {
  const leaderboard = await queryOptionalRow<{ id: number }>(
    db,
    "SELECT id FROM leaderboards WHERE period = 'season' AND period_key = $1 AND scope = 'world'",
    [seasonId],
  );
  return leaderboard?.id ?? null;
}

export function getSeasonTotals(db: Queryable, leaderboardId: number | null): Promise<SeasonTotals> {
  return queryRow(
    db,
    `SELECT coalesce(sum(entry_count), 0) AS "riderCount", coalesce(round(sum(value_sum)), 0) AS "distanceM",
       coalesce(sum(ride_count), 0) AS "rideCount",
       (
         SELECT coalesce(sum(value_sum), 0) FROM leaderboard_buckets WHERE leaderboard_id = $1 AND metric = 'explorers'
       ) AS "cellCount"
     FROM leaderboard_buckets WHERE leaderboard_id = $1 AND metric = 'distance'`,
    [leaderboardId],
  );
}

export function findRiderSeasonTotals(
  db: Queryable,
  leaderboardId: number | null,
  profileId: string,
): Promise<Omit<SeasonResult, "rank"> | null> {
  return queryOptionalRow(
    db,
    `SELECT distance_m AS "distanceM", ride_count AS "rideCount", new_cell_count AS "cellCount"
     FROM leaderboard_entries WHERE leaderboard_id = $1 AND profile_id = $2`,
    [leaderboardId, profileId],
  );
}
