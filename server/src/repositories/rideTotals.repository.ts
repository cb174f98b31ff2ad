import { executeStatement, type Queryable } from "../db/database";

/** Adds a verified ride to its owner's totals. Not idempotent. */
export async function addRideToTotals(db: Queryable, rideId: string): Promise<void> {
  await executeStatement(
    db,
    `INSERT INTO ride_totals AS totals (owner_id, ride_count, distance_m, longest_ride_m, elev_gain_m)
     SELECT owner_id, 1, distance_m, distance_m, elev_gain_m FROM rides WHERE id = $1
     ON CONFLICT (owner_id) DO UPDATE SET
       ride_count = totals.ride_count + 1,
       distance_m = totals.distance_m + excluded.distance_m,
       longest_ride_m = greatest(totals.longest_ride_m, excluded.longest_ride_m),
       elev_gain_m = totals.elev_gain_m + excluded.elev_gain_m`,
    [rideId],
  );
}

export async function rebuildRideTotals(db: Queryable, ownerId: string): Promise<void> {
  await executeStatement(db, "DELETE FROM ride_totals WHERE owner_id = $1", [ownerId]);
  await executeStatement(
    db,
    "INSERT INTO ride_totals SELECT * FROM computed_ride_totals WHERE owner_id = $1",
    [ownerId],
  );
}
