import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { createStyleHook, SIZES } from '../theme/theme';
import { Icon, type IconName } from './Icon';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  /** `header` is for dark surfaces. */
  variant?: 'plain' | 'outlined' | 'header';
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const isInHeader = variant === 'header';
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        variant === 'outlined' && styles.outlined,
        isDisabled && styles.disabled,
        pressed && (isInHeader ? styles.pressedInHeader : styles.pressed),
      ]}
    >
      <Icon name={icon} color={isInHeader ? 'headerText' : 'text'} />
    </Pressable>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZES.target,
    height: SIZES.target,
    borderRadius: SIZES.cornerRadius,
  },
  outlined: {
    backgroundColor: colors.tile,
    borderColor: colors.outline,
    borderWidth: 1,
    borderBottomWidth: SIZES.buttonEdge,
  },
  disabled: { opacity: 0.4 },
  pressed: { backgroundColor: colors.pressed },
  pressedInHeader: { backgroundColor: colors.headerAccent },
}));
