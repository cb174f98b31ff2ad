import { deriveDatabaseUrl, dropDatabase, ensureDatabase } from "@kickwatt/dev/server/databases";
import { createLogger } from "@kickwatt/server/composition/createLogger";
import { migrateDatabase } from "@kickwatt/server/db/migrateDatabase";
import type { TestProject } from "vitest/node";

/** Migrates one database that every test file copies. */
export default async function createTemplateDatabase(project: TestProject) {
  const templateUrl = deriveDatabaseUrl(`template_${process.pid}`);
  await ensureDatabase(templateUrl);
  await migrateDatabase(templateUrl, createLogger("warn"));
  project.provide("templateUrl", templateUrl);
  return () => dropDatabase(templateUrl);
}

declare module "vitest" {
  interface ProvidedContext {
    templateUrl: string;
  }
}
