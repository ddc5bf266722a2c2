import type { AnswerReference } from '../../../actions/saveAnswer';
import type { Answer } from '../../../domain/worksheet/evaluateField';
import type { FieldProps } from '../../components/FieldFrame';
import type { AnswerDraft } from './useAnswerDraft';

export interface AnswerProps {
  answer: Answer;
  reference: AnswerReference;
  /** Shows an error if the answer is missing. */
  highlightsMissing: boolean;
}

export interface AnswerInputProps extends Omit<AnswerProps, 'highlightsMissing'> {
  draft: AnswerDraft;
  fieldProps: FieldProps;
}
