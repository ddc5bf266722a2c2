import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DownloadState } from '../../domain/attachment';
import { StatusLabel, type StatusAppearance } from './StatusLabel';

const APPEARANCES: Record<DownloadState, StatusAppearance> = {
  downloaded: { icon: 'cellphone-check', color: 'success' },
  pending: { icon: 'cloud-download-outline' },
  skipped: { icon: 'cloud-off-outline', color: 'warning' },
};

export function DownloadStateLabel({ downloadState }: { downloadState: DownloadState }): ReactElement {
  const { t } = useTranslation();
  return <StatusLabel {...APPEARANCES[downloadState]} label={t(`notes:downloadState.${downloadState}`)} />;
}
