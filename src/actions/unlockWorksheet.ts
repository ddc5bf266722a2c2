import type { Database } from '../database/Database';
import { deleteUnsyncedRecord } from '../database/deleteUnsyncedRecord';
import { editRecord, revertFieldEdit } from '../database/outbox/editRecord';
import { findFieldEdit } from '../database/outbox/fieldEdits';
import { findLocalRecord } from '../database/outbox/localRecords';
import { isUnansweredValue } from '../database/outbox/unansweredWrites';
import { deleteSignature, findSignature } from '../database/signatures';
import { withdrawCompletion } from '../database/withdrawCompletion';
import { getWorksheetState } from '../database/worksheetState';
import type { FieldDefinition } from '../domain/field';
import type { EntityReference } from '../domain/outbox';
import { RECORD_FIELDS } from '../domain/recordFields';
import type { TaskId } from '../domain/task';
import type { ActionContext } from './ActionContext';

/**
 * Clears the customer's signature and withdraws a queued completion, which relied on it. A service report that has
 * reached Odoo stays there, as the record of what was signed.
 */
export async function unlockWorksheet(
  { clock, database, translate }: ActionContext,
  taskId: TaskId,
): Promise<{ outcome: 'unlocked' | 'taskDone' }> {
  return database.transaction().execute(async (transaction) => {
    const worksheet = await getWorksheetState(transaction, taskId, clock.getTime());
    if (!worksheet.isLocked) return { outcome: 'unlocked' };
    if (!(await withdrawCompletion(transaction, taskId))) return { outcome: 'taskDone' };

    const signature = await findSignature(transaction, taskId);
    if (signature) {
      await deleteSignature(transaction, taskId);
      await deleteUnsyncedRecord(transaction, { entityType: 'attachment', entityId: signature.reportId, taskId });
    }
    await clearField(transaction, { entityType: 'task', entityId: taskId, taskId }, RECORD_FIELDS.task.signature);

    // The snapshot names the field that was signed, also after the office has replaced the template.
    const worksheetId = signature ? signature.worksheetId : worksheet.worksheetId;
    const key = signature ? signature.fieldKey : worksheet.closingSignatureField?.key;
    if (worksheetId && key) {
      const field: FieldDefinition = { key, label: translate('signing:customerSignature'), type: 'signature' };
      await clearField(transaction, { entityType: 'worksheet', entityId: worksheetId, taskId }, field);
    }
    return { outcome: 'unlocked' };
  });
}

async function clearField(
  transaction: Database,
  reference: EntityReference<'task' | 'worksheet'>,
  field: FieldDefinition,
): Promise<void> {
  // The technician has not chosen to remove someone else's signature. A conflict with our own late write stays open.
  const edit = await findFieldEdit(transaction, reference, field.key);
  if (edit?.conflict && !(await isUnansweredValue(transaction, edit, edit.conflict.serverValue)))
    return revertFieldEdit(transaction, edit);

  const baseValue = (await findLocalRecord(transaction, reference))?.values[field.key] ?? null;
  await editRecord(transaction, reference, { field, baseValue, localValue: null });
}
