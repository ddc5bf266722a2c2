import { addWorksheetRow } from '../../src/actions/addWorksheetRow';
import { saveAnswer } from '../../src/actions/saveAnswer';
import { getWorksheetState } from '../../src/database/worksheetState';
import { listWorksheetRows } from '../../src/database/worksheets';
import { listTemplateFields } from '../../src/domain/worksheet/template';
import { createTestContext } from '../support/createTestContext';

const FIELDS = [
  { name: 'x_pressure', label: 'Pressure', type: 'float' },
  { name: 'x_remark', label: 'Remark', type: 'char' },
  { name: 'x_part', label: 'Part', type: 'many2one', relation: 'product.product' },
  { name: 'x_rooms', label: 'Rooms', type: 'one2many', columns: [{ name: 'x_room', label: 'Room', type: 'char' }] },
];

async function createContextWithWorksheet() {
  const testContext = await createTestContext();
  const templateId = testContext.office.createTemplate({ name: 'Boiler check', fields: FIELDS });
  const task = await testContext.addTask({ templateId });
  const getState = () =>
    getWorksheetState(testContext.context.database, task.taskId, testContext.context.clock.getTime());
  return { ...testContext, ...task, templateId, getState };
}

async function addRoom(context, taskId, room) {
  const { rowId } = await addWorksheetRow(context, { taskId, fieldKey: 'x_rooms' });
  await saveAnswer(context, { taskId, fieldKey: 'x_rooms', cell: { rowId, columnKey: 'x_room' }, value: room });
  return rowId;
}

test('an answer of the office is stored beside a pending answer', async () => {
  const { context, office, network, taskId, recordId, runSync, getState } = await createContextWithWorksheet();
  office.setAnswers(recordId, { x_remark: 'Key at reception', x_pressure: 0 });
  await saveAnswer(context, { taskId, fieldKey: 'x_pressure', value: 1.5 });
  network.loseRequests(({ rpcMethod }) => rpcMethod === 'web_save');

  await runSync();

  expect((await getState()).values).toMatchObject({ x_remark: 'Key at reception', x_pressure: 1.5 });
});

test('an answered 0 stays answered', async () => {
  const { context, office, taskId, recordId, runSync, getState } = await createContextWithWorksheet();
  office.setAnswers(recordId, { x_remark: 'Key at reception' });
  await saveAnswer(context, { taskId, fieldKey: 'x_pressure', value: 0 });

  await runSync();

  expect((await getState()).values.x_pressure).toBe(0);
});

test('a field that the office adds arrives with the next sync', async () => {
  const { office, templateId, runSync, getState } = await createContextWithWorksheet();
  office.addTemplateField(templateId, { name: 'x_leak', label: 'Leak', type: 'boolean' });

  await runSync();

  expect(listTemplateFields((await getState()).template).map(({ key }) => key)).toContain('x_leak');
});

test('a synced answer to a field that the office drops stays readable', async () => {
  const { context, office, taskId, templateId, runSync, getState } = await createContextWithWorksheet();
  await saveAnswer(context, { taskId, fieldKey: 'x_remark', value: 'Flue is loose' });
  await runSync();
  office.removeTemplateField(templateId, 'x_remark');

  await runSync();

  expect((await getState()).values.x_remark).toBe('Flue is loose');
});

test('a broken template affects only its own tasks', async () => {
  const { context, office, recordId, addTask, getState } = await createContextWithWorksheet();
  const arch = `<form>${'<group>'.repeat(500)}${'</group>'.repeat(500)}</form>`;
  office.setAnswers(recordId, { x_remark: 'Key at reception' });

  const { taskId } = await addTask({ templateId: office.createTemplate({ name: 'Broken', fields: [], arch }) });

  expect((await getWorksheetState(context.database, taskId, context.clock.getTime())).template.loadError).toEqual(
    expect.any(String),
  );
  expect((await getState()).values.x_remark).toBe('Key at reception');
});

test('the choices of a many2one field are stored', async () => {
  const { context, office, runSync } = await createContextWithWorksheet();
  const productId = office.createProduct({ name: 'Pressure valve' });

  await runSync();

  const { fieldPath, choices } = await context.database.selectFrom('choiceList').selectAll().executeTakeFirst();
  expect([fieldPath, JSON.parse(choices)]).toMatchObject(['x_part', [{ id: productId, name: 'Pressure valve' }]]);
});

test('a row from another phone is added, and the own row keeps its local id', async () => {
  const { context, taskId, runSync, addPhone } = await createContextWithWorksheet();
  const rowId = await addRoom(context, taskId, 'Kitchen');
  await runSync();
  const otherPhone = await addPhone();
  await addRoom(otherPhone.context, taskId, 'Cellar');
  await otherPhone.runSync();

  await runSync();

  expect(await listWorksheetRows(context.database, taskId)).toMatchObject([
    { id: rowId, values: { x_room: 'Kitchen' } },
    { values: { x_room: 'Cellar' } },
  ]);
});

test('a worksheet that the office deletes is deleted with its rows', async () => {
  const { context, office, taskId, recordId, runSync, getState } = await createContextWithWorksheet();
  await saveAnswer(context, { taskId, fieldKey: 'x_remark', value: 'Flue is loose' });
  await addRoom(context, taskId, 'Kitchen');
  await runSync();
  office.deleteRecord((await getState()).template.answerModel, office.listWorksheets(recordId)[0].id);

  await runSync();

  expect(await getState()).toMatchObject({ values: { x_remark: null }, rows: [] });
});

test("a template that the technician cannot read arrives through the task's Worksheet button", async () => {
  const { addTask, context, network, office } = await createTestContext();
  network.denyAccess(({ model }) => model === 'worksheet.template');

  const { taskId } = await addTask({ templateId: office.createTemplate({ name: 'Boiler check', fields: FIELDS }) });

  const { template } = await getWorksheetState(context.database, taskId, context.clock.getTime());
  expect(template).toMatchObject({ name: 'Boiler check', loadError: null });
});
