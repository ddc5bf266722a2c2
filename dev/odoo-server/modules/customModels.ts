import { pickBy } from 'es-toolkit';

import type { Environment } from '../orm/Environment';
import {
  ALL_OPERATIONS,
  defineMethod,
  type Field,
  type Model,
  type ModelDefinition,
  type StoredRecord,
} from '../orm/Model';
import { addModels, getField, getModel, getRecord } from '../orm/registry';
import { NAME_FIELD } from './base';

const MODEL_FIELD: Field = { type: 'many2one', string: 'Model', relation: 'ir.model', required: true };

function defineFields(type: 'char' | 'boolean' | 'integer', names: string[]): Record<string, Field> {
  return Object.fromEntries(names.map((name) => [name, { type, string: name }]));
}

function getDescribedModel(environment: Environment, { model_id }: StoredRecord): Model {
  return getModel(environment, getRecord(environment, 'ir.model', model_id).model);
}

function addDescribedField(environment: Environment, row: StoredRecord): void {
  const { ttype, field_description, required, readonly, help, relation, relation_field, related, domain } = row;
  // `selection` is a Python list of (key, label) pairs.
  const optionMatches = String(row.selection).matchAll(/[([]\s*(["'])(.*?)\1\s*,\s*(["'])(.*?)\3\s*[)\]]/g);
  getDescribedModel(environment, row).fields[String(row.name)] = {
    ...pickBy({ required, readonly, help, relation, relation_field, related, domain }, Boolean),
    ...(ttype === 'selection' && { selection: [...optionMatches].map((match) => [match[2], match[4]]) }),
    ...(Boolean(row.depends) && { depends: String(row.depends).split(',') }),
    type: ttype,
    string: field_description || row.name,
    isCascading: row.on_delete === 'cascade',
  } as Field;
}

const CUSTOM_MODEL: ModelDefinition = {
  name: 'ir.model',
  label: 'Models',
  userOperations: [],
  fields: {
    ...defineFields('char', ['name', 'model', 'state']),
    field_id: { type: 'one2many', string: 'Fields', relation: 'ir.model.fields', relation_field: 'model_id' },
  },
  afterCreate: (environment, { model, name }) =>
    addModels(environment, {
      name: String(model),
      label: String(name),
      userOperations: [],
      fields: { x_name: { type: 'char', string: 'Name' } },
    }),
};

const CUSTOM_FIELD: ModelDefinition = {
  name: 'ir.model.fields',
  label: 'Fields',
  userOperations: [],
  fields: {
    ...defineFields('char', ['name', 'field_description', 'ttype', 'help', 'selection', 'state', 'currency_field']),
    ...defineFields('char', ['relation', 'relation_field', 'relation_table', 'related', 'domain', 'on_delete']),
    ...defineFields('char', ['compute', 'depends']),
    ...defineFields('boolean', ['required', 'readonly', 'store']),
    model_id: MODEL_FIELD,
    model: { type: 'char', string: 'Model Name', related: 'model_id.model' },
    selection_ids: {
      type: 'one2many',
      string: 'Options',
      relation: 'ir.model.fields.selection',
      relation_field: 'field_id',
    },
  },
  afterCreate: addDescribedField,
  afterUnlink(environment, row) {
    const model = getDescribedModel(environment, row);
    const fieldName = String(row.name);
    delete model.fields[fieldName];
    model.records = model.records.map((record) => record && { ...record, [fieldName]: undefined });
  },
};

const SELECTION_OPTION: ModelDefinition = {
  name: 'ir.model.fields.selection',
  label: 'Fields Selection',
  userOperations: [],
  fields: {
    ...defineFields('char', ['name', 'value']),
    ...defineFields('integer', ['sequence']),
    field_id: { type: 'many2one', string: 'Field', relation: CUSTOM_FIELD.name, isCascading: true },
  },
  afterCreate(environment, { field_id, value, name }) {
    const row = getRecord(environment, CUSTOM_FIELD.name, field_id);
    getField(getDescribedModel(environment, row), String(row.name)).selection?.push([String(value), String(name)]);
  },
};

const ACCESS_RIGHT: ModelDefinition = {
  name: 'ir.model.access',
  label: 'Model Access',
  userOperations: [],
  fields: {
    ...defineFields(
      'boolean',
      ALL_OPERATIONS.map((operation) => `perm_${operation}`),
    ),
    name: NAME_FIELD,
    model_id: MODEL_FIELD,
    group_id: { type: 'many2one', string: 'Group', relation: 'res.groups' },
  },
  afterCreate(environment, row) {
    getDescribedModel(environment, row).userOperations = ALL_OPERATIONS.filter((operation) => row[`perm_${operation}`]);
  },
};

const DEFAULT_VALUE: ModelDefinition = {
  name: 'ir.default',
  label: 'Default Values',
  userOperations: [],
  fields: {},
  methods: {
    set: defineMethod<{ model_name: string; field_name: string; value: unknown }>(
      ['model_name', 'field_name', 'value'],
      (environment, _, { model_name, field_name, value }) => {
        const model = getModel(environment, model_name);
        model.fields[field_name] = { ...getField(model, field_name), getDefault: () => value };
        return true;
      },
    ),
  },
};

/** Adds the models through which an administrator defines `x_` models, fields and views at run time. */
export function installCustomModels(environment: Environment): void {
  addModels(
    environment,
    CUSTOM_MODEL,
    CUSTOM_FIELD,
    SELECTION_OPTION,
    ACCESS_RIGHT,
    DEFAULT_VALUE,
    {
      name: 'ir.ui.view',
      label: 'View',
      userOperations: [],
      fields: defineFields('char', ['name', 'model', 'type', 'arch']),
    },
    {
      name: 'ir.actions.act_window',
      label: 'Action Window',
      userOperations: [],
      fields: defineFields('char', ['name', 'res_model']),
    },
  );
}
