import { createHtmlResponse, createScriptedClient } from '../../../test/support/createScriptedClient';
import { RejectedError } from '../OdooError';
import { downloadFile } from './downloadFile';

test.each([
  '@other.example/web/content/1',
  '//other.example/web/content/1',
  '/web/session/logout',
  '/web/content/../session/logout',
  '/web/image/%2e%2e/session/logout',
])('the path %s is refused without a request', async (path) => {
  const { client, fetch } = createScriptedClient(async () => new Response('content'));

  await expect(downloadFile(client, path)).rejects.toThrow(RejectedError);

  expect(fetch).not.toHaveBeenCalled();
});

test("S9: a captive portal's page is not taken for the file", async () => {
  const { client } = createScriptedClient(async () => createHtmlResponse(200));

  await expect(downloadFile(client, '/web/content/1')).rejects.toMatchObject({ reason: 'unreachable' });
});
