import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { WithSyncState } from '../../../database/outbox/syncStates';
import { listTimeEntries } from '../../../database/timeEntries';
import { sumHours, type TimeEntry } from '../../../domain/timeEntry';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { Readout } from '../../components/Readout';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useFormatter } from '../../hooks/useFormatter';
import { useTaskName } from '../../hooks/useTaskName';
import type { ScreenProps } from '../../navigation/routes';
import { TimeEntryDialog } from './TimeEntryDialog';
import { TimeEntryTile } from './TimeEntryTile';

export function TimeScreen({ route }: ScreenProps<'Time'>): ReactElement {
  const { taskId } = route.params;
  const { t } = useTranslation();
  const { formatHours } = useFormatter();
  const taskName = useTaskName(taskId);
  const entriesQuery = useDatabaseQuery(['listTimeEntries', taskId], (database) => listTimeEntries(database, taskId));
  const [dialog, setDialog] = useState<{ entry: TimeEntry | null } | null>(null);

  function renderEntries(entries: WithSyncState<TimeEntry>[]): ReactElement {
    if (entries.length === 0) {
      return <EmptyState icon="timer-outline" title={t('time:empty.title')} message={t('time:empty.message')} />;
    }
    const travelHours = sumHours(entries.filter((entry) => entry.isTravel));
    return (
      <>
        <Readout label={t('time:total')} value={formatHours(sumHours(entries))} unit={t('common:hourUnit')}>
          {travelHours > 0 && (
            <Text variant="label" color="readoutText">
              {t('time:travelTotal', { hours: formatHours(travelHours) })}
            </Text>
          )}
        </Readout>
        {entries.map((entry) => (
          <TimeEntryTile key={entry.id} entry={entry} onPress={() => setDialog({ entry })} />
        ))}
      </>
    );
  }

  return (
    <Screen
      title={t('time:title')}
      subtitle={taskName}
      actions={
        <Button variant="primary" icon="plus" label={t('time:add')} onPress={() => setDialog({ entry: null })} />
      }
    >
      <QueryView query={entriesQuery}>
        {(entries) => renderEntries(entries.filter((entry) => !entry.isRunning))}
      </QueryView>
      {dialog && <TimeEntryDialog taskId={taskId} entry={dialog.entry} onClose={() => setDialog(null)} />}
    </Screen>
  );
}
