import { deriveDatabaseUrl, dropDatabase, ensureDatabase } from "@kickwatt/dev/server/databases";
import { createLogger } from "@kickwatt/server/composition/createLogger";
import { createPool } from "@kickwatt/server/db/database";
import { migrateDatabase, SQL_MIGRATION_OPTIONS } from "@kickwatt/server/db/migrateDatabase";
import { runner as runSqlMigrations } from "node-pg-migrate";
import { afterAll } from "vitest";
import { createUniqueName } from "./startTestServer";

/** Applies the first migrationCount migrations, runs insertSql, and then migrates as `npm run migrate` does. */
export async function upgradeDatabase(migrationCount: number, insertSql: string) {
  const databaseUrl = deriveDatabaseUrl(createUniqueName("upgrade"));
  const logger = createLogger("error");
  await ensureDatabase(databaseUrl);
  const pool = createPool(databaseUrl, logger);
  afterAll(async () => {
    await pool.end();
    await dropDatabase(databaseUrl);
  });

  await runSqlMigrations({ ...SQL_MIGRATION_OPTIONS, databaseUrl, count: migrationCount, logger });
  await pool.query(insertSql);
  await migrateDatabase(databaseUrl, logger);
  return pool;
}
