import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { MAX_FONT_SCALE, TEXT_STYLES, useColors, type ColorName } from '../theme/theme';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof TEXT_STYLES;
  color?: ColorName;
}

/** Text that wraps instead of overflowing its row. */
export function Text({ variant = 'body', color = 'text', style, ...textProps }: TextProps): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      android_hyphenationFrequency="normal"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TEXT_STYLES[variant], { color: colors[color], flexShrink: 1, maxWidth: '100%' }, style]}
      {...textProps}
    />
  );
}
