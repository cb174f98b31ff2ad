import { z } from "zod";
import { earnedBadgeSchema } from "./badge";
import { idSchema, timestampSchema } from "./common";
import { leaderboardEntrySchema } from "./leaderboard";

const seasonSchema = z.object({
  id: idSchema,
  name: z.string(),
  startsAt: timestampSchema,
  endsAt: timestampSchema,
});
export type Season = z.infer<typeof seasonSchema>;

export const currentSeasonSchema = z.object({
  season: seasonSchema.nullable(),
  /** The rider's distance rank in season, in the rider's city. */
  cityRank: z.int().nullable().default(null),
  previousSeason: seasonSchema.nullable().default(null),
  nextSeason: seasonSchema.nullable().default(null),
});
export type CurrentSeason = z.infer<typeof currentSeasonSchema>;

const seasonFiguresSchema = z.object({ distanceM: z.number(), rideCount: z.int(), cellCount: z.int() });

const seasonTotalsSchema = seasonFiguresSchema.extend({ riderCount: z.int() });
export type SeasonTotals = z.infer<typeof seasonTotalsSchema>;

/** rank is the world distance rank. */
const seasonResultSchema = seasonFiguresSchema.extend({ rank: z.int() });
export type SeasonResult = z.infer<typeof seasonResultSchema>;

const seasonRecapSchema = z.object({
  season: seasonSchema,
  totals: seasonTotalsSchema,
  topEntries: z.array(leaderboardEntrySchema),
  /** Null for a rider who did not take part. */
  ownResult: seasonResultSchema.nullable(),
  badges: z.array(earnedBadgeSchema),
});
export type SeasonRecap = z.infer<typeof seasonRecapSchema>;

/** recap is null until a season has ended. */
export const seasonRecapResponseSchema = z.object({ recap: seasonRecapSchema.nullable() });
export type SeasonRecapResponse = z.infer<typeof seasonRecapResponseSchema>;
