import { TECHNICIAN_USER_ID } from '../../dev/odoo-server/accounts';
import { addNote } from '../../src/actions/addNote';
import { listOperations } from '../../src/database/outbox/operations';
import { getTask } from '../../src/database/tasks';
import { findTemplate } from '../../src/database/templates';
import { createErrorResponse } from '../support/createScriptedClient';
import { createTestContext } from '../support/createTestContext';

/** What a task's id names after a restore from a backup and the creation of another task. */
const OTHER_TASK = { name: 'Other job', create_date: '2030-01-01 08:00:00' };

test('pending work is not sent to another task that has the same id', async () => {
  const { addTask, context, office, runSync } = await createTestContext();
  const { taskId, recordId } = await addTask({ name: 'Boiler service' });
  await addNote(context, taskId, 'Valve replaced');
  office.updateRecord('project.task', recordId, OTHER_TASK);

  await runSync();

  expect(office.listNotes(recordId)).toEqual([]);
  expect(await listOperations(context.database)).toMatchObject([{ rejection: { reason: 'taskRemoved' } }]);
  expect(await getTask(context.database, taskId)).toMatchObject({ name: 'Boiler service', removalReason: 'deleted' });
});

test('another task that has the same id replaces a task without pending work', async () => {
  const { addTask, context, office, runSync } = await createTestContext();
  const { taskId, recordId } = await addTask();
  office.updateRecord('project.task', recordId, OTHER_TASK);

  await runSync();

  expect(await getTask(context.database, taskId)).toMatchObject({ name: 'Other job', removalReason: null });
});

test("sync follows the user's new language when the old one is deactivated", async () => {
  const { network, office, runSync } = await createTestContext();
  office.updateRecord('res.users', TECHNICIAN_USER_ID, { lang: 'fr_FR' });
  network.intercept(
    ({ body }) => body.includes('"lang":"en_US"'),
    async () => createErrorResponse('odoo.exceptions.UserError', 'Invalid language code: en_US'),
  );

  expect(await runSync()).toMatchObject({ interruption: null });
});

test('a template stays usable when the server fails to read it again', async () => {
  const { addTask, context, network, office, runSync } = await createTestContext();
  const templateId = office.createTemplate({ name: 'Boiler check', fields: [] });
  await addTask({ templateId });
  network.denyAccess(({ rpcMethod }) => rpcMethod === 'get_views');

  await runSync();

  expect(await findTemplate(context.database, String(templateId))).toMatchObject({ loadError: null });
});
