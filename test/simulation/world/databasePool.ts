import { attempt } from 'es-toolkit';
import { Database, type Statement } from 'node-sqlite3-wasm';

import type { SqliteValue } from '../../../src/platform/SqliteConnection';

/** Real SQLite in memory. Weeks reuse it, since preparing the statements takes longer than running them. */
export interface PooledDatabase {
  executeStatement(sql: string, parameters: readonly SqliteValue[]): unknown[];
  /** Undoes an open transaction, as SQLite does after the end of a process. */
  rollBack(): void;
  /** Deletes every row and returns the database to the pool. */
  release(): void;
}

const idleDatabases: PooledDatabase[] = [];

export function acquireDatabase(): PooledDatabase {
  return idleDatabases.pop() ?? createPooledDatabase();
}

function createPooledDatabase(): PooledDatabase {
  const database = new Database();
  const statements = new Map<string, Statement>();

  const pooledDatabase: PooledDatabase = {
    executeStatement(sql, parameters) {
      // SQLite evaluates some pragmas when it prepares them.
      if (sql.startsWith('PRAGMA')) return database.all(sql);
      const statement = statements.get(sql) ?? database.prepare(sql);
      statements.set(sql, statement);
      try {
        return statement.all([...parameters]);
      } catch (error) {
        // The library cannot reuse a failed statement, and `finalize` throws its error again.
        statements.delete(sql);
        attempt(() => statement.finalize());
        throw error;
      }
    },
    rollBack() {
      if (database.inTransaction) database.exec('ROLLBACK');
    },
    release() {
      pooledDatabase.rollBack();
      const tables = database.all(
        "SELECT name FROM pragma_table_list WHERE type = 'table' AND name NOT LIKE '%schema'",
      );
      database.exec(`PRAGMA foreign_keys = OFF; ${tables.map(({ name }) => `DELETE FROM ${name};`).join('')}`);
      idleDatabases.push(pooledDatabase);
    },
  };
  return pooledDatabase;
}
