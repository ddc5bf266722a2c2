import { editRecord } from '../database/outbox/editRecord';
import type { Attachment } from '../domain/attachment';
import { RECORD_FIELDS } from '../domain/recordFields';
import type { ActionContext } from './ActionContext';

/** `photo.caption` is the caption that the screen showed when the edit began. */
export async function savePhotoCaption(
  { database }: ActionContext,
  photo: Pick<Attachment, 'id' | 'taskId' | 'caption'>,
  caption: string,
): Promise<void> {
  await database
    .transaction()
    .execute((transaction) =>
      editRecord(
        transaction,
        { entityType: 'attachment', entityId: photo.id, taskId: photo.taskId },
        { field: RECORD_FIELDS.attachment.caption, baseValue: photo.caption, localValue: caption.trim() || null },
      ),
    );
}
