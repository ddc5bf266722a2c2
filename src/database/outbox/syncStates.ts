import { type EntityType, isSameEntity, type OutboxOperation, type SyncState } from '../../domain/outbox';
import type { TaskId } from '../../domain/task';
import type { Database } from '../Database';
import { listConflicts } from './fieldEdits';
import { listOperations } from './operations';

export interface UnsyncedOperation extends OutboxOperation {
  syncState: Exclude<SyncState, 'synced'>;
}

export type WithSyncState<Entity> = Entity & { syncState: SyncState };

/** Lists the operations of `taskId`, or of every task, with the state that the screens show. */
export async function listUnsyncedOperations(database: Database, taskId?: TaskId): Promise<UnsyncedOperation[]> {
  const operations = await listOperations(database, taskId);
  const conflicts = operations.length > 0 ? await listConflicts(database) : [];
  return operations.map((operation) => {
    if (operation.rejection) return { ...operation, syncState: 'rejected' };
    const hasConflict = conflicts.some((conflict) => isSameEntity(conflict, operation));
    return { ...operation, syncState: hasConflict ? 'conflict' : 'pending' };
  });
}

/** Adds the sync state to the `records` of one task, and leaves out the tombstones. */
export async function addSyncStates<Entity extends { id: string }>(
  database: Database,
  { entityType, taskId }: { entityType: EntityType; taskId: TaskId },
  records: Entity[],
): Promise<WithSyncState<Entity>[]> {
  if (records.length === 0) return [];
  const operations = await listUnsyncedOperations(database, taskId);
  return records.flatMap((record) => {
    const operation = operations.find((other) => other.entityType === entityType && other.entityId === record.id);
    return operation?.operationType === 'delete' ? [] : { ...record, syncState: operation?.syncState ?? 'synced' };
  });
}
