import { findPurchaseOwnerId, listEntitlements } from "@kickwatt/server/repositories/entitlement.repository";
import { findProfile } from "@kickwatt/server/repositories/profile.repository";
import { expect, test } from "vitest";
import { upgradeDatabase } from "./support/upgradeDatabase";

const RELEASE_1_1_MIGRATION_COUNT = 17;
const PROFILE_ID = "00000000-0000-4000-8000-000000000001";
const EXPIRES_AT = "2099-01-01T00:00:00.000Z";

const pool = await upgradeDatabase(
  RELEASE_1_1_MIGRATION_COUNT,
  `INSERT INTO cities VALUES (2867714, 'München', 'Bavaria', 'DE', 'Europe/Berlin', 1260391);
   INSERT INTO accounts (id, email) VALUES ('${PROFILE_ID}', 'mara@xn--mller-kva.example');
   INSERT INTO profiles (id, handle, city_id, units) VALUES ('${PROFILE_ID}', 'admin', 2867714, 'km');
   INSERT INTO store_subscriptions VALUES ('subscription-1', '${PROFILE_ID}', '2026-06-01T00:00Z');
   INSERT INTO entitlements VALUES ('${PROFILE_ID}', 'pro.annual', 'active', '${EXPIRES_AT}', 'subscription-1');`,
);

test("keeps a store entitlement", async () => {
  expect(await listEntitlements(pool, PROFILE_ID)).toEqual([
    { productId: "pro.annual", state: "active", expiresAt: EXPIRES_AT, source: "store" },
  ]);
});

test("gives a renewal that names no buyer to the stored subscriber", async () => {
  const renewal = { subscriptionId: "subscription-1", profileId: null, issuedAt: "2027-06-01T00:00:00.000Z" };

  expect(await findPurchaseOwnerId(pool, renewal)).toBe(PROFILE_ID);
});

test("opens a profile with a reserved handle and an internationalized domain", async () => {
  expect(await findProfile(pool, PROFILE_ID)).toMatchObject({
    handle: "admin",
    email: "mara@müller.example",
  });
});
