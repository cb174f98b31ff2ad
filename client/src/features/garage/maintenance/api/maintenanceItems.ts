import { emptyResponseSchema } from "@kickwatt/core/schemas/common";
import {
  maintenanceItemPageSchema,
  maintenanceItemSchema,
  type MaintenanceItem,
  type MaintenanceItemRequest,
} from "@kickwatt/core/schemas/maintenance";
import { queryOptions, useMutation, useQueries, useQuery, type UseQueryResult } from "@tanstack/react-query";
import type { ApiClient } from "../../../../api/ApiClient";
import { useRider } from "../../../../services/useRider";
import { useCreationId } from "../../../../hooks/useCreationId";
import { scooterKeys, useRefreshScooters } from "../../api/scooters";

function createItemsQueryOptions(api: ApiClient, scooterId: string) {
  const path = `/scooters/${encodeURIComponent(scooterId)}/maintenance`;
  return queryOptions({
    queryKey: scooterKeys.maintenance(scooterId),
    queryFn: async () => (await api.sendGet(maintenanceItemPageSchema, path)).items,
  });
}

export function useMaintenanceItems(scooterId: string) {
  return useQuery(createItemsQueryOptions(useRider().api, scooterId));
}

function combineItems(queries: UseQueryResult<MaintenanceItem[]>[]): MaintenanceItem[] | null {
  return queries.every((query) => query.data) ? queries.flatMap((query) => query.data ?? []) : null;
}

/** Returns null until the items of every scooter in scooterIds are loaded. */
export function useAllMaintenanceItems(scooterIds: string[]): MaintenanceItem[] | null {
  const { api } = useRider();
  return useQueries({
    queries: scooterIds.map((scooterId) => createItemsQueryOptions(api, scooterId)),
    combine: combineItems,
  });
}

/** Adds a custom item when itemId is undefined. */
export function useSaveMaintenanceItem(scooterId: string, itemId: string | undefined) {
  const { api } = useRider();
  const refreshScooters = useRefreshScooters();
  const id = useCreationId();
  return useMutation({
    mutationFn: (body: MaintenanceItemRequest) =>
      api.sendRequest(
        maintenanceItemSchema,
        itemId
          ? { method: "PUT", path: `/maintenance-items/${itemId}`, body }
          : {
              method: "POST",
              path: `/scooters/${encodeURIComponent(scooterId)}/maintenance`,
              body: { ...body, id },
            },
      ),
    onSuccess: refreshScooters,
  });
}

export function useMarkItemDone(itemId: string) {
  const { api } = useRider();
  const refreshScooters = useRefreshScooters();
  return useMutation({
    mutationFn: () =>
      api.sendRequest(maintenanceItemSchema, { method: "POST", path: `/maintenance-items/${itemId}/done` }),
    onSuccess: refreshScooters,
  });
}

export function useDeleteMaintenanceItem(itemId: string) {
  const { api } = useRider();
  const refreshScooters = useRefreshScooters();
  return useMutation({
    mutationFn: () =>
      api.sendRequest(emptyResponseSchema, { method: "DELETE", path: `/maintenance-items/${itemId}` }),
    onSuccess: refreshScooters,
  });
}
