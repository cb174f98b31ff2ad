import { emptyResponseSchema } from "@kickwatt/core/schemas/common";
import {
  discountCodePageSchema,
  scooterModelPageSchema,
  scooterPageSchema,
  scooterSchema,
  type CreateScooterRequest,
  type Scooter,
  type UpdateScooterRequest,
} from "@kickwatt/core/schemas/scooter";
import { queryOptions, skipToken, useMutation, useQuery } from "@tanstack/react-query";
import { hasErrorCode } from "../../../api/ApiClient";
import { MEMORY_ONLY } from "../../../api/queryClient";
import { useRider } from "../../../services/useRider";
import { useCreationId } from "../../../hooks/useCreationId";
import { useDocumentRepository } from "../documents/api/documents";

export const scooterKeys = {
  /** Also the prefix of every query about one scooter. */
  list: ["scooters"],
  removedIds: ["removedScooterIds"],
  models: ["scooterModels"],
  discountCodes: (scooterId: string) => ["scooters", scooterId, "discountCodes"] as const,
  maintenance: (scooterId: string) => ["scooters", scooterId, "maintenance"] as const,
  serviceLog: (scooterId: string) => ["scooters", scooterId, "serviceLog"] as const,
} as const;

export function useScooterModels() {
  const { api } = useRider();
  return useQuery({
    queryKey: scooterKeys.models,
    queryFn: async () => (await api.sendGet(scooterModelPageSchema, "/scooter-models")).items,
  });
}

/** The rider's scooters, the most recently used first. A response also fills scooterKeys.removedIds. */
export function useScooters() {
  const { api } = useRider();
  return useQuery({
    queryKey: scooterKeys.list,
    queryFn: async ({ client }) => {
      const page = await api.sendGet(scooterPageSchema, "/scooters");
      client.setQueryData(REMOVED_SCOOTER_IDS_OPTIONS.queryKey, page.removedIds);
      return page.items;
    },
  });
}

/** Absence from the list does not prove a removal: an outdated response also lacks a new scooter. */
export const REMOVED_SCOOTER_IDS_OPTIONS = queryOptions<string[]>({
  queryKey: scooterKeys.removedIds,
  queryFn: skipToken,
  ...MEMORY_ONLY,
});

/** Returns a function that refetches the scooters and every query about one of them. */
export function useRefreshScooters(): () => Promise<void> {
  const { queryClient } = useRider();
  return () => queryClient.invalidateQueries({ queryKey: scooterKeys.list });
}

export function useAddScooter() {
  const { api } = useRider();
  const refreshScooters = useRefreshScooters();
  const id = useCreationId();
  return useMutation({
    mutationFn: (body: CreateScooterRequest) =>
      api.sendRequest(scooterSchema, { method: "POST", path: "/scooters", body: { ...body, id } }),
    onSuccess: refreshScooters,
    onError: (error) => {
      // The garage holds a scooter that the cached list lacks: another phone added it, or a response was lost.
      if (hasErrorCode(error, "pro_required")) void refreshScooters();
    },
  });
}

export function useUpdateScooter(scooterId: string) {
  const { api } = useRider();
  const refreshScooters = useRefreshScooters();
  return useMutation({
    mutationFn: (body: UpdateScooterRequest) =>
      api.sendRequest(scooterSchema, { method: "PATCH", path: `/scooters/${scooterId}`, body }),
    onSuccess: refreshScooters,
  });
}

/** Also deletes the scooter's documents from this phone. */
export function useRemoveScooter() {
  const { api } = useRider();
  const refreshScooters = useRefreshScooters();
  const documentRepository = useDocumentRepository();
  return useMutation({
    mutationFn: async ({ id }: Scooter) => {
      await api.sendRequest(emptyResponseSchema, { method: "DELETE", path: `/scooters/${id}` });
      await documentRepository.deleteScooterDocuments([id]);
    },
    onSuccess: refreshScooters,
  });
}

export function useDiscountCodes(scooterId: string) {
  const { api } = useRider();
  const path = `/scooters/${scooterId}/discount-codes`;
  return useQuery({
    queryKey: scooterKeys.discountCodes(scooterId),
    queryFn: async () => (await api.sendGet(discountCodePageSchema, path)).items,
  });
}
