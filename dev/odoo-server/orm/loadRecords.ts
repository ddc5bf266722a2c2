import { runSavepoint, type Environment } from './Environment';
import type { Field, Model, Values } from './Model';
import { OdooException, VALUE_ERROR } from './OdooException';
import { findRecord, getField, getModel } from './registry';
import { createRecord, updateRecord } from './writeRecords';

export interface LoadResult {
  ids: number[] | false;
  messages: { type: 'error'; record: number; rows: { from: number; to: number }; message: string }[];
  nextrow: number;
}

function resolveReference(environment: Environment, field: Field, subfield: unknown, cell: string): number {
  const id = subfield === 'id' ? environment.registry.externalIds.get(cell)?.id : Number(cell);
  const record = subfield ? findRecord(environment, field.relation, id) : null;
  if (record) return record.id;
  const kind = subfield === '.id' ? 'database id' : subfield === 'id' ? 'external id' : 'name';
  throw new OdooException(VALUE_ERROR, `No matching record found for ${kind} '${cell}' in field '${field.string}'`);
}

function convertCell(environment: Environment, field: Field, subfield: string | undefined, cell: unknown): unknown {
  if (!cell) return false;
  const text = String(cell);
  switch (field.type) {
    case 'many2one':
      return resolveReference(environment, field, subfield, text);
    case 'many2many':
      return text.split(',').map((item) => resolveReference(environment, field, subfield, item));
    case 'boolean':
      return !/^(0|false|no)$/i.test(text);
    case 'selection':
      // The first option whose key or label matches wins, so a label can shadow a later key.
      return (
        field.selection?.find((option) => option.some((name) => name.toLowerCase() === text.toLowerCase()))?.[0] ?? text
      );
    default:
      return cell;
  }
}

function loadRow(environment: Environment, model: Model, columns: string[], row: unknown[]): number {
  const values: Values = {};
  columns.forEach((column, index) => {
    const [fieldName = '', subfield] = column.split('/');
    if (column !== 'id') values[fieldName] = convertCell(environment, getField(model, fieldName), subfield, row[index]);
  });
  if (!columns.includes('id')) return createRecord(environment, model.name, values);

  const { registry, context } = environment;
  const cell = String(row[columns.indexOf('id')]);
  const externalId = cell.includes('.') ? cell : `__import__.${cell}`;
  const reference = registry.externalIds.get(externalId);
  const record = findRecord(environment, reference?.modelName, reference?.id);
  if (record && reference?.modelName !== model.name) {
    throw new OdooException(VALUE_ERROR, `External id ${externalId} belongs to the model ${reference?.modelName}`);
  }
  if (record) {
    if (context.mode !== 'update' || !context.noupdate) updateRecord(environment, model.name, record.id, values);
    return record.id;
  }
  const id = createRecord(environment, model.name, values);
  registry.externalIds.set(externalId, { modelName: model.name, id });
  return id;
}

/** `load`: creates all rows or none, and reports a failure in its result rather than as an exception. */
export function loadRecords(
  environment: Environment,
  modelName: string,
  columns: string[],
  rows: unknown[][],
): LoadResult {
  const model = getModel(environment, modelName);
  const ids: number[] = [];
  try {
    runSavepoint(environment, () => rows.forEach((row) => ids.push(loadRow(environment, model, columns, row))));
    return { ids, messages: [], nextrow: 0 };
  } catch (error) {
    if (!(error instanceof OdooException)) throw error;
    const index = ids.length;
    return {
      ids: false,
      messages: [{ type: 'error', record: index, rows: { from: index, to: index }, message: error.message }],
      nextrow: 0,
    };
  }
}
