import type { Entitlement } from "@kickwatt/core/schemas/entitlement";
import type { PoolClient } from "pg";
import { queryOptionalRow, type Queryable } from "../db/database";
import type { VerifiedPurchase } from "../ports/PurchaseVerifier";

/** Returns the entitlement that gives Pro for longest, or else the one that expired last. */
export function findCurrentEntitlement(db: Queryable, profileId: string): Promise<Entitlement | null> {
  return queryOptionalRow(
    db,
    `SELECT product_id AS "productId", expires_at AS "expiresAt",
       CASE WHEN expires_at > now() THEN state ELSE 'expired' END AS state,
       CASE WHEN subscription_id IS NULL THEN 'grant' ELSE 'store' END AS source
     FROM entitlements WHERE profile_id = $1
     ORDER BY entitlements.state = 'expired' OR expires_at <= now(), expires_at DESC LIMIT 1`,
    [profileId],
  );
}

/** Binds the purchase's subscription to profileId. Returns null when it is bound to another profile. */
export function claimSubscription(
  client: PoolClient,
  profileId: string,
  { subscriptionId, issuedAt }: VerifiedPurchase,
): Promise<{ isNewestReceipt: boolean } | null> {
  return queryOptionalRow(
    client,
    `INSERT INTO store_subscriptions AS subscription (id, profile_id, receipt_issued_at) VALUES ($1, $2, $3)
     ON CONFLICT (id) DO UPDATE SET receipt_issued_at = greatest(subscription.receipt_issued_at, $3)
     WHERE subscription.profile_id = $2
     RETURNING receipt_issued_at = $3 AS "isNewestReceipt"`,
    [subscriptionId, profileId, issuedAt],
  );
}

/** Of two subscriptions to the same product, the one that gives Pro for longer holds the entitlement. */
export async function replaceSubscriptionEntitlement(
  client: PoolClient,
  profileId: string,
  { subscriptionId, productId, state, expiresAt }: VerifiedPurchase,
): Promise<void> {
  await client.query("DELETE FROM entitlements WHERE subscription_id = $1", [subscriptionId]);
  await client.query(
    `INSERT INTO entitlements (profile_id, product_id, state, expires_at, subscription_id)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (profile_id, product_id) DO UPDATE SET state = $3, expires_at = $4, subscription_id = $5
     WHERE entitlements.state = 'expired' OR ($3 <> 'expired' AND $4 > entitlements.expires_at)`,
    [profileId, productId, state, expiresAt, subscriptionId],
  );
}
