import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getDownloadStatus } from '../../../database/downloadStatus';
import { getDayHours } from '../../../database/timeEntries';
import type { DayPlan } from '../../../domain/dayPlan';
import { getLocalDate } from '../../../domain/localDate';
import type { TaskId } from '../../../domain/task';
import { isTaskActionable } from '../../../domain/taskSummary';
import type { LocalDate } from '../../../domain/time';
import { Readout } from '../../components/Readout';
import { Row } from '../../components/Row';
import { StatusLabel } from '../../components/StatusLabel';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { SPACING } from '../../theme/theme';
import { HoursReadout } from '../../timer/HoursReadout';

/** Shows the progress and the hours of a day, and whether its tasks are fully downloaded. */
export function DayReadout({ plan, date }: { plan: DayPlan; date: LocalDate }): ReactElement | null {
  const { t } = useTranslation();
  const { data: hours = 0 } = useDatabaseQuery(['getDayHours', date], (database) => getDayHours(database, date));
  const taskIds = plan.scheduled.filter((task) => task.status !== 'cancelled').map((task) => task.id);
  const doneCount = plan.scheduled.filter((task) => task.status === 'done').length;
  const overdueCount = plan.overdue.filter(isTaskActionable).length;
  if (taskIds.length === 0 && hours === 0) return null;

  return (
    <View style={styles.container}>
      <Row wraps style={styles.readouts}>
        <Readout label={t('today:jobsDone')} value={`${doneCount}/${taskIds.length}`} style={styles.readout} />
        <HoursReadout
          label={t('today:dayTotal')}
          loggedHours={hours}
          includesTimer={(timer) => getLocalDate(timer.startedAt) === date}
          style={styles.readout}
        />
      </Row>
      <Row wraps isJustified>
        {taskIds.length > 0 && <DownloadStatusLabel taskIds={taskIds} />}
        {overdueCount > 0 && (
          <StatusLabel icon="clock-alert-outline" color="warning" label={t('today:overdueCount', { overdueCount })} />
        )}
      </Row>
    </View>
  );
}

function DownloadStatusLabel({ taskIds }: { taskIds: TaskId[] }): ReactElement {
  const { t } = useTranslation();
  const { data: status } = useDatabaseQuery(['getDownloadStatus', taskIds], (database) =>
    getDownloadStatus(database, taskIds),
  );
  if (!status) return <StatusLabel icon="progress-download" label={t('common:loading')} />;
  if (!status.isComplete)
    return <StatusLabel icon="progress-download" color="warning" label={t('today:download.incomplete')} />;
  if (status.skippedFileCount > 0) {
    return (
      <StatusLabel
        icon="download-off-outline"
        color="warning"
        label={t('today:download.skipped', { count: status.skippedFileCount })}
      />
    );
  }
  return <StatusLabel icon="cellphone-check" label={t('today:download.complete')} />;
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  readouts: { alignItems: 'stretch' },
  readout: { flexGrow: 1, minWidth: '45%' },
});
