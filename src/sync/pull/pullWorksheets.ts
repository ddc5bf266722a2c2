import { setLastSyncTime } from '../../database/account';
import { reapplyFieldEdits } from '../../database/outbox/reapplyFieldEdits';
import { replaceWorksheetRows, replaceWorksheets, storeChoices } from '../../database/pull/pulledWorksheets';
import type { Task } from '../../domain/task';
import { MAX_CHOICE_COUNT } from '../../domain/worksheet/choices';
import { listTemplateFields, type TemplateField, type WorksheetTemplate } from '../../domain/worksheet/template';
import { settleAll } from '../settleAll';
import type { SyncRun } from '../SyncRun';
import { ignoreRejection } from './ignoreRejection';
import { pullNewTemplates } from './pullTemplates';

/** Stores the templates, answers and choices of `tasks`. After it the app is usable, so it sets `lastSyncAt`. */
export async function pullWorksheets(run: SyncRun, tasks: Task[]): Promise<void> {
  run.reportProgress('templates');
  const templates = await pullNewTemplates(run, tasks);
  const loadedTemplates = templates.filter(({ loadError }) => loadError === null);
  await settleAll([
    ...loadedTemplates.map((template) => pullAnswers(run, template, tasks)),
    ...loadedTemplates.map((template) => pullChoices(run, template)),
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

function listChoiceFields(template: WorksheetTemplate): { fieldPath: string; field: TemplateField }[] {
  return listTemplateFields(template)
    .flatMap((field) => [
      { fieldPath: field.key, field },
      ...(field.columns ?? []).map((column) => ({ fieldPath: `${field.key}.${column.key}`, field: column })),
    ])
    .filter(({ field }) => field.isWritable && (field.type === 'many2one' || field.type === 'many2many'));
}

async function pullChoices({ database, gateway }: SyncRun, template: WorksheetTemplate): Promise<void> {
  const pulls = listChoiceFields(template).map(async ({ fieldPath, field }) => {
    const choices = await gateway.listChoices(field, MAX_CHOICE_COUNT).catch(ignoreRejection);
    await storeChoices(database, { templateId: template.id, fieldPath }, choices ?? []);
  });
  await settleAll(pulls);
}
