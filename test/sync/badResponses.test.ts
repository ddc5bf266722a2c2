import { addNote } from '../../src/actions/addNote';
import { editTaskDescription } from '../../src/actions/editTaskDescription';
import { listUnsyncedOperations } from '../../src/database/outbox/syncStates';
import { getTask } from '../../src/database/tasks';
import { createJsonResponse } from '../support/createScriptedClient';
import { createTestContext } from '../support/createTestContext';
import type { Interceptor } from '../support/createTestNetwork';

type CorruptBody = (body: string) => string;

const BAD_BODIES: [string, CorruptBody][] = [
  ['truncated JSON', (body) => body.slice(0, -10)],
  ['a result of another shape', () => '{"jsonrpc":"2.0","result":[]}'],
  ['no result', () => '{"jsonrpc":"2.0"}'],
];

const BAD_TASK_LISTINGS: [string, CorruptBody][] = [
  ...BAD_BODIES,
  ['a missing field', (body) => body.replace('"description":', '"other":')],
  ['a value of another type', (body) => body.replace('"<p>Service</p>"', '7')],
  ['an invalid datetime', (body) => body.replace(/"planned_date_begin":"[^"]+"/, '"planned_date_begin":"soon"')],
];

function corruptResponse(corruptBody: CorruptBody): Interceptor {
  return async (_, forwardRequest) => createJsonResponse(corruptBody(await (await forwardRequest()).text()));
}

test.each(BAD_TASK_LISTINGS)('a task listing with %s fails the sync and changes no task', async (_, corruptBody) => {
  const { addTask, context, network } = await createTestContext();
  const { taskId } = await addTask({ description: '<p>Service</p>' });
  const storedTask = await getTask(context.database, taskId);
  network.intercept(({ model }) => model === 'project.task', corruptResponse(corruptBody));

  const { interruption } = await context.syncScheduler.requestSync();

  expect(interruption).toMatchObject({ reason: 'failed' });
  expect(await getTask(context.database, taskId)).toEqual(storedTask);
});

test.each(BAD_BODIES)('a create that is answered with %s stays pending', async (_, corruptBody) => {
  const { addTask, context, network } = await createTestContext();
  const { taskId } = await addTask();
  await addNote(context, taskId, 'Gate code 4711');
  network.intercept(({ rpcMethod }) => rpcMethod === 'load', corruptResponse(corruptBody));

  await context.syncScheduler.requestSync();

  expect(await listUnsyncedOperations(context.database)).toMatchObject([{ entityType: 'note', syncState: 'pending' }]);
});

test('a task listing that is wrongly empty loses neither the task nor its unsynced work', async () => {
  const { addTask, context, network, runSync } = await createTestContext();
  const { taskId } = await addTask();
  await addNote(context, taskId, 'Gate code 4711');
  const emptyPage = '{"jsonrpc":"2.0","result":{"length":0,"records":[]}}';
  network.intercept(
    ({ model, rpcMethod }) => model === 'project.task' && rpcMethod === 'web_search_read',
    corruptResponse(() => emptyPage),
  );
  await runSync();
  network.reset();

  await runSync();

  expect(await getTask(context.database, taskId)).toMatchObject({ removalReason: null });
  expect(await listUnsyncedOperations(context.database)).toMatchObject([{ entityType: 'note', syncState: 'rejected' }]);
});

test('a description that is nested 100,000 deep is merged as a conflict', async () => {
  const { addTask, context, network, runSync } = await createTestContext();
  const { taskId } = await addTask({ description: '<p>Service</p>' });
  await editTaskDescription(context, await getTask(context.database, taskId), 'Service done');
  network.intercept(
    ({ model }) => model === 'project.task',
    corruptResponse((body) => body.replace('<p>Service', '<div>'.repeat(100_000))),
  );

  await runSync();

  expect(await listUnsyncedOperations(context.database)).toMatchObject([{ entityType: 'task', syncState: 'conflict' }]);
});
