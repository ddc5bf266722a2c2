import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Choice } from '../../domain/field';
import { SPACING } from '../theme/theme';
import { ChoiceOption } from './ChoiceOption';
import { FieldFrame, type FieldProps } from './FieldFrame';

interface ChoiceGroupProps<Id extends Choice['id']> extends FieldProps {
  options: readonly { id: Id; name: string }[];
  value: Id | null;
  onChange: (id: Id) => void;
  /** Called when the selected option is pressed again. Without it, the field cannot be emptied. */
  onClear?: () => void;
  /** Gives each option its own line. */
  isVertical?: boolean;
}

/** One choice among a few options, all of them visible. */
export function ChoiceGroup<Id extends Choice['id']>({
  options,
  value,
  onChange,
  onClear,
  isVertical = false,
  ...fieldProps
}: ChoiceGroupProps<Id>): ReactElement {
  return (
    <FieldFrame {...fieldProps}>
      <View role="radiogroup" aria-label={fieldProps.label} style={[styles.group, !isVertical && styles.horizontal]}>
        {options.map(({ id, name }) => (
          <ChoiceOption
            key={id}
            role="radio"
            label={name}
            isSelected={id === value}
            isInvalid={!!fieldProps.error}
            onPress={() => (id === value ? onClear?.() : onChange(id))}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  horizontal: { flexDirection: 'row', flexWrap: 'wrap' },
});
