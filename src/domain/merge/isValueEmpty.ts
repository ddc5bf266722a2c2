import type { FieldDefinition, FieldValue } from '../field';
import { areValuesEquivalent } from './areValuesEquivalent';

/** Whether `value` is no answer. A typed 0 is an answer; `false` is not. */
export function isValueEmpty(field: Pick<FieldDefinition, 'type'>, value: FieldValue): boolean {
  return typeof value !== 'number' && areValuesEquivalent(field, value, null);
}
