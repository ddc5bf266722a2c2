import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '../theme/theme';

interface RowProps extends ViewProps {
  /** Moves children that do not fit to the next line, as large text requires. */
  wraps?: boolean;
  /** Pushes the first and the last child to the edges. */
  isJustified?: boolean;
}

export function Row({ wraps = false, isJustified = false, style, ...viewProps }: RowProps): ReactElement {
  return <View style={[styles.row, wraps && styles.wrapping, isJustified && styles.justified, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  wrapping: { flexWrap: 'wrap' },
  justified: { justifyContent: 'space-between' },
});
