import { z } from "zod";
import { earnedBadgeSchema } from "./badge";

/** How a verified ride compares with its owner's earlier ones. No highlight rewards speed. */
export const rideHighlightsSchema = z.object({
  /** The badges that the ride earned. */
  badges: z.array(earnedBadgeSchema.pick({ code: true, tier: true })),
  isFirstRide: z.boolean(),
  /** Longer than every earlier ride. False for the first ride. */
  isLongestRide: z.boolean(),
  /** The consecutive days with a ride that this ride completes. 1 unless it is the first ride of its day. */
  streakDayCount: z.int(),
});

const reachedRankSchema = z.object({
  rank: z.int(),
  /** The rank without this ride. Null for the first ride of the week. */
  previousRank: z.int().nullable(),
  isCurrentWeek: z.boolean(),
});
/** The owner's rank on the weekly distance board of the ride's city when the ride was last verified. */
export type ReachedRank = z.infer<typeof reachedRankSchema>;

/** reachedRank is null for a ride that is on no board, or was verified after its week's board had been deleted. */
export const rideRankSchema = z.object({ reachedRank: reachedRankSchema.nullable() });
export type RideRank = z.infer<typeof rideRankSchema>;
