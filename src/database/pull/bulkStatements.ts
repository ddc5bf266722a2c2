import { chunk } from 'es-toolkit';
import { sql, type Insertable, type RawBuilder } from 'kysely';

import type { Database, Tables } from '../Database';

const ROWS_PER_STATEMENT = 500;

/** Returns the right operand of `IN` as one parameter, since SQLite limits the number of parameters. */
export function selectValues<Value extends string | number>(values: Value[]): RawBuilder<Value> {
  return sql<Value>`(SELECT value FROM json_each(${JSON.stringify(values)}))`;
}

/**
 * Inserts `rows`, or updates those that exist and differ. Unlike `REPLACE`, it triggers no `ON DELETE CASCADE`.
 * Every row must have the same keys.
 */
export async function upsertRows<Table extends keyof Tables>(
  transaction: Database,
  table: Table,
  rows: Insertable<Tables[Table]>[],
): Promise<void> {
  const [firstRow] = rows;
  if (!firstRow) return;
  const columnNames = Object.keys(firstRow);
  const columns = sql.join(columnNames.map((name) => sql.id(name)));
  const jsonValues = sql.join(columnNames.map((name) => sql`value ->> ${sql.lit(name)}`));
  const newValues = sql.join(columnNames.map((name) => sql.id('excluded', name)));

  for (const batch of chunk(rows, ROWS_PER_STATEMENT)) {
    // Without `WHERE true`, SQLite parses `ON CONFLICT` as a join condition.
    await sql`
      INSERT INTO ${sql.table(table)} (${columns})
      SELECT ${jsonValues} FROM json_each(${JSON.stringify(batch)}) WHERE true
      ON CONFLICT DO UPDATE SET (${columns}) = (${newValues}) WHERE (${columns}) IS NOT (${newValues})
    `.execute(transaction);
  }
}
