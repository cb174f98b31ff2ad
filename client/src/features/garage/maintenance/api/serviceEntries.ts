import {
  serviceEntrySchema,
  serviceLogSchema,
  type ServiceEntryChanges,
  type ServiceEntryRequest,
} from "@kickwatt/core/schemas/serviceEntry";
import { useInfiniteQuery, useMutation } from "@tanstack/react-query";
import { CURSOR_PAGING } from "../../../../api/paging";
import { useRider } from "../../../../services/useRider";
import { useCreationId } from "../../../../hooks/useCreationId";
import { scooterKeys, useRefreshScooters } from "../../api/scooters";
import { deleteRecord } from "./deleteRecord";

function getLogPath(scooterId: string): string {
  return `/scooters/${encodeURIComponent(scooterId)}/service-entries`;
}

/** A scooter's service entries, newest first. */
export function useServiceLog(scooterId: string) {
  const { api } = useRider();
  return useInfiniteQuery({
    queryKey: scooterKeys.serviceLog(scooterId),
    queryFn: ({ pageParam }) => api.sendGet(serviceLogSchema, getLogPath(scooterId), { cursor: pageParam }),
    ...CURSOR_PAGING,
  });
}

export function useAddServiceEntry(scooterId: string) {
  const { api } = useRider();
  const refreshScooters = useRefreshScooters();
  const id = useCreationId();
  return useMutation({
    mutationFn: (body: ServiceEntryRequest) =>
      api.sendRequest(serviceEntrySchema, {
        method: "POST",
        path: getLogPath(scooterId),
        body: { ...body, id },
      }),
    onSuccess: refreshScooters,
  });
}

export function useUpdateServiceEntry() {
  const { api } = useRider();
  const refreshScooters = useRefreshScooters();
  return useMutation({
    mutationFn: ({ id, ...body }: ServiceEntryChanges & { id: string }) =>
      api.sendRequest(serviceEntrySchema, { method: "PATCH", path: `/service-entries/${id}`, body }),
    onSuccess: refreshScooters,
  });
}

/** The mutation takes the entry's id. */
export function useDeleteServiceEntry() {
  const { api } = useRider();
  const refreshScooters = useRefreshScooters();
  return useMutation({
    mutationFn: (entryId: string) => deleteRecord(api, `/service-entries/${entryId}`),
    onSuccess: refreshScooters,
  });
}
