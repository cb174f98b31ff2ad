import type { SqliteDatabase } from "@kickwatt/client/src/ports/SqliteDatabase";

/** Returns database with writes that fail, as on a full disk, while isStorageFull returns true. */
export function addStorageSwitch(database: SqliteDatabase, isStorageFull: () => boolean): SqliteDatabase {
  return {
    execAsync: (sql) => database.execAsync(sql),
    getAllAsync: (sql, values) => database.getAllAsync(sql, values),
    async runAsync(sql, values) {
      if (isStorageFull()) throw new Error("SQLITE_FULL: database or disk is full");
      return database.runAsync(sql, values);
    },
  };
}
