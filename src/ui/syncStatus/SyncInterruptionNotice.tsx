import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SyncInterruption } from '../../domain/syncStatus';
import { Button } from '../components/Button';
import type { IconName } from '../components/Icon';
import { Notice, type Tone } from '../components/Notice';
import { useSyncStatus } from '../hooks/useSyncStatus';

const APPEARANCES: Record<SyncInterruption['reason'], { icon: IconName; tone: Tone }> = {
  offline: { icon: 'cloud-off-outline', tone: 'info' },
  waitingForWifi: { icon: 'wifi-off', tone: 'info' },
  cancelled: { icon: 'pause-circle-outline', tone: 'info' },
  serverBusy: { icon: 'timer-sand', tone: 'info' },
  authenticationRequired: { icon: 'lock-outline', tone: 'warning' },
  failed: { icon: 'cloud-alert-outline', tone: 'error' },
};

/** Says why the last sync did not finish, and what to do about it. */
export function SyncInterruptionNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { interruption, isRunning } = useSyncStatus();
  if (!interruption || isRunning) return null;
  const serverMessage = interruption.reason === 'failed' ? interruption.message : null;
  const explanation = t(`settings:interruption.${interruption.reason}`);
  return (
    <Notice
      {...APPEARANCES[interruption.reason]}
      message={
        serverMessage ? `${explanation}\n${t('account:serverMessage', { message: serverMessage })}` : explanation
      }
    >
      {interruption.reason === 'authenticationRequired' && <ReauthenticateButton />}
    </Notice>
  );
}

export function ReauthenticateButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      icon="lock-outline"
      label={t('account:reauthenticate.open')}
      onPress={() => navigation.navigate('Reauthenticate')}
    />
  );
}
