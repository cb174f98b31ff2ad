import type { Coordinate } from "@kickwatt/core/geo/coordinates";
import type { Weather } from "@kickwatt/core/schemas/weather";

export interface WeatherProvider {
  /** Resolves with null when the provider has no data for the hour of timeMs. Rejects when a retry may succeed. */
  fetchWeather(coordinate: Coordinate, timeMs: number): Promise<Weather | null>;
}
