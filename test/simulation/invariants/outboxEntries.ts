import { getRecordDetail, type RecordDetail } from '../../../src/database/outbox/getRecordDetail';
import { listOperations } from '../../../src/database/outbox/operations';
import type { OutboxOperation } from '../../../src/domain/outbox';
import { getPartCode } from '../commands/partCommands';
import { getEntityIdentity } from '../model/getEntityIdentity';
import type { Edit, ReferenceModel } from '../model/ReferenceModel';
import { convertPhoneValue, getFieldName } from '../model/values';
import type { Phone } from '../world/World';

type OutboxEntry = RecordDetail & { operation: OutboxOperation };

/** Returns what the sync list shows. */
export async function readOutbox({ appProcess }: Phone): Promise<OutboxEntry[]> {
  const { database } = appProcess.services;
  const operations = await listOperations(database);
  return Promise.all(
    operations.map(async (operation) => ({ ...(await getRecordDetail(database, operation)), operation })),
  );
}

/** Whether `entry` holds `edit`, in its own record or in a note or a file that the app composed. */
export function showsEdit(model: ReferenceModel, entry: OutboxEntry, edit: Edit): boolean {
  const { edits, operation, partLine, values } = entry;
  const content = String(convertPhoneValue(values.text ?? values.file));
  if (operation.taskId !== edit.taskId) return false;
  if (edit.kind === 'part') {
    const [code] = edit.key.split(' ');
    return partLine ? getPartCode(partLine) === code : content.includes(code);
  }
  if (getEntityIdentity(model, operation).key !== edit.key)
    return content.includes(`${edit.field}: `) || content === edit.value;
  if (operation.entityType === 'completion') return edit.field === 'status';
  if (operation.operationType === 'delete') return edit.value === undefined;

  const editedKey = edits.find(({ field }) => getFieldName(field) === edit.field)?.field.key;
  const unsentKey = operation.operationType === 'create' ? edit.field : editedKey;
  return unsentKey !== undefined && convertPhoneValue(values[unsentKey]) === edit.value;
}
