import { findTemplate } from '../../database/templates';
import { findWorksheet } from '../../database/worksheets';
import { isValueEmpty } from '../../domain/merge/isValueEmpty';
import type { Task } from '../../domain/task';
import { listTemplateFields } from '../../domain/worksheet/template';
import { getWorksheetId } from '../../domain/worksheet/worksheet';
import type { SyncContext } from '../SyncContext';

/** Creates the worksheet of a technician who accepted its default answers, since no edit has queued it. */
export async function createDefaultWorksheet(
  { database, gateway }: SyncContext,
  { id, templateId }: Task,
): Promise<void> {
  if (templateId === null || (await findWorksheet(database, getWorksheetId(id, templateId)))) return;
  const storedTemplate = await findTemplate(database, templateId);
  if (!storedTemplate || listTemplateFields(storedTemplate).every((field) => isValueEmpty(field, field.defaultValue)))
    return;

  const [template] = await gateway.readTemplates([templateId], [storedTemplate]);
  if (template?.loadError === null) await gateway.openWorksheet(id, template);
}
