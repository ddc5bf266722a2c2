import { createInspectionContext } from '../../test/support/createInspectionContext';
import { listNotes } from '../database/notes';
import { findRunningTimer } from '../database/timeEntries';
import { markTaskDone } from './markTaskDone';
import { reportIncompleteTask } from './reportIncompleteTask';
import { startTimer } from './startTimer';

const REPORT = { reason: 'noAccess', comment: ' Nobody at home ' } as const;

test('the note holds the reason and the comment', async () => {
  const { context, taskId } = await createInspectionContext();

  await reportIncompleteTask(context, { taskId, ...REPORT });

  expect(await listNotes(context.database, taskId)).toMatchObject([
    { kind: 'incomplete', text: 'Job not finished: No access\nNobody at home' },
  ]);
});

test('the timer of another task keeps running', async () => {
  const { context, taskId, addTask } = await createInspectionContext();
  const otherTask = await addTask();
  await startTimer(context, otherTask.taskId);

  await reportIncompleteTask(context, { taskId, ...REPORT });

  expect(await findRunningTimer(context.database)).toMatchObject({ taskId: otherTask.taskId });
});

test('a forgotten timer needs its real end before the note is stored', async () => {
  const { clock, context, taskId } = await createInspectionContext();
  await startTimer(context, taskId);
  await clock.advanceMinutes(13 * 60);

  expect(await reportIncompleteTask(context, { taskId, ...REPORT })).toMatchObject({ outcome: 'needsRealEnd' });
  expect(await listNotes(context.database, taskId)).toEqual([]);
});

test('an unsent completion is withdrawn', async () => {
  const { context, office, taskId, recordId, runSync } = await createInspectionContext();
  await markTaskDone(context, taskId);

  await reportIncompleteTask(context, { taskId, ...REPORT });
  await runSync();

  expect(office.getTask(recordId).status).toBe('open');
});
