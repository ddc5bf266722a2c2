import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { signOut } from '../../../actions/signOut';
import { listUnsyncedTasks } from '../../../database/taskSummaries';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { QueryView } from '../../components/QueryView';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { useAction } from '../../hooks/useAction';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { ExportButton } from '../../outbox/ExportButton';
import { SyncInterruptionNotice } from '../../syncStatus/SyncInterruptionNotice';
import { SyncNowButton } from '../../syncStatus/SyncNowButton';
import { UnsyncedTaskTile } from './UnsyncedTaskTile';

export function SignOutScreen(): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const query = useDatabaseQuery(['listUnsyncedTasks'], listUnsyncedTasks);
  const signOutAction = useAction(signOut, { errorMessage: t('settings:signOut.failed') });

  // With unsynced work, Sign out stays out of the action bar, where a double tap would also hit its confirmation.
  const actions =
    query.data?.length === 0 ? (
      <Button
        variant="primary"
        icon="logout"
        label={t('settings:signOut.title')}
        isBusy={signOutAction.isPending}
        onPress={signOutAction.run}
      />
    ) : (
      <Row wraps>
        {query.data && <ExportButton isLarge fillsRow taskIds={query.data.map((task) => task.id)} />}
        <SyncNowButton variant="primary" fillsRow />
      </Row>
    );
  const confirmationButton = (
    <Button
      variant="danger"
      icon="logout"
      label={t('settings:signOut.anyway')}
      isBusy={signOutAction.isPending}
      onPress={() => setIsConfirming(true)}
    />
  );

  return (
    <Screen title={t('settings:signOut.title')} actions={!query.isPending && actions}>
      <QueryView query={query}>
        {(tasks) =>
          tasks.length === 0 ? (
            <EmptyState
              icon="cloud-check-outline"
              title={t('outbox:empty.title')}
              message={t('settings:signOut.safeMessage')}
            />
          ) : (
            <>
              <Notice
                tone="warning"
                title={t('settings:signOut.warningTitle')}
                message={t('settings:signOut.warningMessage')}
              >
                {confirmationButton}
              </Notice>
              <SyncInterruptionNotice />
              {tasks.map((task) => (
                <UnsyncedTaskTile key={task.id} task={task} />
              ))}
            </>
          )
        }
      </QueryView>
      {query.isLoadingError && confirmationButton}
      {isConfirming && (
        <ConfirmDialog
          title={t('settings:signOut.confirmTitle')}
          message={t('settings:signOut.confirmMessage')}
          confirmLabel={t('settings:signOut.confirm')}
          onConfirm={signOutAction.run}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
