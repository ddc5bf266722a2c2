/** At up to 4 bytes each, 60 characters fit the 255 bytes that both file systems allow for a name. */
const MAX_CHARACTER_COUNT = 60;

/** Turns `fileName`, which can come from the server, into a single path segment with the same extension. */
export function sanitizeFileName(fileName: string): string {
  const characters = [...fileName.replace(/[^\p{L}\p{N} ._()-]/gu, '_')].slice(-MAX_CHARACTER_COUNT);
  return characters.join('').replace(/^[. ]+/, '') || 'file';
}
