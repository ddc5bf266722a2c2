import { sha1 } from '@noble/hashes/legacy.js';
import { bytesToHex } from '@noble/hashes/utils.js';

import type { Crypto } from '../../src/platform/Crypto';

/**
 * Returns a deterministic sequence of UUIDs for `seed`. Give each phone its own seed. The UUIDs are hashed so that, as
 * with random ones, their sort order is unrelated to their creation order.
 */
export function createFakeCrypto(seed: string | number): Crypto {
  let uuidCount = 0;

  return {
    createUuid() {
      uuidCount += 1;
      const digest = bytesToHex(sha1(new TextEncoder().encode(`${seed}:${uuidCount}`)));
      return digest.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');
    },
    computeSha1: async (bytes) => bytesToHex(sha1(bytes)),
  };
}
