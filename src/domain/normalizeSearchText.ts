import { deburr } from 'es-toolkit';

/** Returns `text` in lower case, without diacritics and with single spaces, so that `muller` equals ` Müller`. */
export function normalizeSearchText(text: string): string {
  return deburr(text).toLowerCase().replace(/\s+/g, ' ').trim();
}

/** Returns a predicate that accepts a text which contains every word of `searchText`, in any order. */
export function createSearchMatcher(searchText: string): (text: string) => boolean {
  const words = normalizeSearchText(searchText).split(' ');
  return (text) => {
    const normalizedText = normalizeSearchText(text);
    return words.every((word) => normalizedText.includes(word));
  };
}
