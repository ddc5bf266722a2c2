import type { Attachment, DownloadState, PhotoTag, TaskDocument } from './attachment';
import type { SyncState } from './outbox';
import type { TaskId } from './task';

export const PHOTO_TAGS: PhotoTag[] = ['found', 'fitted'];

export const MAX_PHOTO_EDGE = 1600;
export const MAX_PHOTO_BYTES = 5_000_000;
export const PHOTO_QUALITY = 0.7;
export const MAX_CAPTION_LENGTH = 500;

/** Where a new photo is stored. */
export interface PhotoTarget {
  taskId: TaskId;
  tag: PhotoTag;
}

export interface PhonePhoto extends Attachment {
  origin: 'phone';
  kind: PhotoTag;
  syncState: SyncState;
}

/** An image that the office or a colleague attached. It is read-only. */
export interface ServerPhoto extends Omit<TaskDocument, 'id'> {
  origin: 'server';
  id: string;
  downloadState: DownloadState;
}

export type Photo = PhonePhoto | ServerPhoto;

export function isPhoto<Item extends Attachment>(attachment: Item): attachment is Item & { kind: PhotoTag } {
  return attachment.kind === 'found' || attachment.kind === 'fitted';
}

export function hasLocalFile(photo: Photo): boolean {
  return photo.origin === 'phone' || photo.downloadState === 'downloaded';
}

/** Whether both phones and browsers can decode a file of `mimeType` as a bitmap. */
export function isBitmapType(mimeType: string): boolean {
  return /^image\/(jpeg|png|gif|webp)$/.test(mimeType);
}
