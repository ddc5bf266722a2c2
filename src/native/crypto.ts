import { bytesToHex } from '@noble/hashes/utils.js';
import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';

import type { Crypto } from '../platform/Crypto';

export const crypto: Crypto = {
  createUuid: randomUUID,
  async computeSha1(bytes) {
    const digestBuffer = await digest(CryptoDigestAlgorithm.SHA1, bytes as Uint8Array<ArrayBuffer>);
    return bytesToHex(new Uint8Array(digestBuffer));
  },
};
