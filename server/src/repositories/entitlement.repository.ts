import type { Entitlement } from "@kickwatt/core/schemas/entitlement";
import type { PoolClient } from "pg";
import { executeStatement, queryRow, queryRows, type Queryable } from "../db/database";
import type { VerifiedPurchase } from "../ports/PurchaseVerifier";

/** Orders the entitlements by how long they give Pro. Expired ones follow, the latest first. */
export function listEntitlements(db: Queryable, profileId: string): Promise<Entitlement[]> {
  return queryRows(
    db,
    `SELECT product_id AS "productId", expires_at AS "expiresAt",
       CASE WHEN expires_at > now() THEN state ELSE 'expired' END AS state,
       CASE WHEN subscription_id IS NULL THEN 'grant' ELSE 'store' END AS source
     FROM entitlements WHERE profile_id = $1
     ORDER BY entitlements.state = 'expired' OR expires_at <= now(), expires_at DESC`,
    [profileId],
  );
}

/**
 * Returns the profile that a receipt belongs to: the holder of its subscription when a newer receipt is stored, else
 * the profile that bought it, else the holder. Returns null when none of them exists.
 */
export async function findPurchaseOwnerId(
  db: Queryable,
  { subscriptionId, profileId, issuedAt }: VerifiedPurchase,
): Promise<string | null> {
  const { ownerId } = await queryRow<{ ownerId: string | null }>(
    db,
    `SELECT coalesce(
       (SELECT profile_id FROM store_subscriptions WHERE id = $1 AND receipt_issued_at > $3),
       (SELECT id FROM profiles WHERE id = $2),
       (SELECT profile_id FROM store_subscriptions WHERE id = $1)
     ) AS "ownerId"`,
    [subscriptionId, profileId, issuedAt],
  );
  return ownerId;
}

/**
 * Binds the purchase's subscription to ownerId. Returns false, and changes nothing, when a newer receipt is stored,
 * or when another profile holds the subscription and ownerId is not its buyer.
 */
export async function claimSubscription(
  client: PoolClient,
  ownerId: string,
  { subscriptionId, profileId, issuedAt }: VerifiedPurchase,
): Promise<boolean> {
  const { rowCount } = await executeStatement(
    client,
    `INSERT INTO store_subscriptions AS subscription (id, profile_id, receipt_issued_at) VALUES ($1, $2, $3)
     ON CONFLICT (id) DO UPDATE SET profile_id = $2, receipt_issued_at = $3
     WHERE subscription.receipt_issued_at <= $3 AND (subscription.profile_id = $2 OR $4)`,
    [subscriptionId, ownerId, issuedAt, ownerId === profileId],
  );
  return rowCount === 1;
}

/** Of two subscriptions to the same product, the one that gives Pro for longer holds the entitlement. */
export async function replaceSubscriptionEntitlement(
  client: PoolClient,
  profileId: string,
  { subscriptionId, productId, state, expiresAt }: VerifiedPurchase,
): Promise<void> {
  await executeStatement(client, "DELETE FROM entitlements WHERE subscription_id = $1", [subscriptionId]);
  await executeStatement(
    client,
    `INSERT INTO entitlements (profile_id, product_id, state, expires_at, subscription_id)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (profile_id, product_id) DO UPDATE SET state = $3, expires_at = $4, subscription_id = $5
     WHERE entitlements.state = 'expired' OR ($3 <> 'expired' AND $4 > entitlements.expires_at)`,
    [profileId, productId, state, expiresAt, subscriptionId],
  );
}
