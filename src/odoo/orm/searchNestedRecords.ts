import { chunk, omit } from 'es-toolkit';
import { z } from 'zod';

import { OVERSIZED_HTML } from '../../domain/html/parseHtml';
import type { OdooClient } from '../client/OdooClient';
import { parseResponseValue } from '../client/parseResponseValue';
import { RejectedError } from '../OdooError';
import { callMethod } from './callMethod';
import { rawRecordSchema } from './RecordMapping';
import { INCLUDE_ARCHIVED, type Domain, type Search, type Specification } from './searchRecords';

/** A response without `Content-Length` is measured by downloading it, so few rounds matter more than few requests. */
const PART_COUNT = 16;

interface NestedSearch extends Search {
  specification: Specification;
  /** The field that reads as `OVERSIZED_HTML` in a record that alone exceeds the response limit. */
  htmlField?: string;
}

/**
 * Reads records, archived ones included, with their related records. A binary field comes back as its size. Any nested
 * field but a many2one's `display_name` needs read access to the related record.
 */
export async function searchNestedRecords<ServerValues>(
  client: OdooClient,
  search: NestedSearch,
  recordSchema: z.ZodType<ServerValues>,
): Promise<ServerValues[]> {
  try {
    return await sendSearch(client, search, recordSchema);
  } catch (error) {
    const isOversized = error instanceof RejectedError && error.rejection.reason === 'tooLarge';
    if (!isOversized) throw error;
    const matches = await sendSearch(client, { ...search, specification: { id: {} } }, rawRecordSchema);
    const ids = matches.map(({ id }) => id);
    if (ids.length > 1) return searchInParts(client, search, ids, recordSchema);
    if (!search.htmlField) throw error;
    return searchWithoutField(client, search, search.htmlField, recordSchema);
  }
}

async function sendSearch<ServerValues>(
  client: OdooClient,
  { model, context, domain, specification, order, limit }: NestedSearch,
  recordSchema: z.ZodType<ServerValues>,
): Promise<ServerValues[]> {
  const call = {
    model,
    method: 'web_search_read',
    kwargs: { domain, specification, order, limit },
    context: { ...INCLUDE_ARCHIVED, bin_size: true, ...context },
  };
  const { records } = await callMethod(client, call, z.object({ records: z.array(recordSchema) }));
  return records;
}

async function searchInParts<ServerValues>(
  client: OdooClient,
  search: NestedSearch,
  ids: number[],
  recordSchema: z.ZodType<ServerValues>,
): Promise<ServerValues[]> {
  const parts: ServerValues[][] = [];
  for (const partIds of chunk(ids, Math.ceil(ids.length / PART_COUNT))) {
    const domain: Domain = [['id', 'in', partIds]];
    parts.push(await searchNestedRecords(client, { ...search, domain }, recordSchema));
  }
  return parts.flat();
}

async function searchWithoutField<ServerValues>(
  client: OdooClient,
  search: NestedSearch,
  htmlField: string,
  recordSchema: z.ZodType<ServerValues>,
): Promise<ServerValues[]> {
  const specification = omit(search.specification, [htmlField]);
  const records = await sendSearch(client, { ...search, specification }, rawRecordSchema);
  return records.map((record) => parseResponseValue(recordSchema, { ...record, [htmlField]: OVERSIZED_HTML }));
}
