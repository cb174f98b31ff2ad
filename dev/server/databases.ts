import { Client, escapeIdentifier } from "pg";

export const DATABASE_URL =
  process.env.DATABASE_URL || "postgres://postgres:postgres@localhost:5432/kickwatt";

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${encodeURIComponent(databaseName)}`;
  return url.href;
}

/** The URL of a database beside that of DATABASE_URL, named with a suffix. */
export function deriveDatabaseUrl(suffix: string): string {
  return replaceDatabaseName(DATABASE_URL, `${getDatabaseName(DATABASE_URL)}_${suffix}`);
}

/** Runs one statement on the server's "postgres" database and returns its row count. Exits if the server is unreachable. */
async function runMaintenanceQuery(
  databaseUrl: string,
  sql: string,
  values: string[] = [],
): Promise<number | null> {
  const client = new Client(replaceDatabaseName(databaseUrl, "postgres"));
  try {
    await client.connect();
  } catch (error) {
    console.error(
      `PostgreSQL is not reachable at ${new URL(databaseUrl).host} (${String(error)}). Start it or set DATABASE_URL.`,
    );
    process.exit(1);
  }
  try {
    return (await client.query(sql, values)).rowCount;
  } finally {
    await client.end();
  }
}

/** Creates the database unless it exists, as a copy of templateUrl's when that is given. */
export async function ensureDatabase(databaseUrl: string, templateUrl?: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  if (await runMaintenanceQuery(databaseUrl, "SELECT FROM pg_database WHERE datname = $1", [name])) return;
  const template = templateUrl ? getDatabaseName(templateUrl) : "template0";
  await runMaintenanceQuery(
    databaseUrl,
    `CREATE DATABASE ${escapeIdentifier(name)} TEMPLATE ${escapeIdentifier(template)} ENCODING 'UTF8'`,
  );
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runMaintenanceQuery(
    databaseUrl,
    `DROP DATABASE IF EXISTS ${escapeIdentifier(getDatabaseName(databaseUrl))} WITH (FORCE)`,
  );
}
