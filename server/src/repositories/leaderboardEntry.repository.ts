import { executeStatement, queryRows, type Queryable } from "../db/database";

const BOARD_COLUMNS = "period, period_key, scope, scope_key";
const VALUE_COLUMNS = "new_cell_count, ride_count, distance_m, top_speed_kmh";
const ENTRY_COLUMNS = `profile_id, leaderboard_id, ${VALUE_COLUMNS}`;

/**
 * Compares the computed with the stored entries of riders $1 in periods $2, writes those that differ, and appends
 * them to leaderboard_entry_changes. It returns the boards that do not exist yet, whose entries it skipped.
 */
const WRITE_CHANGED_ENTRIES = `
  WITH computed AS (
    SELECT *, (
      SELECT id FROM leaderboards
      WHERE (${BOARD_COLUMNS}) = (entry.period, entry.period_key, entry.scope, entry.scope_key)
    ) AS leaderboard_id
    FROM computed_leaderboard_entries AS entry WHERE profile_id = ANY($1) AND period_key = ANY($2)
  ), expected AS (
    SELECT ${ENTRY_COLUMNS} FROM computed WHERE leaderboard_id IS NOT NULL
  ), stored AS (
    SELECT ${ENTRY_COLUMNS} FROM leaderboard_entries
    WHERE profile_id = ANY($1) AND (SELECT period_key FROM leaderboards WHERE id = leaderboard_id) = ANY($2)
  ), changes AS (
    (SELECT 1 AS sign, * FROM expected EXCEPT SELECT 1, * FROM stored)
    UNION ALL
    (SELECT -1, * FROM stored EXCEPT SELECT -1, * FROM expected)
  ), deleted AS (
    DELETE FROM leaderboard_entries WHERE (profile_id, leaderboard_id) IN (
      SELECT profile_id, leaderboard_id FROM stored EXCEPT SELECT profile_id, leaderboard_id FROM expected
    )
  ), upserted AS (
    INSERT INTO leaderboard_entries (${ENTRY_COLUMNS}) SELECT ${ENTRY_COLUMNS} FROM changes WHERE sign = 1
    ON CONFLICT (profile_id, leaderboard_id) DO UPDATE SET (${VALUE_COLUMNS}, updated_at) =
      (excluded.new_cell_count, excluded.ride_count, excluded.distance_m, excluded.top_speed_kmh, now())
  ), appended AS (
    INSERT INTO leaderboard_entry_changes (sign, leaderboard_id, ${VALUE_COLUMNS})
    SELECT sign, leaderboard_id, ${VALUE_COLUMNS} FROM changes
  )
  SELECT DISTINCT ${BOARD_COLUMNS} FROM computed WHERE leaderboard_id IS NULL`;

/** The keys of the days, weeks, months and seasons in which these rides started. */
export async function findPeriodKeys(db: Queryable, rideIds: string[]): Promise<string[]> {
  const periods = await queryRows<{ key: string }>(
    db,
    "SELECT DISTINCT period_key AS key FROM rides, list_period_keys(local_date, started_at) WHERE id = ANY($1)",
    [rideIds],
  );
  return periods.map((period) => period.key);
}

/** Recomputes these riders' entries from their verified rides in these periods. The caller has locked their profiles. */
export async function rebuildEntries(
  db: Queryable,
  profileIds: string[],
  periodKeys: string[],
): Promise<void> {
  const missingBoards = await queryRows(db, WRITE_CHANGED_ENTRIES, [profileIds, periodKeys]);
  if (missingBoards.length === 0) return;
  // The fixed order keeps concurrent inserts from deadlocking.
  await executeStatement(
    db,
    `INSERT INTO leaderboards (${BOARD_COLUMNS})
     SELECT ${BOARD_COLUMNS} FROM json_populate_recordset(NULL::leaderboards, $1) ORDER BY ${BOARD_COLUMNS}
     ON CONFLICT DO NOTHING`,
    [JSON.stringify(missingBoards)],
  );
  await executeStatement(db, WRITE_CHANGED_ENTRIES, [profileIds, periodKeys]);
}

/** Moves leaderboard_entry_changes into the stored histograms. The changes of a purged board are dropped. */
export async function applyEntryChanges(db: Queryable): Promise<void> {
  await executeStatement(
    db,
    `WITH changes AS (DELETE FROM leaderboard_entry_changes RETURNING *)
     INSERT INTO leaderboard_bucket_totals AS bucket (leaderboard_id, metric, upper_bound, entry_count, ride_count, value_sum)
     SELECT leaderboard_id, metric, upper_bound, sum(sign), sum(sign * ride_count), sum(sign * value)
     FROM changes, list_entry_buckets(distance_m, top_speed_kmh, new_cell_count)
     WHERE leaderboard_id IN (SELECT id FROM leaderboards)
     GROUP BY leaderboard_id, metric, upper_bound
     ON CONFLICT (leaderboard_id, metric, upper_bound) DO UPDATE SET
       entry_count = bucket.entry_count + excluded.entry_count,
       ride_count = bucket.ride_count + excluded.ride_count,
       value_sum = bucket.value_sum + excluded.value_sum`,
  );
}

/** The boards of past days, weeks and months, and of deleted seasons. */
export async function findObsoleteLeaderboardIds(db: Queryable): Promise<number[]> {
  const sql =
    "SELECT id FROM leaderboards WHERE period_key NOT IN (SELECT period_key FROM leaderboard_periods)";
  return (await queryRows<{ id: number }>(db, sql)).map((leaderboard) => leaderboard.id);
}

export async function deleteLeaderboardEntries(db: Queryable, leaderboardId: number): Promise<void> {
  await executeStatement(db, "DELETE FROM leaderboard_entries WHERE leaderboard_id = $1", [leaderboardId]);
}

/** Cascades to the board's histograms. */
export async function deleteLeaderboard(db: Queryable, leaderboardId: number): Promise<void> {
  await executeStatement(db, "DELETE FROM leaderboards WHERE id = $1", [leaderboardId]);
}
