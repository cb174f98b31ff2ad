import type { EntitlementState } from "@kickwatt/core/schemas/entitlement";
import { stubEntitlementRoutes } from "./entitlementRoutes";
import { TestPhone } from "./TestPhone";

export const TRIAL_BUTTON = "Start 7-day free trial";

export async function launchFreeRider(initialUrl: string, billingState = {}) {
  const phone = new TestPhone();
  const { profile } = await phone.createSignedInRider();
  stubEntitlementRoutes(phone.server, profile);
  phone.fakes.billing.store.setState(billingState);
  await phone.launchApp(initialUrl);
  return phone;
}

export function createStoreSubscription(state: EntitlementState) {
  const times = { issuedAt: "2026-06-01T00:00:00.000Z", expiresAt: "2026-07-01T00:00:00.000Z" };
  return { subscriptionId: "subscription-1", productId: "pro.monthly", state, ...times };
}
