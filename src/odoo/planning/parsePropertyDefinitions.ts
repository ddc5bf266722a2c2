import { z } from 'zod';

import type { FieldType } from '../../domain/field';
import type { TemplateField, TemplateLayout, TemplateSection } from '../../domain/worksheet/template';
import { parseDomain } from '../formView/parseDomain';
import { createTemplateField } from '../models/templateBuilders';
import { optionalText } from '../orm/valueSchemas';
import { decodePropertyValue } from './propertyValues';

export const MAX_PROPERTY_COUNT = 2000;

const FIELD_TYPES = new Map<string, FieldType>([
  ['char', 'text'],
  ['text', 'multiline'],
  ['html', 'html'],
  ['boolean', 'boolean'],
  ['integer', 'integer'],
  ['float', 'float'],
  ['monetary', 'monetary'],
  ['date', 'date'],
  ['datetime', 'datetime'],
  ['selection', 'selection'],
  ['tags', 'many2many'],
  ['many2one', 'many2one'],
  ['many2many', 'many2many'],
  ['signature', 'signature'],
]);

/** A selection option is `[key, label]`, and a tag is `[key, label, colour]`. */
const optionsSchema = z
  .array(z.tuple([z.string(), z.string()], z.unknown()).transform(([id, name]) => ({ id, name })))
  .catch([]);
const definitionSchema = z.object({
  name: z.string(),
  type: z.string(),
  string: optionalText.optional(),
  default: z.unknown().optional(),
  suffix: optionalText.optional(),
  selection: optionsSchema,
  tags: optionsSchema,
  comodel: optionalText.optional(),
  domain: z.union([z.string(), z.array(z.unknown())]).catch([]),
});

/**
 * Converts the value of a Properties definition field. A separator starts a section. Properties have no conditions
 * and are never required. Throws `RangeError` for `definitions` that are malformed or too many.
 */
export function parsePropertyDefinitions(definitions: unknown, userId?: number): TemplateLayout {
  const result = z
    .array(z.unknown())
    .max(MAX_PROPERTY_COUNT)
    .pipe(z.array(definitionSchema))
    .safeParse(definitions || []);
  if (!result.success) throw new RangeError(`invalid property definitions: ${z.prettifyError(result.error)}`);

  let section: TemplateSection = { title: null, invisible: false, fields: [] };
  const sections = [section];
  for (const definition of result.data) {
    if (definition.type === 'separator') {
      section = { title: definition.string ?? null, invisible: false, fields: [] };
      sections.push(section);
    } else {
      section.fields.push(parseDefinition(definition, userId));
    }
  }
  return { sections: sections.filter(({ fields }) => fields.length > 0) };
}

function parseDefinition(definition: z.infer<typeof definitionSchema>, userId: number | undefined): TemplateField {
  const { name: key, comodel, suffix } = definition;
  const isRelational = definition.type === 'many2one' || definition.type === 'many2many';
  const type = isRelational && !comodel ? 'unsupported' : (FIELD_TYPES.get(definition.type) ?? 'unsupported');
  const field = createTemplateField({ key, label: definition.string ?? key, type, isWritable: type !== 'unsupported' });
  if (suffix) field.unit = suffix;
  if (definition.type === 'selection' || definition.type === 'tags') field.options = definition[definition.type];
  if (isRelational && comodel) {
    field.relation = comodel;
    field.domain = parseDomain(definition.domain || [], userId === undefined ? {} : { uid: userId }).domain;
  }
  field.defaultValue = definition.default ? decodePropertyValue(field, definition.default) : null;
  return field;
}
