import type { Coordinate } from "@kickwatt/core/geo/coordinates";
import type { Weather } from "@kickwatt/core/schemas/weather";
import { queryOptionalRow, type Queryable } from "../db/database";

/** Returns a ride's start time and its middle point, since the first fix can be stale. Null for a ride without points. */
export function findRideMidpoint(
  db: Queryable,
  rideId: string,
): Promise<(Coordinate & { startedAt: string }) | null> {
  return queryOptionalRow(
    db,
    `SELECT lat, lon, started_at AS "startedAt"
     FROM rides JOIN ride_points ON ride_id = rides.id AND point_index = point_count / 2
     WHERE rides.id = $1`,
    [rideId],
  );
}

export async function updateRideWeather(db: Queryable, rideId: string, weather: Weather): Promise<void> {
  await db.query("UPDATE rides SET weather = $2 WHERE id = $1", [rideId, weather]);
}
