import { Mutex } from 'es-toolkit';
import type { CompiledQuery, DatabaseConnection, Driver, QueryResult } from 'kysely';

import type { SqliteConnection, SqliteValue } from '../platform/SqliteConnection';

/**
 * Returns a Kysely driver that gives `connection` to one query or transaction at a time.
 * It calls `onChange` after each one that contained a statement other than a built `SELECT`.
 */
export function createDriver(connection: SqliteConnection, onChange: () => void): Driver {
  const mutex = new Mutex();
  let hasChanges = false;

  const databaseConnection: DatabaseConnection = {
    async executeQuery<Row>({ query, sql, parameters }: CompiledQuery): Promise<QueryResult<Row>> {
      hasChanges ||= query.kind !== 'SelectQueryNode';
      return { rows: (await connection.executeStatement(sql, parameters as SqliteValue[])) as Row[] };
    },
    streamQuery() {
      throw new Error('SqliteConnection does not support streamQuery');
    },
  };

  return {
    async init() {},
    async destroy() {},
    async acquireConnection() {
      await mutex.acquire();
      return databaseConnection;
    },
    async releaseConnection() {
      const shouldNotify = hasChanges;
      hasChanges = false;
      mutex.release();
      if (shouldNotify) onChange();
    },
    async beginTransaction() {
      await connection.executeStatement('BEGIN IMMEDIATE', []);
    },
    async commitTransaction() {
      await connection.executeStatement('COMMIT', []);
    },
    async rollbackTransaction() {
      // After SQLITE_FULL, SQLite has rolled back already. The error of a second rollback would hide the cause.
      await connection.executeStatement('ROLLBACK', []).catch(() => undefined);
    },
  };
}
