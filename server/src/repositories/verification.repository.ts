import { MAX_RIDE_DURATION_MS } from "@kickwatt/core/ride/thresholds";
import type { TimeRange } from "@kickwatt/core/ride/types";
import type { Ride, Split } from "@kickwatt/core/schemas/ride";
import { executeStatement, queryExists, queryRow, type Queryable } from "../db/database";
import type { RideMeasurement } from "../recordings/recordingTasks";
import type { RideUpload } from "./rideUpload.repository";

function formatMultirange(ranges: TimeRange[]): string {
  const formatTime = (timeMs: number) => new Date(timeMs).toISOString();
  return `{${ranges.map((range) => `[${formatTime(range.startedAtMs)},${formatTime(range.endedAtMs)})`).join()}}`;
}

/** True when another verified ride of the owner counts any of the time in countedRanges. */
export function hasOverlappingVerifiedRide(
  db: Queryable,
  ride: RideUpload,
  countedRanges: TimeRange[],
): Promise<boolean> {
  const earliestStart = new Date(Date.parse(ride.startedAt) - MAX_RIDE_DURATION_MS);
  return queryExists(
    db,
    `SELECT FROM rides
     WHERE owner_id = $1 AND id <> $2 AND status = 'verified' AND started_at > $3 AND started_at < $4
       AND coalesce(counted_time, multirange(tstzrange(started_at, ended_at))) && $5::tstzmultirange`,
    [ride.ownerId, ride.id, earliestStart, ride.endedAt, formatMultirange(countedRanges)],
  );
}

export function isSeasonClosed(db: Queryable, rideStartedAt: string): Promise<boolean> {
  return queryExists(db, "SELECT WHERE find_closed_season_id($1, now()) IS NOT NULL", [rideStartedAt]);
}

export interface RideSpeeds {
  topSpeedKmh: number;
  avgSpeedKmh: number;
  /** Of the ride's model, or before the first verdict of its scooter's. */
  ratedTopSpeedKmh: number;
}

export function getRideSpeeds(db: Queryable, rideId: string): Promise<RideSpeeds> {
  return queryRow(
    db,
    `SELECT top_speed_kmh AS "topSpeedKmh", avg_speed_kmh AS "avgSpeedKmh", (
       SELECT rated_top_speed_kmh FROM scooter_models
       WHERE id = coalesce(rides.model_id, (SELECT model_id FROM scooters WHERE id = scooter_id))
     ) AS "ratedTopSpeedKmh"
     FROM rides WHERE id = $1`,
    [rideId],
  );
}

export type RankingFlags = Pick<Ride, "isTopSpeedRanked" | "unrankedReason">;

export async function updateRankingFlags(db: Queryable, rideId: string, flags: RankingFlags): Promise<void> {
  await executeStatement(
    db,
    "UPDATE rides SET is_top_speed_ranked = $2, unranked_reason = $3 WHERE id = $1",
    [rideId, flags.isTopSpeedRanked, flags.unrankedReason],
  );
}

/** The first verdict also copies the rider's city and the scooter's model onto the ride. A later one keeps them. */
export async function updateVerdict(
  db: Queryable,
  rideId: string,
  { metrics, ...verdict }: RideMeasurement & RankingFlags,
): Promise<void> {
  await executeStatement(
    db,
    `UPDATE rides SET status = $2, reject_reason = $3, is_top_speed_ranked = $4, unranked_reason = $5,
       trimmed_polyline = $6, counted_time = $7,
       distance_m = $8, moving_seconds = $9, top_speed_kmh = $10, avg_speed_kmh = $11, elev_gain_m = $12,
       city_id = coalesce(rides.city_id, cities.id), country_code = coalesce(rides.country_code, cities.country_code),
       model_id = coalesce(model_id, (SELECT model_id FROM scooters WHERE id = scooter_id)),
       local_date = coalesce(local_date, (started_at AT TIME ZONE cities.time_zone)::date)
     FROM profiles JOIN cities ON cities.id = profiles.city_id
     WHERE rides.id = $1 AND profiles.id = owner_id`,
    [
      rideId,
      verdict.rejectReason ? "rejected" : "verified",
      verdict.rejectReason,
      verdict.isTopSpeedRanked,
      verdict.unrankedReason,
      verdict.trimmedPolyline,
      formatMultirange(verdict.countedRanges),
      metrics.distanceM,
      metrics.movingSeconds,
      metrics.topSpeedKmh,
      metrics.avgSpeedKmh,
      metrics.elevGainM,
    ],
  );
}

export async function replaceSplits(db: Queryable, rideId: string, splits: Split[]): Promise<void> {
  await executeStatement(db, "DELETE FROM splits WHERE ride_id = $1", [rideId]);
  await executeStatement(
    db,
    `INSERT INTO splits (ride_id, unit, index, distance_m, seconds, avg_speed_kmh)
     SELECT $1, * FROM json_to_recordset($2)
       AS splits (unit text, index integer, "distanceM" float8, seconds integer, "avgSpeedKmh" float8)`,
    [rideId, JSON.stringify(splits)],
  );
}
