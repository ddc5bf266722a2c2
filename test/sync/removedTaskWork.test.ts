import { COLLEAGUE_USER_ID } from '../../dev/odoo-server/accounts';
import { markTaskDone } from '../../src/actions/markTaskDone';
import { createInspectionContext } from '../support/createInspectionContext';

test('S6: a reassigned task gets its time and photos, and is not completed', async () => {
  const { context, office, taskId, recordId, runSync, logHours, attachPhoto, listOutbox } =
    await createInspectionContext();
  await logHours(2);
  await Promise.all([attachPhoto(), attachPhoto(), attachPhoto()]);
  await markTaskDone(context, taskId);
  office.updateTask(recordId, { userId: COLLEAGUE_USER_ID });

  await runSync();

  expect(office.listTimeEntries(recordId)).toMatchObject([{ unit_amount: 2 }]);
  expect(office.listAttachments(recordId)).toHaveLength(3);
  expect(office.getTask(recordId).status).toBe('open');
  expect(await listOutbox()).toMatchObject([{ entityType: 'completion', rejection: { reason: 'taskRemoved' } }]);
});

test('the work on a deleted task stays in the outbox as rejected', async () => {
  const { office, recordId, runSync, logHours, attachPhoto, listOutbox } = await createInspectionContext();
  await logHours(2);
  await attachPhoto();
  office.deleteTask(recordId);

  await runSync();

  expect(await listOutbox()).toMatchObject([
    { entityType: 'timeEntry', rejection: { reason: 'taskRemoved' } },
    { entityType: 'attachment', rejection: { reason: 'taskRemoved' } },
  ]);
});

test('a cancelled task is not completed', async () => {
  const { context, office, taskId, recordId, runSync, listOutbox } = await createInspectionContext();
  await markTaskDone(context, taskId);
  office.cancelTask(recordId);

  await runSync();

  expect(office.getTask(recordId).status).toBe('cancelled');
  expect(await listOutbox()).toMatchObject([{ rejection: { reason: 'taskCancelled' } }]);
});
