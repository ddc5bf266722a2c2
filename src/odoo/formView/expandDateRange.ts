import { Element } from 'domhandler';
import { pick } from 'es-toolkit';

import type { PythonValue } from '../../domain/expression/pythonValue';
import { parseWidgetOptions } from './elements';

/** The `daterange` widget edits a second field that its options name. Returns a `<field>` for each, start first. */
export function expandDateRange(element: Element): Element[] {
  if (element.attribs.widget !== 'daterange') return [element];
  const { start_date_field: startKey, end_date_field: endKey } = parseWidgetOptions(element);
  const modifiers = pick(element.attribs, ['invisible', 'readonly']);
  const createElements = (key: PythonValue | undefined): Element[] =>
    typeof key === 'string' ? [new Element('field', { ...modifiers, name: key })] : [];
  return [...createElements(startKey), element, ...createElements(endKey)];
}
