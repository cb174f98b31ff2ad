// SCAFFOLD(report)
import type { Ride } from "@kickwatt/core/schemas/ride";
/** A Stat with the weather, or "Weather unavailable". */
export function WeatherStat(_props: { ride: Pick<Ride, "weather" | "endedAt">; className?: string }) {
  return null;
}
