import { union } from 'es-toolkit';

import { setLastSyncTime } from '../../database/account';
import { reapplyFieldEdits } from '../../database/outbox/reapplyFieldEdits';
import { listUnansweredWrites, type UnansweredWrites } from '../../database/outbox/unansweredWrites';
import { replaceWorksheetRows, replaceWorksheets } from '../../database/pull/pulledWorksheets';
import { listCurrentTemplates } from '../../database/templates';
import type { Task, TaskId } from '../../domain/task';
import { listTemplateFields, type WorksheetTemplate } from '../../domain/worksheet/template';
import { getWorksheetId } from '../../domain/worksheet/worksheet';
import { settleAll } from '../settleAll';
import type { SyncRun } from '../SyncRun';
import { identifyRejectedCreates } from './identifyRejectedCreates';
import { ignoreRejection } from './ignoreRejection';
import { pullChoices } from './pullChoices';
import { pullNewTemplates } from './pullTemplates';

/** Stores the templates, answers and choices of `tasks`. After it the app is usable, so it sets `lastSyncAt`. */
export async function pullWorksheets(run: SyncRun, tasks: Task[]): Promise<void> {
  run.reportProgress('templates');
  const newTemplates = await pullNewTemplates(run, tasks);
  const templates = await listCurrentTemplates(run.database);
  const loadedTemplates = templates.filter(({ loadError }) => loadError === null);
  const unansweredWrites = await listUnansweredWrites(run.database);
  await settleAll([
    ...loadedTemplates.map((template) => pullAnswers(run, template, tasks, unansweredWrites)),
    pullChoices(run, newTemplates),
  ]);
  run.reportProgress('templates', { recordCount: templates.length, isComplete: true });
  await setLastSyncTime(run.database, run.clock.getTime());
}

/** A late write can change the answers to `template` after the office has given the task another one. */
function listUnansweredTaskIds(
  template: WorksheetTemplate,
  tasks: Task[],
  unansweredWrites: UnansweredWrites[],
): TaskId[] {
  return unansweredWrites
    .filter(
      ({ entityType, entityId, taskId }) =>
        entityType === 'worksheetRow' || entityId === getWorksheetId(taskId, template.id),
    )
    .map(({ taskId }) => taskId)
    .filter((taskId) => tasks.some(({ id }) => id === taskId));
}

async function pullAnswers(
  run: SyncRun,
  template: WorksheetTemplate,
  tasks: Task[],
  unansweredWrites: UnansweredWrites[],
): Promise<void> {
  const currentTaskIds = tasks.filter(({ templateId }) => templateId === template.id).map(({ id }) => id);
  const requestedTaskIds = union(currentTaskIds, listUnansweredTaskIds(template, tasks, unansweredWrites));
  const worksheets = await run.gateway.listWorksheets(template, requestedTaskIds).catch(ignoreRejection);
  if (!worksheets) return;
  const taskIds = union(
    currentTaskIds,
    worksheets.map(({ taskId }) => taskId),
  );

  const tableKeys = listTemplateFields(template).flatMap(({ key, type }) => (type === 'one2many' ? key : []));
  if (tableKeys.length > 0) await identifyRejectedCreates(run, 'worksheetRow', taskIds);
  const listing = { templateId: template.id, taskIds, tableKeys, worksheets };
  await run.database.transaction().execute(async (transaction) => {
    await replaceWorksheets(transaction, listing);
    await replaceWorksheetRows(transaction, run.crypto, listing);
    await reapplyFieldEdits(transaction);
  });
}
