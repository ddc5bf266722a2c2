import type { Attachment, PhotoTag } from './attachment';

export const PHOTO_TAGS: PhotoTag[] = ['found', 'fitted'];

export const MAX_PHOTO_EDGE = 1600;
export const MAX_PHOTO_BYTES = 5_000_000;
export const PHOTO_QUALITY = 0.7;
export const MAX_CAPTION_LENGTH = 500;

export function isPhoto<Item extends Attachment>(attachment: Item): attachment is Item & { kind: PhotoTag } {
  return attachment.kind === 'found' || attachment.kind === 'fitted';
}

/** Whether both phones and browsers can decode a file of `mimeType` as a bitmap. */
export function isBitmapType(mimeType: string): boolean {
  return /^image\/(jpeg|png|gif|webp)$/.test(mimeType);
}
