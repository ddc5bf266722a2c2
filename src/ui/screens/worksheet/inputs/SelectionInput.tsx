import type { ReactElement } from 'react';

import { ChoiceGroup } from '../../../components/ChoiceGroup';
import { PickerField } from '../../../components/PickerField';
import type { AnswerInputProps } from '../AnswerProps';

/** Up to this count, a selection without a widget also shows its options, which saves a tap. */
const MAX_INLINE_OPTION_COUNT = 4;

export function SelectionInput({ answer: { field }, draft, fieldProps }: AnswerInputProps): ReactElement {
  const { options = [], placeholder, widget } = field;
  if (widget || options.length <= MAX_INLINE_OPTION_COUNT) {
    return (
      <ChoiceGroup
        {...fieldProps}
        options={options}
        value={options.find(({ id }) => id === draft.value)?.id ?? null}
        onChange={(value) => draft.changeInput({ value })}
        onClear={fieldProps.isRequired ? undefined : () => draft.changeInput({ value: null })}
      />
    );
  }
  return (
    <PickerField
      {...fieldProps}
      options={options}
      placeholder={placeholder}
      selectedChoices={options.filter(({ id }) => id === draft.value)}
      onChange={([choice]) => draft.changeInput({ value: choice?.id ?? null })}
    />
  );
}
