import { useTranslation } from 'react-i18next';

import { formatSchedule } from '../../domain/formatSchedule';
import { findPlannedRange, type TaskSummary } from '../../domain/taskSummary';
import type { LocalDate } from '../../domain/time';
import { useFormatter } from '../hooks/useFormatter';

/** Returns a function that says when a task is planned, without repeating `shownDate`. */
export function useScheduleFormatter(): (
  task: Pick<TaskSummary, 'plannedStart' | 'plannedEnd'>,
  shownDate?: LocalDate,
) => string {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (task, shownDate) => {
    const range = findPlannedRange(task);
    if (!range) return t('task:noDate');
    const time = formatSchedule(range, formatter, shownDate);
    return task.plannedStart === null ? t('task:dueBy', { time }) : time;
  };
}
