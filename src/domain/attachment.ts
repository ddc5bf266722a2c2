import type { StoredFile } from './storedFile';
import type { TaskId } from './task';
import type { TaskRecord } from './taskRecord';
import type { Timestamp } from './time';

export type PhotoTag = 'found' | 'fitted';

/** A photo's tag, the signed service `report`, or the file of an `answer` whose field no longer exists. */
export type AttachmentKind = PhotoTag | 'report' | 'answer';

/** A file that this phone uploads to a task. */
export interface Attachment extends TaskRecord {
  kind: AttachmentKind;
  file: StoredFile;
  caption: string | null;
  createdAt: Timestamp;
}

/** `skipped`: the file exceeds the download budget, or the server refused it. */
export type DownloadState = 'pending' | 'downloaded' | 'skipped';

/** A file of a task on the server. A synced `Attachment` has a document whose `id` is its `serverId`. */
export interface TaskDocument {
  id: number;
  taskId: TaskId;
  file: StoredFile;
  caption: string | null;
  createdAt: Timestamp;
}
