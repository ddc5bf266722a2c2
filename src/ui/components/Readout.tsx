import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyleHook, SIZES, SPACING } from '../theme/theme';
import { Text } from './Text';

interface ReadoutProps {
  value: string;
  unit?: string;
  label?: string;
  isCompact?: boolean;
  /** Shown below the value, such as a `ProgressBar`. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Shows a measured value. */
export function Readout({ value, unit, label, isCompact = false, children, style }: ReadoutProps): ReactElement {
  const styles = useStyles();
  return (
    <View accessible style={[styles.readout, isCompact && styles.compact, style]}>
      {label !== undefined && (
        <Text variant="label" color="readoutText">
          {label}
        </Text>
      )}
      <View style={styles.valueRow}>
        <Text variant={isCompact ? 'heading' : 'readout'} color="readoutText">
          {value}
        </Text>
        {unit !== undefined && (
          <Text variant="label" color="readoutText">
            {unit}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  readout: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: SIZES.cornerRadius,
    borderWidth: 1,
    borderTopWidth: 2,
    borderColor: colors.readoutUnlit,
    backgroundColor: colors.readout,
  },
  compact: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs },
  valueRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.xs },
}));
