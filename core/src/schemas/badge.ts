// SCAFFOLD(activity)
import { z } from "zod";
import { timestampSchema } from "./common";
export const earnedBadgeSchema = z.object({
  code: z.enum([
    "distance",
    "rides",
    "longestRide",
    "hexagons",
    "climb",
    "streak",
    "voltsGiven",
    "voltsReceived",
  ]),
  tier: z.enum(["bronze", "silver", "gold"]),
  earnedAt: timestampSchema,
});
export type EarnedBadge = z.infer<typeof earnedBadgeSchema>;
