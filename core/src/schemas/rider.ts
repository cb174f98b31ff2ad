import { z } from "zod";
import { createPageSchema, createTextSchema, pageQuerySchema } from "./common";
import { riderSummarySchema } from "./follow";
import { normalizeHandle, visibilitySchema } from "./profile";

export const MAX_RIDER_QUERY_LENGTH = 100;

export const riderSearchQuerySchema = pageQuerySchema.extend({
  handle: createTextSchema(MAX_RIDER_QUERY_LENGTH).overwrite(normalizeHandle).min(1),
});
export type RiderSearchQuery = z.infer<typeof riderSearchQuerySchema>;

export const riderPageSchema = createPageSchema(riderSummarySchema);

/** Sums over all verified rides, also those outside the history window. */
const rideTotalsSchema = z.object({
  rideCount: z.int(),
  distanceM: z.number(),
  movingSeconds: z.int(),
  longestRideM: z.number(),
  cellCount: z.int(),
  receivedVoltCount: z.int(),
});
export type RideTotals = z.infer<typeof rideTotalsSchema>;

const profileDetailsSchema = z.object({
  city: z.string(),
  countryCode: z.string(),
  visibility: visibilitySchema,
  /** Brand and model of the most recently used scooter. Null for an empty garage. */
  scooterModelName: z.string().nullable(),
  followerCount: z.int(),
  followingCount: z.int(),
  totals: rideTotalsSchema,
});
export type ProfileDetails = z.infer<typeof profileDetailsSchema>;

/** A profile as one viewer may see it. */
export const riderProfileSchema = riderSummarySchema.extend({
  /** The world distance rank in the current season. */
  seasonRank: z.int().nullable(),
  /** True when the viewer has blocked this rider. A block in the other direction is not disclosed. */
  isBlocked: z.boolean(),
  profileDetails: profileDetailsSchema.nullable(),
});
export type RiderProfile = z.infer<typeof riderProfileSchema>;

export const RECENT_DISTANCE_DAYS = 14;

const suggestedRiderSchema = riderSummarySchema.extend({
  city: z.string(),
  /** The verified distance of the last RECENT_DISTANCE_DAYS. */
  recentDistanceM: z.number(),
});
export type SuggestedRider = z.infer<typeof suggestedRiderSchema>;
export const suggestedRiderPageSchema = createPageSchema(suggestedRiderSchema);
