import { computeTotpCode } from '../../../dev/odoo-server/http/computeTotpCode';
import { signIn } from '../../../src/actions/signIn';
import { HOUR_MS } from '../../../src/domain/time';
import { authenticate } from '../../../src/odoo/session/authenticate';
import { destroySession } from '../../../src/odoo/session/destroySession';
import { createTestPhone } from '../../support/createTestPhone';
import { createClient } from '../support/connectGateway';
import { createOffice, NOW } from '../support/createOffice';
import { taskFixture } from './taskFixture';

const SECRET = 'JBSWY3DPEHPK3PXPJBSWY3DPEHPK3PXP';

async function setUpTotpUser() {
  const office = await createOffice(taskFixture, { isMultiDatabase: true });
  const { userId, credentials } = office.technician;
  await office.updateRecord('res.users', userId, { totp_secret: SECRET });
  return { office, userId, credentials, validCode: computeTotpCode(SECRET, Date.now()) };
}

async function submitPassword() {
  const setup = await setUpTotpUser();
  const client = createClient(setup.office);
  const result = await authenticate(client, setup.credentials);
  if (result.status !== 'totpRequired') throw new Error(`authenticate returned status ${result.status}`);
  return { ...setup, client, submitCode: result.submitCode };
}

test('a two-factor user signs in and syncs', async () => {
  const { office, credentials, validCode } = await setUpTotpUser();
  const { context, runSync } = await createTestPhone({ fetch: office.fetch, credentials: null, startTime: NOW });
  const result = await signIn(context, credentials);
  if (result.status !== 'totpRequired') throw new Error(`signIn returned status ${result.status}`);

  expect(await result.submitCode(validCode)).toEqual({ status: 'signedIn' });
  expect(await runSync()).toMatchObject({ interruption: null });
});

test('a wrong code can be followed by the right one', async () => {
  const { userId, submitCode, validCode } = await submitPassword();

  expect(await submitCode(computeTotpCode(SECRET, NOW - HOUR_MS))).toEqual({ status: 'invalidCode' });
  expect(await submitCode(validCode)).toMatchObject({ status: 'authenticated', user: { userId } });
});

test('a code typed with a space is accepted', async () => {
  const { submitCode, validCode } = await submitPassword();

  expect(await submitCode(`${validCode.slice(0, 3)} ${validCode.slice(3)}`)).toMatchObject({ status: 'authenticated' });
});

test('a code after the session has ended asks for the password again', async () => {
  const { client, submitCode, validCode } = await submitPassword();
  await submitCode(validCode);

  await destroySession(client);

  expect(await submitCode(validCode)).toEqual({ status: 'expired' });
});
