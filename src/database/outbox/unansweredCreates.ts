import type { CreatedEntityType, EntityReference } from '../../domain/outbox';
import type { Timestamp } from '../../domain/time';
import type { Database } from '../Database';

/** Records that a create request for `reference` got no response, so it can still commit. */
export async function insertUnansweredCreate(
  transaction: Database,
  { entityId, taskId }: EntityReference<CreatedEntityType>,
): Promise<void> {
  await transaction.insertInto('unansweredCreate').orIgnore().values({ entityId, taskId }).execute();
}

/** Does nothing unless the record has an unanswered create. */
export async function markUnansweredCreateDeleted(
  transaction: Database,
  entityId: string,
  deletedAt: Timestamp,
): Promise<void> {
  await transaction.updateTable('unansweredCreate').set({ deletedAt }).where('entityId', '=', entityId).execute();
}

/** Lists the deleted records that an unanswered create could bring back. */
export function listDeletedUnansweredCreates(
  database: Database,
): Promise<{ entityId: string; deletedAt: Timestamp }[]> {
  return database
    .selectFrom('unansweredCreate')
    .select(['entityId', 'deletedAt'])
    .where('deletedAt', 'is not', null)
    .$narrowType<{ deletedAt: Timestamp }>()
    .execute();
}

export async function deleteUnansweredCreate(database: Database, entityId: string): Promise<void> {
  await database.deleteFrom('unansweredCreate').where('entityId', '=', entityId).execute();
}
