import { voltBackRideSchema, type VoltBackRide, type VoltGiver } from "@kickwatt/core/schemas/volt";
import { executeStatement, queryPageRows, queryRow, type Queryable } from "../db/database";
import type { TimeKeyset } from "../http/pagination";
import { findVisibleRidesByIds } from "./ride.repository";
import { buildFollowState, buildIsBlockedByViewer, buildLatestRideId } from "./visibility.sql";

/** Returns false when the volt exists already. */
export async function insertVolt(db: Queryable, rideId: string, giverId: string): Promise<boolean> {
  const { rowCount } = await executeStatement(
    db,
    "INSERT INTO volts (ride_id, profile_id) VALUES ($1, $2) ON CONFLICT DO NOTHING",
    [rideId, giverId],
  );
  return rowCount === 1;
}

export async function deleteVolt(db: Queryable, rideId: string, giverId: string): Promise<void> {
  await executeStatement(db, "DELETE FROM volts WHERE ride_id = $1 AND profile_id = $2", [rideId, giverId]);
}

export async function countVolts(db: Queryable, rideId: string): Promise<number> {
  const sql = "SELECT count(*) FROM volts WHERE ride_id = $1";
  return (await queryRow<{ count: number }>(db, sql, [rideId])).count;
}

interface VoltGiverQuery {
  viewerId: string;
  rideId: string;
  after: TimeKeyset | null;
  limit: number;
}

interface VoltGiverRow extends Omit<VoltGiver, "latestRide"> {
  /** The giver's latest ride that the viewer may see inside the history window. */
  latestRideId: string | null;
}

/** Newest first. Leaves out the riders whom the viewer has blocked. */
export function findVoltGivers(
  db: Queryable,
  { viewerId, rideId, after, limit }: VoltGiverQuery,
): Promise<VoltGiverRow[]> {
  return queryPageRows(
    db,
    `SELECT giver.id, giver.handle, volts.created_at AS "givenAt", ${buildFollowState("giver.id")} AS "followState",
       ${buildLatestRideId("giver.id")} AS "latestRideId"
     FROM volts
     JOIN profiles AS giver ON giver.id = volts.profile_id
     WHERE volts.ride_id = $2 AND NOT ${buildIsBlockedByViewer("giver.id")}
       AND ($3::timestamptz IS NULL OR (volts.created_at, volts.profile_id) < ($3, $4::uuid))
     ORDER BY volts.created_at DESC, volts.profile_id DESC LIMIT $5`,
    [viewerId, rideId, after?.time, after?.id, limit],
  );
}

/** The rides for the results of buildLatestRideId, by id. */
export async function findVoltBackRides(
  db: Queryable,
  viewerId: string,
  latestRideIds: (string | null)[],
): Promise<Map<string | null, VoltBackRide>> {
  const rideIds = latestRideIds.filter((rideId) => rideId !== null);
  const rides = rideIds.length > 0 ? await findVisibleRidesByIds(db, viewerId, rideIds) : [];
  return new Map(rides.map((ride) => [ride.id, voltBackRideSchema.parse(ride)]));
}
