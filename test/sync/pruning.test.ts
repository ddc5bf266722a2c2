import { addNote } from '../../src/actions/addNote';
import { addPhoto } from '../../src/actions/addPhoto';
import { startTimer } from '../../src/actions/startTimer';
import { listNotes } from '../../src/database/notes';
import { findCustomer, findTask } from '../../src/database/tasks';
import { DAY_MS } from '../../src/domain/time';
import { createTestContext } from '../support/createTestContext';

async function createContextWithTask(values = {}) {
  const testContext = await createTestContext();
  const { office, clock, runSync } = testContext;
  const customerId = office.createCustomer({ name: 'Harbor Bakery' });
  const task = await testContext.addTask({ customerId, ...values });

  /** The daily sync keeps the session from expiring. */
  async function completeTaskAndAdvanceDays(dayCount) {
    office.completeTask(task.recordId);
    for (let day = 0; day < dayCount; day += 1) {
      clock.advanceTime(DAY_MS);
      expect(await runSync()).toMatchObject({ interruption: null });
    }
  }

  return { ...testContext, ...task, customerId, completeTaskAndAdvanceDays };
}

test('a done task stays for 30 days', async () => {
  const { context, taskId, completeTaskAndAdvanceDays } = await createContextWithTask();

  await completeTaskAndAdvanceDays(30);

  expect(await findTask(context.database, taskId)).toMatchObject({ status: 'done' });
});

test('a synced task that left the window is deleted with its customer and files', async () => {
  const { context, taskId, customerId, completeTaskAndAdvanceDays } = await createContextWithTask();
  await addPhoto(context, { taskId, tag: 'found', uri: 'file:///camera/1.jpg' });

  await completeTaskAndAdvanceDays(31);

  expect(await findTask(context.database, taskId)).toBeNull();
  expect(await findCustomer(context.database, customerId)).toBeNull();
  expect(context.fileStore.files.size).toBe(0);
});

test('a task with a rejected record is never pruned', async () => {
  const { context, office, taskId, completeTaskAndAdvanceDays } = await createContextWithTask();
  office.addConstraint('mail.message', () => 'Notes are closed');
  await addNote(context, taskId, 'Valve replaced');

  await completeTaskAndAdvanceDays(31);

  expect(await listNotes(context.database, taskId)).toMatchObject([{ text: 'Valve replaced', syncState: 'rejected' }]);
});

test('a task with a running timer is never pruned', async () => {
  const { context, taskId, completeTaskAndAdvanceDays } = await createContextWithTask();
  await startTimer(context, taskId);

  await completeTaskAndAdvanceDays(31);

  expect(await findTask(context.database, taskId)).not.toBeNull();
});

test.each([
  [1, true],
  [2, false],
])('%i days after the work on an undated task, the done task is on the phone: %s', async (dayCount, isKept) => {
  const { context, taskId, completeTaskAndAdvanceDays } = await createContextWithTask({
    plannedStart: null,
    plannedEnd: null,
  });
  await addNote(context, taskId, 'Valve replaced');

  await completeTaskAndAdvanceDays(dayCount);

  expect((await findTask(context.database, taskId)) !== null).toBe(isKept);
});
