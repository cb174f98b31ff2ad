import { useEffect } from "react";
import { reportUnexpectedError, subscribeToRetryTriggers } from "../../../api/backgroundRequests";
import { useRider } from "../../../services/useRider";
import { useServices } from "../../../services/useServices";
import { submitReceipt, submitStoredReceipt } from "../api/receipts";

/** Sends the store's changes to the server. An unsent receipt is retried at launch, on reconnect and on foreground. */
export function useReceiptSync(): void {
  const { billing, crashReporter } = useServices();
  const rider = useRider();

  useEffect(() => {
    const handleError = (error: unknown) => reportUnexpectedError(crashReporter, error);
    const retryStoredReceipt = () => void submitStoredReceipt(rider).catch(handleError);
    const unsubscribeFunctions = [
      billing.onEntitlementChange((receipt) => submitReceipt(rider, receipt).catch(handleError)),
      subscribeToRetryTriggers(retryStoredReceipt),
    ];
    retryStoredReceipt();
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }, [billing, crashReporter, rider]);
}
