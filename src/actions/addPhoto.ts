import { insertAttachment } from '../database/attachments';
import type { PhotoTag } from '../domain/attachment';
import { formatFileTimestamp } from '../domain/formatFileTimestamp';
import type { TaskId } from '../domain/task';
import type { ActionContext } from './ActionContext';
import { compressImage } from './compressImage';
import { storeTaskFile } from './storeTaskFile';

export interface NewPhoto {
  taskId: TaskId;
  tag: PhotoTag;
  /** The source image, which is no longer needed afterwards. */
  uri: string;
  caption?: string | null;
}

export type AddPhotoResult = { status: 'saved'; photoId: string } | { status: 'tooLarge' };

export async function addPhoto(
  context: ActionContext,
  { taskId, tag, uri, caption = null }: NewPhoto,
): Promise<AddPhotoResult> {
  const { clock, crypto, database, translate } = context;
  const image = await compressImage(context, uri);
  if (image.status === 'tooLarge') return image;

  const createdAt = clock.getTime();
  // An Odoo attachment has no tag, so the office reads it in the file name.
  const fileName = `${translate(`photos:tags.${tag}`)} ${formatFileTimestamp(createdAt)}.jpg`;
  const file = await storeTaskFile(context, taskId, { bytes: image.bytes, fileName, mimeType: 'image/jpeg' });
  const id = crypto.createUuid();
  await database
    .transaction()
    .execute((transaction) => insertAttachment(transaction, { id, taskId, kind: tag, file, caption, createdAt }));
  return { status: 'saved', photoId: id };
}
