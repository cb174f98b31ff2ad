import { deriveDatabaseUrl, dropDatabase, ensureDatabase } from "@kickwatt/dev/server/databases";
import { createLogger } from "@kickwatt/server/composition/createLogger";
import { createPool } from "@kickwatt/server/db/database";
import { migrateDatabase, SQL_MIGRATION_OPTIONS } from "@kickwatt/server/db/migrateDatabase";
import { findProfile } from "@kickwatt/server/repositories/profile.repository";
import { findTerritorySummary } from "@kickwatt/server/repositories/territory.repository";
import { runner as runSqlMigrations } from "node-pg-migrate";
import { afterAll, describe, expect, test } from "vitest";
import { createUniqueName } from "./support/startTestServer";

const PROFILE_ID = "00000000-0000-4000-8000-000000000001";

/** Applies the first migrationCount migrations, runs insertSql, and then migrates as `npm run migrate` does. */
async function upgradeDatabase(migrationCount: number, insertSql: string) {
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

describe("a database of release 1.0.0", async () => {
  const pool = await upgradeDatabase(
    14,
    `INSERT INTO cities VALUES (2867714, 'München', 'Bavaria', 'DE', 'Europe/Berlin', 1260391);
     INSERT INTO city_search_keys VALUES ('munich', 2867714, true);
     INSERT INTO accounts (id, email) VALUES ('${PROFILE_ID}', 'robin@example.com');
     INSERT INTO profiles (id, handle, city_id, units) VALUES ('${PROFILE_ID}', 'robin', 2867714, 'km');`,
  );

  test("keeps a profile and the stored name of its city", async () => {
    expect(await findProfile(pool, PROFILE_ID)).toMatchObject({ handle: "robin", city: "München" });
  });

  test("gains the centre of that city", async () => {
    expect(await findTerritorySummary(pool, PROFILE_ID)).toMatchObject({
      cityCentre: { lat: 48.14, lon: 11.58 },
    });
  });
});
