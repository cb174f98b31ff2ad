import path from "node:path";
import { runMigrations as migrateJobQueue } from "graphile-worker";
import { runner as runSqlMigrations } from "node-pg-migrate";
import type { Logger } from "pino";
import { createJobLogger } from "../workers/jobLogger";
import { compressStoredPoints } from "./compressStoredPoints";
import { createPool } from "./database";
import { seedCities } from "./seedCities";

export const SQL_MIGRATION_OPTIONS = {
  dir: path.join(__dirname, "migrations"),
  direction: "up",
  migrationsTable: "schema_migrations",
  singleTransaction: true,
  advisoryLockMode: "wait",
} as const;

/** Applies the pending migrations of the job queue and the application. Safe to repeat. */
export async function migrateDatabase(databaseUrl: string, logger: Logger): Promise<void> {
  const pool = createPool(databaseUrl, logger);
  try {
    await migrateJobQueue({ pgPool: pool, logger: createJobLogger(logger) });
    const migrations = await runSqlMigrations({
      ...SQL_MIGRATION_OPTIONS,
      databaseUrl,
      log: (message) => logger.debug(message),
    });
    await compressStoredPoints(pool);
    await seedCities(pool);
    logger.info(
      { appliedMigrations: migrations.map((migration) => migration.name) },
      "Database is up to date",
    );
  } finally {
    await pool.end();
  }
}
