// SCAFFOLD(garage)
import type { AppServices } from "../../composition/createAppServices";
/** Deletes every document of one rider from this phone: rows and photo files. */
export async function deleteRiderDocuments(_services: AppServices, _profileId: string): Promise<void> {}
