import { createSigningContext, SIGNATURE_BASE64 } from '../../test/support/createSigningContext';
import { getTaskWork } from '../database/taskWork';
import { summarizeWork } from '../domain/report/summarizeWork';
import { scanCode } from './addPartLine';
import { signWorksheet } from './signWorksheet';
import { storeTaskFile } from './storeTaskFile';

test('the signature reaches the task and the worksheet, and the report is attached', async () => {
  const { office, recordId, runSync, signTask } = await createSigningContext();

  await signTask(' Sample Signer ');
  await runSync();

  expect(office.getTask(recordId)).toMatchObject({ signature: SIGNATURE_BASE64, signerName: 'Sample Signer' });
  expect(office.listWorksheets(recordId)).toMatchObject([{ x_signature: SIGNATURE_BASE64 }]);
  expect(office.listAttachments(recordId)).toMatchObject([
    { mimetype: 'application/pdf', description: 'Signed by Sample Signer' },
  ]);
});

test('I7: the name of the signer has the same text in Odoo', async () => {
  const { office, recordId, runSync, signTask } = await createSigningContext();

  await signTask('a <b c & "d"');
  await runSync();

  expect(office.getTask(recordId).signerName).toBe('a <b c & "d"');
});

test('a task without a worksheet is signed', async () => {
  const { context, office, addTask, runSync } = await createSigningContext();
  const { taskId, recordId } = await addTask();

  await signWorksheet(context, { taskId, signerName: 'Sample Signer', pngBytes: Uint8Array.of(4, 5, 6) });
  await runSync();

  expect(office.getTask(recordId).signature).toBe('BAUG');
});

test('a signed worksheet is locked', async () => {
  const { saveValue, signTask } = await createSigningContext();

  await signTask();

  expect(await saveValue('x_pressure', 2)).toEqual({ outcome: 'locked' });
});

test('a missing required answer prevents signing', async () => {
  const { saveValue, signTask } = await createSigningContext();
  await saveValue('x_pressure', null);

  expect(await signTask()).toEqual({ outcome: 'answersMissing' });
});

test('I8: a blank signer name prevents signing', async () => {
  const { signTask } = await createSigningContext();

  expect(await signTask('  ')).toEqual({ outcome: 'signerNameMissing' });
});

test('two concurrent signings store one signature', async () => {
  const { signTask } = await createSigningContext();

  expect(await Promise.all([signTask(), signTask()])).toEqual([{ outcome: 'signed' }, { outcome: 'alreadySigned' }]);
});

test('a failed report leaves the task unsigned', async () => {
  const { context, getState, listOutbox, signTask } = await createSigningContext();
  context.pdfRenderer.renderPdf = () => Promise.reject(new Error('printing failed'));

  await expect(signTask()).rejects.toThrow('printing failed');

  expect(await getState()).toMatchObject({ isLocked: false });
  expect(await listOutbox()).toEqual([]);
});

test('a sync that only sends the reviewed work does not prevent signing', async () => {
  const { clock, context, taskId, runSync, saveValue } = await createSigningContext();
  const bytes = Uint8Array.of(4, 5, 6);
  await scanCode(context, taskId, 'PV-100');
  await saveValue(
    'x_log',
    await storeTaskFile(context, taskId, { bytes, fileName: 'log.txt', mimeType: 'text/plain' }),
  );
  const now = clock.getTime();
  const reviewedSummary = summarizeWork(await getTaskWork(context.database, taskId, now), now, context);
  await runSync();

  const result = await signWorksheet(context, {
    taskId,
    signerName: 'Sample Signer',
    pngBytes: bytes,
    reviewedSummary,
  });

  expect(result).toEqual({ outcome: 'signed' });
});
