import { concatBytes } from '@noble/hashes/utils.js';
import { toByteArray } from 'base64-js';

import type { ImageProcessor, ImageSize } from '../../src/platform/ImageProcessor';

/** A grey 8x8 image. Decoders ignore bytes that are appended to it. */
const MINIMAL_JPEG = toByteArray(
  '/9j/2wBDAAEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQH/' +
    'wAALCAAIAAgBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAAAP/EABQQAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQEAAD8AP//Z',
);

export interface FakeImageProcessor extends ImageProcessor {
  /** The upright size of every source image. */
  sourceSize: ImageSize;
  /** Each result is padded to this size. */
  minByteCount: number;
  encodedImages: { uri: string; size: ImageSize; quality: number }[];
}

/** Each result is a valid JPEG that contains its source URI, so different sources have different checksums. */
export function createFakeImageProcessor(): FakeImageProcessor {
  const imageProcessor: FakeImageProcessor = {
    sourceSize: { width: 3000, height: 4000 },
    minByteCount: 0,
    encodedImages: [],
    async encodeJpeg(uri, { getTargetSize, quality }) {
      imageProcessor.encodedImages.push({ uri, size: getTargetSize(imageProcessor.sourceSize), quality });
      const content = concatBytes(MINIMAL_JPEG, new TextEncoder().encode(uri));
      const paddedContent = new Uint8Array(Math.max(content.length, imageProcessor.minByteCount));
      paddedContent.set(content);
      return paddedContent;
    },
  };
  return imageProcessor;
}
