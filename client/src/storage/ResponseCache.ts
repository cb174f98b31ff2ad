import { z } from "zod";
import type { LocalDatabase } from "./LocalDatabase";

const bodyRowSchema = z.object({ body: z.string() });

/** One rider's responses that are too large for AsyncStorage, such as ride tracks and cell sets. */
export class ResponseCache {
  constructor(
    private readonly database: LocalDatabase,
    private readonly profileId: string,
  ) {}

  /** Returns null when nothing that matches schema is stored under key. */
  async readResponse<Schema extends z.ZodType>(key: string, schema: Schema): Promise<z.infer<Schema> | null> {
    const sql = "SELECT body FROM cached_responses WHERE profile_id = ? AND key = ?";
    const [row] = await this.database.queryRows(bodyRowSchema, sql, [this.profileId, key]);
    return row ? (schema.safeParse(JSON.parse(row.body)).data ?? null) : null;
  }

  writeResponse(key: string, body: unknown): Promise<void> {
    const sql = "INSERT OR REPLACE INTO cached_responses (profile_id, key, body) VALUES (?, ?, ?)";
    return this.database.runStatement(sql, [this.profileId, key, JSON.stringify(body)]);
  }

  deleteResponse(key: string): Promise<void> {
    return this.database.runStatement("DELETE FROM cached_responses WHERE profile_id = ? AND key = ?", [
      this.profileId,
      key,
    ]);
  }
}
