import type { RejectReason, RideMetrics, Split } from "@kickwatt/core/schemas/ride";
import { queryExists, queryRow, type Queryable } from "../db/database";
import type { RideUpload } from "./rideUpload.repository";

export function hasOverlappingVerifiedRide(
  db: Queryable,
  { id, ownerId, startedAt, endedAt }: RideUpload,
): Promise<boolean> {
  return queryExists(
    db,
    "SELECT FROM rides WHERE owner_id = $1 AND status = 'verified' AND started_at < $3 AND ended_at > $2 AND id <> $4",
    [ownerId, startedAt, endedAt, id],
  );
}

export async function getRatedTopSpeedKmh(db: Queryable, scooterId: string): Promise<number> {
  const { speedKmh } = await queryRow<{ speedKmh: number }>(
    db,
    `SELECT rated_top_speed_kmh AS "speedKmh"
     FROM scooters JOIN scooter_models ON scooter_models.id = model_id WHERE scooters.id = $1`,
    [scooterId],
  );
  return speedKmh;
}

interface Verdict {
  rejectReason: RejectReason | null;
  metrics: RideMetrics;
  isTopSpeedRanked: boolean;
  trimmedPolyline: string | null;
}

/** Also copies the rider's city and the scooter's model onto the ride. */
export async function updateVerdict(
  db: Queryable,
  rideId: string,
  { metrics, ...verdict }: Verdict,
): Promise<void> {
  await db.query(
    `UPDATE rides SET status = $2, reject_reason = $3, is_top_speed_ranked = $4, trimmed_polyline = $5,
       distance_m = $6, moving_seconds = $7, top_speed_kmh = $8, avg_speed_kmh = $9, elev_gain_m = $10,
       city_id = coalesce(rides.city_id, cities.id), country_code = coalesce(rides.country_code, cities.country_code),
       model_id = coalesce(rides.model_id, scooters.model_id),
       local_date = coalesce(local_date, (started_at AT TIME ZONE cities.time_zone)::date)
     FROM scooters
     JOIN profiles ON profiles.id = scooters.owner_id
     JOIN cities ON cities.id = profiles.city_id
     WHERE rides.id = $1 AND scooters.id = rides.scooter_id`,
    [
      rideId,
      verdict.rejectReason ? "rejected" : "verified",
      verdict.rejectReason,
      verdict.isTopSpeedRanked,
      verdict.trimmedPolyline,
      metrics.distanceM,
      metrics.movingSeconds,
      metrics.topSpeedKmh,
      metrics.avgSpeedKmh,
      metrics.elevGainM,
    ],
  );
}

export async function insertSplits(db: Queryable, rideId: string, splits: Split[]): Promise<void> {
  await db.query(
    `INSERT INTO splits (ride_id, unit, index, distance_m, seconds, avg_speed_kmh)
     SELECT $1, * FROM json_to_recordset($2)
       AS splits (unit text, index integer, "distanceM" float8, seconds integer, "avgSpeedKmh" float8)`,
    [rideId, JSON.stringify(splits)],
  );
}

export function isSeasonClosed(db: Queryable, rideStartedAt: string): Promise<boolean> {
  return queryExists(db, "SELECT WHERE find_closed_season_id($1, now()) IS NOT NULL", [rideStartedAt]);
}

export async function deleteSplits(db: Queryable, rideId: string): Promise<void> {
  await db.query("DELETE FROM splits WHERE ride_id = $1", [rideId]);
}
