import { useMutation, useQuery } from "@tanstack/react-query";
import { MEMORY_ONLY } from "../../../../api/queryClient";
import { useRider } from "../../../../services/useRider";
import { useServices } from "../../../../services/useServices";
import type { PhotoSource } from "../../../../ports/PhotoService";
import type { DocumentType, LocalDocument } from "../core/localDocument";
import { DocumentRepository } from "../DocumentRepository";

const documentKeys = { list: ["documents"] } as const;

export function useDocumentRepository(): DocumentRepository {
  const { database, photos } = useServices();
  return new DocumentRepository({ database, photos }, useRider().profileId);
}

/** The documents of all the rider's scooters. */
export function useDocuments() {
  const repository = useDocumentRepository();
  return useQuery({
    queryKey: documentKeys.list,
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
    onSuccess: () => queryClient.invalidateQueries({ queryKey: documentKeys.list }),
  });
}

export function useDeleteDocument() {
  const { queryClient } = useRider();
  const repository = useDocumentRepository();
  return useMutation({
    mutationFn: (document: LocalDocument) => repository.deleteDocument(document),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: documentKeys.list }),
  });
}
