import { useTranslation } from 'react-i18next';

import { getLocalDate } from '../../domain/localDate';
import { MINUTE_MS } from '../../domain/time';
import { useAccount } from '../hooks/useAccount';
import { useCurrentTime } from '../hooks/useCurrentTime';
import { useFormatter } from '../hooks/useFormatter';

export function useLastSyncText(): string {
  const { t } = useTranslation();
  const { formatTime, formatDateTime } = useFormatter();
  const today = getLocalDate(useCurrentTime(MINUTE_MS));
  const lastSyncAt = useAccount()?.lastSyncAt;
  if (!lastSyncAt) return '';
  return t('settings:lastSync', {
    time: getLocalDate(lastSyncAt) === today ? formatTime(lastSyncAt) : formatDateTime(lastSyncAt),
  });
}
