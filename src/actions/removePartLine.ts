import { enqueueOperation, findOperation } from '../database/outbox/operations';
import { deletePartLine, findPartLine, getPartLineReference } from '../database/partLines';
import type { PartLine } from '../domain/partLine';
import type { ActionContext } from './ActionContext';

/** Removes a line. One that a push has started on stays as a tombstone until the server no longer has it. */
export async function removePartLine(
  { database }: ActionContext,
  line: Pick<PartLine, 'id' | 'taskId'>,
): Promise<void> {
  const reference = getPartLineReference(line);
  await database.transaction().execute(async (transaction) => {
    if (!(await findPartLine(transaction, line.id))) return;
    const operation = await findOperation(transaction, reference);
    const isUnsent = operation?.operationType === 'create' && operation.attemptCount === 0;
    await (isUnsent ? deletePartLine(transaction, reference) : enqueueOperation(transaction, reference, 'delete'));
  });
}
