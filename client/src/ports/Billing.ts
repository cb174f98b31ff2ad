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

/** A pending purchase awaits approval or payment. Its receipt arrives through onEntitlementChange. */
export type PurchaseResult =
  { outcome: "purchased"; receipt: string } | { outcome: "cancelled" | "pending" | "failed" };

/** The store's subscriptions. A receipt is opaque to the app: only the server decides what it grants. */
export interface Billing {
  /** Empty when subscriptions are unavailable. */
  getProducts(): Promise<BillingProduct[]>;
  purchase(productId: string): Promise<PurchaseResult>;
  /** Resolves with the newest receipt of the store account, or null when it has never subscribed. */
  restore(): Promise<string | null>;
  /**
   * Reports each approval, renewal, payment problem and expiry, including one that happened while there was no
   * listener. Returns the unsubscribe function.
   */
  onEntitlementChange(listener: (receipt: string) => void): () => void;
}
