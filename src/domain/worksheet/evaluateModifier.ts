import { serializeDateTime } from '../expression/dates';
import { evaluateExpression } from '../expression/evaluateExpression';
import { isTruthy, type PythonDict, type PythonValue } from '../expression/pythonValue';
import { NUMBER_TYPES, type FieldType, type FieldValue, type FieldValues } from '../field';
import { isStoredFile } from '../storedFile';
import type { Modifier, TemplateField } from './template';
import type { WorksheetRow } from './worksheet';

/** Returns `null` when the result depends on an expression that cannot be evaluated. */
export function evaluateModifier(modifier: Modifier, scope: PythonDict): boolean | null {
  if (typeof modifier === 'boolean') return modifier;
  const results = [modifier].flat().map((source) => evaluateExpression(source, scope));
  if (results.some((result) => result !== undefined && isTruthy(result))) return true;
  return results.includes(undefined) ? null : false;
}

/** Gives each field the value that it has in Odoo's web client. A field that is absent from `values` is undefined. */
export function createScope(fields: TemplateField[], values: FieldValues, rows: WorksheetRow[] = []): PythonDict {
  const scope: PythonDict = {};
  for (const { key, type } of fields) {
    const value = values[key];
    if (type === 'one2many') scope[key] = rows.filter((row) => row.fieldKey === key).map((row) => row.id);
    else if (value !== undefined && type !== 'unsupported') scope[key] = convertToPython(type, value);
  }
  return scope;
}

function convertToPython(type: FieldType, value: FieldValue): PythonValue {
  if (value === null && type === 'many2many') return [];
  if (value === null) return NUMBER_TYPES.includes(type) ? 0 : false;
  if (Array.isArray(value)) return value.map((choice) => choice.id);
  if (typeof value === 'object') return isStoredFile(value) ? value.checksum : value.id;
  if (type === 'datetime') return serializeDateTime(Number(value));
  return value;
}
