import { insertAttachment } from '../database/attachments';
import { formatFileTimestamp } from '../domain/formatFileTimestamp';
import type { PhotoTarget } from '../domain/photo';
import type { ActionContext } from './ActionContext';
import { compressImage } from './compressImage';
import { storeTaskFile } from './storeTaskFile';

interface NewPhoto extends PhotoTarget {
  caption?: string | null;
}

export type AddPhotoResult = { outcome: 'saved'; photoId: string } | { outcome: 'tooLarge' };

/** Compresses the image at `uri` and attaches it to a task. The source is not needed afterwards. */
export async function addPhoto(
  context: ActionContext,
  { uri, ...photo }: NewPhoto & { uri: string },
): Promise<AddPhotoResult> {
  const image = await compressImage(context, uri);
  if (image.outcome === 'tooLarge') return image;
  return { outcome: 'saved', photoId: await addCompressedPhoto(context, photo, image.bytes) };
}

/** Attaches a JPEG that is already within the photo limits, and returns the photo's id. */
export async function addCompressedPhoto(
  context: ActionContext,
  { taskId, tag, caption = null }: NewPhoto,
  bytes: Uint8Array,
): Promise<string> {
  const { clock, crypto, database, translate } = context;
  const id = crypto.createUuid();
  const createdAt = clock.getTime();
  // An Odoo attachment has no tag, so the office reads it in the file name.
  const fileName = `${translate(`photos:tags.${tag}`)} ${formatFileTimestamp(createdAt)}.jpg`;
  const file = await storeTaskFile(context, taskId, { bytes, fileName, mimeType: 'image/jpeg' });
  await database
    .transaction()
    .execute((transaction) => insertAttachment(transaction, { id, taskId, kind: tag, file, caption, createdAt }));
  return id;
}
