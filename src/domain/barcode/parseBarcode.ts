import { isGTIN, isValid, upcE } from 'gtin';

import { parseDigitalLink } from './parseDigitalLink';
import { GROUP_SEPARATOR, parseBracketedElements, parseElementString, type Elements } from './parseElementString';

export interface Barcode {
  /** 14 digits, with a valid check digit. */
  gtin?: string;
  lot?: string;
  serial?: string;
}

/** Longer text is a document in a QR code, not the identifier of a part. */
export const MAX_CODE_LENGTH = 1000;

/** ISO/IEC 15424: some scanners name the symbology in front of the data. */
const SYMBOLOGY_IDENTIFIER = /^\][A-Za-z][\dA-Za-z]/;
const GS1_SYMBOLOGY_IDENTIFIER = /^\](C1|e0|d2|Q3|J1)/;
/** ISO/IEC 15434: format 05 wraps GS1 elements. */
const GS1_ENVELOPE = /^\[\)>\x1e05(.*)\x1e\x04?$/;
/** How decoders and keyboard scanners spell FNC1. */
const SEPARATOR_SUBSTITUTES = /<GS>|\{GS\}|[\u241d\xe8\xf1^]/g;

/** Reads UPC, EAN, ITF-14, GS1 element strings and GS1 Digital Link. Any other `text` gives an empty result. */
export function parseBarcode(text: string): Barcode {
  if (text.length > MAX_CODE_LENGTH) return {};
  const code = text.trim();
  const data = code.replace(SYMBOLOGY_IDENTIFIER, '');

  const gtin = parseGtin(data) ?? parseUpcE(data);
  if (gtin) return { gtin };
  if (/^https?:/i.test(data)) return selectElements(parseDigitalLink(data));

  const elementString = data.replace(GS1_ENVELOPE, '$1').replace(SEPARATOR_SUBSTITUTES, GROUP_SEPARATOR);
  if (/^\x1d?\(/.test(elementString)) return selectElements(parseBracketedElements(elementString));

  // Without a GS1 marker or a GTIN, a reference such as 10-200 only resembles a lot.
  const barcode = selectElements(parseElementString(elementString));
  const isMarkedAsGs1 =
    GS1_SYMBOLOGY_IDENTIFIER.test(code) || data.includes(GROUP_SEPARATOR) || elementString.startsWith(GROUP_SEPARATOR);
  return isMarkedAsGs1 || barcode.gtin ? barcode : {};
}

function selectElements(elements: Elements): Barcode {
  // 02 is the content of a logistic unit, and 03 an item that is made to order.
  const gtin = parseGtin(elements['01'] ?? elements['02'] ?? elements['03'] ?? '');
  const { '10': lot, '21': serial } = elements;
  return { ...(gtin && { gtin }), ...(lot && { lot }), ...(serial && { serial }) };
}

function removeDigitGrouping(text: string): string {
  return text.replace(/[\s-]/g, '');
}

function parseGtin(text: string): string | null {
  const digits = removeDigitGrouping(text);
  return digits && isGTIN(digits) && isValid(digits) ? digits.padStart(14, '0') : null;
}

function parseUpcE(text: string): string | null {
  const digits = removeDigitGrouping(text);
  return /^0\d{7}$/.test(digits) ? parseGtin(upcE.expand(digits)) : null;
}
