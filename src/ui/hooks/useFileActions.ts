import { useTranslation } from 'react-i18next';

import { getFilePath, type StoredFile } from '../../domain/storedFile';
import type { TaskId } from '../../domain/task';
import { useAction } from './useAction';

type FileAction = (file: StoredFile) => void;

/** Returns functions that hand a downloaded file of a task to another app, and show their own errors. */
export function useFileActions(taskId: TaskId): { openFile: FileAction; shareFile: FileAction } {
  const { t } = useTranslation();
  const { run } = useAction(
    ({ externalApps, fileStore }, method: 'openFile' | 'shareFile', file: StoredFile) => {
      const uri = fileStore.getUri(getFilePath(taskId, file));
      return externalApps[method]({ uri, fileName: file.fileName, mimeType: file.mimeType });
    },
    { errorMessage: t('common:openFailed') },
  );
  return { openFile: (file) => run('openFile', file), shareFile: (file) => run('shareFile', file) };
}
