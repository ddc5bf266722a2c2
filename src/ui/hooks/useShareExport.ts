import { useTranslation } from 'react-i18next';

import { exportTasks, MAX_EXPORT_BYTES, type ExportResult } from '../../actions/exportTasks';
import type { TaskId } from '../../domain/task';
import { useAction } from './useAction';
import { useFormatter } from './useFormatter';
import type { UiServices } from './useServices';
import { useToast } from './useToast';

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

/** `shareExport` opens the share sheet with an export of `taskIds`, and shows its own errors. */
export function useShareExport(): { shareExport: (taskIds: TaskId[]) => void; isExporting: boolean } {
  const { t } = useTranslation();
  const { formatByteCount } = useFormatter();
  const showToast = useToast();
  const { run, isPending } = useAction(shareExport, {
    errorMessage: t('export:failed'),
    onSuccess({ outcome }) {
      if (outcome === 'tooLarge') showToast(t('export:tooLarge', { size: formatByteCount(MAX_EXPORT_BYTES) }), 'error');
    },
  });
  return { shareExport: run, isExporting: isPending };
}
