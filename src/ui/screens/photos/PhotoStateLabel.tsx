import type { ReactElement } from 'react';

import type { Photo } from '../../../domain/photo';
import { DownloadStateLabel } from '../../components/DownloadStateLabel';
import { SyncStateLabel } from '../../components/SyncStateLabel';

export function PhotoStateLabel({ photo }: { photo: Photo }): ReactElement {
  if (photo.origin === 'phone') return <SyncStateLabel syncState={photo.syncState} />;
  return <DownloadStateLabel downloadState={photo.downloadState} />;
}
