import type { FieldValue } from './field';
import type { TaskId } from './task';
import type { Timestamp } from './time';

/** The description of a file. Two files with the same `checksum` are equal. */
export interface StoredFile {
  /** SHA-1 of the content in lowercase hexadecimal, as in `ir.attachment.checksum`. */
  checksum: string;
  /** For display only. It can come from the server, so it never becomes part of a path. */
  fileName: string;
  mimeType: string;
  byteCount: number;
  /** Opaque argument of `OdooGateway.downloadFile`. Absent for a file that was created on this phone. */
  downloadSource?: string;
  /** Present for a signature. */
  signerName?: string;
  /** Present for the customer's signature on the phone that took it. */
  signedAt?: Timestamp;
}

/** Returns the relative path of the directory that holds every file of a task. */
export function getTaskDirectory(taskId: TaskId): string {
  return `tasks/${taskId.replace(/\W/g, '_')}`;
}

/** Returns the relative, content-addressed path of `file`. It keeps the extension, which viewers need. */
export function getFilePath(taskId: TaskId, file: Pick<StoredFile, 'checksum' | 'fileName'>): string {
  const extension = /\.[a-z0-9]{1,8}$/.exec(file.fileName.toLowerCase())?.[0] ?? '';
  return `${getTaskDirectory(taskId)}/${file.checksum.replace(/\W/g, '_')}${extension}`;
}

export function isStoredFile(value: FieldValue): value is StoredFile {
  return typeof value === 'object' && value !== null && 'checksum' in value;
}
