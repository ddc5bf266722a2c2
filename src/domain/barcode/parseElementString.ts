/** GS1 element values by application identifier (AI). */
export type Elements = Partial<Record<string, string>>;

export const GROUP_SEPARATOR = '\x1d';

/**
 * The elements that no separator has to follow (GS1 General Specifications, "element strings with predefined
 * length"). GS1 never extends this list, so every other element can be skipped without knowing its AI.
 */
const PREDEFINED_LENGTH_ELEMENT = /^(00\d{18}|0[1-3]\d{14}|04\d{16}|1[1-9]\d{6}|20\d{2}|3[1-6]\d{8}|41\d{14})/;
const SEPARATED_ELEMENT = /^(10|2[1-9]|3[079]|4[02-9]|[7-9]\d)[^\x1d]*/;

/**
 * Parses concatenated elements as a scanner reports them, up to the first malformed one.
 * An AI of three or four digits is keyed by its first two, which no two-digit AI shares.
 */
export function parseElementString(text: string): Elements {
  const elements: Elements = {};
  let index = 0;
  while (index < text.length) {
    if (text[index] === GROUP_SEPARATOR) {
      index += 1;
      continue;
    }
    const remainder = text.slice(index);
    const [element] = PREDEFINED_LENGTH_ELEMENT.exec(remainder) ?? SEPARATED_ELEMENT.exec(remainder) ?? [];
    if (!element) break;
    elements[element.slice(0, 2)] ??= element.slice(2);
    index += element.length;
  }
  return elements;
}

/** Parses the form that is printed under a symbol, such as `(01)05000456013482(10)A1`. */
export function parseBracketedElements(text: string): Elements {
  const matches = [...text.matchAll(/\((\d{2,4})\)(.*?)(?=\(\d{2,4}\)|\x1d|$)/gs)];
  return Object.fromEntries(matches.map(([, identifier = '', value = '']) => [identifier, value.trim()]));
}
