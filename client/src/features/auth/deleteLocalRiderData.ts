import type { SharedServices } from "../../services/useServices";
import { deleteProfileStorage } from "../../storage/profileStorage";
import { DocumentRepository } from "../garage/documents/DocumentRepository";

/** Deletes what signing out keeps on the phone for profileId. It is safe to repeat. */
export async function deleteLocalRiderData(
  { database, photos, sharing }: Pick<SharedServices, "database" | "photos" | "sharing">,
  profileId: string,
): Promise<void> {
  await deleteProfileStorage(profileId);
  await database.runStatement("DELETE FROM rides WHERE profile_id = ?", [profileId]);
  await database.runStatement("DELETE FROM auto_finish_notices WHERE profile_id = ?", [profileId]);
  await database.runStatement("DELETE FROM cached_responses WHERE profile_id = ?", [profileId]);
  const documents = new DocumentRepository({ database, photos }, profileId);
  for (const document of await documents.listDocuments()) await documents.deleteDocument(document);
  await sharing.deleteSharedFiles();
}
