import { parseExcludedRanges } from "@kickwatt/core/ride/rideTransfer";
import { overlapsAnyRange } from "@kickwatt/core/ride/timeRanges";
import type { RidePoint } from "@kickwatt/core/schemas/ride";
import type { Dependencies } from "../composition/dependencies";
import type { Queryable } from "../db/database";
import { findPoint } from "../repositories/pointBatch.repository";
import { findRideUpload, type RideUpload } from "../repositories/rideUpload.repository";
import { updateRideWeather } from "../repositories/weather.repository";

/** Fractions of a ride's points. The middle comes first, since the first fix can be stale. */
const CANDIDATE_FRACTIONS = [0.5, 0.25, 0.1, 0.02, 0.9, 0.98];

/** Returns a point outside the excluded ranges, because a train can be far from where the rider rode. */
async function findWeatherPoint(db: Queryable, ride: RideUpload): Promise<RidePoint | null> {
  const excludedRanges = parseExcludedRanges(ride.excludedRanges);
  for (const fraction of CANDIDATE_FRACTIONS) {
    const point = await findPoint(db, ride.id, Math.floor(ride.pointCount * fraction));
    if (point && !overlapsAnyRange({ startedAtMs: point.t, endedAtMs: point.t }, excludedRanges)) {
      return point;
    }
  }
  return findPoint(db, ride.id, 0);
}

/** Stores the weather of the hour in which a ride started. A provider error propagates, so that the job is retried. */
export async function storeRideWeather(
  { pool, weatherProvider }: Dependencies,
  rideId: string,
): Promise<void> {
  if (!weatherProvider) return;
  const ride = await findRideUpload(pool, rideId);
  const point = ride && (await findWeatherPoint(pool, ride));
  if (!point) return;

  const weather = await weatherProvider.fetchWeather(
    { lat: point.lat, lon: point.lon },
    Date.parse(ride.startedAt),
  );
  if (weather) await updateRideWeather(pool, rideId, weather);
}
