import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';

import { renderAnnotatedPhoto, renderSignature } from './renderDrawing';

function decodeImage(bytes: Uint8Array) {
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes))!;
  const pixelFormat = { width: 1, height: 1, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
  return {
    size: [image.width(), image.height()],
    /** Each RGBA channel is rounded to 0 or 1, which hides the loss of JPEG. */
    readPixel: (x: number, y: number) =>
      [...image.readPixels(x, y, pixelFormat)!].map((value) => Math.round(value / 255)),
  };
}

function createBluePhoto(width: number, height: number) {
  const surface = Skia.Surface.Make(width, height)!;
  surface.getCanvas().clear(Skia.Color('blue'));
  return surface.makeImageSnapshot().encodeToBytes();
}

function createHorizontalStroke(color: string, y: number, length: number) {
  return {
    color,
    width: 10,
    points: [
      { x: 0, y },
      { x: length, y },
    ],
  };
}

test('a signature is cropped to its strokes', () => {
  const image = decodeImage(renderSignature([createHorizontalStroke('black', 500, 100)]));

  expect(image.size).toEqual([372, 72]);
});

test('a wide signature is reduced to 1024 px', () => {
  const image = decodeImage(renderSignature([createHorizontalStroke('black', 0, 1000)]));

  expect(image.size).toEqual([1024, 24]);
});

test('a signature that was drawn in the dark theme is black on opaque white', () => {
  const { readPixel } = decodeImage(renderSignature([createHorizontalStroke('white', 0, 100)]));

  expect(readPixel(186, 36)).toEqual([0, 0, 0, 1]);
  expect(readPixel(0, 0)).toEqual([1, 1, 1, 1]);
});

test('a stroke is drawn at its relative position on the photo', () => {
  const { readPixel } = decodeImage(
    renderAnnotatedPhoto(createBluePhoto(1600, 1200), [createHorizontalStroke('red', 500, 500)]),
  );

  expect(readPixel(780, 800)).toEqual([1, 0, 0, 1]);
  expect(readPixel(840, 800)).toEqual([0, 0, 1, 1]);
});

test('an annotated copy of a large image is reduced to 1600 px', () => {
  expect(decodeImage(renderAnnotatedPhoto(createBluePhoto(3200, 800), [])).size).toEqual([1600, 400]);
});
