import { attempt, chunk } from 'es-toolkit';

import type { Elements } from './parseElementString';

/** Early versions of GS1 Digital Link allowed these names in place of an AI, and such labels are still in use. */
const IDENTIFIERS_BY_NAME = new Map([
  ['gtin', '01'],
  ['lot', '10'],
  ['ser', '21'],
]);

/** Any host and path prefix, then the GTIN and its qualifiers as pairs of path segments, then the query. */
const DIGITAL_LINK = /^https?:\/\/[^?#]+\/((?:01|gtin)\/\d{8,14}(?:\/[^?#]*)?)(?:\?([^#]*))?(?:#.*)?$/i;

/** Returns no elements for a URL that is not an uncompressed GS1 Digital Link of a trade item. */
export function parseDigitalLink(url: string): Elements {
  const [, path, query = ''] = DIGITAL_LINK.exec(url) ?? [];
  if (!path) return {};

  const queryPairs = query.split('&').map((parameter) => parameter.split(/=(.*)/));
  const elements: Elements = {};
  for (const [key = '', value = ''] of [...chunk(path.split('/'), 2), ...queryPairs]) {
    const [, decodedValue] = attempt(() => decodeURIComponent(value));
    elements[IDENTIFIERS_BY_NAME.get(key.toLowerCase()) ?? key] ??= decodedValue ?? value;
  }
  return elements;
}
