import type { TaskId } from '../../domain/task';
import type { TimeEntryValues } from '../../domain/timeEntry';
import type { Crypto } from '../../platform/Crypto';
import type { Database } from '../Database';
import { encodeBoolean } from '../tables/columnTypes';
import { selectValues, upsertRows } from './bulkStatements';
import { matchRecords } from './matchRecords';

/** Makes the synced time entries of `taskIds` equal to `entries`. */
export async function replaceTimeEntries(
  transaction: Database,
  crypto: Crypto,
  taskIds: TaskId[],
  entries: (TimeEntryValues & { taskId: TaskId; serverId: number })[],
): Promise<void> {
  const storedEntries = await transaction
    .selectFrom('timeEntry')
    .select(['id', 'taskId', 'serverId'])
    .where('taskId', 'in', selectValues(taskIds))
    .execute();
  const { pairs, deletedIds } = await matchRecords(transaction, 'timeEntry', storedEntries, entries);
  const rows = pairs.map(({ pulled, stored }) => ({
    ...pulled,
    id: stored?.id ?? crypto.createUuid(),
    isTravel: encodeBoolean(pulled.isTravel),
    isRunning: encodeBoolean(false),
  }));
  await transaction.deleteFrom('timeEntry').where('id', 'in', selectValues(deletedIds)).execute();
  await upsertRows(transaction, 'timeEntry', rows);
}
