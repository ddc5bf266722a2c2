import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { ListedDocument } from '../../../database/documents';
import { isBitmapType } from '../../../domain/photo';
import { DownloadStateLabel } from '../../components/DownloadStateLabel';
import { FileTile } from '../../components/FileTile';
import { useFileActions } from '../../hooks/useFileActions';

export function DocumentTile({ document }: { document: ListedDocument }): ReactElement {
  const { id, taskId, file, caption, downloadState } = document;
  const navigation = useNavigation();
  const { openFile } = useFileActions(taskId);

  function openDocument(): void {
    if (isBitmapType(file.mimeType)) navigation.navigate('Photo', { taskId, photoId: String(id) });
    else openFile(file);
  }

  return (
    <FileTile
      file={file}
      title={file.fileName}
      caption={caption}
      onPress={downloadState === 'downloaded' ? openDocument : undefined}
    >
      <DownloadStateLabel downloadState={downloadState} />
    </FileTile>
  );
}
