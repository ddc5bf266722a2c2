import { NUMBER_TYPES, type FieldType, type FieldValue, type FieldValues } from '../field';
import { isLocalDate } from '../localDate';
import { isStoredFile } from '../storedFile';
import type { TemplateField } from './template';

/**
 * Returns the value of each of `fields`: the stored one, or else the default. A value that only the server can supply
 * is left out until it has been pulled.
 */
export function resolveValues(fields: TemplateField[], storedValues: FieldValues): FieldValues {
  const values: FieldValues = {};
  for (const { key, type, isWritable, defaultValue } of fields) {
    const storedValue = storedValues[key];
    if (storedValue !== undefined) values[key] = isValueOfType(storedValue, type) ? storedValue : null;
    else if (isWritable || defaultValue !== null) values[key] = defaultValue;
  }
  return values;
}

/** A stored value has another type after the office has deleted a field and reused its name. */
function isValueOfType(value: FieldValue, type: FieldType): boolean {
  if (value === null) return true;
  if (Array.isArray(value)) return type === 'many2many';
  if (typeof value === 'boolean') return type === 'boolean';
  if (isStoredFile(value)) return ['image', 'file', 'signature'].includes(type);
  if (typeof value === 'object') return type === 'many2one';
  if (typeof value === 'number') return [...NUMBER_TYPES, 'datetime', 'selection'].includes(type);
  return type === 'date' ? isLocalDate(value) : ['text', 'multiline', 'html', 'selection'].includes(type);
}
