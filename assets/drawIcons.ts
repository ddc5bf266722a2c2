// Draws the app's icons. Run `npx tsx assets/drawIcons.ts` after a change.
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import loadCanvasKit, { type CanvasKit } from 'canvaskit-wasm';

const BEZEL_COLOR = '#242D36';

// A chamfered key with a check mark, on a 100 by 100 grid. The even-odd fill rule cuts the check mark out.
const KEY_PATH = 'M5 0H74L100 26V90H0V5Q0 0 5 0Z';
const KEY_EDGE_PATH = 'M0 88H100V95Q100 100 95 100H5Q0 100 0 95Z';
const CHECK_MARK_PATH = 'M17 50L28 39L42 53L70 25L81 36L42 75Z';

interface Icon {
  fileName: string;
  size: number;
  /** The width of the key as a fraction of `size`. */
  keyScale: number;
  backgroundColor?: string;
}

const ICONS: Icon[] = [
  { fileName: 'icon.png', size: 1024, keyScale: 0.6, backgroundColor: BEZEL_COLOR },
  // Android can mask everything outside a circle of 61% of the size.
  { fileName: 'adaptive-icon.png', size: 1024, keyScale: 0.4 },
  { fileName: 'splash-icon.png', size: 512, keyScale: 0.8 },
  // Android uses only the alpha channel of this one.
  { fileName: 'notification-icon.png', size: 96, keyScale: 0.84 },
];

function drawIcon(canvasKit: CanvasKit, { size, keyScale, backgroundColor }: Icon): Uint8Array {
  const surface = canvasKit.MakeSurface(size, size)!;
  const canvas = surface.getCanvas();
  canvas.clear(canvasKit.parseColorString(backgroundColor ?? '#00000000'));
  const margin = (size * (1 - keyScale)) / 2;
  canvas.translate(margin, margin);
  canvas.scale((size * keyScale) / 100, (size * keyScale) / 100);

  function fillPath(svgPath: string, color: string): void {
    const paint = new canvasKit.Paint();
    paint.setAntiAlias(true);
    paint.setColor(canvasKit.parseColorString(color));
    const shape = canvasKit.Path.MakeFromSVGString(svgPath)!;
    shape.setFillType(canvasKit.FillType.EvenOdd);
    canvas.drawPath(shape, paint);
  }

  fillPath(KEY_EDGE_PATH, '#B85A00');
  fillPath(KEY_PATH + CHECK_MARK_PATH, '#FF8A1F');
  return surface.makeImageSnapshot().encodeToBytes()!;
}

void loadCanvasKit().then((canvasKit) => {
  for (const icon of ICONS) writeFileSync(path.join(__dirname, icon.fileName), drawIcon(canvasKit, icon));
});
