import { entitlementResponseSchema, type EntitlementResponse } from "@kickwatt/core/schemas/entitlement";
import { isNonRetryableError } from "../../../api/ApiClient";
import type { RiderServices } from "../../../services/useRider";
import { applyProfileChanges } from "../../profiles/api/ownProfile";
import { isEntitlementRunning } from "../core/subscriptionStatus";
import { paywallKeys } from "./entitlement";
import { readPurchaseField, writePurchaseField } from "./unfinishedPurchase";

/** Keeps a newer receipt that was stored while the request for receipt was in flight. */
async function removeUnsentReceipt(rider: RiderServices, receipt: string): Promise<void> {
  if ((await readPurchaseField(rider, "unsentReceipt")) === receipt) {
    await writePurchaseField(rider, "unsentReceipt", null);
  }
}

async function applyEntitlements(rider: RiderServices, response: EntitlementResponse): Promise<void> {
  // A request in flight can return the entitlements from before the receipt.
  await rider.queryClient.cancelQueries({ queryKey: paywallKeys.entitlements });
  rider.queryClient.setQueryData(paywallKeys.entitlements, response);
  await applyProfileChanges(rider, { isPro: response.isPro, proUntil: response.proUntil });
  if (isEntitlementRunning(response.subscription, Date.now())) {
    await writePurchaseField(rider, "purchasePendingSince", null);
  }
}

export async function submitReceipt(rider: RiderServices, receipt: string): Promise<EntitlementResponse> {
  try {
    const response = await rider.api.sendRequest(entitlementResponseSchema, {
      method: "POST",
      path: "/entitlement",
      body: { receipt },
    });
    await applyEntitlements(rider, response);
    await removeUnsentReceipt(rider, receipt);
    return response;
  } catch (error) {
    if (isNonRetryableError(error)) await removeUnsentReceipt(rider, receipt);
    throw error;
  }
}
