import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { exportTasks, MAX_EXPORT_BYTES, type ExportResult } from '../../actions/exportTasks';
import type { TaskId } from '../../domain/task';
import { Button, type ButtonProps } from '../components/Button';
import { useAction } from '../hooks/useAction';
import { useFormatter } from '../hooks/useFormatter';
import type { UiServices } from '../hooks/useServices';
import { useToast } from '../hooks/useToast';

async function shareExport(services: UiServices, taskIds: TaskId[]): Promise<ExportResult> {
  const { externalApps, fileStore } = services;
  const result = await exportTasks(services, taskIds);
  if (result.outcome !== 'exported') return result;
  const { path, fileName, mimeType } = result;
  try {
    await externalApps.shareFile({ uri: fileStore.getUri(path), fileName, mimeType });
    return result;
  } finally {
    await fileStore.deletePath(path);
  }
}

interface ExportButtonProps extends Pick<ButtonProps, 'variant' | 'isLarge' | 'fillsRow'> {
  taskIds: TaskId[];
}

/** Opens the share sheet with an export of `taskIds`. */
export function ExportButton({ taskIds, ...buttonProps }: ExportButtonProps): ReactElement {
  const { t } = useTranslation();
  const { formatByteCount } = useFormatter();
  const showToast = useToast();
  const { run, isPending } = useAction(shareExport, {
    errorMessage: t('export:failed'),
    onSuccess({ outcome }) {
      if (outcome !== 'tooLarge') return;
      showToast(t('export:tooLarge', { count: taskIds.length, size: formatByteCount(MAX_EXPORT_BYTES) }), 'error');
    },
  });

  return (
    <Button
      {...buttonProps}
      icon="export-variant"
      label={t('outbox:export')}
      isBusy={isPending}
      onPress={() => run(taskIds)}
    />
  );
}
