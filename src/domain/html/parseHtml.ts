import type { Document } from 'domhandler';
import { parseDocument, Parser } from 'htmlparser2';

const MAX_HTML_LENGTH = 1_000_000;
const MAX_HTML_DEPTH = 64;

/** HTML past these limits is neither rendered nor edited: recursion over its tree could exhaust the stack. */
export function isHtmlWithinLimits(html: string): boolean {
  if (html.length > MAX_HTML_LENGTH) return false;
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
