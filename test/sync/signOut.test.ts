import { sql } from 'kysely';

import { COLLEAGUE_USER_ID } from '../../dev/odoo-server/accounts';
import { addNote } from '../../src/actions/addNote';
import { signIn } from '../../src/actions/signIn';
import { signOut } from '../../src/actions/signOut';
import { listTaskStates } from '../../src/database/pull/pulledTasks';
import { createTestContext } from '../support/createTestContext';
import { waitForSyncEnd } from '../support/createTestPhone';

async function listNonEmptyTables(database) {
  const tableNames = [];
  for (const { name } of await database.introspection.getTables()) {
    const { rows } = await sql`SELECT 1 FROM ${sql.table(name)}`.execute(database);
    if (rows.length > 0) tableNames.push(name);
  }
  return tableNames;
}

test('signing out offline deletes every row, every file and the cookie', async () => {
  const { context, addTask } = await createTestContext({ hasSampleData: true });
  await addNote(context, (await addTask()).taskId, 'Unsent');
  context.connectivity.setConnectionType('none');

  await signOut(context);

  expect(await listNonEmptyTables(context.database)).toEqual([]);
  expect(context.fileStore.files.size).toBe(0);
  expect(context.secureStore.items.size).toBe(0);
});

test('signing out works when the cookie cannot be read', async () => {
  const { context } = await createTestContext();
  context.secureStore.getItem = () => Promise.reject(new Error('Could not decrypt the value'));

  await signOut(context);

  expect(await listNonEmptyTables(context.database)).toEqual([]);
});

test('a sync in progress stores nothing after the sign-out', async () => {
  const { context, network, runSync } = await createTestContext({ hasSampleData: true });
  const heldRequest = network.holdRequest(({ model }) => model === 'mail.message');
  const sync = runSync();
  await heldRequest;

  await signOut(context);
  await sync;

  expect(await listNonEmptyTables(context.database)).toEqual([]);
});

test('signing out ends the session on the server', async () => {
  const { context, addPhone } = await createTestContext();
  const otherPhone = await addPhone();
  otherPhone.context.secureStore.items = new Map(context.secureStore.items);

  await signOut(context);

  expect(await otherPhone.runSync()).toMatchObject({ interruption: { reason: 'authenticationRequired' } });
});

test('D1: the next user sees and sends nothing of the previous one', async () => {
  const { context, server, office, network, addTask } = await createTestContext();
  const { taskId, recordId } = await addTask({ name: 'First user' });
  office.createTask({ name: 'Second user', userId: COLLEAGUE_USER_ID });
  await addNote(context, taskId, 'Unsent');
  const [previousSessionId] = context.secureStore.items.values();
  await signOut(context);
  network.reset();

  await signIn(context, { ...server.credentials, login: 'colleague', password: 'colleague' });
  await waitForSyncEnd(context);

  expect(await listTaskStates(context.database)).toMatchObject([{ name: 'Second user' }]);
  expect(office.listNotes(recordId)).toEqual([]);
  expect(JSON.stringify(network.requests)).not.toContain(previousSessionId);
});
