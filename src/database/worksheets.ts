import { sql } from 'kysely';

import type { Worksheet, WorksheetRow } from '../domain/worksheet/worksheet';
import type { Database } from './Database';
import { decodeJson } from './tables/columnTypes';

export async function findWorksheet(database: Database, worksheetId: string): Promise<Worksheet | null> {
  const row = await database.selectFrom('worksheet').selectAll().where('id', '=', worksheetId).executeTakeFirst();
  if (!row) return null;
  const { fieldValues, ...worksheet } = row;
  return { ...worksheet, values: decodeJson(fieldValues) };
}

/** Lists the one2many rows of every worksheet of a task in creation order, tombstones included. */
export async function listWorksheetRows(database: Database, taskId: string): Promise<WorksheetRow[]> {
  const rows = await database
    .selectFrom('worksheetRow')
    .selectAll()
    .where('taskId', '=', taskId)
    .orderBy(sql`rowid`)
    .execute();
  return rows.map(({ fieldValues, ...row }) => ({ ...row, values: decodeJson(fieldValues) }));
}
