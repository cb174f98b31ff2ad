import { useMutation, useQuery } from "@tanstack/react-query";
import { MEMORY_ONLY } from "../../../api/queryClient";
import { useRider } from "../../../composition/useRider";
import { useServices } from "../../../composition/useServices";
import type { PhotoSource } from "../../../ports/PhotoService";
import type { DocumentType, LocalDocument } from "../core/localDocument";
import { DocumentRepository } from "../DocumentRepository";

const DOCUMENTS_QUERY_KEY = ["documents"];

export function useDocumentRepository(): DocumentRepository {
  return new DocumentRepository(useServices(), useRider().profileId);
}

/** The documents of all the rider's scooters. */
export function useDocuments() {
  const repository = useDocumentRepository();
  return useQuery({
    queryKey: DOCUMENTS_QUERY_KEY,
    queryFn: () => repository.listDocuments(),
    ...MEMORY_ONLY,
  });
}

/** The mutation resolves with the outcome of the photo import. */
export function useAddDocument(scooterId: string, type: DocumentType) {
  const { photos } = useServices();
  const { queryClient } = useRider();
  const repository = useDocumentRepository();
  return useMutation({
    mutationFn: async (source: PhotoSource) => {
      const photo = await photos.importPhoto(source);
      if (photo.outcome === "stored") {
        await repository.addDocument({ scooterId, type, fileName: photo.fileName });
      }
      return photo.outcome;
    },
    onSuccess: () => queryClient.invalidateQueries({ queryKey: DOCUMENTS_QUERY_KEY }),
  });
}

export function useDeleteDocument() {
  const { queryClient } = useRider();
  const repository = useDocumentRepository();
  return useMutation({
    mutationFn: (document: LocalDocument) => repository.deleteDocument(document),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: DOCUMENTS_QUERY_KEY }),
  });
}
