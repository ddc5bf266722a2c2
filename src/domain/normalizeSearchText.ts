import { deburr } from 'es-toolkit';

/**
 * Returns `text` in lower case, without diacritics and with single spaces, so that `muller` equals ` Müller`.
 * Quotes and dashes become ASCII, because the iOS keyboard turns `1/2"` into `1/2”`.
 */
export function normalizeSearchText(text: string): string {
  return deburr(text)
    .toLowerCase()
    .replace(/[‘’‚′]/g, "'")
    .replace(/[“”„″«»]/g, '"')
    .replace(/[‐‑–—]/g, '-')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns a predicate that accepts a text which contains every word of `searchText`, in any order. */
export function createSearchMatcher(searchText: string): (text: string) => boolean {
  const words = normalizeSearchText(searchText).split(' ');
  return (text) => {
    // `Müller` is also typed as `Mueller`.
    const spellings = normalizeSearchText(`${text} ${text.replace(/[äöü]/gi, '$&e')}`);
    return words.every((word) => spellings.includes(word));
  };
}
