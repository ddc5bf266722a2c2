import type { Element } from 'domhandler';

import { evaluateExpression } from '../../domain/expression/evaluateExpression';
import { isDict, type PythonDict } from '../../domain/expression/pythonValue';

/** Actions, the chatter and code: nothing in them is a question. */
const IGNORED_TAGS = ['button', 'chatter', 'control', 'footer', 'script', 'style', 'widget'];
const IGNORED_CLASSES = ['oe_button_box', 'oe_chatter', 'o_attachment_preview'];

function listClasses(element: Element): string[] {
  return element.attribs.class?.split(/\s+/) ?? [];
}

export function hasClass(element: Element, classNames: string[]): boolean {
  return listClasses(element).some((className) => classNames.includes(className));
}

export function isIgnored(element: Element): boolean {
  const isButtonBox = element.name === 'div' && element.attribs.name === 'button_box';
  return isButtonBox || IGNORED_TAGS.includes(element.name) || hasClass(element, IGNORED_CLASSES);
}

/** Whether a style sheet hides `element` in an editable form, at every screen width. */
export function isHiddenByClass(element: Element): boolean {
  const hasBreakpoint = listClasses(element).some((className) => /^d-(sm|md|lg|xl|xxl)-/.test(className));
  return hasClass(element, ['oe_read_only']) || (hasClass(element, ['d-none']) && !hasBreakpoint);
}

export function parseWidgetOptions(element: Element): PythonDict {
  const options = evaluateExpression(element.attribs.options ?? '{}', {});
  return isDict(options) ? options : {};
}

/** Collapses white space as a browser does. Returns `undefined` for blank text. */
export function normalizeText(text: string | undefined): string | undefined {
  return text?.replace(/\s+/g, ' ').trim() || undefined;
}
