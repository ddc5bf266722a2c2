import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { getOutboxCounts } from '../../database/outboxCounts';
import { listSyncBadgeStates, type SyncBadgeState } from '../../domain/syncBadge';
import { Icon } from '../components/Icon';
import { Row } from '../components/Row';
import type { StatusAppearance } from '../components/StatusLabel';
import { Text } from '../components/Text';
import { useDatabaseQuery } from '../hooks/useDatabaseQuery';
import { useSyncStatus } from '../hooks/useSyncStatus';
import { createStyleHook, MAX_FIXED_FONT_SCALE, SIZES, SPACING } from '../theme/theme';
import { useLastSyncText } from './useLastSyncText';

const APPEARANCES: Record<SyncBadgeState, Required<StatusAppearance>> = {
  conflict: { icon: 'call-split', color: 'headerWarning' },
  rejected: { icon: 'alert-octagon-outline', color: 'headerError' },
  authenticationRequired: { icon: 'lock-outline', color: 'headerWarning' },
  unfinished: { icon: 'cloud-alert-outline', color: 'headerWarning' },
  syncing: { icon: 'sync', color: 'headerText' },
  offline: { icon: 'cloud-off-outline', color: 'headerText' },
  waitingForWifi: { icon: 'wifi-off', color: 'headerText' },
  pending: { icon: 'cloud-upload-outline', color: 'headerText' },
  synced: { icon: 'cloud-check-outline', color: 'headerSuccess' },
};

/** Shows the state of the sync in the header, and opens the list of unsynced work. */
export function SyncBadge(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = useSyncStatus();
  const lastSyncText = useLastSyncText();
  const { data: counts } = useDatabaseQuery(['getOutboxCounts'], getOutboxCounts);
  const states = counts ? listSyncBadgeStates(status, counts) : (['syncing'] as const);
  const countsByState: Partial<Record<SyncBadgeState, number>> = counts ?? {};

  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Outbox')}
      style={({ pressed }) => [styles.badge, pressed && styles.pressed]}
    >
      <Row wraps style={styles.texts}>
        {states.map((state) => (
          <Row key={state} style={styles.state}>
            <Icon name={APPEARANCES[state].icon} color={APPEARANCES[state].color} size={20} />
            <Text variant="fieldLabel" color={APPEARANCES[state].color} maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
              {t(`settings:badge.${state}`, { count: countsByState[state] })}
            </Text>
          </Row>
        ))}
        <Text variant="label" color="headerSecondaryText" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
          {lastSyncText}
        </Text>
      </Row>
      <Icon name="chevron-right" color="headerSecondaryText" />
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
    borderColor: colors.headerAccent,
  },
  pressed: { backgroundColor: colors.headerAccent },
  texts: { flex: 1, columnGap: SPACING.md, rowGap: 0 },
  state: { flexShrink: 1, gap: SPACING.xs },
}));
