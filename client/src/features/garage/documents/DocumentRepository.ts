import { randomUUID } from "expo-crypto";
import type { SharedServices } from "../../../services/useServices";
import { localDocumentSchema, type LocalDocument } from "./core/localDocument";

/** One rider's documents: a row in SQLite and a photo file for each. */
export class DocumentRepository {
  constructor(
    private readonly services: Pick<SharedServices, "database" | "photos">,
    private readonly profileId: string,
  ) {}

  /** Oldest first, which keeps the pages of one document in order. */
  listDocuments(): Promise<LocalDocument[]> {
    return this.services.database.queryRows(
      localDocumentSchema,
      `SELECT id, scooter_id AS scooterId, type, file_name AS fileName, added_at_ms AS addedAtMs
       FROM documents WHERE profile_id = ? ORDER BY added_at_ms`,
      [this.profileId],
    );
  }

  /** Takes over the stored photo fileName, and deletes it if the row cannot be written. */
  async addDocument({ scooterId, type, fileName }: Omit<LocalDocument, "id" | "addedAtMs">): Promise<void> {
    try {
      await this.services.database.runStatement(
        "INSERT INTO documents (id, profile_id, scooter_id, type, file_name, added_at_ms) VALUES (?, ?, ?, ?, ?, ?)",
        [randomUUID(), this.profileId, scooterId, type, fileName, Date.now()],
      );
    } catch (error) {
      await this.services.photos.deletePhoto(fileName);
      throw error;
    }
  }

  /** Deletes the file first, so that an interruption leaves no file without a row. */
  async deleteDocument({ id, fileName }: LocalDocument): Promise<void> {
    await this.services.photos.deletePhoto(fileName);
    await this.services.database.runStatement("DELETE FROM documents WHERE id = ?", [id]);
  }

  async deleteScooterDocuments(scooterIds: string[]): Promise<void> {
    for (const document of await this.listDocuments()) {
      if (scooterIds.includes(document.scooterId)) await this.deleteDocument(document);
    }
  }
}
