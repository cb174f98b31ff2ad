import { heatMapSchema, territorySchema, type HeatMapQuery } from "@kickwatt/core/schemas/territory";
import { MINUTE_MS } from "@kickwatt/core/units/conversions";
import { keepPreviousData, skipToken, useQuery } from "@tanstack/react-query";
import { MEMORY_ONLY } from "../../../api/queryClient";
import { useRider } from "../../../services/useRider";
import { useServices } from "../../../services/useServices";

export const territoryKeys = {
  all: ["territory"],
  own: ["territory", "own"],
  heatMap: (query: HeatMapQuery | null) => ["territory", "heatMap", query] as const,
} as const;

const RESPONSE_CACHE_KEY = "territory";

/** The rider's cells and ranks. The copy in SQLite is shown while the request runs, and stays if it fails. */
export function useTerritory() {
  const { api, responseCache } = useRider();
  const { crashReporter } = useServices();
  return useQuery({
    queryKey: territoryKeys.own,
    queryFn: async ({ client, queryKey }) => {
      if (client.getQueryData(queryKey) === undefined) {
        const cachedTerritory = await responseCache.readResponse(RESPONSE_CACHE_KEY, territorySchema);
        if (cachedTerritory) client.setQueryData(queryKey, cachedTerritory, { updatedAt: 0 });
      }
      const territory = await api.sendGet(territorySchema, "/territory");
      await responseCache.writeResponse(RESPONSE_CACHE_KEY, territory).catch(crashReporter.reportError);
      return territory;
    },
    ...MEMORY_ONLY,
  });
}

/** Sends no request for a null query. The previous area's cells stay while the next area loads. */
export function useHeatMap(query: HeatMapQuery | null) {
  const { api } = useRider();
  return useQuery({
    queryKey: territoryKeys.heatMap(query),
    queryFn: query ? () => api.sendGet(heatMapSchema, "/territory/heat-map", query) : skipToken,
    placeholderData: query ? keepPreviousData : undefined,
    staleTime: MINUTE_MS,
    ...MEMORY_ONLY,
  });
}
