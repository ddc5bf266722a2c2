import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { isTaskActionable, type TaskSummary } from '../../domain/taskSummary';
import { Row } from '../components/Row';
import { StatusLabel } from '../components/StatusLabel';
import { SyncStateLabel } from '../components/SyncStateLabel';
import { useFormatter } from '../hooks/useFormatter';
import { SPACING } from '../theme/theme';

/** Shows the stage or the outcome of a task, its time, and whether anything of it is unsynced. */
export function TaskStatusLabels({ task }: { task: TaskSummary }): ReactElement {
  const { t } = useTranslation();
  const { formatHours } = useFormatter();
  const isActionable = isTaskActionable(task);
  return (
    <Row wraps style={styles.labels}>
      {task.removalReason && (
        <StatusLabel icon="account-off-outline" color="warning" label={t(`outbox:removed.${task.removalReason}`)} />
      )}
      {task.status === 'done' && <StatusLabel icon="check-circle" color="success" label={t('task:status.done')} />}
      {task.status === 'cancelled' && <StatusLabel icon="cancel" color="error" label={t('task:status.cancelled')} />}
      {isActionable && task.stage && <StatusLabel icon="flag-variant-outline" label={task.stage.name} />}
      {isActionable && task.reportedIncompleteAt !== null && (
        <StatusLabel icon="pause-octagon-outline" color="warning" label={t('task:status.incomplete')} />
      )}
      {task.isTimerRunning && <StatusLabel icon="timer-play" color="success" label={t('task:status.timerRunning')} />}
      {task.hours > 0 && (
        <StatusLabel icon="timer-outline" label={`${formatHours(task.hours)} ${t('common:hourUnit')}`} />
      )}
      {task.syncState !== 'synced' && <SyncStateLabel syncState={task.syncState} />}
    </Row>
  );
}

const styles = StyleSheet.create({ labels: { columnGap: SPACING.md, rowGap: SPACING.xs } });
