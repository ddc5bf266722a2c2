export type SqliteValue = string | number | null;

/** One SQLite connection. The caller serializes statements and transactions. */
export interface SqliteConnection {
  /** Runs one statement and returns its rows. Rejects with SQLite's error, for example when the disk is full. */
  executeStatement(sql: string, parameters: readonly SqliteValue[]): Promise<unknown[]>;
}
