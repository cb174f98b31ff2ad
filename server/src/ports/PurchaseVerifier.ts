import type { EntitlementState } from "@kickwatt/core/schemas/entitlement";

export interface VerifiedPurchase {
  /** The store's id of the subscription. It is the same after a renewal or a change of plan. */
  subscriptionId: string;
  /** The profile that the app named to the store at the purchase. Null for a purchase made outside the app. */
  profileId: string | null;
  productId: string;
  state: EntitlementState;
  /** ISO 8601. In the grace state, the end of the grace period. */
  expiresAt: string;
  /** ISO 8601. When the store reported this state. */
  issuedAt: string;
}

export interface PurchaseVerifier {
  /** Resolves with null when the store does not accept receipt. Rejects when the store is unreachable. */
  verifyReceipt(receipt: string): Promise<VerifiedPurchase | null>;
}
