import {
  ImageFormat,
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
  type SkCanvas,
  type SkImage,
} from '@shopify/react-native-skia';

import { MAX_SIGNATURE_EDGE } from '../../../domain/drawing/signatureRules';
import { limitLongEdge, type Size } from '../../../domain/drawing/size';
import { getStrokeBounds, getStrokePath, type Stroke } from '../../../domain/drawing/stroke';
import { MAX_PHOTO_EDGE, PHOTO_QUALITY } from '../../../domain/photo';

const SIGNATURE_MARGIN = 12;
const SIGNATURE_PIXEL_RATIO = 3;

/** Returns a PNG of `strokes`, cropped to them. Its background is white, so it also shows in Odoo's dark theme. */
export function renderSignature(strokes: Stroke[]): Uint8Array {
  const bounds = getStrokeBounds(strokes);
  const width = bounds.width + 2 * SIGNATURE_MARGIN;
  const height = bounds.height + 2 * SIGNATURE_MARGIN;
  const pixelSize = limitLongEdge(
    { width: width * SIGNATURE_PIXEL_RATIO, height: height * SIGNATURE_PIXEL_RATIO },
    MAX_SIGNATURE_EDGE,
  );
  return encodeImage(pixelSize, ImageFormat.PNG, (canvas) => {
    canvas.scale(pixelSize.width / width, pixelSize.height / height);
    canvas.translate(SIGNATURE_MARGIN - bounds.x, SIGNATURE_MARGIN - bounds.y);
    drawStrokes(canvas, strokes);
  });
}

/** Returns a JPEG of `photo` with `strokes`, which were drawn while it was shown at `displaySize`. */
export function renderAnnotatedPhoto(photo: SkImage, displaySize: Size, strokes: Stroke[]): Uint8Array {
  const photoSize = { width: photo.width(), height: photo.height() };
  const pixelSize = limitLongEdge(photoSize, MAX_PHOTO_EDGE);
  return encodeImage(pixelSize, ImageFormat.JPEG, (canvas) => {
    canvas.drawImageRect(photo, { x: 0, y: 0, ...photoSize }, { x: 0, y: 0, ...pixelSize }, Skia.Paint());
    canvas.scale(pixelSize.width / displaySize.width, pixelSize.height / displaySize.height);
    drawStrokes(canvas, strokes);
  });
}

function encodeImage({ width, height }: Size, format: ImageFormat, draw: (canvas: SkCanvas) => void): Uint8Array {
  const surface = Skia.Surface.Make(width, height);
  if (!surface) throw new Error(`Skia cannot allocate a surface of width ${width} and height ${height}`);
  try {
    const canvas = surface.getCanvas();
    canvas.clear(Skia.Color('white'));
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
