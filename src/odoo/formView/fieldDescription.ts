import { z } from 'zod';

import type { FieldType } from '../../domain/field';
import type { Widget } from '../../domain/worksheet/template';

/** Odoo sends `false` or `null` for an attribute that is not set. */
function allowUnset<Schema extends z.ZodType>(schema: Schema): z.ZodCatch<z.ZodOptional<Schema>> {
  return schema.optional().catch(undefined);
}

const fieldDescriptionSchema = z.object({
  type: z.string(),
  string: allowUnset(z.string()),
  help: allowUnset(z.string()),
  required: allowUnset(z.boolean()),
  readonly: allowUnset(z.boolean()),
  store: allowUnset(z.boolean()),
  related: allowUnset(z.string()),
  depends: allowUnset(z.array(z.string())),
  selection: allowUnset(z.array(z.tuple([z.union([z.string(), z.number()]), z.string()]))),
  digits: allowUnset(z.tuple([z.number(), z.number()])),
  size: allowUnset(z.number().positive()),
  currency_field: allowUnset(z.string()),
  relation: allowUnset(z.string()),
  relation_field: allowUnset(z.string()),
  domain: allowUnset(z.union([z.string(), z.array(z.unknown())])),
});

export type FieldDescription = z.infer<typeof fieldDescriptionSchema>;

/** By `<Odoo type>` or `<Odoo type>:<widget>`. As in Odoo's web client, an unknown widget falls back to the type. */
const FIELD_TYPES = new Map<string, FieldType>([
  ['char', 'text'],
  ['char:text', 'multiline'],
  ['text', 'multiline'],
  ['text:html', 'html'],
  ['html', 'html'],
  ['integer', 'integer'],
  ['float', 'float'],
  ['float:monetary', 'monetary'],
  ['float:float_time', 'duration'],
  ['float:timesheet_uom', 'duration'],
  ['monetary', 'monetary'],
  ['boolean', 'boolean'],
  ['date', 'date'],
  ['datetime', 'datetime'],
  ['selection', 'selection'],
  ['many2one', 'many2one'],
  ['many2many', 'many2many'],
  // This widget uploads new attachments. It offers no choice among existing ones.
  ['many2many:many2many_binary', 'unsupported'],
  ['one2many', 'one2many'],
  ['binary', 'file'],
  ['binary:image', 'image'],
  ['binary:contact_image', 'image'],
  ['binary:tablet_image', 'image'],
  ['binary:signature', 'signature'],
]);

const WIDGETS = new Map<string, Widget>([
  ['selection:radio', 'radio'],
  ['selection:badge', 'badge'],
  ['selection:selection_badge', 'badge'],
  ['selection:priority', 'priority'],
  ['char:email', 'email'],
  ['char:phone', 'phone'],
  ['char:url', 'url'],
  ['float:percentage', 'percentage'],
]);

/** A missing or malformed description gets a type that is not supported. */
export function parseFieldDescription(description: unknown): FieldDescription {
  return fieldDescriptionSchema.safeParse(description).data ?? { type: 'unknown' };
}

export function getFieldType({ type }: FieldDescription, widgetName = ''): FieldType {
  return FIELD_TYPES.get(`${type}:${widgetName}`) ?? FIELD_TYPES.get(type) ?? 'unsupported';
}

export function findWidget({ type }: FieldDescription, widgetName = ''): Widget | undefined {
  return WIDGETS.get(`${type}:${widgetName}`);
}

/** Whether the server derives the value of `key`. A to-many field with a domain depends on its own records. */
export function isDerived(key: string, { readonly, related, store, depends = [] }: FieldDescription): boolean {
  const isComputed = depends.some((path) => !path.startsWith(`${key}.`));
  return Boolean(readonly || related) || store === false || isComputed;
}
