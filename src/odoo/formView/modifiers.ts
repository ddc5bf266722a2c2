import type { Element } from 'domhandler';
import { sumBy, uniq } from 'es-toolkit';

import { evaluateExpression } from '../../domain/expression/evaluateExpression';
import { isTruthy, type PythonDict } from '../../domain/expression/pythonValue';
import type { Modifier, TemplateField } from '../../domain/worksheet/template';
import { isHiddenByClass } from './elements';

/** Every field stores the expressions of its containers, so their total length is limited. */
const MAX_MODIFIER_LENGTH = 10_000;

export type Modifiers = Pick<TemplateField, 'required' | 'invisible' | 'readonly'>;

export const NO_MODIFIERS: Modifiers = { required: false, invisible: false, readonly: false };

/** Reads an attribute. An expression that needs nothing but `constants` becomes its result. */
export function parseModifier(attribute: string | undefined, constants: PythonDict): Modifier {
  const source = attribute?.trim();
  if (!source) return false;
  const value = evaluateExpression(source, constants);
  return value === undefined ? source : isTruthy(value);
}

/** Returns a modifier that is true when any of `modifiers` is. */
export function combineModifiers(...modifiers: Modifier[]): Modifier {
  if (modifiers.includes(true)) return true;
  const sources = uniq(modifiers.flat().filter((modifier) => typeof modifier === 'string'));
  const length = sumBy(sources, (source) => source.length);
  if (length > MAX_MODIFIER_LENGTH) {
    throw new RangeError(`modifier length ${length} exceeds MAX_MODIFIER_LENGTH ${MAX_MODIFIER_LENGTH}`);
  }
  return sources.length > 1 ? sources : (sources[0] ?? false);
}

/** Adds the modifiers of `element` to those that it inherits from its containers. */
export function parseModifiers(element: Element, inherited: Modifiers, constants: PythonDict): Modifiers {
  const parseAttribute = (name: string): Modifier => parseModifier(element.attribs[name], constants);
  return {
    required: combineModifiers(inherited.required, parseAttribute('required')),
    readonly: combineModifiers(inherited.readonly, parseAttribute('readonly')),
    invisible: combineModifiers(
      inherited.invisible,
      isHiddenByClass(element),
      parseAttribute('column_invisible'),
      parseAttribute('invisible'),
    ),
  };
}
