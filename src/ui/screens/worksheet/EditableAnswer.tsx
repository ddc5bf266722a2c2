import { useEffect, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { FieldType } from '../../../domain/field';
import { getDecimalSeparator } from '../../../domain/parseDecimal';
import { Button } from '../../components/Button';
import { useServices } from '../../hooks/useServices';
import type { AnswerInputProps, AnswerProps } from './AnswerProps';
import { BooleanInput } from './inputs/BooleanInput';
import { DateInput } from './inputs/DateInput';
import { FileInput } from './inputs/FileInput';
import { KeyboardInput } from './inputs/KeyboardInput';
import { RelationInput } from './inputs/RelationInput';
import { SelectionInput } from './inputs/SelectionInput';
import { useAnswerDraft } from './useAnswerDraft';
import { useWorksheetContext } from './WorksheetContext';

/** The other types are entered with the keyboard. */
const INPUTS: Partial<Record<FieldType, ComponentType<AnswerInputProps>>> = {
  boolean: BooleanInput,
  date: DateInput,
  datetime: DateInput,
  selection: SelectionInput,
  many2one: RelationInput,
  many2many: RelationInput,
  image: FileInput,
  file: FileInput,
  signature: FileInput,
};

export function EditableAnswer({ answer, reference, highlightsMissing }: AnswerProps): ReactElement {
  const { t } = useTranslation();
  const { locale } = useServices();
  const { addUnsavedInput } = useWorksheetContext();
  const draft = useAnswerDraft(reference, answer.value);
  const { label, help, type } = answer.field;
  const { fieldKey } = reference;
  const Input = INPUTS[type] ?? KeyboardInput;

  const isUnsaved = draft.hasSaveFailed || draft.inputError !== undefined;
  useEffect(() => (isUnsaved ? addUnsavedInput(fieldKey) : undefined), [addUnsavedInput, fieldKey, isUnsaved]);

  function getErrorMessage(): string | undefined {
    const { hasSaveFailed, inputError, text = '' } = draft;
    if (hasSaveFailed) return t('worksheet:errors.notSaved');
    if (inputError && !(draft.isTyping && isNumberPrefix(text))) {
      return t(`worksheet:errors.${inputError}`, {
        integerText: text.trim().replace(/[.,]/, ''),
        decimalText: text.trim().replace(/[.,]/, getDecimalSeparator(locale)),
      });
    }
    return highlightsMissing && answer.isMissing ? t('worksheet:errors.missing') : undefined;
  }

  const fieldProps = { label, help, isRequired: answer.isRequired, error: getErrorMessage() };
  return (
    <>
      <Input answer={answer} reference={reference} draft={draft} fieldProps={fieldProps} />
      {draft.hasSaveFailed && <Button icon="refresh" label={t('common:tryAgain')} onPress={draft.retrySave} />}
    </>
  );
}

/** The first keystrokes of `-5` or `.5` are no mistake. */
function isNumberPrefix(text: string): boolean {
  return /^-?[.,:]?$/.test(text);
}
