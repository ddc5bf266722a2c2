import { TECHNICIAN_USER_ID } from '../../dev/odoo-server/accounts';
import { addPhoto } from '../../src/actions/addPhoto';
import { addTimeEntry } from '../../src/actions/addTimeEntry';
import { exportTasks } from '../../src/actions/exportTasks';
import { markTaskDone } from '../../src/actions/markTaskDone';
import { retryOperation } from '../../src/actions/retryOperation';
import { saveAnswer } from '../../src/actions/saveAnswer';
import { listOperations } from '../../src/database/outbox/operations';
import { getTask } from '../../src/database/tasks';
import { getWorksheetState } from '../../src/database/worksheetState';
import { createTestContext } from '../support/createTestContext';

describe.each(['planning', 'oca'] as const)('after an upgrade to %s with work pending', (variant) => {
  /** The old task and the new one have the same record id, and so have their templates. */
  async function upgradeServer() {
    const setup = await createTestContext();
    const { addTask, context, office, server } = setup;
    const createTemplate = (label: string) =>
      office.createTemplate({ name: label, fields: [{ name: 'x_result', label, type: 'char' }] });
    const { taskId, recordId } = await addTask({ templateId: createTemplate('Old result') });
    await addTimeEntry(context, taskId, { date: '2027-01-05', hours: 2, description: 'Flushing', isTravel: false });
    await saveAnswer(context, { taskId, fieldKey: 'x_result', value: 'Descaled' });
    await addPhoto(context, { taskId, tag: 'found', uri: 'file:///found.jpg' });
    await markTaskDone(context, taskId);

    server.upgradeTo(variant);
    const writtenModels: string[] = [];
    office.addWriteListener(({ model, userId }) => userId === TECHNICIAN_USER_ID && writtenModels.push(model));
    const newTask = await addTask({ templateId: createTemplate('New result') });
    expect(newTask.recordId).toBe(recordId);
    return { ...setup, oldTaskId: taskId, newTaskId: newTask.taskId, writtenModels };
  }

  test('the first sync loads the tasks of the new model with their own worksheets', async () => {
    const { context, newTaskId } = await upgradeServer();

    const { items } = await getWorksheetState(context.database, newTaskId, context.clock.getTime());

    expect(items.find((item) => item.kind === 'answer')).toMatchObject({ field: { label: 'New result' }, value: null });
  });

  test('the old task is kept as migrated', async () => {
    const { context, oldTaskId } = await upgradeServer();

    expect(await getTask(context.database, oldTaskId)).toMatchObject({ removalReason: 'migrated' });
  });

  test('none of the old work is written to the server, even after a retry', async () => {
    const { context, oldTaskId, runSync, writtenModels } = await upgradeServer();
    const operations = await listOperations(context.database, oldTaskId);

    for (const operation of operations) await retryOperation(context, operation);
    await runSync();

    expect(operations).toHaveLength(4);
    expect(writtenModels).toEqual([]);
  });

  test('the export has the old work', async () => {
    const { context, oldTaskId, runSync } = await upgradeServer();
    await runSync();

    const result = await exportTasks(context, [oldTaskId]);

    const html =
      result.outcome === 'exported' && new TextDecoder().decode(await context.fileStore.readFile(result.path));
    for (const text of ['Old result', 'Descaled', 'Flushing', 'data:image/jpeg']) expect(html).toContain(text);
  });
});
