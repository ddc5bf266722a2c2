import { sql } from 'kysely';

import type { Database } from '../Database';
import type { Migration } from './migrations';

/** The database was written by a newer build. It is left untouched. */
export class NewerDatabaseError extends Error {
  override readonly name = 'NewerDatabaseError';
}

/** Applies the missing `migrations` in one transaction, so that a failure leaves the previous format intact. */
export async function migrateDatabase(database: Database, migrations: readonly Migration[]): Promise<void> {
  const { rows } = await sql<{ user_version: number }>`PRAGMA user_version`.execute(database);
  const formatVersion = rows[0]?.user_version ?? 0;
  if (formatVersion === migrations.length) return;
  if (formatVersion > migrations.length) {
    throw new NewerDatabaseError(`formatVersion ${formatVersion} exceeds the supported version ${migrations.length}`);
  }

  await database.transaction().execute(async (transaction) => {
    for (const statement of migrations.slice(formatVersion).flat()) await sql.raw(statement).execute(transaction);
    await sql`PRAGMA user_version = ${sql.lit(migrations.length)}`.execute(transaction);
  });
}
