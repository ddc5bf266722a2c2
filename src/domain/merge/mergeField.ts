import type { FieldValue } from '../field';
import type { FieldEdit } from '../outbox';
import { areValuesEquivalent } from './areValuesEquivalent';

/** `acknowledge`: there is nothing to send, and the server's value stands. */
export type MergeDecision = 'acknowledge' | 'send' | 'conflict';

type FieldVersions = Pick<FieldEdit, 'field' | 'baseValue' | 'localValue' | 'attemptedValues'>;

/** The three-way merge of one field, for every record type. */
export function mergeField(
  { field, baseValue, localValue, attemptedValues }: FieldVersions,
  serverValue: FieldValue,
): MergeDecision {
  const matchesServer = (value: FieldValue): boolean => areValuesEquivalent(field, value, serverValue);
  if (matchesServer(localValue)) return 'acknowledge';
  return [baseValue, ...attemptedValues].some(matchesServer) ? 'send' : 'conflict';
}
