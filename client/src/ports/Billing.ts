export interface BillingProduct {
  id: string;
  period: "month" | "year";
  /** For one period, in major units of currency. */
  price: number;
  /** ISO 4217. */
  currency: string;
  /** 0 when the product has no trial or the store account has used it. */
  trialDays: number;
}

/** A pending purchase awaits approval or payment. onEntitlementChange reports its completion, and nothing reports its refusal. */
export type PurchaseResult =
  { outcome: "purchased"; receipt: string } | { outcome: "cancelled" | "pending" | "failed" };

/** The store's subscriptions. A receipt is opaque to the app: only the server decides what it grants. */
export interface Billing {
  /** Empty when subscriptions are unavailable. */
  getProducts(): Promise<BillingProduct[]>;
  /**
   * The store keeps profileId with the purchase and its renewals, as StoreKit's appAccountToken or Play's
   * obfuscatedAccountId. The server reads it from the receipt.
   */
  purchase(productId: string, profileId: string): Promise<PurchaseResult>;
  /** Resolves with the newest receipt of the store account, or null when it has never subscribed. It never prompts. */
  getLatestReceipt(): Promise<string | null>;
  /** As getLatestReceipt, after a refresh for which the store may ask the rider to sign in. */
  restore(): Promise<string | null>;
  /** Reports that an approval, renewal, payment problem or expiry has a new receipt. Returns the unsubscribe function. */
  onEntitlementChange(listener: () => void): () => void;
}
