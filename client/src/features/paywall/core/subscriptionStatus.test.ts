import type { Entitlement } from "@kickwatt/core/schemas/entitlement";
import { expect, test } from "vitest";
import { getSubscriptionStatus } from "./subscriptionStatus";

const NOW_MS = Date.UTC(2026, 5, 17);
const TRIAL: Entitlement = {
  productId: "pro.monthly",
  state: "trial",
  expiresAt: "2026-06-24T00:00:00.000Z",
  source: "store",
};

test("a rider without an entitlement is free", () => {
  expect(getSubscriptionStatus(null, NOW_MS)).toBe("free");
});

test("an unexpired store entitlement keeps its state", () => {
  expect(getSubscriptionStatus(TRIAL, NOW_MS)).toBe("trial");
});

test("a cached entitlement is expired from expiresAt on", () => {
  expect(getSubscriptionStatus(TRIAL, Date.UTC(2026, 5, 24))).toBe("expired");
});

test("a curator's entitlement is a grant", () => {
  expect(getSubscriptionStatus({ ...TRIAL, state: "active", source: "grant" }, NOW_MS)).toBe("grant");
});
