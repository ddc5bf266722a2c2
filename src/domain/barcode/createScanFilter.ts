import { SECOND_MS } from '../time';
import { parseBarcode } from './parseBarcode';

/** How long a code must be out of view before it counts again. It outlasts a refocus of the camera. */
export const RESCAN_GAP_MS = 2 * SECOND_MS;

/** Returns a predicate that, of all the camera frames which show a code, accepts only the first. */
export function createScanFilter(): (text: string, uptimeMs: number) => boolean {
  const lastSeenTimes = new Map<string, number>();

  return (text, uptimeMs) => {
    // A decoder can report one symbol as UPC-A in one frame and as EAN-13 in the next.
    const barcode = parseBarcode(text);
    const key = barcode.gtin ? JSON.stringify(barcode) : text;
    const gapMs = uptimeMs - (lastSeenTimes.get(key) ?? -Infinity);
    lastSeenTimes.set(key, uptimeMs);
    return gapMs >= RESCAN_GAP_MS;
  };
}
