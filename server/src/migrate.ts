import { createLogger } from "./composition/createLogger";
import { databaseEnvironmentSchema, readEnvironment } from "./composition/environment";
import { migrateDatabase } from "./db/migrateDatabase";

const environment = readEnvironment(databaseEnvironmentSchema);
void migrateDatabase(environment.DATABASE_URL, createLogger(environment.LOG_LEVEL));
