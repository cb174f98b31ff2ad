import { queryRows, type Queryable } from "../db/database";

/**
 * Stores the cells that a verified ride crossed, and makes it the first ride of each cell that no earlier ride
 * crossed. Returns the ids of the later rides that lost a cell to it.
 */
export async function claimCells(db: Queryable, rideId: string, cellIds: string[]): Promise<string[]> {
  await db.query("INSERT INTO ride_cells (ride_id, cell_ids) VALUES ($1, $2)", [rideId, cellIds]);
  const laterRides = await queryRows<{ id: string }>(
    db,
    `SELECT DISTINCT first_ride_id AS id FROM rides JOIN hex_cells USING (owner_id)
     WHERE rides.id = $1 AND cell_id = ANY($2) AND (first_at, first_ride_id) > (started_at, rides.id)`,
    [rideId, cellIds],
  );
  await db.query(
    `INSERT INTO hex_cells (owner_id, cell_id, first_ride_id, first_at)
     SELECT owner_id, unnest($2::text[]), id, started_at FROM rides WHERE id = $1
     ON CONFLICT (owner_id, cell_id) DO UPDATE SET first_ride_id = excluded.first_ride_id, first_at = excluded.first_at
     WHERE (hex_cells.first_at, hex_cells.first_ride_id) > (excluded.first_at, excluded.first_ride_id)`,
    [rideId, cellIds],
  );
  return laterRides.map((ride) => ride.id);
}

/** Passes each cell that a ride unlocked to the next ride that crossed it. Returns the ids of those rides. */
export async function reassignCells(db: Queryable, ownerId: string, rideId: string): Promise<string[]> {
  const successorRides = await queryRows<{ id: string }>(
    db,
    `WITH successors AS (
       SELECT DISTINCT ON (cell_id) cell_id, rides.id, started_at
       FROM rides JOIN ride_cells ON ride_id = rides.id, unnest(cell_ids) AS cell_id
       WHERE owner_id = $1 AND rides.id <> $2 AND cell_id IN (SELECT cell_id FROM hex_cells WHERE first_ride_id = $2)
       ORDER BY cell_id, started_at, rides.id
     ), updated_cells AS (
       UPDATE hex_cells SET first_ride_id = successors.id, first_at = successors.started_at
       FROM successors WHERE owner_id = $1 AND hex_cells.cell_id = successors.cell_id
     )
     SELECT DISTINCT id FROM successors`,
    [ownerId, rideId],
  );
  return successorRides.map((ride) => ride.id);
}

/** Recounts the cells that each of these rides unlocked, and their owner's total. */
export async function updateCellCounts(db: Queryable, ownerId: string, rideIds: string[]): Promise<void> {
  await db.query(
    "UPDATE rides SET new_cell_count = (SELECT count(*) FROM hex_cells WHERE first_ride_id = rides.id) WHERE id = ANY($1)",
    [rideIds],
  );
  await db.query(
    "UPDATE profiles SET cell_count = (SELECT count(*) FROM hex_cells WHERE owner_id = $1) WHERE id = $1",
    [ownerId],
  );
}

export async function deleteRideCells(db: Queryable, rideId: string): Promise<void> {
  await db.query("DELETE FROM hex_cells WHERE first_ride_id = $1", [rideId]);
  await db.query("DELETE FROM ride_cells WHERE ride_id = $1", [rideId]);
}
