export interface Crypto {
  createUuid(): string;
  /** Returns the SHA-1 digest in lowercase hexadecimal. */
  computeSha1(bytes: Uint8Array): Promise<string>;
}
