import { countBy, uniq } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listUnsyncedOperations } from '../../../database/outbox/syncStates';
import type { TaskSummary } from '../../../domain/taskSummary';
import { StatusLabel } from '../../components/StatusLabel';
import { Tile } from '../../components/Tile';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { TaskIdentity } from '../../task/TaskCard';

/** Lists the kinds of unsynced work of one task, each with its count. */
export function UnsyncedTaskTile({ task }: { task: TaskSummary }): ReactElement {
  const { t } = useTranslation();
  const { data: operations = [] } = useDatabaseQuery(['listUnsyncedOperations', task.id], (database) =>
    listUnsyncedOperations(database, task.id),
  );
  const entityTypes = operations.map((operation) => operation.entityType);
  const counts = countBy(entityTypes, (entityType) => entityType);
  return (
    <Tile>
      <TaskIdentity task={task} />
      {task.isTimerRunning && (
        <StatusLabel icon="timer-play" color="warning" label={t('settings:signOut.timerRunning')} />
      )}
      {uniq(entityTypes).map((entityType) => (
        <StatusLabel
          key={entityType}
          icon="cloud-upload-outline"
          color="text"
          label={`${counts[entityType]} × ${t(`outbox:record.${entityType}`)}`}
        />
      ))}
    </Tile>
  );
}
