import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ReadoutFrame } from '../../components/Readout';
import { Text } from '../../components/Text';
import { createStyleHook, MAX_FIXED_FONT_SCALE, SPACING } from '../../theme/theme';

const SIGNAL_BAR_HEIGHTS = [12, 20, 28, 36];

/** States what the app is for, beside a signal meter that shows no reception. */
export function SignInBanner(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <ReadoutFrame style={styles.banner}>
      <View style={styles.meter}>
        {SIGNAL_BAR_HEIGHTS.map((height) => (
          <View key={height} style={[styles.bar, { height }]} />
        ))}
      </View>
      <Text variant="heading" color="readoutText" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
        {t('account:tagline')}
      </Text>
    </ReadoutFrame>
  );
}

const useStyles = createStyleHook((colors) => ({
  banner: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  meter: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.xs },
  bar: { width: 8, borderBottomWidth: 3, borderColor: colors.readoutText, backgroundColor: colors.readoutTrack },
}));
