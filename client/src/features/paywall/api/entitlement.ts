import { entitlementResponseSchema } from "@kickwatt/core/schemas/entitlement";
import { useQuery } from "@tanstack/react-query";
import { useRider } from "../../../services/useRider";

export const paywallKeys = { entitlement: ["entitlement"], products: ["billingProducts"] } as const;

/** data is null for a rider who has never had Pro. */
export function useEntitlement({ isEnabled = true } = {}) {
  const { api } = useRider();
  return useQuery({
    queryKey: paywallKeys.entitlement,
    queryFn: () => api.sendGet(entitlementResponseSchema, "/entitlement"),
    select: (response) => response.entitlement,
    enabled: isEnabled,
  });
}
