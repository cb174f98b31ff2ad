import type { Dependencies } from "../composition/dependencies";
import { findPoint } from "../repositories/pointBatch.repository";
import { findRideUpload } from "../repositories/rideUpload.repository";
import { updateRideWeather } from "../repositories/weather.repository";

/** Stores the weather of the hour in which a ride started. A provider error propagates, so that the job is retried. */
export async function storeRideWeather(
  { pool, weatherProvider }: Dependencies,
  rideId: string,
): Promise<void> {
  if (!weatherProvider) return;
  const ride = await findRideUpload(pool, rideId);
  // The middle point, since the first fix can be stale.
  const point = ride && (await findPoint(pool, rideId, Math.floor(ride.pointCount / 2)));
  if (!point) return;

  const weather = await weatherProvider.fetchWeather(
    { lat: point.lat, lon: point.lon },
    Date.parse(ride.startedAt),
  );
  if (weather) await updateRideWeather(pool, rideId, weather);
}
