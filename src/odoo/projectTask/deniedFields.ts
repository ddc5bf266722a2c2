import { compact, uniq } from 'es-toolkit';

import {
  listTemplateFields,
  mapTemplateFields,
  type TemplateField,
  type TemplateLayout,
} from '../../domain/worksheet/template';
import type { OdooClient } from '../client/OdooClient';
import { ACCESS_ERROR, catchExceptions } from '../client/rpcErrors';
import { createTemplateField } from '../models/templateBuilders';
import { countRecords } from '../orm/searchRecords';

/**
 * Without read access to its related model, a many2many or one2many field fails every read of the worksheet, and a
 * required many2one field has no choices with which to answer it.
 */
function needsRelatedModel({ type, required }: TemplateField): boolean {
  return type === 'many2many' || type === 'one2many' || (type === 'many2one' && required !== false);
}

/** Lists the models that the fields and columns of `layout` need and that the user cannot read. */
export async function listDeniedModels(client: OdooClient, layout: TemplateLayout): Promise<string[]> {
  const fields = listTemplateFields(layout).flatMap((field) => [field, ...(field.columns ?? [])]);
  const models = uniq(compact(fields.filter(needsRelatedModel).map((field) => field.relation)));
  const probes = models.map(async (model) => {
    const count = await catchExceptions([ACCESS_ERROR], countRecords(client, model, [['id', '=', 1]]));
    return count === null ? model : null;
  });
  return compact(await Promise.all(probes));
}

/** Gives the fields and columns that need one of `deniedModels` the type `unsupported`. */
export function disableDeniedFields(layout: TemplateLayout, deniedModels: string[]): TemplateLayout {
  function disableIfDenied(field: TemplateField): TemplateField {
    const { key, label, invisible, relation = '', columns } = field;
    if (needsRelatedModel(field) && deniedModels.includes(relation)) {
      return createTemplateField({ key, label, invisible, type: 'unsupported', readonly: true, isWritable: false });
    }
    return { ...field, columns: columns?.map(disableIfDenied) };
  }
  return mapTemplateFields(layout, disableIfDenied);
}
