import { difference, uniq } from 'es-toolkit';
import { z } from 'zod';

import type { OdooClient } from '../client/OdooClient';
import { callMethod, type MethodCall } from './callMethod';

/** An Odoo domain in prefix notation. Consecutive conditions are combined with AND. */
export type Domain = ('&' | '|' | '!' | [fieldName: string, operator: string, value: unknown])[];

/** The fields to read, with the fields of related records nested. */
export interface Specification {
  [fieldName: string]: { fields?: Specification };
}

export interface Search extends Pick<MethodCall, 'model' | 'context'> {
  domain: Domain;
  order?: string;
  limit?: number;
}

export interface FlatSearch extends Search {
  /** Keys of the record schema that this server lacks. */
  absentFields?: string[];
  /** Fields whose names are known only at run time, for a loose record schema. */
  extraFields?: string[];
}

/** The context that includes archived records. */
export const INCLUDE_ARCHIVED = { active_test: false };

export function createSearchCall(
  { model, context, absentFields = [], extraFields = [], ...kwargs }: FlatSearch,
  recordSchema: z.ZodObject,
): MethodCall {
  const fields = [...difference(Object.keys(recordSchema.shape), absentFields), ...extraFields];
  return { model, method: 'search_read', kwargs: { ...kwargs, fields }, context };
}

/** Reads the fields that `recordSchema` names. Unlike `read`, a search leaves out an unreadable record. */
export function searchRecords<RecordSchema extends z.ZodObject>(
  client: OdooClient,
  search: FlatSearch,
  recordSchema: RecordSchema,
): Promise<z.output<RecordSchema>[]> {
  return callMethod(client, createSearchCall(search, recordSchema), z.array(recordSchema));
}

/** Reads the readable records among `ids`, archived ones included. It sends no request for no ids. */
export async function readRecords<RecordSchema extends z.ZodObject>(
  client: OdooClient,
  search: Pick<FlatSearch, 'model' | 'absentFields'>,
  ids: number[],
  recordSchema: RecordSchema,
): Promise<z.output<RecordSchema>[]> {
  if (ids.length === 0) return [];
  const domain: Domain = [['id', 'in', uniq(ids)]];
  return searchRecords(client, { ...search, domain, context: INCLUDE_ARCHIVED }, recordSchema);
}

export function countRecords(client: OdooClient, model: string, domain: Domain): Promise<number> {
  return callMethod(client, { model, method: 'search_count', args: [domain] }, z.number());
}
