import { isBitmapType, isPhoto, type Photo } from '../domain/photo';
import type { TaskId } from '../domain/task';
import { listAttachments } from './attachments';
import type { Database } from './Database';
import { listDocuments } from './documents';

/** Lists the photos of this phone, newest first, and then the other images that the task has on the server. */
export async function listPhotos(database: Database, taskId: TaskId): Promise<Photo[]> {
  const attachments = await listAttachments(database, taskId);
  const documents = await listDocuments(database, taskId);
  return [
    ...attachments
      .filter(isPhoto)
      .reverse()
      .map((attachment): Photo => ({ ...attachment, origin: 'phone' })),
    ...documents
      .filter(({ file }) => isBitmapType(file.mimeType))
      .map((image): Photo => ({ ...image, id: String(image.id), origin: 'server' })),
  ];
}
