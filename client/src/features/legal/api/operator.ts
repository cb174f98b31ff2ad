import { operatorSchema } from "@kickwatt/core/schemas/operator";
import { useQuery } from "@tanstack/react-query";
import { useServices } from "../../../services/useServices";

const legalKeys = { operator: ["operator"] } as const;

export function useOperator() {
  const { publicApi } = useServices();
  return useQuery({
    queryKey: legalKeys.operator,
    queryFn: () => publicApi.sendGet(operatorSchema, "/operator"),
  });
}
