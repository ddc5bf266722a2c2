import { type ChildNode, isTag, isText } from 'domhandler';
import { existsOne, textContent } from 'domutils';
import { escapeUTF8 } from 'entities';

import { isBlockElement, isHiddenElement } from './listHtmlLines';
import { parseHtml } from './parseHtml';

/** Odoo's sanitizer and editor add and remove other attributes. A checklist keeps its ticks in `class`. */
const CONTENT_ATTRIBUTES = ['class', 'colspan', 'data-embedded-props', 'href', 'rowspan', 'src', 'style'];

/** Odoo's sanitizer adds and removes these elements when they have no attribute. */
const WRAPPER_TAGS = ['div', 'p', 'span', 'tbody'];

function serializeNode(node: ChildNode): string {
  if (isText(node)) return escapeUTF8(node.data.replace(/\s+/g, ' '));
  if (!isTag(node) || isHiddenElement(node)) return '';

  const attributes = CONTENT_ATTRIBUTES.filter((name) => node.attribs[name])
    .map((name) => ` ${name}=${node.attribs[name]?.replace(/[\s;]|%20/g, '')}`)
    .join('');
  const children = node.children.map(serializeNode).join('');
  const separator = isBlockElement(node) ? '\n' : '';
  const isWrapper = WRAPPER_TAGS.includes(node.name) && attributes === '';
  return (isWrapper ? ['', children, ''] : ['', `<${node.name}${attributes}>`, children, '</>', '']).join(separator);
}

/**
 * Returns a key that is the same for `html` and for what Odoo's sanitizer makes of it, and that differs after any
 * edit of content or formatting. Returns `null` for HTML without text or images.
 */
export function normalizeHtml(html: string): string | null {
  const nodes = parseHtml(html)?.children;
  if (!nodes) return html;
  const hasMedia = existsOne((element) => element.name === 'img' || 'data-embedded' in element.attribs, nodes);
  if (!hasMedia && textContent(nodes).trim() === '') return null;

  return nodes
    .map(serializeNode)
    .join('')
    .replace(/\s+/g, (whitespace) => (whitespace.includes('\n') ? '\n' : ' '))
    .trim();
}
