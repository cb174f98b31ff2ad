import { z } from "zod";
import { timestampSchema } from "./common";
import { profileSchema } from "./profile";

const MAX_RECEIPT_LENGTH = 100_000;

export const ENTITLEMENT_STATES = ["trial", "active", "grace", "expired"] as const;
export type EntitlementState = (typeof ENTITLEMENT_STATES)[number];

const entitlementSchema = z.object({
  productId: z.string(),
  state: z.enum(ENTITLEMENT_STATES),
  expiresAt: timestampSchema,
  /** "grant" is Pro that a curator entered in the database. */
  source: z.enum(["store", "grant"]),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export const entitlementResponseSchema = profileSchema.pick({ isPro: true, proUntil: true }).extend({
  /** The entitlement that gives Pro for longest. Null for a rider who has never had Pro. */
  entitlement: entitlementSchema.nullable(),
  /** The store's entitlement, also while a grant outlasts it. Null for a rider who has never subscribed. */
  subscription: entitlementSchema.nullable(),
});
export type EntitlementResponse = z.infer<typeof entitlementResponseSchema>;

export const receiptRequestSchema = z.object({ receipt: z.string().min(1).max(MAX_RECEIPT_LENGTH) });
