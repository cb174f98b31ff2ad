import { executeStatement, queryOptionalRow, type Queryable } from "../db/database";

/** "deleted" by its owner, or "expired" as an upload that never completed. */
type TombstoneReason = "deleted" | "expired";

export async function upsertRideTombstone(
  db: Queryable,
  ownerId: string,
  rideId: string,
  reason: TombstoneReason,
): Promise<void> {
  await executeStatement(
    db,
    `INSERT INTO deleted_rides (owner_id, ride_id, reason) VALUES ($1, $2, $3)
     ON CONFLICT (owner_id, ride_id) DO UPDATE SET reason = $3`,
    [ownerId, rideId, reason],
  );
}

export async function findTombstoneReason(
  db: Queryable,
  ownerId: string,
  rideId: string,
): Promise<TombstoneReason | null> {
  const sql = "SELECT reason FROM deleted_rides WHERE owner_id = $1 AND ride_id = $2";
  return (await queryOptionalRow<{ reason: TombstoneReason }>(db, sql, [ownerId, rideId]))?.reason ?? null;
}

export async function deleteRideTombstone(db: Queryable, ownerId: string, rideId: string): Promise<void> {
  await executeStatement(db, "DELETE FROM deleted_rides WHERE owner_id = $1 AND ride_id = $2", [
    ownerId,
    rideId,
  ]);
}
