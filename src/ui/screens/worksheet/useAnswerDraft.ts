import { isEqual } from 'es-toolkit';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { saveAnswer, type AnswerReference } from '../../../actions/saveAnswer';
import type { FieldValue } from '../../../domain/field';
import type { ParsedAnswer } from '../../../domain/worksheet/answerText';
import { useAction } from '../../hooks/useAction';
import { useToast } from '../../hooks/useToast';

interface Input extends ParsedAnswer {
  /** The text as typed. */
  text?: string;
}

interface Edit {
  input: Input;
  status: 'saving' | 'saved' | 'failed';
  isTyping: boolean;
  initialValue: FieldValue;
  /** The stored value at the time of `input`. */
  previousStoredValue: FieldValue;
}

export interface AnswerDraft extends Input {
  /** The value before the current edit began. */
  initialValue: FieldValue;
  isTyping: boolean;
  hasSaveFailed: boolean;
  changeInput(input: Input): void;
  retrySave(): void;
  endTyping(): void;
}

/** Saves every input, and shows it until the query returns it. A sync never replaces text that is being typed. */
export function useAnswerDraft(reference: AnswerReference, storedValue: FieldValue): AnswerDraft {
  const { t } = useTranslation();
  const showToast = useToast();
  const save = useAction(saveAnswer);
  const [edit, setEdit] = useState<Edit | null>(null);
  const latestInput = useRef<Input | null>(null);
  /** Resolves, after the queued saves, to the base value of the next one. */
  const saveQueue = useRef<Promise<FieldValue>>(null);
  const initialValue = edit ? edit.initialValue : storedValue;

  if (edit && isEditFinished(edit, storedValue)) setEdit(null);

  async function saveInput(input: Input, baseValue: FieldValue): Promise<FieldValue> {
    // Keystrokes that arrive during a slow write are saved together.
    if (input !== latestInput.current) return baseValue;

    const outcome = (await save.run({ ...reference, baseValue, value: input.value }))?.result.outcome ?? 'failed';
    if (outcome === 'saved' || outcome === 'failed') {
      setEdit((current) => (current?.input === input ? { ...current, status: outcome } : current));
    } else {
      showToast(t(`worksheet:errors.${outcome}`), 'error');
      setEdit(null);
    }
    return outcome === 'saved' ? input.value : baseValue;
  }

  function queueSave(input: Input, isTyping: boolean): void {
    const baseValue = edit ? saveQueue.current : storedValue;
    latestInput.current = input;
    saveQueue.current = Promise.resolve(baseValue).then((value) => saveInput(input, value));
    setEdit({ input, status: 'saving', isTyping, initialValue, previousStoredValue: storedValue });
  }

  return {
    ...(edit?.input ?? { value: storedValue }),
    initialValue,
    isTyping: edit?.isTyping ?? false,
    hasSaveFailed: edit?.status === 'failed',
    changeInput: (input) => queueSave(input, input.text !== undefined),
    retrySave: () => edit && queueSave(edit.input, edit.isTyping),
    endTyping: () => setEdit((current) => current && { ...current, isTyping: false }),
  };
}

function isEditFinished({ input, status, isTyping, previousStoredValue }: Edit, storedValue: FieldValue): boolean {
  const isQueryCurrent = isEqual(storedValue, input.value) || !isEqual(storedValue, previousStoredValue);
  return status === 'saved' && isQueryCurrent && !isTyping && !input.inputError;
}
