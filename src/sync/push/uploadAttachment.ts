import { findLocalRecord, setServerId } from '../../database/outbox/localRecords';
import type { FieldValues } from '../../domain/field';
import { areValuesEquivalent } from '../../domain/merge/areValuesEquivalent';
import type { OutboxOperation } from '../../domain/outbox';
import { RECORD_FIELDS } from '../../domain/recordFields';
import { getFilePath, type StoredFile } from '../../domain/storedFile';
import { RejectedError } from '../../odoo/OdooError';
import { hasUnseenChange } from './hasUnseenChange';
import { acknowledgeCreates, sendCreates } from './pushCreates';
import type { PushRun } from './PushRun';

/** Gives the attachment its `serverId`. After a lost response it looks the record up before it sends the file again. */
export async function uploadAttachment(run: PushRun, operation: OutboxOperation<'attachment'>): Promise<void> {
  const { database, fileStore, gateway } = run;
  const attachment = await findLocalRecord(database, operation);
  if (!attachment || attachment.serverId !== null) return;

  const earlierUpload = operation.attemptCount > 0 ? await gateway.findCreatedRecord(operation.entityId) : null;
  if (earlierUpload) return setServerId(database, operation, earlierUpload.serverId);

  const filePath = getFilePath(operation.taskId, attachment.values.file as StoredFile);
  if (!(await fileStore.hasFile(filePath))) throw new RejectedError({ reason: 'fileMissing' });
  await sendCreates(run, gateway.attachments, [operation]);
}

/** Ends the upload if the server stored the same bytes. A damaged copy is deleted, so that a retry uploads again. */
export async function confirmAttachment(
  { database, gateway }: PushRun,
  operation: OutboxOperation<'attachment'>,
): Promise<void> {
  const attachment = await findLocalRecord(database, operation);
  if (!attachment || attachment.serverId === null) return;

  const record = await gateway.attachments.openRecord(operation.taskId, attachment.serverId);
  const { file = null } = attachment.values;
  const hasFile = (values: FieldValues): boolean =>
    areValuesEquivalent(RECORD_FIELDS.attachment.file, values.file ?? null, file);
  if (record && hasFile(record.values)) return acknowledgeCreates(database, [operation]);

  if (record && (await hasUnseenChange(database, operation, [RECORD_FIELDS.attachment.caption], record.values))) {
    // The office has written a caption, so the copy is repaired instead.
    if (hasFile(await record.updateRecord({ file }))) return acknowledgeCreates(database, [operation]);
  } else {
    await record?.deleteRecord();
    await setServerId(database, operation, null);
  }
  throw new RejectedError({ reason: 'notConfirmed' });
}
