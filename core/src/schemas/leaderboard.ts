import { z } from "zod";
import { createPageSchema, idSchema, pageQuerySchema, timestampSchema } from "./common";

export const LEADERBOARD_PERIODS = ["day", "week", "month", "season"] as const;
export const LEADERBOARD_SCOPES = ["city", "world", "country", "model"] as const;
export const LEADERBOARD_METRICS = ["distance", "topSpeed", "explorers"] as const;

/** The default board is this week's distance in the rider's city. */
export const leaderboardFilterSchema = z.object({
  period: z.enum(LEADERBOARD_PERIODS).default("week"),
  scope: z.enum(LEADERBOARD_SCOPES).default("city"),
  metric: z.enum(LEADERBOARD_METRICS).default("distance"),
  /** For the model scope, a model in the rider's garage. Defaults to that of the most recently used scooter. */
  modelId: idSchema.optional(),
});
export type LeaderboardFilter = z.infer<typeof leaderboardFilterSchema>;
export type LeaderboardPeriod = LeaderboardFilter["period"];
export type LeaderboardScope = LeaderboardFilter["scope"];
export type LeaderboardMetric = LeaderboardFilter["metric"];

export function isProScope(scope: LeaderboardScope): boolean {
  return scope === "country" || scope === "model";
}

export const leaderboardQuerySchema = leaderboardFilterSchema.extend(pageQuerySchema.shape);
export type LeaderboardQuery = z.infer<typeof leaderboardQuerySchema>;

export const leaderboardEntrySchema = z.object({
  rank: z.int(),
  profileId: idSchema,
  handle: z.string(),
  /** Metres for distance, km/h for topSpeed, cells for explorers. */
  value: z.number(),
});
export type LeaderboardEntry = z.infer<typeof leaderboardEntrySchema>;

export const leaderboardPageSchema = createPageSchema(leaderboardEntrySchema).extend({
  /** Null for the season period between two seasons. */
  periodKey: z.string().nullable(),
  /** A day, week or month ends at midnight in the rider's city. Null when periodKey is. */
  periodEndsAt: timestampSchema.nullable().default(null),
  ownEntry: leaderboardEntrySchema.nullable(),
  /** The closest rank above ownEntry. Always null for topSpeed, because nothing may urge a rider to go faster. */
  nextRank: leaderboardEntrySchema.pick({ rank: true, value: true }).nullable().default(null),
  /** Boards change with every verdict, so this is the time of the read. */
  updatedAt: timestampSchema,
});
export type LeaderboardPage = z.infer<typeof leaderboardPageSchema>;
