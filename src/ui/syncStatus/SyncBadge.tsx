import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { getOutboxCounts } from '../../database/outboxCounts';
import { listSyncBadgeStates, type SyncBadgeState } from '../../domain/syncBadge';
import { MAX_HEADER_FONT_SCALE } from '../components/Header';
import { Icon } from '../components/Icon';
import { Row } from '../components/Row';
import type { StatusAppearance } from '../components/StatusLabel';
import { Text } from '../components/Text';
import { useDatabaseQuery } from '../hooks/useDatabaseQuery';
import { useSyncStatus } from '../hooks/useSyncStatus';
import { createStyleHook, SIZES, SPACING } from '../theme/theme';
import { useLastSyncText } from './useLastSyncText';

const APPEARANCES: Record<SyncBadgeState, Required<StatusAppearance>> = {
  conflict: { icon: 'call-split', color: 'bezelWarning' },
  rejected: { icon: 'alert-octagon-outline', color: 'bezelError' },
  authenticationRequired: { icon: 'lock-outline', color: 'bezelWarning' },
  unfinished: { icon: 'cloud-alert-outline', color: 'bezelWarning' },
  syncing: { icon: 'sync', color: 'bezelText' },
  offline: { icon: 'cloud-off-outline', color: 'bezelText' },
  waitingForWifi: { icon: 'wifi-off', color: 'bezelText' },
  pending: { icon: 'cloud-upload-outline', color: 'bezelText' },
  synced: { icon: 'cloud-check-outline', color: 'bezelSuccess' },
};

/** Shows the state of the sync on the bezel, and opens the list of unsynced work. */
export function SyncBadge(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = useSyncStatus();
  const lastSyncText = useLastSyncText();
  const { data: counts } = useDatabaseQuery(['getOutboxCounts'], getOutboxCounts);
  const states = counts ? listSyncBadgeStates(status, counts) : (['syncing'] as const);
  const countsByState: Partial<Record<SyncBadgeState, number>> = counts ?? {};
  const { icon, color } = APPEARANCES[states[0]];

  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Outbox')}
      style={({ pressed }) => [styles.badge, pressed && styles.pressed]}
    >
      <Icon name={icon} color={color} />
      <Row wraps isJustified style={styles.texts}>
        <Text variant="fieldLabel" color={color} maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
          {states.map((state) => t(`settings:badge.${state}`, { count: countsByState[state] })).join(' · ')}
        </Text>
        <Text variant="label" color="bezelSecondaryText" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
          {lastSyncText}
        </Text>
      </Row>
      <Icon name="chevron-right" color="bezelSecondaryText" />
    </Pressable>
  );
}

const useStyles = createStyleHook((colors) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.target,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderTopWidth: 1,
    borderColor: colors.bezelKey,
  },
  pressed: { backgroundColor: colors.bezelKey },
  texts: { flex: 1, rowGap: 0 },
}));
