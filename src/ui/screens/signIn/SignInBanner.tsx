import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { ReadoutFrame } from '../../components/Readout';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { createStyleHook, SPACING } from '../../theme/theme';

const SIGNAL_BAR_HEIGHTS = [8, 14, 20, 26, 32];

/** States what the app is for, below a signal meter that shows no reception. */
export function SignInBanner(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <ReadoutFrame style={styles.banner}>
      <Row isJustified>
        <View style={styles.meter}>
          {SIGNAL_BAR_HEIGHTS.map((height) => (
            <View key={height} style={[styles.bar, { height }]} />
          ))}
        </View>
        <Icon name="clipboard-check" color="readoutText" size={32} />
      </Row>
      <Text variant="title" color="readoutText">
        {t('account:tagline')}
      </Text>
    </ReadoutFrame>
  );
}

const useStyles = createStyleHook((colors) => ({
  banner: { gap: SPACING.sm, paddingVertical: SPACING.md },
  meter: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.xs },
  bar: { width: 10, borderBottomWidth: 3, borderColor: colors.readoutText, backgroundColor: colors.readoutUnlit },
}));
