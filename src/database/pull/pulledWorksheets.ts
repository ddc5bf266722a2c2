import { difference } from 'es-toolkit';

import type { Choice, FieldValues } from '../../domain/field';
import { mergePulledValues } from '../../domain/merge/mergePulledValues';
import type { TaskId } from '../../domain/task';
import { getWorksheetId } from '../../domain/worksheet/worksheet';
import type { Crypto } from '../../platform/Crypto';
import type { Database } from '../Database';
import { decodeJson, encodeJson, type Json } from '../tables/columnTypes';
import { selectValues, upsertRows } from './bulkStatements';
import { matchRecords } from './matchRecords';

/** The worksheets that the server has for `taskIds` and one template. */
export interface WorksheetListing {
  templateId: string;
  taskIds: TaskId[];
  /** The keys of the template's one2many fields. */
  tableKeys: string[];
  worksheets: {
    taskId: TaskId;
    values: FieldValues;
    rows: { serverId: number; fieldKey: string; values: FieldValues }[];
  }[];
}

function encodeMergedValues(storedJson: Json<FieldValues> | undefined, serverValues: FieldValues): Json<FieldValues> {
  const serverJson = encodeJson(serverValues);
  if (!storedJson || storedJson === serverJson) return serverJson;
  return encodeJson(mergePulledValues(decodeJson(storedJson), serverValues));
}

/** Stores the server's answers. A worksheet that the server lacks is emptied, and deleted unless it is signed or unsynced. */
export async function replaceWorksheets(transaction: Database, listing: WorksheetListing): Promise<void> {
  const { templateId, taskIds, worksheets } = listing;
  const storedRows = await transaction
    .selectFrom('worksheet')
    .select(['taskId', 'fieldValues'])
    .where('templateId', '=', templateId)
    .execute();
  const storedJsonByTask = new Map(storedRows.map(({ taskId, fieldValues }) => [taskId, fieldValues]));
  const rows = worksheets.map(({ taskId, values }) => ({
    id: getWorksheetId(taskId, templateId),
    taskId,
    templateId,
    fieldValues: encodeMergedValues(storedJsonByTask.get(taskId), values),
  }));

  await upsertRows(transaction, 'worksheet', rows);

  const missingTaskIds = difference(
    taskIds,
    worksheets.map(({ taskId }) => taskId),
  ).filter((taskId) => storedJsonByTask.has(taskId));
  if (missingTaskIds.length === 0) return;
  const missingIds = selectValues(missingTaskIds.map((taskId) => getWorksheetId(taskId, templateId)));
  await transaction
    .updateTable('worksheet')
    .set({ fieldValues: encodeJson({}) })
    .where('id', 'in', missingIds)
    .execute();
  await transaction
    .deleteFrom('worksheet')
    .where('id', 'in', missingIds)
    .where('taskId', 'not in', transaction.selectFrom('outboxOperation').select('taskId'))
    .where('taskId', 'not in', transaction.selectFrom('signature').select('taskId'))
    .execute();
}

export async function replaceWorksheetRows(
  transaction: Database,
  crypto: Crypto,
  { templateId, taskIds, tableKeys, worksheets }: WorksheetListing,
): Promise<void> {
  const worksheetIds = taskIds.map((taskId) => getWorksheetId(taskId, templateId));

  // Each table has its own model, so a server id is unique only within it.
  for (const fieldKey of tableKeys) {
    const storedRows = await transaction
      .selectFrom('worksheetRow')
      .selectAll()
      .where('worksheetId', 'in', selectValues(worksheetIds))
      .where('fieldKey', '=', fieldKey)
      .execute();
    const pulledRows = worksheets.flatMap(({ taskId, rows }) =>
      rows.filter((row) => row.fieldKey === fieldKey).map((row) => ({ ...row, taskId })),
    );
    const { pairs, deletedIds } = await matchRecords(transaction, 'worksheetRow', storedRows, pulledRows);
    const rows = pairs.map(({ pulled: { taskId, serverId, values }, stored }) => ({
      id: stored?.id ?? crypto.createUuid(),
      taskId,
      serverId,
      worksheetId: getWorksheetId(taskId, templateId),
      fieldKey,
      fieldValues: encodeMergedValues(stored?.fieldValues, values),
    }));
    await transaction.deleteFrom('worksheetRow').where('id', 'in', selectValues(deletedIds)).execute();
    await upsertRows(transaction, 'worksheetRow', rows);
  }
}

export async function storeChoices(
  database: Database,
  { templateId, fieldPath }: { templateId: string; fieldPath: string },
  choices: Choice[],
): Promise<void> {
  await upsertRows(database, 'choiceList', [{ templateId, fieldPath, choices: encodeJson(choices) }]);
}
