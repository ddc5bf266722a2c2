import type { Environment } from './Environment';
import { getFieldValue, getNamePair } from './getFieldValue';
import type { Model, StoredRecord, Values } from './Model';
import { getField } from './registry';
import { sanitizeHtml } from './sanitizeHtml';

export interface PropertyDefinition {
  name: string;
  string: string;
  type: string;
  default?: unknown;
  comodel?: string;
  selection?: [key: string, label: string][];
}

function listPropertyDefinitions(
  environment: Environment,
  model: Model,
  record: StoredRecord,
  fieldName: string,
): PropertyDefinition[] {
  const field = getField(model, fieldName);
  const path = `${field.definition_record}.${field.definition_record_field}`;
  return (getFieldValue(environment, model, record, path) || []) as PropertyDefinition[];
}

function readPropertyValue(environment: Environment, definition: PropertyDefinition, value: unknown): unknown {
  if (definition.type === 'selection') return definition.selection?.some(([key]) => key === value) ? value : false;
  if (!definition.comodel || !value) return value;
  if (!Array.isArray(value)) return getNamePair(environment, definition.comodel, value);
  return value.map((id) => getNamePair(environment, definition.comodel, id)).filter(Boolean);
}

function convertPropertyValue({ type, value }: Values): unknown {
  if (type === 'html' && value) return sanitizeHtml(String(value));
  if (!Array.isArray(value)) return value;
  return type === 'many2one' ? value[0] : value.map((item: unknown) => [item].flat()[0]);
}

/** Takes values by name, or the list that a read returns. Either replaces every property of the record. */
export function convertProperties(properties: Values | Values[]): Values {
  if (!Array.isArray(properties)) return properties;
  const answeredProperties = properties.filter(({ value }) => value !== undefined);
  return Object.fromEntries(answeredProperties.map((property) => [property.name, convertPropertyValue(property)]));
}

/** Returns each definition, with a `value` when the record stores one. */
export function readProperties(
  environment: Environment,
  model: Model,
  record: StoredRecord,
  fieldName: string,
): Values[] {
  const storedValues = (record[fieldName] || {}) as Values;
  return listPropertyDefinitions(environment, model, record, fieldName).map((definition) => {
    const value = storedValues[definition.name];
    if (value === undefined) return { ...definition };
    return { ...definition, value: readPropertyValue(environment, definition, value) };
  });
}
