import { deriveDatabaseUrl, dropDatabase, ensureDatabase } from "@kickwatt/dev/server/databases";
import { createLogger } from "@kickwatt/server/composition/createLogger";
import { createPool } from "@kickwatt/server/db/database";
import { migrateDatabase, SQL_MIGRATION_OPTIONS } from "@kickwatt/server/db/migrateDatabase";
import { runner as runSqlMigrations } from "node-pg-migrate";
import { afterAll } from "vitest";
import { createUniqueName } from "./startTestServer";

const logger = createLogger("error");

/** Applies the first migrationCount migrations, runs insertSql, and then migrates as `npm run migrate` does. */
export async function createUpgradedDatabase(databaseUrl: string, migrationCount: number, insertSql: string) {
  await ensureDatabase(databaseUrl);
  await runSqlMigrations({ ...SQL_MIGRATION_OPTIONS, databaseUrl, count: migrationCount, logger });
  const pool = createPool(databaseUrl, logger);
  await pool.query(insertSql).finally(() => pool.end());
  await migrateDatabase(databaseUrl, logger);
}

/** Returns a pool on a throwaway database from createUpgradedDatabase. */
export async function upgradeDatabase(migrationCount: number, insertSql: string) {
  const databaseUrl = deriveDatabaseUrl(createUniqueName("upgrade"));
  const pool = createPool(databaseUrl, logger);
  afterAll(async () => {
    await pool.end();
    await dropDatabase(databaseUrl);
  });

  await createUpgradedDatabase(databaseUrl, migrationCount, insertSql);
  return pool;
}
