import type { Dependencies } from "../composition/dependencies";
import { findRideMidpoint, updateRideWeather } from "../repositories/weather.repository";

/** Stores the weather of the hour in which a ride started. A provider error propagates, so that the job is retried. */
export async function storeRideWeather(
  { pool, weatherProvider }: Dependencies,
  rideId: string,
): Promise<void> {
  if (!weatherProvider) return;
  const midpoint = await findRideMidpoint(pool, rideId);
  if (!midpoint) return;

  const { startedAt, ...coordinate } = midpoint;
  const weather = await weatherProvider.fetchWeather(coordinate, Date.parse(startedAt));
  if (weather) await updateRideWeather(pool, rideId, weather);
}
