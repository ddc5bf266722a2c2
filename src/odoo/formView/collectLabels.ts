import { isTag, type Element } from 'domhandler';
import { textContent } from 'domutils';
import { groupBy } from 'es-toolkit';

import type { PythonDict } from '../../domain/expression/pythonValue';
import { normalizeText } from './elements';
import { NO_MODIFIERS, parseModifiers } from './modifiers';

export interface Label {
  /** The id or the name of a field. */
  target: string;
  text: string;
}

/** Returns the `<label for>` elements of `form` by target, without those that are hidden or belong to a subview. */
export function collectLabels(form: Element, constants: PythonDict): Map<string, Label[]> {
  return new Map(Object.entries(groupBy(listLabels(form, constants), (label) => label.target)));
}

function listLabels(element: Element, constants: PythonDict): Label[] {
  if (element.name === 'field' || parseModifiers(element, NO_MODIFIERS, constants).invisible === true) return [];
  if (element.name !== 'label') return element.children.filter(isTag).flatMap((child) => listLabels(child, constants));

  const target = element.attribs.for;
  const text = normalizeText(element.attribs.string ?? textContent(element));
  return target && text ? [{ target, text }] : [];
}
