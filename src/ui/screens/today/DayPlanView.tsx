import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type LayoutChangeEvent } from 'react-native';

import type { DayPlan } from '../../../domain/dayPlan';
import type { TaskSummary } from '../../../domain/taskSummary';
import type { LocalDate } from '../../../domain/time';
import { EmptyState } from '../../components/EmptyState';
import { TaskCard } from '../../task/TaskCard';
import { CurrentTaskCard } from './CurrentTaskCard';
import { DayReadout } from './DayReadout';
import { RouteStop } from './RouteStop';
import { TaskSection } from './TaskSection';

interface DayPlanViewProps {
  plan: DayPlan;
  date: LocalDate;
  currentTask: TaskSummary | null;
  onCurrentTaskLayout: (event: LayoutChangeEvent) => void;
}

export function DayPlanView({ plan, date, currentTask, onCurrentTaskLayout }: DayPlanViewProps): ReactElement {
  const { t } = useTranslation();

  function renderCard(task: TaskSummary): ReactElement {
    const Card = task === currentTask ? CurrentTaskCard : TaskCard;
    return <Card task={task} shownDate={date} />;
  }

  function renderRow(task: TaskSummary, content = renderCard(task)): ReactElement {
    return (
      <View
        key={`${task.id}/${task === currentTask}`}
        onLayout={task === currentTask ? onCurrentTaskLayout : undefined}
      >
        {content}
      </View>
    );
  }

  return (
    <>
      <DayReadout plan={plan} date={date} />
      {plan.scheduled.length === 0 && (
        <EmptyState icon="calendar-blank-outline" title={t('today:empty.title')} message={t('today:empty.message')} />
      )}
      {plan.scheduled.map((task, index) =>
        renderRow(
          task,
          <RouteStop
            task={task}
            stopNumber={index + 1}
            isCurrent={task === currentTask}
            isLast={index === plan.scheduled.length - 1}
          >
            {renderCard(task)}
          </RouteStop>,
        ),
      )}
      <TaskSection title={t('today:overdue')} tasks={plan.overdue} renderTask={renderRow} />
      <TaskSection title={t('today:unscheduled')} tasks={plan.unscheduled} renderTask={renderRow} />
      <TaskSection title={t('today:removed')} tasks={plan.removed} renderTask={renderRow} />
    </>
  );
}
