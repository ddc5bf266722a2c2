import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { createStyleHook, SIZES } from '../theme/theme';
import { Icon, type IconName } from './Icon';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  /** `key` has an outline. `bezel` is for headers and other dark surfaces. */
  variant?: 'plain' | 'key' | 'bezel';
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
  const isOnBezel = variant === 'bezel';
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        variant === 'key' && styles.key,
        isDisabled && styles.disabled,
        pressed && (isOnBezel ? styles.pressedOnBezel : styles.pressed),
      ]}
    >
      <Icon name={icon} color={isOnBezel ? 'bezelText' : 'text'} />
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
  key: { backgroundColor: colors.tile, borderColor: colors.outline, borderWidth: 1, borderBottomWidth: SIZES.keyEdge },
  disabled: { opacity: 0.4 },
  pressed: { backgroundColor: colors.pressed },
  pressedOnBezel: { backgroundColor: colors.bezelKey },
}));
