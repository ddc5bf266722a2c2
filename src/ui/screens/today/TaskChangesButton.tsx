import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { dismissTaskChanges } from '../../../actions/dismissTaskChanges';
import type { TaskChange } from '../../../domain/taskChanges';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Row } from '../../components/Row';
import { StatusLabel, type StatusAppearance } from '../../components/StatusLabel';
import { Text } from '../../components/Text';
import { Tile } from '../../components/Tile';
import { useAction } from '../../hooks/useAction';
import { useCustomerName } from '../../hooks/useCustomerName';
import { useScheduleFormatter } from '../../task/useScheduleFormatter';

const APPEARANCES: Record<TaskChange['changeType'], StatusAppearance> = {
  added: { icon: 'calendar-plus', color: 'success' },
  moved: { icon: 'calendar-arrow-right', color: 'warning' },
  cancelled: { icon: 'calendar-remove', color: 'error' },
};

function TaskChangeTile({ taskId, name, changeType, plannedStart }: TaskChange): ReactElement {
  const { t } = useTranslation();
  const formatTaskSchedule = useScheduleFormatter();
  const customerName = useCustomerName(taskId);
  return (
    <Tile>
      <Row wraps isJustified>
        <Text variant="fieldLabel">{formatTaskSchedule({ plannedStart, plannedEnd: null })}</Text>
        <StatusLabel {...APPEARANCES[changeType]} label={t(`today:changes.${changeType}`)} />
      </Row>
      <View>
        <Text variant="heading">{customerName ?? name}</Text>
        {customerName !== undefined && <Text>{name}</Text>}
      </View>
    </Tile>
  );
}

/** Opens the summary of what the office added, moved and cancelled since the technician last read it. */
export function TaskChangesButton({ taskChanges }: { taskChanges: TaskChange[] }): ReactElement {
  const { t } = useTranslation();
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
          {taskChanges.map((change) => (
            <TaskChangeTile key={change.taskId} {...change} />
          ))}
        </Dialog>
      )}
    </>
  );
}
