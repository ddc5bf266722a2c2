import { z } from 'zod';

import { createResultResponse, createScriptedClient } from '../../../test/support/createScriptedClient';
import { searchPage } from './searchPage';
import { optionalText } from './valueSchemas';

function searchWithResult(records: unknown[], headers = {}) {
  const { client } = createScriptedClient(async () => createResultResponse(records, headers));
  const recordSchema = z.object({ id: z.number(), barcode: optionalText });
  return searchPage(
    client,
    { model: 'product.product', domain: [] },
    { afterId: 7, limit: 1, changedSince: null },
    recordSchema,
  );
}

test('an empty page is the last page', async () => {
  expect(await searchWithResult([])).toMatchObject({ items: [], nextAfterId: null });
});

test('a page that does not advance is invalid, so paging terminates', async () => {
  await expect(searchWithResult([{ id: 7, barcode: false }])).rejects.toMatchObject({ reason: 'invalidResponse' });
});

test('a missing field is an error that names it, not an empty value', async () => {
  await expect(searchWithResult([{ id: 8 }])).rejects.toThrow('0.barcode');
});

test('the server time comes from the Date header', async () => {
  const page = await searchWithResult([], { date: 'Thu, 07 Jan 2027 22:03:45 GMT' });

  expect(page.serverTime).toBe(Date.UTC(2027, 0, 7, 22, 3, 45));
});
