import { openDatabaseAsync } from "expo-sqlite";
import type { SqliteDatabase } from "../ports/SqliteDatabase";

export function openExpoDatabase(): Promise<SqliteDatabase> {
  // On Android, cached handles share one native object, which closes when any of them is garbage-collected.
  return openDatabaseAsync("kickwatt.db", { useNewConnection: true });
}
