import { detectServerProfile } from '../../src/odoo/detectServerProfile';
import { AuthenticationRequiredError } from '../../src/odoo/OdooError';
import { authenticate } from '../../src/odoo/session/authenticate';
import { destroySession } from '../../src/odoo/session/destroySession';
import { listDatabases } from '../../src/odoo/session/listDatabases';
import { createClient, setUpGateway } from './support/connectGateway';
import { createOffice } from './support/createOffice';
import { FIXTURES } from './support/fixtures';

describe.each(FIXTURES)('$name adapter', (fixture) => {
  async function setUpClient() {
    const office = await createOffice(fixture);
    return { client: createClient(office), ...office.technician };
  }

  test('the server lists its database', async () => {
    const { client, credentials } = await setUpClient();

    expect(await listDatabases(client)).toContain(credentials.databaseName);
  });

  test('valid credentials give the user', async () => {
    const { client, credentials, userId } = await setUpClient();

    expect(await authenticate(client, credentials)).toEqual({
      status: 'authenticated',
      user: { userId, login: credentials.login, userName: 'Tess Technician', language: 'en_US' },
    });
  });

  test('a wrong password is invalid credentials', async () => {
    const { client, credentials } = await setUpClient();

    expect(await authenticate(client, { ...credentials, password: 'wrong' })).toEqual({ status: 'invalidCredentials' });
  });

  test('a wrong database name is an unknown database', async () => {
    const { client, credentials } = await setUpClient();

    expect(await authenticate(client, { ...credentials, databaseName: 'absent' })).toEqual({
      status: 'unknownDatabase',
    });
  });

  test('the probe finds the task model', async () => {
    const { client, credentials, userId } = await setUpClient();
    await authenticate(client, credentials);

    expect(await detectServerProfile(client, userId)).toMatchObject({ taskModel: fixture.taskModel });
  });

  test('a destroyed session requires authentication', async () => {
    const { client, credentials, userId } = await setUpClient();
    await authenticate(client, credentials);

    await destroySession(client);

    await expect(detectServerProfile(client, userId)).rejects.toThrow(AuthenticationRequiredError);
  });

  test('an id of another task model is never sent', async () => {
    const { gateway, recordId } = await setUpGateway(fixture);

    await expect(gateway.readTasks([`other.model,${recordId}`])).rejects.toThrow(RangeError);
  });
});
