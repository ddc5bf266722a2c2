import { saveAnswer } from '../../../src/actions/saveAnswer';
import { storeTaskFile } from '../../../src/actions/storeTaskFile';
import { getWorksheetState } from '../../../src/database/worksheetState';
import type { FieldValue } from '../../../src/domain/field';
import { getFilePath, type StoredFile } from '../../../src/domain/storedFile';
import { PNG_BASE64, PNG_BYTES, PNG_FILE } from '../support/connectGateway';
import { connectPhone } from '../support/connectPhone';
import type { Values } from '../support/createAdministrator';
import { setUpWorksheet } from './setUpWorksheet';

/** The label of the first option is the key of the second. */
const AMBIGUOUS_SELECTION = "[('0', '1'), ('1', '2')]";

const SCALAR_CASES = [
  { type: 'text', field: { ttype: 'char' }, value: 'a <b c & "d"', stored: 'a <b c & "d"' },
  { type: 'multiline', field: { ttype: 'text' }, value: 'first\nsecond', stored: 'first\nsecond' },
  { type: 'html', field: { ttype: 'html' }, value: '<p>a &lt;b</p>', stored: '<p>a &lt;b</p>' },
  { type: 'integer', field: { ttype: 'integer' }, value: -18, stored: -18 },
  { type: 'float', field: { ttype: 'float' }, value: 1.25, stored: 1.25 },
  { type: 'monetary', field: { ttype: 'monetary', currency_field: 'x_currency_id' }, value: 19.99, stored: 19.99 },
  { type: 'duration', field: { ttype: 'float' }, attributes: 'widget="float_time"', value: 1.5, stored: 1.5 },
  { type: 'boolean', field: { ttype: 'boolean' }, value: true, stored: true },
  { type: 'date', field: { ttype: 'date' }, value: '2016-10-16', stored: '2016-10-16' },
  {
    type: 'datetime',
    field: { ttype: 'datetime' },
    value: Date.UTC(2027, 0, 5, 23, 30),
    stored: '2027-01-05 23:30:00',
  },
  { type: 'selection', field: { ttype: 'selection', selection: AMBIGUOUS_SELECTION }, value: '1', stored: '1' },
];

async function setUpField(field: Values, attributes = '') {
  const { context, office, recordId, runSync, taskId, template } = await setUpWorksheet(
    [
      { name: 'x_currency_id', ttype: 'many2one', relation: 'res.currency' },
      { name: 'x_file_name', ttype: 'char' },
      { name: 'x_answer', ...field },
    ],
    `<field name="x_answer" ${attributes}/><field name="x_file_name" invisible="1"/>`,
  );

  /** Returns the value that Odoo stores afterwards. */
  async function pushAnswer(value: FieldValue) {
    await saveAnswer(context, { taskId, fieldKey: 'x_answer', value });
    await runSync();
    const [record] = await template.listAnswerRecords(recordId, ['x_answer']);
    return record.x_answer;
  }

  /** Returns the value that another phone pulls. */
  async function pullAnswer() {
    const { context: otherContext } = await connectPhone(office);
    const { values } = await getWorksheetState(otherContext.database, taskId);
    return { value: values.x_answer, fileStore: otherContext.fileStore };
  }

  const storeFile = () => storeTaskFile(context, taskId, { ...PNG_FILE, bytes: PNG_BYTES });
  return { office, taskId, pushAnswer, pullAnswer, storeFile };
}

test.each(SCALAR_CASES)('a $type answer makes the round trip', async ({ field, attributes, value, stored }) => {
  const { pushAnswer, pullAnswer } = await setUpField(field, attributes);

  expect(await pushAnswer(value)).toBe(stored);
  expect((await pullAnswer()).value).toBe(value);
});

test.each(SCALAR_CASES)('a $type answer can be cleared', async ({ field, attributes, value, stored }) => {
  const { pushAnswer } = await setUpField(field, attributes);
  await pushAnswer(value);

  expect(await pushAnswer(null)).toBe(typeof stored === 'number' ? 0 : false);
});

test('a many2one answer makes the round trip', async () => {
  const { office, pushAnswer, pullAnswer } = await setUpField({ ttype: 'many2one', relation: 'res.partner' });
  const choice = { id: await office.createCustomer({ name: 'Mill Laundry' }), name: 'Mill Laundry' };

  expect(await pushAnswer(choice)).toEqual([choice.id, 'Mill Laundry']);
  expect((await pullAnswer()).value).toEqual(choice);
});

test('a many2many answer makes the round trip', async () => {
  const { office, pushAnswer, pullAnswer } = await setUpField(
    { ttype: 'many2many', relation: 'res.partner' },
    'widget="many2many_tags"',
  );
  const choices = [
    { id: await office.createCustomer({ name: 'Dock Cafe' }), name: 'Dock Cafe' },
    { id: await office.createCustomer({ name: 'Mill Laundry' }), name: 'Mill Laundry' },
  ];

  expect(await pushAnswer(choices)).toEqual([choices[0].id, choices[1].id]);
  expect((await pullAnswer()).value).toEqual(choices);
});

test.each(['image', 'signature', 'binary'])('a file in the %s widget makes the round trip', async (widget) => {
  const { taskId, pushAnswer, pullAnswer, storeFile } = await setUpField({ ttype: 'binary' }, `widget="${widget}"`);

  expect(await pushAnswer(await storeFile())).toBe(PNG_BASE64);
  const { value, fileStore } = await pullAnswer();
  expect(await fileStore.readFile(getFilePath(taskId, value as StoredFile))).toEqual(PNG_BYTES);
});

test("a file's name makes the round trip", async () => {
  const { pushAnswer, pullAnswer, storeFile } = await setUpField({ ttype: 'binary' }, 'filename="x_file_name"');

  await pushAnswer(await storeFile());

  expect((await pullAnswer()).value).toMatchObject(PNG_FILE);
});
