import type { Billing } from "../ports/Billing";

/** The release has no billing vendor, so it offers no products. */
export const unavailableBilling: Billing = {
  getProducts: async () => [],
  purchase: async () => ({ outcome: "failed" }),
  getLatestReceipt: async () => null,
  restore: async () => null,
  onEntitlementChange: () => () => undefined,
};
