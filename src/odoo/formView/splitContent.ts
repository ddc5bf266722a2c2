import { isComment, isTag, type ChildNode, type Element } from 'domhandler';
import { textContent } from 'domutils';

import { isHiddenByClass, normalizeText } from './elements';

const INLINE_TAGS = ['a', 'b', 'code', 'em', 'font', 'i', 'mark', 'small', 'span', 'strong', 'sub', 'sup', 'u'];

/** Odoo lays out each child element of these on its own, and drops the text between them. */
const GRID_TAGS = ['group', 'notebook', 'page'];

/** Returns the child elements of `container`, with each run of text and inline markup joined into one string. */
export function splitContent(container: Element): (Element | string)[] {
  if (GRID_TAGS.includes(container.name)) return container.children.filter(isTag);

  const content: (Element | string)[] = [];
  let text = '';
  for (const child of container.children) {
    if (isTag(child) && !isInlineText(child)) {
      content.push(text, child);
      text = '';
    } else if (!isComment(child)) {
      text += textContent(child);
    }
  }
  return [...content, text].flatMap<Element | string>((item) =>
    typeof item === 'string' ? (normalizeText(item) ?? []) : item,
  );
}

function isInlineText(node: ChildNode): boolean {
  if (!isTag(node)) return true;
  const isAlwaysShown = node.attribs.invisible === undefined && !isHiddenByClass(node);
  return INLINE_TAGS.includes(node.name) && isAlwaysShown && node.children.every(isInlineText);
}
