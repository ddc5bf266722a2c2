import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { findTaskDetails, type TaskDetails } from '../../../database/taskDetails';
import { hasTrackedTime, isTaskActionable } from '../../../domain/taskSummary';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routes';
import { useScheduleFormatter } from '../../task/useScheduleFormatter';
import { ContactTile } from './ContactTile';
import { TaskActions } from './TaskActions';
import { TaskNotices } from './TaskNotices';
import { TaskOverview } from './TaskOverview';
import { TaskReadout } from './TaskReadout';
import { TaskTools } from './TaskTools';

export function TaskScreen({ route, navigation }: ScreenProps<'Task'>): ReactElement {
  const { taskId } = route.params;
  const { t } = useTranslation();
  const { clock } = useServices();
  const formatTaskSchedule = useScheduleFormatter();
  const query = useDatabaseQuery(['findTaskDetails', taskId], (database) =>
    findTaskDetails(database, taskId, clock.getTime()),
  );
  const summary = query.data?.summary;

  function renderDetails(details: TaskDetails | null): ReactElement {
    if (!details) {
      return (
        <EmptyState
          icon="calendar-remove-outline"
          title={t('task:missing.title')}
          message={t('task:missing.message')}
        />
      );
    }
    // On the way the technician needs the address first, and on site the tools.
    const isStarted = hasTrackedTime(details.summary);
    const contactTile = <ContactTile customer={details.summary.customer} directions={details.task.directions} />;
    return (
      <>
        <TaskNotices details={details} />
        <TaskOverview details={details} />
        {!isStarted && contactTile}
        <TaskReadout details={details} />
        <TaskTools details={details} />
        {isStarted && contactTile}
        {isTaskActionable(details.summary) && (
          <Button
            icon="pause-octagon-outline"
            label={t('task:cannotFinish')}
            onPress={() => navigation.navigate('CannotFinish', { taskId })}
          />
        )}
      </>
    );
  }

  return (
    <Screen
      key={taskId}
      title={summary?.customer?.name ?? (query.isPending ? '' : t('task:title'))}
      subtitle={summary && formatTaskSchedule(summary)}
      actions={query.data && <TaskActions details={query.data} />}
    >
      <QueryView query={query}>{renderDetails}</QueryView>
    </Screen>
  );
}
