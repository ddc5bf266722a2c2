import { listTaskFieldEdits } from '../../../src/database/outbox/fieldEdits';
import { listUnsyncedOperations } from '../../../src/database/outbox/syncStates';
import { isSameEntity } from '../../../src/domain/outbox';
import { isSignatureField } from '../model/values';
import type { World } from '../world/World';
import { InvariantViolation } from './InvariantViolation';

/**
 * Every operation ends synced, in conflict or visibly rejected. Only a completion or a signature may still wait,
 * and only for a conflict or a rejection on its own task.
 */
export async function assertOperationsSettled({ phones }: World): Promise<void> {
  for (const { appProcess, userId } of phones) {
    const { database } = appProcess.services;
    const operations = await listUnsyncedOperations(database);
    for (const operation of operations.filter(({ syncState }) => syncState === 'pending')) {
      const edits = (await listTaskFieldEdits(database, operation.taskId)).filter((edit) =>
        isSameEntity(edit, operation),
      );
      const isSignature = edits.length > 0 && edits.every(({ field }) => isSignatureField(field.key));
      const hasVisibleCause = operations.some(
        ({ entityType, syncState, taskId }) =>
          taskId === operation.taskId && syncState !== 'pending' && entityType !== 'attachment',
      );
      if (hasVisibleCause && (isSignature || operation.entityType === 'completion')) continue;
      throw new InvariantViolation(assertOperationsSettled, { userId, operation, edits });
    }
  }
}
