import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyleHook, SIZES, SPACING } from '../theme/theme';
import { Text } from './Text';

/** A header does not scroll, so its text grows less than the content's, as in the systems' own title bars. */
export const MAX_HEADER_FONT_SCALE = 1.3;

interface HeaderProps {
  title: string;
  subtitle?: string;
  leadingButton?: ReactNode;
  trailingButtons?: ReactNode;
  /** Shown on the bezel, below the title. */
  children?: ReactNode;
}

export function Header({ title, subtitle, leadingButton, trailingButtons, children }: HeaderProps): ReactElement {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <View style={styles.titleRow}>
        {leadingButton}
        <View style={[styles.titles, !leadingButton && styles.indented]}>
          <Text
            role="heading"
            variant="title"
            color="bezelText"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text
              variant="label"
              color="bezelSecondaryText"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            >
              {subtitle}
            </Text>
          )}
        </View>
        {trailingButtons}
      </View>
      {children}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  header: { backgroundColor: colors.bezel },
  titleRow: { flexDirection: 'row', alignItems: 'center', minHeight: SIZES.primaryTarget, padding: SPACING.xs },
  titles: { flex: 1, paddingHorizontal: SPACING.xs },
  indented: { paddingLeft: SPACING.md },
}));
