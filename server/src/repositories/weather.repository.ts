import type { Weather } from "@kickwatt/core/schemas/weather";
import { executeStatement, type Queryable } from "../db/database";

export async function updateRideWeather(db: Queryable, rideId: string, weather: Weather): Promise<void> {
  await executeStatement(db, "UPDATE rides SET weather = $2 WHERE id = $1", [rideId, weather]);
}
