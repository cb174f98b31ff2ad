import { queryRows, type Queryable } from "../db/database";

/** Returns the ids of the boards that these rides count on, creating the missing boards. */
export async function ensureLeaderboards(db: Queryable, rideIds: string[]): Promise<number[]> {
  // The anti-join saves identity values, and the fixed order keeps concurrent inserts from deadlocking.
  await db.query(
    `INSERT INTO leaderboards (period, period_key, scope, scope_key)
     SELECT DISTINCT period, period_key, scope, scope_key
     FROM ride_leaderboard_values LEFT JOIN leaderboards USING (period, period_key, scope, scope_key)
     WHERE ride_id = ANY($1) AND leaderboards.id IS NULL
     ORDER BY period, period_key, scope, scope_key
     ON CONFLICT DO NOTHING`,
    [rideIds],
  );
  const leaderboards = await queryRows<{ id: number }>(
    db,
    `SELECT DISTINCT leaderboards.id
     FROM ride_leaderboard_values JOIN leaderboards USING (period, period_key, scope, scope_key)
     WHERE ride_id = ANY($1)`,
    [rideIds],
  );
  return leaderboards.map((leaderboard) => leaderboard.id);
}

/** Recomputes one rider's entries on these boards from the rider's verified rides. */
export async function rebuildEntries(
  db: Queryable,
  profileId: string,
  leaderboardIds: number[],
): Promise<void> {
  const values = [profileId, leaderboardIds];
  await db.query(
    "DELETE FROM leaderboard_entries WHERE profile_id = $1 AND leaderboard_id = ANY($2)",
    values,
  );
  await db.query(
    `INSERT INTO leaderboard_entries (profile_id, leaderboard_id, new_cell_count, distance_m, top_speed_kmh, ride_count)
     SELECT profile_id, leaderboards.id, new_cell_count, distance_m, top_speed_kmh, ride_count
     FROM computed_leaderboard_entries JOIN leaderboards USING (period, period_key, scope, scope_key)
     WHERE profile_id = $1 AND leaderboards.id = ANY($2)`,
    values,
  );
}
