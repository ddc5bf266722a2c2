import type { ImageProcessor } from '../../src/platform/ImageProcessor';

export const browserImageProcessor: ImageProcessor = {
  async encodeJpeg(uri, { getTargetSize, quality }) {
    const response = await fetch(uri);
    const uprightImage = await createImageBitmap(await response.blob());
    const { width, height } = getTargetSize({ width: uprightImage.width, height: uprightImage.height });
    const canvas = new OffscreenCanvas(width, height);
    canvas.getContext('2d')?.drawImage(uprightImage, 0, 0, width, height);
    const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality });
    return new Uint8Array(await jpeg.arrayBuffer());
  },
};
