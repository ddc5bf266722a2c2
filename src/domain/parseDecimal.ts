import { memoize } from 'es-toolkit';

/** The code point of zero in the Arabic-Indic, Persian, Devanagari, Bengali and full-width digits. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0xff10];

/** Plain digits, groups of three, or Indian groups of two. One number uses one group separator. */
const INTEGER_PATTERN = /^(\d*|[1-9]\d{0,2}([., '])\d{3}(\2\d{3})*|[1-9]\d?(,\d\d)+,\d{3})$/;

/** One separator that can be read as a group separator and as a decimal separator. */
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;

const getNumberFormat = memoize(
  (locale: string) => new Intl.NumberFormat(locale, { useGrouping: false, maximumSignificantDigits: 15 }),
);

/**
 * Parses a typed number. A comma and a point both work as the decimal separator, since a keypad may offer either.
 * Returns `null` for text that is invalid or ambiguous.
 */
export function parseDecimal(text: string, locale: string): number | null {
  const { sign, magnitude } = splitSign(text);
  if (!/\d/.test(magnitude) || isAmbiguousDecimal(text, locale)) return null;

  const { integerPart, fractionPart } = splitFraction(magnitude);
  if (!INTEGER_PATTERN.test(integerPart) || !/^\d*$/.test(fractionPart)) return null;

  const value = Number(`${integerPart.replace(/\D/g, '')}.${fractionPart}`);
  if (value > Number.MAX_SAFE_INTEGER) return null;
  return value === 0 ? 0 : sign * value;
}

/** Whether `text` is like `1.250` in German or `1,250` in English, which can mean 1250 as well as 1.25. */
export function isAmbiguousDecimal(text: string, locale: string): boolean {
  const { magnitude } = splitSign(text);
  return AMBIGUOUS_PATTERN.test(magnitude) && !magnitude.includes(getDecimalSeparator(locale));
}

/** Formats `value` without group separators, so that `parseDecimal` reads it back. */
export function formatDecimal(value: number, locale: string): string {
  return getNumberFormat(locale).format(value);
}

export function getDecimalSeparator(locale: string): string {
  return formatDecimal(0.5, locale).includes(',') ? ',' : '.';
}

function splitSign(text: string): { sign: number; magnitude: string } {
  const asciiText = convertToAscii(text).trim();
  return { sign: asciiText.startsWith('-') ? -1 : 1, magnitude: asciiText.replace(/^[+-] */, '') };
}

/** The decimal separator is the last comma or point, unless that character occurs more than once. */
function splitFraction(magnitude: string): { integerPart: string; fractionPart: string } {
  const index = Math.max(magnitude.lastIndexOf(','), magnitude.lastIndexOf('.'));
  if (index < 0 || magnitude.indexOf(magnitude.charAt(index)) < index) {
    return { integerPart: magnitude, fractionPart: '' };
  }
  return { integerPart: magnitude.slice(0, index), fractionPart: magnitude.slice(index + 1) };
}

/** Replaces what other keyboards and pasted text contain, and removes the direction marks of right-to-left text. */
function convertToAscii(text: string): string {
  return text
    .replace(/[\u061c\u200e\u200f]/g, '')
    .replace(/[\s٬]/g, ' ')
    .replace(/[−‐‑–—－]/g, '-')
    .replace(/[‘’]/g, "'")
    .replace(/[٫．]/g, '.')
    .replace(/，/g, ',')
    .replace(/[^ -~]/g, convertDigit);
}

function convertDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find((candidate) => codePoint >= candidate && codePoint <= candidate + 9);
  return zero === undefined ? character : String(codePoint - zero);
}
