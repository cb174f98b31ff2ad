import { useProfile } from "../../../services/useRider";
import { getHistoryDays } from "../core/rideHistory";

export function useHistoryDays(): number {
  return getHistoryDays(useProfile(), Date.now());
}
