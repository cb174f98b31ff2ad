import type { Visibility } from "@kickwatt/core/schemas/profile";
import { executeStatement, type Queryable } from "../db/database";

// A rider's part of the heat map: the cells of the trimmed routes of the rides that are not hidden.

const SELECT_RIDE_CELLS = `
  SELECT owner_id, unnest(shared_cell_ids) AS cell_id
  FROM rides JOIN ride_cells ON ride_id = id WHERE id = $1 AND NOT is_hidden_from_others`;

/** Appends the rows (owner_id, cell_id) of "changed_cells" as one change, unless their owner is private. */
function createHeatChangeSql(sign: 1 | -1): string {
  return `INSERT INTO heat_cell_changes (sign, cell_ids)
    SELECT ${sign}, array_agg(cell_id) FROM changed_cells GROUP BY owner_id
    HAVING (SELECT visibility FROM profiles WHERE id = owner_id) <> 'private'`;
}

/** Counts a ride as it is stored now. */
export async function addSharedCells(db: Queryable, rideId: string): Promise<void> {
  await executeStatement(
    db,
    `WITH counted_cells AS (
       INSERT INTO shared_cells (owner_id, cell_id, ride_count) SELECT *, 1 FROM (${SELECT_RIDE_CELLS}) AS crossed_cells
       ON CONFLICT (owner_id, cell_id) DO UPDATE SET ride_count = shared_cells.ride_count + 1
       RETURNING *
     ), changed_cells AS (
       SELECT * FROM counted_cells WHERE ride_count = 1
     ) ${createHeatChangeSql(1)}`,
    [rideId],
  );
}

/** The inverse of addSharedCells. Call it before the ride's cells or its hidden flag change. */
export async function removeSharedCells(db: Queryable, rideId: string): Promise<void> {
  await executeStatement(
    db,
    `WITH crossed_cells AS (${SELECT_RIDE_CELLS}), decremented_cells AS (
       UPDATE shared_cells SET ride_count = ride_count - 1
       WHERE (owner_id, cell_id) IN (SELECT * FROM crossed_cells) AND ride_count > 1
     ), changed_cells AS (
       DELETE FROM shared_cells
       WHERE (owner_id, cell_id) IN (SELECT * FROM crossed_cells) AND ride_count = 1
       RETURNING *
     ) ${createHeatChangeSql(-1)}`,
    [rideId],
  );
}

/** Adds or removes all of a rider's cells when the profile stops or starts being private. Call it before storing visibility. */
export async function applyVisibilityToHeatMap(
  db: Queryable,
  ownerId: string,
  visibility: Visibility,
): Promise<void> {
  await executeStatement(
    db,
    `INSERT INTO heat_cell_changes (sign, cell_ids)
     SELECT CASE WHEN $2 THEN -1 ELSE 1 END, ARRAY(SELECT cell_id FROM shared_cells WHERE owner_id = $1)
     FROM profiles WHERE id = $1 AND (visibility = 'private') <> $2`,
    [ownerId, visibility === "private"],
  );
}
