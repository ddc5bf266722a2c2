import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { createStyleHook, SIZES, SPACING } from '../../theme/theme';

interface SitePinProps {
  label: string | null;
  isDone: boolean;
  isToday: boolean;
}

/** Pins keep their size with large text, because they would cover each other. The list has the same content. */
export function SitePin({ label, isDone, isToday }: SitePinProps): ReactElement {
  const styles = useStyles();
  const color = isToday ? 'readoutText' : 'headerText';

  return (
    <View style={[styles.pin, isToday && styles.today]}>
      {(isDone || !label) && <Icon name={isDone ? 'check' : 'wrench'} color={color} />}
      {label !== null && (
        <Text variant="label" color={color} allowFontScaling={false}>
          {label}
        </Text>
      )}
    </View>
  );
}

export function ClusterPin({ siteCount }: { siteCount: number }): ReactElement {
  const styles = useStyles();

  return (
    <View style={[styles.pin, styles.cluster]}>
      <Text variant="heading" color="headerText" allowFontScaling={false}>
        {siteCount}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  pin: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: SIZES.target,
    height: SIZES.target,
    paddingHorizontal: SPACING.xs,
    borderRadius: SIZES.cornerRadius,
    borderWidth: 2,
    borderColor: colors.headerText,
    backgroundColor: colors.header,
  },
  today: { borderColor: colors.readoutText, backgroundColor: colors.readout },
  cluster: { borderRadius: SIZES.target / 2 },
}));
