import { fromByteArray, toByteArray } from 'base64-js';

export function formatDataUrl(mimeType: string, content: Uint8Array): string {
  return `data:${mimeType};base64,${fromByteArray(content)}`;
}

/** Returns `null` for `text` that is not a base64 data URL. */
export function parseDataUrl(text: string): { mimeType: string; content: Uint8Array } | null {
  const [, mimeType, base64] = /^data:([\w/+.-]+);base64,([\w+/=]+)$/.exec(text) ?? [];
  return mimeType && base64 && base64.length % 4 === 0 ? { mimeType, content: toByteArray(base64) } : null;
}
