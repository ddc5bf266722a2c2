import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { dismissTaskChanges } from '../../../actions/dismissTaskChanges';
import type { TaskChange } from '../../../domain/taskChanges';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { StatusLabel, type StatusAppearance } from '../../components/StatusLabel';
import { Text } from '../../components/Text';
import { Tile } from '../../components/Tile';
import { useAction } from '../../hooks/useAction';
import { useFormatter } from '../../hooks/useFormatter';

const APPEARANCES: Record<TaskChange['changeType'], StatusAppearance> = {
  added: { icon: 'calendar-plus', color: 'success' },
  moved: { icon: 'calendar-arrow-right', color: 'warning' },
  cancelled: { icon: 'calendar-remove', color: 'error' },
};

/** Opens the summary of what the office added, moved and cancelled since the technician last read it. */
export function TaskChangesButton({ taskChanges }: { taskChanges: TaskChange[] }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const dismiss = useAction(dismissTaskChanges, { onSuccess: () => setIsOpen(false) });

  return (
    <>
      <Button
        icon="bell-ring-outline"
        label={t('today:changes.count', { count: taskChanges.length })}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog
          title={t('sync:changes.title')}
          onClose={() => setIsOpen(false)}
          actions={<Button variant="primary" label={t('common:ok')} onPress={dismiss.run} />}
        >
          {taskChanges.map(({ taskId, name, changeType, plannedStart }) => (
            <Tile key={taskId}>
              <StatusLabel {...APPEARANCES[changeType]} label={t(`today:changes.${changeType}`)} />
              <Text variant="heading">{name}</Text>
              <Text color="secondaryText">
                {plannedStart === null ? t('task:noDate') : formatDateTime(plannedStart)}
              </Text>
            </Tile>
          ))}
        </Dialog>
      )}
    </>
  );
}
