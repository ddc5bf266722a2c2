import { z } from 'zod';

import type { FieldValue } from '../../domain/field';
import {
  listTemplateFields,
  mapTemplateFields,
  type TemplateField,
  type TemplateLayout,
} from '../../domain/worksheet/template';
import type { OdooClient } from '../client/OdooClient';
import { parseResponseValue } from '../client/parseResponseValue';
import { ACCESS_ERROR, catchExceptions } from '../client/rpcErrors';
import { callMethod } from '../orm/callMethod';
import { decodeValue } from '../orm/fieldCodec';
import { searchNestedRecords } from '../orm/searchNestedRecords';
import type { Domain } from '../orm/searchRecords';
import { NAME_SPECIFICATION, namedRecord } from '../orm/valueSchemas';

/** `default_get` gives a many2one as an id, and a many2many as commands that replace the links. */
const relatedIdsSchema = z.union([
  z.number().transform((id) => [id]),
  z
    .array(z.tuple([z.number(), z.unknown(), z.array(z.number())]))
    .transform((commands) => commands.flatMap(([, , ids]) => ids)),
]);

/** Sets the `defaultValue` of every writable field and column of `layout`, whose fields belong to `model`. */
export async function addDefaultValues(
  client: OdooClient,
  model: string,
  layout: TemplateLayout,
): Promise<TemplateLayout> {
  const fields = await addFieldDefaults(client, model, listTemplateFields(layout));
  const fieldsByKey = new Map(fields.map((field) => [field.key, field]));
  return mapTemplateFields(layout, (field) => {
    const { defaultValue, columns } = fieldsByKey.get(field.key) ?? field;
    return { ...field, defaultValue, columns };
  });
}

async function addFieldDefaults(client: OdooClient, model: string, fields: TemplateField[]): Promise<TemplateField[]> {
  const fieldNames = fields.filter((field) => field.isWritable).map((field) => field.key);
  const defaults = await callMethod(client, { model, method: 'default_get', args: [fieldNames] }, z.looseObject({}));
  return Promise.all(
    fields.map(async (field) => {
      const { key, relation, columns } = field;
      if (relation && columns) return { ...field, columns: await addFieldDefaults(client, relation, columns) };
      return defaults[key] ? { ...field, defaultValue: await decodeDefault(client, field, defaults[key]) } : field;
    }),
  );
}

async function decodeDefault(
  client: OdooClient,
  { type, relation }: TemplateField,
  serverValue: unknown,
): Promise<FieldValue> {
  if (!relation) return decodeValue(type, serverValue);
  const domain: Domain = [['id', 'in', parseResponseValue(relatedIdsSchema, serverValue)]];
  const search = { model: relation, domain, specification: NAME_SPECIFICATION.fields };
  const choices = (await catchExceptions([ACCESS_ERROR], searchNestedRecords(client, search, namedRecord))) ?? [];
  if (type === 'many2one') return choices[0] ?? null;
  return choices.length > 0 ? choices : null;
}
