import { sql } from 'kysely';

import type { TaskId } from '../domain/task';
import type { WorksheetTemplate } from '../domain/worksheet/template';
import { getWorksheetId, type Worksheet, type WorksheetRow } from '../domain/worksheet/worksheet';
import type { Database } from './Database';
import { enqueueOperation } from './outbox/operations';
import { decodeJson, encodeJson } from './tables/columnTypes';

export async function findWorksheet(database: Database, worksheetId: string): Promise<Worksheet | null> {
  const row = await database.selectFrom('worksheet').selectAll().where('id', '=', worksheetId).executeTakeFirst();
  if (!row) return null;
  const { fieldValues, ...worksheet } = row;
  return { ...worksheet, values: decodeJson(fieldValues) };
}

/** Lists the one2many rows of every worksheet of a task in creation order, tombstones included. */
export async function listWorksheetRows(database: Database, taskId: TaskId): Promise<WorksheetRow[]> {
  const rows = await database
    .selectFrom('worksheetRow')
    .selectAll()
    .where('taskId', '=', taskId)
    .orderBy(sql`rowid`)
    .execute();
  return rows.map(({ fieldValues, ...row }) => ({ ...row, values: decodeJson(fieldValues) }));
}

/** Creates the task's worksheet unless it exists, and ties it to the version of `template` unless it has one. */
export async function startWorksheet(
  transaction: Database,
  taskId: TaskId,
  template: WorksheetTemplate,
): Promise<void> {
  const { id: templateId, version: templateVersion } = template;
  await transaction
    .insertInto('worksheet')
    .values({
      id: getWorksheetId(taskId, templateId),
      taskId,
      templateId,
      templateVersion,
      fieldValues: encodeJson({}),
    })
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet({ templateVersion }).where('worksheet.templateVersion', 'is', null),
    )
    .execute();
}

/** Inserts `row` and queues its creation. */
export async function insertWorksheetRow(
  transaction: Database,
  { values, ...row }: Omit<WorksheetRow, 'serverId'>,
): Promise<void> {
  await transaction
    .insertInto('worksheetRow')
    .values({ ...row, fieldValues: encodeJson(values) })
    .execute();
  await enqueueOperation(transaction, { entityType: 'worksheetRow', entityId: row.id, taskId: row.taskId }, 'create');
}
