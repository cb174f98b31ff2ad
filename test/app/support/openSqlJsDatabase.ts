import type { SqliteDatabase } from "@kickwatt/client/src/ports/SqliteDatabase";
import initSqlJs from "sql.js";

/** Real SQLite, in memory. */
export async function openSqlJsDatabase(): Promise<SqliteDatabase> {
  const database = new (await initSqlJs()).Database();
  return {
    async execAsync(sql) {
      database.exec(sql);
    },
    async runAsync(sql, values) {
      database.run(sql, values);
    },
    async getAllAsync(sql, values) {
      const [result] = database.exec(sql, values);
      return (
        result?.values.map((row) =>
          Object.fromEntries(result.columns.map((column, index) => [column, row[index]])),
        ) ?? []
      );
    },
  };
}
