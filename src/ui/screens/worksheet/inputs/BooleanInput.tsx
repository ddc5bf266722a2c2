import type { ReactElement } from 'react';

import { Toggle } from '../../../components/Toggle';
import type { AnswerInputProps } from '../AnswerProps';

export function BooleanInput({ draft, fieldProps }: AnswerInputProps): ReactElement {
  return <Toggle {...fieldProps} value={draft.value === true} onChange={(value) => draft.changeInput({ value })} />;
}
