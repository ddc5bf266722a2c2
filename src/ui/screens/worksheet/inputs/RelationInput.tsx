import { xorBy } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listFieldChoices } from '../../../../database/worksheetState';
import type { Choice, FieldValue } from '../../../../domain/field';
import { filterChoices, MAX_CHOICE_COUNT, type FilterableChoice } from '../../../../domain/worksheet/choices';
import { ChoiceDialog } from '../../../components/ChoiceDialog';
import { PressableField } from '../../../components/PressableField';
import { useAction } from '../../../hooks/useAction';
import { useFormatter } from '../../../hooks/useFormatter';
import type { AnswerInputProps } from '../AnswerProps';
import { useWorksheetContext } from '../WorksheetContext';

/** A many2one or many2many field. It reads its choices on a press: a live query would reread them at each keystroke. */
export function RelationInput({ answer, reference, draft, fieldProps }: AnswerInputProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { templateId } = useWorksheetContext();
  const [dialogChoices, setDialogChoices] = useState<FilterableChoice[] | null>(null);
  const { options, placeholder, type } = answer.field;
  const isMultiple = type === 'many2many';
  const selectedChoices = listSelectedChoices(draft.value);

  const fieldPath = reference.cell ? `${reference.fieldKey}.${reference.cell.columnKey}` : reference.fieldKey;
  const openDialog = useAction(async ({ database }) => options ?? listFieldChoices(database, templateId, fieldPath), {
    onSuccess: setDialogChoices,
    errorMessage: t('common:loadFailed.title'),
  });

  function selectChoice(choice: Choice): void {
    if (isMultiple) {
      const choices = xorBy(selectedChoices, [choice], ({ id }) => id);
      return draft.changeInput({ value: choices.length > 0 ? choices : null });
    }
    setDialogChoices(null);
    draft.changeInput({ value: choice });
  }

  return (
    <>
      <PressableField
        {...fieldProps}
        icon="format-list-bulleted"
        placeholder={placeholder}
        valueText={selectedChoices.map((choice) => choice.name).join(', ')}
        onPress={openDialog.run}
        onClear={() => draft.changeInput({ value: null })}
      />
      {dialogChoices && (
        <ChoiceDialog
          title={fieldProps.label}
          note={
            dialogChoices.length >= MAX_CHOICE_COUNT
              ? t('worksheet:choicesCapped', { limit: formatNumber(MAX_CHOICE_COUNT) })
              : undefined
          }
          options={filterChoices(dialogChoices, answer.choiceConditions)}
          selectedChoices={selectedChoices}
          isMultiple={isMultiple}
          onPressOption={selectChoice}
          onClose={() => setDialogChoices(null)}
        />
      )}
    </>
  );
}

function listSelectedChoices(value: FieldValue): Choice[] {
  if (Array.isArray(value)) return value;
  return typeof value === 'object' && value !== null && 'id' in value ? [value] : [];
}
