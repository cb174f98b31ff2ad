import { currentSeasonSchema, seasonRecapResponseSchema } from "@kickwatt/core/schemas/season";
import { useQuery } from "@tanstack/react-query";
import { useRider } from "../../../composition/useRider";

export function useCurrentSeason() {
  const { api } = useRider();
  return useQuery({
    queryKey: ["seasons", "current"],
    queryFn: () => api.sendRequest(currentSeasonSchema, { method: "GET", path: "/seasons/current" }),
  });
}

export function useSeasonRecap() {
  const { api } = useRider();
  return useQuery({
    queryKey: ["seasons", "recap"],
    queryFn: () => api.sendRequest(seasonRecapResponseSchema, { method: "GET", path: "/seasons/recap" }),
  });
}
