import { omit } from 'es-toolkit';

import { saveAnswer } from '../../../src/actions/saveAnswer';
import { storeTaskFile } from '../../../src/actions/storeTaskFile';
import { getWorksheetState } from '../../../src/database/worksheetState';
import type { FieldValue } from '../../../src/domain/field';
import { getFilePath, type StoredFile } from '../../../src/domain/storedFile';
import type { TestPhone } from '../../support/createTestPhone';
import { PNG_BASE64, PNG_BYTES, PNG_FILE } from '../support/connectGateway';
import { connectPhone } from '../support/connectPhone';
import type { Values } from '../support/createAdministrator';
import { setUpWorksheet } from './setUpWorksheet';

/** The label of the first option is the key of the second. */
const AMBIGUOUS_SELECTION = "[('0', '1'), ('1', '2')]";

const SCALAR_CASES = [
  { name: 'x_text', ttype: 'char', value: 'a <b c & "d"', stored: 'a <b c & "d"' },
  { name: 'x_multiline', ttype: 'text', value: 'first\nsecond', stored: 'first\nsecond' },
  { name: 'x_html', ttype: 'html', value: '<p>a &lt;b</p>', stored: '<p>a &lt;b</p>' },
  { name: 'x_integer', ttype: 'integer', value: -18, stored: -18 },
  { name: 'x_float', ttype: 'float', value: 1.25, stored: 1.25 },
  { name: 'x_monetary', ttype: 'monetary', currency_field: 'x_currency_id', value: 19.99, stored: 19.99 },
  { name: 'x_duration', ttype: 'float', attributes: 'widget="float_time"', value: 1.5, stored: 1.5 },
  { name: 'x_boolean', ttype: 'boolean', value: true, stored: true },
  { name: 'x_date', ttype: 'date', value: '2016-10-16', stored: '2016-10-16' },
  { name: 'x_datetime', ttype: 'datetime', value: Date.UTC(2027, 0, 5, 23, 30), stored: '2027-01-05 23:30:00' },
  { name: 'x_selection', ttype: 'selection', selection: AMBIGUOUS_SELECTION, value: '1', stored: '1' },
];

const FIELDS: Values[] = [
  { name: 'x_currency_id', ttype: 'many2one', relation: 'res.currency' },
  ...SCALAR_CASES,
  { name: 'x_many2one', ttype: 'many2one', relation: 'res.partner' },
  { name: 'x_many2many', ttype: 'many2many', relation: 'res.partner', attributes: 'widget="many2many_tags"' },
  { name: 'x_image', ttype: 'binary', attributes: 'widget="image"' },
  { name: 'x_technician_signature', ttype: 'binary', attributes: 'widget="signature"' },
  { name: 'x_file', ttype: 'binary', attributes: 'filename="x_file_name"' },
  { name: 'x_file_name', ttype: 'char', attributes: 'invisible="1"' },
];

// Every change of a model makes a real server reload its registry, so the tests share one template.
let setup: Awaited<ReturnType<typeof setUpWorksheet>>;
let otherPhone: TestPhone;

beforeAll(async () => {
  setup = await setUpWorksheet(
    FIELDS.map((field) => omit(field, ['attributes', 'value', 'stored'])),
    FIELDS.map(({ name, attributes = '' }) => `<field name="${name}" ${attributes}/>`).join(''),
  );
  otherPhone = await connectPhone(setup.office);
});

async function setUpField(fieldKey: string) {
  const { context, office, runSync, template } = setup;
  const { recordId, taskId } = await office.createTask({ templateId: template.templateId });
  await runSync();

  /** Returns the value that Odoo stores afterwards. */
  async function pushAnswer(value: FieldValue) {
    await saveAnswer(context, { taskId, fieldKey, value });
    await runSync();
    const [record] = await template.listAnswerRecords(recordId, [fieldKey]);
    return record[fieldKey];
  }

  /** Returns the value that another phone pulls. */
  async function pullAnswer() {
    await otherPhone.runSync();
    return (await getWorksheetState(otherPhone.context.database, taskId, otherPhone.context.clock.getTime())).values[
      fieldKey
    ];
  }

  const storeFile = () => storeTaskFile(context, taskId, { ...PNG_FILE, bytes: PNG_BYTES });
  return { office, taskId, pushAnswer, pullAnswer, storeFile };
}

test.each(SCALAR_CASES)('the answer to $name makes the round trip', async ({ name, value, stored }) => {
  const { pushAnswer, pullAnswer } = await setUpField(name);

  expect(await pushAnswer(value)).toBe(stored);
  expect(await pullAnswer()).toBe(value);
});

test.each(SCALAR_CASES)('the answer to $name can be cleared', async ({ name, value, stored }) => {
  const { pushAnswer } = await setUpField(name);
  await pushAnswer(value);

  expect(await pushAnswer(null)).toBe(typeof stored === 'number' ? 0 : false);
});

test('a many2one answer makes the round trip', async () => {
  const { office, pushAnswer, pullAnswer } = await setUpField('x_many2one');
  const choice = { id: await office.createCustomer({ name: 'Mill Laundry' }), name: 'Mill Laundry' };

  expect(await pushAnswer(choice)).toEqual([choice.id, 'Mill Laundry']);
  expect(await pullAnswer()).toEqual(choice);
});

test('a many2many answer makes the round trip', async () => {
  const { office, pushAnswer, pullAnswer } = await setUpField('x_many2many');
  const choices = [
    { id: await office.createCustomer({ name: 'Dock Cafe' }), name: 'Dock Cafe' },
    { id: await office.createCustomer({ name: 'Mill Laundry' }), name: 'Mill Laundry' },
  ];

  expect(await pushAnswer(choices)).toEqual([choices[0].id, choices[1].id]);
  expect(await pullAnswer()).toEqual(choices);
});

test.each(['x_image', 'x_technician_signature', 'x_file'])('the content of %s makes the round trip', async (name) => {
  const { taskId, pushAnswer, pullAnswer, storeFile } = await setUpField(name);

  expect(await pushAnswer(await storeFile())).toBe(PNG_BASE64);
  const filePath = getFilePath(taskId, (await pullAnswer()) as StoredFile);
  expect(await otherPhone.context.fileStore.readFile(filePath)).toEqual(PNG_BYTES);
});

test("a file's name makes the round trip", async () => {
  const { pushAnswer, pullAnswer, storeFile } = await setUpField('x_file');

  await pushAnswer(await storeFile());

  expect(await pullAnswer()).toMatchObject(PNG_FILE);
});
