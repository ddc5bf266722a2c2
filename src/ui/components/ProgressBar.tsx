import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyleHook, SPACING } from '../theme/theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  /** Read by screen readers. */
  label: string;
  segmentCount?: number;
}

/** A segmented bar, for use inside a `Readout`. */
export function ProgressBar({ fraction, label, segmentCount = 20 }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      style={styles.bar}
    >
      {range(segmentCount).map((index) => (
        <View key={index} style={[styles.segment, (index + 1) / segmentCount <= fraction && styles.filled]} />
      ))}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  bar: { flexDirection: 'row', gap: 3, marginVertical: SPACING.xs },
  segment: { flex: 1, height: 10, backgroundColor: colors.readoutTrack },
  filled: { backgroundColor: colors.readoutText },
}));
