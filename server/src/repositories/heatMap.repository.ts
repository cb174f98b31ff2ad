import type { HeatCell } from "@kickwatt/core/schemas/territory";
import {
  HEAT_LEVEL_THRESHOLDS,
  MIN_HEAT_RIDER_COUNT,
  type CellRange,
  type HeatParent,
} from "@kickwatt/core/territory/heatMap";
import { executeStatement, queryRows, type Queryable } from "../db/database";

/** Moves heat_cell_changes into heat_cells. Returns the cells whose rider count changed. */
export async function applyHeatCellChanges(db: Queryable): Promise<string[]> {
  const cells = await queryRows<{ cellId: string; riderCount: number }>(
    db,
    `WITH changes AS (DELETE FROM heat_cell_changes RETURNING *)
     INSERT INTO heat_cells (cell_id, rider_count)
     SELECT cell_id, sum(sign) FROM changes, unnest(cell_ids) AS cell_id GROUP BY cell_id HAVING sum(sign) <> 0
     ON CONFLICT (cell_id) DO UPDATE SET rider_count = heat_cells.rider_count + excluded.rider_count
     RETURNING cell_id AS "cellId", rider_count AS "riderCount"`,
  );
  const emptyCellIds = cells.filter((cell) => cell.riderCount === 0).map((cell) => cell.cellId);
  await executeStatement(db, "DELETE FROM heat_cells WHERE cell_id = ANY($1)", [emptyCellIds]);
  return cells.map((cell) => cell.cellId);
}

/** Gives each parent the highest rider count among its descendants. */
export async function refreshHeatParents(db: Queryable, parents: HeatParent[]): Promise<void> {
  await executeStatement(
    db,
    `WITH counts AS (
       SELECT "cellId" AS parent_id,
         (SELECT max(rider_count) FROM heat_cells WHERE cell_id BETWEEN "firstCellId" AND "lastCellId") AS max_count
       FROM json_to_recordset($1) AS parents ("cellId" text, "firstCellId" text, "lastCellId" text)
     ), deleted_parents AS (
       DELETE FROM heat_cells WHERE cell_id = ANY(ARRAY(SELECT parent_id FROM counts WHERE max_count IS NULL))
     )
     INSERT INTO heat_cells (cell_id, rider_count) SELECT * FROM counts WHERE max_count IS NOT NULL
     ON CONFLICT (cell_id) DO UPDATE SET rider_count = excluded.rider_count
     WHERE heat_cells.rider_count <> excluded.rider_count`,
    [JSON.stringify(parents)],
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
