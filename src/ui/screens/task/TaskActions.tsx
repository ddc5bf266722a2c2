import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TaskDetails } from '../../../database/taskDetails';
import { hasTrackedTime, isTaskActionable } from '../../../domain/taskSummary';
import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import type { ScreenProps } from '../../navigation/routes';
import { TimerButton } from '../../timer/TimerButton';
import { MarkDoneButton } from './MarkDoneButton';

/** The main action is Start until the task has time, and Mark done from then on. */
export function TaskActions({ details }: { details: TaskDetails }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'Task'>['navigation']>();
  const { summary } = details;
  const hasTime = hasTrackedTime(summary);

  if (!isTaskActionable(summary)) {
    return (
      <Button
        variant="primary"
        icon="format-list-numbered"
        label={t('task:backToToday')}
        onPress={() => navigation.popTo('Today')}
      />
    );
  }
  return (
    <Row wraps>
      <TimerButton taskId={summary.id} variant={hasTime ? 'secondary' : 'primary'} isLarge fillsRow />
      <MarkDoneButton details={details} hasTime={hasTime} />
    </Row>
  );
}
