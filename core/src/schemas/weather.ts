import { z } from "zod";

export const weatherConditionSchema = z.enum([
  "clear",
  "partlyCloudy",
  "cloudy",
  "fog",
  "drizzle",
  "rain",
  "freezingRain",
  "snow",
  "thunderstorm",
]);
export type WeatherCondition = z.infer<typeof weatherConditionSchema>;

export const weatherSchema = z.object({
  tempC: z.number(),
  condition: weatherConditionSchema,
  windKph: z.number(),
});
export type Weather = z.infer<typeof weatherSchema>;
