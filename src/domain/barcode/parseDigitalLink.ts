import { attempt, chunk } from 'es-toolkit';

import type { Elements } from './parseElementString';

/** Early versions of GS1 Digital Link allowed these names in place of an AI, and such labels are still in use. */
const IDENTIFIERS_BY_NAME = new Map([
  ['gtin', '01'],
  ['lot', '10'],
  ['ser', '21'],
]);

const URL_PARTS = /^https?:\/\/[^/?#]+([^?#]*)\??([^#]*)/i;
/** After any prefix, the GTIN and its qualifiers as pairs of segments. */
const TRADE_ITEM_PATH = /^.*\/((?:01|gtin)\/\d{8,14}(?:\/.*)?)$/i;
/** A pallet or an asset, whose query can name a GTIN. */
const OTHER_KEY_PATH = /\/(00|800[346])\/\d{6}/;

/** Returns no elements for a URL that is not an uncompressed GS1 Digital Link. */
export function parseDigitalLink(url: string): Elements {
  const [, fullPath = '', query = ''] = URL_PARTS.exec(url) ?? [];
  const [, path = ''] = TRADE_ITEM_PATH.exec(fullPath) ?? [];
  if (!path && !OTHER_KEY_PATH.test(fullPath)) return {};

  const queryPairs = query.split('&').map((parameter) => parameter.split(/=(.*)/));
  const elements: Elements = {};
  for (const [key = '', value = ''] of [...chunk(path.split('/'), 2), ...queryPairs]) {
    const [, decodedValue] = attempt(() => decodeURIComponent(value));
    elements[IDENTIFIERS_BY_NAME.get(key.toLowerCase()) ?? key] ??= decodedValue ?? value;
  }
  return elements;
}
