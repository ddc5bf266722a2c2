import { hmac } from '@noble/hashes/hmac.js';
import { sha1 } from '@noble/hashes/legacy.js';

export const TOTP_STEP_MS = 30_000;
const BASE32_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ234567';

function decodeBase32(text: string): Uint8Array {
  const bits = [...text].map((character) => BASE32_ALPHABET.indexOf(character).toString(2).padStart(5, '0')).join('');
  return Uint8Array.from(bits.match(/.{8}/g) ?? [], (byte) => parseInt(byte, 2));
}

/** Returns the six-digit code of RFC 6238 for a base32 `secret`. */
export function computeTotpCode(secret: string, timestamp: number): string {
  const counter = new DataView(new ArrayBuffer(8));
  counter.setUint32(4, Math.floor(timestamp / TOTP_STEP_MS));
  const digest = new DataView(hmac(sha1, decodeBase32(secret), new Uint8Array(counter.buffer)).buffer);
  const offset = digest.getUint8(digest.byteLength - 1) & 0xf;
  return String((digest.getUint32(offset) & 0x7fffffff) % 1_000_000).padStart(6, '0');
}
