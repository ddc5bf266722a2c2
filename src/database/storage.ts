import { sql } from 'kysely';

import type { Database } from './Database';

export async function getDatabaseByteCount(database: Database): Promise<number> {
  const { byteCount } = await database
    .selectNoFrom(sql<number>`(SELECT page_count * page_size FROM pragma_page_count, pragma_page_size)`.as('byteCount'))
    .executeTakeFirstOrThrow();
  return byteCount;
}

/** Empties every table, the outbox included. */
export async function deleteAllRows(transaction: Database): Promise<void> {
  const { rows } = await sql<{ name: string }>`
    SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite%'
  `.execute(transaction);
  // An outbox operation restricts the deletion of its task.
  await transaction.deleteFrom('outboxOperation').execute();
  for (const { name } of rows) await sql`DELETE FROM ${sql.table(name)}`.execute(transaction);
}

/** Removes deleted rows from the free pages and the write-ahead log, where they would stay readable. */
export async function compactDatabase(database: Database): Promise<void> {
  await sql`VACUUM`.execute(database);
  await sql`PRAGMA wal_checkpoint(TRUNCATE)`.execute(database);
}
