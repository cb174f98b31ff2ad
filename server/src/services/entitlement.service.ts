import type { EntitlementResponse } from "@kickwatt/core/schemas/entitlement";
import type { Dependencies } from "../composition/dependencies";
import { runTransaction } from "../db/database";
import { ApiError, requireFound } from "../http/ApiError";
import {
  claimSubscription,
  findCurrentEntitlement,
  replaceSubscriptionEntitlement,
} from "../repositories/entitlement.repository";
import { findProfile, lockProfile } from "../repositories/profile.repository";
import type { Viewer } from "../repositories/session.repository";

export async function getEntitlement({ pool }: Dependencies, viewer: Viewer): Promise<EntitlementResponse> {
  const entitlement = await findCurrentEntitlement(pool, viewer.id);
  const { isPro, proUntil } = requireFound(await findProfile(pool, viewer.id), `profile ${viewer.id}`);
  return { entitlement, isPro, proUntil };
}

/** The only request that writes an entitlement. Every stored value comes from the verifier. */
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
    await lockProfile(client, viewer.id);
    const claim = await claimSubscription(client, viewer.id, purchase);
    if (!claim) throw new ApiError("receipt_in_use", "receipt: the subscription belongs to another account");
    if (claim.isNewestReceipt) await replaceSubscriptionEntitlement(client, viewer.id, purchase);
  });
  return getEntitlement(dependencies, viewer);
}
