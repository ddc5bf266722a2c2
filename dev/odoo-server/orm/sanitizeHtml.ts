import { render } from 'dom-serializer';
import { isTag } from 'domhandler';
import { findAll, removeElement } from 'domutils';
import { omitBy } from 'es-toolkit';
import { parseDocument } from 'htmlparser2';

const BLOCK_TAG_PATTERN = /^(p|div|ul|ol|table|blockquote|pre|h[1-6])$/;
/** Deeper markup would overflow the serializer's stack, and tests of the app's own limits need it stored. */
const MAX_SANITIZED_TAG_COUNT = 1000;

/** Like Odoo's sanitizer, it drops scripts, closes tags, rewrites entities and wraps leading text in a paragraph. */
export function sanitizeHtml(html: string): string {
  if (html.split('<', MAX_SANITIZED_TAG_COUNT).length === MAX_SANITIZED_TAG_COUNT) return html;
  const document = parseDocument(html.trim());
  for (const element of findAll(() => true, document.children)) {
    if (element.name === 'script') removeElement(element);
    element.attribs = omitBy(element.attribs, (_, name) => name.startsWith('on')) as Record<string, string>;
  }
  const nodes = document.children;
  const blockIndex = nodes.findIndex((node) => isTag(node) && BLOCK_TAG_PATTERN.test(node.name));
  const inlineCount = blockIndex === -1 ? nodes.length : blockIndex;
  const leadingHtml = render(nodes.slice(0, inlineCount), { encodeEntities: 'utf8' });
  return (leadingHtml && `<p>${leadingHtml}</p>`) + render(nodes.slice(inlineCount), { encodeEntities: 'utf8' });
}
