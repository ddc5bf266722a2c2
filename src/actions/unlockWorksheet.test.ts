import { isUpdateRequest } from '../../test/support/createInspectionContext';
import { createSigningContext } from '../../test/support/createSigningContext';
import { markTaskDone } from './markTaskDone';
import { signWorksheet } from './signWorksheet';
import { unlockWorksheet } from './unlockWorksheet';

async function createSignedContext() {
  const signingContext = await createSigningContext();
  await signingContext.signTask();
  return signingContext;
}

test('unlocking before a sync leaves nothing to send', async () => {
  const { context, taskId, getState, listOutbox } = await createSignedContext();

  await unlockWorksheet(context, taskId);

  expect(await getState()).toMatchObject({ isLocked: false, needsSignature: true });
  expect(await listOutbox()).toEqual([]);
});

test('unlocking after a sync clears both signature fields and keeps the report', async () => {
  const { context, office, taskId, recordId, runSync } = await createSignedContext();
  await runSync();

  await unlockWorksheet(context, taskId);
  await runSync();

  expect(office.getTask(recordId).signature).toBeNull();
  expect(office.listWorksheets(recordId)).toMatchObject([{ x_signature: false }]);
  expect(office.listAttachments(recordId)).toHaveLength(1);
});

test('a signature whose response was lost is cleared on the server', async () => {
  const { context, network, office, taskId, recordId, runSync } = await createSignedContext();
  network.loseResponses(isUpdateRequest);
  await runSync();
  network.reset();
  expect(office.getTask(recordId).signature).not.toBeNull();

  await unlockWorksheet(context, taskId);
  await runSync();

  expect(office.getTask(recordId).signature).toBeNull();
});

test('a second signature replaces the synced one without a conflict', async () => {
  const { context, office, taskId, recordId, listOutbox, runSync } = await createSignedContext();
  await runSync();

  await unlockWorksheet(context, taskId);
  await signWorksheet(context, { taskId, signerName: 'Second Signer', pngBytes: Uint8Array.of(4, 5, 6) });
  await runSync();

  expect(office.getTask(recordId)).toMatchObject({ signature: 'BAUG', signerName: 'Second Signer' });
  expect(await listOutbox()).toEqual([]);
});

test('a signature from another phone is cleared', async () => {
  const { office, taskId, recordId, addPhone, runSync } = await createSignedContext();
  await runSync();
  const otherPhone = await addPhone();

  await unlockWorksheet(otherPhone.context, taskId);
  await otherPhone.runSync();

  expect(office.getTask(recordId).signature).toBeNull();
  expect(office.listWorksheets(recordId)).toMatchObject([{ x_signature: false }]);
});

test('a conflicting signature from another phone stays on the server', async () => {
  const { context, office, taskId, recordId, addPhone, listOutbox, runSync } = await createSignedContext();
  const otherPhone = await addPhone();
  await signWorksheet(otherPhone.context, { taskId, signerName: 'Second Signer', pngBytes: Uint8Array.of(4, 5, 6) });
  await otherPhone.runSync();
  await runSync();

  await unlockWorksheet(context, taskId);
  await runSync();

  expect(office.getTask(recordId).signature).toBe('BAUG');
  expect(await listOutbox()).toEqual([]);
});

test('an unsent completion is withdrawn with the signature', async () => {
  const { context, office, taskId, recordId, runSync } = await createSignedContext();
  await markTaskDone(context, taskId);

  await unlockWorksheet(context, taskId);
  await runSync();

  expect(office.getTask(recordId).status).toBe('open');
});

test('a task that is done on the server stays locked', async () => {
  const { context, taskId, getState, runSync } = await createSignedContext();
  await markTaskDone(context, taskId);
  await runSync();

  expect(await unlockWorksheet(context, taskId)).toEqual({ outcome: 'taskDone' });
  expect(await getState()).toMatchObject({ isLocked: true });
});
