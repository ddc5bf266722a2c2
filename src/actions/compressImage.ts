import { limitLongEdge } from '../domain/drawing/size';
import { MAX_PHOTO_BYTES, MAX_PHOTO_EDGE, PHOTO_QUALITY } from '../domain/photo';
import type { ActionContext } from './ActionContext';

export type CompressionResult = { outcome: 'compressed'; bytes: Uint8Array } | { outcome: 'tooLarge' };

/** Encodes the image at `uri` as an upright JPEG within the photo limits. Rejects when `uri` is not an image. */
export async function compressImage({ imageProcessor }: ActionContext, uri: string): Promise<CompressionResult> {
  const bytes = await imageProcessor.encodeJpeg(uri, {
    getTargetSize: (size) => limitLongEdge(size, MAX_PHOTO_EDGE),
    quality: PHOTO_QUALITY,
  });
  return bytes.length > MAX_PHOTO_BYTES ? { outcome: 'tooLarge' } : { outcome: 'compressed', bytes };
}
