import { hasProAccess } from "@kickwatt/core/entitlement/proFeatures";
import { useProfile } from "../../../composition/useRider";

export function useIsPro(): boolean {
  return hasProAccess(useProfile(), Date.now());
}
