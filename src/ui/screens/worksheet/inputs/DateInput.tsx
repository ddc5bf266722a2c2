import type { ReactElement } from 'react';

import type { FieldValue } from '../../../../domain/field';
import { getDayRange, getLocalDate } from '../../../../domain/localDate';
import type { Timestamp } from '../../../../domain/time';
import { DateTimeField } from '../../../components/DateTimeField';
import type { AnswerInputProps } from '../AnswerProps';

export function DateInput({ answer: { field }, draft, fieldProps }: AnswerInputProps): ReactElement {
  const mode = field.type === 'date' ? 'date' : 'datetime';
  return (
    <DateTimeField
      {...fieldProps}
      mode={mode}
      placeholder={field.placeholder}
      value={convertToTimestamp(draft.value)}
      onChange={(timestamp) => draft.changeInput({ value: mode === 'date' ? getLocalDate(timestamp) : timestamp })}
      onClear={() => draft.changeInput({ value: null })}
    />
  );
}

function convertToTimestamp(value: FieldValue): Timestamp | null {
  if (typeof value === 'string') return getDayRange(value).start;
  return typeof value === 'number' ? value : null;
}
