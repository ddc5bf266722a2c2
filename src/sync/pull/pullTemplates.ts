import { compact, isEqual, uniq } from 'es-toolkit';

import { getSetting, storeSetting } from '../../database/settings';
import { listCurrentTemplates, storeTemplate } from '../../database/templates';
import type { Task } from '../../domain/task';
import type { WorksheetTemplate } from '../../domain/worksheet/template';
import { isDailyRefreshDue } from '../isDailyRefreshDue';
import type { SyncRun } from '../SyncRun';
import { pullChoices } from './pullChoices';

/** Updates the templates that the phone has and their choices, which needs no task listing. */
export async function pullKnownTemplates(run: SyncRun): Promise<void> {
  const { clock, database, gateway } = run;
  const storedTemplates = await listCurrentTemplates(database);
  // A changed default value does not change a template's version, so once a day none is reused.
  const isReloadDue = isDailyRefreshDue(await getSetting(database, 'templatesReloadedAt'), clock.getTime());
  const templateIds = storedTemplates.map(({ id }) => id);
  const serverTemplates = await gateway.readTemplates(templateIds, isReloadDue ? [] : storedTemplates);
  // A failed read keeps the stored template, since the technician may be offline before the next one.
  const templates = serverTemplates.filter(({ loadError }) => loadError === null);

  const changedTemplates = templates.filter((template) => !storedTemplates.some((stored) => isEqual(stored, template)));
  await storeTemplates(run, changedTemplates);
  if (isReloadDue) await storeSetting(database, 'templatesReloadedAt', clock.getTime());
  await pullChoices(run, templates);
}

/** Stores and returns the templates of `tasks` that the phone lacks. */
export async function pullNewTemplates(run: SyncRun, tasks: Task[]): Promise<WorksheetTemplate[]> {
  const templateIds = uniq(compact(tasks.map(({ templateId }) => templateId)));
  const storedTemplates = await listCurrentTemplates(run.database);
  const newTemplateIds = templateIds.filter((templateId) => !storedTemplates.some(({ id }) => id === templateId));
  const newTemplates = await run.gateway.readTemplates(newTemplateIds, []);
  await storeTemplates(run, newTemplates);
  return newTemplates;
}

async function storeTemplates({ database }: SyncRun, templates: WorksheetTemplate[]): Promise<void> {
  for (const template of templates) {
    await database.transaction().execute((transaction) => storeTemplate(transaction, template));
  }
}
