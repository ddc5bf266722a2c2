import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type LayoutChangeEvent } from 'react-native';

import type { DayPlan } from '../../../domain/dayPlan';
import type { TaskSummary } from '../../../domain/taskSummary';
import type { LocalDate } from '../../../domain/time';
import { EmptyState } from '../../components/EmptyState';
import { PagedSection } from '../../components/PagedSection';
import { TaskCard } from '../../task/TaskCard';
import { CurrentTaskCard } from './CurrentTaskCard';
import { DayReadout } from './DayReadout';
import { TimelineItem } from './TimelineItem';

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
          <TimelineItem
            task={task}
            itemNumber={index + 1}
            isCurrent={task === currentTask}
            isLast={index === plan.scheduled.length - 1}
          >
            {renderCard(task)}
          </TimelineItem>,
        ),
      )}
      <PagedSection title={t('today:overdue')} items={plan.overdue}>
        {renderRow}
      </PagedSection>
      <PagedSection title={t('today:unscheduled')} items={plan.unscheduled}>
        {renderRow}
      </PagedSection>
      <PagedSection title={t('today:removed')} items={plan.removed}>
        {renderRow}
      </PagedSection>
    </>
  );
}
