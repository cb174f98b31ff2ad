import type { Ride } from "@kickwatt/core/schemas/ride";
import type { CreateRideRequest } from "@kickwatt/core/schemas/rideUpload";
import { executeStatement, queryOptionalRow, queryRows, type Queryable } from "../db/database";

/** A ride's metadata as the phone sent it, with its edits. */
export interface RideUpload extends Required<CreateRideRequest> {
  ownerId: string;
  status: Ride["status"];
  isUploadComplete: boolean;
}

/** Returns false when a ride with this id exists. */
export async function insertRideUpload(
  db: Queryable,
  ownerId: string,
  ride: CreateRideRequest,
): Promise<boolean> {
  const { rowCount } = await executeStatement(
    db,
    `INSERT INTO rides (id, owner_id, scooter_id, started_at, ended_at, point_count, manual_pauses,
       excluded_ranges, title, is_hidden_from_others)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10) ON CONFLICT (id) DO NOTHING`,
    [
      ride.id,
      ownerId,
      ride.scooterId,
      new Date(ride.startedAt),
      new Date(ride.endedAt),
      ride.pointCount,
      JSON.stringify(ride.manualPauses),
      JSON.stringify(ride.excludedRanges ?? []),
      ride.title,
      ride.isHiddenFromOthers ?? false,
    ],
  );
  return rowCount === 1;
}

export function findRideUpload(db: Queryable, rideId: string): Promise<RideUpload | null> {
  return queryOptionalRow(
    db,
    `SELECT id, owner_id AS "ownerId", scooter_id AS "scooterId", started_at AS "startedAt", ended_at AS "endedAt",
       point_count AS "pointCount", manual_pauses AS "manualPauses", excluded_ranges AS "excludedRanges",
       title, is_hidden_from_others AS "isHiddenFromOthers", status,
       upload_completed_at IS NOT NULL AS "isUploadComplete"
     FROM rides WHERE id = $1`,
    [rideId],
  );
}

/** A ride with a verdict takes the model of its new scooter. */
export async function updateEditableFields(db: Queryable, ride: RideUpload): Promise<void> {
  await executeStatement(
    db,
    `UPDATE rides SET scooter_id = $2, excluded_ranges = $3, title = $4, is_hidden_from_others = $5,
       model_id = CASE
         WHEN scooter_id = $2 OR status = 'uploading' THEN model_id ELSE (SELECT model_id FROM scooters WHERE id = $2)
       END
     WHERE id = $1`,
    [ride.id, ride.scooterId, JSON.stringify(ride.excludedRanges), ride.title, ride.isHiddenFromOthers],
  );
}

/** Also finds a removed scooter. */
export async function findScooterNickname(db: Queryable, scooterId: string): Promise<string | null> {
  const scooter = await queryOptionalRow<{ nickname: string }>(
    db,
    "SELECT nickname FROM scooters WHERE id = $1",
    [scooterId],
  );
  return scooter?.nickname ?? null;
}

/** A ride whose season has closed by now stays off that season's boards. */
export async function markUploadComplete(db: Queryable, rideId: string): Promise<void> {
  await executeStatement(
    db,
    "UPDATE rides SET upload_completed_at = now(), missed_season_id = find_closed_season_id(started_at, now()) WHERE id = $1",
    [rideId],
  );
}

export function findIncompleteUploads(
  db: Queryable,
  minAgeDays: number,
): Promise<{ id: string; ownerId: string }[]> {
  return queryRows(
    db,
    `SELECT id, owner_id AS "ownerId" FROM rides
     WHERE status = 'uploading' AND upload_completed_at IS NULL AND upload_started_at < now() - make_interval(days => $1)`,
    [minAgeDays],
  );
}

/** Cascades to the ride's points, splits, cells and volts. */
export async function deleteRideRow(db: Queryable, rideId: string): Promise<void> {
  await executeStatement(db, "DELETE FROM rides WHERE id = $1", [rideId]);
}
