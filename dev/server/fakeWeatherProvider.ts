import type { Weather } from "@kickwatt/core/schemas/weather";
import { DAY_MS } from "@kickwatt/core/units/conversions";
import type { WeatherProvider } from "@kickwatt/server/ports/WeatherProvider";

const DAILY_WEATHER: Weather[] = [
  { tempC: 14.2, condition: "clear", windKph: 7.9 },
  { tempC: 11.6, condition: "partlyCloudy", windKph: 14.4 },
  { tempC: 7.3, condition: "drizzle", windKph: 18.7 },
  { tempC: 9.1, condition: "rain", windKph: 22.3 },
  { tempC: 4.4, condition: "cloudy", windKph: 12.2 },
];

/** Cycles through DAILY_WEATHER by the day, wherever the ride was. */
export const fakeWeatherProvider: WeatherProvider = {
  fetchWeather: async (_coordinate, timeMs) =>
    DAILY_WEATHER[Math.floor(timeMs / DAY_MS) % DAILY_WEATHER.length] ?? null,
};
