import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';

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
    <ReadoutFrame accessible style={[isCompact && styles.compact, style]}>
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
    </ReadoutFrame>
  );
}

/** The background of a readout, for text in the `readoutText` colour. */
export function ReadoutFrame({ style, ...viewProps }: ViewProps): ReactElement {
  return <View style={[useStyles().frame, style]} {...viewProps} />;
}

const useStyles = createStyleHook((colors) => ({
  frame: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: SIZES.cornerRadius,
    borderWidth: 1,
    borderTopWidth: 2,
    borderColor: colors.readoutTrack,
    backgroundColor: colors.readout,
  },
  compact: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs },
  valueRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.xs },
}));
