import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyleHook, MAX_FIXED_FONT_SCALE, SIZES, SPACING } from '../theme/theme';
import { Text } from './Text';

interface HeaderProps {
  title: string;
  subtitle?: string;
  leadingButton?: ReactNode;
  trailingButtons?: ReactNode;
  /** Shown in the header, below the title. */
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
            color="headerText"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          >
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text
              variant="label"
              color="headerSecondaryText"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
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
  header: { backgroundColor: colors.header },
  titleRow: { flexDirection: 'row', alignItems: 'center', minHeight: SIZES.primaryTarget, padding: SPACING.xs },
  titles: { flex: 1, paddingHorizontal: SPACING.xs },
  indented: { paddingLeft: SPACING.md },
}));
