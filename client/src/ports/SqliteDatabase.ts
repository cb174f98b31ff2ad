export type SqliteValue = string | number | null;

/** The subset of expo-sqlite's handle that the app uses. */
export interface SqliteDatabase {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, values: SqliteValue[]): Promise<unknown>;
  getAllAsync(sql: string, values: SqliteValue[]): Promise<unknown[]>;
}
