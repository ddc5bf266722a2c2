import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { changeTaskStage } from '../../../actions/changeTaskStage';
import { listProjectStages } from '../../../database/stages';
import type { Task } from '../../../domain/task';
import { Button } from '../../components/Button';
import { ChoiceDialog } from '../../components/ChoiceDialog';
import { useAction } from '../../hooks/useAction';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';

export function StageButton({ task }: { task: Task }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { data: stages = [] } = useDatabaseQuery(['listProjectStages', task.projectId], (database) =>
    listProjectStages(database, task.projectId),
  );
  const changeStage = useAction(changeTaskStage, { onSuccess: () => setIsOpen(false) });
  const stageName = task.stage?.name ?? t('task:noStage');

  return (
    <>
      <Button
        icon="flag-variant-outline"
        label={stageName}
        accessibilityLabel={t('task:stageLabel', { stageName })}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ChoiceDialog
          title={t('task:changeStage')}
          options={stages}
          selectedChoices={task.stage ? [task.stage] : []}
          onPressOption={(stage) => changeStage.run(task, stage)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
