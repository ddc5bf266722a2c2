import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SyncState } from '../../domain/outbox';
import { StatusLabel, type StatusAppearance } from './StatusLabel';

const APPEARANCES: Record<SyncState, StatusAppearance> = {
  synced: { icon: 'cloud-check-outline', color: 'success' },
  pending: { icon: 'cloud-upload-outline' },
  conflict: { icon: 'call-split', color: 'warning' },
  rejected: { icon: 'alert-octagon-outline', color: 'error' },
};

export function SyncStateLabel({ syncState }: { syncState: SyncState }): ReactElement {
  const { t } = useTranslation();
  return <StatusLabel {...APPEARANCES[syncState]} label={t(`common:syncState.${syncState}`)} />;
}
