import type { CreatedEntityType } from '../../domain/outbox';
import type { TaskRecord } from '../../domain/taskRecord';
import type { Database } from '../Database';
import { listOperations } from '../outbox/operations';

type ServerKey = Pick<TaskRecord, 'taskId' | 'serverId'>;

interface RecordMatches<Stored, Pulled> {
  /** The pulled records to store. `stored` is absent for a record that is new on this phone. */
  pairs: { pulled: Pulled; stored: Stored | undefined }[];
  /** The synced records that the server no longer has. */
  deletedIds: string[];
}

function getKey({ taskId, serverId }: ServerKey): string {
  return `${taskId}/${serverId}`;
}

/** Matches a complete listing of `pulledRecords` with the `storedRecords` of the same tasks, by server id. */
export async function matchRecords<Stored extends TaskRecord, Pulled extends ServerKey>(
  transaction: Database,
  entityType: CreatedEntityType,
  storedRecords: Stored[],
  pulledRecords: Pulled[],
): Promise<RecordMatches<Stored, Pulled>> {
  const allOperations = await listOperations(transaction);
  const operations = new Map(
    allOperations.flatMap((operation) =>
      operation.entityType === entityType ? [[operation.entityId, operation]] : [],
    ),
  );
  // After a create without a response, an unknown record of that task may be our own. The pull has looked up
  // the rejected ones, which could otherwise hide a colleague's records for good.
  const unconfirmedTaskIds = new Set(
    storedRecords
      .filter(({ id, serverId }) => serverId === null && (operations.get(id)?.attemptCount ?? 0) > 0)
      .filter(({ id }) => !operations.get(id)?.rejection)
      .map(({ taskId }) => taskId),
  );
  const storedByKey = new Map(storedRecords.map((stored) => [getKey(stored), stored]));
  const pulledKeys = new Set(pulledRecords.map(getKey));

  function canOverwrite({ id }: Stored): boolean {
    const operation = operations.get(id);
    return !operation || operation.operationType === 'update';
  }

  return {
    pairs: pulledRecords
      .map((pulled) => ({ pulled, stored: storedByKey.get(getKey(pulled)) }))
      .filter(({ pulled, stored }) => (stored ? canOverwrite(stored) : !unconfirmedTaskIds.has(pulled.taskId))),
    deletedIds: storedRecords
      .filter((stored) => stored.serverId !== null && !pulledKeys.has(getKey(stored)) && !operations.has(stored.id))
      .map(({ id }) => id),
  };
}
