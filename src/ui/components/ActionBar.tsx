import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyleHook, SPACING } from '../theme/theme';

/** Stacks the main buttons above the home indicator. Without `children` it only reserves that inset. */
export function ActionBar({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  if (!children) return <View style={{ height: bottom }} />;
  return <View style={[styles.bar, { paddingBottom: bottom + SPACING.md }]}>{children}</View>;
}

const useStyles = createStyleHook((colors) => ({
  bar: {
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
}));
