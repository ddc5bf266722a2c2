import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { signOut } from '../../../actions/signOut';
import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { SyncInterruptionNotice } from '../../syncStatus/SyncInterruptionNotice';
import { SyncNowButton } from '../../syncStatus/SyncNowButton';
import { SyncProgress } from '../../syncStatus/SyncProgress';

/** The navigator replaces this screen with Today as soon as the tasks and their worksheets are stored. */
export function FirstSyncScreen(): ReactElement {
  const { t } = useTranslation();
  const { syncScheduler } = useServices();
  const { interruption, isRunning } = useSyncStatus();
  const account = useAccount();
  const signOutAction = useAction(signOut, { errorMessage: t('settings:signOut.failed') });

  return (
    <Screen
      title={t('account:firstSync.title')}
      subtitle={account?.userName}
      showsTimer={false}
      actions={
        isRunning || !interruption ? (
          <Button isLarge label={t('common:cancel')} onPress={syncScheduler.cancelSync} />
        ) : (
          <Row wraps>
            <Button
              isLarge
              fillsRow
              label={t('settings:signOut.title')}
              isBusy={signOutAction.isPending}
              onPress={signOutAction.run}
            />
            <SyncNowButton variant="primary" fillsRow />
          </Row>
        )
      }
    >
      <Text>{t('account:firstSync.introduction')}</Text>
      <SyncInterruptionNotice />
      <SyncProgress />
    </Screen>
  );
}
