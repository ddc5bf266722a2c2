import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { ImageProcessor } from '../platform/ImageProcessor';
import { consumeTemporaryFile } from './temporaryFiles';

export const imageProcessor: ImageProcessor = {
  async encodeJpeg(uri, { getTargetSize, quality }) {
    // Loading applies the EXIF orientation, so only the first rendered image gives the upright size.
    const context = ImageManipulator.manipulate(uri);
    const uprightImage = await context.renderAsync();
    const targetSize = getTargetSize({ width: uprightImage.width, height: uprightImage.height });
    const resizedImage = await context.resize(targetSize).renderAsync();
    try {
      const result = await resizedImage.saveAsync({ format: SaveFormat.JPEG, compress: quality });
      return await consumeTemporaryFile(result.uri);
    } finally {
      // A decoded 12-megapixel photo holds 48 MB until it is released or garbage collected.
      [context, uprightImage, resizedImage].forEach((sharedObject) => sharedObject.release());
    }
  },
};
