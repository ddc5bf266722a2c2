import type { CreatedEntityType, EntityReference } from '../domain/outbox';
import type { Database } from './Database';
import { deleteRecord } from './outbox/editRecord';
import { findLocalRecord } from './outbox/localRecords';

/** Deletes a record unless the server has confirmed its creation. Returns whether the record is gone. */
export async function deleteUnsyncedRecord(
  transaction: Database,
  reference: EntityReference<CreatedEntityType>,
): Promise<boolean> {
  const record = await findLocalRecord(transaction, reference);
  if (!record) return true;
  if (record.serverId !== null) return false;
  await deleteRecord(transaction, reference);
  return true;
}
