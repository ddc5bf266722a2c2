// Community has no Planning, but its tasks have a Properties field, on which Planning's worksheet code can run.
import { mapValues } from 'es-toolkit';

import { listTemplateFields } from '../../../src/domain/worksheet/template';
import { createPropertyTemplateId, createPropertyWorksheets } from '../../../src/odoo/planning/propertyWorksheets';
import { createGatewayContext } from '../support/connectGateway';
import { createOffice } from '../support/createOffice';
import { taskFixture } from './taskFixture';

const TASK_STORAGE = {
  templateModel: 'project.project',
  definitionField: 'task_properties_definition',
  templateField: 'project_id',
  propertiesField: 'task_properties',
};

const DEFINITIONS = [
  { name: 'serial', string: 'Serial', type: 'char' },
  { name: 'readings', string: 'Readings', type: 'separator' },
  { name: 'burners', string: 'Burners', type: 'integer' },
  { name: 'pressure', string: 'Pressure', type: 'float', default: 1.5 },
  { name: 'leak', string: 'Leak', type: 'boolean' },
  { name: 'due', string: 'Due', type: 'date' },
  { name: 'tested', string: 'Tested', type: 'datetime' },
  { name: 'condition', string: 'Condition', type: 'selection', selection: [['worn', 'Worn']] },
  { name: 'fuels', string: 'Fuels', type: 'tags', tags: [['gas', 'Gas', 1]] },
  { name: 'contact', string: 'Contact', type: 'many2one', comodel: 'res.partner' },
  { name: 'witnesses', string: 'Witnesses', type: 'many2many', comodel: 'res.partner' },
];

/** Odoo 18 refuses these types. */
const ODOO_19_DEFINITIONS = [
  { name: 'remarks', string: 'Remarks', type: 'text' },
  { name: 'report_html', string: 'Report', type: 'html' },
  { name: 'cost', string: 'Cost', type: 'monetary' },
];

async function setUpProperties() {
  const office = await createOffice(taskFixture);
  const isOdoo19 = await office.hasField('res.users', 'group_ids');
  const projectId = await office.createRecord('project.project', {
    name: 'Properties',
    privacy_visibility: 'employees',
    task_properties_definition: isOdoo19 ? [...DEFINITIONS, ...ODOO_19_DEFINITIONS] : DEFINITIONS,
  });
  const { recordId, taskId } = await office.createTask();
  await office.updateRecord('project.task', recordId, { project_id: projectId });
  const worksheets = createPropertyWorksheets(await createGatewayContext(office), TASK_STORAGE);
  const [template] = await worksheets.readTemplates([createPropertyTemplateId(projectId)], []);

  const contact = { id: await office.createCustomer(), name: 'Harbor Bakery' };
  const answers = {
    serial: 'a <b c & "d"',
    burners: 2,
    pressure: 1.25,
    leak: true,
    due: '2016-10-16',
    tested: Date.UTC(2027, 0, 5, 9, 30),
    condition: 'worn',
    fuels: [{ id: 'gas', name: 'Gas' }],
    contact,
    witnesses: [contact],
    ...(isOdoo19 && { remarks: 'a\nb', report_html: '<p>Descaled</p>', cost: 12.5 }),
  };
  return {
    office,
    projectId,
    template,
    answers,
    openWorksheet: () => worksheets.openWorksheet(taskId, template),
    readAnswers: async () => (await worksheets.listWorksheets(template, [taskId]))[0].values,
  };
}

test('a definition reads as a template with its default', async () => {
  const { template } = await setUpProperties();

  expect(listTemplateFields(template)[2]).toMatchObject({
    key: 'pressure',
    label: 'Pressure',
    type: 'float',
    defaultValue: 1.5,
  });
});

test('every property type makes the round trip', async () => {
  const { answers, openWorksheet, readAnswers } = await setUpProperties();

  await (await openWorksheet()).updateRecord(answers);

  expect(await readAnswers()).toEqual(answers);
});

test('a write of one property keeps all the others', async () => {
  const { answers, openWorksheet, readAnswers } = await setUpProperties();
  await (await openWorksheet()).updateRecord(answers);

  await (await openWorksheet()).updateRecord({ serial: 'B2' });

  expect(await readAnswers()).toEqual({ ...answers, serial: 'B2' });
});

test('every property type can be cleared', async () => {
  const { answers, openWorksheet, readAnswers } = await setUpProperties();
  await (await openWorksheet()).updateRecord(answers);
  const emptyAnswers = { ...mapValues(answers, () => null), leak: false };

  await (await openWorksheet()).updateRecord(emptyAnswers);

  expect(await readAnswers()).toEqual(emptyAnswers);
});

test('an answer to a property that was removed after the template was read is rejected', async () => {
  const { office, openWorksheet, projectId } = await setUpProperties();
  await office.updateRecord('project.project', projectId, { task_properties_definition: DEFINITIONS.slice(1) });

  const update = (await openWorksheet()).updateRecord({ serial: 'B2' });

  await expect(update).rejects.toMatchObject({ rejection: { reason: 'changedOnServer' } });
});
