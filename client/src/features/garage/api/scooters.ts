import { emptyResponseSchema } from "@kickwatt/core/schemas/common";
import {
  discountCodePageSchema,
  scooterModelPageSchema,
  scooterPageSchema,
  scooterSchema,
  type CreateScooterRequest,
  type UpdateScooterRequest,
} from "@kickwatt/core/schemas/scooter";
import { useMutation, useQuery } from "@tanstack/react-query";
import { hasErrorCode } from "../../../api/ApiClient";
import { useRider } from "../../../composition/useRider";
import { useServices } from "../../../composition/useServices";
import { useCreationId } from "../../../hooks/useCreationId";
import { useDocumentRepository } from "../../documents/api/documents";

/** Also the prefix of every query about one scooter. */
export const SCOOTERS_QUERY_KEY = ["scooters"];

export function useScooterModels() {
  const { api } = useRider();
  return useQuery({
    queryKey: ["scooterModels"],
    queryFn: async () =>
      (await api.sendRequest(scooterModelPageSchema, { method: "GET", path: "/scooter-models" })).items,
  });
}

/** The rider's scooters, the most recently used first. A fetch also deletes the documents of removed scooters. */
export function useScooters() {
  const { api } = useRider();
  const { crashReporter } = useServices();
  const documentRepository = useDocumentRepository();
  return useQuery({
    queryKey: SCOOTERS_QUERY_KEY,
    queryFn: async () => {
      const page = await api.sendRequest(scooterPageSchema, { method: "GET", path: "/scooters" });
      // Absence from items does not prove a removal: an outdated response also lacks a new scooter.
      documentRepository.deleteScooterDocuments(page.removedIds).catch(crashReporter.reportError);
      return page.items;
    },
  });
}

/** Returns a function that refetches the scooters and every query about one of them. */
export function useRefreshScooters(): () => Promise<void> {
  const { queryClient } = useRider();
  return () => queryClient.invalidateQueries({ queryKey: SCOOTERS_QUERY_KEY });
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
export function useRemoveScooter(scooterId: string) {
  const { api } = useRider();
  const refreshScooters = useRefreshScooters();
  const documentRepository = useDocumentRepository();
  return useMutation({
    mutationFn: async () => {
      await api.sendRequest(emptyResponseSchema, { method: "DELETE", path: `/scooters/${scooterId}` });
      await documentRepository.deleteScooterDocuments([scooterId]);
    },
    onSuccess: refreshScooters,
  });
}

export function useDiscountCodes(scooterId: string) {
  const { api } = useRider();
  const path = `/scooters/${scooterId}/discount-codes`;
  return useQuery({
    queryKey: [...SCOOTERS_QUERY_KEY, scooterId, "discountCodes"],
    queryFn: async () => (await api.sendRequest(discountCodePageSchema, { method: "GET", path })).items,
  });
}
