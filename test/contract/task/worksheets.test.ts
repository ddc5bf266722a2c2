import { saveAnswer } from '../../../src/actions/saveAnswer';
import { listConflicts } from '../../../src/database/outbox/fieldEdits';
import { listTemplateFields } from '../../../src/domain/worksheet/template';
import { connectPhone, syncUntilOutboxIsEmpty } from '../support/connectPhone';
import { setUpWorksheet } from './setUpWorksheet';

const VIEW_BODY = '<field name="x_result"/><field name="x_pressure"/>';

function setUpTwoFields() {
  return setUpWorksheet(
    [
      { name: 'x_result', ttype: 'char' },
      { name: 'x_pressure', ttype: 'float' },
    ],
    VIEW_BODY,
  );
}

test('6: a field that the administrator adds is on the worksheet after a sync', async () => {
  const { getState, runSync, template } = await setUpTwoFields();
  await template.addFields([{ name: 'x_flue', ttype: 'boolean', field_description: 'Flue checked' }]);
  await template.setViewBody(`${VIEW_BODY}<field name="x_flue"/>`);

  await runSync();

  expect(listTemplateFields((await getState()).template!)).toContainEqual(
    expect.objectContaining({ key: 'x_flue', label: 'Flue checked', type: 'boolean' }),
  );
});

test('S15: answers join the worksheet that the office started', async () => {
  const { context, office, recordId, runSync, taskId, template } = await setUpTwoFields();
  await saveAnswer(context, { taskId, fieldKey: 'x_pressure', value: 1.5 });
  await office.createRecord(template.model, { x_project_task_id: recordId, x_result: 'Booked' });

  await runSync();

  expect(await template.listAnswerRecords(recordId, ['x_result', 'x_pressure'])).toMatchObject([
    { x_result: 'Booked', x_pressure: 1.5 },
  ]);
});

test('S15: one worksheet remains when the office starts its own during the create', async () => {
  const { context, network, office, recordId, runSync, taskId, template } = await setUpTwoFields();
  await saveAnswer(context, { taskId, fieldKey: 'x_pressure', value: 1.5 });
  network.intercept(
    ({ rpcMethod }) => rpcMethod === 'load',
    async (_request, forwardRequest) => {
      await office.createRecord(template.model, { x_project_task_id: recordId, x_result: 'Booked' });
      return forwardRequest();
    },
  );

  await runSync();

  expect(await template.listAnswerRecords(recordId, ['x_result', 'x_pressure'])).toMatchObject([
    { x_result: 'Booked', x_pressure: 1.5 },
  ]);
});

test('S12: two phones that sync at the same moment fill one worksheet', async () => {
  const firstPhone = await setUpTwoFields();
  const { office, recordId, taskId, template } = firstPhone;
  const secondPhone = await connectPhone(office);
  await saveAnswer(firstPhone.context, { taskId, fieldKey: 'x_pressure', value: 1.5 });
  await saveAnswer(secondPhone.context, { taskId, fieldKey: 'x_result', value: 'Descaled' });

  await Promise.all([firstPhone, secondPhone].map(syncUntilOutboxIsEmpty));

  expect(await template.listAnswerRecords(recordId, ['x_result', 'x_pressure'])).toMatchObject([
    { x_result: 'Descaled', x_pressure: 1.5 },
  ]);
});

test("S12: an answer that differs from the office's is a conflict", async () => {
  const { context, office, recordId, runSync, taskId, template } = await setUpTwoFields();
  await saveAnswer(context, { taskId, fieldKey: 'x_pressure', value: 1.5 });
  await office.createRecord(template.model, { x_project_task_id: recordId, x_pressure: 2 });

  await runSync();

  expect(await listConflicts(context.database)).toMatchObject([{ localValue: 1.5, conflict: { serverValue: 2 } }]);
});

test('the answer to a dropped field reaches the task as a note', async () => {
  const { context, office, recordId, runSync, taskId, template } = await setUpTwoFields();
  await saveAnswer(context, { taskId, fieldKey: 'x_result', value: 'Descaled' });
  await template.setViewBody('<field name="x_pressure"/>');

  await runSync();

  expect(await office.listNotes(recordId)).toMatchObject([{ body: expect.stringContaining('Descaled') }]);
});

describe('with a field that the answer model itself requires', () => {
  const setUpRequiredField = () =>
    setUpWorksheet(
      [
        { name: 'x_result', ttype: 'char', required: true },
        { name: 'x_pressure', ttype: 'float' },
      ],
      VIEW_BODY,
    );

  test('the worksheet is accepted once that field has an answer', async () => {
    const { context, recordId, runSync, taskId, template } = await setUpRequiredField();
    await saveAnswer(context, { taskId, fieldKey: 'x_pressure', value: 1.5 });
    await runSync();
    await saveAnswer(context, { taskId, fieldKey: 'x_result', value: 'Descaled' });

    await runSync();

    expect(await template.listAnswerRecords(recordId, ['x_result', 'x_pressure'])).toMatchObject([
      { x_result: 'Descaled', x_pressure: 1.5 },
    ]);
  });

  test('an edit after a create whose response was lost is sent without a conflict', async () => {
    const { context, network, recordId, runSync, taskId, template } = await setUpRequiredField();
    await saveAnswer(context, { taskId, fieldKey: 'x_result', value: 'Descaled' });
    network.loseResponses(({ rpcMethod }) => rpcMethod === 'load');
    await runSync();
    network.reset();
    await saveAnswer(context, { taskId, fieldKey: 'x_result', value: 'Replaced' });

    await runSync();

    expect(await template.listAnswerRecords(recordId, ['x_result'])).toMatchObject([{ x_result: 'Replaced' }]);
  });
});

test('a many2many field to a model that the technician cannot read does not hold back the other answers', async () => {
  const { context, recordId, runSync, taskId, template } = await setUpWorksheet(
    [
      { name: 'x_result', ttype: 'char' },
      { name: 'x_models', ttype: 'many2many', relation: 'ir.model' },
    ],
    '<field name="x_result"/><field name="x_models" widget="many2many_tags"/>',
  );
  await saveAnswer(context, { taskId, fieldKey: 'x_result', value: 'Passed' });

  await runSync();

  expect(await template.listAnswerRecords(recordId, ['x_result'])).toMatchObject([{ x_result: 'Passed' }]);
});
