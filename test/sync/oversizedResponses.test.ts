import { addNote } from '../../src/actions/addNote';
import { editTaskDescription } from '../../src/actions/editTaskDescription';
import { listTaskMessages } from '../../src/database/notes';
import { listOperations } from '../../src/database/outbox/operations';
import { getTask } from '../../src/database/tasks';
import { OVERSIZED_HTML } from '../../src/domain/html/parseHtml';
import { createJsonResponse } from '../support/createScriptedClient';
import { createTestContext } from '../support/createTestContext';

/** A response that contains this text declares a length of 50 MB. */
const OVERSIZED_TEXT = 'Fifty megabytes';

const createOversizedResponse = async () => createJsonResponse('', { 'content-length': '50000000' });

async function createOversizeContext(options = {}) {
  const testContext = await createTestContext(options);
  testContext.network.intercept(
    () => true,
    async (_, forwardRequest) => {
      const response = await forwardRequest();
      return (await response.text()).includes(OVERSIZED_TEXT) ? createOversizedResponse() : response;
    },
  );
  return testContext;
}

test.each(['task', 'oca'])('a 50 MB description does not keep another task from the phone (%s)', async (variant) => {
  const { addTask, context } = await createOversizeContext({ variant });
  await addTask({ description: OVERSIZED_TEXT });

  const { taskId } = await addTask({ description: '<p>Service</p>' });

  expect(await getTask(context.database, taskId)).toMatchObject({ description: '<p>Service</p>' });
});

test('a task with a 50 MB description arrives without it', async () => {
  const { addTask, context } = await createOversizeContext();

  const { taskId } = await addTask({ name: 'Boiler service', description: OVERSIZED_TEXT });

  expect(await getTask(context.database, taskId)).toMatchObject({
    name: 'Boiler service',
    description: OVERSIZED_HTML,
  });
});

test('a task with a 50 MB description receives its work', async () => {
  const { addTask, context, office, runSync } = await createOversizeContext();
  const { taskId, recordId } = await addTask({ description: OVERSIZED_TEXT });
  await addNote(context, taskId, 'Valve replaced');

  await runSync();

  expect(office.listNotes(recordId)).toHaveLength(1);
});

test('an edit does not overwrite a description that has grown to 50 MB', async () => {
  const { addTask, context, office, runSync } = await createOversizeContext();
  const { taskId, recordId } = await addTask({ description: '<p>Service</p>' });
  await editTaskDescription(context, await getTask(context.database, taskId), 'Service done');
  office.updateTask(recordId, { description: OVERSIZED_TEXT });

  await runSync();

  expect(office.getTask(recordId).description).toContain(OVERSIZED_TEXT);
  expect(await listOperations(context.database)).toMatchObject([{ rejection: { reason: 'tooLarge' } }]);
});

test('a 50 MB message does not keep another message from the phone', async () => {
  const { addTask, context, office, runSync } = await createOversizeContext();
  const { taskId, recordId } = await addTask();
  office.postMessage(recordId, OVERSIZED_TEXT);
  office.postMessage(recordId, '<p>Gate code 4711</p>');

  await runSync();

  const messages = await listTaskMessages(context.database, taskId);
  expect(messages.map(({ body }) => body)).toContain('<p>Gate code 4711</p>');
});

test('a 50 MB image of a description does not fail the sync', async () => {
  const { network, office, runSync } = await createTestContext();
  office.createTask({ description: '<p><img src="/web/image/7-a1/plan.png"></p>' });
  network.intercept(({ url }) => url.endsWith('/web/content/7'), createOversizedResponse);

  expect(await runSync()).toMatchObject({ interruption: null });
  expect(network.requests.at(-1)?.url).toContain('/web/content/7');
});

test('a 50 MB form view does not fail the sync', async () => {
  const { office, runSync } = await createOversizeContext();
  const fields = [{ name: 'x_result', label: OVERSIZED_TEXT, type: 'char' }];
  office.createTask({ templateId: office.createTemplate({ name: 'Boiler check', fields }) });

  expect(await runSync()).toMatchObject({ interruption: null });
});
