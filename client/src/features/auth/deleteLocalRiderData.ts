import type { AppServices } from "../../composition/createAppServices";
import { deleteProfileStorage } from "../../storage/profileStorage";
import { deleteRiderDocuments } from "../documents/deleteRiderDocuments";

/** Deletes what signing out keeps on the phone for profileId. It is safe to repeat. */
export async function deleteLocalRiderData(services: AppServices, profileId: string): Promise<void> {
  await deleteProfileStorage(profileId);
  await services.database.runStatement("DELETE FROM rides WHERE profile_id = ?", [profileId]);
  await services.database.runStatement("DELETE FROM cached_responses WHERE profile_id = ?", [profileId]);
  await deleteRiderDocuments(services, profileId);
  await services.sharing.deleteSharedFiles();
}
