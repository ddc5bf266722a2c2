import type { PythonDict } from '../expression/pythonValue';
import type { FieldValue, FieldValues } from '../field';
import { isValueEmpty } from '../merge/isValueEmpty';
import { evaluateChoiceFilters, type ChoiceCondition } from './choices';
import { createScope, evaluateModifier } from './evaluateModifier';
import { resolveValues } from './resolveValues';
import type { TemplateField } from './template';
import type { WorksheetRow } from './worksheet';

/** A visible field with its value and its evaluated modifiers. */
export interface Answer {
  field: TemplateField;
  value: FieldValue;
  /** The rows of a one2many field. */
  rows: AnswerRow[];
  choiceConditions: ChoiceCondition[];
  isEmpty: boolean;
  isReadonly: boolean;
  isRequired: boolean;
  /** Whether it blocks completion: it is required and empty, or a cell of its rows is. */
  isMissing: boolean;
}

export interface AnswerRow {
  id: string;
  cells: Answer[];
}

/** The worksheet, or the row, that a field belongs to. */
export interface AnswerRecord {
  values: FieldValues;
  rows: WorksheetRow[];
  constants: PythonDict;
  scope: PythonDict;
}

export function createAnswerRecord(
  fields: TemplateField[],
  storedValues: FieldValues,
  rows: WorksheetRow[],
  constants: PythonDict,
): AnswerRecord {
  const values = resolveValues(fields, storedValues);
  return { values, rows, constants, scope: { ...constants, ...createScope(fields, values, rows) } };
}

/** Returns `null` for a hidden field. An expression that cannot be evaluated leaves the field visible and optional. */
export function evaluateField(field: TemplateField, record: AnswerRecord): Answer | null {
  const invisible = evaluateModifier(field.invisible, record.scope);
  if (invisible) return null;

  const value = record.values[field.key] ?? null;
  const rows = field.type === 'one2many' ? evaluateRows(field, record) : [];
  const isEmpty = rows.length === 0 && isValueEmpty(field, value);
  if (field.isDropped && isEmpty) return null;

  const readonly = evaluateModifier(field.readonly, record.scope);
  const isEditable = field.isWritable && invisible === false && readonly === false;
  // As in Odoo, a switch that is off is an answer. Requiring it would force the technician to say yes.
  const isRequired = isEditable && field.type !== 'boolean' && evaluateModifier(field.required, record.scope) === true;
  return {
    field: addCurrencyUnit(field, record.values),
    value,
    rows,
    choiceConditions: evaluateChoiceFilters(field.choiceFilters ?? [], record.scope),
    isEmpty,
    isReadonly: !field.isWritable || readonly === true,
    isRequired,
    isMissing: (isRequired && isEmpty) || (isEditable && rows.some((row) => row.cells.some((cell) => cell.isMissing))),
  };
}

function evaluateRows({ key, columns = [] }: TemplateField, parent: AnswerRecord): AnswerRow[] {
  return parent.rows
    .filter((row) => row.fieldKey === key)
    .map(({ id, values }) => {
      const record = createAnswerRecord(columns, values, [], { ...parent.constants, parent: parent.scope });
      return { id, cells: columns.flatMap((column) => evaluateField(column, record) ?? []) };
    });
}

function addCurrencyUnit(field: TemplateField, values: FieldValues): TemplateField {
  const currency = values[field.currencyKey ?? ''];
  return typeof currency === 'object' && currency && 'name' in currency ? { ...field, unit: currency.name } : field;
}
