export interface ImageSize {
  width: number;
  height: number;
}

export interface JpegOptions {
  /** Maps the size of the upright source image to the size of the result. */
  getTargetSize(uprightSize: ImageSize): ImageSize;
  /** From 0 to 1. */
  quality: number;
}

export interface ImageProcessor {
  /** Applies the EXIF orientation, resizes, and encodes without metadata. Rejects when `uri` is not an image. */
  encodeJpeg(uri: string, options: JpegOptions): Promise<Uint8Array>;
}
