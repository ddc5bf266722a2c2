import type { Document } from 'domhandler';
import { parseDocument, Parser } from 'htmlparser2';

const MAX_HTML_LENGTH = 1_000_000;
const MAX_HTML_DEPTH = 64;

/** Takes the place of HTML that is too large to download. */
export const OVERSIZED_HTML = '<!-- oversized -->';

/** HTML past these limits is neither rendered nor edited: recursion over its tree could exhaust the stack. */
export function isHtmlWithinLimits(html: string): boolean {
  if (html === OVERSIZED_HTML || html.length > MAX_HTML_LENGTH) return false;
  let depth = 0;
  let isTooDeep = false;
  const parser: Parser = new Parser({
    onopentagname() {
      depth += 1;
      if (depth <= MAX_HTML_DEPTH) return;
      isTooDeep = true;
      parser.pause();
    },
    onclosetag() {
      depth -= 1;
    },
  });
  parser.write(html);
  return !isTooDeep;
}

/** Returns `null` for HTML past the limits. */
export function parseHtml(html: string): Document | null {
  return isHtmlWithinLimits(html) ? parseDocument(html, { withStartIndices: true, withEndIndices: true }) : null;
}

/** Empties the inline images of `html` when it is too long to render, since a single photo can make it so. */
export function removeExcessImages(html: string): string {
  return html.length > MAX_HTML_LENGTH ? html.replace(/\bsrc="data:[^"]*"/g, 'src="data:,"') : html;
}
