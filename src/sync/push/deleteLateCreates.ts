import { deleteUnansweredCreate, listDeletedUnansweredCreates } from '../../database/outbox/unansweredCreates';
import { DAY_MS } from '../../domain/time';
import { attemptOperations, type PushRun } from './PushRun';

/** Far above the time for which Odoo lets a request run, which is 2 minutes by default. */
const LATE_COMMIT_WINDOW_MS = DAY_MS;

/** Deletes again a record that a create request without a response brought back after its deletion. */
export async function deleteLateCreates(run: PushRun): Promise<void> {
  for (const { entityId, deletedAt } of await listDeletedUnansweredCreates(run.database)) {
    const isLastCheck = run.clock.getTime() > deletedAt + LATE_COMMIT_WINDOW_MS;
    await attemptOperations(run, [], async () => {
      const record = await run.gateway.findCreatedRecord(entityId);
      await record?.deleteUnlessEdited();
      if (isLastCheck) await deleteUnansweredCreate(run.database, entityId);
    });
  }
}
