import { getStrokeBounds, type Stroke } from './stroke';

export const MAX_SIGNATURE_EDGE = 1024;
export const MAX_SIGNER_NAME_LENGTH = 100;

/** About 2.5 mm. A finger that rests or taps on the screen drifts less. */
const MIN_STROKE_EXTENT = 16;

/** Whether `strokes` contain a line, and not only dots. */
export function isSignatureDrawn(strokes: Stroke[]): boolean {
  return strokes.some((stroke) => {
    const { width, height } = getStrokeBounds([stroke]);
    return Math.hypot(width, height) >= MIN_STROKE_EXTENT;
  });
}

/** Returns `null` for a blank name. */
export function normalizeSignerName(text: string): string | null {
  return text.trim() || null;
}
