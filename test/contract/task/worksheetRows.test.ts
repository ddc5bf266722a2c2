import { addWorksheetRow } from '../../../src/actions/addWorksheetRow';
import { deleteWorksheetRow } from '../../../src/actions/deleteWorksheetRow';
import { saveAnswer } from '../../../src/actions/saveAnswer';
import { getWorksheetState } from '../../../src/database/worksheetState';
import type { FieldValues } from '../../../src/domain/field';
import { connectPhone } from '../support/connectPhone';
import { setUpWorksheet } from './setUpWorksheet';

const COLUMNS = [
  { name: 'x_room', ttype: 'char' },
  { name: 'x_pressure', ttype: 'float' },
  { name: 'x_is_tight', ttype: 'boolean' },
  { name: 'x_measured_at', ttype: 'datetime' },
  { name: 'x_grade', ttype: 'selection', selection: "[('0', '1'), ('1', '2')]" },
  { name: 'x_supplier_id', ttype: 'many2one', relation: 'res.partner' },
  { name: 'x_witness_ids', ttype: 'many2many', relation: 'res.partner' },
];

async function setUpTable() {
  const setup = await setUpWorksheet([], '');
  const { context, office, runSync, taskId, template } = setup;
  const rowModel = await template.addTable('x_readings', COLUMNS);
  const columnElements = COLUMNS.map(({ name }) => `<field name="${name}"/>`).join('');
  await template.setViewBody(`<field name="x_readings"><list editable="bottom">${columnElements}</list></field>`);
  await runSync();
  const table = { taskId, fieldKey: 'x_readings' };

  async function editRow(rowId: string, values: FieldValues) {
    for (const [columnKey, value] of Object.entries(values)) {
      await saveAnswer(context, { ...table, cell: { rowId, columnKey }, value });
    }
  }

  async function addRow(values: FieldValues) {
    const { rowId } = (await addWorksheetRow(context, table)) as { rowId: string };
    await editRow(rowId, values);
    return rowId;
  }

  const listServerRows = () => office.searchRecords(rowModel, [], ['x_room', 'x_pressure', 'x_grade']);
  return { ...setup, table, addRow, editRow, listServerRows };
}

test('a row makes the round trip with every column type', async () => {
  const { addRow, office, runSync, taskId } = await setUpTable();
  const partner = { id: await office.createCustomer({ name: 'Mill Laundry' }), name: 'Mill Laundry' };
  await office.updateRecord('res.users', office.technician.userId, { tz: 'Pacific/Auckland' });
  const values = {
    x_room: ' a <b, "c" ',
    x_pressure: -1.25,
    x_is_tight: true,
    x_measured_at: Date.UTC(2027, 0, 5, 23, 30),
    x_grade: '1',
    x_supplier_id: partner,
    x_witness_ids: [partner],
  };
  await addRow(values);

  await runSync();

  const otherPhone = await connectPhone(office);
  expect(
    (await getWorksheetState(otherPhone.context.database, taskId, otherPhone.context.clock.getTime())).rows,
  ).toMatchObject([{ values }]);
});

test('rows with different selections keep their order and their keys', async () => {
  const { addRow, listServerRows, runSync } = await setUpTable();
  for (const grade of ['1', '0', null, '1']) await addRow({ x_room: 'Cellar', x_grade: grade });

  await runSync();

  expect((await listServerRows()).map((row) => row.x_grade)).toEqual(['1', '0', false, '1']);
});

test('S3: a row that is edited after a lost response arrives once, with the edit', async () => {
  const { addRow, editRow, listServerRows, network, runSync } = await setUpTable();
  const rowId = await addRow({ x_pressure: 1 });
  network.loseResponses(({ model, rpcMethod }) => rpcMethod === 'load' && Boolean(model?.startsWith('x_row')));
  await runSync();
  network.reset();
  await editRow(rowId, { x_pressure: 3 });

  await runSync();

  expect(await listServerRows()).toMatchObject([{ x_pressure: 3 }]);
});

test('a row that is deleted on the phone is deleted in Odoo', async () => {
  const { addRow, context, listServerRows, runSync, table } = await setUpTable();
  const rowId = await addRow({ x_room: 'Cellar' });
  await addRow({ x_room: 'Attic' });
  await runSync();
  await deleteWorksheetRow(context, table, rowId);

  await runSync();

  expect(await listServerRows()).toMatchObject([{ x_room: 'Attic' }]);
});
