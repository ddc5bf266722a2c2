import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyleHook, SIZES, SPACING, useColors } from '../theme/theme';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import type { StatusAppearance } from './StatusLabel';
import { Text } from './Text';

export type Tone = 'info' | 'success' | 'warning' | 'error';

const APPEARANCES: Record<Tone, Required<StatusAppearance>> = {
  info: { icon: 'information-outline', color: 'secondaryText' },
  success: { icon: 'check-circle-outline', color: 'success' },
  warning: { icon: 'alert-outline', color: 'warning' },
  error: { icon: 'alert-octagon-outline', color: 'error' },
};

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  onDismiss?: () => void;
  /** Buttons below the message. */
  children?: ReactNode;
}

export function Notice({ message, title, tone = 'info', icon, onDismiss, children }: NoticeProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { t } = useTranslation();
  const appearance = APPEARANCES[tone];
  return (
    <View style={[styles.notice, { borderColor: colors[appearance.color] }]}>
      <View style={styles.row}>
        <Icon name={icon ?? appearance.icon} color={appearance.color} />
        <View accessible role={tone === 'error' ? 'alert' : undefined} style={styles.texts}>
          {title !== undefined && <Text variant="heading">{title}</Text>}
          <Text>{message}</Text>
        </View>
        {onDismiss && (
          <View style={styles.dismissButton}>
            <IconButton icon="close" label={t('common:dismiss')} onPress={onDismiss} />
          </View>
        )}
      </View>
      {children}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  notice: {
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: SIZES.cornerRadius,
    borderWidth: 1,
    backgroundColor: colors.tile,
  },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  texts: { flex: 1, gap: SPACING.xs },
  dismissButton: { margin: -SPACING.md, marginLeft: 0 },
}));
