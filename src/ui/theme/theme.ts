import { useColorScheme, useWindowDimensions, type StyleSheet, type TextStyle } from 'react-native';

import { COLOR_SCHEMES, type Colors } from './colors';

export type { ColorName, Colors } from './colors';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const SIZES = { icon: 24, target: 48, primaryTarget: 56, cornerRadius: 3, buttonEdge: 3, chamfer: 14 };

export const FONT_FAMILIES = { semiBold: 'ChakraPetch_600SemiBold', bold: 'ChakraPetch_700Bold' };

export const MAX_FONT_SCALE = 2;

/** For text that does not scroll. It grows less than the content, as in the systems' own title bars. */
export const MAX_FIXED_FONT_SCALE = 1.3;

/** Above this, two labels no longer fit side by side on a small phone. */
const LARGE_FONT_SCALE = 1.15;

export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > LARGE_FONT_SCALE;
}

export const TEXT_STYLES = {
  readout: { fontFamily: FONT_FAMILIES.bold, fontSize: 32, lineHeight: 38, fontVariant: ['tabular-nums'] },
  title: { fontFamily: FONT_FAMILIES.bold, fontSize: 22, lineHeight: 27 },
  heading: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 18, lineHeight: 23 },
  fieldLabel: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 16, lineHeight: 21 },
  label: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 14, lineHeight: 18, letterSpacing: 0.2 },
  overline: {
    fontFamily: FONT_FAMILIES.bold,
    fontSize: 14,
    lineHeight: 18,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  body: { fontSize: 17, lineHeight: 23 },
  caption: { fontSize: 15, lineHeight: 20 },
} satisfies Record<string, TextStyle>;

export function useColors(): Colors {
  return useColorScheme() === 'dark' ? COLOR_SCHEMES.dark : COLOR_SCHEMES.light;
}

/** Returns a hook that gives the styles of `defineStyles` for the phone's colour scheme. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = defineStyles(COLOR_SCHEMES.light);
  const darkStyles = defineStyles(COLOR_SCHEMES.dark);
  return function useStyles() {
    return useColorScheme() === 'dark' ? darkStyles : lightStyles;
  };
}
