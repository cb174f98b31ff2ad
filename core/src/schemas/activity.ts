import { z } from "zod";
import { BADGE_CODES, BADGE_TIERS } from "./badge";
import { createPageSchema, idSchema, pageQuerySchema, timestampSchema } from "./common";
import { followStateSchema } from "./follow";
import { rideNameSchema, voltBackRideSchema } from "./volt";

export const MAX_UNREAD_EVENT_COUNT = 100;
export const MAX_NAMED_GIVER_COUNT = 2;

/** followAccepted is the answer to a request that the viewer sent. */
const followKindSchema = z.enum(["followRequest", "newFollower", "followAccepted"]);

export const ACTIVITY_KINDS = ["volts", ...followKindSchema.options, "badge"] as const;
export type ActivityKind = (typeof ACTIVITY_KINDS)[number];

/** A client names the kinds that it can parse, separated by commas, so that a new kind breaks no installed app. */
export const activityFilterSchema = z.object({
  kinds: z
    .string()
    .transform((text) => text.split(","))
    .pipe(z.array(z.enum(ACTIVITY_KINDS)))
    .default(["volts", "followRequest", "newFollower", "badge"]),
});
export type ActivityFilter = z.infer<typeof activityFilterSchema>;

export const activityQuerySchema = pageQuerySchema.extend(activityFilterSchema.shape);
export type ActivityQuery = z.infer<typeof activityQuerySchema>;

/** All volts of one ride. id is the ride's, and occurredAt is that of the latest volt. */
const voltsItemSchema = rideNameSchema.extend({
  kind: z.literal("volts"),
  id: idSchema,
  occurredAt: timestampSchema,
  distanceM: z.number(),
  trimmedPolyline: z.string().nullable(),
  voltCount: z.number(),
  /** The latest givers, newest first, at most MAX_NAMED_GIVER_COUNT. */
  giverHandles: z.array(z.string()),
  /** Belongs to the latest giver. */
  latestRide: voltBackRideSchema.nullable(),
});
export type VoltsItem = z.infer<typeof voltsItemSchema>;

/** id is the other rider's profile id. */
const followItemSchema = z.object({
  kind: followKindSchema,
  id: idSchema,
  occurredAt: timestampSchema,
  handle: z.string(),
  followState: followStateSchema,
});
export type FollowItem = z.infer<typeof followItemSchema>;

const badgeItemSchema = z.object({
  kind: z.literal("badge"),
  id: idSchema,
  occurredAt: timestampSchema,
  code: z.enum(BADGE_CODES),
  tier: z.enum(BADGE_TIERS),
});
export type BadgeItem = z.infer<typeof badgeItemSchema>;

const activityItemSchema = z.discriminatedUnion("kind", [voltsItemSchema, followItemSchema, badgeItemSchema]);
/** A row of the Activity screen. */
export type ActivityItem = z.infer<typeof activityItemSchema>;

export const activityPageSchema = createPageSchema(activityItemSchema);

const activityEventSchema = z.discriminatedUnion("kind", [
  rideNameSchema.extend({
    kind: z.literal("volt"),
    occurredAt: timestampSchema,
    handle: z.string(),
    rideId: idSchema,
    distanceM: z.number(),
  }),
  z.object({ kind: followKindSchema, occurredAt: timestampSchema, handle: z.string() }),
  z.object({ kind: z.literal("badge"), occurredAt: timestampSchema }),
]);
/** A single volt, follow or badge. */
export type ActivityEvent = z.infer<typeof activityEventSchema>;

export const unreadActivitySchema = z.object({
  readUntil: timestampSchema,
  /** The events after readUntil, newest first, at most MAX_UNREAD_EVENT_COUNT. */
  events: z.array(activityEventSchema),
});
export type UnreadActivity = z.infer<typeof unreadActivitySchema>;

export const markReadRequestSchema = z.object({ readUntil: timestampSchema });
