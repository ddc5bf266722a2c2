import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { formatAddress } from '../../domain/formatAddress';
import { isTaskActionable, type TaskSummary } from '../../domain/taskSummary';
import type { LocalDate } from '../../domain/time';
import { Icon } from '../components/Icon';
import { Row } from '../components/Row';
import { Text } from '../components/Text';
import { Tile } from '../components/Tile';
import { TaskStatusLabels } from './TaskStatusLabels';
import { useScheduleFormatter } from './useScheduleFormatter';

interface TaskCardProps {
  task: TaskSummary;
  /** The day that the list shows, which the card then does not repeat. */
  shownDate?: LocalDate;
}

export const TaskCard = memo(function TaskCard({ task, shownDate }: TaskCardProps): ReactElement {
  const navigation = useNavigation();
  const formatTaskSchedule = useScheduleFormatter();
  return (
    <Tile onPress={() => navigation.navigate('Task', { taskId: task.id })}>
      <Row isJustified>
        <Text variant="fieldLabel" color={isTaskActionable(task) ? 'text' : 'secondaryText'}>
          {formatTaskSchedule(task, shownDate)}
        </Text>
        <Icon name="chevron-right" color="outline" size={20} />
      </Row>
      <TaskIdentity task={task} />
      <TaskStatusLabels task={task} />
    </Tile>
  );
});

/** Shows the customer, the task's name and the address. */
export function TaskIdentity({
  task,
  isProminent = false,
}: {
  task: TaskSummary;
  isProminent?: boolean;
}): ReactElement {
  const { customer, name } = task;
  const address = customer && formatAddress(customer);
  const color = isTaskActionable(task) ? 'text' : 'secondaryText';
  return (
    <View>
      <Text variant={isProminent ? 'title' : 'heading'} color={color}>
        {customer?.name ?? name}
      </Text>
      {customer && <Text color={color}>{name}</Text>}
      {!!address && (
        <Text variant="caption" color="secondaryText">
          {address}
        </Text>
      )}
    </View>
  );
}
