import type { Site } from '../domain/map/site';
import type { Database } from './Database';
import { decodeJson } from './tables/columnTypes';

/** Lists the sites of the technician's stored tasks, without the cancelled ones. */
export async function listSites(database: Database): Promise<Site[]> {
  const rows = await database
    .selectFrom('task')
    .leftJoin('customer', 'customer.id', 'task.customerId')
    .leftJoin('outboxOperation as completion', (join) =>
      join.on('entityType', '=', 'completion').onRef('entityId', '=', 'task.id'),
    )
    .select(['task.id as taskId', 'task.name as taskName', 'plannedStart', 'status', 'completion.id as completionId'])
    .select(['customer.name as customerName', 'street', 'city', 'coordinates'])
    .where('removalReason', 'is', null)
    .where('status', '!=', 'cancelled')
    .execute();
  return rows.map(({ status, completionId, coordinates, ...site }) => ({
    ...site,
    isDone: status === 'done' || completionId !== null,
    coordinates: coordinates && decodeJson(coordinates),
  }));
}
