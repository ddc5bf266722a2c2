import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { Customer } from '../../../domain/customer';
import { formatAddress } from '../../../domain/formatAddress';
import { getNavigationDestination } from '../../../domain/getNavigationDestination';
import { createEmailUrl, createPhoneUrl } from '../../../domain/links';
import { Icon, type IconName } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { Tile } from '../../components/Tile';
import { useExternalApps } from '../../hooks/useExternalApps';
import { createStyleHook, SIZES, SPACING } from '../../theme/theme';

interface ContactTileProps {
  customer: Customer | null;
  directions: string | null;
}

export function ContactTile({ customer, directions }: ContactTileProps): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation();
  const { openNavigation, openUrl } = useExternalApps();
  if (!customer && !directions) return null;
  const { phone, email } = customer ?? {};
  const destination = customer && getNavigationDestination(customer);

  return (
    <Tile style={styles.tile}>
      <View style={styles.heading}>
        {customer && <Text variant="heading">{customer.name}</Text>}
        {!!directions && <Text selectable>{directions}</Text>}
      </View>
      {!!destination && (
        <ContactRow
          icon="navigation-variant"
          value={formatAddress(customer) || destination}
          actionLabel={t('task:navigate')}
          onPress={() => openNavigation(destination)}
        />
      )}
      {!!phone && (
        <ContactRow
          icon="phone"
          value={phone}
          actionLabel={t('task:call')}
          onPress={() => openUrl(createPhoneUrl(phone))}
        />
      )}
      {!!email && (
        <ContactRow
          icon="email"
          value={email}
          actionLabel={t('task:email')}
          onPress={() => openUrl(createEmailUrl(email))}
        />
      )}
    </Tile>
  );
}

interface ContactRowProps {
  icon: IconName;
  value: string;
  actionLabel: string;
  onPress: () => void;
}

function ContactRow({ icon, value, actionLabel, onPress }: ContactRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={`${value}, ${actionLabel}`}
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <Icon name={icon} color="link" size={20} />
      <Row wraps isJustified style={styles.texts}>
        <Text variant="caption" style={styles.value}>
          {value}
        </Text>
        <Text variant="label" color="link">
          {actionLabel}
        </Text>
      </Row>
    </Pressable>
  );
}

const useStyles = createStyleHook((colors) => ({
  tile: { gap: 0, padding: 0 },
  heading: { gap: SPACING.xs, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.target,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  pressed: { backgroundColor: colors.pressed },
  texts: { flex: 1, rowGap: 0 },
  value: { flexGrow: 1, flexBasis: '65%' },
}));
