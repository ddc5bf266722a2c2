import {
  FilterMode,
  ImageFormat,
  MipmapMode,
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
  type SkCanvas,
} from '@shopify/react-native-skia';

import { MAX_SIGNATURE_EDGE } from '../../../domain/drawing/signatureRules';
import { limitLongEdge, type Size } from '../../../domain/drawing/size';
import { getStrokeBounds, getStrokePath, type Stroke } from '../../../domain/drawing/stroke';
import { MAX_PHOTO_EDGE, PHOTO_QUALITY } from '../../../domain/photo';

/** Strokes on a photo are relative to its width, so they keep their position when the phone is rotated. */
export const ANNOTATION_WIDTH = 1000;

export const IMAGE_BACKGROUND = 'white';
const SIGNATURE_MARGIN = 12;
const SIGNATURE_PIXEL_RATIO = 3;

/** Returns a PNG of `strokes`, cropped to them. It is black on white, whatever the theme of the phone or of Odoo. */
export function renderSignature(strokes: Stroke[]): Uint8Array {
  const bounds = getStrokeBounds(strokes);
  const width = bounds.width + 2 * SIGNATURE_MARGIN;
  const height = bounds.height + 2 * SIGNATURE_MARGIN;
  const pixelSize = limitLongEdge(
    { width: width * SIGNATURE_PIXEL_RATIO, height: height * SIGNATURE_PIXEL_RATIO },
    MAX_SIGNATURE_EDGE,
  );
  const blackStrokes = strokes.map((stroke) => ({ ...stroke, color: 'black' }));
  return encodeImage(pixelSize, ImageFormat.PNG, (canvas) => {
    canvas.scale(pixelSize.width / width, pixelSize.height / height);
    canvas.translate(SIGNATURE_MARGIN - bounds.x, SIGNATURE_MARGIN - bounds.y);
    drawStrokes(canvas, blackStrokes);
  });
}

/** Returns a JPEG of the encoded photo with `strokes`, in whose units the photo is `ANNOTATION_WIDTH` wide. */
export function renderAnnotatedPhoto(photoBytes: Uint8Array, strokes: Stroke[]): Uint8Array {
  const photo = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(photoBytes));
  if (!photo) throw new Error(`Skia cannot decode photoBytes of length ${photoBytes.length}`);
  const pixelSize = limitLongEdge({ width: photo.width(), height: photo.height() }, MAX_PHOTO_EDGE);
  return encodeImage(pixelSize, ImageFormat.JPEG, (canvas) => {
    const source = Skia.XYWHRect(0, 0, photo.width(), photo.height());
    const target = Skia.XYWHRect(0, 0, pixelSize.width, pixelSize.height);
    canvas.drawImageRectOptions(photo, source, target, FilterMode.Linear, MipmapMode.Linear);
    canvas.scale(pixelSize.width / ANNOTATION_WIDTH, pixelSize.width / ANNOTATION_WIDTH);
    drawStrokes(canvas, strokes);
  });
}

function encodeImage({ width, height }: Size, format: ImageFormat, draw: (canvas: SkCanvas) => void): Uint8Array {
  const surface = Skia.Surface.Make(width, height);
  if (!surface) throw new Error(`Skia cannot allocate a surface of width ${width} and height ${height}`);
  try {
    const canvas = surface.getCanvas();
    canvas.clear(Skia.Color(IMAGE_BACKGROUND));
    draw(canvas);
    return surface.makeImageSnapshot().encodeToBytes(format, PHOTO_QUALITY * 100);
  } finally {
    surface.dispose();
  }
}

function drawStrokes(canvas: SkCanvas, strokes: Stroke[]): void {
  const paint = Skia.Paint();
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeCap(StrokeCap.Round);
  paint.setStrokeJoin(StrokeJoin.Round);
  for (const stroke of strokes) {
    const path = Skia.Path.MakeFromSVGString(getStrokePath(stroke));
    if (!path) throw new Error(`Skia cannot parse the path of a stroke with ${stroke.points.length} points`);
    paint.setColor(Skia.Color(stroke.color));
    paint.setStrokeWidth(stroke.width);
    canvas.drawPath(path, paint);
  }
}
