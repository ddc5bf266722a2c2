import type { TaskId } from '../domain/task';
import type { FilterableChoice } from '../domain/worksheet/choices';
import { mergeTemplateVersions } from '../domain/worksheet/mergeTemplateVersions';
import type { WorksheetTemplate } from '../domain/worksheet/template';
import { getWorksheetId } from '../domain/worksheet/worksheet';
import { evaluateWorksheet, type WorksheetData, type WorksheetState } from '../domain/worksheet/worksheetState';
import type { Database } from './Database';
import { addSyncStates } from './outbox/syncStates';
import { findSignature } from './signatures';
import { decodeJson } from './tables/columnTypes';
import { getTask } from './tasks';
import { findTemplate } from './templates';
import { findWorksheet, listWorksheetRows } from './worksheets';

/** For a task without a worksheet, the state has no `template` and blocks nothing. */
export async function getWorksheetState(database: Database, taskId: TaskId): Promise<WorksheetState> {
  return evaluateWorksheet(await getWorksheetData(database, taskId));
}

export async function getWorksheetData(database: Database, taskId: TaskId): Promise<WorksheetData> {
  const task = await getTask(database, taskId);
  const signature = (await findSignature(database, taskId))?.file ?? task.signature;
  if (task.templateId === null) return { worksheetId: null, template: null, values: {}, rows: [], signature };

  const worksheetId = getWorksheetId(taskId, task.templateId);
  const worksheet = await findWorksheet(database, worksheetId);
  const rows = (await listWorksheetRows(database, taskId)).filter((row) => row.worksheetId === worksheetId);
  return {
    worksheetId,
    template: await findEffectiveTemplate(database, task.templateId, worksheet?.templateVersion ?? null),
    values: worksheet?.values ?? {},
    rows: await addSyncStates(database, { entityType: 'worksheetRow', taskId }, rows),
    signature,
  };
}

/** @param fieldPath A field's key, or `<one2many key>.<column key>`. */
export async function listFieldChoices(
  database: Database,
  templateId: string,
  fieldPath: string,
): Promise<FilterableChoice[]> {
  const row = await database
    .selectFrom('choiceList')
    .select('choices')
    .where('templateId', '=', templateId)
    .where('fieldPath', '=', fieldPath)
    .executeTakeFirst();
  return row ? decodeJson(row.choices) : [];
}

async function findEffectiveTemplate(
  database: Database,
  templateId: string,
  startedVersion: string | null,
): Promise<WorksheetTemplate | null> {
  const current = await findTemplate(database, templateId);
  if (startedVersion === null || startedVersion === current?.version) return current;
  const started = await findTemplate(database, templateId, startedVersion);
  return started && current ? mergeTemplateVersions(started, current) : (started ?? current);
}
