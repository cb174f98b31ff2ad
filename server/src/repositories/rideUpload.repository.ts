import type { Ride, RidePoint } from "@kickwatt/core/schemas/ride";
import type { CreateRideRequest, PointBatchRequest } from "@kickwatt/core/schemas/rideUpload";
import { queryOptionalRow, queryRow, queryRows, type Queryable } from "../db/database";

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
  const { rowCount } = await db.query(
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
  await db.query(
    `UPDATE rides SET scooter_id = $2, excluded_ranges = $3, title = $4, is_hidden_from_others = $5,
       model_id = CASE
         WHEN scooter_id = $2 OR status = 'uploading' THEN model_id ELSE (SELECT model_id FROM scooters WHERE id = $2)
       END
     WHERE id = $1`,
    [ride.id, ride.scooterId, JSON.stringify(ride.excludedRanges), ride.title, ride.isHiddenFromOthers],
  );
}

/** A point whose index is already stored is ignored. */
export async function insertPoints(
  db: Queryable,
  rideId: string,
  { startIndex, points }: PointBatchRequest,
): Promise<void> {
  const indexedPoints = points.map((point, offset) => ({ index: startIndex + offset, ...point }));
  await db.query(
    `INSERT INTO ride_points (ride_id, point_index, t, lat, lon, alt, accuracy_m, speed_ms, accel_mag)
     SELECT $1, * FROM json_to_recordset($2) AS points (
       index integer, t bigint, lat float8, lon float8, alt float8, "accuracyM" float8, "speedMs" float8, "accelMag" float8
     )
     ON CONFLICT DO NOTHING`,
    [rideId, JSON.stringify(indexedPoints)],
  );
}

export async function countPoints(db: Queryable, rideId: string): Promise<number> {
  return (
    await queryRow<{ count: number }>(db, "SELECT count(*) FROM ride_points WHERE ride_id = $1", [rideId])
  ).count;
}

export function findPoints(db: Queryable, rideId: string): Promise<RidePoint[]> {
  return queryRows(
    db,
    `SELECT t, lat, lon, alt, accuracy_m AS "accuracyM", speed_ms AS "speedMs", accel_mag AS "accelMag"
     FROM ride_points WHERE ride_id = $1 ORDER BY point_index`,
    [rideId],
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

export async function markUploadComplete(db: Queryable, rideId: string): Promise<void> {
  await db.query("UPDATE rides SET upload_completed_at = now() WHERE id = $1", [rideId]);
}

/** Rides that were completely uploaded over minAgeSeconds ago and have no verdict. */
export function findStalledRides(db: Queryable, minAgeSeconds: number): Promise<{ id: string }[]> {
  return queryRows(
    db,
    "SELECT id FROM rides WHERE status = 'uploading' AND upload_completed_at < now() - make_interval(secs => $1)",
    [minAgeSeconds],
  );
}
