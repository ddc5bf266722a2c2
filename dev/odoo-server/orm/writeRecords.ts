import { checkModelAccess, checkRecordAccess } from './access';
import { Command, convertValue } from './convertValue';
import { bypassAccessChecks, type Environment } from './Environment';
import { getEmptyValue } from './getFieldValue';
import { isStoredField, type Model, type StoredRecord, type Values } from './Model';
import { OdooException, VALIDATION_ERROR, VALUE_ERROR } from './OdooException';
import { filterRecords, findRecord, getField, getModel, getRecord } from './registry';

function convertValues(environment: Environment, model: Model, values: Values, record: StoredRecord | null): Values {
  const storedValues: Values = {};
  for (const [fieldName, value] of Object.entries(values)) {
    const field = getField(model, fieldName);
    if (value === undefined || !isStoredField(field)) continue;
    storedValues[fieldName] = convertValue(environment, field, value, record?.[fieldName]);
  }
  return storedValues;
}

function storeRecord(environment: Environment, model: Model, record: StoredRecord, values: Values): void {
  for (const fieldName of Object.keys(values)) {
    const { required, type, string } = getField(model, fieldName);
    if (required && type !== 'boolean' && type !== 'binary' && record[fieldName] === false) {
      throw new OdooException(VALIDATION_ERROR, `Missing required value for the field '${string}' (${fieldName})`);
    }
  }
  for (const checkConstraint of environment.isSuperuser ? [] : model.constraints) {
    const message = checkConstraint(record);
    if (message) throw new OdooException(VALIDATION_ERROR, message);
  }
  const { id } = record;
  const previousValues = model.records[id];
  const operation = previousValues ? 'write' : 'create';
  model.records[id] = record;
  environment.writeEvents.push({
    operation,
    model: model.name,
    id,
    values,
    previousValues,
    userId: environment.userId,
  });
}

export function getContentFieldName(environment: Environment): 'datas' | 'raw' {
  return getModel(environment, 'ir.attachment').fields.datas ? 'datas' : 'raw';
}

/** Odoo keeps the content of a binary field in an attachment with `res_field`. */
function storeFieldAttachment(environment: Environment, link: Values, content: unknown): void {
  const [attachment] = filterRecords(environment, 'ir.attachment', (candidate) =>
    Object.entries(link).every(([fieldName, value]) => candidate[fieldName] === value),
  );
  const contentValues = { [getContentFieldName(environment)]: content };
  if (attachment && content) updateRecord(environment, 'ir.attachment', attachment.id, contentValues);
  else if (attachment) deleteRecord(environment, 'ir.attachment', attachment.id);
  else if (content) createRecord(environment, 'ir.attachment', { name: link.res_field, ...link, ...contentValues });
}

/** Applies the parts of `values` that live in other records. */
function writeLinkedRecords(environment: Environment, model: Model, id: number, values: Values): void {
  for (const [fieldName, value] of Object.entries(values)) {
    const field = model.fields[fieldName];
    if (field?.type === 'binary' && model.name !== 'ir.attachment') {
      const link = { res_model: model.name, res_id: id, res_field: fieldName };
      storeFieldAttachment(bypassAccessChecks(environment), link, value);
    }
    if (field?.type !== 'one2many') continue;
    const link = { [String(field.relation_field)]: id };
    for (const [commandType, rowId, rowValues] of value as [number, number, Values][]) {
      if (commandType === Command.CREATE) createRecord(environment, String(field.relation), { ...rowValues, ...link });
      else if (commandType === Command.UPDATE) updateRecord(environment, String(field.relation), rowId, rowValues);
      else throw new OdooException(VALUE_ERROR, `Unsupported command ${commandType} for one2many '${fieldName}'`);
    }
  }
}

export function createRecord(environment: Environment, modelName: string, givenValues: Values): number {
  const model = getModel(environment, modelName);
  checkModelAccess(environment, model, 'create');
  const { userId, startDatetime, context } = environment;
  const values = model.prepareValues?.(environment, givenValues, null) ?? givenValues;
  const storedValues = convertValues(environment, model, values, null);
  const id = model.records.length;
  const record: StoredRecord = {
    id,
    create_uid: userId,
    create_date: startDatetime,
    write_uid: userId,
    write_date: startDatetime,
  };
  for (const [fieldName, field] of Object.entries(model.fields)) {
    if (!isStoredField(field)) continue;
    record[fieldName] ??=
      storedValues[fieldName] ??
      context[`default_${fieldName}`] ??
      field.getDefault?.(environment) ??
      getEmptyValue(field);
  }
  checkRecordAccess(environment, model, record, 'create');
  storeRecord(environment, model, record, record);
  model.afterCreate?.(environment, record);
  writeLinkedRecords(environment, model, id, values);
  return id;
}

export function updateRecord(environment: Environment, modelName: string, id: number, givenValues: Values): void {
  const model = getModel(environment, modelName);
  const record = getRecord(environment, modelName, id);
  checkRecordAccess(environment, model, record, 'write');
  const values = model.prepareValues?.(environment, givenValues, record) ?? givenValues;
  const storedValues = convertValues(environment, model, values, record);
  storeRecord(
    environment,
    model,
    { ...record, write_uid: environment.userId, write_date: environment.startDatetime, ...storedValues },
    storedValues,
  );
  writeLinkedRecords(environment, model, id, values);
}

function removeReferences(environment: Environment, modelName: string, id: number): void {
  for (const { name, fields } of environment.registry.models.values()) {
    for (const [fieldName, field] of Object.entries(fields)) {
      if (field.relation !== modelName || !isStoredField(field)) continue;
      const emptyValue = field.type === 'many2many' ? [[Command.UNLINK, id]] : false;
      for (const record of filterRecords(environment, name, (row) => [row[fieldName]].flat().includes(id))) {
        if (field.isCascading) deleteRecord(environment, name, record.id);
        else updateRecord(environment, name, record.id, { [fieldName]: emptyValue });
      }
    }
    if (!fields.res_id) continue;
    const isLinked = (row: StoredRecord): boolean => row.res_id === id && (row.res_model ?? row.model) === modelName;
    for (const record of filterRecords(environment, name, isLinked)) deleteRecord(environment, name, record.id);
  }
}

/** Does nothing for a record that no longer exists, like Odoo's `unlink`. */
export function deleteRecord(environment: Environment, modelName: string, id: number): void {
  const model = getModel(environment, modelName);
  const record = findRecord(environment, modelName, id);
  if (!record) return;
  checkRecordAccess(environment, model, record, 'unlink');
  removeReferences(bypassAccessChecks(environment), modelName, id);
  model.records[id] = undefined;
  const { userId, writeEvents } = environment;
  writeEvents.push({ operation: 'unlink', model: modelName, id, values: {}, previousValues: record, userId });
  model.afterUnlink?.(environment, record);
}
