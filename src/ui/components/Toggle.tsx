import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { createStyleHook, SIZES, SPACING } from '../theme/theme';
import { FieldMessages, useFieldStyles, type FieldProps } from './FieldFrame';
import { Icon } from './Icon';
import { Text } from './Text';

interface ToggleProps extends FieldProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A switch whose whole row is the target. */
export function Toggle({ label, help, error, value, onChange }: ToggleProps): ReactElement {
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  return (
    <View style={fieldStyles.frame}>
      <Pressable
        role="switch"
        aria-label={label}
        aria-checked={value}
        onPress={() => onChange(!value)}
        style={({ pressed }) => [
          fieldStyles.box,
          styles.row,
          !!error && fieldStyles.invalid,
          pressed && styles.pressed,
        ]}
      >
        <Text variant="fieldLabel">{label}</Text>
        <View style={[styles.track, value && styles.checkedTrack]}>
          <View style={styles.thumb}>
            <Icon name={value ? 'check-bold' : 'close'} color={value ? 'success' : 'outline'} size={18} />
          </View>
        </View>
      </Pressable>
      <FieldMessages help={help} error={error} />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: { justifyContent: 'space-between', gap: SPACING.md, padding: SPACING.md },
  pressed: { backgroundColor: colors.pressed },
  track: { width: SIZES.primaryTarget, padding: 3, borderRadius: SIZES.cornerRadius, backgroundColor: colors.outline },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: colors.success },
  thumb: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZES.icon,
    height: SIZES.icon,
    borderRadius: 1,
    backgroundColor: colors.tile,
  },
}));
