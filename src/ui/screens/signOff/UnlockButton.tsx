import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { unlockWorksheet } from '../../../actions/unlockWorksheet';
import type { TaskId } from '../../../domain/task';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useAction } from '../../hooks/useAction';
import { useToast } from '../../hooks/useToast';

export function UnlockButton({ taskId }: { taskId: TaskId }): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const unlock = useAction(unlockWorksheet, {
    onSuccess({ outcome }) {
      if (outcome === 'taskDone') showToast(t('signing:unlock.taskDone'), 'warning');
    },
  });

  return (
    <>
      <Button
        icon="lock-open-variant-outline"
        label={t('signing:unlock.button')}
        isBusy={unlock.isPending}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('signing:unlock.title')}
          message={t('signing:unlock.message')}
          confirmLabel={t('signing:unlock.confirm')}
          onConfirm={() => unlock.run(taskId)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
