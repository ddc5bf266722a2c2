import { COLLEAGUE_USER_ID, TECHNICIAN_USER_ID } from '../../dev/odoo-server/accounts';
import { addNote } from '../../src/actions/addNote';
import { reauthenticate } from '../../src/actions/reauthenticate';
import { runBackgroundSync } from '../../src/actions/runBackgroundSync';
import { listOperations } from '../../src/database/outbox/operations';
import { createTestContext } from '../support/createTestContext';
import { waitForSyncEnd } from '../support/createTestPhone';

async function createContextWithPendingNote(options = {}) {
  const testContext = await createTestContext(options);
  const task = await testContext.addTask();
  await addNote(testContext.context, task.taskId, 'Valve replaced');
  return { ...testContext, ...task };
}

test.each([false, true])('S8: an expired session keeps the outbox (isMultiDatabase %s)', async (isMultiDatabase) => {
  const { context, server, runSync } = await createContextWithPendingNote({ isMultiDatabase });
  server.expireSessions();

  const { interruption } = await runSync();

  expect(interruption).toEqual({ reason: 'authenticationRequired' });
  expect(await listOperations(context.database)).toMatchObject([{ entityType: 'note', rejection: null }]);
});

test('the password resumes sync after the session expired', async () => {
  const { context, server, office, recordId } = await createContextWithPendingNote();
  server.expireSessions();

  await reauthenticate(context, 'tech');
  await waitForSyncEnd(context);

  expect(office.listNotes(recordId)).toHaveLength(1);
});

test('password and two-factor code resume sync after the session expired', async () => {
  const { context, server, office, recordId } = await createContextWithPendingNote();
  office.enableTotp(TECHNICIAN_USER_ID);
  server.expireSessions();

  const { submitCode } = await reauthenticate(context, 'tech');
  await submitCode(server.getTotpCode(TECHNICIAN_USER_ID));
  await waitForSyncEnd(context);

  expect(office.listNotes(recordId)).toHaveLength(1);
});

test('a login that now belongs to another user does not send the outbox', async () => {
  const { context, server, office, runSync } = await createContextWithPendingNote();
  office.updateRecord('res.users', TECHNICIAN_USER_ID, { login: 'former' });
  office.updateRecord('res.users', COLLEAGUE_USER_ID, { login: 'tech' });
  server.expireSessions();

  expect(await reauthenticate(context, 'colleague')).toEqual({ status: 'refused', reason: 'differentUser' });
  expect(await runSync()).toMatchObject({ interruption: { reason: 'authenticationRequired' } });
});

test('a rotated cookie survives a restart', async () => {
  const { clock, runSync, restartApp } = await createTestContext();
  clock.advanceMinutes(4 * 60);
  await runSync();
  clock.advanceMinutes(10);

  await restartApp();

  expect(await runSync()).toMatchObject({ interruption: null });
});

test('D2: a locked secure store defers the background sync and signs nobody out', async () => {
  const { context, office, recordId } = await createContextWithPendingNote();

  context.secureStore.isLocked = true;
  expect(await runBackgroundSync(context)).toBe(false);
  expect(context.syncScheduler.getStatus().interruption).toMatchObject({ reason: 'failed' });

  context.secureStore.isLocked = false;
  expect(await runBackgroundSync(context)).toBe(true);
  expect(office.listNotes(recordId)).toHaveLength(1);
});

test('D3: an empty secure store asks for the password and keeps the outbox', async () => {
  const { context, runSync, restartApp } = await createContextWithPendingNote();
  context.secureStore.items.clear();
  await restartApp();

  const { interruption } = await runSync();

  expect(interruption).toEqual({ reason: 'authenticationRequired' });
  expect(await listOperations(context.database)).toHaveLength(1);
});
