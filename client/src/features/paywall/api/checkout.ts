import { useMutation, useQuery } from "@tanstack/react-query";
import { isNonRetryableError } from "../../../api/ApiClient";
import { MEMORY_ONLY } from "../../../api/queryClient";
import { useRider, type RiderServices } from "../../../services/useRider";
import { useServices } from "../../../services/useServices";
import { useHaptics } from "../../../services/useHaptics";
import type { Billing } from "../../../ports/Billing";
import { paywallKeys } from "./entitlement";
import { submitReceipt } from "./receipts";
import { writePurchaseField } from "./unfinishedPurchase";

/** After "unfinished", useUnfinishedPurchase has the purchase's state. */
type CheckoutOutcome = "purchased" | "cancelled" | "failed" | "unfinished" | "restored" | "nothingToRestore";

type CheckoutRequest = { action: "purchase"; productId: string } | { action: "restore" };

export function useProducts() {
  const { billing } = useServices();
  return useQuery({
    queryKey: paywallKeys.products,
    queryFn: () => billing.getProducts(),
    ...MEMORY_ONLY,
    // Eligibility for the trial changes with a purchase.
    staleTime: 0,
  });
}

async function purchaseProduct(
  billing: Billing,
  rider: RiderServices,
  productId: string,
): Promise<CheckoutOutcome> {
  const result = await billing.purchase(productId, rider.profileId);
  if (result.outcome === "pending") {
    await writePurchaseField(rider, "purchasePendingSince", String(Date.now()));
    return "unfinished";
  }
  if (result.outcome !== "purchased") return result.outcome;
  try {
    const { isPro } = await submitReceipt(rider, result.receipt);
    return isPro ? "purchased" : "failed";
  } catch (error) {
    if (isNonRetryableError(error)) throw error;
    await writePurchaseField(rider, "unsentReceipt", result.receipt);
    return "unfinished";
  }
}

async function restorePurchase(billing: Billing, rider: RiderServices): Promise<CheckoutOutcome> {
  const receipt = await billing.restore();
  if (receipt === null) return "nothingToRestore";
  const { isPro } = await submitReceipt(rider, receipt);
  return isPro ? "restored" : "nothingToRestore";
}

/** One mutation serves purchase and restore, so that a screen shows only the latest outcome. */
export function useCheckout() {
  const { billing } = useServices();
  const rider = useRider();
  const playHaptic = useHaptics();
  return useMutation({
    mutationFn: (request: CheckoutRequest) =>
      request.action === "purchase"
        ? purchaseProduct(billing, rider, request.productId)
        : restorePurchase(billing, rider),
    onSuccess: (outcome) => {
      if (outcome === "purchased" || outcome === "restored") playHaptic("success");
    },
  });
}

export type Checkout = ReturnType<typeof useCheckout>;
