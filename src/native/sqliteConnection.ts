import { once } from 'es-toolkit';
import { openDatabaseAsync } from 'expo-sqlite';

import type { SqliteConnection } from '../platform/SqliteConnection';

const DATABASE_FILE_NAME = 'field-service.db';

/** Opens the database file with the first statement. iOS binds every number as REAL, Android an integer as INTEGER. */
export function createSqliteConnection(): SqliteConnection {
  const openDatabase = once(() => openDatabaseAsync(DATABASE_FILE_NAME));

  return {
    async executeStatement(sql, parameters) {
      const database = await openDatabase();
      return database.getAllAsync(sql, [...parameters]);
    },
  };
}
