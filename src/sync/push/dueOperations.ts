import type { Database } from '../../database/Database';
import { listUnblockedOperations } from '../../database/outbox/listUnblockedOperations';
import { MAX_BACKOFF_DELAY_MS } from '../../domain/backoff';
import type { OutboxOperation } from '../../domain/outbox';
import type { TaskId } from '../../domain/task';
import type { Timestamp } from '../../domain/time';

function getAttemptTime({ nextAttemptAt }: OutboxOperation, now: Timestamp): Timestamp {
  // A time beyond the longest backoff means that the clock was set back.
  return nextAttemptAt === null || nextAttemptAt > now + MAX_BACKOFF_DELAY_MS ? now : Math.max(nextAttemptAt, now);
}

/** Lists the operations of `taskId`, or of every task, that a push would send now. */
export async function listDueOperations(
  database: Database,
  now: Timestamp,
  taskId?: TaskId,
): Promise<OutboxOperation[]> {
  const operations = await listUnblockedOperations(database, taskId);
  return operations.filter((operation) => getAttemptTime(operation, now) === now);
}

/** Returns when the next operation is due, which is `now` at the earliest. Returns `null` when none can be sent. */
export async function findNextAttemptTime(database: Database, now: Timestamp): Promise<Timestamp | null> {
  const operations = await listUnblockedOperations(database);
  if (operations.length === 0) return null;
  return operations.reduce((earliest, operation) => Math.min(earliest, getAttemptTime(operation, now)), Infinity);
}
