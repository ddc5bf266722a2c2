import { migrateDatabase, NewerDatabaseError } from '../../src/database/migrations/migrateDatabase';
import { MIGRATIONS } from '../../src/database/migrations/migrations';
import { openDatabase } from '../../src/database/openDatabase';
import { dumpDatabase } from './dumpDatabase';
import { loadSavedDatabase } from './openSavedPhone';

test('a failed migration leaves the format, the schema and every row as they were', async () => {
  const connection = await loadSavedDatabase(MIGRATIONS.length);
  const { database } = await openDatabase(connection);
  const savedDump = await dumpDatabase(connection);
  const laterMigrations = [
    ['DELETE FROM outboxOperation', 'ALTER TABLE note DROP COLUMN text'],
    ['DROP TABLE timeEntry', 'DROP TABLE unknownTable'],
  ];

  await expect(migrateDatabase(database, [...MIGRATIONS, ...laterMigrations])).rejects.toThrow('unknownTable');

  expect(await dumpDatabase(connection)).toEqual(savedDump);
});

test('a database from a newer build is refused and left unchanged', async () => {
  const connection = await loadSavedDatabase(MIGRATIONS.length);
  await connection.executeStatement(`PRAGMA user_version = ${MIGRATIONS.length + 1}`, []);
  const savedDump = await dumpDatabase(connection);

  await expect(openDatabase(connection)).rejects.toThrow(NewerDatabaseError);

  expect(await dumpDatabase(connection)).toEqual(savedDump);
});
