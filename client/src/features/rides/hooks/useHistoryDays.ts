import { HISTORY_DAYS } from "@kickwatt/core/entitlement/proFeatures";
import { useIsPro } from "../../billing/hooks/useIsPro";

export function useHistoryDays(): number {
  return HISTORY_DAYS[useIsPro() ? "pro" : "free"];
}
