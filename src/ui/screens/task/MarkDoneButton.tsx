import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { markTaskDone, type MarkTaskDoneResult } from '../../../actions/markTaskDone';
import type { RealEndRequest } from '../../../actions/stopTimer';
import type { TaskDetails } from '../../../database/taskDetails';
import { listCompletionBlockers } from '../../../domain/completionBlockers';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import type { ScreenProps } from '../../navigation/routes';
import { RealEndDialog } from '../../timer/RealEndDialog';

/** Marks the task done, or leads to what is missing. It asks first only when no time is logged. */
export function MarkDoneButton({ details, hasTime }: { details: TaskDetails; hasTime: boolean }): ReactElement {
  const taskId = details.task.id;
  const { t } = useTranslation();
  const { haptics } = useServices();
  const navigation = useNavigation<ScreenProps<'Task'>['navigation']>();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const [realEndRequest, setRealEndRequest] = useState<RealEndRequest | null>(null);
  const action = useAction(markTaskDone, { onSuccess: handleResult });
  const needsConfirmation = !hasTime && listCompletionBlockers(details.worksheet).length === 0;

  function markDone(): void {
    setRealEndRequest(null);
    void action.run(taskId);
  }

  function handleResult(result: MarkTaskDoneResult): void {
    haptics.playFeedback(result.outcome === 'done' ? 'success' : 'warning');
    switch (result.outcome) {
      case 'done':
        showToast(t(result.isTimerDiscarded ? 'task:markedDoneWithoutTime' : 'task:markedDone'), 'success');
        return navigation.popTo('Today');
      case 'answersMissing':
        return navigation.navigate('Worksheet', { taskId, highlightMissing: true });
      case 'signatureMissing':
        showToast(t('task:refusal.signatureMissing'), 'warning');
        return navigation.navigate('SignOff', { taskId });
      case 'needsRealEnd':
        return setRealEndRequest(result);
      case 'templateMissing':
      case 'taskClosed':
        return showToast(t(`task:refusal.${result.outcome}`), 'warning');
    }
  }

  return (
    <>
      <Button
        isLarge
        fillsRow
        variant={hasTime ? 'primary' : 'secondary'}
        icon="check-bold"
        label={t('task:markDone')}
        isBusy={action.isPending}
        onPress={needsConfirmation ? () => setIsConfirming(true) : markDone}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('task:noTime.title')}
          message={t('task:noTime.message')}
          confirmLabel={t('task:noTime.confirm')}
          confirmVariant="primary"
          onConfirm={markDone}
          onClose={() => setIsConfirming(false)}
        />
      )}
      {realEndRequest && (
        <RealEndDialog request={realEndRequest} onSaved={markDone} onCancel={() => setRealEndRequest(null)} />
      )}
    </>
  );
}
