import type { Coordinate } from "@kickwatt/core/geo/coordinates";
import { weatherConditionSchema, type Weather, type WeatherCondition } from "@kickwatt/core/schemas/weather";
import { z } from "zod";
import type { WeatherProvider } from "../ports/WeatherProvider";

const FORECAST_PATH = "/v1/forecast";
const DEFAULT_TIMEOUT_MS = 8000;
/** 0.1° is about 11 km, so the provider does not learn where a ride went. */
const COORDINATE_DECIMAL_COUNT = 1;

const WMO_CODES: Record<WeatherCondition, number[]> = {
  clear: [0, 1],
  partlyCloudy: [2],
  cloudy: [3],
  fog: [45, 48],
  drizzle: [51, 53, 55],
  rain: [61, 63, 65, 80, 81, 82],
  freezingRain: [56, 57, 66, 67],
  snow: [71, 73, 75, 77, 85, 86],
  thunderstorm: [95, 96, 99],
};

const firstValueSchema = z.array(z.number().nullable()).transform(([value]) => value ?? null);
const forecastSchema = z.object({
  hourly: z.object({
    temperature_2m: firstValueSchema,
    weather_code: firstValueSchema,
    wind_speed_10m: firstValueSchema,
  }),
});

function createForecastUrl(apiUrl: string, { lat, lon }: Coordinate, timeMs: number): URL {
  const url = new URL(apiUrl);
  const basePath = url.pathname.replace(/\/+$/, "");
  url.pathname = basePath.endsWith(FORECAST_PATH) ? basePath : basePath + FORECAST_PATH;

  const hour = `${new Date(timeMs).toISOString().slice(0, "YYYY-MM-DDTHH".length)}:00`;
  const parameters = {
    latitude: lat.toFixed(COORDINATE_DECIMAL_COUNT),
    longitude: lon.toFixed(COORDINATE_DECIMAL_COUNT),
    hourly: "temperature_2m,weather_code,wind_speed_10m",
    start_hour: hour,
    end_hour: hour,
    timeformat: "unixtime",
  };
  for (const [name, value] of Object.entries(parameters)) url.searchParams.set(name, value);
  return url;
}

function parseForecast(body: unknown): Weather | null {
  const {
    temperature_2m: tempC,
    weather_code: code,
    wind_speed_10m: windKph,
  } = forecastSchema.parse(body).hourly;
  if (tempC === null || code === null || windKph === null) return null;
  const condition = weatherConditionSchema.options.find((option) => WMO_CODES[option].includes(code));
  return condition ? { tempC, condition, windKph } : null;
}

/** apiUrl is the host's base URL or its forecast endpoint. Its query parameters, such as apikey, are kept. */
export function createOpenMeteoWeatherProvider(
  apiUrl: string,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): WeatherProvider {
  return {
    async fetchWeather(coordinate, timeMs) {
      const response = await fetch(createForecastUrl(apiUrl, coordinate, timeMs), {
        signal: AbortSignal.timeout(timeoutMs),
      });
      if (response.ok) return parseForecast(await response.json());

      await response.body?.cancel();
      // The host answers 400 for an hour outside the range that it stores.
      if (response.status === 400) return null;
      throw new Error(`GET ${FORECAST_PATH} returned HTTP ${response.status}`);
    },
  };
}
