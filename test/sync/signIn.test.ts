import { TECHNICIAN_USER_ID } from '../../dev/odoo-server/accounts';
import { discoverDatabases } from '../../src/actions/discoverDatabases';
import { signIn } from '../../src/actions/signIn';
import { findAccount } from '../../src/database/account';
import { createTestContext } from '../support/createTestContext';
import { waitForSyncEnd } from '../support/createTestPhone';

test('signing in stores the account and starts the first sync', async () => {
  const { context, server, clock } = await createTestContext({ isSignedIn: false });

  await signIn(context, server.credentials);
  await waitForSyncEnd(context);

  expect(await findAccount(context.database)).toMatchObject({
    login: 'tech',
    isDemo: false,
    lastSyncAt: clock.getTime(),
  });
});

test('the password is stored neither in the database nor in the secure store', async () => {
  const { context, server, office } = await createTestContext({ isSignedIn: false });
  office.updateRecord('res.users', TECHNICIAN_USER_ID, { password: 'correct horse' });

  const result = await signIn(context, { ...server.credentials, password: 'correct horse' });
  await waitForSyncEnd(context);

  const settings = await context.database.selectFrom('setting').selectAll().execute();
  const storedValues = [await findAccount(context.database), settings, [...context.secureStore.items]];
  expect(result).toEqual({ status: 'signedIn' });
  expect(JSON.stringify(storedValues)).not.toContain('correct horse');
});

test.each([
  ['invalidCredentials', {}, { password: 'wrong' }],
  ['unknownDatabase', {}, { databaseName: 'absent' }],
  ['fieldServiceMissing', { variant: 'none' }, {}],
])('a sign-in that is refused with %s stores nothing', async (reason, serverOptions, credentials) => {
  const { context, server } = await createTestContext({ isSignedIn: false, ...serverOptions });

  const result = await signIn(context, { ...server.credentials, ...credentials });

  expect(result).toEqual({ status: 'refused', reason });
  expect(await findAccount(context.database)).toBeNull();
  expect(context.secureStore.items.size).toBe(0);
});

test('the password is sent once when its response is lost', async () => {
  const { context, server, network } = await createTestContext({ isSignedIn: false });
  network.loseResponses(() => true);

  const result = await signIn(context, server.credentials);

  expect(result).toEqual({ status: 'refused', reason: 'unreachable' });
  expect(network.requests).toHaveLength(1);
});

test('a second sign-in replaces neither the account nor its cookie', async () => {
  const { context, server } = await createTestContext();
  const cookies = [...context.secureStore.items];

  await expect(signIn(context, { ...server.credentials, login: 'colleague', password: 'colleague' })).rejects.toThrow();

  expect(await findAccount(context.database)).toMatchObject({ login: 'tech' });
  expect([...context.secureStore.items]).toEqual(cookies);
});

describe('with two-factor authentication', () => {
  async function submitPassword() {
    const testContext = await createTestContext({ isSignedIn: false });
    testContext.office.enableTotp(TECHNICIAN_USER_ID);
    return { ...testContext, result: await signIn(testContext.context, testContext.server.credentials) };
  }

  test('the password alone stores nothing', async () => {
    const { context, result } = await submitPassword();

    expect(result.status).toBe('totpRequired');
    expect(await findAccount(context.database)).toBeNull();
    expect(context.secureStore.items.size).toBe(0);
  });

  test('the right code signs in after a wrong one', async () => {
    const { server, result } = await submitPassword();

    expect(await result.submitCode('000000')).toEqual({ status: 'refused', reason: 'invalidCode' });
    expect(await result.submitCode(server.getTotpCode(TECHNICIAN_USER_ID))).toEqual({ status: 'signedIn' });
  });
});

describe('discoverDatabases', () => {
  test('returns the names that the server lists', async () => {
    const { context, server } = await createTestContext({ isSignedIn: false });

    expect(await discoverDatabases(context, server.credentials.serverUrl)).toEqual(['demo']);
  });

  test('returns none for an unreachable server', async () => {
    const { context, server } = await createTestContext({ isSignedIn: false });
    context.connectivity.setConnectionType('none');

    expect(await discoverDatabases(context, server.credentials.serverUrl)).toEqual([]);
  });
});
