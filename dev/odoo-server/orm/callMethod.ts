import { zipObject } from 'es-toolkit';

import { checkModelAccess } from './access';
import { describeFields, describeFormView, getDefaultValues } from './describeModel';
import type { Environment } from './Environment';
import { loadRecords } from './loadRecords';
import { defineMethod, type Method, type StoredRecord, type Values } from './Model';
import { OdooException, TYPE_ERROR } from './OdooException';
import { readNestedRecords, readRecords, type Specification } from './readRecords';
import { findRecord, getModel } from './registry';
import { searchRecords, type SearchParameters } from './searchRecords';
import { createRecord, deleteRecord, updateRecord } from './writeRecords';

export interface MethodCall {
  model: string;
  method: string;
  args?: unknown[];
  kwargs?: Values;
}

function listExistingRecords(environment: Environment, modelName: string, ids: number[]): StoredRecord[] {
  checkModelAccess(environment, getModel(environment, modelName), 'read');
  return ids.flatMap((id) => findRecord(environment, modelName, id) ?? []);
}

const SEARCH_METHODS: Record<string, Method> = {
  search: defineMethod<SearchParameters>(['domain', 'offset', 'limit', 'order'], (environment, model, parameters) =>
    searchRecords(environment, model, parameters).map((record) => record.id),
  ),
  search_count: defineMethod<SearchParameters>(
    ['domain', 'limit'],
    (environment, model, parameters) => searchRecords(environment, model, { ...parameters, order: 'id' }).length,
  ),
  search_read: defineMethod<SearchParameters & { fields?: string[] }>(
    ['domain', 'fields', 'offset', 'limit', 'order'],
    (environment, model, parameters) =>
      readRecords(environment, model, searchRecords(environment, model, parameters), parameters.fields),
  ),
  web_search_read: defineMethod<SearchParameters & { specification: Specification }>(
    ['domain', 'specification', 'offset', 'limit', 'order'],
    (environment, model, { specification, ...parameters }) => ({
      records: readNestedRecords(environment, model, searchRecords(environment, model, parameters), specification),
    }),
  ),
};

const RECORD_METHODS: Record<string, Method> = {
  read: defineMethod<{ ids: number[]; fields?: string[] }>(['ids', 'fields'], (environment, model, { ids, fields }) =>
    readRecords(environment, model, listExistingRecords(environment, model, ids), fields),
  ),
  create: defineMethod<{ vals_list: Values | Values[] }>(['vals_list'], (environment, model, { vals_list }) =>
    Array.isArray(vals_list)
      ? vals_list.map((values) => createRecord(environment, model, values))
      : createRecord(environment, model, vals_list),
  ),
  load: defineMethod<{ fields: string[]; data: unknown[][] }>(
    ['fields', 'data'],
    (environment, model, { fields, data }) => loadRecords(environment, model, fields, data),
  ),
  write: defineMethod<{ ids: number[]; vals: Values }>(['ids', 'vals'], (environment, model, { ids, vals }) => {
    for (const id of ids) updateRecord(environment, model, id, vals);
    return true;
  }),
  web_save: defineMethod<{ ids: number[]; vals: Values; specification: Specification }>(
    ['ids', 'vals', 'specification'],
    (environment, model, { ids, vals, specification }) => {
      for (const id of ids) updateRecord(environment, model, id, vals);
      const savedIds = ids.length > 0 ? ids : [createRecord(environment, model, vals)];
      const readEnvironment = { ...environment, context: { ...environment.context, bin_size: true } };
      return readNestedRecords(
        readEnvironment,
        model,
        listExistingRecords(environment, model, savedIds),
        specification,
      );
    },
  ),
  unlink: defineMethod<{ ids: number[] }>(['ids'], (environment, model, { ids }) => {
    for (const id of ids) deleteRecord(environment, model, id);
    return true;
  }),
};

const METADATA_METHODS: Record<string, Method> = {
  fields_get: defineMethod<{ allfields?: string[] | null; attributes?: string[] }>(
    ['allfields', 'attributes'],
    (environment, model, { allfields, attributes }) =>
      describeFields(getModel(environment, model), allfields ?? [], attributes),
  ),
  get_views: defineMethod<{ views: unknown; options: unknown }>(['views', 'options'], (environment, model) =>
    describeFormView(environment, getModel(environment, model)),
  ),
  default_get: defineMethod<{ fields: string[] }>(['fields'], (environment, model, { fields }) =>
    getDefaultValues(environment, getModel(environment, model), fields),
  ),
};

const COMMON_METHODS = { ...SEARCH_METHODS, ...RECORD_METHODS, ...METADATA_METHODS };

/** `call_kw`: binds `args` and `kwargs` to the method's parameters as Python does. */
export function callMethod(environment: Environment, { model, method: methodName, args, kwargs }: MethodCall): unknown {
  if (!args || !kwargs) throw new OdooException(TYPE_ERROR, "call_kw() requires the arguments 'args' and 'kwargs'");
  const method = getModel(environment, model).methods?.[methodName] ?? COMMON_METHODS[methodName];
  if (!method) throw new OdooException('builtins.AttributeError', `The method '${model}.${methodName}' does not exist`);

  const { context = {}, ...keywordArguments } = kwargs;
  const keywordNames = method.parameterNames.slice(args.length);
  const unexpectedName = Object.keys(keywordArguments).find((name) => !keywordNames.includes(name));
  if (unexpectedName) {
    throw new OdooException(TYPE_ERROR, `${methodName}() got an unexpected keyword argument '${unexpectedName}'`);
  }
  const parameters: Values = { ...zipObject(method.parameterNames, args), ...keywordArguments };
  if (typeof parameters.ids === 'number') parameters.ids = [parameters.ids];
  return method.run({ ...environment, context: context as Values }, model, parameters as never);
}
