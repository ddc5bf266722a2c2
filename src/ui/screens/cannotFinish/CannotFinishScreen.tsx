import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { reportIncompleteTask } from '../../../actions/reportIncompleteTask';
import type { RealEndRequest } from '../../../actions/stopTimer';
import { INCOMPLETE_REASONS, MAX_NOTE_LENGTH } from '../../../domain/note';
import { Button } from '../../components/Button';
import { ChoiceGroup } from '../../components/ChoiceGroup';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { UnsavedChangesGuard } from '../../components/UnsavedChangesGuard';
import { useAction } from '../../hooks/useAction';
import { useTaskName } from '../../hooks/useTaskName';
import { useToast } from '../../hooks/useToast';
import type { ScreenProps } from '../../navigation/routes';
import { RealEndDialog } from '../../timer/RealEndDialog';

export function CannotFinishScreen({ route, navigation }: ScreenProps<'CannotFinish'>): ReactElement {
  const { taskId } = route.params;
  const { t } = useTranslation();
  const showToast = useToast();
  const taskName = useTaskName(taskId);
  const [reason, setReason] = useState(route.params.reason ?? null);
  const [comment, setComment] = useState('');
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const [realEndRequest, setRealEndRequest] = useState<RealEndRequest | null>(null);
  const tooLongMessage = t('notes:refusals.tooLong', { maxLength: MAX_NOTE_LENGTH });

  const report = useAction(reportIncompleteTask, {
    onSuccess(result) {
      if (result.outcome === 'needsRealEnd') return setRealEndRequest(result);
      if (result.outcome === 'tooLong') return showToast(tooLongMessage, 'warning');
      if (result.outcome === 'taskDone') return showToast(t('signing:unlock.taskDone'), 'warning');
      showToast(t('notes:incomplete.reported'), 'success');
      navigation.popTo('Today');
    },
  });

  function submitReport(): void {
    setWasSubmitted(true);
    setRealEndRequest(null);
    if (reason) void report.run({ taskId, reason, comment });
  }

  return (
    <Screen
      title={t('notes:incomplete.title')}
      subtitle={taskName}
      actions={
        <Button
          variant="primary"
          icon="send"
          label={t('notes:incomplete.send')}
          isBusy={report.isPending}
          onPress={submitReport}
        />
      }
    >
      <Text>{t('notes:incomplete.explanation')}</Text>
      <ChoiceGroup
        isVertical
        isRequired
        label={t('notes:incomplete.reason')}
        options={INCOMPLETE_REASONS.map((id) => ({ id, name: t(`notes:incomplete.reasons.${id}`) }))}
        value={reason}
        error={wasSubmitted && !reason ? t('notes:incomplete.reasonMissing') : undefined}
        onChange={setReason}
      />
      <TextField
        multiline
        label={t('notes:incomplete.comment')}
        help={t('notes:internalOnly')}
        error={comment.length > MAX_NOTE_LENGTH ? tooLongMessage : undefined}
        value={comment}
        onChangeText={setComment}
      />
      <UnsavedChangesGuard hasUnsavedChanges={comment.trim() !== ''} />
      {realEndRequest && (
        <RealEndDialog request={realEndRequest} onSaved={submitReport} onCancel={() => setRealEndRequest(null)} />
      )}
    </Screen>
  );
}
