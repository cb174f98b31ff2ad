import { hash } from "node:crypto";
import {
  DatabaseError,
  Pool,
  TypeOverrides,
  types,
  type PoolClient,
  type QueryResult,
  type QueryResultRow,
} from "pg";
import type { Logger } from "pino";

/** A pool, or one client inside a transaction. */
export type Queryable = Pool | PoolClient;

const CONNECTION_TIMEOUT_MS = 5000;

/** Returns rows in the API's representation: numbers, ISO 8601 timestamps and YYYY-MM-DD dates. */
function createTypeOverrides(): TypeOverrides {
  const overrides = new TypeOverrides();
  const parseTimestamp: (text: string) => Date = types.getTypeParser(types.builtins.TIMESTAMPTZ);
  overrides.setTypeParser(types.builtins.TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());
  overrides.setTypeParser(types.builtins.DATE, String);
  overrides.setTypeParser(types.builtins.INT8, Number);
  overrides.setTypeParser(types.builtins.NUMERIC, Number);
  return overrides;
}

export function createPool(databaseUrl: string, logger: Logger): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // JIT compilation takes longer than any query of this server runs.
    options: "-c jit=off",
    types: createTypeOverrides(),
  });
  // Without these listeners a dropped connection, idle or checked out, ends the process.
  const logConnectionError = (error: Error) => logger.warn({ err: error }, "PostgreSQL connection failed");
  pool.on("error", logConnectionError);
  pool.on("connect", (client) => client.on("error", logConnectionError));
  return pool;
}

export async function runTransaction<Result>(
  pool: Pool,
  runQueries: (client: PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    await client.query("BEGIN");
    const result = await runQueries(client);
    await client.query("COMMIT");
    return result;
  } catch (error) {
    await client.query("ROLLBACK");
    throw error;
  } finally {
    client.release();
  }
}

/** Waits for the lock and holds it until the transaction ends. */
export async function acquireAdvisoryLock(
  client: PoolClient,
  lockName: "account_deletion" | "point_compression" | "shared_counts",
): Promise<void> {
  await executeStatement(client, "SELECT pg_advisory_xact_lock(hashtext($1))", [lockName]);
}

/**
 * Runs sql as a prepared statement, because planning takes as long as running most of this server's queries. A
 * connection keeps each distinct sql until it closes, so data belongs in values and never in sql.
 */
export function executeStatement<Row extends QueryResultRow>(
  db: Queryable,
  sql: string,
  values: unknown[] = [],
): Promise<QueryResult<Row>> {
  return db.query<Row>({ name: hash("sha1", sql), text: sql, values });
}

export async function queryRows<Row extends QueryResultRow>(
  db: Queryable,
  sql: string,
  values: unknown[] = [],
): Promise<Row[]> {
  return (await executeStatement<Row>(db, sql, values)).rows;
}

/** Plans sql for these values. A prepared plan would also serve a null cursor, so it could not seek to a later page. */
export async function queryPageRows<Row extends QueryResultRow>(
  db: Queryable,
  sql: string,
  values: unknown[],
): Promise<Row[]> {
  return (await db.query<Row>(sql, values)).rows;
}

export async function queryOptionalRow<Row extends QueryResultRow>(
  db: Queryable,
  sql: string,
  values: unknown[] = [],
): Promise<Row | null> {
  const [row] = await queryRows<Row>(db, sql, values);
  return row ?? null;
}

/** For a statement that always returns a row. */
export async function queryRow<Row extends QueryResultRow>(
  db: Queryable,
  sql: string,
  values: unknown[] = [],
): Promise<Row> {
  const row = await queryOptionalRow<Row>(db, sql, values);
  if (!row) throw new Error(`Expected a row from: ${sql}`);
  return row;
}

/** True when the SELECT in sql returns a row. */
export async function queryExists(db: Queryable, sql: string, values: unknown[]): Promise<boolean> {
  return (await queryRow<{ exists: boolean }>(db, `SELECT EXISTS (${sql})`, values)).exists;
}

export function isConstraintViolation(error: unknown, constraintName: string): boolean {
  return error instanceof DatabaseError && error.constraint === constraintName;
}
