import type { OutboxCounts } from '../domain/syncBadge';
import type { Database } from './Database';
import { listConflicts } from './outbox/fieldEdits';
import { listUnsyncedOperations } from './outbox/syncStates';

export async function getOutboxCounts(database: Database): Promise<OutboxCounts> {
  const operations = await listUnsyncedOperations(database);
  return {
    pending: operations.filter(({ syncState }) => syncState === 'pending').length,
    conflict: (await listConflicts(database)).length,
    rejected: operations.filter(({ syncState }) => syncState === 'rejected').length,
  };
}
