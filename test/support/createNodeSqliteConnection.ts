import { Database } from 'node-sqlite3-wasm';

import type { SqliteConnection } from '../../src/platform/SqliteConnection';

export interface NodeSqliteConnection extends SqliteConnection {
  /** Frees the database. It lives in WebAssembly memory, which is not garbage collected. */
  close(): void;
}

/** Opens real SQLite, in memory unless `filePath` is given. */
export function createNodeSqliteConnection(filePath?: string): NodeSqliteConnection {
  const database = new Database(filePath);
  return {
    executeStatement: async (sql, parameters) => database.all(sql, [...parameters]),
    close: () => database.close(),
  };
}
