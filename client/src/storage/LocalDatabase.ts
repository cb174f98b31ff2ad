import { z } from "zod";
import type { SqliteDatabase, SqliteValue } from "../ports/SqliteDatabase";
import { SQLITE_MIGRATIONS } from "./sqliteMigrations";

const versionRowsSchema = z.tuple([z.object({ user_version: z.int() })]);

async function migrateDatabase(database: SqliteDatabase): Promise<SqliteDatabase> {
  await database.execAsync("PRAGMA journal_mode = WAL; PRAGMA busy_timeout = 5000; PRAGMA foreign_keys = ON");
  const [{ user_version: version }] = versionRowsSchema.parse(
    await database.getAllAsync("PRAGMA user_version", []),
  );
  for (const [index, migration] of SQLITE_MIGRATIONS.entries()) {
    if (index >= version) {
      await database.execAsync(`BEGIN; ${migration} PRAGMA user_version = ${index + 1}; COMMIT`);
    }
  }
  return database;
}

/** The schema of a TEXT column that holds JSON. */
export function createJsonColumnSchema<Schema extends z.ZodType>(schema: Schema) {
  return z.string().transform((text) => schema.parse(JSON.parse(text)));
}

/** The phone's SQLite database. Each call waits until it is open and migrated. */
export class LocalDatabase {
  private readonly connection: Promise<SqliteDatabase>;

  constructor(openDatabase: () => Promise<SqliteDatabase>) {
    this.connection = openDatabase().then(migrateDatabase);
  }

  async runStatement(sql: string, values: SqliteValue[]): Promise<void> {
    await (await this.connection).runAsync(sql, values);
  }

  async queryRows<RowSchema extends z.ZodType>(
    rowSchema: RowSchema,
    sql: string,
    values: SqliteValue[],
  ): Promise<z.infer<RowSchema>[]> {
    return z.array(rowSchema).parse(await (await this.connection).getAllAsync(sql, values));
  }
}
