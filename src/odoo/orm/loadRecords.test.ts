import { createResultResponse, createScriptedClient } from '../../../test/support/createScriptedClient';
import { loadRecords } from './loadRecords';

function loadWithResult(result: unknown) {
  const { client } = createScriptedClient(async () => createResultResponse(result));
  return loadRecords(client, 'mail.message', [{ id: 'local-id', cells: { body: 'text' } }]);
}

test('a failure inside a successful response is a rejection', async () => {
  const load = loadWithResult({ ids: false, messages: [{ message: 'No employee' }] });

  await expect(load).rejects.toMatchObject({ rejection: { reason: 'server', message: 'No employee' } });
});

test('a collision with a concurrent attempt is retryable', async () => {
  const load = loadWithResult({
    ids: false,
    messages: [{ message: 'could not serialize access due to concurrent update\n' }],
  });

  await expect(load).rejects.toMatchObject({ reason: 'serverBusy' });
});

test('fewer ids than rows confirm nothing', async () => {
  await expect(loadWithResult({ ids: [], messages: [] })).rejects.toMatchObject({ reason: 'invalidResponse' });
});
