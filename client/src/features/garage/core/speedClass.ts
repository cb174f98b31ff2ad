const MAX_CITY_SPEED_KMH = 25;
const MAX_TOURING_SPEED_KMH = 45;

/** The limits are those of the catalogue's rows for unlisted scooters. */
export function getSpeedClass(ratedTopSpeedKmh: number): "city" | "touring" | "performance" {
  if (ratedTopSpeedKmh <= MAX_CITY_SPEED_KMH) return "city";
  return ratedTopSpeedKmh <= MAX_TOURING_SPEED_KMH ? "touring" : "performance";
}
