import type { Task } from '../../domain/task';
import type { WorksheetTemplate } from '../../domain/worksheet/template';
import { RejectedError } from '../../odoo/OdooError';
import { convertOrphanedAnswers } from './convertOrphanedAnswers';
import { pushEdits } from './pushEdits';
import { attemptOperations, listRunOperations, type PushRun } from './PushRun';
import { pushAnswers, pushWorksheetRows } from './pushWorksheet';
import { verifySignature } from './verifySignature';

/** Sends the worksheet of `task`, then the signature that covers it, then the task's own fields. */
export async function pushTaskEdits(run: PushRun, task: Task, template: WorksheetTemplate | null): Promise<void> {
  await convertOrphanedAnswers(run, task.id, template);
  if (template) {
    await pushAnswers(run, task.id, template, null);
    await pushWorksheetRows(run, task.id, template);
  }

  const verifiedSignature = await verifySignature(run, task.id, template);
  if (template && verifiedSignature) await pushAnswers(run, task.id, template, verifiedSignature);

  for (const operation of await listRunOperations(run, 'task', task.id)) {
    await attemptOperations(run, [operation], async () => {
      if (task.removalReason) throw new RejectedError({ reason: 'taskRemoved' });
      await pushEdits(run.database, {
        reference: operation,
        openRecord: (fieldKeys) => run.gateway.openTask(task.id, fieldKeys),
        verifiedSignature,
      });
    });
  }
}
