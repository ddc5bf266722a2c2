import { memoize, merge, once, pick } from 'es-toolkit';
import { z } from 'zod';

import type { WorksheetTemplate } from '../../domain/worksheet/template';
import type { OdooClient } from '../client/OdooClient';
import { readRoute } from '../client/sendRpc';
import { parseFormView } from '../formView/parseFormView';
import type { GatewayContext } from '../GatewayContext';
import { RejectedError } from '../OdooError';
import { callMethod } from '../orm/callMethod';
import { INCLUDE_ARCHIVED, searchRecords } from '../orm/searchRecords';
import { allowEmpty, reference } from '../orm/valueSchemas';
import { addDefaultValues } from './addDefaultValues';

const templateSchema = z.object({ id: z.number(), name: z.string(), action_id: allowEmpty(reference) });

/** Odoo 17 has no `fields` level. */
const modelSchema = z.union([
  z.object({ fields: z.looseObject({}) }),
  z.looseObject({}).transform((fields) => ({ fields })),
]);

const viewsSchema = z.object({
  views: z.object({ form: z.object({ arch: z.string() }) }),
  models: z.record(z.string(), modelSchema),
});

type TemplateRecord = z.infer<typeof templateSchema>;

export async function readTemplates(
  context: GatewayContext,
  templateIds: string[],
  storedTemplates: WorksheetTemplate[],
): Promise<WorksheetTemplate[]> {
  const knownTemplates = storedTemplates.filter((template) => template.loadError === null);
  const unknownIds = templateIds.filter((id) => !knownTemplates.some((template) => template.id === id));
  const listRecordsOnce = once(() =>
    searchRecords(
      context.client,
      { model: 'worksheet.template', domain: [['id', 'in', unknownIds.map(Number)]], context: INCLUDE_ARCHIVED },
      templateSchema,
    ),
  );

  return Promise.all(
    templateIds.map(async (id) => {
      try {
        const knownTemplate = knownTemplates.find((template) => template.id === id);
        return await readLayout(
          context,
          knownTemplate ?? (await discoverTemplate(context, id, await listRecordsOnce())),
        );
      } catch (error) {
        return { id, name: '', version: '', answerModel: null, sections: [], loadError: getLoadError(error) };
      }
    }),
  );
}

/** A technician cannot read `ir.model`, so the name of the answer model comes from the template's window action. */
async function discoverTemplate(
  { client }: GatewayContext,
  id: string,
  records: TemplateRecord[],
): Promise<WorksheetTemplate> {
  const record = records.find((candidate) => String(candidate.id) === id);
  if (!record?.action_id) throw new RangeError(`worksheet.template ${id} is unreadable or has no action_id`);
  const action = await readRoute(
    client,
    '/web/action/load',
    { action_id: record.action_id.id },
    z.object({ res_model: z.string() }),
  );
  return { id, name: record.name, version: '', answerModel: action.res_model, sections: [], loadError: null };
}

/** Returns `template` itself when its view and its fields are unchanged. */
async function readLayout(context: GatewayContext, template: WorksheetTemplate): Promise<WorksheetTemplate> {
  const model = template.answerModel ?? '';
  const call = { model, method: 'get_views', kwargs: { views: [[false, 'form']] } };
  const isNewTemplate = template.version === '';
  const getDependencies = memoize((modelName: string) => readDependencies(context.client, modelName));
  const [{ views, models }] = await Promise.all([
    callMethod(context.client, call, viewsSchema),
    // A new template is certain to need them, so this saves the first sync a round trip.
    isNewTemplate && getDependencies(model),
  ]);
  const { arch } = views.form;
  const version = await context.crypto.computeSha1(new TextEncoder().encode(JSON.stringify([arch, models])));
  if (version === template.version) return template;

  for (const [modelName, description] of Object.entries(models)) {
    merge(description.fields, pick(await getDependencies(modelName), Object.keys(description.fields)));
  }
  const layout = parseFormView({ arch, fields: models[model]?.fields ?? {}, models, userId: context.account.userId });
  return { ...template, version, ...(await addDefaultValues(context.client, model, layout)) };
}

/** `get_views` leaves out `depends`, the only sign of a computed field that is stored and not read-only. */
function readDependencies(client: OdooClient, model: string): Promise<Record<string, unknown>> {
  return callMethod(client, { model, method: 'fields_get', kwargs: { attributes: ['depends'] } }, z.looseObject({}));
}

/** Rethrows an error that does not concern the template itself. */
function getLoadError(error: unknown): string {
  if (error instanceof RangeError) return error.message;
  if (error instanceof RejectedError && error.rejection.reason === 'server') return error.rejection.message;
  throw error;
}
