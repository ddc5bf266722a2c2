import type { FieldValue } from '../field';
import type { FieldEdit } from '../outbox';
import { areValuesEquivalent } from './areValuesEquivalent';

/** Returns `edit` as it must be stored before its `localValue` is sent. */
export function addAttemptedValue(edit: FieldEdit): FieldEdit {
  return { ...edit, attemptedValues: [...edit.attemptedValues, edit.localValue] };
}

/** Returns `edit` without one attempt of `committedValue`, which can no longer commit late. */
export function removeAttemptedValue(edit: FieldEdit, committedValue: FieldValue): FieldEdit {
  const { field, attemptedValues } = edit;
  const committedIndex = attemptedValues.findIndex((value) => areValuesEquivalent(field, value, committedValue));
  return { ...edit, attemptedValues: attemptedValues.filter((_, index) => index !== committedIndex) };
}

/** Returns `edit` based on a `serverValue` that does not conflict with it. A value other than the old base is ours. */
export function rebaseEdit(edit: FieldEdit, serverValue: FieldValue): FieldEdit {
  if (areValuesEquivalent(edit.field, edit.baseValue, serverValue)) return edit;
  return { ...removeAttemptedValue(edit, serverValue), baseValue: serverValue };
}
