import { useReceiptSync } from "../hooks/useReceiptSync";
import { useTierRefresh } from "../hooks/useTierRefresh";
import { useTrialReminder } from "../hooks/useTrialReminder";

export function BillingEffects() {
  useTierRefresh();
  useReceiptSync();
  useTrialReminder();
  return null;
}
