import { z } from "zod";
import { createPageSchema, createTextSchema, pageQuerySchema } from "./common";

/** A GeoNames id. */
export const cityIdSchema = z.int32().positive();

const citySchema = z.object({
  id: cityIdSchema,
  name: z.string(),
  region: z.string(),
  countryCode: z.string(),
  timeZone: z.string(),
});
export type City = z.infer<typeof citySchema>;

export const MAX_CITY_QUERY_LENGTH = 100;

export const citySearchQuerySchema = z.object({
  query: createTextSchema(MAX_CITY_QUERY_LENGTH),
  limit: pageQuerySchema.shape.limit,
});
export type CitySearchQuery = z.infer<typeof citySearchQuerySchema>;

export const cityPageSchema = createPageSchema(citySchema);
