import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TaskId } from '../../../domain/task';
import type { WorksheetState } from '../../../domain/worksheet/worksheetState';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { SyncNowButton } from '../../syncStatus/SyncNowButton';

/** Says why there is nothing to fill in, and what to do instead. */
export function MissingWorksheet({ taskId, state }: { taskId: TaskId; state: WorksheetState }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const loadError = state.template?.loadError;

  if (state.worksheetId !== null && !state.template) {
    return (
      <EmptyState
        icon="cloud-download-outline"
        title={t('worksheet:notDownloaded.title')}
        message={t('worksheet:notDownloaded.message')}
      >
        <SyncNowButton />
      </EmptyState>
    );
  }
  if (loadError) {
    return (
      <EmptyState
        icon="clipboard-alert-outline"
        title={t('worksheet:unreadable.title')}
        message={t('worksheet:unreadable.message', { loadError })}
      >
        <Button
          icon="note-edit-outline"
          label={t('worksheet:unreadable.addNote')}
          onPress={() => navigation.navigate('Notes', { taskId })}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState icon="clipboard-outline" title={t('worksheet:none.title')} message={t('worksheet:none.message')}>
      <Button icon="draw" label={t('worksheet:sign')} onPress={() => navigation.navigate('SignOff', { taskId })} />
    </EmptyState>
  );
}
