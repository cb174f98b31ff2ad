import { executeStatement, queryRow, type Queryable } from "../db/database";
import type { RideCells } from "../recordings/recordingTasks";
import type { RideUpload } from "./rideUpload.repository";

// A cell belongs to the earliest of its owner's rides that crossed it, whatever the order of their uploads.

interface CellChanges {
  /** The other rides that gained or lost a cell. */
  otherRideIds: string[];
  /** The cells that the owner gained or lost. */
  territoryCellIds: string[];
}

/** Summarizes the rows of "changes", whose other_ride_id is null for a cell that no other ride crossed. */
const SELECT_CELL_CHANGES = `
  SELECT ARRAY(SELECT DISTINCT other_ride_id FROM changes WHERE other_ride_id IS NOT NULL) AS "otherRideIds",
    ARRAY(SELECT cell_id FROM changes WHERE other_ride_id IS NULL) AS "territoryCellIds"`;

export async function upsertRideCells(db: Queryable, rideId: string, cells: RideCells): Promise<void> {
  await executeStatement(
    db,
    `INSERT INTO ride_cells (ride_id, cell_ids, shared_cell_ids) VALUES ($1, $2, $3)
     ON CONFLICT (ride_id) DO UPDATE SET cell_ids = $2, shared_cell_ids = $3`,
    [rideId, cells.cellIds, cells.sharedCellIds],
  );
}

/** Gives ride each of cellIds that no earlier ride crossed. */
export function claimCells(db: Queryable, ride: RideUpload, cellIds: string[]): Promise<CellChanges> {
  return queryRow(
    db,
    `WITH changes AS (
       SELECT cell_id, first_ride_id AS other_ride_id
       FROM unnest($4::text[]) AS cell_id
       LEFT JOIN (SELECT * FROM hex_cells WHERE owner_id = $1 AND cell_id = ANY($4)) AS unlocked USING (cell_id)
       WHERE first_ride_id IS NULL OR (first_at, first_ride_id) > ($3, $2)
     ), claimed AS (
       INSERT INTO hex_cells (owner_id, cell_id, first_ride_id, first_at) SELECT $1, cell_id, $2, $3 FROM changes
       ON CONFLICT (owner_id, cell_id) DO UPDATE SET first_ride_id = $2, first_at = $3
     ) ${SELECT_CELL_CHANGES}`,
    [ride.ownerId, ride.id, ride.startedAt, cellIds],
  );
}

/** Passes each cell of ride outside keptCellIds to the next ride that crossed it, or deletes it if there is none. */
export function releaseCells(db: Queryable, ride: RideUpload, keptCellIds: string[]): Promise<CellChanges> {
  return queryRow(
    db,
    `WITH released AS (
       SELECT cell_id FROM hex_cells WHERE first_ride_id = $2 AND cell_id <> ALL($4)
     ), successors AS MATERIALIZED (
       SELECT DISTINCT ON (cell_id) cell_id, rides.id AS other_ride_id, started_at
       FROM rides JOIN ride_cells ON ride_id = rides.id, unnest(cell_ids) AS cell_id
       WHERE EXISTS (SELECT FROM released)
         AND owner_id = $1 AND (started_at, rides.id) > ($3, $2) AND cell_id IN (SELECT cell_id FROM released)
       ORDER BY cell_id, started_at, rides.id
     ), changes AS (
       SELECT * FROM released LEFT JOIN successors USING (cell_id)
     ), passed AS (
       UPDATE hex_cells SET first_ride_id = other_ride_id, first_at = started_at
       FROM successors WHERE owner_id = $1 AND hex_cells.cell_id = successors.cell_id
     ), deleted AS (
       DELETE FROM hex_cells WHERE owner_id = $1 AND cell_id IN (SELECT cell_id FROM changes WHERE other_ride_id IS NULL)
     ) ${SELECT_CELL_CHANGES}`,
    [ride.ownerId, ride.id, ride.startedAt, keptCellIds],
  );
}

/** Recounts the cells that each of these rides unlocked, and adds the difference to their owner's total. */
export async function updateCellCounts(db: Queryable, ownerId: string, rideIds: string[]): Promise<void> {
  await executeStatement(
    db,
    `WITH counts AS (
       SELECT id, new_cell_count AS previous_count, (SELECT count(*) FROM hex_cells WHERE first_ride_id = rides.id)
       FROM rides WHERE id = ANY($2)
     ), updated_rides AS (
       UPDATE rides SET new_cell_count = count FROM counts WHERE rides.id = counts.id AND count <> previous_count
     )
     UPDATE profiles SET cell_count = cell_count + difference
     FROM (SELECT sum(count - previous_count) AS difference FROM counts) AS total
     WHERE id = $1 AND difference <> 0`,
    [ownerId, rideIds],
  );
}

/** Rewrites the owner's rows of territories for the regions that hold cellIds. */
export async function rebuildTerritoryRegions(
  db: Queryable,
  ownerId: string,
  cellIds: string[],
): Promise<void> {
  if (cellIds.length === 0) return;
  // Ids are hexadecimal, so all that start with region sort below region || 'g'.
  await executeStatement(
    db,
    `WITH regions AS (
       SELECT region, (
         SELECT to_json(array_agg(cell_id ORDER BY cell_id)) FROM hex_cells
         WHERE owner_id = $1 AND cell_id BETWEEN region AND region || 'g'
       ) AS cell_ids
       FROM (SELECT DISTINCT get_cell_region(unnest($2::text[])) AS region) AS changed
     ), deleted AS (
       DELETE FROM territories WHERE owner_id = $1 AND region IN (SELECT region FROM regions WHERE cell_ids IS NULL)
     )
     INSERT INTO territories (owner_id, region, cell_ids) SELECT $1, * FROM regions WHERE cell_ids IS NOT NULL
     ON CONFLICT (owner_id, region) DO UPDATE SET cell_ids = excluded.cell_ids`,
    [ownerId, cellIds],
  );
}
