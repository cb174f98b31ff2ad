import type { HeatCell } from "@kickwatt/core/schemas/territory";
import {
  HEAT_LEVEL_THRESHOLDS,
  MIN_HEAT_RIDER_COUNT,
  type CellRange,
} from "@kickwatt/core/territory/heatMap";
import { queryRows, type Queryable } from "../db/database";

// Triggers on profiles apply visibility changes and account deletions to heat_cells.

/** Stores the cells of a ride's trimmed polyline, and counts a non-private owner on those that are new to the owner. */
export async function addSharedCells(db: Queryable, rideId: string, cellIds: string[]): Promise<void> {
  await db.query("UPDATE ride_cells SET shared_cell_ids = $2 WHERE ride_id = $1", [rideId, cellIds]);
  await db.query(
    `WITH counted_cells AS (
       INSERT INTO shared_cells (owner_id, cell_id, ride_count)
       SELECT owner_id, unnest($2::text[]), 1 FROM rides WHERE id = $1
       ON CONFLICT (owner_id, cell_id) DO UPDATE SET ride_count = shared_cells.ride_count + 1
       RETURNING *
     )
     SELECT adjust_heat_cells(array_agg(cell_id), 1)
     FROM counted_cells JOIN profiles ON profiles.id = owner_id
     WHERE counted_cells.ride_count = 1 AND visibility <> 'private'`,
    [rideId, cellIds],
  );
}

/** The inverse of addSharedCells. */
export async function removeSharedCells(db: Queryable, rideId: string): Promise<void> {
  await db.query(
    `WITH crossed_cells AS (
       SELECT owner_id, unnest(shared_cell_ids) FROM rides JOIN ride_cells ON ride_id = id WHERE id = $1
     ), decremented_cells AS (
       UPDATE shared_cells SET ride_count = ride_count - 1
       WHERE (owner_id, cell_id) IN (SELECT * FROM crossed_cells) AND ride_count > 1
     ), deleted_cells AS (
       DELETE FROM shared_cells
       WHERE (owner_id, cell_id) IN (SELECT * FROM crossed_cells) AND ride_count = 1
       RETURNING owner_id, cell_id
     )
     SELECT adjust_heat_cells(array_agg(cell_id), -1)
     FROM deleted_cells JOIN profiles ON profiles.id = owner_id
     WHERE visibility <> 'private'`,
    [rideId],
  );
}

/** The cells in ranges that enough riders have crossed. */
export function findHeatCells(db: Queryable, ranges: CellRange[]): Promise<HeatCell[]> {
  return queryRows(
    db,
    `SELECT cell_id AS "cellId", width_bucket(rider_count, $3::integer[]) AS level
     FROM unnest($1::text[], $2::text[]) AS ranges (first_cell_id, last_cell_id)
     JOIN heat_cells ON cell_id BETWEEN first_cell_id AND last_cell_id
     WHERE rider_count >= $4`,
    [
      ranges.map((range) => range.firstCellId),
      ranges.map((range) => range.lastCellId),
      HEAT_LEVEL_THRESHOLDS,
      MIN_HEAT_RIDER_COUNT,
    ],
  );
}
