import { type FieldEdit, isAnswerEntity } from '../../domain/outbox';
import type { Translate } from '../../domain/translate';

export function formatFieldLabel(edit: FieldEdit, translate: Translate): string {
  const { key, label } = edit.field;
  return isAnswerEntity(edit) ? label : translate(`outbox:field.${key}`);
}
