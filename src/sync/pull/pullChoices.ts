import { memoize } from 'es-toolkit';

import { storeChoices } from '../../database/pull/pulledWorksheets';
import { MAX_CHOICE_COUNT } from '../../domain/worksheet/choices';
import { listTemplateFields, type TemplateField, type WorksheetTemplate } from '../../domain/worksheet/template';
import { settleAll } from '../settleAll';
import type { SyncRun } from '../SyncRun';
import { ignoreRejection } from './ignoreRejection';

interface ChoiceField {
  templateId: string;
  fieldPath: string;
  field: TemplateField;
}

function listChoiceFields(template: WorksheetTemplate): ChoiceField[] {
  return listTemplateFields(template)
    .flatMap((field) => [
      { fieldPath: field.key, field },
      ...(field.columns ?? []).map((column) => ({ fieldPath: `${field.key}.${column.key}`, field: column })),
    ])
    .filter(({ field }) => field.isWritable && !field.options && ['many2one', 'many2many'].includes(field.type))
    .map((choiceField) => ({ ...choiceField, templateId: template.id }));
}

/** Stores the records that the fields of `templates` can refer to. Fields with the same search share one request. */
export async function pullChoices({ database, gateway }: SyncRun, templates: WorksheetTemplate[]): Promise<void> {
  const listChoices = memoize(
    (field: TemplateField) => gateway.listChoices(field, MAX_CHOICE_COUNT).catch(ignoreRejection),
    {
      getCacheKey: ({ relation, domain, choiceFilters }) => JSON.stringify([relation, domain, choiceFilters]),
    },
  );
  const pulls = templates.flatMap(listChoiceFields).map(async (choiceField) => {
    await storeChoices(database, choiceField, (await listChoices(choiceField.field)) ?? []);
  });
  await settleAll(pulls);
}
