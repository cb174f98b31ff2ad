import type { EntitlementResponse } from "@kickwatt/core/schemas/entitlement";
import type { Dependencies } from "../composition/dependencies";
import { runTransaction } from "../db/database";
import { ApiError, requireFound } from "../http/ApiError";
import {
  claimSubscription,
  findPurchaseOwnerId,
  listEntitlements,
  replaceSubscriptionEntitlement,
} from "../repositories/entitlement.repository";
import { findProfile, lockProfile } from "../repositories/profile.repository";
import type { Viewer } from "../repositories/session.repository";

export async function getEntitlement({ pool }: Dependencies, viewer: Viewer): Promise<EntitlementResponse> {
  const entitlements = await listEntitlements(pool, viewer.id);
  const subscription = entitlements.find(({ source }) => source === "store") ?? null;
  const { isPro, proUntil } = requireFound(await findProfile(pool, viewer.id), `profile ${viewer.id}`);
  return { entitlement: entitlements[0] ?? null, subscription, isPro, proUntil };
}

/**
 * The only request that writes an entitlement. Every stored value comes from the verifier. The store reports a
 * purchase to whichever account is signed in on the phone, so a receipt of another profile updates that profile.
 */
export async function redeemReceipt(
  dependencies: Dependencies,
  viewer: Viewer,
  receipt: string,
): Promise<EntitlementResponse> {
  const { pool, purchaseVerifier } = dependencies;
  if (!purchaseVerifier) {
    throw new ApiError("invalid_receipt", "receipt: this server has no purchase verifier");
  }
  const purchase = await purchaseVerifier.verifyReceipt(receipt);
  if (!purchase) throw new ApiError("invalid_receipt", "receipt: not accepted by the store");

  await runTransaction(pool, async (client) => {
    const ownerId = (await findPurchaseOwnerId(client, purchase)) ?? viewer.id;
    await lockProfile(client, ownerId);
    const isClaimed = await claimSubscription(client, ownerId, purchase);
    if (isClaimed) await replaceSubscriptionEntitlement(client, ownerId, purchase);
  });
  // Read after the commit, because a concurrent request can claim a subscription that had no owner.
  if ((await findPurchaseOwnerId(pool, purchase)) !== viewer.id) {
    throw new ApiError("receipt_in_use", "receipt: the subscription belongs to another account");
  }
  return getEntitlement(dependencies, viewer);
}
