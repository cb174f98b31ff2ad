import type {
  LeaderboardEntry,
  LeaderboardFilter,
  LeaderboardMetric,
  LeaderboardPage,
  LeaderboardScope,
} from "@kickwatt/core/schemas/leaderboard";
import { queryOptionalRow, queryPageRows, type Queryable } from "../db/database";
import { BY_LAST_USE } from "./scooter.repository";
import { buildIsBlockedByViewer } from "./visibility.sql";

const METRIC_COLUMNS: Record<LeaderboardMetric, string> = {
  distance: "distance_m",
  topSpeed: "top_speed_kmh",
  explorers: "new_cell_count",
};

/** A rider's scope_key for scope $3 and the optional model $4, as an expression over profiles and cities. */
const SCOPE_KEY = `CASE $3
  WHEN 'world' THEN ''
  WHEN 'city' THEN cities.id::text
  WHEN 'country' THEN cities.country_code
  WHEN 'model' THEN (
    SELECT model_id::text FROM scooters
    WHERE owner_id = profiles.id AND removed_at IS NULL AND ($4::uuid IS NULL OR model_id = $4)
    ORDER BY ${BY_LAST_USE} LIMIT 1
  )
END`;

interface CurrentLeaderboard {
  /** Null between two seasons. */
  periodKey: string | null;
  periodEndsAt: string | null;
  /** Null until a ride counts on the board. The queries below treat null as an empty board. */
  leaderboardId: number | null;
}

/** Resolves a period and a scope for one rider, whose city decides which period is current. */
export async function findCurrentLeaderboard(
  db: Queryable,
  profileId: string,
  { period, scope, modelId }: Omit<LeaderboardFilter, "metric">,
): Promise<CurrentLeaderboard> {
  const leaderboard = await queryOptionalRow<CurrentLeaderboard>(
    db,
    `SELECT periods.period_key AS "periodKey", (
       SELECT id FROM leaderboards
       WHERE period = $2 AND period_key = periods.period_key AND scope = $3 AND scope_key = ${SCOPE_KEY}
     ) AS "leaderboardId",
     CASE periods.period
       WHEN 'season' THEN (SELECT ends_at FROM seasons WHERE id::text = periods.period_key)
       ELSE (
         date_trunc(periods.period, now() AT TIME ZONE cities.time_zone) + ('1 ' || periods.period)::interval
       ) AT TIME ZONE cities.time_zone
     END AS "periodEndsAt"
     FROM profiles
     JOIN cities ON cities.id = profiles.city_id
     CROSS JOIN LATERAL list_period_keys((now() AT TIME ZONE cities.time_zone)::date, now()) AS periods
     WHERE profiles.id = $1 AND periods.period = $2`,
    [profileId, period, scope, modelId],
  );
  return leaderboard ?? { periodKey: null, periodEndsAt: null, leaderboardId: null };
}

interface Board {
  leaderboardId: number | null;
  metric: LeaderboardMetric;
}

/** The rows (profile_id, value) of leaderboard $2. It is inlined, so that each use gets its own index scan. */
export function createBoardCte(metric: LeaderboardMetric): string {
  return `board AS NOT MATERIALIZED (
    SELECT profile_id, ${METRIC_COLUMNS[metric]} AS value FROM leaderboard_entries WHERE leaderboard_id = $2
  )`;
}

/** Counts the entries of the board above valueSql: the higher buckets whole, and the value's own bucket by entry. */
export function createHigherCountSql(metric: LeaderboardMetric, valueSql: string): string {
  const bound = `get_bucket_bound('${metric}', ${valueSql})`;
  return `(
    SELECT coalesce(sum(entry_count), 0) FROM leaderboard_buckets
    WHERE leaderboard_id = $2 AND metric = '${metric}' AND upper_bound > ${bound}
  ) + (SELECT count(*) FROM board WHERE ${valueSql} < ${bound} AND value > ${valueSql} AND value <= ${bound})`;
}

interface EntryPageQuery {
  viewerId: string;
  after: Pick<LeaderboardEntry, "value" | "profileId"> | null;
  limit: number;
}

/** Highest value first. Equal values share a rank. A blocked rider is left out and keeps their rank. */
export function findEntries(
  db: Queryable,
  { leaderboardId, metric }: Board,
  { viewerId, after, limit }: EntryPageQuery,
): Promise<LeaderboardEntry[]> {
  // The entries above the page are counted once, and those within its value range once for each distinct value.
  // With a join to profiles inside page, the planner reads every profile for a medium-sized board.
  return queryPageRows(
    db,
    `WITH ${createBoardCte(metric)}, page AS (
       SELECT profile_id, value FROM board
       WHERE value > 0 AND ($3::uuid IS NULL OR (value, profile_id) < ($4, $3)) AND NOT ${buildIsBlockedByViewer("board.profile_id")}
       ORDER BY value DESC, profile_id DESC LIMIT $5
     ), value_counts AS MATERIALIZED (
       SELECT value, count(*) AS entry_count FROM board
       WHERE value > (SELECT min(value) FROM page) AND value <= (SELECT max(value) FROM page)
       GROUP BY value
     )
     SELECT
       1 + ${createHigherCountSql(metric, "(SELECT max(value) FROM page)")}
         + (SELECT coalesce(sum(entry_count), 0) FROM value_counts WHERE value > page.value) AS rank,
       profile_id AS "profileId", (SELECT handle FROM profiles WHERE id = profile_id) AS handle, value
     FROM page ORDER BY value DESC, profile_id DESC`,
    [viewerId, leaderboardId, after?.profileId, after?.value, limit],
  );
}

export function findRiderEntry(
  db: Queryable,
  { leaderboardId, metric }: Board,
  profileId: string,
): Promise<LeaderboardEntry | null> {
  return queryOptionalRow(
    db,
    `WITH ${createBoardCte(metric)}
     SELECT 1 + ${createHigherCountSql(metric, "own.value")} AS rank, profile_id AS "profileId", handle, value
     FROM board AS own JOIN profiles ON profiles.id = profile_id
     WHERE profile_id = $1 AND value > 0`,
    [profileId, leaderboardId],
  );
}

/** The lowest value above the rider's, with its rank. Null for a rider who leads or is not on the board. */
export function findNextRank(
  db: Queryable,
  { leaderboardId, metric }: Board,
  profileId: string,
): Promise<LeaderboardPage["nextRank"]> {
  return queryOptionalRow(
    db,
    `WITH ${createBoardCte(metric)}, next_entry AS (
       SELECT value FROM board WHERE value > (SELECT value FROM board WHERE profile_id = $1 AND value > 0)
       ORDER BY value LIMIT 1
     )
     SELECT 1 + ${createHigherCountSql(metric, "next_entry.value")} AS rank, value FROM next_entry`,
    [profileId, leaderboardId],
  );
}

/** The rider's distance rank in the current season, or null without one. */
export async function findSeasonRank(
  db: Queryable,
  profileId: string,
  scope: LeaderboardScope = "world",
): Promise<number | null> {
  const { leaderboardId } = await findCurrentLeaderboard(db, profileId, { period: "season", scope });
  const entry = await findRiderEntry(db, { leaderboardId, metric: "distance" }, profileId);
  return entry?.rank ?? null;
}
