import { focusManager, onlineManager } from "@tanstack/react-query";
import type { CrashReporter } from "../ports/CrashReporter";
import { NetworkError } from "../ports/HttpClient";
import { ResponseError } from "./ApiClient";

/** Calls retryRequests on reconnect and on a return to the foreground. Returns the function that unsubscribes. */
export function subscribeToRetryTriggers(retryRequests: () => void): () => void {
  const unsubscribeOnline = onlineManager.subscribe((isOnline) => isOnline && retryRequests());
  const unsubscribeFocus = focusManager.subscribe((isFocused) => isFocused && retryRequests());
  return () => {
    unsubscribeOnline();
    unsubscribeFocus();
  };
}

/** Reports every error except a NetworkError and a ResponseError, which are normal outcomes of a request. */
export function reportUnexpectedError(crashReporter: CrashReporter, error: unknown): void {
  if (!(error instanceof NetworkError || error instanceof ResponseError)) crashReporter.reportError(error);
}
