import { setLastSyncTime } from '../../database/account';
import { reapplyFieldEdits } from '../../database/outbox/reapplyFieldEdits';
import { replaceWorksheetRows, replaceWorksheets } from '../../database/pull/pulledWorksheets';
import { listCurrentTemplates } from '../../database/templates';
import type { Task } from '../../domain/task';
import { listTemplateFields, type WorksheetTemplate } from '../../domain/worksheet/template';
import { settleAll } from '../settleAll';
import type { SyncRun } from '../SyncRun';
import { ignoreRejection } from './ignoreRejection';
import { pullChoices } from './pullChoices';
import { pullNewTemplates } from './pullTemplates';

/** Stores the templates, answers and choices of `tasks`. After it the app is usable, so it sets `lastSyncAt`. */
export async function pullWorksheets(run: SyncRun, tasks: Task[]): Promise<void> {
  run.reportProgress('templates');
  const newTemplates = await pullNewTemplates(run, tasks);
  const templates = await listCurrentTemplates(run.database);
  const loadedTemplates = templates.filter(({ loadError }) => loadError === null);
  await settleAll([
    ...loadedTemplates.map((template) => pullAnswers(run, template, tasks)),
    pullChoices(run, newTemplates),
  ]);
  run.reportProgress('templates', { recordCount: templates.length, isComplete: true });
  await setLastSyncTime(run.database, run.clock.getTime());
}

async function pullAnswers(run: SyncRun, template: WorksheetTemplate, tasks: Task[]): Promise<void> {
  const taskIds = tasks.filter(({ templateId }) => templateId === template.id).map(({ id }) => id);
  const worksheets = await run.gateway.listWorksheets(template, taskIds).catch(ignoreRejection);
  if (!worksheets) return;

  const tableKeys = listTemplateFields(template).flatMap(({ key, type }) => (type === 'one2many' ? key : []));
  const listing = { templateId: template.id, taskIds, tableKeys, worksheets };
  await run.database.transaction().execute(async (transaction) => {
    await replaceWorksheets(transaction, listing);
    await replaceWorksheetRows(transaction, run.crypto, listing);
    await reapplyFieldEdits(transaction);
  });
}
