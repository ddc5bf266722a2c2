import { memoize, merge, pick } from 'es-toolkit';
import { z } from 'zod';

import type { WorksheetTemplate } from '../../domain/worksheet/template';
import type { OdooClient } from '../client/OdooClient';
import { computeJsonHash } from '../computeJsonHash';
import { parseFormView } from '../formView/parseFormView';
import type { GatewayContext } from '../GatewayContext';
import { createFailedTemplate } from '../models/templateBuilders';
import { RejectedError } from '../OdooError';
import { callMethod } from '../orm/callMethod';
import { addDefaultValues } from './addDefaultValues';
import { createAnswerModelReader } from './createAnswerModelReader';
import { disableDeniedFields, listDeniedModels } from './deniedFields';

/** Odoo 17 has no `fields` level. */
const modelSchema = z.union([
  z.object({ fields: z.looseObject({}) }),
  z.looseObject({}).transform((fields) => ({ fields })),
]);

const viewsSchema = z.object({
  views: z.object({ form: z.object({ arch: z.string() }) }),
  models: z.record(z.string(), modelSchema),
});

export async function readTemplates(
  context: GatewayContext,
  templateIds: string[],
  storedTemplates: WorksheetTemplate[],
): Promise<WorksheetTemplate[]> {
  const knownTemplates = storedTemplates.filter((template) => template.loadError === null);
  const unknownIds = templateIds.filter((id) => !knownTemplates.some((template) => template.id === id));
  const readAnswerModel = createAnswerModelReader(context, unknownIds);

  async function readTemplate(id: string): Promise<WorksheetTemplate> {
    const knownTemplate = knownTemplates.find((template) => template.id === id);
    if (knownTemplate) return readLayout(context, knownTemplate);
    return readLayout(context, { ...(await readAnswerModel(id)), id, version: '', sections: [], loadError: null });
  }

  return Promise.all(
    templateIds.map((id) => readTemplate(id).catch((error) => createFailedTemplate(id, getLoadError(error)))),
  );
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
  const version = await computeJsonHash(context, [arch, models]);
  if (version === template.version) return template;

  for (const [modelName, description] of Object.entries(models)) {
    merge(description.fields, pick(await getDependencies(modelName), Object.keys(description.fields)));
  }
  const layout = parseFormView({ arch, fields: models[model]?.fields ?? {}, models, userId: context.account.userId });
  const [layoutWithDefaults, deniedModels] = await Promise.all([
    addDefaultValues(context.client, model, layout),
    listDeniedModels(context.client, layout),
  ]);
  return { ...template, version, ...disableDeniedFields(layoutWithDefaults, deniedModels) };
}

/** `get_views` leaves out `depends`, the only sign of a computed field that is stored and not read-only. */
function readDependencies(client: OdooClient, model: string): Promise<Record<string, unknown>> {
  return callMethod(client, { model, method: 'fields_get', kwargs: { attributes: ['depends'] } }, z.looseObject({}));
}

/** Rethrows an error that does not concern the template itself. */
function getLoadError(error: unknown): string {
  if (error instanceof RangeError) return error.message;
  if (!(error instanceof RejectedError)) throw error;
  return error.rejection.reason === 'server' ? error.rejection.message : error.message;
}
