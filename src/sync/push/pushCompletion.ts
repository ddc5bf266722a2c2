import type { Database } from '../../database/Database';
import { listUnblockedOperations } from '../../database/outbox/listUnblockedOperations';
import { acknowledgeOperation, incrementAttemptCount } from '../../database/outbox/operations';
import { setTaskStatus } from '../../database/tasks';
import { listTimeEntries } from '../../database/timeEntries';
import type { OutboxOperation } from '../../domain/outbox';
import { RejectedError } from '../../odoo/OdooError';
import type { SyncContext } from '../SyncContext';
import { createDefaultWorksheet } from './createDefaultWorksheet';

/** Completes a task that is still the technician's and still open. */
export async function pushCompletion(context: SyncContext, operation: OutboxOperation<'completion'>): Promise<void> {
  const { database, gateway } = context;
  const [task] = await gateway.readTasks([operation.taskId]);
  if (!task || task.removalReason) throw new RejectedError({ reason: 'taskRemoved' });
  if (task.status === 'cancelled') throw new RejectedError({ reason: 'taskCancelled' });

  const isDoneByColleague = task.status === 'done' && operation.attemptCount === 0;
  if (!isDoneByColleague) {
    await createDefaultWorksheet(context, task);
    if (!(await startAttempt(database, operation))) return;
    const timeEntries = await listTimeEntries(database, task.id);
    await gateway.completeTask(
      task,
      timeEntries.filter((timeEntry) => !timeEntry.isRunning),
    );
  }

  await database.transaction().execute(async (transaction) => {
    await setTaskStatus(transaction, task.id, 'done');
    await acknowledgeOperation(transaction, operation);
  });
}

/** Returns `false` if the technician has discarded the completion or added work since `operation` was read. */
function startAttempt(database: Database, operation: OutboxOperation): Promise<boolean> {
  return database.transaction().execute(async (transaction) => {
    const unblockedOperations = await listUnblockedOperations(transaction, operation.taskId);
    if (!unblockedOperations.some(({ id }) => id === operation.id)) return false;
    await incrementAttemptCount(transaction, operation.id);
    return true;
  });
}
