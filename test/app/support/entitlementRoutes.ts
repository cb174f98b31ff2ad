import type { Entitlement } from "@kickwatt/core/schemas/entitlement";
import type { Profile } from "@kickwatt/core/schemas/profile";
import { decodeFakeReceipt } from "@kickwatt/dev/fakes/fakeReceipt";
import type { InMemoryServer } from "../../inMemoryServer/InMemoryServer";
import { createResponse } from "../../inMemoryServer/state";

/** Makes server accept FakeBilling's receipts, and updates profile, which must be the server's own object. */
export function stubEntitlementRoutes(server: InMemoryServer, profile: Profile) {
  let entitlement: Entitlement | null = null;
  const createEntitlementResponse = () =>
    createResponse({
      entitlement,
      subscription: entitlement,
      isPro: profile.isPro,
      proUntil: profile.proUntil,
    });

  server.overrideRoute("GET /entitlement", createEntitlementResponse);
  server.overrideRoute("POST /entitlement", ({ body }) => {
    const { productId, state, expiresAt } = decodeFakeReceipt(body.receipt);
    entitlement = { productId, state, expiresAt, source: "store" };
    profile.isPro = state !== "expired";
    profile.proUntil = profile.isPro ? expiresAt : null;
    return createEntitlementResponse();
  });
}
