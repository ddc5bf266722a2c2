import { mapValues } from 'es-toolkit';

import type { FieldValues } from '../field';

/**
 * Odoo stores 0 for an unanswered number, so the server's 0 is read as `null`.
 * Returns `serverValues` with 0 in place of `null` wherever `storedValues` shows that the number was answered.
 */
export function keepAnsweredZeros(storedValues: FieldValues, serverValues: FieldValues): FieldValues {
  return mapValues(serverValues, (value, key) => (value === null && typeof storedValues[key] === 'number' ? 0 : value));
}
