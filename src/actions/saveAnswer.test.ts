import { addWorksheetTask } from '../../test/support/addWorksheetTask';
import { createTestContext } from '../../test/support/createTestContext';
import { setTimeZone } from '../../test/support/setTimeZone';
import { listConflicts } from '../database/outbox/fieldEdits';
import { addWorksheetRow } from './addWorksheetRow';
import { deleteWorksheetRow } from './deleteWorksheetRow';
import { saveAnswer } from './saveAnswer';

const FIELDS = [
  { name: 'x_serial', label: 'Serial number', type: 'char' },
  { name: 'x_findings', label: 'Findings', type: 'text' },
  { name: 'x_pressure', label: 'Pressure', type: 'float' },
  { name: 'x_leak', label: 'Leak found', type: 'boolean' },
  { name: 'x_date', label: 'Date', type: 'date' },
  {
    name: 'x_rooms',
    label: 'Rooms',
    type: 'one2many',
    columns: [{ name: 'x_room', label: 'Room', type: 'char', isRequired: true }],
  },
];

async function createWorksheet() {
  const testContext = await createTestContext();
  return { ...testContext, ...(await addWorksheetTask(testContext, FIELDS)) };
}

test('D5: five answers survive the end of the process', async () => {
  const { getState, restartApp, saveValue } = await createWorksheet();
  const values = { x_serial: 'A-1', x_findings: 'Soot', x_pressure: 1.5, x_leak: true, x_date: '2027-03-01' };
  for (const [fieldKey, value] of Object.entries(values)) await saveValue(fieldKey, value);

  await restartApp();

  expect((await getState()).values).toMatchObject(values);
});

test('T2: a date answer reaches Odoo unchanged on the day of a clock change', async () => {
  setTimeZone('America/Sao_Paulo');
  const { office, recordId, runSync, saveValue } = await createWorksheet();

  await saveValue('x_date', '2016-10-16');
  await runSync();

  expect(office.listWorksheets(recordId)).toMatchObject([{ x_date: '2016-10-16' }]);
});

test("I6: a number that was empty does not conflict with the server's 0", async () => {
  const { office, recordId, runSync, saveValue } = await createWorksheet();
  await saveValue('x_pressure', 1.5);

  office.setAnswers(recordId, { x_pressure: 0 });
  await runSync();

  expect(office.listWorksheets(recordId)).toMatchObject([{ x_pressure: 1.5 }]);
});

test('an answer conflicts with a pulled value that the screen did not show', async () => {
  const { context, office, recordId, runSync, taskId } = await createWorksheet();
  office.setAnswers(recordId, { x_serial: 'B-2' });
  await runSync();

  await saveAnswer(context, { taskId, fieldKey: 'x_serial', baseValue: null, value: 'A-1' });
  await runSync();

  expect(await listConflicts(context.database)).toMatchObject([
    { localValue: 'A-1', conflict: { serverValue: 'B-2' } },
  ]);
});

test.each(['x_project_task_id', 'x_unknown'])('the field %s is not editable', async (fieldKey) => {
  const { saveValue } = await createWorksheet();

  expect(await saveValue(fieldKey, 'A-1')).toEqual({ outcome: 'notEditable' });
});

describe('rows', () => {
  async function createWorksheetWithRow() {
    const worksheet = await createWorksheet();
    const table = { taskId: worksheet.taskId, fieldKey: 'x_rooms' };
    const { rowId } = await addWorksheetRow(worksheet.context, table);
    return {
      ...worksheet,
      saveCell: (value) => saveAnswer(worksheet.context, { ...table, cell: { rowId, columnKey: 'x_room' }, value }),
      deleteRow: () => deleteWorksheetRow(worksheet.context, table, rowId),
    };
  }

  test('an empty required cell makes its table missing', async () => {
    const { getState } = await createWorksheetWithRow();

    expect((await getState()).missingFields).toMatchObject([{ key: 'x_rooms' }]);
  });

  test('a row is created in Odoo with its cells', async () => {
    const { getState, runSync, saveCell } = await createWorksheetWithRow();

    await saveCell('Kitchen');
    await runSync();

    expect((await getState()).rows).toMatchObject([{ syncState: 'synced', values: { x_room: 'Kitchen' } }]);
  });

  test('a synced row disappears as soon as it is deleted', async () => {
    const { deleteRow, getState, runSync, saveCell } = await createWorksheetWithRow();
    await saveCell('Kitchen');
    await runSync();

    await deleteRow();

    expect((await getState()).rows).toEqual([]);
  });

  test('a cell of a deleted row is not editable', async () => {
    const { deleteRow, saveCell } = await createWorksheetWithRow();
    await deleteRow();

    expect(await saveCell('Kitchen')).toEqual({ outcome: 'notEditable' });
  });
});
