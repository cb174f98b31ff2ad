import { entitlementResponseSchema } from "@kickwatt/core/schemas/entitlement";
import { useQuery } from "@tanstack/react-query";
import { useRider } from "../../../composition/useRider";

export const ENTITLEMENT_QUERY_KEY = ["entitlement"];

/** data is null for a rider who has never had Pro. */
export function useEntitlement({ isEnabled = true } = {}) {
  const { api } = useRider();
  return useQuery({
    queryKey: ENTITLEMENT_QUERY_KEY,
    queryFn: () => api.sendRequest(entitlementResponseSchema, { method: "GET", path: "/entitlement" }),
    select: (response) => response.entitlement,
    enabled: isEnabled,
  });
}
