import { byteLength } from 'base64-js';

import { checkModelAccess, checkRecordAccess } from './access';
import type { Environment } from './Environment';
import { getFieldValue, getNamePair } from './getFieldValue';
import type { Model, StoredRecord, Values } from './Model';
import { readProperties } from './properties';
import { getField, getModel, getRecord } from './registry';

/** The argument of `web_read`. */
export type Specification = Record<string, { fields?: Specification }>;

function readValue(environment: Environment, model: Model, record: StoredRecord, fieldName: string): unknown {
  const field = getField(model, fieldName);
  const value = getFieldValue(environment, model, record, fieldName);
  if (field.type === 'properties') return readProperties(environment, model, record, fieldName);
  if (field.type !== 'binary' || !value || !environment.context.bin_size) return value;
  const byteCount = byteLength(String(value));
  return byteCount < 1024 ? `${byteCount.toFixed(2)} bytes` : `${(byteCount / 1024).toFixed(2)} Kb`;
}

function mapRecords(
  environment: Environment,
  model: Model,
  records: StoredRecord[],
  fieldNames: string[],
  formatRelation: (fieldName: string, relation: string, value: unknown) => unknown,
): Values[] {
  const fields = fieldNames.map((fieldName) => ({ fieldName, relation: getField(model, fieldName).relation }));
  return records.map((record) => {
    checkRecordAccess(environment, model, record, 'read');
    const values: Values = { id: record.id };
    for (const { fieldName, relation } of fields) {
      const value = readValue(environment, model, record, fieldName);
      if (relation && Array.isArray(value)) checkModelAccess(environment, getModel(environment, relation), 'read');
      values[fieldName] = relation && value ? formatRelation(fieldName, relation, value) : value;
    }
    return values;
  });
}

/** `read`: a many2one is `[id, display_name]`. Without `fieldNames` it reads every field. */
export function readRecords(
  environment: Environment,
  modelName: string,
  records: StoredRecord[],
  fieldNames: string[] = [],
): Values[] {
  const model = getModel(environment, modelName);
  const names = fieldNames.length > 0 ? fieldNames : Object.keys(model.fields);
  return mapRecords(environment, model, records, names, (_, relation, value) =>
    Array.isArray(value) ? value : getNamePair(environment, relation, value),
  );
}

/** `web_read`: a relation is its id or ids, or the nested records when the specification has `fields`. */
export function readNestedRecords(
  environment: Environment,
  modelName: string,
  records: StoredRecord[],
  specification: Specification,
): Values[] {
  const model = getModel(environment, modelName);
  return mapRecords(environment, model, records, Object.keys(specification), (fieldName, relation, value) => {
    const nestedFields = specification[fieldName]?.fields;
    if (!nestedFields) return value;
    if (Array.isArray(value)) {
      const targets = value.map((id) => getRecord(environment, relation, id));
      return readNestedRecords(environment, relation, targets, nestedFields);
    }
    const isNameOnly = Object.keys(nestedFields).every((name) => name === 'display_name');
    const targetEnvironment = isNameOnly ? { ...environment, isSuperuser: true } : environment;
    return readNestedRecords(targetEnvironment, relation, [getRecord(environment, relation, value)], nestedFields)[0];
  });
}
