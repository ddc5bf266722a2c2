import type { ReactElement, ReactNode } from 'react';
import { Pressable, View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyleHook, SIZES, SPACING } from '../theme/theme';

interface TileProps {
  children: ReactNode;
  /** Makes the whole tile one button. It must then contain no other control. */
  onPress?: () => void;
  /** Replaces the content of a pressable tile for screen readers. */
  accessibilityLabel?: string;
  /** Cuts the top right corner. The tile must lie directly on the screen's background. */
  hasChamfer?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Tile({ children, onPress, accessibilityLabel, hasChamfer = false, style }: TileProps): ReactElement {
  const styles = useStyles();
  const content = (
    <>
      {children}
      {hasChamfer && <View style={styles.chamfer} />}
    </>
  );
  if (!onPress) return <View style={[styles.tile, style]}>{content}</View>;
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.tile, style, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  );
}

const useStyles = createStyleHook((colors) => ({
  tile: {
    gap: SPACING.sm,
    minHeight: SIZES.target,
    padding: SPACING.md,
    borderRadius: SIZES.cornerRadius,
    backgroundColor: colors.tile,
  },
  pressed: { backgroundColor: colors.pressed },
  chamfer: {
    position: 'absolute',
    top: 0,
    right: 0,
    borderTopWidth: SIZES.chamfer,
    borderLeftWidth: SIZES.chamfer,
    borderTopColor: colors.background,
    borderLeftColor: 'transparent',
  },
}));
