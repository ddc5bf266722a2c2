import type { SqliteConnection } from '../../src/platform/SqliteConnection';

interface DatabaseDump {
  formatVersion: number;
  /** The `CREATE` statements, tables first. */
  schema: string[];
  rowsByTable: Record<string, unknown[]>;
}

export async function dumpDatabase({ executeStatement }: SqliteConnection): Promise<DatabaseDump> {
  const [{ user_version: formatVersion }] = await executeStatement('PRAGMA user_version', []);
  const objects = await executeStatement(
    "SELECT type, name, sql FROM sqlite_schema WHERE sql IS NOT NULL ORDER BY type != 'table', name",
    [],
  );
  const rowsByTable = {};
  for (const { name } of objects.filter(({ type }) => type === 'table')) {
    rowsByTable[name] = await executeStatement(`SELECT * FROM ${name}`, []);
  }
  return { formatVersion, schema: objects.map(({ sql }) => sql.replace(/\s+/g, ' ')), rowsByTable };
}
