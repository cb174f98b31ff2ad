import { hasProAccess } from "@kickwatt/core/entitlement/proFeatures";
import { useProfile } from "../useRider";

export function useIsPro(): boolean {
  return hasProAccess(useProfile(), Date.now());
}
