import { MAX_BATCH_POINT_COUNT } from "@kickwatt/core/ride/thresholds";
import type { RidePoint } from "@kickwatt/core/schemas/ride";
import type { PointBatchRequest } from "@kickwatt/core/schemas/rideUpload";
import type { Pool, PoolClient } from "pg";
import { hasUncompressedPoints, insertMissingPoints } from "../repositories/pointBatch.repository";
import { acquireAdvisoryLock, queryRows, runTransaction } from "./database";

type PointRow = RidePoint & { rideId: string; pointIndex: number };
type RideBatch = PointBatchRequest & { rideId: string };

async function* readPointRows(client: PoolClient): AsyncGenerator<PointRow> {
  await client.query(
    `DECLARE point_rows NO SCROLL CURSOR FOR
     SELECT ride_id AS "rideId", point_index AS "pointIndex", t, lat, lon, alt,
       accuracy_m AS "accuracyM", speed_ms AS "speedMs", accel_mag AS "accelMag"
     FROM uncompressed_ride_points ORDER BY ride_id, point_index`,
  );
  let rows: PointRow[];
  do {
    rows = await queryRows(client, `FETCH ${MAX_BATCH_POINT_COUNT} FROM point_rows`);
    yield* rows;
  } while (rows.length > 0);
  await client.query("CLOSE point_rows");
}

/** An incomplete upload can lack any of its indexes. */
function canAppendRow({ rideId, startIndex, points }: RideBatch, row: PointRow): boolean {
  const isNextIndex = row.rideId === rideId && row.pointIndex === startIndex + points.length;
  return isNextIndex && points.length < MAX_BATCH_POINT_COUNT;
}

async function* groupIntoBatches(rows: AsyncIterable<PointRow>): AsyncGenerator<RideBatch> {
  let batch: RideBatch | undefined;
  for await (const row of rows) {
    if (!batch || !canAppendRow(batch, row)) {
      if (batch) yield batch;
      batch = { rideId: row.rideId, startIndex: row.pointIndex, points: [] };
    }
    batch.points.push(row);
  }
  if (batch) yield batch;
}

/** Converts the point rows of releases 1.0.0 and 1.1.0, in one transaction and with one batch in memory. */
export function compressStoredPoints(pool: Pool): Promise<void> {
  return runTransaction(pool, async (client) => {
    await acquireAdvisoryLock(client, "point_compression");
    if (!(await hasUncompressedPoints(client))) return;

    // With a setting of 0 or less, PostgreSQL rounds the floats that it sends.
    await client.query("SET LOCAL extra_float_digits = 1");
    for await (const batch of groupIntoBatches(readPointRows(client))) {
      await insertMissingPoints(client, batch.rideId, batch);
    }
    await client.query("DROP TABLE uncompressed_ride_points");
  });
}
