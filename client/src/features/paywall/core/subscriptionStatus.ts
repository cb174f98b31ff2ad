import type { Entitlement, EntitlementState } from "@kickwatt/core/schemas/entitlement";

/** Also compares expiresAt with nowMs, because a cached entitlement can be out of date. */
export function getSubscriptionStatus(
  entitlement: Entitlement | null,
  nowMs: number,
): EntitlementState | "free" | "grant" {
  if (entitlement === null) return "free";
  if (entitlement.state === "expired" || Date.parse(entitlement.expiresAt) <= nowMs) return "expired";
  return entitlement.source === "grant" ? "grant" : entitlement.state;
}

/** True while entitlement gives Pro. A store subscription then renews unless the rider cancels it. */
export function isEntitlementRunning(entitlement: Entitlement | null, nowMs: number): boolean {
  return entitlement !== null && getSubscriptionStatus(entitlement, nowMs) !== "expired";
}
