import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { createStyleHook, SIZES, SPACING } from '../theme/theme';
import { useFieldStyles } from './FieldFrame';
import { Icon } from './Icon';
import { Text } from './Text';

const ICONS = {
  radio: { selected: 'radiobox-marked', unselected: 'radiobox-blank' },
  checkbox: { selected: 'checkbox-marked', unselected: 'checkbox-blank-outline' },
} as const;

interface ChoiceOptionProps {
  role: 'radio' | 'checkbox';
  label: string;
  isSelected: boolean;
  isInvalid?: boolean;
  onPress: () => void;
}

export function ChoiceOption({ role, label, isSelected, isInvalid, onPress }: ChoiceOptionProps): ReactElement {
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={({ pressed }) => [
        fieldStyles.box,
        styles.option,
        isInvalid && fieldStyles.invalid,
        isSelected && styles.selected,
        pressed && styles.pressed,
      ]}
    >
      <Icon name={ICONS[role][isSelected ? 'selected' : 'unselected']} color={isSelected ? 'tile' : 'outline'} />
      <Text color={isSelected ? 'tile' : 'text'}>{label}</Text>
    </Pressable>
  );
}

const useStyles = createStyleHook((colors) => ({
  option: { flexGrow: 1, gap: SPACING.sm, minWidth: SIZES.target, maxWidth: '100%', padding: SPACING.md },
  selected: { borderColor: colors.text, backgroundColor: colors.text },
  pressed: { opacity: 0.6 },
}));
