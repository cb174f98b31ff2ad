import { executeStatement, type Queryable } from "../db/database";

export async function pingDatabase(db: Queryable): Promise<void> {
  await executeStatement(db, "SELECT 1");
}
