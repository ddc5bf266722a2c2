import type { Environment } from './Environment';
import type { Field, Model, ModelDefinition, StoredRecord } from './Model';
import { OdooException, VALUE_ERROR } from './OdooException';

const AUTOMATIC_FIELDS: Record<string, Field> = {
  id: { type: 'integer', string: 'ID', readonly: true },
  display_name: {
    type: 'char',
    string: 'Display Name',
    computeValue: (_, record) => record.name ?? record.x_name ?? false,
  },
  create_uid: { type: 'many2one', string: 'Created by', relation: 'res.users', readonly: true },
  create_date: { type: 'datetime', string: 'Created on', readonly: true },
  write_uid: { type: 'many2one', string: 'Last Updated by', relation: 'res.users', readonly: true },
  write_date: { type: 'datetime', string: 'Last Updated on', readonly: true },
};

export function addModels({ registry }: Environment, ...definitions: ModelDefinition[]): void {
  for (const definition of definitions) {
    const fields = { ...AUTOMATIC_FIELDS, ...definition.fields };
    registry.models.set(definition.name, { ...definition, fields, records: [undefined], constraints: new Set() });
  }
}

export function getModel({ registry }: Environment, modelName: unknown): Model {
  const model = registry.models.get(String(modelName));
  if (!model) throw new OdooException('werkzeug.exceptions.NotFound', `404 Not Found: model ${modelName}`, 404);
  return model;
}

export function getField(model: Model, fieldName: string): Field {
  const field = model.fields[fieldName];
  if (!field) throw new OdooException(VALUE_ERROR, `Invalid field '${fieldName}' on '${model.name}'`);
  return field;
}

export function findRecord(environment: Environment, modelName: unknown, id: unknown): StoredRecord | null {
  return environment.registry.models.get(String(modelName))?.records[Number(id)] ?? null;
}

export function getRecord(environment: Environment, modelName: unknown, id: unknown): StoredRecord {
  const record = findRecord(environment, modelName, id);
  if (record) return record;
  throw new OdooException(
    'odoo.exceptions.MissingError',
    `Record does not exist or has been deleted.\n(Record: ${modelName}(${id},), User: ${environment.userId})`,
  );
}

/** Lists the records that match `predicate`, in id order and without access checks. */
export function filterRecords(
  environment: Environment,
  modelName: unknown,
  predicate: (record: StoredRecord) => boolean,
): StoredRecord[] {
  const { records } = getModel(environment, modelName);
  return records.filter((record): record is StoredRecord => record !== undefined && predicate(record));
}
