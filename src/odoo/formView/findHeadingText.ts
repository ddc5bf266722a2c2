import { isTag, type Element } from 'domhandler';
import { getElementsByTagName, nextElementSibling, textContent } from 'domutils';

import { hasClass, normalizeText } from './elements';

/** Returns the text of a separator or heading that is the title of what follows it. */
export function findHeadingText(element: Element): string | undefined {
  if (element.name === 'separator') return normalizeText(element.attribs.string);
  const isHeading = /^h[1-6]$/.test(element.name) || hasClass(element, ['o_horizontal_separator']);
  if (!isHeading || getElementsByTagName('field', element).length > 0 || !isFollowedByElement(element))
    return undefined;
  return normalizeText(textContent(element));
}

/** An `h1` to `h6` at the end of its page is an emphasized remark. As a title without items it would be lost. */
function isFollowedByElement(element: Element): boolean {
  const { parent } = element;
  if (nextElementSibling(element)) return true;
  return parent !== null && isTag(parent) && !['page', 'sheet'].includes(parent.name) && isFollowedByElement(parent);
}
