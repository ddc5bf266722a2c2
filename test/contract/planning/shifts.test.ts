import { saveAnswer } from '../../../src/actions/saveAnswer';
import { signWorksheet } from '../../../src/actions/signWorksheet';
import { listConflicts } from '../../../src/database/outbox/fieldEdits';
import { getTask } from '../../../src/database/tasks';
import { getWorksheetState } from '../../../src/database/worksheetState';
import { getFilePath, type StoredFile } from '../../../src/domain/storedFile';
import { createTestContext } from '../../support/createTestContext';
import { PNG_BASE64, PNG_BYTES } from '../support/connectGateway';

async function setUpShift() {
  const setup = await createTestContext({ variant: 'planning' });
  const templateId = setup.office.createTemplate({
    name: 'Service',
    fields: [
      { name: 'serial', label: 'Serial', type: 'char' },
      { name: 'pressure', label: 'Pressure', type: 'float' },
      { name: 'approval', label: 'Customer signature', type: 'signature' },
    ],
  });
  return { ...setup, templateId, ...(await setup.addTask({ templateId })) };
}

test('a shift without a note takes its title from its worksheet', async () => {
  const { context, office, recordId, runSync, taskId } = await setUpShift();

  office.updateRecord('planning.slot', recordId, { name: false });
  await runSync();

  expect(await getTask(context.database, taskId)).toMatchObject({ name: 'Service', description: null });
});

test.each([{ state: '1_draft' }, { partner_id: false }])('a shift with %j is no longer a task', async (values) => {
  const { context, office, recordId, runSync, taskId } = await setUpShift();

  office.updateRecord('planning.slot', recordId, values);
  await runSync();

  expect(await getTask(context.database, taskId)).toMatchObject({ removalReason: 'archived' });
});

test("S12: an answer keeps the office's answer to another property", async () => {
  const { context, office, recordId, runSync, taskId } = await setUpShift();
  await saveAnswer(context, { taskId, fieldKey: 'serial', value: 'A1' });

  office.setAnswers(recordId, { pressure: 1.2 });
  await runSync();

  expect(office.listWorksheets(recordId)).toEqual([{ serial: 'A1', pressure: 1.2 }]);
});

test('a conflict holds back only its own property', async () => {
  const { context, office, recordId, runSync, taskId } = await setUpShift();
  await saveAnswer(context, { taskId, fieldKey: 'serial', value: 'A1' });
  await saveAnswer(context, { taskId, fieldKey: 'pressure', value: 1.5 });

  office.setAnswers(recordId, { pressure: 1.2 });
  await runSync();

  expect(office.listWorksheets(recordId)).toEqual([{ serial: 'A1', pressure: 1.2 }]);
  expect(await listConflicts(context.database)).toMatchObject([{ field: { key: 'pressure' } }]);
});

test('a write that commits late and clears a newer answer to another property raises a conflict', async () => {
  const { context, network, runSync, taskId } = await setUpShift();
  let commitRequest;
  network.intercept(
    ({ rpcMethod }) => rpcMethod === 'web_save',
    async (_request, forwardRequest) => {
      commitRequest = forwardRequest;
      throw new TypeError('Network request failed');
    },
  );
  await saveAnswer(context, { taskId, fieldKey: 'serial', value: 'A1' });
  await runSync();
  network.reset();
  await saveAnswer(context, { taskId, fieldKey: 'pressure', value: 1.5 });
  await runSync();

  await commitRequest();
  await runSync();

  expect(await listConflicts(context.database)).toMatchObject([{ field: { key: 'pressure' }, localValue: 1.5 }]);
});

test('after answered writes, the office can clear an answer without a conflict', async () => {
  const { context, office, recordId, runSync, taskId } = await setUpShift();
  await saveAnswer(context, { taskId, fieldKey: 'serial', value: 'A1' });
  await runSync();
  await saveAnswer(context, { taskId, fieldKey: 'pressure', value: 1.5 });
  await runSync();

  office.setAnswers(recordId, { pressure: false });
  await runSync();

  expect(await listConflicts(context.database)).toEqual([]);
});

test('6: a property that the office adds appears after a sync', async () => {
  const { context, office, runSync, taskId, templateId } = await setUpShift();

  office.addTemplateField(templateId, { name: 'leak', label: 'Leak found', type: 'boolean' });
  await runSync();

  const { template } = await getWorksheetState(context.database, taskId, context.clock.getTime());
  expect(template?.sections[0].fields.at(-1)).toMatchObject({ label: 'Leak found', type: 'boolean' });
});

test('S15: an answer to a replaced template goes to the shift as a note', async () => {
  const { context, office, recordId, runSync, taskId } = await setUpShift();
  await saveAnswer(context, { taskId, fieldKey: 'serial', value: 'A1' });

  office.updateTask(recordId, { templateId: office.createTemplate({ name: 'Repair', fields: [] }) });
  await runSync();

  expect(office.listNotes(recordId)).toMatchObject([{ body: expect.stringContaining('Serial: A1') }]);
});

async function signShift() {
  const setup = await setUpShift();
  await signWorksheet(setup.context, { taskId: setup.taskId, signerName: 'Pat Baker', pngBytes: PNG_BYTES });
  await setup.runSync();
  return setup;
}

test('a signature property is stored as a data URL', async () => {
  const { office, recordId } = await signShift();

  expect(office.listWorksheets(recordId)).toMatchObject([{ approval: `data:image/png;base64,${PNG_BASE64}` }]);
});

test('another phone gets the image of a signature property', async () => {
  const { addPhone, taskId } = await signShift();

  const { context } = await addPhone();

  const { values } = await getWorksheetState(context.database, taskId, context.clock.getTime());
  expect(await context.fileStore.readFile(getFilePath(taskId, values.approval as StoredFile))).toEqual(PNG_BYTES);
});
