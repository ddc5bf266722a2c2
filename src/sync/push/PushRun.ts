import { deferOperation, rejectOperation } from '../../database/outbox/operations';
import { getBackoffDelay } from '../../domain/backoff';
import { type EntityType, hasEntityType, type OutboxOperation } from '../../domain/outbox';
import type { Task, TaskId } from '../../domain/task';
import { RejectedError, RetryableError } from '../../odoo/OdooError';
import type { SyncContext } from '../SyncContext';
import { listDueOperations } from './dueOperations';

/** One retryable failure can be particular to its record. This many in a row mean that the link or the server is down. */
const MAX_CONSECUTIVE_FAILURE_COUNT = 3;

export interface PushRun extends SyncContext {
  /** The tasks that this run has re-read and found on the server. Nothing is sent for any other task. */
  serverTasks: Map<TaskId, Task>;
  consecutiveFailureCount: number;
}

export function createPushRun(context: SyncContext): PushRun {
  return { ...context, serverTasks: new Map(), consecutiveFailureCount: 0 };
}

/** Lists the due operations of `entityType` whose task, `taskId` if given, is among `run.serverTasks`. */
export async function listRunOperations<Type extends EntityType>(
  run: PushRun,
  entityType: Type,
  taskId?: TaskId,
): Promise<OutboxOperation<Type>[]> {
  const operations = await listDueOperations(run.database, run.clock.getTime(), taskId);
  return operations.filter(hasEntityType(entityType)).filter((operation) => run.serverTasks.has(operation.taskId));
}

/**
 * Returns the result of `sendRequests`. After a rejection or a retryable failure it returns `null` and stores the
 * failure on `operations`, so that the run continues with the other records.
 */
export async function attemptOperations<Result>(
  run: PushRun,
  operations: OutboxOperation[],
  sendRequests: () => Promise<Result>,
): Promise<Result | null> {
  try {
    const result = await sendRequests();
    run.consecutiveFailureCount = 0;
    return result;
  } catch (error) {
    if (!(error instanceof RejectedError || error instanceof RetryableError)) throw error;
    await storeFailure(run, operations, error);
    run.consecutiveFailureCount = error instanceof RetryableError ? run.consecutiveFailureCount + 1 : 0;
    if (run.consecutiveFailureCount >= MAX_CONSECUTIVE_FAILURE_COUNT) throw error;
    return null;
  }
}

async function storeFailure(
  { database, clock }: PushRun,
  operations: OutboxOperation[],
  error: RejectedError | RetryableError,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    for (const operation of operations) {
      if (error instanceof RejectedError) await rejectOperation(transaction, operation, error.rejection);
      else
        await deferOperation(transaction, operation.id, clock.getTime() + getBackoffDelay(operation.failureCount + 1));
    }
  });
}
