import { Kysely, SqliteAdapter, SqliteIntrospector, SqliteQueryCompiler } from 'kysely';

import type { SqliteConnection } from '../platform/SqliteConnection';
import { createDriver } from './createDriver';
import type { Database, Tables } from './Database';
import { migrateDatabase } from './migrations/migrateDatabase';
import { MIGRATIONS } from './migrations/migrations';

const PRAGMAS = [
  // It has no effect after journal_mode. Large pages take fewer writes for the catalogue.
  'page_size = 16384',
  'journal_mode = WAL',
  // With NORMAL, an empty battery could undo a commit that the screen reported as saved.
  'synchronous = FULL',
  'foreign_keys = ON',
];

export interface OpenedDatabase {
  database: Database;
  /** Calls `listener` after every write. Returns a function that removes it. */
  addDatabaseListener(listener: () => void): () => void;
}

/** Opens and migrates the database. Rejects with `NewerDatabaseError` for the format of a newer build. */
export async function openDatabase(connection: SqliteConnection): Promise<OpenedDatabase> {
  const listeners = new Set<() => void>();
  const database = new Kysely<Tables>({
    dialect: {
      createAdapter: () => new SqliteAdapter(),
      createDriver: () => createDriver(connection, () => listeners.forEach((listener) => listener())),
      createIntrospector: (kysely) => new SqliteIntrospector(kysely),
      createQueryCompiler: () => new SqliteQueryCompiler(),
    },
  });
  for (const pragma of PRAGMAS) await connection.executeStatement(`PRAGMA ${pragma}`, []);
  await migrateDatabase(database, MIGRATIONS);

  return {
    database,
    addDatabaseListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
