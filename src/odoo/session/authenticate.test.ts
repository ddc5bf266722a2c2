import { createErrorResponse, createScriptedClient } from '../../../test/support/createScriptedClient';
import { authenticate } from './authenticate';

const CREDENTIALS = { databaseName: 'acme', login: 'tech', password: 'secret' };

test('a password is not sent again after a network failure', async () => {
  const { client, fetch } = createScriptedClient(() => Promise.reject(new TypeError('Network request failed')));

  await expect(authenticate(client, CREDENTIALS)).rejects.toMatchObject({ reason: 'network' });

  expect(fetch).toHaveBeenCalledTimes(1);
});

test('the sign-in cooldown is not reported as invalid credentials', async () => {
  const message = 'Too many login failures, please wait a bit before trying again.';
  const { client } = createScriptedClient(async () => createErrorResponse('odoo.exceptions.AccessDenied', message));

  expect(await authenticate(client, CREDENTIALS)).toEqual({ status: 'refused', message });
});
