import { z } from "zod";
import { createPageSchema, idSchema, timestampSchema } from "./common";

/** The badges that rides earn, and that an edit or a deletion can withdraw. None rewards speed. */
export const RIDE_BADGE_CODES = ["distance", "rides", "longestRide", "hexagons", "climb", "streak"] as const;

/** In display order. */
export const BADGE_CODES = [...RIDE_BADGE_CODES, "voltsGiven", "voltsReceived"] as const;
export type BadgeCode = (typeof BADGE_CODES)[number];

/** Lowest first. */
export const BADGE_TIERS = ["bronze", "silver", "gold"] as const;
export type BadgeTier = (typeof BADGE_TIERS)[number];

export const earnedBadgeSchema = z.object({
  code: z.enum(BADGE_CODES),
  tier: z.enum(BADGE_TIERS),
  earnedAt: timestampSchema,
});
export type EarnedBadge = z.infer<typeof earnedBadgeSchema>;

export const earnedBadgePageSchema = createPageSchema(earnedBadgeSchema);

const badgeSchema = earnedBadgeSchema.extend({
  /** Metres for distance, longestRide and climb; days for streak; otherwise a count. */
  threshold: z.number(),
  earnedAt: timestampSchema.nullable(),
  /** The ride that earned the badge. Null for an unearned badge and for a volt badge. */
  rideId: idSchema.nullable(),
  isCelebrated: z.boolean(),
});
/** One tier of an achievement, earned or not. */
export type Badge = z.infer<typeof badgeSchema>;

const achievementSchema = z.object({
  code: z.enum(BADGE_CODES),
  /** In the unit of threshold. For streak it is the current streak, which a day without a ride resets. */
  value: z.number(),
  /** Lowest tier first. */
  badges: z.array(badgeSchema),
});
export type Achievement = z.infer<typeof achievementSchema>;

export const achievementPageSchema = createPageSchema(achievementSchema);

export const markCelebratedRequestSchema = z.object({ celebratedUntil: timestampSchema });
