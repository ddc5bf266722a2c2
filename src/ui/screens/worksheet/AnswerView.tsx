import type { ReactElement } from 'react';

import type { AnswerProps } from './AnswerProps';
import { EditableAnswer } from './EditableAnswer';
import { ReadonlyAnswer } from './ReadonlyAnswer';

/** One field of a worksheet, or one cell of a table. */
export function AnswerView(props: AnswerProps): ReactElement {
  return props.answer.isReadonly ? <ReadonlyAnswer answer={props.answer} /> : <EditableAnswer {...props} />;
}
