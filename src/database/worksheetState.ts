import type { Task, TaskId } from '../domain/task';
import type { Timestamp } from '../domain/time';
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
export async function getWorksheetState(database: Database, taskId: TaskId, now: Timestamp): Promise<WorksheetState> {
  return evaluateWorksheet(await getWorksheetData(database, taskId), now);
}

export async function getWorksheetData(database: Database, taskId: TaskId): Promise<WorksheetData> {
  const task = await getTask(database, taskId);
  const signature = (await findSignature(database, taskId))?.file ?? task.signature;
  if (task.templateId === null) return { worksheetId: null, template: null, values: {}, rows: [], signature };
  return { ...(await getUnsignedData(database, taskId, task.templateId)), signature };
}

/** Lists the worksheets that the technician started with a template that `task` no longer has. */
export async function listReplacedWorksheets(
  database: Database,
  task: Task,
  now: Timestamp,
): Promise<WorksheetState[]> {
  const startedWorksheets = await database
    .selectFrom('worksheet')
    .select('templateId')
    .where('taskId', '=', task.id)
    .where('templateVersion', 'is not', null)
    .execute();
  return Promise.all(
    startedWorksheets
      .filter(({ templateId }) => templateId !== task.templateId)
      .map(async ({ templateId }) => evaluateWorksheet(await getUnsignedData(database, task.id, templateId), now)),
  );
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

async function getUnsignedData(database: Database, taskId: TaskId, templateId: string): Promise<WorksheetData> {
  const worksheetId = getWorksheetId(taskId, templateId);
  const worksheet = await findWorksheet(database, worksheetId);
  const rows = (await listWorksheetRows(database, taskId)).filter((row) => row.worksheetId === worksheetId);
  return {
    worksheetId,
    template: await findEffectiveTemplate(database, templateId, worksheet?.templateVersion ?? null),
    values: worksheet?.values ?? {},
    rows: await addSyncStates(database, { entityType: 'worksheetRow', taskId }, rows),
    signature: null,
  };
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
