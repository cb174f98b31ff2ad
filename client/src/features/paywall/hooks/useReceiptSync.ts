import { useEffect } from "react";
import { isNonRetryableError } from "../../../api/ApiClient";
import { RetryLoop } from "../../../api/RetryLoop";
import type { Billing } from "../../../ports/Billing";
import { useRider, type RiderServices } from "../../../services/useRider";
import { useServices } from "../../../services/useServices";
import { submitReceipt } from "../api/receipts";
import { readPurchaseField, useUnfinishedPurchase } from "../api/unfinishedPurchase";

async function syncReceipt(rider: RiderServices, receipt: string): Promise<void> {
  try {
    await submitReceipt(rider, receipt);
  } catch (error) {
    // The server refuses another account's receipt after it has applied it to that account.
    if (!isNonRetryableError(error)) throw error;
  }
}

/** The unsent receipt goes first, so that it does not depend on the store being available. */
async function syncReceipts(billing: Billing, rider: RiderServices): Promise<void> {
  const unsentReceipt = await readPurchaseField(rider, "unsentReceipt");
  if (unsentReceipt) await syncReceipt(rider, unsentReceipt);
  const latestReceipt = await billing.getLatestReceipt();
  if (latestReceipt && latestReceipt !== unsentReceipt) await syncReceipt(rider, latestReceipt);
}

/** Sends the unsent receipt and the store's latest one: at launch and sign-in, after a change, and until it succeeds. */
export function useReceiptSync(): void {
  const { billing, crashReporter } = useServices();
  const rider = useRider();
  // A checkout that stores an unsent receipt restarts the effect through this value.
  const hasUnsentReceipt = useUnfinishedPurchase() === "unconfirmed";

  useEffect(() => {
    const retryLoop = new RetryLoop(() => syncReceipts(billing, rider), crashReporter);
    const unsubscribe = billing.onEntitlementChange(() => void retryLoop.runTask());
    void retryLoop.runTask();
    return () => {
      unsubscribe();
      retryLoop.stopLoop();
    };
  }, [billing, crashReporter, rider, hasUnsentReceipt]);
}
