import {
  maintenanceItemPageSchema,
  maintenanceItemSchema,
  type MaintenanceItem,
  type MaintenanceItemChanges,
  type MaintenanceItemRequest,
} from "@kickwatt/core/schemas/maintenance";
import { queryOptions, useMutation, useQueries, useQuery, type UseQueryResult } from "@tanstack/react-query";
import type { ApiClient } from "../../../../api/ApiClient";
import { useRider } from "../../../../services/useRider";
import { useCreationId } from "../../../../hooks/useCreationId";
import { scooterKeys, useRefreshScooters } from "../../api/scooters";
import { deleteRecord } from "./deleteRecord";

function getItemsPath(scooterId: string): string {
  return `/scooters/${encodeURIComponent(scooterId)}/maintenance`;
}

function createItemsQueryOptions(api: ApiClient, scooterId: string) {
  return queryOptions({
    queryKey: scooterKeys.maintenance(scooterId),
    queryFn: async () => (await api.sendGet(maintenanceItemPageSchema, getItemsPath(scooterId))).items,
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

export function useAddCustomItem(scooterId: string) {
  const { api } = useRider();
  const refreshScooters = useRefreshScooters();
  const id = useCreationId();
  return useMutation({
    mutationFn: (body: MaintenanceItemRequest) =>
      api.sendRequest(maintenanceItemSchema, {
        method: "POST",
        path: getItemsPath(scooterId),
        body: { ...body, id },
      }),
    onSuccess: refreshScooters,
  });
}

export function useUpdateMaintenanceItem() {
  const { api } = useRider();
  const refreshScooters = useRefreshScooters();
  return useMutation({
    mutationFn: ({ id, ...body }: MaintenanceItemChanges & { id: string }) =>
      api.sendRequest(maintenanceItemSchema, { method: "PATCH", path: `/maintenance-items/${id}`, body }),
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
    mutationFn: () => deleteRecord(api, `/maintenance-items/${itemId}`),
    onSuccess: refreshScooters,
  });
}
