import { emptyResponseSchema } from "@kickwatt/core/schemas/common";
import {
  serviceEntrySchema,
  serviceLogSchema,
  type ServiceEntryRequest,
} from "@kickwatt/core/schemas/serviceEntry";
import { useInfiniteQuery, useMutation } from "@tanstack/react-query";
import { CURSOR_PAGING } from "../../../../api/paging";
import { useRider } from "../../../../services/useRider";
import { useCreationId } from "../../../../hooks/useCreationId";
import { scooterKeys, useRefreshScooters } from "../../api/scooters";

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

/** Adds an entry when entryId is undefined. */
export function useSaveServiceEntry(scooterId: string, entryId: string | undefined) {
  const { api } = useRider();
  const refreshScooters = useRefreshScooters();
  const id = useCreationId();
  return useMutation({
    mutationFn: (body: ServiceEntryRequest) =>
      api.sendRequest(
        serviceEntrySchema,
        entryId
          ? { method: "PUT", path: `/service-entries/${entryId}`, body }
          : { method: "POST", path: getLogPath(scooterId), body: { ...body, id } },
      ),
    onSuccess: refreshScooters,
  });
}

export function useDeleteServiceEntry(entryId: string) {
  const { api } = useRider();
  const refreshScooters = useRefreshScooters();
  return useMutation({
    mutationFn: () =>
      api.sendRequest(emptyResponseSchema, { method: "DELETE", path: `/service-entries/${entryId}` }),
    onSuccess: refreshScooters,
  });
}
