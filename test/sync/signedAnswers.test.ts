import { markTaskDone } from '../../src/actions/markTaskDone';
import { resolveConflicts } from '../../src/actions/resolveConflicts';
import { listConflicts } from '../../src/database/outbox/fieldEdits';
import { createInspectionContext } from '../support/createInspectionContext';

async function createSignedWorksheet() {
  const phone = await createInspectionContext();
  await phone.saveValue('x_model', 'Signed');
  await phone.signTask();
  return phone;
}

test('S13: a worksheet is sent as signed although the office has added a required field', async () => {
  const { context, office, templateId, taskId, recordId, runSync } = await createSignedWorksheet();
  await markTaskDone(context, taskId);
  office.addTemplateField(templateId, {
    name: 'x_serial',
    label: 'Serial',
    type: 'char',
    attributes: { required: '1' },
  });

  await runSync();

  expect(office.listWorksheets(recordId)).toMatchObject([{ x_model: 'Signed' }]);
  expect(office.getTask(recordId)).toMatchObject({ signature: 'AQID', signerName: 'Sample Signer', status: 'done' });
});

test("the signature goes with its report only when a colleague's answer is merged in", async () => {
  const { office, recordId, runSync, listOutbox } = await createSignedWorksheet();
  office.setAnswers(recordId, { x_remarks: 'Not seen by the customer' });

  await runSync();

  expect(office.getTask(recordId).signature).toBeNull();
  expect(office.listAttachments(recordId)).toMatchObject([{ mimetype: 'application/pdf' }]);
  expect(await listOutbox()).toEqual([]);
});

test.each([
  ['local', 'AQID'],
  ['server', null],
])('after the choice "%s" for a signed answer, the signature field holds %s', async (choice, expectedSignature) => {
  const { context, office, recordId, runSync } = await createSignedWorksheet();
  office.setAnswers(recordId, { x_model: 'Office' });
  await runSync();
  const [edit] = await listConflicts(context.database);

  await resolveConflicts(context, [{ edit, choice }]);
  await runSync();

  expect(office.getTask(recordId).signature).toBe(expectedSignature);
});
