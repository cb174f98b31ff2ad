import type { RidePoint } from "@kickwatt/core/schemas/ride";
import type { PointBatchRequest } from "@kickwatt/core/schemas/rideUpload";
import {
  executeStatement,
  queryExists,
  queryOptionalRow,
  queryRow,
  queryRows,
  type Queryable,
} from "../db/database";
import { compressPoints, decompressPoints } from "../recordings/pointCodec";

/** Stores the points of a batch whose indexes the ride lacks. The caller excludes other writers of the ride. */
export async function insertMissingPoints(
  db: Queryable,
  rideId: string,
  batch: PointBatchRequest,
): Promise<void> {
  const missingRanges = await queryRows<{ startIndex: number; endIndex: number }>(
    db,
    `SELECT lower(missing) AS "startIndex", upper(missing) AS "endIndex"
     FROM unnest(int4multirange(int4range($2, $3)) - (
       SELECT coalesce(range_agg(int4range(start_index, start_index + point_count)), '{}')
       FROM ride_point_batches WHERE ride_id = $1
     )) AS missing`,
    [rideId, batch.startIndex, batch.startIndex + batch.points.length],
  );
  for (const { startIndex, endIndex } of missingRanges) {
    const points = batch.points.slice(startIndex - batch.startIndex, endIndex - batch.startIndex);
    await executeStatement(
      db,
      "INSERT INTO ride_point_batches (ride_id, start_index, point_count, compressed_points) VALUES ($1, $2, $3, $4)",
      [rideId, startIndex, points.length, await compressPoints(points)],
    );
  }
}

export async function countPoints(db: Queryable, rideId: string): Promise<number> {
  const sql = "SELECT coalesce(sum(point_count), 0) AS count FROM ride_point_batches WHERE ride_id = $1";
  return (await queryRow<{ count: number }>(db, sql, [rideId])).count;
}

/** True from the SQL migrations of an upgrade until compressStoredPoints has finished. */
export function hasUncompressedPoints(db: Queryable): Promise<boolean> {
  return queryExists(db, "SELECT WHERE to_regclass('uncompressed_ride_points') IS NOT NULL", []);
}

/** In index order. */
export async function findCompressedBatches(db: Queryable, rideId: string): Promise<Buffer[]> {
  const batches = await queryRows<{ compressedPoints: Buffer }>(
    db,
    `SELECT compressed_points AS "compressedPoints" FROM ride_point_batches WHERE ride_id = $1 ORDER BY start_index`,
    [rideId],
  );
  // Without its points, the ride would be rejected as too_few_points.
  if (batches.length === 0 && (await hasUncompressedPoints(db))) {
    throw new Error(`The points of ride ${rideId} are not compressed yet: run npm run migrate`);
  }
  return batches.map((batch) => batch.compressedPoints);
}

export async function findPoint(
  db: Queryable,
  rideId: string,
  pointIndex: number,
): Promise<RidePoint | null> {
  const batch = await queryOptionalRow<{ startIndex: number; compressedPoints: Buffer }>(
    db,
    `SELECT start_index AS "startIndex", compressed_points AS "compressedPoints"
     FROM ride_point_batches WHERE ride_id = $1 AND start_index <= $2 ORDER BY start_index DESC LIMIT 1`,
    [rideId, pointIndex],
  );
  return (batch && decompressPoints(batch.compressedPoints)[pointIndex - batch.startIndex]) ?? null;
}
