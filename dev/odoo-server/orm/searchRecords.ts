import { orderBy } from 'es-toolkit';

import { checkModelAccess, isRecordAllowed } from './access';
import { compileDomain } from './compileDomain';
import type { Environment } from './Environment';
import { getFieldValue } from './getFieldValue';
import type { Domain, Model, StoredRecord } from './Model';
import { getModel } from './registry';

export interface SearchParameters {
  domain?: Domain;
  offset?: number;
  limit?: number | false | null;
  order?: string | false | null;
}

/** Odoo hides archived records, and the attachments that store binary fields, unless the domain names them. */
function listImplicitConditions(environment: Environment, model: Model, domain: Domain): Domain {
  const paths = new Set(domain.map((term) => term[0]));
  if (model.fields.active && environment.context.active_test !== false && !paths.has('active')) {
    return [['active', '=', true]];
  }
  if (model.fields.res_field && !paths.has('res_field') && !paths.has('id')) return [['res_field', '=', false]];
  return [];
}

/** Lets a page of a large table start at its cursor, as the primary key index does. */
function getFirstCandidateId(domain: Domain): number {
  for (const term of domain) {
    if (term === '|' || term === '!') break;
    if (term[0] === 'id' && term[1] === '>') return Number(term[2]) + 1;
  }
  return 1;
}

function sortRecords(environment: Environment, model: Model, records: StoredRecord[], order: string): StoredRecord[] {
  const terms = order.split(',').map((term) => term.trim().toLowerCase().split(/\s+/));
  return orderBy(
    records,
    terms.map((term) => (record: StoredRecord) => getFieldValue(environment, model, record, String(term[0]))),
    terms.map((term) => (term[1] === 'desc' ? 'desc' : 'asc')),
  );
}

export function searchRecords(
  environment: Environment,
  modelName: string,
  { domain = [], offset = 0, limit, order }: SearchParameters,
): StoredRecord[] {
  const model = getModel(environment, modelName);
  checkModelAccess(environment, model, 'read');
  const matches = compileDomain(environment, model, [...listImplicitConditions(environment, model, domain), ...domain]);
  const effectiveOrder = order || model.order || 'id';
  const isIdOrder = /^id( asc)?$/i.test(effectiveOrder);
  const endIndex = limit ? offset + limit : Infinity;

  const records: StoredRecord[] = [];
  for (let id = getFirstCandidateId(domain); id < model.records.length; id += 1) {
    const record = model.records[id];
    if (record && matches(record) && isRecordAllowed(environment, model, record)) records.push(record);
    if (isIdOrder && records.length === endIndex) break;
  }
  return (isIdOrder ? records : sortRecords(environment, model, records, effectiveOrder)).slice(offset, endIndex);
}
