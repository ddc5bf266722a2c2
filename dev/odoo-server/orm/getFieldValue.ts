import type { Environment } from './Environment';
import type { Field, Model, StoredRecord } from './Model';
import { filterRecords, findRecord, getField, getModel } from './registry';

export function getEmptyValue({ type }: Field): unknown {
  if (type === 'integer' || type === 'float' || type === 'monetary') return 0;
  return type === 'many2many' || type === 'one2many' || type === 'properties_definition' ? [] : false;
}

/** Returns the stored or computed value at `path`, a field name or a dotted chain of many2one fields. */
export function getFieldValue(environment: Environment, model: Model, record: StoredRecord, path: string): unknown {
  const separatorIndex = path.indexOf('.');
  if (separatorIndex !== -1) {
    const fieldName = path.slice(0, separatorIndex);
    const comodel = getModel(environment, getField(model, fieldName).relation);
    const target = findRecord(environment, comodel.name, getFieldValue(environment, model, record, fieldName));
    return target ? getFieldValue(environment, comodel, target, path.slice(separatorIndex + 1)) : false;
  }
  const field = getField(model, path);
  if (field.computeValue) return field.computeValue(environment, record);
  if (field.related) return getFieldValue(environment, model, record, field.related) || getEmptyValue(field);
  if (field.type !== 'one2many') return record[path] ?? getEmptyValue(field);
  const inverseName = String(field.relation_field);
  return filterRecords(environment, field.relation, (row) => row[inverseName] === record.id).map((row) => row.id);
}

/** Returns `[id, display_name]`, which needs no access right, or `false` when the record does not exist. */
export function getNamePair(environment: Environment, modelName: unknown, id: unknown): [number, unknown] | false {
  const record = findRecord(environment, modelName, id);
  if (!record) return false;
  return [record.id, getFieldValue(environment, getModel(environment, modelName), record, 'display_name')];
}
