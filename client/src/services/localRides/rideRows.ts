import { excludedRangeSchema, ridePointSchema, type RidePoint } from "@kickwatt/core/schemas/ride";
import { z } from "zod";
import { createJsonColumnSchema, type LocalDatabase } from "../../storage/LocalDatabase";

export const manualPausesColumnSchema = createJsonColumnSchema(
  z.array(z.object({ startedAtMs: z.number(), endedAtMs: z.number().nullable() })),
);

export const excludedRangesColumnSchema = createJsonColumnSchema(
  z.array(
    z.object({ startedAtMs: z.number(), endedAtMs: z.number(), reason: excludedRangeSchema.shape.reason }),
  ),
);

/** The raw points of a running or a finished ride, oldest first. */
export function selectRidePoints(database: LocalDatabase, rideId: string): Promise<RidePoint[]> {
  return database.queryRows(
    ridePointSchema,
    `SELECT t, lat, lon, alt, accuracy_m AS accuracyM, speed_ms AS speedMs, accel_mag AS accelMag
     FROM ride_points WHERE ride_id = ? ORDER BY t`,
    [rideId],
  );
}
