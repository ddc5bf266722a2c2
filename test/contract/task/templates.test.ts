import { listTemplateFields } from '../../../src/domain/worksheet/template';
import { connectGateway } from '../support/connectGateway';
import { createUniqueName, type Values } from '../support/createAdministrator';
import { createOffice } from '../support/createOffice';
import { createTemplate } from './createTemplate';
import { taskFixture } from './taskFixture';

async function setUpTemplate(field: Values = { ttype: 'char' }, attributes = '') {
  const office = await createOffice(taskFixture);
  const design = await createTemplate(
    office,
    [{ name: 'x_answer', ...field }],
    `<field name="x_answer" ${attributes}/>`,
  );
  const gateway = await connectGateway(office);
  const templateId = String(design.templateId);

  async function readField() {
    const [template] = await gateway.readTemplates([templateId], []);
    return listTemplateFields(template)[0];
  }

  const setDefault = (value: unknown) => office.callMethod('ir.default', 'set', [design.model, 'x_answer', value]);
  return { office, design, gateway, templateId, readField, setDefault };
}

test('a technician finds the answer model of a template', async () => {
  const { design, gateway, templateId } = await setUpTemplate();

  expect(await gateway.readTemplates([templateId], [])).toMatchObject([
    { id: templateId, name: 'Boiler check', answerModel: design.model, loadError: null },
  ]);
});

test('an unchanged template keeps its version', async () => {
  const { gateway, templateId } = await setUpTemplate();
  const [{ version }] = await gateway.readTemplates([templateId], []);

  expect(await gateway.readTemplates([templateId], [])).toMatchObject([{ version }]);
});

test('an edit of the view alone changes the version', async () => {
  const { design, gateway, templateId } = await setUpTemplate();
  const [storedTemplate] = await gateway.readTemplates([templateId], []);
  await design.setViewBody('<field name="x_answer" required="1"/>');

  const [template] = await gateway.readTemplates([templateId], [storedTemplate]);

  expect(template.version).not.toBe(storedTemplate.version);
});

test('an absent template does not affect the others', async () => {
  const { gateway, templateId } = await setUpTemplate();

  expect(await gateway.readTemplates(['999999999', templateId], [])).toMatchObject([
    { loadError: expect.any(String) },
    { loadError: null },
  ]);
});

test("the field that is related to the task's name is not writable", async () => {
  const { design, readField } = await setUpTemplate();
  await design.setViewBody('<field name="x_name"/>');

  expect(await readField()).toMatchObject({ key: 'x_name', isWritable: false });
});

test.each([
  ['char', 'Annual', 'Annual'],
  ['float', 1.5, 1.5],
  ['boolean', true, true],
  ['datetime', '2027-01-05 08:00:00', Date.UTC(2027, 0, 5, 8)],
])('the default of a %s field is read', async (ttype, serverValue, defaultValue) => {
  const { readField, setDefault } = await setUpTemplate({ ttype });
  await setDefault(serverValue);

  expect(await readField()).toMatchObject({ defaultValue });
});

test('the default of a many2one field has its name', async () => {
  const { office, readField, setDefault } = await setUpTemplate({ ttype: 'many2one', relation: 'res.partner' });
  const id = await office.createCustomer();
  await setDefault(id);

  expect(await readField()).toMatchObject({ defaultValue: { id, name: 'Harbor Bakery' } });
});

test('the default of a many2many field has its names', async () => {
  const { office, readField, setDefault } = await setUpTemplate({ ttype: 'many2many', relation: 'res.partner' });
  const id = await office.createCustomer();
  await setDefault([id]);

  expect(await readField()).toMatchObject({ defaultValue: [{ id, name: 'Harbor Bakery' }] });
});

test("the choices are the active records in the field's domain", async () => {
  const city = createUniqueName('city');
  const { gateway, office, readField } = await setUpTemplate(
    { ttype: 'many2one', relation: 'res.partner' },
    `domain="[('city', '=', '${city}')]"`,
  );
  const id = await office.createCustomer({ city });
  await office.createCustomer({ city, active: false });
  await office.createCustomer({ city: 'Elsewhere' });

  expect(await gateway.listChoices(await readField(), 10)).toEqual([{ id, name: 'Harbor Bakery' }]);
});

test('a stored computed field is not writable', async () => {
  const compute = "for record in self: record['x_answer'] = len(record.x_comments or '')";
  const { readField } = await setUpTemplate({ ttype: 'integer', depends: 'x_comments', compute });

  expect(await readField()).toMatchObject({ isWritable: false });
});

test('a many2many field with a domain of its own is writable', async () => {
  const { readField } = await setUpTemplate({
    ttype: 'many2many',
    relation: 'res.partner',
    domain: "[('is_company', '=', True)]",
  });

  expect(await readField()).toMatchObject({ isWritable: true });
});

test('a required many2one field to a model that the technician cannot read is unsupported', async () => {
  const { readField } = await setUpTemplate({ ttype: 'many2one', relation: 'ir.ui.view' }, 'required="1"');

  expect(await readField()).toMatchObject({ type: 'unsupported', required: false });
});
