import type { Queryable } from "../db/database";

export async function pingDatabase(db: Queryable): Promise<void> {
  await db.query("SELECT 1");
}
