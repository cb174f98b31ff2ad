import { currentSeasonSchema, seasonRecapResponseSchema } from "@kickwatt/core/schemas/season";
import { useQuery } from "@tanstack/react-query";
import { useRider } from "../../../../services/useRider";

export const seasonKeys = {
  all: ["seasons"],
  current: ["seasons", "current"],
  recap: ["seasons", "recap"],
} as const;

export function useCurrentSeason() {
  const { api } = useRider();
  return useQuery({
    queryKey: seasonKeys.current,
    queryFn: () => api.sendGet(currentSeasonSchema, "/seasons/current"),
  });
}

export function useSeasonRecap() {
  const { api } = useRider();
  return useQuery({
    queryKey: seasonKeys.recap,
    queryFn: () => api.sendGet(seasonRecapResponseSchema, "/seasons/recap"),
  });
}
