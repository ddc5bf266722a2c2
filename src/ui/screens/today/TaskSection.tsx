import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TaskSummary } from '../../../domain/taskSummary';
import { Button } from '../../components/Button';
import { SectionHeading } from '../../components/SectionHeading';

const PAGE_SIZE = 10;

interface TaskSectionProps {
  title: string;
  tasks: TaskSummary[];
  renderTask: (task: TaskSummary) => ReactElement;
}

/** Lists `tasks` in pages, because an office can leave hundreds of old tasks open. */
export function TaskSection({ title, tasks, renderTask }: TaskSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  if (tasks.length === 0) return null;
  return (
    <>
      <SectionHeading title={title} />
      {tasks.slice(0, visibleCount).map((task) => renderTask(task))}
      {tasks.length > visibleCount && (
        <Button
          label={t('today:showMore', { hiddenCount: tasks.length - visibleCount })}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
