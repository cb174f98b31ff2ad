import { z } from "zod";
import { createPageSchema, idSchema, pageQuerySchema, timestampSchema } from "./common";

/** One rider's follow of another. */
export const followStateSchema = z.enum(["none", "pending", "accepted"]);
export type FollowState = z.infer<typeof followStateSchema>;

export const followResponseSchema = z.object({ followState: followStateSchema });
export type FollowResponse = z.infer<typeof followResponseSchema>;

/** A rider and both follows between that rider and the viewer. */
export const riderSummarySchema = z.object({
  id: idSchema,
  handle: z.string(),
  /** The viewer's follow of this rider. */
  followState: followStateSchema,
  /** This rider's follow of the viewer. */
  followerState: followStateSchema,
});
export type RiderSummary = z.infer<typeof riderSummarySchema>;

export const acceptFollowerRequestSchema = z
  .object({
    /** Also changes a private profile's visibility to "followers". */
    shouldShareRides: z.boolean().default(false),
  })
  .prefault({});
export type AcceptFollowerRequest = z.infer<typeof acceptFollowerRequestSchema>;

/** "incoming" follows have the viewer as their followee, "outgoing" follows as their follower. */
export const followDirectionSchema = z.enum(["incoming", "outgoing"]);
export type FollowDirection = z.infer<typeof followDirectionSchema>;

export const followListQuerySchema = pageQuerySchema.extend({
  state: followStateSchema.exclude(["none"]).default("accepted"),
});
export type FollowListQuery = z.infer<typeof followListQuerySchema>;

/** Selects one of the viewer's four lists: followers, followed riders, received requests or sent requests. */
export interface FollowFilter {
  direction: FollowDirection;
  state: FollowListQuery["state"];
}

const followListItemSchema = riderSummarySchema.extend({
  /** The time of a pending request, or the time from which a follow is accepted. */
  createdAt: timestampSchema,
  /** False for a follow that a public profile accepted automatically, until the followee approves it. */
  isApproved: z.boolean().default(false),
});
export type FollowListItem = z.infer<typeof followListItemSchema>;

export const followPageSchema = createPageSchema(followListItemSchema).extend({ totalCount: z.int() });
export type FollowPage = z.infer<typeof followPageSchema>;
