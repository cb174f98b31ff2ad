import type { AppServices } from "../../composition/createAppServices";
import { DocumentRepository } from "./DocumentRepository";

/** Deletes every document of one rider from this phone: rows and photo files. */
export async function deleteRiderDocuments(services: AppServices, profileId: string): Promise<void> {
  const repository = new DocumentRepository(services, profileId);
  for (const document of await repository.listDocuments()) await repository.deleteDocument(document);
}
