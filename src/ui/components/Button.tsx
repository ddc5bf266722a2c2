import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';

import { createStyleHook, SIZES, SPACING, useColors, useHasLargeText, type ColorName } from '../theme/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const LABEL_COLORS = {
  primary: 'primaryText',
  secondary: 'text',
  danger: 'error',
  plain: 'link',
} satisfies Record<string, ColorName>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** `primary` is for the one main action of a screen. */
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  /** Replaces `label` for screen readers, where several buttons have the same one. */
  accessibilityLabel?: string;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** Gives another variant the height of a primary button. */
  isLarge?: boolean;
  /** Shares the free width of a `Row`. */
  fillsRow?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'secondary',
  icon,
  accessibilityLabel = label,
  isDisabled = false,
  isBusy = false,
  isLarge = variant === 'primary',
  fillsRow = false,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  // A large label needs the width of the icon.
  const hasLargeText = useHasLargeText();
  const labelColor = isDisabled ? 'secondaryText' : LABEL_COLORS[variant];

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        styles[variant],
        isLarge && styles.large,
        fillsRow && styles.filling,
        isDisabled && styles.disabled,
        pressed && styles.pressed,
        pressed && variant !== 'primary' && styles.shaded,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[labelColor]} />
      ) : (
        icon && !hasLargeText && <Icon name={icon} color={labelColor} />
      )}
      <Text variant="heading" color={labelColor} style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    minHeight: SIZES.target,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: SIZES.cornerRadius,
    borderWidth: 1,
    borderBottomWidth: SIZES.buttonEdge,
  },
  primary: { backgroundColor: colors.primary, borderColor: colors.primaryBorder },
  secondary: { backgroundColor: colors.tile, borderColor: colors.outline },
  danger: { backgroundColor: colors.tile, borderColor: colors.error },
  plain: { borderColor: 'transparent' },
  large: { minHeight: SIZES.primaryTarget },
  filling: { flexGrow: 1 },
  disabled: { backgroundColor: colors.pressed, borderColor: colors.divider },
  // The padding replaces the edge, so that the label moves down and the height stays.
  pressed: { borderBottomWidth: 1, paddingTop: SPACING.sm + SIZES.buttonEdge - 1 },
  shaded: { backgroundColor: colors.pressed },
  label: { textAlign: 'center' },
}));
