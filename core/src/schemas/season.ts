import { z } from "zod";
import { idSchema, timestampSchema } from "./common";

export const seasonSchema = z.object({
  id: idSchema,
  name: z.string(),
  startsAt: timestampSchema,
  endsAt: timestampSchema,
});
export type Season = z.infer<typeof seasonSchema>;

export const currentSeasonSchema = z.object({ season: seasonSchema.nullable() });
export type CurrentSeason = z.infer<typeof currentSeasonSchema>;
