import { z } from 'zod';

import type { OdooClient } from '../client/OdooClient';
import { parseRpcResult } from '../client/sendRpc';
import { RetryableError } from '../OdooError';
import type { Page, PageRequest } from '../OdooGateway';
import { sendMethodCall } from './callMethod';
import { createSearchCall, type Domain, type FlatSearch } from './searchRecords';
import { formatDatetime } from './valueSchemas';

/** Reads one page of `search`, in id order. */
export async function searchPage<RecordSchema extends z.ZodObject<{ id: z.ZodNumber }>>(
  client: OdooClient,
  search: FlatSearch,
  { afterId, limit, changedSince }: PageRequest,
  recordSchema: RecordSchema,
): Promise<Page<z.output<RecordSchema>>> {
  const domain: Domain = [...search.domain, ['id', '>', afterId]];
  if (changedSince !== null) domain.push(['write_date', '>=', formatDatetime(changedSince)]);
  const response = await sendMethodCall(
    client,
    createSearchCall({ ...search, domain, order: 'id', limit }, recordSchema),
  );
  const items = parseRpcResult(response, z.array(recordSchema));

  const lastId = items.at(-1)?.id ?? null;
  if (lastId !== null && lastId <= afterId) {
    throw new RetryableError('invalidResponse', `lastId ${lastId} does not follow afterId ${afterId}`);
  }
  const dateHeader = response.headers.get('date');
  const serverTime = Date.parse(dateHeader ?? '');
  if (Number.isNaN(serverTime)) throw new RetryableError('invalidResponse', `Date header ${dateHeader} is invalid`);
  return { items, nextAfterId: items.length < limit ? null : lastId, serverTime };
}
