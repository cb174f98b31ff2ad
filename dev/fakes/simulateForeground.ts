import { focusManager } from "@tanstack/react-query";

/** Sends the app to the background and back, as a visit to the system settings does. */
export function simulateReturnToForeground(): void {
  focusManager.setFocused(false);
  focusManager.setFocused(true);
}
