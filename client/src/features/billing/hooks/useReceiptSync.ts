import { focusManager, onlineManager } from "@tanstack/react-query";
import { useEffect } from "react";
import { ResponseError } from "../../../api/ApiClient";
import { useRider } from "../../../composition/useRider";
import { useServices } from "../../../composition/useServices";
import { NetworkError } from "../../../ports/HttpClient";
import { submitReceipt, submitStoredReceipt } from "../api/receipts";

/** Sends the store's changes to the server. An unsent receipt is retried at launch, on reconnect and on foreground. */
export function useReceiptSync(): void {
  const { billing, crashReporter } = useServices();
  const rider = useRider();

  useEffect(() => {
    function reportUnexpectedError(error: unknown) {
      if (!(error instanceof NetworkError || error instanceof ResponseError)) {
        crashReporter.reportError(error);
      }
    }

    function retryStoredReceipt() {
      submitStoredReceipt(rider).catch(reportUnexpectedError);
    }

    const unsubscribeFunctions = [
      billing.onEntitlementChange((receipt) => submitReceipt(rider, receipt).catch(reportUnexpectedError)),
      onlineManager.subscribe((isOnline) => isOnline && retryStoredReceipt()),
      focusManager.subscribe((isFocused) => isFocused && retryStoredReceipt()),
    ];
    retryStoredReceipt();
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }, [billing, crashReporter, rider]);
}
