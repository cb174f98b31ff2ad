import { entitlementResponseSchema } from "@kickwatt/core/schemas/entitlement";
import { useQuery } from "@tanstack/react-query";
import { useRider } from "../../../services/useRider";

export const paywallKeys = {
  entitlements: ["entitlements"],
  products: ["billingProducts"],
  unfinishedPurchase: ["unfinishedPurchase"],
} as const;

export function useEntitlements({ isEnabled = true } = {}) {
  const { api } = useRider();
  return useQuery({
    queryKey: paywallKeys.entitlements,
    queryFn: () => api.sendGet(entitlementResponseSchema, "/entitlement"),
    enabled: isEnabled,
  });
}
