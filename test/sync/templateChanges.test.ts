import { addWorksheetRow } from '../../src/actions/addWorksheetRow';
import { markTaskDone } from '../../src/actions/markTaskDone';
import { saveAnswer } from '../../src/actions/saveAnswer';
import { storeTaskFile } from '../../src/actions/storeTaskFile';
import { getWorksheetState } from '../../src/database/worksheetState';
import { createInspectionContext, isUpdateRequest } from '../support/createInspectionContext';

function replaceTemplate({ office, recordId }) {
  const templateId = office.createTemplate({
    name: 'Other',
    fields: [{ name: 'x_model', label: 'Model', type: 'char' }],
  });
  office.updateTask(recordId, { templateId });
}

test('S15: a worksheet that the office has started gets the answers of the technician', async () => {
  const { office, recordId, runSync, saveValue } = await createInspectionContext();
  await saveValue('x_pressure', 1.4);
  office.setAnswers(recordId, { x_model: 'CL42' });

  await runSync();

  expect(office.listWorksheets(recordId)).toMatchObject([{ x_pressure: 1.4, x_model: 'CL42' }]);
});

test('S15: the answers and rows of a replaced template go to the task as a note', async () => {
  const phone = await createInspectionContext();
  const table = { taskId: phone.taskId, fieldKey: 'x_readings' };
  await phone.saveValue('x_model', 'CL42');
  const { rowId } = await addWorksheetRow(phone.context, table);
  await saveAnswer(phone.context, { ...table, cell: { rowId, columnKey: 'x_value' }, value: 7 });
  replaceTemplate(phone);

  await phone.runSync();

  expect(phone.office.listNotes(phone.recordId)).toMatchObject([
    { body: expect.stringContaining('Model: CL42<br>Value: 7') },
  ]);
  expect(await phone.listOutbox()).toEqual([]);
});

test('the answer of a dropped field goes to the task as a note, and the others as fields', async () => {
  const { office, templateId, recordId, runSync, saveValue } = await createInspectionContext();
  await saveValue('x_pressure', 1.4);
  await saveValue('x_model', 'CL42');
  office.removeTemplateField(templateId, 'x_model');

  await runSync();

  expect(office.listNotes(recordId)).toMatchObject([{ body: expect.stringContaining('Model: CL42') }]);
  expect(office.listWorksheets(recordId)).toMatchObject([{ x_pressure: 1.4 }]);
});

test('the file of a dropped field becomes an attachment of the task', async () => {
  const { context, office, templateId, taskId, recordId, runSync, saveValue } = await createInspectionContext();
  office.addTemplateField(templateId, { name: 'x_plate', label: 'Rating plate', type: 'binary', widget: 'image' });
  await runSync();
  const image = { bytes: Uint8Array.of(1, 2), fileName: 'plate.jpg', mimeType: 'image/jpeg' };
  await saveValue('x_plate', await storeTaskFile(context, taskId, image));
  office.removeTemplateField(templateId, 'x_plate');

  await runSync();

  expect(office.listAttachments(recordId)).toMatchObject([
    { name: 'plate.jpg', description: 'Rating plate', file_size: 2 },
  ]);
});

test('the answers of a template that has become unreadable are kept as rejected', async () => {
  const { office, templateId, runSync, saveValue, listOutbox } = await createInspectionContext();
  await saveValue('x_model', 'CL42');
  office.setTemplateArch(templateId, `<form>${'<group>'.repeat(500)}${'</group>'.repeat(500)}</form>`);

  await runSync();

  expect(await listOutbox()).toMatchObject([{ entityType: 'worksheet', syncState: 'rejected' }]);
});

test('default answers that the technician did not change reach the server with the completion', async () => {
  const { context, office, templateId, taskId, recordId, runSync } = await createInspectionContext();
  office.addTemplateField(templateId, { name: 'x_fuel', label: 'Fuel', type: 'char', defaultValue: 'Gas' });
  await runSync();

  await markTaskDone(context, taskId);
  await runSync();

  expect(office.listWorksheets(recordId)).toMatchObject([{ x_fuel: 'Gas' }]);
});

test('an answer whose property is removed during its write stays in the outbox', async () => {
  const phone = await createInspectionContext({ variant: 'planning' });
  await phone.saveValue('x_model', 'CL42');
  phone.network.intercept(isUpdateRequest, (_request, forwardRequest) => {
    phone.office.removeTemplateField(phone.templateId, 'x_model');
    return forwardRequest();
  });

  await phone.runSync();

  expect(await phone.listOutbox()).toMatchObject([{ entityType: 'worksheet', rejection: { reason: 'notConfirmed' } }]);
});

test('answers that went as a note do not show as synced when their template comes back', async () => {
  const phone = await createInspectionContext();
  const { clock, context, office, recordId, taskId, templateId } = phone;
  await phone.saveValue('x_model', 'CL42');
  await phone.signTask();
  replaceTemplate(phone);
  await phone.runSync();
  office.updateTask(recordId, { templateId });

  await phone.runSync();

  expect((await getWorksheetState(context.database, taskId, clock.getTime())).values.x_model).toBeNull();
});
