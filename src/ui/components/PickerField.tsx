import { xorBy } from 'es-toolkit';
import { useState, type ReactElement } from 'react';

import type { Choice } from '../../domain/field';
import { ChoiceDialog } from './ChoiceDialog';
import type { FieldProps } from './FieldFrame';
import { PressableField } from './PressableField';

interface PickerFieldProps extends FieldProps {
  options: readonly Choice[];
  /** Holds at most one choice unless `isMultiple` is set. */
  selectedChoices: readonly Choice[];
  isMultiple?: boolean;
  placeholder?: string;
  onChange: (selectedChoices: Choice[]) => void;
}

/** One or several choices among many options, in a searchable dialog. */
export function PickerField({
  options,
  selectedChoices,
  isMultiple = false,
  onChange,
  ...fieldProps
}: PickerFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function selectOption(option: Choice): void {
    if (isMultiple) return onChange(xorBy(selectedChoices, [option], (choice) => choice.id));
    setIsOpen(false);
    onChange([option]);
  }

  return (
    <>
      <PressableField
        {...fieldProps}
        icon="format-list-bulleted"
        valueText={selectedChoices.map((choice) => choice.name).join(', ')}
        onPress={() => setIsOpen(true)}
        onClear={() => onChange([])}
      />
      {isOpen && (
        <ChoiceDialog
          title={fieldProps.label}
          options={options}
          selectedChoices={selectedChoices}
          isMultiple={isMultiple}
          onPressOption={selectOption}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
